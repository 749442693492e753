export type CareerTables = Record<never, never>;

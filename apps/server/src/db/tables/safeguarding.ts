export type SafeguardingTables = Record<never, never>;

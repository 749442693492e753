export type SurveyTables = Record<never, never>;

export type AttemptTables = Record<never, never>;

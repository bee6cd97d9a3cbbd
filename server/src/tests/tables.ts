export type TestTables = Record<never, never>;

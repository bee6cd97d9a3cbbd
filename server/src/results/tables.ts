export type ResultTables = Record<never, never>;

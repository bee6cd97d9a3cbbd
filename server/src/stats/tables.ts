export type StatTables = Record<never, never>;

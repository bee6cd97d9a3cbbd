export type DeletionTables = Record<never, never>;

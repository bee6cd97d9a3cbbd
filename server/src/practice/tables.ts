export type PracticeTables = Record<never, never>;

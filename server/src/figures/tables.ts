export type FigureTables = Record<never, never>;

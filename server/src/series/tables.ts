export type SeriesTables = Record<never, never>;

export type ScoringTables = Record<never, never>;

export type SyllabusTables = Record<never, never>;

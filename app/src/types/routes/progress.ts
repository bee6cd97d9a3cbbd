export type ProgressRoutes = Record<never, never>;

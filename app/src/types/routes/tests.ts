export type TestsRoutes = Record<never, never>;

export type RequestsRoutes = Record<never, never>;

export type BuilderRoutes = {
  TestBuilder: { testId?: string; scope: 'college' | 'national' };
};

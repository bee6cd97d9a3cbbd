export type TestResultsRoutes = {
  TestResults: { testId: string };
  LateSubmits: { testId: string };
};

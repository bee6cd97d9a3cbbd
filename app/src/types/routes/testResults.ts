export type TestResultsRoutes = {
  TestResults: { testId: string };
};

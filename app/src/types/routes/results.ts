export type ResultsRoutes = {
  Result: { attemptId: string };
  Review: { attemptId: string; questionIds?: string[] };
  MissedTestSolutions: { testId: string };
};

export type PlayerRoutes = {
  TestBriefing: { testId: string };
  TestPlayer: { attemptId: string };
};

export type ChallengesRoutes = {
  Challenges: { testId?: string } | undefined;
};

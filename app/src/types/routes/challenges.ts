export type ChallengesRoutes = {
  Challenges: { testId?: string } | undefined;
  ChallengeGroup: { groupId: string };
  MyChallenges: undefined;
};

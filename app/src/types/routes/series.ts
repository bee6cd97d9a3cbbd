export type SeriesRoutes = {
  Series: { seriesId: string };
  Leaderboard: { testId: string };
};

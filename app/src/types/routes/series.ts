export type SeriesRoutes = {
  Series: { seriesId: string };
  SeriesLeaderboard: { seriesId: string };
  Leaderboard: { testId: string };
  ManageSeries: undefined;
};

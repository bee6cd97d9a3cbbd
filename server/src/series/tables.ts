export interface SeriesTables {
  seriesStandings: {
    seriesId: string;
    studentId: string;
    testCount: number;
    meanPercentile: number;
    rank: number | null;
    position: number | null;
  };
  seriesRevisions: {
    seriesId: string;
    closedTestCount: number;
    revisionSum: number;
    rankedCount: number;
    refreshNotBefore: Date;
  };
}

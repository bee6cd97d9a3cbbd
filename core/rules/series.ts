import type { PercentileTarget } from '../contract/series';
import { subtractMarks } from './marks';
import { computeStanding, countAttempts, type ScoreCount, type Standing } from './ranks';

const TARGET_PERCENTILES = [90, 95, 99];

export interface ScoreStanding extends Standing {
  score: number;
}

/** How many of a series' closed tests a student must have sat to get a series rank. */
export function getRequiredTestCount(closedTestCount: number): number {
  return Math.ceil(closedTestCount / 2);
}

/** The standing of every score in `scoreCounts`, highest score first. */
export function listScoreStandings(scoreCounts: readonly ScoreCount[]): ScoreStanding[] {
  const rankedCount = countAttempts(scoreCounts);
  const standings: ScoreStanding[] = [];
  let higherCount = 0;
  for (const { score, attemptCount } of [...scoreCounts].sort((a, b) => b.score - a.score)) {
    if (attemptCount > 0) {
      standings.push({ score, ...computeStanding(higherCount, rankedCount) });
      higherCount += attemptCount;
    }
  }
  return standings;
}

/** The marks between `score`, which `scoreCounts` includes, and each target percentile. */
export function findPercentileTargets(
  scoreCounts: readonly ScoreCount[],
  score: number,
): PercentileTarget[] {
  const ascendingStandings = listScoreStandings(scoreCounts).reverse();
  return TARGET_PERCENTILES.flatMap(percentile => {
    const cutoff = ascendingStandings.find(standing => standing.percentile >= percentile);
    if (!cutoff) {
      return [];
    }
    const missingMarks = Math.max(0, subtractMarks(cutoff.score, score));
    return [{ percentile, score: cutoff.score, missingMarks }];
  });
}

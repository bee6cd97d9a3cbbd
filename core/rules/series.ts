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

/** Maps each score to the number of attempts with a higher score, highest score first. */
export function countHigherAttempts(scoreCounts: readonly ScoreCount[]): Map<number, number> {
  const higherCounts = new Map<number, number>();
  let higherCount = 0;
  for (const { score, attemptCount } of [...scoreCounts].sort((a, b) => b.score - a.score)) {
    higherCounts.set(score, higherCount);
    higherCount += attemptCount;
  }
  return higherCounts;
}

/** The standing of every score in `scoreCounts`, highest score first. */
export function listScoreStandings(scoreCounts: readonly ScoreCount[]): ScoreStanding[] {
  const rankedCount = countAttempts(scoreCounts);
  return [...countHigherAttempts(scoreCounts)].map(([score, higherCount]) => ({
    score,
    ...computeStanding(higherCount, rankedCount),
  }));
}

/** The marks between `score`, which `scoreCounts` includes, and each target percentile. */
export function findPercentileTargets(
  scoreCounts: readonly ScoreCount[],
  score: number,
): PercentileTarget[] {
  const rankedCount = countAttempts(scoreCounts);
  const higherCounts = [...countHigherAttempts(scoreCounts)];
  return TARGET_PERCENTILES.map(percentile => {
    const sufficientScores = higherCounts
      .filter(([, higherCount]) => 100 * (rankedCount - higherCount) >= percentile * rankedCount)
      .map(([sufficientScore]) => sufficientScore);
    const cutoff = Math.min(...sufficientScores);
    return { percentile, score: cutoff, missingMarks: Math.max(0, subtractMarks(cutoff, score)) };
  });
}

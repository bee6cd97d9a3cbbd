import type {
  CohortComparison,
  PercentileGap,
  ScoreBucket,
  ScoreDistribution,
} from '../../contract/results';
import { subtractMarks } from '../marks';
import { computeStanding, countAttempts, type ScoreCount, type Standing } from '../ranks';

const TARGET_BUCKET_COUNT = 20;
/** Wider buckets are a multiple of this many marks. */
const BUCKET_WIDTH_STEP = 5;
const GOAL_PERCENTILES = [90, 95, 99];

/** The finished attempts of a test, a campus, a batch or a subject. There is at least one. */
export interface CohortScores extends CohortComparison {
  scoreCounts: readonly ScoreCount[];
}

export function getHighestScore(scoreCounts: readonly ScoreCount[]): number {
  return scoreCounts.reduce((highest, { score }) => Math.max(highest, score), -Infinity);
}

function getBucketWidth(scoreRange: number): number {
  const width = Math.ceil(scoreRange / TARGET_BUCKET_COUNT);
  return width <= BUCKET_WIDTH_STEP
    ? width
    : Math.ceil(width / BUCKET_WIDTH_STEP) * BUCKET_WIDTH_STEP;
}

/** Covers 0, or the lowest score if it is negative, to `maxScore`, which must be positive. */
export function buildBuckets(scoreCounts: readonly ScoreCount[], maxScore: number): ScoreBucket[] {
  const lowestScore = scoreCounts.reduce((lowest, { score }) => Math.min(lowest, score), 0);
  const width = getBucketWidth(maxScore - lowestScore);
  const resolution = scoreCounts.every(({ score }) => Number.isInteger(score)) ? 1 : 0.01;
  const buckets: ScoreBucket[] = [];
  for (let start = Math.floor(lowestScore / width) * width; start <= maxScore; start += width) {
    const members = scoreCounts.filter(({ score }) => score >= start && score < start + width);
    buckets.push({
      minScore: start,
      maxScore: Math.min(maxScore, subtractMarks(start + width, resolution)),
      attemptCount: countAttempts(members),
    });
  }
  return buckets;
}

export function buildDistribution(
  { scoreCounts, average, top }: CohortScores,
  maxScore: number,
): ScoreDistribution {
  return {
    average,
    top,
    highestScore: getHighestScore(scoreCounts),
    buckets: buildBuckets(scoreCounts, maxScore),
  };
}

/** The standing of every score that occurs, highest score first. */
export function indexStandings(scoreCounts: readonly ScoreCount[]): Map<number, Standing> {
  const rankedCount = countAttempts(scoreCounts);
  const standings = new Map<number, Standing>();
  let higherCount = 0;
  for (const entry of [...scoreCounts].sort((left, right) => right.score - left.score)) {
    standings.set(entry.score, computeStanding(higherCount, rankedCount));
    higherCount += entry.attemptCount;
  }
  return standings;
}

/** The marks that would lift `score`, one of `scoreCounts`, to each goal percentile. */
export function findPercentileGaps(
  scoreCounts: readonly ScoreCount[],
  score: number,
): PercentileGap[] {
  const standings = [...indexStandings(scoreCounts)];
  return GOAL_PERCENTILES.map(percentile => {
    const reachingScores = standings
      .filter(([, standing]) => standing.percentile >= percentile)
      .map(([reachingScore]) => reachingScore);
    const cutoffScore = Math.min(...reachingScores);
    return { percentile, cutoffScore, marksNeeded: Math.max(0, subtractMarks(cutoffScore, score)) };
  });
}

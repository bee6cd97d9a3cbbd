import type { CohortComparison, ScoreBucket, ScoreDistribution } from '../../contract/results';
import { subtractMarks } from '../marks';
import { countAttempts, type ScoreCount } from '../ranks';

const TARGET_BUCKET_COUNT = 20;
/** Wider buckets are a multiple of this many marks. */
const BUCKET_WIDTH_STEP = 5;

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

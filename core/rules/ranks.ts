import Big from 'big.js';
import type { RankStatus } from '../contract/attempts';
import { addGracePeriod } from './submit';

const PERCENTILE_DECIMALS = 7;
const TOP_SCORER_PERCENT = 10;

export interface ScoreCount {
  score: number;
  attemptCount: number;
}

export interface Standing {
  rank: number;
  percentile: number;
  /** How many attempts the rank is among. */
  rankedCount: number;
}

export function countAttempts(scoreCounts: readonly ScoreCount[]): number {
  return scoreCounts.reduce((total, { attemptCount }) => total + attemptCount, 0);
}

/** `higherCount` of `rankedCount` attempts have a higher score. `rankedCount` must not be 0. */
export function computeStanding(higherCount: number, rankedCount: number): Standing {
  const percentile = new Big(100 * (rankedCount - higherCount))
    .div(rankedCount)
    .round(PERCENTILE_DECIMALS, Big.roundHalfUp);
  return { rank: higherCount + 1, percentile: percentile.toNumber(), rankedCount };
}

/** `scoreCounts` may be in any order. Returns null if they count no attempt. */
export function findStanding(scoreCounts: readonly ScoreCount[], score: number): Standing | null {
  const rankedCount = countAttempts(scoreCounts);
  const higherCount = countAttempts(scoreCounts.filter(entry => entry.score > score));
  return rankedCount === 0 ? null : computeStanding(higherCount, rankedCount);
}

/** The entries of the top 10%, rounded up and with all who tie for the last rank, highest first. */
export function selectTopScoreCounts<Entry extends ScoreCount>(
  scoreCounts: readonly Entry[],
): Entry[] {
  const lastRank = Math.ceil((countAttempts(scoreCounts) * TOP_SCORER_PERCENT) / 100);
  const topEntries: Entry[] = [];
  let higherCount = 0;
  for (const entry of [...scoreCounts].sort((left, right) => right.score - left.score)) {
    if (higherCount >= lastRank) {
      break;
    }
    topEntries.push(entry);
    higherCount += entry.attemptCount;
  }
  return topEntries;
}

/** `isFullyScored`: every attempt of the test is scored against its current key. */
export function getRankStatus(endAt: Date, isFullyScored: boolean, now: Date): RankStatus {
  if (now < endAt || !isFullyScored) {
    return 'pending';
  }
  return now < addGracePeriod(endAt) ? 'provisional' : 'final';
}

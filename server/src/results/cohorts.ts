import type { CohortScores } from '@ankpath/core/rules/analysis/distribution';
import type { Database } from '../database/connection';
import { getScoreCounts, summarizeScoreCounts } from '../scoring/scoreCounts';

/** Has no entry for a group without a finished attempt. */
export async function getCohorts(
  db: Database,
  testId: string,
  groupIds: readonly string[],
): Promise<Map<string, CohortScores>> {
  const cohorts = new Map<string, CohortScores>();
  for (const [groupId, scoreCounts] of await getScoreCounts(db, testId, groupIds)) {
    const comparison = summarizeScoreCounts(scoreCounts);
    if (comparison) {
      cohorts.set(groupId, { scoreCounts, ...comparison });
    }
  }
  return cohorts;
}

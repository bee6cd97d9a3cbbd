import type { ReleasedData } from '@ankpath/core/rules/analysis/result';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { getCorrections } from '../scoring/corrections';
import { getQuestionStats } from '../scoring/questionStats';
import { readRevisions } from '../scoring/refreshQuestionStats';

/** Call it after `getQuestionStats`, which refreshes the statistics of a small cohort itself. */
export async function isRecountDue(db: Database, testId: string): Promise<boolean> {
  const { revision, statsRevision } = await readRevisions(db, testId);
  return statsRevision < revision;
}

/** The caller checks that solutions are out. */
export async function getReleasedData(
  context: ServerContext,
  testId: string,
): Promise<ReleasedData> {
  const [stats, corrections] = await Promise.all([
    getQuestionStats(context, testId),
    getCorrections(context.db, testId),
  ]);
  return { stats, corrections, isRecounting: await isRecountDue(context.db, testId) };
}

import type { ReleasedData } from '@ankpath/core/rules/analysis/result';
import type { ServerContext } from '../context';
import { getCorrections } from '../scoring/corrections';
import { getQuestionStats } from '../scoring/questionStats';

/** The caller checks that solutions are out. */
export async function getReleasedData(
  context: ServerContext,
  testId: string,
): Promise<ReleasedData> {
  const [stats, corrections] = await Promise.all([
    getQuestionStats(context, testId),
    getCorrections(context.db, testId),
  ]);
  return { stats, corrections };
}

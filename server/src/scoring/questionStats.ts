import type { AnswerCount } from '@ankpath/core/rules/analysis/suspectKeys';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { anyUuid } from '../database/arrays';
import { defineBatchedOperation } from '../database/batching';
import type { Database } from '../database/connection';
import { getFrozenTest } from '../tests/frozenTest';
import { addGroupTally, createGroupTally } from './questionTallies';
import { refreshQuestionStats } from './refreshQuestionStats';
import type { QuestionTally } from './tables';

/** Up to this many attempts, a reader refreshes stale figures instead of waiting for the job. */
const MAX_INLINE_REFRESH_ATTEMPTS = 500;

export interface QuestionFigures {
  questionId: string;
  correctCount: number;
  wrongCount: number;
  blankCount: number;
  /** By option index. Empty for a numeric question. */
  optionCounts: number[];
  /** Over those who opened the question. */
  meanTimeSec: number | null;
  meanCorrectTimeSec: number | null;
  /** The most common answers of the whole test's top 10%, most common first. */
  topScorerAnswers: AnswerCount[];
}

export interface QuestionStats {
  attemptCount: number;
  topScorerCount: number;
  /** In paper order. A dropped question is counted against its published key. */
  questions: QuestionFigures[];
}

async function needsInlineRefresh(db: Database, testId: string): Promise<boolean> {
  const { rows } = await sql`
    select from score_revisions
    where test_id = ${testId} and stats_revision < revision and ${MAX_INLINE_REFRESH_ATTEMPTS} >= (
      select coalesce(sum(attempt_count), 0) from score_counts
      where test_id = score_revisions.test_id and group_id = score_revisions.test_id
    )`.execute(db);
  return rows.length > 0;
}

// Batched, so that a class that opens its results together causes one pass.
const refreshInline = defineBatchedOperation<string, void>({
  maxBatchSize: 1_000,
  maxQueueLength: 5_000,
  async runBatch(context, testIds) {
    for (const testId of new Set(testIds)) {
      await refreshQuestionStats(context, testId);
    }
    return [];
  },
});

function computeMean(total: number, count: number): number | null {
  return count === 0 ? null : total / count;
}

/**
 * Per-question figures summed over `groupIds`: the test itself, campuses or batches. Returns null
 * if those groups have no figures yet. Does no access check.
 */
export async function getQuestionStats(
  context: ServerContext,
  testId: string,
  groupIds: readonly string[] = [testId],
): Promise<QuestionStats | null> {
  const { db } = context;
  if (await needsInlineRefresh(db, testId)) {
    await refreshInline(context, testId);
  }
  const test = await getFrozenTest(db, testId);
  const rows = await db
    .selectFrom('questionStats')
    .selectAll()
    .where('testId', '=', testId)
    .where('groupId', '=', anyUuid([testId, ...groupIds]))
    .execute();
  const total = createGroupTally(test.questions);
  rows.filter(row => groupIds.includes(row.groupId)).forEach(row => addGroupTally(total, row));
  const topScorers = rows.find(row => row.groupId === testId)?.topScorers;
  if (!topScorers || total.attemptCount === 0) {
    return null;
  }

  const questions = test.questions.map(({ id, index }): QuestionFigures => {
    const tally = total.tallies[index] as QuestionTally;
    return {
      questionId: id,
      correctCount: tally.correctCount,
      wrongCount: tally.wrongCount,
      blankCount: total.attemptCount - tally.correctCount - tally.wrongCount,
      optionCounts: tally.optionCounts,
      meanTimeSec: computeMean(tally.timeSec, tally.seenCount),
      meanCorrectTimeSec: computeMean(tally.correctTimeSec, tally.correctCount),
      topScorerAnswers: topScorers.commonAnswers[index] ?? [],
    };
  });
  return { attemptCount: total.attemptCount, topScorerCount: topScorers.attemptCount, questions };
}

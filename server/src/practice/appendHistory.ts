import type { PracticeFeedback } from '@ankpath/core/contract/practice';
import type { AnswerOutcome } from '@ankpath/core/rules/marking';
import { isInDanger } from '@ankpath/core/rules/topics';
import { summarizeTopic } from '@ankpath/core/rules/topicSummary';
import type { Database } from '../database/connection';
import { readTopicHistory } from '../stats/topicHistories';
import { buildTopicStat } from '../stats/topicStats';
import { storeTopicSummaries } from '../stats/topicSummaries';

interface HistoryEntry {
  studentId: string;
  topicId: string;
  questionId: string;
  difficulty: number;
  timeSec: number;
  outcome: AnswerOutcome;
}

interface HistoryEffects extends Pick<PracticeFeedback, 'topicStat' | 'hasClearedTopic'> {
  historyId: number;
}

/**
 * Adds a practice answer to the history and to its topic's summary. The transaction `db` holds the
 * student's lock.
 */
export async function appendHistory(
  db: Database,
  entry: HistoryEntry,
  now: Date,
): Promise<HistoryEffects> {
  const { studentId, topicId, outcome } = entry;
  const earlierAnswers = await readTopicHistory(db, studentId, topicId);
  const { id: historyId } = await db
    .insertInto('answerHistory')
    .values({ ...entry, answeredAt: now, visibleAt: now, solutionsAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const history = earlierAnswers.concat({
    outcome,
    answeredAtMs: now.getTime(),
    visibleAtMs: now.getTime(),
    solutionsAtMs: now.getTime(),
    marksLost: 0,
    isFromTest: false,
  });
  const summaries = await storeTopicSummaries(db, studentId, new Map([[topicId, history]]), now);

  const previousSummary = summarizeTopic(earlierAnswers, now);
  const summary = summaries.get(topicId) ?? null;
  const wasInDanger = previousSummary !== null && isInDanger(previousSummary.figures);
  return {
    historyId,
    topicStat: summary && (await buildTopicStat(db, studentId, topicId, summary)),
    hasClearedTopic: wasInDanger && summary !== null && !isInDanger(summary.figures),
  };
}

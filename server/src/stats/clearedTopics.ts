import type { ClearedTopic, TopicStat } from '@ankpath/core/contract/stats';
import type { AnswerOutcome } from '@ankpath/core/rules/marking';
import { findClearance, isClear, type DatedOutcome } from '@ankpath/core/rules/topics';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getHistoryOrder } from './topicStats';

/** One row of parallel arrays per topic, which avoids decoding a row for every answer. */
interface HistoryColumns {
  topicId: string;
  epochSeconds: number[];
  outcomes: AnswerOutcome[];
  testFlags: boolean[];
}

async function readHistories(
  db: Database,
  studentId: string,
  topicIds: string[],
  now: Date,
): Promise<Map<string, DatedOutcome[]>> {
  const { rows } = await sql<HistoryColumns>`
    select topic.id as topic_id, history.*
    from unnest(${topicIds}::uuid[]) as topic (id), lateral (
      select to_json(array_agg(date_part('epoch', answered_at))) as epoch_seconds,
        to_json(array_agg(outcome)) as outcomes,
        to_json(array_agg(attempt_id is not null)) as test_flags
      from (
        select answered_at, outcome, attempt_id from answer_history
        where student_id = ${studentId} and topic_id = topic.id and visible_at <= ${now}
        order by ${getHistoryOrder(now, 'asc')}
      ) answer
    ) history`.execute(db);
  return new Map(
    rows.map(({ topicId, epochSeconds, outcomes, testFlags }) => [
      topicId,
      outcomes.map((outcome, index) => ({
        outcome,
        answeredAtMs: Math.round((epochSeconds[index] ?? 0) * 1000),
        isFromTest: testFlags[index] ?? false,
      })),
    ]),
  );
}

/** Those of `topicStats` that were in danger and are clear now, latest first. */
export async function readClearedTopics(
  db: Database,
  studentId: string,
  topicStats: TopicStat[],
  now: Date,
): Promise<ClearedTopic[]> {
  const clearTopics = topicStats.filter(isClear);
  const topicIds = clearTopics.map(topic => topic.topicId);
  const histories = await readHistories(db, studentId, topicIds, now);
  return clearTopics
    .flatMap(topic => {
      const clearance = findClearance(histories.get(topic.topicId) ?? []);
      return clearance ? [{ ...topic, ...clearance }] : [];
    })
    .sort((first, second) => second.clearedAt.localeCompare(first.clearedAt));
}

import type { AnswerOutcome } from '@ankpath/core/rules/marking';
import type { TopicAnswer } from '@ankpath/core/rules/topicSummary';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';

/** A student's answers by topic ID, oldest first. */
export type TopicHistories = Map<string, TopicAnswer[]>;

/** One row of parallel arrays per topic, which avoids decoding a row for every answer. */
interface HistoryColumns {
  topicId: string;
  outcomes: AnswerOutcome[];
  answeredTimesMs: number[];
  visibleTimesMs: number[];
  solutionsTimesMs: number[];
  marksLost: number[];
  testFlags: boolean[];
}

function aggregateTimesMs(column: string): RawBuilder<number[]> {
  return sql`to_json(array_agg((date_part('epoch', ${sql.ref(column)}) * 1000)::bigint))`;
}

function toTopicAnswers(columns: HistoryColumns): TopicAnswer[] {
  return columns.outcomes.map((outcome, index) => ({
    outcome,
    answeredAtMs: columns.answeredTimesMs[index] ?? 0,
    visibleAtMs: columns.visibleTimesMs[index] ?? 0,
    solutionsAtMs: columns.solutionsTimesMs[index] ?? 0,
    marksLost: columns.marksLost[index] ?? 0,
    isFromTest: columns.testFlags[index] ?? false,
  }));
}

/** Has an entry for each of `topicIds`. Includes the answers that do not count yet. */
export async function readTopicHistories(
  db: Database,
  studentId: string,
  topicIds: string[],
): Promise<TopicHistories> {
  const { rows } = await sql<HistoryColumns>`
    select topic.id as topic_id, history.*
    from unnest(${topicIds}::uuid[]) as topic (id), lateral (
      select to_json(array_agg(outcome)) as outcomes,
        ${aggregateTimesMs('answered_at')} as answered_times_ms,
        ${aggregateTimesMs('visible_at')} as visible_times_ms,
        ${aggregateTimesMs('solutions_at')} as solutions_times_ms,
        to_json(array_agg(marks_lost)) as marks_lost,
        to_json(array_agg(attempt_id is not null)) as test_flags
      from (
        select * from answer_history
        where student_id = ${studentId} and topic_id = topic.id and visible_at is not null
        order by answered_at, id
      ) answer
      having count(*) > 0
    ) history`.execute(db);
  const histories: TopicHistories = new Map(topicIds.map(topicId => [topicId, []]));
  rows.forEach(row => histories.set(row.topicId, toTopicAnswers(row)));
  return histories;
}

export async function readTopicHistory(
  db: Database,
  studentId: string,
  topicId: string,
): Promise<TopicAnswer[]> {
  return (await readTopicHistories(db, studentId, [topicId])).get(topicId) ?? [];
}

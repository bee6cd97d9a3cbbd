import type { CalendarDate } from '@ankpath/core/contract/common';
import type { AnswerCounts } from '@ankpath/core/contract/stats';
import {
  getPlanWindowStart,
  type DatedTask,
  type DatedTestPercent,
} from '@ankpath/core/rules/rating';
import { addDays, getIndiaDayStart, toIndiaDate } from '@ankpath/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

export interface TopicPeriodCounts extends AnswerCounts {
  topicId: string;
  periodIndex: number;
}

interface TopicPeriods {
  topicId: string;
  periods: [periodIndex: number, attempted: number, correct: number][];
}

/**
 * Counts a student's answers by topic and period. Period `i` ends with the day `periodEndDates[i]`
 * and starts where the one before it ends, so period 0 has no start. The dates are ascending.
 */
export async function readTopicPeriodCounts(
  db: Database,
  studentId: string,
  periodEndDates: CalendarDate[],
  now: Date,
): Promise<TopicPeriodCounts[]> {
  const periodEnds = periodEndDates.map(date => getIndiaDayStart(addDays(date, 1)));
  const { rows } = await sql<TopicPeriods>`
    select topic_id, to_json(array_agg(array[period_index, attempted, correct])) as periods
    from (
      select topic_id, width_bucket(visible_at, ${periodEnds}::timestamptz[]) as period_index,
        count(*) as attempted, count(*) filter (where outcome = 'correct') as correct
      from answer_history
      where student_id = ${studentId} and visible_at <= ${now} and outcome <> 'blank'
      group by topic_id, period_index
    ) counts
    group by topic_id`.execute(db);
  return rows.flatMap(({ topicId, periods }) =>
    periods.map(([periodIndex, attempted, correct]) => ({
      topicId,
      periodIndex,
      attempted,
      correct,
    })),
  );
}

/** The ranked score of every finished attempt, oldest first. */
export async function readTestPercents(
  db: Database,
  studentId: string,
): Promise<DatedTestPercent[]> {
  const rows = await db
    .selectFrom('attempts')
    .innerJoin('tests', 'tests.id', 'attempts.testId')
    .select([
      sql<Date>`least(submitted_at, submit_received_at)`.as('finishedAt'),
      sql<number>`100 * score / (correct_marks * question_count)`.as('percent'),
    ])
    .where('studentId', '=', studentId)
    .where('score', 'is not', null)
    .orderBy('finishedAt')
    .orderBy('startedAt')
    .execute();
  return rows.map(({ finishedAt, percent }) => ({ date: toIndiaDate(finishedAt), percent }));
}

/** The tasks that can count in the rating of `firstDate` or a later day. */
export async function readRatedTasks(
  db: Database,
  studentId: string,
  firstDate: CalendarDate,
): Promise<DatedTask[]> {
  const rows = await db
    .selectFrom('planTasks')
    .innerJoin('plans', 'plans.id', 'planTasks.planId')
    .select(['dueDate', 'doneAt'])
    .where('studentId', '=', studentId)
    .where('dueDate', '>=', getPlanWindowStart(firstDate))
    .execute();
  return rows.map(({ dueDate, doneAt }) => ({ dueDate, doneDate: doneAt && toIndiaDate(doneAt) }));
}

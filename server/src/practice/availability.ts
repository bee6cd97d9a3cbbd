import type { List } from '@ankpath/core/contract/common';
import type { QuestionAvailability } from '@ankpath/core/contract/practice';
import type { Actor } from '@ankpath/core/rules/access';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import { isQuestionWithheld } from '../tests/audience';

/**
 * A condition on `questions`: practice may show this student the question and its key. Every
 * practice query that reads a question applies it.
 */
export function isQuestionServable(studentId: string, now: Date): RawBuilder<boolean> {
  return sql`(
    questions.open_for_practice and questions.has_solution and not questions.needs_edit
    and not ${isQuestionWithheld('questions.id', studentId, now)}
  )`;
}

/** A condition on `questions`. */
export function isQuestionInChapter(chapterId: string): RawBuilder<boolean> {
  return sql`questions.topic_id = any(array(select id from topics where chapter_id = ${chapterId}))`;
}

export async function getAvailability(
  { db, clock }: ServerContext,
  student: Actor,
  chapterId?: string,
): Promise<List<QuestionAvailability>> {
  const items = await db
    .selectFrom('questions')
    .select(['topicId', 'mode', eb => eb.fn.countAll<number>().as('questionCount')])
    .where(isQuestionServable(student.id, clock.now()))
    .where(chapterId ? isQuestionInChapter(chapterId) : sql.lit(true))
    .groupBy(['topicId', 'mode'])
    .execute();
  return { items, next: null };
}

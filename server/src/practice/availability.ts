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

export async function getAvailability(
  { db, clock }: ServerContext,
  student: Actor,
  chapterId?: string,
): Promise<List<QuestionAvailability>> {
  // Counted topic by topic, which reads the practice index in order instead of hashing the bank.
  const items = await db
    .selectFrom('topics')
    .crossJoinLateral(eb =>
      eb
        .selectFrom('questions')
        .select(['mode', eb.fn.countAll<number>().as('questionCount')])
        .whereRef('questions.topicId', '=', 'topics.id')
        .where(isQuestionServable(student.id, clock.now()))
        .groupBy('mode')
        .as('counts'),
    )
    .select(['topics.id as topicId', 'mode', 'questionCount'])
    .where(eb => eb.and({ chapterId }))
    .execute();
  return { items, next: null };
}

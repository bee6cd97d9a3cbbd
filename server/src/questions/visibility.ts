import { canManageCampus, type Actor } from '@ankpath/core/rules/access';
import { sql, type RawBuilder } from 'kysely';
import { isTestUnreleased } from '../tests/audience';

/** A condition on `questions`: this member of staff may read the question, with its key. */
export function isQuestionReadableBy(actor: Actor, now: Date): RawBuilder<boolean> {
  if (actor.headOffice || actor.role === 'student') {
    return sql.lit(actor.headOffice);
  }
  const unreleasedNationwideQuestions = sql`
    select test_questions.question_id
    from tests join test_questions on test_questions.test_id = tests.id
    where tests.scope = 'national'
      and ${isTestUnreleased(now)}`;
  // "is true" turns the null of a starter question's author and campus into false.
  return sql`((
    questions.open_for_practice
    or questions.author_id = ${actor.id}
    or (questions.campus_id = ${actor.campusId}
      and questions.id not in (${unreleasedNationwideQuestions}))
    or questions.id in (${unreleasedNationwideQuestions} and tests.author_id = ${actor.id})
  ) is true)`;
}

/** Starter content has no author and no campus, so only head office changes it. */
export function canEditQuestion(
  actor: Actor,
  question: { authorId: string | null; campusId: string | null },
): boolean {
  return question.authorId === actor.id || canManageCampus(actor, question.campusId);
}

import { groupBy } from '@ankpath/core/rules/collections';
import { scheduleMistake } from '@ankpath/core/rules/mistakes';
import { sql } from 'kysely';
import { lockStudent } from '../accounts/lockUser';
import type { Clock, ServerContext } from '../context';
import { anyUuid } from '../database/arrays';
import type { Database } from '../database/connection';
import { refreshStudentAttempts } from '../scoring/scoreDueAttempts';

/** Rebuilds these questions' rows in `mistakes`. The transaction `db` holds the student's lock. */
export async function rescheduleMistakes(
  db: Database,
  studentId: string,
  questionIds: string[],
  now: Date,
): Promise<void> {
  const results = await db
    .selectFrom('answerHistory')
    .select(['questionId', 'answeredAt', sql<boolean>`outcome = 'correct'`.as('isCorrect')])
    .where('studentId', '=', studentId)
    .where('questionId', '=', anyUuid(questionIds))
    .where('outcome', '!=', 'blank')
    .where('solutionsAt', '<=', now)
    .orderBy('answeredAt')
    .orderBy('id')
    .execute();
  const resultsByQuestion = groupBy(results, result => result.questionId);
  const mistakes = [...resultsByQuestion].flatMap(([questionId, questionResults]) => {
    const schedule = scheduleMistake(questionResults);
    return schedule ? [{ studentId, questionId, ...schedule }] : [];
  });

  await db
    .deleteFrom('mistakes')
    .where('studentId', '=', studentId)
    .where('questionId', '=', anyUuid(questionIds))
    .execute();
  if (mistakes.length > 0) {
    await db.insertInto('mistakes').values(mistakes).execute();
  }
}

async function scheduleAttemptMistakes(
  db: Database,
  studentId: string,
  attemptId: string,
  clock: Clock,
): Promise<void> {
  await lockStudent(db, studentId);
  // Cleared before the history is read, so that a concurrent rescoring sets it again.
  await db
    .updateTable('attempts')
    .set({ areMistakesStale: false })
    .where('id', '=', attemptId)
    .execute();
  const answers = await db
    .selectFrom('answerHistory')
    .select('questionId')
    .where('attemptId', '=', attemptId)
    .execute();
  const questionIds = answers.map(answer => answer.questionId);
  await rescheduleMistakes(db, studentId, questionIds, clock.now());
}

/**
 * Refreshes the student's attempts, then schedules the mistakes of every test that has released its
 * solutions or been rescored since the last call.
 */
export async function refreshMistakes(context: ServerContext, studentId: string): Promise<void> {
  await refreshStudentAttempts(context, studentId);
  const attempts = await context.db
    .selectFrom('attempts')
    .select('id')
    .where('studentId', '=', studentId)
    .where('areMistakesStale', '=', true)
    .where('solutionsAt', '<=', context.clock.now())
    .execute();
  for (const attempt of attempts) {
    await context.db
      .transaction()
      .execute(db => scheduleAttemptMistakes(db, studentId, attempt.id, context.clock));
  }
}

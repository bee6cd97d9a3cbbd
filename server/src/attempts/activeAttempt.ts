import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/schema';

function selectActiveTestIds(
  db: Database,
  studentId: string,
  now: Date,
): SelectQueryBuilder<Tables, 'attempts', { testId: string }> {
  return db
    .selectFrom('attempts')
    .select('attempts.testId')
    .where('studentId', '=', studentId)
    .where('status', '=', 'inProgress')
    .where('deadline', '>', now);
}

export async function hasActiveAttempt(
  db: Database,
  studentId: string,
  now: Date,
): Promise<boolean> {
  const attempt = await selectActiveTestIds(db, studentId, now).limit(1).executeTakeFirst();
  return attempt !== undefined;
}

/** The questions of the student's open attempts, and their copies. No test may show their keys. */
export async function getActiveQuestionIds(
  db: Database,
  studentId: string,
  now: Date,
): Promise<Set<string>> {
  const activeQuestions = db
    .selectFrom('paperQuestions')
    .where('testId', 'in', selectActiveTestIds(db, studentId, now));
  const rows = await db
    .selectFrom('paperQuestions')
    .select('questionId')
    .where('fingerprint', 'in', activeQuestions.select('fingerprint'))
    .union(activeQuestions.select('questionId'))
    .execute();
  return new Set(rows.map(row => row.questionId));
}

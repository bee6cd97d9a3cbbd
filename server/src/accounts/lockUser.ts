import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';

/** Serialises the writes about one user until the transaction `db` ends. */
export function lockUser(db: Database, userId: string): Promise<{ active: boolean } | undefined> {
  return db
    .selectFrom('users')
    .select('active')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/**
 * Like `lockUser`, and refuses a deactivated student. An approved deletion locks the same row, so
 * nothing is written after the student's data has been erased.
 */
export async function lockStudent(db: Database, studentId: string): Promise<void> {
  const student = await lockUser(db, studentId);
  if (!student?.active) {
    throw new NotFoundError('student');
  }
}

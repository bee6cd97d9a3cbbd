import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';

/**
 * Serialises one student's writes until the transaction `db` ends. An approved deletion
 * locks the same row, so nothing is written after the student's data has been erased.
 */
export async function lockStudent(db: Database, studentId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', studentId)
    .where('active', '=', true)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('student'));
}

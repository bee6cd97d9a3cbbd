import { lockAttempts } from '../attempts/lockAttempts';
import type { Database } from '../database/connection';
import { updateScoreCounts } from './updateScoreCounts';

/**
 * Removes a student's attempts and answer history, and takes their scores out of every rank.
 * The transaction `db` must have deactivated the user already, so that no attempt starts meanwhile.
 */
export async function eraseStudentAttempts(db: Database, studentId: string): Promise<void> {
  const rows = await db
    .selectFrom('attempts')
    .select('id')
    .where('studentId', '=', studentId)
    .execute();
  const attemptIds = rows.map(row => row.id);
  const attempts = await lockAttempts(db, attemptIds);
  await db.deleteFrom('answerHistory').where('studentId', '=', studentId).execute();
  await db.deleteFrom('attempts').where('studentId', '=', studentId).execute();
  // In test order, so that two erasures cannot deadlock.
  attempts.sort((left, right) => left.testId.localeCompare(right.testId));
  for (const attempt of attempts) {
    await updateScoreCounts(db, attempt.testId, [attempt], []);
  }
}

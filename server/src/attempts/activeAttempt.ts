import type { Database } from '../database/connection';

export async function hasActiveAttempt(
  db: Database,
  studentId: string,
  now: Date,
): Promise<boolean> {
  const attempt = await db
    .selectFrom('attempts')
    .select('id')
    .where('studentId', '=', studentId)
    .where('status', '=', 'inProgress')
    .where('deadline', '>', now)
    .limit(1)
    .executeTakeFirst();
  return attempt !== undefined;
}

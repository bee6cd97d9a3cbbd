import type { Database } from '../database/connection';
import { acquireTransactionLock } from '../database/locks';
import { ConflictError } from '../http/errors';

/**
 * Call in the transaction that deactivates, demotes or erases the head-office admin `userId`.
 * Without the lock, two concurrent removals would each count the other admin as remaining.
 */
export async function assertAnotherHeadOfficeAdmin(db: Database, userId: string): Promise<void> {
  await acquireTransactionLock(db, 'head-office-admins');
  const otherAdmin = await db
    .selectFrom('users')
    .select('id')
    .where('campusId', 'is', null)
    .where('active', '=', true)
    .where('id', '!=', userId)
    .limit(1)
    .executeTakeFirst();
  if (!otherAdmin) {
    throw new ConflictError(
      'last_head_office_admin',
      'This is the last head-office admin. Make another one first.',
    );
  }
}

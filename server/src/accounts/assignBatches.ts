import type { BatchAssignment } from '@ankpath/core/contract/users';
import { canManageCampus, type Actor } from '@ankpath/core/rules/access';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { InvalidInputError, NotFoundError } from '../http/errors';
import { assertBatchesInCampus } from './batches';

/** Adds every user to every batch, without access checks. */
export async function addBatchMembers(
  db: Database,
  userIds: string[],
  batchIds: string[],
): Promise<void> {
  await sql`
    insert into batch_members (user_id, batch_id)
    select user_id, batch_id
    from unnest(${userIds}::uuid[]) user_id cross join unnest(${batchIds}::uuid[]) batch_id
    on conflict do nothing`.execute(db);
}

export function assignBatches(
  context: ServerContext,
  actor: Actor,
  { userIds, batchIds, action }: BatchAssignment,
): Promise<{ userCount: number }> {
  return context.db.transaction().execute(async db => {
    // The row locks exclude a concurrent campus change or erasure.
    const users = await db
      .selectFrom('users')
      .select('campusId')
      .where('id', 'in', userIds)
      .where('erasedAt', 'is', null)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    if (users.filter(user => canManageCampus(actor, user.campusId)).length < userIds.length) {
      throw new NotFoundError('user');
    }
    const campusId = users[0]?.campusId;
    if (!campusId || users.some(user => user.campusId !== campusId)) {
      throw new InvalidInputError('Choose people of one campus.', 'userIds');
    }
    await assertBatchesInCampus(db, batchIds, campusId);

    const deleteMemberships = db.deleteFrom('batchMembers').where('userId', 'in', userIds);
    if (action === 'remove') {
      await deleteMemberships.where('batchId', 'in', batchIds).execute();
    } else {
      await addBatchMembers(db, userIds, batchIds);
    }
    if (action === 'replace') {
      await deleteMemberships.where('batchId', 'not in', batchIds).execute();
    }
    return { userCount: users.length };
  });
}

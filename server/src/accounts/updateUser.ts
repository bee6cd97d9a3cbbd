import type { User, UserChanges } from '@ankpath/core/contract/users';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import { addBatchMembers } from './assignBatches';
import { assertAnotherHeadOfficeAdmin } from './headOffice';
import { getManagedUser } from './listUsers';
import { lockUser } from './lockUser';
import { clearAllLoginFailures } from './loginThrottle';
import { generatePassword, hashPassword } from './passwords';
import { getUser } from './userQueries';
import { assertValidAssignment, rethrowUserWriteError } from './users';

/** Joining head office leaves the campus, and leaving a campus leaves its batches. */
function mergeChanges(user: User, changes: Omit<UserChanges, 'password'>): User {
  const { campusId = changes.headOffice ? null : user.campusId } = changes;
  const { batchIds = campusId === user.campusId ? user.batchIds : [] } = changes;
  return { ...user, ...changes, campusId, batchIds };
}

const isActiveHeadOfficeAdmin = (user: User): boolean => user.headOffice && user.active;

export async function updateUser(
  context: ServerContext,
  actor: Actor,
  userId: string,
  { password, ...changes }: UserChanges,
): Promise<User> {
  const passwordColumns = password
    ? { passwordHash: await hashPassword(password), hasIssuedPassword: true }
    : {};

  return context.db.transaction().execute(async db => {
    await lockUser(db, userId);
    const current = await getManagedUser(db, actor, userId);
    const updated = mergeChanges(current, changes);
    await assertValidAssignment(db, actor, updated);
    if (isActiveHeadOfficeAdmin(current) && !isActiveHeadOfficeAdmin(updated)) {
      await assertAnotherHeadOfficeAdmin(db, userId);
    }

    const { collegeId, name, role, stream, campusId, headOffice, active, batchIds } = updated;
    await db
      .updateTable('users')
      .set({ collegeId, name, role, stream, campusId, headOffice, active, ...passwordColumns })
      .where('id', '=', userId)
      .execute()
      .catch(rethrowUserWriteError);
    await db.deleteFrom('batchMembers').where('userId', '=', userId).execute();
    await addBatchMembers(db, [userId], batchIds);
    if (password || !active) {
      await db.deleteFrom('sessions').where('userId', '=', userId).execute();
    }
    if (password) {
      await clearAllLoginFailures(db, collegeId);
    }
    return getUser(db, userId);
  });
}

export async function resetPassword(
  context: ServerContext,
  actor: Actor,
  userId: string,
): Promise<{ password: string }> {
  const password = generatePassword();
  await updateUser(context, actor, userId, { password });
  return { password };
}

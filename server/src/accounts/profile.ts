import type { PasswordChange, Preferences, User } from '@ankpath/core/contract/users';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { clearAllLoginFailures, hashCollegeId, verifyThrottledPassword } from './loginThrottle';
import { hashPassword } from './passwords';
import { hashToken } from './tokens';
import { getUser } from './userQueries';

class WrongPasswordError extends HttpError {
  constructor() {
    super(400, 'wrong_password', 'This is not your current password.', {
      field: 'currentPassword',
    });
  }
}

export async function updatePreferences(
  { db }: ServerContext,
  actor: Actor,
  preferences: Preferences,
): Promise<User> {
  await db.updateTable('users').set(preferences).where('id', '=', actor.id).execute();
  return getUser(db, actor.id);
}

/** Ends every session of the actor except that of `sessionToken`. */
export async function changePassword(
  context: ServerContext,
  actor: Actor,
  sessionToken: string,
  { currentPassword, newPassword }: PasswordChange,
): Promise<User> {
  const tokenHash = hashToken(sessionToken);
  const { collegeId, passwordHash } = await context.db
    .selectFrom('users')
    .select(['collegeId', 'passwordHash'])
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
  const isPasswordCorrect = await verifyThrottledPassword(context, {
    key: { collegeIdHash: hashCollegeId(collegeId), deviceHash: tokenHash },
    passwordHash,
    password: currentPassword,
    throttledMessage: 'Too many wrong passwords. Try again in a few minutes.',
  });
  if (!isPasswordCorrect) {
    throw new WrongPasswordError();
  }

  const newPasswordHash = await hashPassword(newPassword);
  return context.db.transaction().execute(async db => {
    // The condition on the old hash lets a concurrent reset by the office win.
    await db
      .updateTable('users')
      .set({ passwordHash: newPasswordHash, hasIssuedPassword: false })
      .where(eb => eb.and({ id: actor.id, passwordHash }))
      .returning('id')
      .executeTakeFirstOrThrow(() => new WrongPasswordError());
    await db
      .deleteFrom('sessions')
      .where('userId', '=', actor.id)
      .where('tokenHash', '!=', tokenHash)
      .execute();
    await clearAllLoginFailures(db, collegeId);
    return getUser(db, actor.id);
  });
}

import type { Actor } from '@ankpath/core/rules/access';
import { DAY_MS, HOUR_MS } from '@ankpath/core/rules/time';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { generateToken, hashToken } from './tokens';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** `last_used_at` is written at most this often, so most requests only read the session. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function authenticateSession(context: ServerContext, token: string): Promise<Actor> {
  const now = context.clock.now();
  const tokenHash = hashToken(token);
  const { rows } = await context.pool.query<Actor & { lastUsedAt: Date }>({
    name: 'authenticate-session',
    text: `
      select u.id, u.role, u.stream, u.campus_id as "campusId", u.head_office as "headOffice",
        s.last_used_at as "lastUsedAt"
      from sessions s join users u on u.id = s.user_id
      where s.token_hash = $1 and s.last_used_at > $2 and u.active`,
    values: [tokenHash, new Date(now.getTime() - SESSION_LIFETIME_MS)],
  });
  if (!rows[0]) {
    throw new HttpError(401, 'unauthenticated', 'You have been signed out. Sign in again.');
  }
  const { lastUsedAt, ...actor } = rows[0];
  if (now.getTime() - lastUsedAt.getTime() > LAST_USED_RESOLUTION_MS) {
    await context.db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return actor;
}

export async function deleteSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}

export async function deleteExpiredSessions({ db, clock }: ServerContext): Promise<void> {
  const expiredAt = new Date(clock.now().getTime() - SESSION_LIFETIME_MS);
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', expiredAt).execute();
}

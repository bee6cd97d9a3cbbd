import type { Actor } from '@ankpath/core/rules/access';
import { DAY_MS, HOUR_MS } from '@ankpath/core/rules/time';
import type { ServerContext } from '../context';
import { defineBatchedOperation } from '../database/batching';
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

interface SessionRow extends Actor {
  tokenHash: string;
  lastUsedAtMs: number;
}

// Not a cache: each request is checked by a query that begins after the request has arrived.
const findSession = defineBatchedOperation<string, SessionRow | undefined>({
  maxBatchSize: 500,
  maxQueueLength: 10_000,
  async runBatch({ pool }, tokenHashes) {
    const { rows } = await pool.query<SessionRow>({
      name: 'find-sessions',
      // Unlike `= any($1)`, this is planned once, and as index lookups even while tables are small.
      text: `
        select session.* from json_array_elements_text($1) as requested (token_hash), lateral (
          select u.id, u.role, u.stream, u.campus_id as "campusId", u.head_office as "headOffice",
            s.token_hash as "tokenHash", date_part('epoch', s.last_used_at) * 1000 as "lastUsedAtMs"
          from sessions s join users u on u.id = s.user_id
          where s.token_hash = requested.token_hash and u.active
          limit 1
        ) session`,
      values: [JSON.stringify(tokenHashes)],
    });
    const rowsByHash = new Map(rows.map(row => [row.tokenHash, row]));
    return tokenHashes.map(tokenHash => rowsByHash.get(tokenHash));
  },
});

const recordSessionUse = defineBatchedOperation<string, void>({
  maxBatchSize: 500,
  maxQueueLength: 10_000,
  async runBatch({ db, clock }, tokenHashes) {
    // A locked session is being updated or deleted by another process.
    const unlockedHashes = db
      .selectFrom('sessions')
      .select('tokenHash')
      .where('tokenHash', 'in', tokenHashes)
      .forUpdate()
      .skipLocked();
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: clock.now() })
      .where('tokenHash', 'in', unlockedHashes)
      .execute();
    return [];
  },
});

export async function authenticateSession(context: ServerContext, token: string): Promise<Actor> {
  const session = await findSession(context, hashToken(token));
  const nowMs = context.clock.now().getTime();
  if (!session || nowMs - session.lastUsedAtMs >= SESSION_LIFETIME_MS) {
    throw new HttpError(401, 'unauthenticated', 'You have been signed out. Sign in again.');
  }
  if (nowMs - session.lastUsedAtMs > LAST_USED_RESOLUTION_MS) {
    await recordSessionUse(context, session.tokenHash);
  }
  const { id, role, stream, campusId, headOffice } = session;
  return { id, role, stream, campusId, headOffice };
}

export async function deleteSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}

export async function deleteExpiredSessions({ db, clock }: ServerContext): Promise<void> {
  const expiredAt = new Date(clock.now().getTime() - SESSION_LIFETIME_MS);
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', expiredAt).execute();
}

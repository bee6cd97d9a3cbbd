import { DAY_MS, MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { verifyPassword } from './passwords';
import { hashToken } from './tokens';

const FAILURES_BEFORE_DELAY = 5;
const FIRST_DELAY_MS = 15 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

interface ThrottleKey {
  collegeIdHash: string;
  /** Empty for a device that has never signed in with this ID. */
  deviceHash: string;
}

export function hashCollegeId(collegeId: string): string {
  return hashToken(collegeId.toLowerCase());
}

/** How long `key` must still wait before its next sign-in; 0 if it need not. */
async function getLoginDelayMs({ db, clock }: ServerContext, key: ThrottleKey): Promise<number> {
  const failures = await db
    .selectFrom('loginFailures')
    .select(['failureCount', 'lastFailedAt'])
    .where(eb => eb.and(key))
    .executeTakeFirst();
  if (!failures || failures.failureCount < FAILURES_BEFORE_DELAY) {
    return 0;
  }
  const backoffMs = FIRST_DELAY_MS * 2 ** (failures.failureCount - FAILURES_BEFORE_DELAY);
  const allowedAtMs = failures.lastFailedAt.getTime() + Math.min(backoffMs, MAX_DELAY_MS);
  return Math.max(0, allowedAtMs - clock.now().getTime());
}

async function recordLoginFailure({ db, clock }: ServerContext, key: ThrottleKey): Promise<void> {
  const lastFailedAt = clock.now();
  await db
    .insertInto('loginFailures')
    .values({ ...key, failureCount: 1, lastFailedAt })
    .onConflict(conflict =>
      conflict.columns(['collegeIdHash', 'deviceHash']).doUpdateSet(eb => ({
        failureCount: eb('loginFailures.failureCount', '+', 1),
        lastFailedAt,
      })),
    )
    .execute();
}

interface PasswordCheck {
  key: ThrottleKey;
  /** Undefined when no account has the college ID. */
  passwordHash: string | undefined;
  password: string;
  throttledMessage: string;
}

/** Counts a wrong password against `key`, and throws a 429 while `key` must wait. */
export async function verifyThrottledPassword(
  context: ServerContext,
  { key, passwordHash, password, throttledMessage }: PasswordCheck,
): Promise<boolean> {
  async function assertNotThrottled(): Promise<void> {
    const delayMs = await getLoginDelayMs(context, key);
    if (delayMs > 0) {
      const retryAfterSeconds = Math.ceil(delayMs / SECOND_MS);
      throw new HttpError(429, 'login_throttled', throttledMessage, { retryAfterSeconds });
    }
  }

  await assertNotThrottled();
  const isPasswordCorrect = await verifyPassword(passwordHash, password);
  // Guesses sent together all pass the first check, before any of them has failed.
  await assertNotThrottled();
  if (!isPasswordCorrect) {
    await recordLoginFailure(context, key);
  }
  return isPasswordCorrect;
}

export async function clearLoginFailures(db: Database, key: ThrottleKey): Promise<void> {
  await db
    .deleteFrom('loginFailures')
    .where(eb => eb.and(key))
    .execute();
}

/** Clears the failures of `collegeId` on every device. */
export async function clearAllLoginFailures(db: Database, collegeId: string): Promise<void> {
  await db
    .deleteFrom('loginFailures')
    .where('collegeIdHash', '=', hashCollegeId(collegeId))
    .execute();
}

export async function deleteExpiredLoginFailures({ db, clock }: ServerContext): Promise<void> {
  const expiredAt = new Date(clock.now().getTime() - DAY_MS);
  await db.deleteFrom('loginFailures').where('lastFailedAt', '<=', expiredAt).execute();
}

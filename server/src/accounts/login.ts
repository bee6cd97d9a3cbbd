import { credentialsSchema, type LoginInput, type LoginReply } from '@ankpath/core/contract/auth';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { clearLoginFailures, hashCollegeId, verifyThrottledPassword } from './loginThrottle';
import { createSession } from './sessions';
import { generateToken, hashToken } from './tokens';
import { getUser } from './userQueries';

const LOGIN_FAILED_MESSAGE = 'Check your details or contact your college office.';

class LoginFailedError extends HttpError {
  constructor() {
    super(401, 'login_failed', LOGIN_FAILED_MESSAGE);
  }
}

interface Account {
  id: string;
  passwordHash: string;
  knownDeviceHash: string | null;
}

function findActiveAccount(
  db: Database,
  collegeId: string,
  deviceHash: string,
): Promise<Account | undefined> {
  return db
    .selectFrom('users')
    .leftJoin('knownDevices', join =>
      join.onRef('userId', '=', 'users.id').on('deviceHash', '=', deviceHash),
    )
    .select(['id', 'passwordHash', 'deviceHash as knownDeviceHash'])
    .where(sql`lower(college_id)`, '=', collegeId)
    .where('erasedAt', 'is', null)
    .where('active', '=', true)
    .executeTakeFirst();
}

/** Fails if a password reset or a deactivation committed while the password was being verified. */
async function lockUnchangedAccount(db: Database, account: Account): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where(eb => eb.and({ id: account.id, passwordHash: account.passwordHash, active: true }))
    .forShare()
    .executeTakeFirstOrThrow(() => new LoginFailedError());
}

export async function loginUser(context: ServerContext, input: LoginInput): Promise<LoginReply> {
  const { deviceToken = generateToken(), ...credentials } = input;
  if (credentialsSchema.validate(credentials).error) {
    throw new LoginFailedError();
  }
  const collegeId = credentials.collegeId.toLowerCase();
  const deviceHash = hashToken(deviceToken);
  const account = await findActiveAccount(context.db, collegeId, deviceHash);
  const throttleKey = {
    collegeIdHash: hashCollegeId(collegeId),
    deviceHash: account?.knownDeviceHash ?? '',
  };

  const isPasswordCorrect = await verifyThrottledPassword(context, {
    key: throttleKey,
    passwordHash: account?.passwordHash,
    password: credentials.password,
    throttledMessage: LOGIN_FAILED_MESSAGE,
  });
  if (!account || !isPasswordCorrect) {
    throw new LoginFailedError();
  }

  return context.db.transaction().execute(async db => {
    await lockUnchangedAccount(db, account);
    await clearLoginFailures(db, throttleKey);
    await db
      .insertInto('knownDevices')
      .values({ userId: account.id, deviceHash })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const token = await createSession(db, account.id, context.clock.now());
    return { token, deviceToken, user: await getUser(db, account.id) };
  });
}

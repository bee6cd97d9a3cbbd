import type { User, UserInput } from '@ankpath/core/contract/users';
import { canManageCampus, type Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { isConstraintViolation } from '../database/errors';
import { ConflictError, ForbiddenError, InvalidInputError } from '../http/errors';
import { assertBatchesInCampus } from './batches';
import { assertManagedCampus } from './campuses';
import { hashPassword } from './passwords';
import { getUser } from './userQueries';

type UserFields = Omit<UserInput, 'password'>;

async function assertValidAssignment(db: Database, actor: Actor, user: UserFields): Promise<void> {
  if (user.headOffice) {
    if (!canManageCampus(actor, null)) {
      throw new ForbiddenError('Only head office can make a head-office admin.');
    }
    if (user.role !== 'admin' || user.campusId || user.batchIds?.length) {
      throw new InvalidInputError('Head office is for admins with no campus or batch.', 'role');
    }
    return;
  }
  if (!user.campusId) {
    throw new InvalidInputError('Choose a campus.', 'campusId');
  }
  await assertManagedCampus(db, actor, user.campusId);
  if (user.role === 'student' && !user.stream) {
    throw new InvalidInputError('Choose a stream for a student.', 'stream');
  }
  await assertBatchesInCampus(db, user.batchIds ?? [], user.campusId);
}

/** Stores a user without access checks. `db` must be a transaction when there are `batchIds`. */
export async function insertUser(
  db: Database,
  { batchIds = [], ...columns }: UserFields & { passwordHash: string; createdAt: Date },
): Promise<User> {
  try {
    const { id } = await db
      .insertInto('users')
      .values(columns)
      .returning('id')
      .executeTakeFirstOrThrow();
    if (batchIds.length > 0) {
      const memberships = batchIds.map(batchId => ({ userId: id, batchId }));
      await db.insertInto('batchMembers').values(memberships).execute();
    }
    return await getUser(db, id);
  } catch (error) {
    if (isConstraintViolation(error, 'users_college_id_key')) {
      const message = `The college ID ${columns.collegeId} is already in use.`;
      throw new ConflictError('college_id_taken', message, 'collegeId');
    }
    throw error;
  }
}

export async function createUser(
  context: ServerContext,
  actor: Actor,
  { password, ...fields }: UserInput,
): Promise<User> {
  await assertValidAssignment(context.db, actor, fields);
  const passwordHash = await hashPassword(password);
  return context.db
    .transaction()
    .execute(db => insertUser(db, { ...fields, passwordHash, createdAt: context.clock.now() }));
}

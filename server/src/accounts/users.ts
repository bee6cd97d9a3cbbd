import type { User, UserFields, UserInput } from '@ankpath/core/contract/users';
import { canManageCampus, type Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { isConstraintViolation } from '../database/errors';
import { ConflictError, ForbiddenError, InvalidInputError } from '../http/errors';
import { addBatchMembers } from './assignBatches';
import { assertBatchesInCampus } from './batches';
import { assertManagedCampus } from './campuses';
import { hashPassword } from './passwords';
import { getUser } from './userQueries';

export function assertStudentHasStream({ role, stream }: UserFields): void {
  if (role === 'student' && !stream) {
    throw new InvalidInputError('Choose a stream for a student.', 'stream');
  }
}

export async function assertValidAssignment(
  db: Database,
  actor: Actor,
  user: UserFields,
): Promise<void> {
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
  assertStudentHasStream(user);
  await assertBatchesInCampus(db, user.batchIds ?? [], user.campusId);
}

/** Rethrows `error`, as a ConflictError if its cause is a duplicate college ID. */
export function rethrowUserWriteError(error: unknown): never {
  if (isConstraintViolation(error, 'users_college_id_key')) {
    throw new ConflictError('college_id_taken', 'This college ID is already in use.', 'collegeId');
  }
  throw error;
}

/** Stores a user without access checks. `db` must be a transaction when there are `batchIds`. */
export async function insertUser(
  db: Database,
  { batchIds = [], ...columns }: UserFields & { passwordHash: string; createdAt: Date },
): Promise<User> {
  const { id } = await db
    .insertInto('users')
    .values(columns)
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(rethrowUserWriteError);
  await addBatchMembers(db, [id], batchIds);
  return getUser(db, id);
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

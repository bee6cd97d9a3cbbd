import type {
  Batch,
  BatchChanges,
  BatchInput,
  BatchSummary,
} from '@ankpath/core/contract/campuses';
import type { List } from '@ankpath/core/contract/common';
import type { Actor } from '@ankpath/core/rules/access';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/schema';
import { isConstraintViolation } from '../database/errors';
import { ConflictError, InvalidInputError, NotFoundError } from '../http/errors';
import { assertManagedCampus } from './campuses';

class BatchNameTakenError extends ConflictError {
  constructor() {
    super('name_taken', 'This campus already has a batch of this name.', 'name');
  }
}

/** Selects all batches for head office, the campus's for an admin, and their own for others. */
export function selectAccessibleBatchIds(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<Tables, 'batches', { id: string }> {
  const batchIds = db.selectFrom('batches').select('batches.id');
  if (actor.headOffice) {
    return batchIds;
  }
  if (actor.role === 'admin') {
    return batchIds.where('batches.campusId', '=', actor.campusId);
  }
  const memberships = db
    .selectFrom('batchMembers')
    .select('batchId')
    .where('userId', '=', actor.id);
  return batchIds.where('batches.id', 'in', memberships);
}

export async function assertBatchesInCampus(
  db: Database,
  batchIds: string[],
  campusId: string,
): Promise<void> {
  if (batchIds.length === 0) {
    return;
  }
  const batches = await db
    .selectFrom('batches')
    .select('id')
    .where('id', 'in', batchIds)
    .where('campusId', '=', campusId)
    .execute();
  if (batches.length !== batchIds.length) {
    throw new InvalidInputError('Every batch must belong to the chosen campus.', 'batchIds');
  }
}

export async function listBatches(
  { db }: ServerContext,
  actor: Actor,
): Promise<List<BatchSummary>> {
  const batchIds = selectAccessibleBatchIds(db, actor);
  // Excluding these few is faster than joining every student.
  const uncountedUsers = db
    .selectFrom('users')
    .select('id')
    .where(eb => eb('role', '!=', 'student').or('active', '=', false));
  const studentCounts = db
    .selectFrom('batchMembers')
    .leftJoin(uncountedUsers.as('uncounted'), 'uncounted.id', 'batchMembers.userId')
    .select(eb => ['batchId', eb.fn.countAll<number>().as('studentCount')])
    .where('batchId', 'in', batchIds)
    .where('uncounted.id', 'is', null)
    .groupBy('batchId')
    .as('counts');
  const items = await db
    .selectFrom('batches')
    .innerJoin('campuses', 'campuses.id', 'batches.campusId')
    .leftJoin(studentCounts, 'counts.batchId', 'batches.id')
    .selectAll('batches')
    .select([
      'campuses.name as campusName',
      sql<number>`coalesce(student_count, 0)`.as('studentCount'),
    ])
    .where('batches.id', 'in', batchIds)
    .orderBy('campuses.name')
    .orderBy('batches.name')
    .execute();
  return { items, next: null };
}

export async function createBatch(
  { db }: ServerContext,
  actor: Actor,
  input: BatchInput,
): Promise<Batch> {
  await assertManagedCampus(db, actor, input.campusId);
  return db
    .insertInto('batches')
    .values(input)
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new BatchNameTakenError());
}

export async function updateBatch(
  { db }: ServerContext,
  actor: Actor,
  batchId: string,
  changes: BatchChanges,
): Promise<Batch> {
  try {
    return await db
      .updateTable('batches')
      .set(changes)
      .where('id', '=', batchId)
      .where('id', 'in', selectAccessibleBatchIds(db, actor))
      .returningAll()
      .executeTakeFirstOrThrow(() => new NotFoundError('batch'));
  } catch (error) {
    throw isConstraintViolation(error, 'batches_name_key') ? new BatchNameTakenError() : error;
  }
}

import type { DeletionRequest, Denial } from '@ankpath/core/contract/deletion';
import { canManageCampus, type Actor } from '@ankpath/core/rules/access';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ConflictError, NotFoundError } from '../http/errors';
import { eraseUser } from './eraseUser';
import { getRequest } from './requests';

/** Longer than the slowest request that writes for a student, which is a call to the model. */
const REPEAT_ERASURE_DELAY_MS = 2 * MINUTE_MS;

async function lockPendingRequest(
  db: Database,
  actor: Actor,
  requestId: string,
): Promise<{ userId: string }> {
  const request = await db
    .selectFrom('deletionRequests')
    .innerJoin('users', 'users.id', 'deletionRequests.userId')
    .select(['userId', 'status', 'campusId'])
    .where('deletionRequests.id', '=', requestId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!request || !canManageCampus(actor, request.campusId)) {
    throw new NotFoundError('request');
  }
  if (request.status !== 'pending') {
    throw new ConflictError('request_decided', 'This request has already been decided.');
  }
  return request;
}

export function approveRequest(
  context: ServerContext,
  actor: Actor,
  requestId: string,
): Promise<DeletionRequest> {
  const now = context.clock.now();
  const repeatErasureAt = new Date(now.getTime() + REPEAT_ERASURE_DELAY_MS);
  return context.db.transaction().execute(async db => {
    const { userId } = await lockPendingRequest(db, actor, requestId);
    await eraseUser(db, userId, now);
    await db
      .updateTable('deletionRequests')
      .set({ status: 'done', decidedBy: actor.id, decidedAt: now, repeatErasureAt })
      .where('id', '=', requestId)
      .execute();
    return getRequest(db, requestId);
  });
}

export function denyRequest(
  context: ServerContext,
  actor: Actor,
  requestId: string,
  { reason }: Denial,
): Promise<DeletionRequest> {
  const now = context.clock.now();
  return context.db.transaction().execute(async db => {
    await lockPendingRequest(db, actor, requestId);
    await db
      .updateTable('deletionRequests')
      .set({ status: 'denied', decidedBy: actor.id, decidedAt: now, denialReason: reason })
      .where('id', '=', requestId)
      .execute();
    return getRequest(db, requestId);
  });
}

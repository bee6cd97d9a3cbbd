import type { List, PageQuery } from '@ankpath/core/contract/common';
import type { DeletionRequest, DeletionStatus } from '@ankpath/core/contract/deletion';
import type { Actor } from '@ankpath/core/rules/access';
import type { SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { fetchPage } from '../database/paging';
import type { Tables } from '../database/schema';
import { ConflictError } from '../http/errors';

interface RequestRow extends Omit<DeletionRequest, 'at' | 'decidedAt'> {
  requestedAt: Date;
  decidedAt: Date | null;
}

function selectRequests(
  db: Database,
): SelectQueryBuilder<Tables, 'deletionRequests' | 'users', RequestRow> {
  return db
    .selectFrom('deletionRequests')
    .innerJoin('users', 'users.id', 'deletionRequests.userId')
    .select(['deletionRequests.id', 'userId', 'status', 'requestedAt', 'decidedAt', 'denialReason'])
    .select(['users.name', 'collegeId', 'role'])
    .select(eb =>
      eb
        .selectFrom('campuses')
        .select('campuses.name')
        .whereRef('campuses.id', '=', 'users.campusId')
        .as('campusName'),
    );
}

function toRequest({ requestedAt, decidedAt, ...fields }: RequestRow): DeletionRequest {
  return { ...fields, at: requestedAt.toISOString(), decidedAt: decidedAt?.toISOString() ?? null };
}

export async function getRequest(db: Database, requestId: string): Promise<DeletionRequest> {
  return toRequest(
    await selectRequests(db).where('deletionRequests.id', '=', requestId).executeTakeFirstOrThrow(),
  );
}

export async function findLatestOwnRequest(
  { db }: ServerContext,
  actor: Actor,
): Promise<DeletionRequest | null> {
  const row = await selectRequests(db)
    .where('userId', '=', actor.id)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? toRequest(row) : null;
}

/** Pending requests are a queue, oldest first. Every other list is newest first. */
export async function listRequests(
  { db }: ServerContext,
  actor: Actor,
  { status, ...pageQuery }: { status?: DeletionStatus } & PageQuery,
): Promise<List<DeletionRequest>> {
  const query = selectRequests(db)
    .where(eb => eb.and({ status }))
    .$if(!actor.headOffice, requests => requests.where('users.campusId', '=', actor.campusId))
    .orderBy('sequenceNumber', status === 'pending' ? 'asc' : 'desc');
  const page = await fetchPage(query, pageQuery);
  return { items: page.items.map(toRequest), next: page.next };
}

export async function createRequest(
  { db, clock }: ServerContext,
  actor: Actor,
): Promise<DeletionRequest> {
  const { id } = await db
    .insertInto('deletionRequests')
    .values({ userId: actor.id, requestedAt: clock.now() })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new ConflictError(
          'request_pending',
          'Your request is already waiting for the college office.',
        ),
    );
  return getRequest(db, id);
}

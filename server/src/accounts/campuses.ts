import type { Campus, CampusInput } from '@ankpath/core/contract/campuses';
import type { List } from '@ankpath/core/contract/common';
import { canManageCampus, type Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ConflictError, ForbiddenError, NotFoundError } from '../http/errors';

export async function assertManagedCampus(
  db: Database,
  actor: Actor,
  campusId: string,
): Promise<void> {
  if (!canManageCampus(actor, campusId)) {
    throw new ForbiddenError('You can manage only your own campus.');
  }
  await db
    .selectFrom('campuses')
    .select('id')
    .where('id', '=', campusId)
    .executeTakeFirstOrThrow(() => new NotFoundError('campus'));
}

export async function listCampuses({ db }: ServerContext, actor: Actor): Promise<List<Campus>> {
  const items = await db
    .selectFrom('campuses')
    .selectAll()
    .$if(!actor.headOffice, query => query.where('id', '=', actor.campusId))
    .orderBy('name')
    .execute();
  return { items, next: null };
}

export async function createCampus(
  { db }: ServerContext,
  actor: Actor,
  input: CampusInput,
): Promise<Campus> {
  if (!actor.headOffice) {
    throw new ForbiddenError('Only head office can add a campus.');
  }
  return db
    .insertInto('campuses')
    .values(input)
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ConflictError('name_taken', 'A campus with this name already exists.', 'name'),
    );
}

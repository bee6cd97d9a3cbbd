import type { Campus, CampusInput } from '@ankpath/core/contract/campuses';
import type { List } from '@ankpath/core/contract/common';
import { canManageCampus, type Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { isConstraintViolation } from '../database/errors';
import { ConflictError, ForbiddenError, NotFoundError } from '../http/errors';

class CampusNameTakenError extends ConflictError {
  constructor() {
    super('name_taken', 'A campus with this name already exists.', 'name');
  }
}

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
    .executeTakeFirstOrThrow(() => new CampusNameTakenError());
}

export async function updateCampus(
  { db }: ServerContext,
  actor: Actor,
  campusId: string,
  input: CampusInput,
): Promise<Campus> {
  if (!actor.headOffice) {
    throw new ForbiddenError('Only head office can rename a campus.');
  }
  try {
    return await db
      .updateTable('campuses')
      .set(input)
      .where('id', '=', campusId)
      .returningAll()
      .executeTakeFirstOrThrow(() => new NotFoundError('campus'));
  } catch (error) {
    throw isConstraintViolation(error, 'campuses_name_key') ? new CampusNameTakenError() : error;
  }
}

import type { User } from '@ankpath/core/contract/users';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/connection';
import type { Tables } from '../database/schema';
import { toContainsPattern } from '../database/search';
import { NotFoundError } from '../http/errors';

interface UserRow extends Omit<User, 'batchIds' | 'batchNames' | 'createdAt'> {
  batches: { id: string; name: string }[];
  createdAt: Date;
}

/** Selects the users who have not been erased, with the columns that `toUser` needs. */
export function selectUsers(db: Database): SelectQueryBuilder<Tables, 'users', UserRow> {
  return db
    .selectFrom('users')
    .where('users.erasedAt', 'is', null)
    .select(eb => [
      'users.id',
      'users.collegeId',
      'users.name',
      'users.role',
      'users.stream',
      'users.campusId',
      'users.headOffice',
      'users.active',
      'users.hasIssuedPassword',
      'users.showNameOnLeaderboard',
      'users.createdAt',
      eb
        .selectFrom('campuses')
        .select('campuses.name')
        .whereRef('campuses.id', '=', 'users.campusId')
        .as('campusName'),
      jsonArrayFrom(
        eb
          .selectFrom('batchMembers')
          .innerJoin('batches', 'batches.id', 'batchMembers.batchId')
          .select(['batches.id', 'batches.name'])
          .whereRef('batchMembers.userId', '=', 'users.id')
          .orderBy('batches.name'),
      ).as('batches'),
    ]);
}

/** A condition on `users`: the name or college ID holds every word of `search`. */
export function matchesUserSearch(search: string = ''): RawBuilder<boolean> {
  const conditions = [...new Set(search.match(/\S+/g))].map(
    word => sql`users.search_text like lower(${toContainsPattern(word)})`,
  );
  return sql`${sql.join([sql.lit(true), ...conditions], sql` and `)}`;
}

export function toUser({ batches, createdAt, ...fields }: UserRow): User {
  return {
    ...fields,
    batchIds: batches.map(batch => batch.id),
    batchNames: batches.map(batch => batch.name),
    createdAt: createdAt.toISOString(),
  };
}

export async function getUser(db: Database, userId: string): Promise<User> {
  const row = await selectUsers(db)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('user'));
  return toUser(row);
}

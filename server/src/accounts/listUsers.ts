import type { List, PageQuery } from '@ankpath/core/contract/common';
import type { User, UserFilters } from '@ankpath/core/contract/users';
import { canManageCampus, type Actor } from '@ankpath/core/rules/access';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { fetchPage } from '../database/paging';
import { NotFoundError } from '../http/errors';
import { getUser, matchesUserSearch, selectUsers, toUser } from './userQueries';

const TRIGRAM_LENGTH = 3;

export async function getManagedUser(db: Database, actor: Actor, userId: string): Promise<User> {
  const user = await getUser(db, userId);
  if (!canManageCampus(actor, user.campusId)) {
    throw new NotFoundError('user');
  }
  return user;
}

export async function listUsers(
  { db }: ServerContext,
  actor: Actor,
  { search, batchId, cursor, limit, ...columnFilters }: UserFilters & PageQuery,
): Promise<List<User>> {
  let query = selectUsers(db)
    .where(eb => eb.and(columnFilters))
    .where(matchesUserSearch(search));
  if (!actor.headOffice) {
    query = query.where('users.campusId', '=', actor.campusId);
  }
  if (batchId) {
    const memberIds = db.selectFrom('batchMembers').select('userId').where('batchId', '=', batchId);
    query = query.where('users.id', 'in', memberIds);
  }
  const indexableWord = search?.split(/\s+/).find(word => word.length >= TRIGRAM_LENGTH);
  if (indexableWord) {
    // Earlier matches come first. This also makes the planner use the trigram index, where it
    // would otherwise walk the order index until it reached the first match.
    query = query.orderBy(sql`strpos(search_text, lower(${indexableWord}))`);
  }
  // searchText ends with the unique college ID, so this order is total.
  const sortedQuery = query.orderBy('searchText', order => order.collate('C'));
  const page = await fetchPage(sortedQuery, { cursor, limit });
  return { items: page.items.map(toUser), next: page.next };
}

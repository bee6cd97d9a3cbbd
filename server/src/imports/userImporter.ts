import { randomUUID } from 'node:crypto';
import type { ImportProblem } from '@ankpath/core/contract/imports';
import type { UserFields } from '@ankpath/core/contract/users';
import { canManageCampus } from '@ankpath/core/rules/access';
import { sql } from 'kysely';
import { issuePassword, type IssuedPassword } from '../accounts/passwords';
import { rethrowUserWriteError } from '../accounts/users';
import type { Importer } from './importer';
import { normalizeLabel } from './spreadsheets/sheet';
import { createUserRowParser, USER_COLUMNS } from './userRows';

interface PreparedUser extends UserFields, IssuedPassword {
  id: string;
}

export const userImporter: Importer<UserFields, PreparedUser> = {
  kind: 'users',
  columns: USER_COLUMNS,
  createRowParser: createUserRowParser,
  getRowKey: user => user.collegeId.toLowerCase(),
  rowKeyLabel: 'college ID',
  canCreate: (actor, user) => canManageCampus(actor, user.campusId ?? null),

  async compareWithStored({ db, actor }, rows) {
    const storedUsers = await db
      .selectFrom('users')
      .select(['collegeId', 'name', 'campusId'])
      .where(sql<boolean>`lower(college_id) = any(${rows.map(row => row.rowKey)})`)
      .where('erasedAt', 'is', null)
      .execute();
    const usersByKey = new Map(storedUsers.map(user => [user.collegeId.toLowerCase(), user]));
    const conflicts: ImportProblem[] = [];
    for (const { rowNumber, rowKey, input } of rows) {
      const stored = usersByKey.get(rowKey);
      // The campus is checked first, so that a guessed name from another campus is not confirmed.
      const isSamePerson =
        stored &&
        canManageCampus(actor, stored.campusId) &&
        normalizeLabel(stored.name) === normalizeLabel(input.name);
      if (stored && !isSamePerson) {
        conflicts.push({
          row: rowNumber,
          message: 'This college ID is already in use under another name or campus.',
        });
      }
    }
    return { newRows: rows.filter(row => !usersByKey.has(row.rowKey)), conflicts };
  },

  async prepareInput(_context, user) {
    return { ...user, ...(await issuePassword()), id: randomUUID() };
  },

  async insertRows({ db, now }, rows, importId) {
    const users = rows.map(row => row.input);
    const memberships = users.flatMap(({ id, batchIds = [] }) =>
      batchIds.map(batchId => ({ userId: id, batchId })),
    );
    await db
      .insertInto('users')
      .values(users.map(({ batchIds, password, ...columns }) => ({ ...columns, createdAt: now })))
      .execute()
      .catch(rethrowUserWriteError);
    if (memberships.length > 0) {
      await db.insertInto('batchMembers').values(memberships).execute();
    }
    await db
      .insertInto('importedUsers')
      .values(
        rows.map(({ rowNumber, input }) => ({
          userId: input.id,
          importId,
          rowNumber,
          issuedPasswordHash: input.passwordHash,
        })),
      )
      .execute();
    await db
      .insertInto('issuedPasswords')
      .values(users.map(({ id, password }) => ({ userId: id, importId, password })))
      .execute();
  },
};

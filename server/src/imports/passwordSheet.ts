import type { Actor } from '@ankpath/core/rules/access';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectUsers } from '../accounts/userQueries';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/schema';
import { ConflictError } from '../http/errors';
import { deleteTemporaryData } from './expireImport';
import { lockOwnImport, toImport } from './importRecords';
import { writeWorkbook } from './spreadsheets/writeWorkbook';

export type UserIdQuery = SelectQueryBuilder<Tables, 'importedUsers' | 'users', { id: string }>;

/** The import's users who still have its password, and whom its uploader still manages. */
export function selectPasswordHolderIds(db: Database, importId: string): UserIdQuery {
  return db
    .selectFrom('importedUsers')
    .innerJoin('users', 'users.id', 'importedUsers.userId')
    .select('users.id')
    .where('importId', '=', importId)
    .whereRef('users.passwordHash', '=', 'importedUsers.issuedPasswordHash')
    .where(
      sql<boolean>`exists (
        select from imports join users uploader on uploader.id = imports.created_by
        where imports.id = ${importId}
          and (uploader.head_office or uploader.campus_id = users.campus_id))`,
    );
}

/** Returns the workbook and deletes its passwords, so a second call is refused. */
export function consumePasswordSheet(
  context: ServerContext,
  actor: Actor,
  importId: string,
): Promise<Buffer> {
  return context.db.transaction().execute(async db => {
    const record = await lockOwnImport(db, actor, importId);
    if (!toImport(record, context.clock.now()).passwordSheetExpiresAt) {
      throw new ConflictError(
        'password_sheet_unavailable',
        'This sheet was already downloaded or has expired. Issue new passwords to get another.',
      );
    }
    const users = await selectUsers(db)
      .innerJoin('importedUsers', 'importedUsers.userId', 'users.id')
      .innerJoin('issuedPasswords', 'issuedPasswords.userId', 'users.id')
      .select('issuedPasswords.password')
      .where('users.id', 'in', selectPasswordHolderIds(db, importId))
      .orderBy('importedUsers.rowNumber')
      .execute();
    await deleteTemporaryData(db, importId);
    return writeWorkbook([
      {
        name: 'Passwords',
        header: ['College ID', 'Name', 'Password', 'Campus', 'Batches'],
        rows: users.map(user => [
          user.collegeId,
          user.name,
          user.password,
          user.campusName ?? '',
          user.batches.map(batch => batch.name).join(', '),
        ]),
      },
    ]);
  });
}

import type { Import } from '@ankpath/core/contract/imports';
import type { Actor } from '@ankpath/core/rules/access';
import { sql, type SelectQueryBuilder } from 'kysely';
import { issuePassword, type IssuedPassword } from '../accounts/passwords';
import { selectUsers } from '../accounts/userQueries';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/schema';
import { ConflictError } from '../http/errors';
import { enqueueJob, type Job } from '../jobs/job';
import { deleteTemporaryData } from './expireImport';
import {
  findImportIds,
  findImportInStatus,
  getExpiryTime,
  getImport,
  lockOwnImport,
  mapWithProgress,
  toImport,
} from './importRecords';
import { writeWorkbook } from './spreadsheets/writeWorkbook';

type UserIdQuery = SelectQueryBuilder<Tables, 'importedUsers' | 'users', { id: string }>;

/** The import's users who still have its password, and whom its uploader still manages. */
function selectPasswordHolderIds(db: Database, importId: string): UserIdQuery {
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

function selectUnusedPasswordHolderIds(db: Database, importId: string): UserIdQuery {
  // Every sign-in records its device, and the record outlives the session.
  return selectPasswordHolderIds(db, importId).where(
    sql<boolean>`not exists (select from known_devices where known_devices.user_id = users.id)`,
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

async function replacePasswords(
  db: Database,
  importId: string,
  replacements: (IssuedPassword & { id: string })[],
): Promise<void> {
  // Locking first makes the statement below see every sign-in that was in progress.
  await selectUnusedPasswordHolderIds(db, importId)
    .orderBy('users.id')
    .forNoKeyUpdate('users')
    .execute();
  await sql`
    with replacement as (
      select * from json_to_recordset(${JSON.stringify(replacements)})
        as (id uuid, password text, "passwordHash" text)
      where id in ${selectUnusedPasswordHolderIds(db, importId)}
    ), updated_users as (
      update users set password_hash = "passwordHash"
      from replacement where users.id = replacement.id
    ), updated_imported_users as (
      update imported_users set issued_password_hash = "passwordHash"
      from replacement where user_id = replacement.id
    )
    insert into issued_passwords (user_id, import_id, password)
    select id, ${importId}, password from replacement`.execute(db);
}

export const reissuePasswordsJob: Job = {
  name: 'reissuePasswords',
  findDueIds: ({ db }) => findImportIds(db, 'reissuing'),
  async run(context, importId) {
    const record = await findImportInStatus(context.db, importId, 'reissuing');
    if (!record) {
      return;
    }
    const users = await selectUnusedPasswordHolderIds(context.db, importId).execute();
    const replacements = await mapWithProgress(context.db, record, users, async ({ id }) => ({
      id,
      ...(await issuePassword()),
    }));
    await context.db.transaction().execute(async db => {
      if (!(await findImportInStatus(db, importId, 'reissuing'))) {
        return;
      }
      await replacePasswords(db, importId, replacements);
      await db
        .updateTable('imports')
        .set({
          status: 'done',
          progressPercent: 100,
          expiresAt: getExpiryTime(context.clock.now()),
        })
        .where('id', '=', importId)
        .execute();
    });
  },
};

/** Recovers from a sheet that was lost, or whose one download failed. */
export async function reissuePasswords(
  context: ServerContext,
  actor: Actor,
  importId: string,
): Promise<Import> {
  await context.db.transaction().execute(async db => {
    const { status } = await lockOwnImport(db, actor, importId);
    if (status === 'reissuing') {
      return;
    }
    await selectUnusedPasswordHolderIds(db, importId)
      .limit(1)
      .executeTakeFirstOrThrow(
        () =>
          new ConflictError(
            'no_unused_passwords',
            "Nobody from this file is waiting for a password. Reset one from the person's page.",
          ),
      );
    await deleteTemporaryData(db, importId);
    await db
      .updateTable('imports')
      .set({ status: 'reissuing', progressPercent: 0 })
      .where('id', '=', importId)
      .execute();
    await enqueueJob(db, reissuePasswordsJob, importId);
  });
  return getImport(context, actor, importId);
}

import type { Import } from '@ankpath/core/contract/imports';
import type { Actor } from '@ankpath/core/rules/access';
import { sql } from 'kysely';
import { issuePassword, type IssuedPassword } from '../accounts/passwords';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ConflictError } from '../http/errors';
import { enqueueJob, type Job } from '../jobs/job';
import { deleteTemporaryData } from './expireImport';
import {
  findImportIds,
  findImportInStatus,
  getExpiryTime,
  getImport,
  lockOwnImport,
  ROWS_PER_JOB_RUN,
  storeProgress,
} from './importRecords';
import { selectPasswordHolderIds, type UserIdQuery } from './passwordSheet';

interface Replacement extends IssuedPassword {
  id: string;
}

/** The import's users who have never signed in, and are not on the new sheet yet. */
function selectAwaitingUserIds(db: Database, importId: string): UserIdQuery {
  // Every sign-in records its device, and the record outlives the session.
  return selectPasswordHolderIds(db, importId)
    .where(sql<boolean>`not exists (select from known_devices where user_id = users.id)`)
    .where(sql<boolean>`not exists (select from issued_passwords where user_id = users.id)`);
}

async function replacePasswords(
  db: Database,
  importId: string,
  replacements: Replacement[],
): Promise<void> {
  // Locking first makes the statement below see every sign-in that was in progress.
  await selectAwaitingUserIds(db, importId).orderBy('users.id').forNoKeyUpdate('users').execute();
  await sql`
    with replacement as (
      select * from json_to_recordset(${JSON.stringify(replacements)})
        as (id uuid, password text, "passwordHash" text)
      where id in ${selectAwaitingUserIds(db, importId)}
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
    const users = await selectAwaitingUserIds(context.db, importId).execute();
    const replacements: Replacement[] = [];
    for (const { id } of users.slice(0, ROWS_PER_JOB_RUN)) {
      replacements.push({ id, ...(await issuePassword()) });
    }
    const remainingCount = users.length - replacements.length;
    await context.db.transaction().execute(async db => {
      if (!(await findImportInStatus(db, importId, 'reissuing'))) {
        return;
      }
      await replacePasswords(db, importId, replacements);
      await storeProgress(db, record, 1 - remainingCount / record.createdCount);
      if (remainingCount === 0) {
        await db
          .updateTable('imports')
          .set({ status: 'done', expiresAt: getExpiryTime(context.clock.now()) })
          .where('id', '=', importId)
          .execute();
      }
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
    await deleteTemporaryData(db, importId);
    await selectAwaitingUserIds(db, importId)
      .limit(1)
      .executeTakeFirstOrThrow(
        () =>
          new ConflictError(
            'no_unused_passwords',
            "Nobody from this file is waiting for a password. Reset one from the person's page.",
          ),
      );
    await db
      .updateTable('imports')
      .set({ status: 'reissuing', progressPercent: 0 })
      .where('id', '=', importId)
      .execute();
    await enqueueJob(db, reissuePasswordsJob, importId);
  });
  return getImport(context, actor, importId);
}

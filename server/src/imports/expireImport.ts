import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/schema';
import type { Job } from '../jobs/job';

/** Deletes an import's stored rows and readable passwords. `db` must be a transaction. */
export async function deleteTemporaryData(db: Database, importId: string): Promise<void> {
  await db.deleteFrom('importRows').where('importId', '=', importId).execute();
  await db.deleteFrom('issuedPasswords').where('importId', '=', importId).execute();
  await db.updateTable('imports').set({ expiresAt: null }).where('id', '=', importId).execute();
}

function selectExpiredImportIds(
  db: Database,
  now: Date,
): SelectQueryBuilder<Tables, 'imports', { id: string }> {
  return db
    .selectFrom('imports')
    .select('id')
    .where('expiresAt', '<=', now)
    .where('status', '!=', 'applying');
}

export const expireImportJob: Job = {
  name: 'expireImport',
  async findDueIds({ db, clock }) {
    const records = await selectExpiredImportIds(db, clock.now()).execute();
    return records.map(record => record.id);
  },
  run: (context, importId) =>
    context.db.transaction().execute(async db => {
      const expiredImport = await selectExpiredImportIds(db, context.clock.now())
        .where('id', '=', importId)
        .forNoKeyUpdate()
        .executeTakeFirst();
      if (expiredImport) {
        await deleteTemporaryData(db, importId);
      }
    }),
};

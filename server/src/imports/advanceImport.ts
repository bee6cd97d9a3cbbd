import type { ImportKind } from '@ankpath/core/contract/imports';
import { splitIntoChunks } from '@ankpath/core/rules/collections';
import { sql, type SelectQueryBuilder } from 'kysely';
import { getUser } from '../accounts/userQueries';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { acquireTransactionLock } from '../database/locks';
import type { Tables } from '../database/schema';
import { ConflictError, ForbiddenError } from '../http/errors';
import { INSERT_CHUNK_SIZE, type Importer } from './importer';
import {
  findImportInStatus,
  getExpiryTime,
  ROWS_PER_JOB_RUN,
  storeProgress,
} from './importRecords';
import { questionImporter } from './questionImporter';
import type { ImportRecord } from './tables';
import { userImporter } from './userImporter';

const IMPORTERS: Record<ImportKind, Importer> = {
  users: userImporter,
  questions: questionImporter,
};

function selectUnpreparedRows(
  db: Database,
  importId: string,
): SelectQueryBuilder<Tables, 'importRows', object> {
  const preparedRowNumbers = db
    .selectFrom('preparedImportRows')
    .select('rowNumber')
    .where('importId', '=', importId);
  return db
    .selectFrom('importRows')
    .where('importId', '=', importId)
    .where('rowNumber', 'not in', preparedRowNumbers);
}

/** Returns whether every row of the import is now prepared. */
async function prepareNextRows(context: ServerContext, record: ImportRecord): Promise<boolean> {
  const rows = await selectUnpreparedRows(context.db, record.id)
    .selectAll()
    .orderBy('rowNumber')
    .limit(ROWS_PER_JOB_RUN)
    .execute();
  const preparedRows: object[] = [];
  for (const { rowNumber, input } of rows) {
    preparedRows.push({
      rowNumber,
      input: await IMPORTERS[record.kind].prepareInput(context, input),
    });
  }
  // The join skips rows that an erasure or a concurrent run has deleted meanwhile.
  await sql`
    insert into prepared_import_rows (import_id, row_number, input)
    select import_id, row_number, prepared.input
    from json_to_recordset(${JSON.stringify(preparedRows)}) as prepared ("rowNumber" int, input json)
    join import_rows on import_id = ${record.id} and row_number = "rowNumber"
    for key share of import_rows
    on conflict do nothing`.execute(context.db);
  const { remainingCount } = await selectUnpreparedRows(context.db, record.id)
    .select(eb => eb.fn.countAll<number>().as('remainingCount'))
    .executeTakeFirstOrThrow();
  await storeProgress(context.db, record, 1 - remainingCount / record.rowCount);
  return remainingCount === 0;
}

/** Repeats the preview's checks, since access and stored records may have changed since then. */
async function commitRows(db: Database, record: ImportRecord, now: Date): Promise<void> {
  const importer = IMPORTERS[record.kind];
  // Two imports of one file would otherwise both find its rows new.
  await acquireTransactionLock(db, `import:${record.kind}`);
  const rows = await db
    .selectFrom('importRows')
    .selectAll()
    .where('importId', '=', record.id)
    .orderBy('rowNumber')
    .forUpdate()
    .execute();
  const actor = await getUser(db, record.createdBy);
  if (!actor.active || !rows.every(row => importer.canCreate(actor, row.input))) {
    throw new ForbiddenError('You are no longer allowed to add these rows.');
  }
  const scope = { db, actor, now };
  const { newRows, conflicts } = await importer.compareWithStored(scope, rows);
  if (conflicts[0]) {
    throw new ConflictError('import_conflict', `Row ${conflicts[0].row}: ${conflicts[0].message}`);
  }

  for (const rowNumbers of splitIntoChunks(
    newRows.map(row => row.rowNumber),
    INSERT_CHUNK_SIZE,
  )) {
    const preparedRows = await db
      .selectFrom('preparedImportRows')
      .selectAll()
      .where('importId', '=', record.id)
      .where('rowNumber', 'in', rowNumbers)
      .orderBy('rowNumber')
      .execute();
    if (preparedRows.length < rowNumbers.length) {
      throw new Error(`prepared_import_rows lost rows of import ${record.id}`);
    }
    await importer.insertRows(scope, preparedRows, record.id);
  }
  await db.deleteFrom('importRows').where('importId', '=', record.id).execute();
  const hasPasswordSheet = record.kind === 'users' && newRows.length > 0;
  await db
    .updateTable('imports')
    .set({
      status: 'done',
      createdCount: newRows.length,
      expiresAt: hasPasswordSheet ? getExpiryTime(now) : null,
    })
    .where('id', '=', record.id)
    .execute();
}

/** Prepares some rows, and once all are prepared, stores them in one transaction. */
export async function advanceImport(context: ServerContext, record: ImportRecord): Promise<void> {
  if (!(await prepareNextRows(context, record))) {
    return;
  }
  await context.db.transaction().execute(async db => {
    if (await findImportInStatus(db, record.id, 'applying')) {
      await commitRows(db, record, context.clock.now());
    }
  });
}

import type { Import, ImportKind } from '@ankpath/core/contract/imports';
import type { Actor } from '@ankpath/core/rules/access';
import { splitIntoChunks } from '@ankpath/core/rules/collections';
import { getUser } from '../accounts/userQueries';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { acquireTransactionLock } from '../database/locks';
import { ConflictError, ForbiddenError, HttpError } from '../http/errors';
import { enqueueJob, type Job } from '../jobs/job';
import { INSERT_CHUNK_SIZE, type Importer, type ImportRow } from './importer';
import {
  findImportIds,
  findImportInStatus,
  getExpiryTime,
  getImport,
  lockOwnImport,
  mapWithProgress,
} from './importRecords';
import { questionImporter } from './questionImporter';
import type { ImportRecord } from './tables';
import { userImporter } from './userImporter';

const IMPORTERS: Record<ImportKind, Importer> = {
  users: userImporter,
  questions: questionImporter,
};

/** Repeats the preview's checks, since access and stored records may have changed since then. */
async function commitRows(
  db: Database,
  record: ImportRecord,
  preparedRows: ImportRow<object>[],
  now: Date,
): Promise<void> {
  const importer = IMPORTERS[record.kind];
  // Two imports of one file would otherwise both find its rows new.
  await acquireTransactionLock(db, `import:${record.kind}`);
  const storedRows = await db
    .deleteFrom('importRows')
    .where('importId', '=', record.id)
    .returning('rowNumber')
    .execute();
  // An approved deletion may have erased a row while the job was preparing it.
  const storedRowNumbers = new Set(storedRows.map(row => row.rowNumber));
  const rows = preparedRows.filter(row => storedRowNumbers.has(row.rowNumber));

  const actor = await getUser(db, record.createdBy);
  if (!actor.active || !rows.every(row => importer.canCreate(actor, row.input))) {
    throw new ForbiddenError('You are no longer allowed to add these rows.');
  }
  const scope = { db, actor, now };
  const { newRows, conflicts } = await importer.compareWithStored(scope, rows);
  if (conflicts[0]) {
    throw new ConflictError('import_conflict', `Row ${conflicts[0].row}: ${conflicts[0].message}`);
  }
  for (const chunk of splitIntoChunks(newRows, INSERT_CHUNK_SIZE)) {
    await importer.insertRows(scope, chunk, record.id);
  }
  const hasPasswordSheet = record.kind === 'users' && newRows.length > 0;
  await db
    .updateTable('imports')
    .set({
      status: 'done',
      progressPercent: 100,
      createdCount: newRows.length,
      expiresAt: hasPasswordSheet ? getExpiryTime(now) : null,
    })
    .where('id', '=', record.id)
    .execute();
}

async function prepareAndCommitRows(context: ServerContext, record: ImportRecord): Promise<void> {
  const rows = await context.db
    .selectFrom('importRows')
    .select(['rowNumber', 'rowKey', 'input'])
    .where('importId', '=', record.id)
    .orderBy('rowNumber')
    .execute();
  const preparedRows = await mapWithProgress(context.db, record, rows, async row => ({
    ...row,
    input: await IMPORTERS[record.kind].prepareInput(context, row.input),
  }));
  await context.db.transaction().execute(async db => {
    if (await findImportInStatus(db, record.id, 'applying')) {
      await commitRows(db, record, preparedRows, context.clock.now());
    }
  });
}

export const applyImportJob: Job = {
  name: 'applyImport',
  findDueIds: ({ db }) => findImportIds(db, 'applying'),
  async run(context, importId) {
    const record = await findImportInStatus(context.db, importId, 'applying');
    if (!record) {
      return;
    }
    try {
      await prepareAndCommitRows(context, record);
    } catch (err) {
      const isExpected = err instanceof HttpError;
      if (!isExpected) {
        context.log.error({ err, importId }, 'Import failed');
      }
      await context.db
        .updateTable('imports')
        .set({
          status: 'failed',
          failureMessage: isExpected ? err.message : 'Something went wrong on our side.',
        })
        .where(eb => eb.and({ id: importId, status: 'applying' }))
        .execute();
    }
  },
};

export async function applyImport(
  context: ServerContext,
  actor: Actor,
  importId: string,
): Promise<Import> {
  await context.db.transaction().execute(async db => {
    const { status, problemCount, expiresAt } = await lockOwnImport(db, actor, importId);
    if (status !== 'preview' && status !== 'failed') {
      return;
    }
    if (problemCount > 0) {
      throw new ConflictError(
        'import_has_problems',
        'Fix the problems in the file, then choose it again.',
      );
    }
    if (!expiresAt || expiresAt <= context.clock.now()) {
      throw new ConflictError('import_expired', 'This preview has expired. Choose the file again.');
    }
    await db
      .updateTable('imports')
      .set({ status: 'applying', progressPercent: 0, failureMessage: null })
      .where('id', '=', importId)
      .execute();
    await enqueueJob(db, applyImportJob, importId);
  });
  return getImport(context, actor, importId);
}

import type { Import } from '@ankpath/core/contract/imports';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import { ConflictError, HttpError } from '../http/errors';
import { enqueueJob, type Job } from '../jobs/job';
import { advanceImport } from './advanceImport';
import { findImportIds, findImportInStatus, getImport, lockOwnImport } from './importRecords';

export const applyImportJob: Job = {
  name: 'applyImport',
  findDueIds: ({ db }) => findImportIds(db, 'applying'),
  async run(context, importId) {
    const record = await findImportInStatus(context.db, importId, 'applying');
    if (!record) {
      return;
    }
    try {
      await advanceImport(context, record);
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

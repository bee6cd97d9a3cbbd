import type { List } from '@ankpath/core/contract/common';
import {
  IMPORT_RETENTION_MINUTES,
  type Import,
  type ImportKind,
  type ImportStatus,
} from '@ankpath/core/contract/imports';
import type { Actor } from '@ankpath/core/rules/access';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import type { ImportRecord } from './tables';

const LISTED_IMPORT_COUNT = 20;

/**
 * A few seconds of hashing. A longer import stays due and continues on the next poll, so it holds
 * up neither scoring jobs nor a shutdown.
 */
export const ROWS_PER_JOB_RUN = 200;

export function getExpiryTime(now: Date): Date {
  return new Date(now.getTime() + IMPORT_RETENTION_MINUTES * MINUTE_MS);
}

export function toImport(record: ImportRecord, now: Date): Import {
  const { id, kind, status, progressPercent, createdCount, failureMessage, expiresAt } = record;
  const isDone = status === 'done';
  return {
    id,
    kind,
    status,
    progressPercent,
    createdCount,
    skippedCount: isDone ? record.rowCount - createdCount : 0,
    failureMessage,
    passwordSheetExpiresAt: isDone && expiresAt && expiresAt > now ? expiresAt.toISOString() : null,
    createdAt: record.createdAt.toISOString(),
  };
}

export function lockOwnImport(db: Database, actor: Actor, importId: string): Promise<ImportRecord> {
  return db
    .selectFrom('imports')
    .selectAll()
    .where(eb => eb.and({ id: importId, createdBy: actor.id }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('import'));
}

/** In a transaction it also locks the row, so only one of two concurrent jobs finds it. */
export function findImportInStatus(
  db: Database,
  importId: string,
  status: ImportStatus,
): Promise<ImportRecord | undefined> {
  return db
    .selectFrom('imports')
    .selectAll()
    .where(eb => eb.and({ id: importId, status }))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function findImportIds(db: Database, status: ImportStatus): Promise<string[]> {
  const records = await db
    .selectFrom('imports')
    .select('id')
    .where('status', '=', status)
    .execute();
  return records.map(record => record.id);
}

export async function getImport(
  { db, clock }: ServerContext,
  actor: Actor,
  importId: string,
): Promise<Import> {
  const record = await db
    .selectFrom('imports')
    .selectAll()
    .where(eb => eb.and({ id: importId, createdBy: actor.id }))
    .executeTakeFirstOrThrow(() => new NotFoundError('import'));
  return toImport(record, clock.now());
}

export async function listImports(
  { db, clock }: ServerContext,
  actor: Actor,
  filters: { kind?: ImportKind },
): Promise<List<Import>> {
  const records = await db
    .selectFrom('imports')
    .selectAll()
    .where(eb => eb.and({ ...filters, createdBy: actor.id }))
    .where('status', '!=', 'preview')
    .orderBy('sequenceNumber', 'desc')
    .limit(LISTED_IMPORT_COUNT)
    .execute();
  return { items: records.map(record => toImport(record, clock.now())), next: null };
}

export async function storeProgress(
  db: Database,
  { id, status }: ImportRecord,
  fraction: number,
): Promise<void> {
  await db
    .updateTable('imports')
    .set({ progressPercent: Math.floor(100 * fraction) })
    .where(eb => eb.and({ id, status }))
    .execute();
}

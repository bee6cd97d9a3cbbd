import { setImmediate } from 'node:timers/promises';
import {
  MAX_IMPORT_ROWS,
  type ImportPreview,
  type ImportProblem,
} from '@ankpath/core/contract/imports';
import type { Actor } from '@ankpath/core/rules/access';
import { splitIntoChunks } from '@ankpath/core/rules/collections';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { InvalidInputError } from '../http/errors';
import { INSERT_CHUNK_SIZE, type Importer, type ImportRow } from './importer';
import { getExpiryTime } from './importRecords';
import { createCellReader, readTable, type Table } from './spreadsheets/readTable';

const ROWS_BETWEEN_YIELDS = 50;

interface ParsedRow<Input> extends ImportRow<Input> {
  prepared?: object;
}

async function parseRows<Input extends object>(
  context: ServerContext,
  actor: Actor,
  importer: Importer<Input>,
  table: Table,
): Promise<{ rows: ParsedRow<Input>[]; problems: ImportProblem[] }> {
  const parseRow = await importer.createRowParser(context, actor);
  const rowsByKey = new Map<string, ParsedRow<Input>>();
  const problems: ImportProblem[] = [];
  for (const [index, sheetRow] of table.rows.entries()) {
    if (index % ROWS_BETWEEN_YIELDS === 0) {
      await setImmediate();
    }
    try {
      const { input, prepared } = await parseRow(createCellReader(table.header, sheetRow));
      const rowKey = importer.getRowKey(input);
      const earlierRow = rowsByKey.get(rowKey);
      if (earlierRow) {
        throw new InvalidInputError(
          `Row ${earlierRow.rowNumber} has the same ${importer.rowKeyLabel}.`,
        );
      }
      rowsByKey.set(rowKey, { rowNumber: sheetRow.rowNumber, rowKey, input, prepared });
    } catch (error) {
      if (!(error instanceof InvalidInputError)) {
        throw error;
      }
      problems.push({ row: sheetRow.rowNumber, message: error.message });
    }
  }
  return { rows: [...rowsByKey.values()], problems };
}

async function storeRows(db: Database, importId: string, rows: ParsedRow<object>[]): Promise<void> {
  await db
    .insertInto('importRows')
    .values(
      rows.map(({ rowNumber, rowKey, input }) => ({
        importId,
        rowNumber,
        rowKey,
        input: JSON.stringify(input),
      })),
    )
    .execute();
  const preparedRows = rows.flatMap(({ rowNumber, prepared }) =>
    prepared ? { importId, rowNumber, input: JSON.stringify(prepared) } : [],
  );
  if (preparedRows.length > 0) {
    await db.insertInto('preparedImportRows').values(preparedRows).execute();
  }
}

/** Checks every row of a file. If none has a problem, it stores the new ones for `applyImport`. */
export async function previewImport<Input extends object>(
  context: ServerContext,
  actor: Actor,
  importer: Importer<Input>,
  content: Buffer,
): Promise<ImportPreview<Input>> {
  const table = await readTable(content, importer.columns, MAX_IMPORT_ROWS[importer.kind]);
  const { rows, problems: parseProblems } = await parseRows(context, actor, importer, table);
  const now = context.clock.now();
  const { newRows, conflicts } = await importer.compareWithStored(
    { db: context.db, actor, now },
    rows,
  );
  const problems = [...parseProblems, ...conflicts].sort((first, second) => first.row - second.row);

  const importId = await context.db.transaction().execute(async db => {
    const { id } = await db
      .insertInto('imports')
      .values({
        kind: importer.kind,
        status: 'preview',
        createdBy: actor.id,
        createdAt: now,
        expiresAt: getExpiryTime(now),
        rowCount: table.rows.length,
        problemCount: problems.length,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    for (const chunk of splitIntoChunks(problems.length === 0 ? newRows : [], INSERT_CHUNK_SIZE)) {
      await storeRows(db, id, chunk);
    }
    return id;
  });

  const conflictRowNumbers = new Set(conflicts.map(conflict => conflict.row));
  return {
    id: importId,
    rows: rows.filter(row => !conflictRowNumbers.has(row.rowNumber)).map(row => row.input),
    problems,
    newCount: newRows.length,
    ignoredColumns: table.ignoredColumns,
  };
}

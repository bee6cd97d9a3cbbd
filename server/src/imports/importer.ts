import type { ImportKind, ImportProblem } from '@ankpath/core/contract/imports';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { CellReader } from './spreadsheets/readTable';
import type { Column } from './spreadsheets/sheet';

export interface ImportRow<Input> {
  rowNumber: number;
  /** Equal for rows that describe the same record. */
  rowKey: string;
  input: Input;
}

export interface ImportScope {
  db: Database;
  actor: Actor;
  now: Date;
}

/** Rows that match a stored record are in neither list. */
export interface RowComparison<Row> {
  newRows: Row[];
  /** Rows that contradict a stored record. The messages may be stored, so they quote no cell. */
  conflicts: ImportProblem[];
}

/**
 * Throws InvalidInputError for a row with a problem. It returns `prepared` if checking the row
 * has already done the work of `Importer.prepareInput`.
 */
export type RowParser<Input, Prepared = never> = (
  getCell: CellReader,
) => Promise<{ input: Input; prepared?: Prepared }>;

/** What differs between the kinds of import. */
export interface Importer<Input extends object = object, Prepared extends Input = Input> {
  kind: ImportKind;
  columns: Column[];
  createRowParser(context: ServerContext, actor: Actor): Promise<RowParser<Input, Prepared>>;
  getRowKey(input: Input): string;
  /** What equal keys mean to the user, as in "Row 4 has the same college ID". */
  rowKeyLabel: string;
  compareWithStored<Row extends ImportRow<Input>>(
    scope: ImportScope,
    rows: Row[],
  ): Promise<RowComparison<Row>>;
  canCreate(actor: Actor, input: Input): boolean;
  /** The slow step, which runs before the transaction. */
  prepareInput(context: ServerContext, input: Input): Promise<Prepared>;
  insertRows(
    scope: ImportScope,
    rows: { rowNumber: number; input: Prepared }[],
    importId: string,
  ): Promise<void>;
}

/** Keeps each statement under PostgreSQL's parameter limit, and quick to serialise. */
export const INSERT_CHUNK_SIZE = 250;

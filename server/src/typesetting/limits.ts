import { TypesettingError } from './typesettingError';

export const MAX_TEXT_LENGTH = 100_000;
export const MAX_FORMULA_COUNT = 2_000;
export const MAX_FORMULA_LENGTH = 2_000;
export const MAX_BRACE_DEPTH = 20;
export const MAX_FORMULA_SIZE_EM = 150;
export const MAX_LIST_DEPTH = 5;
const MAX_TABLE_CELL_COUNT = 600;

/** A usual formula takes about a millisecond. */
export const FORMULA_TIMEOUT_MS = 2_000;
export const TEXT_TIMEOUT_MS = 30_000;

export function assertTableSize(cellCount: number): void {
  if (cellCount > MAX_TABLE_CELL_COUNT) {
    throw new TypesettingError(`A table has more than ${MAX_TABLE_CELL_COUNT} cells.`);
  }
}

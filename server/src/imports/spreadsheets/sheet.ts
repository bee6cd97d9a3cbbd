import { InvalidInputError } from '../../http/errors';

export interface SheetRow {
  /** From 1, counting empty rows, as a spreadsheet program shows it. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
}

/** The non-empty rows of a CSV file or of one worksheet. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export interface Column {
  title: string;
  /** Other headers that mean this column. */
  aliases?: string[];
  /** Whether the header must be present. */
  required?: boolean;
  /** A column without a description is accepted, but left out of the template. */
  description?: string;
  example?: string;
}

export class InvalidFileError extends InvalidInputError {
  constructor(message: string) {
    super(message, 'file');
  }
}

/** Equal for labels that differ only in letter case, spacing, punctuation, or "&" for "and". */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function toSheetRow(rawCells: string[], rowNumber: number): SheetRow | null {
  // Text pasted from a web page has no-break spaces, which would keep a question from wrapping.
  const cells = rawCells.map(cell => cell.replaceAll('\u00A0', ' ').trim());
  return cells.some(Boolean) ? { rowNumber, cells } : null;
}

import { InvalidInputError } from '../../http/errors';
import { assertValidHeader, findHeader, type Header } from './header';
import { readCsv } from './readCsv';
import { isWorkbook, readWorkbook } from './readWorkbook';
import { InvalidFileError, type Column, type SheetRow } from './sheet';

const FORMULA_ERROR_PATTERN = /^#(NAME\?|VALUE!|REF!|DIV\/0!|NUM!|N\/A)$/;
/** A control character other than white space, or the replacement character. */
const UNREADABLE_CHARACTER_PATTERN = /(?!\s)[\p{Cc}\uFFFD]/u;

export interface Table {
  header: Header;
  rows: SheetRow[];
  ignoredColumns: string[];
}

/** Returns the text under the column `title`: empty if the cell is, or the file lacks the column. */
export type CellReader = (title: string) => string;

/** Finds the one table in a CSV or xlsx file whose header names `columns`. */
export async function readTable(
  content: Buffer,
  columns: Column[],
  maxRowCount: number,
): Promise<Table> {
  const sheets = isWorkbook(content)
    ? await readWorkbook(content)
    : [readCsv(content, columns, maxRowCount)];
  const [sheet, otherSheet] = sheets.flatMap(({ name, rows }) => {
    const header = findHeader(rows, columns);
    // Lists that were pasted together repeat their header.
    const headerText = header?.cells.join();
    const dataRows = rows.filter(
      row => header && row.rowNumber > header.rowNumber && row.cells.join() !== headerText,
    );
    return header && dataRows.length > 0 ? { name, header, dataRows } : [];
  });
  if (!sheet) {
    const titles = columns.filter(column => column.description).map(column => column.title);
    throw new InvalidFileError(
      `The file has no rows under a header with the columns ${titles.join(', ')}.`,
    );
  }
  if (otherSheet) {
    throw new InvalidFileError(
      `The sheets "${sheet.name}" and "${otherSheet.name}" both hold a list. Put all rows on one sheet.`,
    );
  }
  const { header, dataRows } = sheet;
  assertValidHeader(header, columns);
  if (dataRows.length > maxRowCount) {
    throw new InvalidFileError(
      `The file has more than ${maxRowCount.toLocaleString('en-IN')} rows. Split it into smaller files.`,
    );
  }
  return {
    header,
    rows: dataRows,
    ignoredColumns: header.cells.filter((cell, index) => cell && !header.titles[index]),
  };
}

export function createCellReader({ titles }: Header, { cells }: SheetRow): CellReader {
  if (cells.slice(titles.length).some(Boolean)) {
    throw new InvalidInputError(
      'This row has more cells than the header. Put quotation marks around text that has a comma.',
    );
  }
  return title => {
    const text = cells[titles.indexOf(title)] ?? '';
    if (FORMULA_ERROR_PATTERN.test(text)) {
      throw new InvalidInputError(
        `Column ${title} shows the spreadsheet error ${text}. Retype it as text.`,
      );
    }
    if (UNREADABLE_CHARACTER_PATTERN.test(text)) {
      throw new InvalidInputError(`Column ${title} has an unreadable character. Retype it.`);
    }
    return text;
  };
}

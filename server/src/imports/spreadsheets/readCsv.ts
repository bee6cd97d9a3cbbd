import Papa from 'papaparse';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './header';
import { InvalidFileError, toSheetRow, type Column, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
const MAX_LINE_COUNT = 100_000;

function decodeText(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new InvalidFileError(
      'This file is not UTF-8 text or an .xlsx workbook. Save it as "CSV UTF-8" or "Excel Workbook (.xlsx)", with no password.',
    );
  }
}

/** Chooses by the header, because a title row misleads Papa Parse's guess by field counts. */
function findDelimiter(text: string, columns: Column[]): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const matchCounts = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n' });
    const rows = data.flatMap((cells, index) => toSheetRow(cells, index + 1) ?? []);
    return findHeader(rows, columns)?.matchCount ?? 0;
  });
  return DELIMITERS[matchCounts.indexOf(Math.max(...matchCounts))] ?? ',';
}

/** Stops reading once the file is known to hold more than `maxRowCount` data rows. */
export function readCsv(content: Buffer, columns: Column[], maxRowCount: number): Sheet {
  const text = decodeText(content).replace(/\r\n?/g, '\n');
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text, columns),
    newline: '\n',
    // Fast mode splits the whole text before the first step, which defeats the early abort.
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber++;
      if (errors.length > 0) {
        throw new InvalidFileError(
          `Row ${rowNumber} has a quotation mark (") that is not closed or not doubled.`,
        );
      }
      if (rowNumber > MAX_LINE_COUNT) {
        throw new InvalidFileError(
          `The file has more than ${MAX_LINE_COUNT.toLocaleString('en-IN')} lines. Delete the empty rows below the list.`,
        );
      }
      const row = toSheetRow(data, rowNumber);
      if (row) {
        rows.push(row);
      }
      if (rows.length > HEADER_SEARCH_ROW_COUNT + maxRowCount) {
        parser.abort();
      }
    },
  });
  return { name: '', rows };
}

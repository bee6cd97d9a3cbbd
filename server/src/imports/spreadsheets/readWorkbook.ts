import { setImmediate } from 'node:timers/promises';
import { zipSync, type Zippable } from 'fflate';
import pLimit from 'p-limit';
import readExcelFile from 'read-excel-file/node';
import { InvalidFileError, toSheetRow, type Sheet } from './sheet';
import { unpackWorkbook } from './unpackWorkbook';
import {
  countGridCells,
  parseNumberFormats,
  SIGNIFICANT_DIGITS,
  storeDisplayedValues,
} from './worksheetXml';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MAX_GRID_CELL_COUNT = 3_000_000;

// One workbook at a time per process, so that concurrent uploads do not multiply its memory.
const readQueue = pLimit(1);

export function isWorkbook(content: Buffer): boolean {
  return content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  if (typeof value === 'number') {
    const rounded = Number(value.toPrecision(SIGNIFICANT_DIGITS));
    // A longer number has lost digits, and the exponent lets the row's parser say so.
    return rounded >= 10 ** SIGNIFICANT_DIGITS ? rounded.toExponential() : String(rounded);
  }
  return String(value ?? '').replace(/\r\n?/g, '\n');
}

/** The reader gets a new archive of the checked parts, so it cannot unpack anything unchecked. */
async function repackWorkbook(content: Buffer): Promise<Buffer> {
  const parts = await unpackWorkbook(content);
  const numberFormats = parseNumberFormats(parts.get('xl/styles.xml') ?? '');
  const files: Zippable = {};
  let gridCellCount = 0;
  for (const [path, xml] of parts) {
    gridCellCount += countGridCells(xml);
    if (gridCellCount > MAX_GRID_CELL_COUNT) {
      throw new InvalidFileError(
        `The workbook spans more than ${MAX_GRID_CELL_COUNT.toLocaleString('en-IN')} cells. Copy the list into a new workbook.`,
      );
    }
    await setImmediate();
    files[path] = Buffer.from(storeDisplayedValues(xml, numberFormats));
  }
  return Buffer.from(zipSync(files, { level: 0 }));
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  try {
    const worksheets = await readQueue(async () => readExcelFile(await repackWorkbook(content)));
    return worksheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((values, index) => toSheetRow(values.map(formatCell), index + 1) ?? []),
    }));
  } catch (error) {
    throw error instanceof InvalidFileError
      ? error
      : new InvalidFileError(
          'This workbook cannot be read. Save it again as "Excel Workbook (.xlsx)".',
        );
  }
}

import type { FastifyReply } from 'fastify';
import writeExcelFile, { type Feature, type FileContent, type Row } from 'write-excel-file/node';

const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const TEXT_FORMAT = '@';
/** The workbook has one cell style besides the default, which has index 0. */
const TEXT_STYLE_INDEX = 1;
const MIN_COLUMN_WIDTH = 16;
const MAX_COLUMN_WIDTH = 100;

export interface OutputSheet {
  name: string;
  header: string[];
  rows: string[][];
}

/** Gives whole columns the Text format, so that it also covers the rows typed into a template. */
const textColumnsFeature: Feature<FileContent | string> = {
  files: {
    transform: {
      'xl/worksheets/sheet{id}.xml': {
        transformElementAttributes: (tagName, attributes) =>
          tagName === 'col' ? { ...attributes, style: TEXT_STYLE_INDEX } : attributes,
      },
    },
  },
};

function getColumnWidth(rows: string[][], columnIndex: number): number {
  const textWidth = rows.reduce((width, row) => Math.max(width, row[columnIndex]?.length ?? 0), 0);
  return Math.min(Math.max(textWidth + 2, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
}

/** Every cell has the Text format, so Excel keeps `00123`, `1/2` and `=SUM(A1)` as they are. */
export function writeWorkbook(sheets: OutputSheet[]): Promise<Buffer> {
  const toRow = (values: string[]): Row =>
    values.map(value => ({ value, type: String, format: TEXT_FORMAT }));
  return writeExcelFile(
    sheets.map(({ name, header, rows }) => ({
      sheet: name,
      data: [header, ...rows].map(toRow),
      columns: header.map((_, index) => ({ width: getColumnWidth(rows, index) })),
      stickyRowsCount: 1,
    })),
    { fontFamily: 'Calibri', fontSize: 11, features: [textColumnsFeature] },
  ).toBuffer();
}

/** `fileName` must not be user input. */
export function sendWorkbook(
  reply: FastifyReply,
  fileName: string,
  workbook: Buffer,
): FastifyReply {
  return reply
    .type(XLSX_MEDIA_TYPE)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(workbook);
}

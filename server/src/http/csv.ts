import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

export type CsvRow = (string | number | null)[];
type RowBatches = AsyncIterable<CsvRow[]> | Iterable<CsvRow[]>;

/** Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

async function* generateCsv(header: string[], rowBatches: RowBatches): AsyncGenerator<string> {
  const formatRows = (rows: CsvRow[]): string =>
    `${Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX })}\r\n`;
  yield BYTE_ORDER_MARK + formatRows([header]);
  for await (const rows of rowBatches) {
    if (rows.length > 0) {
      yield formatRows(rows);
    }
  }
}

/** Streams a spreadsheet in which users' text stays text. `fileName` must not be user input. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  header: string[],
  rowBatches: RowBatches,
): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(generateCsv(header, rowBatches), { objectMode: false }));
}

// read-excel-file exposes neither number formats nor a limit on a sheet's size, so these two
// steps work on the XML before it does.

const BUILT_IN_FORMATS = { 9: '0%', 10: '0.00%', 11: '0.00E+00' };
/** The precision of a spreadsheet's numbers. Further digits in the XML are binary rounding. */
export const SIGNIFICANT_DIGITS = 15;

/** Captures a cell's opening tag, its formula and its value. */
const CELL_PATTERN = /(<c\s[^<>]*>)(<f[^<]*(?:<\/f>)?)?<v>([^<]+)/g;
/** Matches a row or cell tag, and captures the letters and digits of its reference (`B7`). */
const REFERENCE_PATTERN = /<(?:\w+:)?(?:row|c)\s(?:[^<]*?\s)??r\s*=\s*["']([A-Z]*)([^<"']*)[^<]*/g;

function toColumnNumber(letters: string): number {
  return [...letters].reduce(
    (sum, letter) => sum * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

function getAttribute(tag: string, name: string): string | undefined {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
}

/** The number format of each cell style, by style index. Empty for the other built-in formats. */
export function parseNumberFormats(stylesXml: string): string[] {
  const formatsById = new Map<string | undefined, string | undefined>(
    Object.entries(BUILT_IN_FORMATS),
  );
  for (const [tag] of stylesXml.matchAll(/<numFmt\s[^<>]*>/g)) {
    formatsById.set(getAttribute(tag, 'numFmtId'), getAttribute(tag, 'formatCode'));
  }
  const cellStylesXml = stylesXml.split(/<\/?cellXfs/)[1] ?? '';
  return Array.from(
    cellStylesXml.matchAll(/<xf\b[^<>]*>/g),
    ([tag]) => formatsById.get(getAttribute(tag, 'numFmtId')) ?? '',
  );
}

/** Stores as text the cells that would be misread: `00123`, `50%`, `2.4E+11` and `#NAME?`. */
export function storeDisplayedValues(sheetXml: string, numberFormats: string[]): string {
  return sheetXml.replace(CELL_PATTERN, (cellXml, tag: string, _formula, value: string) => {
    const toTextCell = (text: string): string =>
      `<c r="${getAttribute(tag, 'r')}" t="str"><v>${text}`;
    const cellType = getAttribute(tag, 't') ?? 'n';
    if (cellType !== 'n') {
      return cellType === 'e' ? toTextCell(value) : cellXml;
    }
    const format = numberFormats[Number(getAttribute(tag, 's'))] ?? '';
    if (/^0{2,20}$/.test(format)) {
      return toTextCell(value.padStart(format.length, '0'));
    }
    if (/^[0#.,]+%$/.test(format)) {
      return toTextCell(`${Number((Number(value) * 100).toPrecision(SIGNIFICANT_DIGITS))}%`);
    }
    return format.includes('E+') ? toTextCell(Number(value).toExponential()) : cellXml;
  });
}

/** How many cells the reader would allocate: it fills the rectangle up to the farthest value. */
export function countGridCells(sheetXml: string): number {
  let lastRow = 0;
  let lastValueRow = 0;
  let lastValueColumn = 0;
  for (const [tag, letters = '', digits] of sheetXml.matchAll(REFERENCE_PATTERN)) {
    lastRow = Math.max(lastRow, Number(digits));
    if (letters && !tag.trimEnd().endsWith('/>')) {
      lastValueRow = lastRow;
      lastValueColumn = Math.max(lastValueColumn, toColumnNumber(letters));
    }
  }
  // A malformed reference gives NaN.
  return Number.isNaN(lastRow) ? Infinity : Math.max(lastRow, lastValueRow * lastValueColumn);
}

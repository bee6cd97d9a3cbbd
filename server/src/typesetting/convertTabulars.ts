import { assertTableSize } from './limits';
import { quoteSource } from './typesettingError';

const TABULAR =
  /\\begin\{tabular\}\s*\{(?:[^{}]|\{[^{}]*\})*\}((?:(?!\\begin)[^])*?)\\end\{tabular\}/g;

function formatRow(cells: string[]): string {
  return `| ${cells.join(' | ')} |`;
}

function convertTabular(body: string): string {
  const [header = [], ...rows] = body
    .replaceAll('\\hline', '')
    .split('\\\\')
    .filter(row => row.trim() !== '')
    .map(row =>
      row
        .replace(/\s+/g, ' ')
        .replaceAll('|', '\\|')
        .split(/(?<!\\)&/),
    );
  // Markdown drops the cells of a row that is longer than the header.
  const columnCount = Math.max(header.length, ...rows.map(row => row.length));
  assertTableSize(columnCount * (rows.length + 1));
  const fullHeader = Array.from({ length: columnCount }, (_, index) => header[index] ?? '');
  const lines = [fullHeader, fullHeader.map(() => '-'), ...rows].map(formatRow);
  return `\n\n${lines.join('\n')}\n\n`;
}

/**
 * Rewrites each simple `tabular` as a Markdown table, and TeX's breaks and spaces as plain ones.
 * Formulas must already be placeholders. An incomplete table adds to `problems`.
 */
export function convertTabulars(text: string, problems: string[]): string {
  return text
    .replace(/\\(begin|end)\{center\}/g, '\n')
    .replace(TABULAR, (_match, body: string) => convertTabular(body))
    .replace(/\\\\ *\n?/g, '\n')
    .replace(/\\[,;: ]/g, ' ')
    .replace(/\\(hline|(begin|end)\{tabular\})/g, command => {
      problems.push(`${quoteSource(command)} is not part of a complete table.`);
      return '';
    });
}

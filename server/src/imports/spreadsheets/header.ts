import { InvalidFileError, normalizeLabel, type Column, type SheetRow } from './sheet';

/** How many non-empty rows, titles included, are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 20;
const MAX_COLUMN_COUNT = 500;
/** One match alone may be a title or a cell of the template's guide. */
const MIN_HEADER_MATCH_COUNT = 2;

export interface Header extends SheetRow {
  /** Per cell, the title of the column that it names. */
  titles: (string | undefined)[];
  matchCount: number;
}

/** Returns the first of the leading rows that names the most columns. */
export function findHeader(rows: SheetRow[], columns: Column[]): Header | undefined {
  const titlesByLabel = new Map(
    columns.flatMap(({ title, aliases = [] }) =>
      [title, ...aliases].map(label => [normalizeLabel(label), title]),
    ),
  );
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ rowNumber, cells: allCells }) => {
      const cells = allCells.slice(0, MAX_COLUMN_COUNT);
      const titles = cells.map(cell => titlesByLabel.get(normalizeLabel(cell)));
      return { rowNumber, cells, titles, matchCount: new Set(titles.filter(Boolean)).size };
    })
    .filter(header => header.matchCount >= MIN_HEADER_MATCH_COUNT)
    .sort((first, second) => second.matchCount - first.matchCount)[0];
}

export function assertValidHeader({ rowNumber, titles }: Header, columns: Column[]): void {
  for (const { title, required } of columns) {
    if (required && !titles.includes(title)) {
      throw new InvalidFileError(`The header in row ${rowNumber} has no "${title}" column.`);
    }
    if (titles.indexOf(title) !== titles.lastIndexOf(title)) {
      throw new InvalidFileError(
        `The header in row ${rowNumber} has two columns for "${title}". Keep one.`,
      );
    }
  }
}

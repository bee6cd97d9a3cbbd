import { InvalidInputError } from '../http/errors';
import type { CellReader } from './spreadsheets/readTable';
import { normalizeLabel } from './spreadsheets/sheet';

const MAX_QUOTED_LENGTH = 60;

export function quoteCell(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `"${text.slice(0, MAX_QUOTED_LENGTH)}…"` : `"${text}"`;
}

export function readRequiredCell(getCell: CellReader, title: string): string {
  const text = getCell(title);
  if (!text) {
    throw new InvalidInputError(`${title} is empty.`);
  }
  return text;
}

/** Per value, its accepted spellings. The first is the one that messages suggest. */
export type Spellings<Value extends string> = Record<Value, [string, ...string[]]>;

export function readChoiceCell<Value extends string>(
  getCell: CellReader,
  title: string,
  spellings: Spellings<Value>,
): Value {
  const text = readRequiredCell(getCell, title);
  const label = normalizeLabel(text);
  const values = Object.keys(spellings) as Value[];
  const match = values.find(value => spellings[value].map(normalizeLabel).includes(label));
  if (!match) {
    const choices = values.map(value => spellings[value][0]).join(', ');
    throw new InvalidInputError(`${title} ${quoteCell(text)} is not one of: ${choices}.`);
  }
  return match;
}

import { MAX_NUMERIC_ENTRY_LENGTH } from '@ankpath/core/contract/attempts';

/** Keys are named as on a hardware keyboard. */
export const KEYPAD_ROWS = [
  ['1', '2', '3', '4', '5'],
  ['6', '7', '8', '9', '0'],
  ['-', '.', 'Backspace'],
];

/** Returns `entry` after a press of `key`. The minus key changes the sign. */
export function applyKey(entry: string, key: string): string {
  if (key === 'Backspace') {
    return entry.slice(0, -1);
  }
  if (key === '-' && entry.startsWith('-')) {
    return entry.slice(1);
  }
  if (entry.length >= MAX_NUMERIC_ENTRY_LENGTH || (key === '.' && entry.includes('.'))) {
    return entry;
  }
  return key === '-' ? `-${entry}` : entry + key;
}

/** A hyphen is easy to overlook beside digits. */
export function formatDecimal(decimal: string): string {
  return decimal.replace('-', '−');
}

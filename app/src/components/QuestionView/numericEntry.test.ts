import { MAX_NUMERIC_ENTRY_LENGTH } from '@ankpath/core/contract/attempts';
import { applyKey } from './numericEntry';

test.each([
  ['', '0', '0'],
  ['2', '.', '2.'],
  ['2.5', '.', '2.5'],
  ['2.5', '-', '-2.5'],
  ['-2.5', '-', '2.5'],
  ['2.5', 'Backspace', '2.'],
  ['', 'Backspace', ''],
])('%j and the key %j give %j', (entry, key, expected) => {
  expect(applyKey(entry, key)).toBe(expected);
});

test.each(['1', '-', '.'])(
  'the key %j cannot make an entry longer than the server accepts',
  key => {
    const entry = '9'.repeat(MAX_NUMERIC_ENTRY_LENGTH);
    expect(applyKey(entry, key)).toBe(entry);
  },
);

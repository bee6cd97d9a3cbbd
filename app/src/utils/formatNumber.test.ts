import { formatMarkingScheme, formatNumber } from './formatNumber';

test.each([
  [100000, '1,00,000'],
  [-1.5, '−1.5'],
  [-0.001, '0'],
  [0.1 + 0.2, '0.3'],
])('formatNumber(%d) is %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [4, -1, '+4\u00A0/\u00A0−1'],
  [2, 0, '+2\u00A0/\u00A00'],
])('formatMarkingScheme(%d, %d) is %s', (correctMarks, wrongMarks, expected) => {
  expect(formatMarkingScheme(correctMarks, wrongMarks)).toBe(expected);
});

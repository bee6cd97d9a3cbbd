import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { markAnswer, parseAnswerValue } from './marking';

describe('markAnswer', () => {
  test.for([
    [0, 'correct'],
    [1, 'wrong'],
    [null, 'blank'],
  ])('marks the single answer %j as %s', ([value, expected]) => {
    expect(markAnswer(value, [0])).toBe(expected);
  });

  test.for([
    [[0, 2], 'correct'],
    [[2, 0], 'correct'],
    [[0], 'wrong'],
    [[0, 0], 'wrong'],
    [[0, 1, 2], 'wrong'],
    [[], 'blank'],
  ])('marks the multi answer %j as %s', ([value, expected]) => {
    expect(markAnswer(value, [[0, 2]])).toBe(expected);
  });

  test.for([
    ['1.15', 'correct'],
    ['1.2500', 'correct'],
    [' +01.2 ', 'correct'],
    ['0', 'correct'],
    ['-0', 'correct'],
    ['.0', 'correct'],
    ['0.', 'correct'],
    ['\u22123', 'correct'],
    ['1.25000000000000000001', 'wrong'],
    ['1.14999999999999999999', 'wrong'],
    ['1.2.0', 'wrong'],
    ['1,2', 'wrong'],
    ['12e-1', 'wrong'],
    ['+-3', 'wrong'],
    ['', 'blank'],
    ['-', 'blank'],
    ['-.', 'blank'],
  ])('marks the numeric entry %j as %s', ([value, expected]) => {
    const key = [
      { min: '1.15', max: '1.25' },
      { min: '0', max: '0' },
      { min: '-3', max: '-3' },
    ];
    expect(markAnswer(value, [key])).toBe(expected);
  });

  test('accepts any of several keys', () => {
    expect([0, 1, 2].map(value => markAnswer(value, [0, 2]))).toEqual([
      'correct',
      'wrong',
      'correct',
    ]);
  });

  test('agrees with integer comparison for decimals beyond the precision of a float', () => {
    const formatDecimal = offset => `1.${String(10n ** 24n + BigInt(offset))}`;
    fc.assert(
      fc.property(fc.nat(9), fc.nat(9), fc.nat(20), (min, width, entry) => {
        const key = [{ min: formatDecimal(min), max: formatDecimal(min + width) }];
        const expected = entry >= min && entry <= min + width ? 'correct' : 'wrong';
        expect(markAnswer(formatDecimal(entry), [key])).toBe(expected);
      }),
    );
  });
});

describe('parseAnswerValue', () => {
  test('sorts a multi answer and removes repeats', () => {
    expect(parseAnswerValue([2, 0, 2], { type: 'multi', optionCount: 4 })).toEqual([0, 2]);
  });

  test.for([
    ['single', 4],
    ['single', -1],
    ['single', 0.5],
    ['single', '0'],
    ['multi', 0],
    ['multi', [0, 9]],
    ['numeric', 2.5],
    ['numeric', '2\u00005'],
    ['numeric', '2\ud8005'],
    ['numeric', '9'.repeat(101)],
  ])('refuses for a %s question the value %j', ([type, value]) => {
    expect(parseAnswerValue(value, { type, optionCount: 4 })).toBeUndefined();
  });
});

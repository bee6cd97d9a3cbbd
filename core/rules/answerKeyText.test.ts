import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatAnswerKey, parseAnswerKey } from './answerKeyText';

const createExactRange = value => ({ min: value, max: value });

describe('parseAnswerKey', () => {
  test.each(['B', 'b', '(B)', ' b) ', 'B.', 'Option B'])('reads %j as the second option', text => {
    expect(parseAnswerKey(text, 'single')).toBe(1);
  });

  test.each(['A, C', 'c,a', 'AC', '(A)(C)', 'a and c', 'A; C', 'A & C'])(
    'reads %j as two options in ascending order',
    text => {
      expect(parseAnswerKey(text, 'multi')).toEqual([0, 2]);
    },
  );

  test.each([
    ['0', [createExactRange('0')]],
    ['2.50', [createExactRange('2.50')]],
    ['+3', [createExactRange('3')]],
    ['−2', [createExactRange('-2')]],
    ['1.15 to 1.25', [{ min: '1.15', max: '1.25' }]],
    ['-10 TO -9', [{ min: '-10', max: '-9' }]],
    ['0.5 or 0.75', [createExactRange('0.5'), createExactRange('0.75')]],
  ])('reads the numeric key %j', (text, expected) => {
    expect(parseAnswerKey(text, 'numeric')).toEqual(expected);
  });

  test.each([
    ['', 'single'],
    ['A, C', 'single'],
    ['2', 'single'],
    ['Z', 'single'],
    ['A or C', 'multi'],
    ['A, A', 'multi'],
    ['', 'numeric'],
    ['1,5', 'numeric'],
    ['1-2', 'numeric'],
    ['1/2', 'numeric'],
    ['1e3', 'numeric'],
    ['2 to 1', 'numeric'],
    ['1 to 2 to 3', 'numeric'],
    ['1 or', 'numeric'],
  ])('rejects %j for a %s question', (text, type) => {
    expect(parseAnswerKey(text, type)).toBeNull();
  });
});

describe('formatAnswerKey', () => {
  test('round-trips any set of options', () => {
    fc.assert(
      fc.property(fc.subarray([0, 1, 2, 3, 4, 5], { minLength: 1 }), key => {
        expect(parseAnswerKey(formatAnswerKey(key), 'multi')).toEqual(key);
      }),
    );
  });

  test('round-trips any decimal ranges', () => {
    const range = fc.tuple(fc.integer(), fc.nat(500)).map(([start, width]) => ({
      min: (start / 100).toFixed(2),
      max: ((start + width) / 100).toFixed(2),
    }));
    fc.assert(
      fc.property(fc.array(range, { minLength: 1, maxLength: 4 }), key => {
        expect(parseAnswerKey(formatAnswerKey(key), 'numeric')).toEqual(key);
      }),
    );
  });
});

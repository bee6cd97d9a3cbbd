import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  countCorrectToClear,
  countResults,
  findClearance,
  getMasteryBand,
  isEarlySign,
  isInDanger,
} from './topics';

/** `C` is a correct answer and `W` a wrong one. */
const parseResults = (text: string) => [...text].map(letter => letter === 'C');

const buildFigures = (results: boolean[], marksLost = 0) => ({
  ...countResults(results),
  marksLost,
  recentWrongCount: results.filter(isCorrect => !isCorrect).length,
  lastResults: results.slice(-20),
});

const resultsArbitrary = fc.array(fc.boolean(), { maxLength: 60, size: 'max' });

describe('countCorrectToClear', () => {
  test.for([
    ['WWWWWW', 15],
    ['WCWWCWC', 9],
    ['WWCWWCWCWWCWCCWCCCWC', 7],
    ['CCCW', 0],
  ] as const)('%s needs %i', ([text, expected]) => {
    expect(countCorrectToClear(parseResults(text))).toBe(expected);
  });

  test('is the shortest streak that takes a topic out of danger', () => {
    const dangerArbitrary = resultsArbitrary.filter(results => isInDanger(buildFigures(results)));
    fc.assert(
      fc.property(dangerArbitrary, results => {
        const streak = Array(countCorrectToClear(results.slice(-20))).fill(true);
        expect(isInDanger(buildFigures([...results, ...streak.slice(1)]))).toBe(true);
        expect(isInDanger(buildFigures([...results, ...streak]))).toBe(false);
      }),
    );
  });
});

test('no topic is both in danger and an early sign', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean()), fc.nat(20), (results, marksLost) => {
      const figures = buildFigures(results, marksLost);
      expect(isInDanger(figures) && isEarlySign(figures)).toBe(false);
    }),
  );
});

test('a weak topic whose only recent losses are blanks is in danger', () => {
  const figures = { ...buildFigures(parseResults('WWWWW'), 4), recentWrongCount: 0 };
  expect(isInDanger(figures)).toBe(true);
});

test.for([
  [0, 0, 'untouched'],
  [0, 1, 'weak'],
  [49, 100, 'weak'],
  [50, 100, 'fair'],
  [74, 100, 'fair'],
  [75, 100, 'strong'],
] as const)('%i correct of %i is %s', ([correct, attempted, expected]) => {
  expect(getMasteryBand({ correct, attempted })).toBe(expected);
});

describe('findClearance', () => {
  const OUTCOMES = { C: 'correct', W: 'wrong', B: 'blank' };
  const buildAnswers = (answeredAtMs: number, text: string, isFromTest: boolean) =>
    [...text].map(letter => ({ answeredAtMs, outcome: OUTCOMES[letter], isFromTest }));
  const clearedHistory = [...buildAnswers(1, 'WWCCC', true), ...buildAnswers(2, 'CCC', false)];

  test('dates the clearance at the answer that reached 75%', () => {
    const history = [...clearedHistory, ...buildAnswers(3, 'C', false)];
    expect(findClearance(history)?.clearedAt).toBe(new Date(2).toISOString());
  });

  test('counts the later test questions, blanks included', () => {
    const history = [...clearedHistory, ...buildAnswers(3, 'CCB', true)];
    expect(findClearance(history)).toMatchObject({ testQuestionCount: 3, testCorrectCount: 2 });
  });

  test('is null after a relapse', () => {
    expect(findClearance([...clearedHistory, ...buildAnswers(3, 'WW', true)])).toBeNull();
  });

  test('is null for a test that began badly and ended above 75%', () => {
    expect(findClearance(buildAnswers(1, 'WWCCCCCCCC', true))).toBeNull();
  });
});

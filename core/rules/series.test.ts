import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findStanding } from './ranks';
import { countHigherAttempts, findPercentileTargets, getRequiredTestCount } from './series';

const scoresArbitrary = fc.array(fc.integer({ min: -20, max: 60 }), {
  minLength: 1,
  maxLength: 120,
  size: 'max',
});

const countScores = (scores: number[]) =>
  [...new Set(scores)].map(score => ({
    score,
    attemptCount: scores.filter(other => other === score).length,
  }));

const getPercentile = (otherScores: number[], score: number) =>
  findStanding(countScores([...otherScores, score]), score).percentile;

test.for([
  [1, 1],
  [2, 1],
  [3, 2],
  [12, 6],
])('a series of %i closed tests ranks those who sat %i', ([closedCount, expectedCount]) => {
  expect(getRequiredTestCount(closedCount)).toBe(expectedCount);
});

test('countHigherAttempts agrees with a plain count for every score', () => {
  fc.assert(
    fc.property(scoresArbitrary, scores => {
      const expected = scores.map(score => [score, scores.filter(other => other > score).length]);
      expect(countHigherAttempts(countScores(scores))).toEqual(new Map(expected));
    }),
  );
});

describe('findPercentileTargets', () => {
  test('counts the marks to each percentile, and 0 to one that is reached', () => {
    const scores = Array.from({ length: 100 }, (_, index) => index + 1);
    expect(findPercentileTargets(countScores(scores), 92)).toEqual([
      { percentile: 90, score: 90, missingMarks: 0 },
      { percentile: 95, score: 95, missingMarks: 3 },
      { percentile: 99, score: 99, missingMarks: 7 },
    ]);
  });

  test('subtracts decimal marks exactly', () => {
    const [target] = findPercentileTargets(countScores([0.1, 0.3]), 0.1);
    expect(target.missingMarks).toBe(0.2);
  });

  test('gives the fewest marks that would have reached the percentile', () => {
    fc.assert(
      fc.property(scoresArbitrary, scores => {
        const [score, ...otherScores] = scores;
        for (const target of findPercentileTargets(countScores(scores), score)) {
          let addedMarks = 0;
          while (getPercentile(otherScores, score + addedMarks) < target.percentile) {
            addedMarks++;
          }
          expect(target.missingMarks).toBe(addedMarks);
        }
      }),
      { numRuns: 15 },
    );
  });
});

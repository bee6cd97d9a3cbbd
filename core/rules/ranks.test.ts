import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeStanding, findStanding, getRankStatus, selectTopScoreCounts } from './ranks';

function countScores(scores) {
  return [...new Set(scores)].map(score => ({
    score,
    attemptCount: scores.filter(other => other === score).length,
  }));
}

test('tied scores share a rank and the next rank is skipped', () => {
  const scores = [12, 8, 8, -3];
  expect(scores.map(score => findStanding(countScores(scores), score).rank)).toEqual([1, 2, 2, 4]);
});

test("the percentile matches the National Testing Agency's published example", () => {
  expect(computeStanding(41_326 - 37_244, 41_326).percentile).toBe(90.1224411);
});

test('an empty cohort has no standing', () => {
  expect(findStanding([], 0)).toBeNull();
});

test('ranks and percentiles equal those of a plain sort', () => {
  const scoresArbitrary = fc.array(fc.integer({ min: -5, max: 20 }), { minLength: 1 });
  fc.assert(
    fc.property(scoresArbitrary, scores => {
      const sorted = scores.toSorted((left, right) => right - left);
      for (const score of scores) {
        const atOrBelowCount = scores.filter(other => other <= score).length;
        expect(findStanding(countScores(scores), score)).toEqual({
          rank: sorted.indexOf(score) + 1,
          percentile: Number(((100 * atOrBelowCount) / scores.length).toFixed(7)),
          rankedCount: scores.length,
        });
      }
    }),
  );
});

test('the top 10% is rounded up and includes all who tie for its last rank', () => {
  const scores = [10, 9, 9, 9, 8, 7, 6, 5, 4, 3, 2];
  expect(selectTopScoreCounts(countScores(scores))).toEqual([
    { score: 10, attemptCount: 1 },
    { score: 9, attemptCount: 3 },
  ]);
});

test.for([
  ['09:59:59.999', true, 'pending'],
  ['10:00:00.000', false, 'pending'],
  ['10:00:00.000', true, 'provisional'],
  ['10:04:59.999', true, 'provisional'],
  ['10:05:00.000', true, 'final'],
])('at %s, fully scored %s, ranks of a test that ends at 10:00 are %s', row => {
  const [time, isFullyScored, expected] = row;
  const endAt = new Date('2027-03-01T10:00:00.000Z');
  expect(getRankStatus(endAt, isFullyScored, new Date(`2027-03-01T${time}Z`))).toBe(expected);
});

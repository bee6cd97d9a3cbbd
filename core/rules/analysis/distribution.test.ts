import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildBuckets } from './distribution';

const toScoreCounts = scores => scores.map(score => ({ score, attemptCount: 1 }));

test('each bucket counts exactly the scores within its bounds, and none is left out', () => {
  const hundredthsArbitrary = fc.array(fc.integer({ min: -7_500, max: 30_000 }), { minLength: 1 });
  fc.assert(
    fc.property(hundredthsArbitrary, fc.boolean(), (hundredthsList, areWhole) => {
      const scores = hundredthsList.map(value =>
        areWhole ? Math.floor(value / 100) : value / 100,
      );

      const buckets = buildBuckets(toScoreCounts(scores), 300);

      const members = buckets.map(({ minScore, maxScore }) =>
        scores.filter(score => score >= minScore && score <= maxScore),
      );
      expect(buckets.map(bucket => bucket.attemptCount)).toEqual(
        members.map(({ length }) => length),
      );
      expect(members.flat()).toHaveLength(scores.length);
    }),
  );
});

test('a one-question test has a bucket for each whole score', () => {
  const buckets = buildBuckets(toScoreCounts([-1, 4]), 4);

  expect(buckets.map(bucket => bucket.minScore)).toEqual([-1, 0, 1, 2, 3, 4]);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scheduleMistake } from './mistakes';
import { addDays, countDaysBetween, getIndiaDayStart } from './time';

const FIRST_DATE = '2027-03-01';

const buildResult = (date: string, isCorrect: boolean) => ({
  answeredAt: getIndiaDayStart(date),
  isCorrect,
});

/** The days between reviews, when each is answered correctly on its due date. */
function listReviewIntervals() {
  const results = [buildResult(FIRST_DATE, false)];
  const intervals = [];
  let lastDate = FIRST_DATE;
  for (let schedule = scheduleMistake(results); schedule; schedule = scheduleMistake(results)) {
    intervals.push(countDaysBetween(lastDate, schedule.dueDate));
    lastDate = schedule.dueDate;
    results.push(buildResult(lastDate, true));
  }
  return intervals;
}

test('a question that was never wrong is no mistake', () => {
  expect(scheduleMistake([buildResult(FIRST_DATE, true)])).toBeNull();
});

test('a first mistake is due on the next day in India', () => {
  expect(scheduleMistake([buildResult(FIRST_DATE, false)])).toEqual({
    dueDate: '2027-03-02',
    wrongCount: 1,
  });
});

test('correct answers before the first wrong one do not delay it', () => {
  const results = [buildResult('2027-01-01', true), buildResult(FIRST_DATE, false)];
  expect(scheduleMistake(results)?.dueDate).toBe('2027-03-02');
});

test('intervals grow with each correct review until the question is learnt', () => {
  expect(listReviewIntervals()).toEqual([1, 3, 8, 22, 54]);
});

test('repeating a mistake correctly on one day does not retire it', () => {
  const repeats = Array(10).fill(buildResult(FIRST_DATE, true));
  expect(scheduleMistake([buildResult(FIRST_DATE, false), ...repeats])).not.toBeNull();
});

test('a question whose last answer is wrong is always due within two weeks', () => {
  const reviewsArbitrary = fc.array(fc.record({ gapDays: fc.nat(90), isCorrect: fc.boolean() }));
  fc.assert(
    fc.property(reviewsArbitrary, reviews => {
      let date = FIRST_DATE;
      const results = [...reviews, { gapDays: 1, isCorrect: false }].map(review => {
        date = addDays(date, review.gapDays);
        return buildResult(date, review.isCorrect);
      });
      const intervalDays = countDaysBetween(date, scheduleMistake(results).dueDate);
      expect(intervalDays).toSatisfy(days => days >= 1 && days <= 14);
    }),
  );
});

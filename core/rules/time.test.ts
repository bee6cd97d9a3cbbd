import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, countDaysBetween, DAY_MS, getIndiaDayStart, toIndiaDate } from './time';

const times = fc.date({ min: new Date('2020'), max: new Date('2040'), noInvalidDate: true });

test('the date changes at 18:30 UTC', () => {
  expect(toIndiaDate(new Date('2027-01-08T18:29:59.999Z'))).toBe('2027-01-08');
  expect(toIndiaDate(new Date('2027-01-08T18:30:00.000Z'))).toBe('2027-01-09');
});

test('every time is within 24 hours after the start of its date', () => {
  fc.assert(
    fc.property(times, time => {
      const elapsedMs = time.getTime() - getIndiaDayStart(toIndiaDate(time)).getTime();
      expect(elapsedMs).toBeGreaterThanOrEqual(0);
      expect(elapsedMs).toBeLessThan(DAY_MS);
    }),
  );
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(times.map(toIndiaDate), fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

import { serverClock } from '../services/serverClock';
import {
  formatCountdown,
  formatDay,
  formatDuration,
  formatMinutes,
  formatWindow,
} from './formatTime';

beforeEach(() => serverClock.prepareCorrection()(Date.parse('2027-01-10T04:00:00.000Z')));

test.each([
  ['2027-01-10T18:29:00.000Z', 'Today'],
  ['2027-01-10T18:30:00.000Z', 'Tomorrow'],
  ['2027-01-17', 'Sun\u00A017\u00A0Jan'],
  ['2026-12-01', '1\u00A0Dec\u00A02026'],
])('formatDay(%s) is %s in Asia/Kolkata', (time, expected) => {
  expect(formatDay(time)).toBe(expected);
});

test.each([
  ['2027-01-10T12:30:00.000Z', 'Today, 9:00\u00A0am – 6:00\u00A0pm'],
  ['2027-01-11T12:30:00.000Z', 'Today, 9:00\u00A0am – Tomorrow, 6:00\u00A0pm'],
])('a window that ends at %s is %s', (endAt, expected) => {
  expect(formatWindow('2027-01-10T03:30:00.000Z', endAt)).toBe(expected);
});

test('minutes cannot wrap between the number and the unit', () => {
  expect(formatMinutes(180)).toBe('180\u00A0min');
});

test.each([
  [45, '45s'],
  [59.6, '1m'],
  [125, '2m 5s'],
  [10800, '3h'],
  [4320, '1h 12m'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [-500, '0:00'],
  [1, '0:01'],
  [6_127_000, '1:42:07'],
  [598_440_000, '6d 22h 14m'],
])('formatCountdown(%d) is %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

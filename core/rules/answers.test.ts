import { createVersionsArbitrary } from '@ankpath/dev/testing/answerArbitrary';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createBlankAnswer,
  mergeAnswer,
  recordFirstChoice,
  setAnswerMarked,
  setAnswerValue,
} from './answers';

const STARTED_AT = '2027-03-01T04:00:00.000Z';
const BLANK = createBlankAnswer(STARTED_AT);

const getTime = offsetSec => new Date(Date.parse(STARTED_AT) + offsetSec * 1000);
const mergeAll = answers => answers.reduce(mergeAnswer, undefined);

test('order and repeats do not change the merged entry', () => {
  fc.assert(
    fc.property(createVersionsArbitrary(STARTED_AT), ({ versions, deliveries }) => {
      expect(mergeAll(deliveries)).toEqual(mergeAll(versions));
    }),
  );
});

test('the value with the latest stamp wins', () => {
  fc.assert(
    fc.property(createVersionsArbitrary(STARTED_AT), ({ versions, deliveries }) => {
      const latest = versions.toSorted((left, right) => left.at.localeCompare(right.at)).at(-1);
      expect(mergeAll(deliveries).value).toBe(latest.value);
    }),
  );
});

test('a change made after the clock was set back still wins', () => {
  const earlier = setAnswerValue(BLANK, 0, getTime(100));
  const later = setAnswerValue(earlier, 1, getTime(5));
  expect(mergeAnswer(earlier, later).value).toBe(1);
});

test('marking on a stale phone keeps the other phone’s choice', () => {
  const chosen = setAnswerValue(BLANK, 2, getTime(10));
  const marked = setAnswerMarked(BLANK, true, getTime(20));
  expect(mergeAnswer(chosen, marked)).toMatchObject({ value: 2, marked: true, at: chosen.at });
});

test('a mark without a stamp follows the latest save', () => {
  expect(mergeAnswer({ ...BLANK, marked: true }, BLANK).marked).toBe(false);
});

test('the first choice is recorded once and never for a blank', () => {
  const chooseValue = (answer, value) =>
    recordFirstChoice(setAnswerValue(answer, value, getTime(1)));
  expect([null, 3, 1].reduce(chooseValue, BLANK).firstChoice.value).toBe(3);
});

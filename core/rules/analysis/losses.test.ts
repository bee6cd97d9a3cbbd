import { expect, test } from 'vitest';
import { classifyLoss } from './losses';

const BASELINE = { attemptCount: 10, correctCount: 5, parTimeSec: 100 };
const EASY_BASELINE = { ...BASELINE, correctCount: 6 };
const buildWrongAnswer = timeSec => ({ outcome: 'wrong', answer: { value: 1, timeSec } });
const buildBlankAnswer = timeSec => ({ outcome: 'blank', answer: { value: null, timeSec } });

test.each([
  [24, 'rushed'],
  [25, 'otherWrong'],
  [200, 'otherWrong'],
  [201, 'struggled'],
])('a wrong answer in %i s at a par of 100 s is %s', (timeSec, expected) => {
  expect(classifyLoss(buildWrongAnswer(timeSec), BASELINE)).toBe(expected);
});

test.each([
  [6, 10, 'easyMiss'],
  [59, 100, 'skipped'],
  [8, 9, 'skipped'],
])('a seen blank that %i of %i got right is %s', (correctCount, attemptCount, expected) => {
  expect(classifyLoss(buildBlankAnswer(5), { ...BASELINE, correctCount, attemptCount })).toBe(
    expected,
  );
});

test('an easy question that was never opened is neverReached', () => {
  expect(classifyLoss({ outcome: 'blank', answer: null }, EASY_BASELINE)).toBe('neverReached');
});

test('a blank entry with no time, visit or mark is neverReached', () => {
  expect(classifyLoss(buildBlankAnswer(0), BASELINE)).toBe('neverReached');
});

test('an easy miss takes precedence over a rushed answer', () => {
  expect(classifyLoss(buildWrongAnswer(1), EASY_BASELINE)).toBe('easyMiss');
});

test('a dropped question has no class', () => {
  expect(classifyLoss({ outcome: 'dropped', answer: null }, BASELINE)).toBeNull();
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  computeAverageMastery,
  computePlanPercent,
  computeRating,
  computeTestPercent,
} from './rating';

const TODAY = '2027-03-20';

describe('computeRating', () => {
  test.for([
    ['weights the parts 0.5, 0.3 and 0.2', 58, 67, 75, 64],
    ['counts a missing part as 0', 100, 100, 0, 80],
    ['lets a negative test part lower the total', -20, 100, 0, 20],
    ['clamps the total at 0', -25, 0, 0, 0],
  ] as const)('%s', ([, testPercent, averageMastery, planPercent, expected]) => {
    expect(computeRating({ testPercent, averageMastery, planPercent }).rating).toBe(expected);
  });

  test('rounds as exact arithmetic does', () => {
    const thirdsArbitrary = fc.nat(300);
    fc.assert(
      fc.property(thirdsArbitrary, thirdsArbitrary, thirdsArbitrary, (tests, mastery, plan) => {
        const parts = {
          testPercent: tests / 3,
          averageMastery: mastery / 3,
          planPercent: plan / 3,
        };
        const expected = Math.floor((5 * tests + 3 * mastery + 2 * plan + 15) / 30);
        expect(computeRating(parts).rating).toBe(expected);
      }),
      { numRuns: 2000 },
    );
  });
});

test('the test part is the mean of the last five tests up to the day', () => {
  const tests = [
    ...[0, 10, 20, 30, 40, 50].map(percent => ({ date: TODAY, percent })),
    { date: '2027-03-21', percent: 100 },
  ];
  expect(computeTestPercent(tests, TODAY)).toBe(30);
});

test('average mastery weights attempted topics equally and ignores the others', () => {
  const topics = [
    { attempted: 1, correct: 1 },
    { attempted: 100, correct: 50 },
    { attempted: 0, correct: 0 },
  ];
  expect(computeAverageMastery(topics)).toBe(75);
});

describe('computePlanPercent, beside one open task due today', () => {
  test.for([
    ['counts a done task due 13 days ago', '2027-03-07', '2027-03-07', 50],
    ['ignores a done task due 14 days ago', '2027-03-06', TODAY, 0],
    ['counts a later task ticked early', '2027-03-25', TODAY, 50],
    ['ignores a later task ticked before the window', '2027-03-25', '2027-03-06', 0],
    ['counts a task ticked on a later day as open', '2027-03-19', '2027-03-21', 0],
  ] as const)('%s', ([, dueDate, doneDate, expected]) => {
    const tasks = [
      { dueDate: TODAY, doneDate: null },
      { dueDate, doneDate },
    ];
    expect(computePlanPercent(tasks, TODAY)).toBe(expected);
  });
});

test('an open task due later does not lower the plan part', () => {
  const tasks = [
    { dueDate: TODAY, doneDate: TODAY },
    { dueDate: '2027-03-21', doneDate: null },
  ];
  expect(computePlanPercent(tasks, TODAY)).toBe(100);
});

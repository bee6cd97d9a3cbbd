import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from './time';
import { findSummaryExpiry, summarizeTopic, type TopicAnswer } from './topicSummary';

const START_MS = Date.parse('2027-03-01T04:00:00Z');
const MARKS_LOST = { correct: 0, wrong: 5, blank: 4 };

const timeArbitrary = fc.noBias(fc.integer({ min: START_MS, max: START_MS + 150 * DAY_MS }));

const testAnswersArbitrary = fc
  .record({
    answeredAtMs: timeArbitrary,
    solutionsDelayMs: fc.nat(20 * DAY_MS),
    isDeferred: fc.boolean(),
    outcomes: fc.array(fc.constantFrom('correct', 'wrong', 'blank')),
  })
  .map(({ answeredAtMs, solutionsDelayMs, isDeferred, outcomes }) =>
    outcomes.map((outcome): TopicAnswer => ({
      outcome,
      answeredAtMs,
      visibleAtMs: answeredAtMs + (isDeferred ? solutionsDelayMs : 0),
      solutionsAtMs: answeredAtMs + solutionsDelayMs,
      marksLost: MARKS_LOST[outcome],
      isFromTest: true,
    })),
  );

const buildPracticeAnswer = (outcome: TopicAnswer['outcome']): TopicAnswer => ({
  outcome,
  answeredAtMs: START_MS,
  visibleAtMs: START_MS,
  solutionsAtMs: START_MS,
  marksLost: 0,
  isFromTest: false,
});

describe('findSummaryExpiry', () => {
  const monthLater = new Date(START_MS + 30 * DAY_MS);

  test('a summary is constant until it expires', () => {
    const testsArbitrary = fc.array(testAnswersArbitrary, { maxLength: 4 });
    fc.assert(
      fc.property(testsArbitrary, timeArbitrary, (tests, nowMs) => {
        const history = tests.flat();
        const now = new Date(nowMs);
        const expiryMs = findSummaryExpiry(history, now)?.getTime() ?? nowMs + 1000 * DAY_MS;
        expect(summarizeTopic(history, new Date(expiryMs - 1))).toEqual(
          summarizeTopic(history, now),
        );
      }),
      { numRuns: 1000 },
    );
  });

  test('is midnight in India after day 60 of a wrong practice answer', () => {
    expect(findSummaryExpiry([buildPracticeAnswer('wrong')], monthLater)).toEqual(
      new Date('2027-05-01T00:00:00+05:30'),
    );
  });

  test('is null for a correct answer that is over a week old', () => {
    expect(findSummaryExpiry([buildPracticeAnswer('correct')], monthLater)).toBeNull();
  });
});

import { MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import { createTestQuestions } from '@ankpath/dev/testing/questions';
import { getStamp } from '@ankpath/dev/testing/tests';
import fc from 'fast-check';
import { expect } from 'vitest';
import { startExam } from './support/exam';
import { runSchedule } from './support/runSchedule';
import { DURATION_MIN, QUESTION_COUNT, scheduleArbitrary } from './support/scheduleSteps';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULES ?? 80);
const MAX_CORRECT_VALUE = 8;

function getExpectedScore(values) {
  return values
    .filter(value => value !== null)
    .reduce((score, value) => score + (Number(value) <= MAX_CORRECT_VALUE ? 4 : -1), 0);
}

test(
  'no schedule of faults loses an answer that was shown as saved',
  { timeout: MINUTE_MS + SCHEDULE_COUNT * 2 * SECOND_MS },
  async ({ server, college }) => {
    const questions = await createTestQuestions(server, college.teacher, QUESTION_COUNT, {
      type: 'numeric',
      answer: [{ min: '0', max: String(MAX_CORRECT_VALUE) }],
    });
    const property = fc.asyncProperty(
      scheduleArbitrary,
      fc.boolean(),
      async (steps, isFirstPhoneDestroyed) => {
        // One student for a long run would reach the rate limit, which counts in real time.
        const student = await college.addStudent();
        const exam = await startExam(
          server,
          { ...college, student },
          {
            questionIds: questions.map(question => question.id),
            durationMin: DURATION_MIN,
            endAt: getStamp(server, (DURATION_MIN + 1) * MINUTE_MS),
          },
        );

        const outcome = await runSchedule(exam, steps, isFirstPhoneDestroyed);

        expect(outcome).toMatchObject({
          lostChanges: [],
          unfinishedPhoneCount: 0,
          score: getExpectedScore(outcome.values),
        });
      },
    );
    await fc.assert(property, { numRuns: SCHEDULE_COUNT, unbiased: true });
  },
);

import type { Answers, SubmitInput } from '@ankpath/core/contract/attempts';
import type { User } from '@ankpath/core/contract/users';
import { SECOND_MS } from '@ankpath/core/rules/time';
import { startAttempt } from '@ankpath/server/attempts/startAttempt';
import { submitAttempt } from '@ankpath/server/attempts/submitAttempt';
import { getPaperKey, type PaperKey } from '@ankpath/server/tests/paperKey';
import { drawAnswerValue, drawIsCorrect, isDemoLogin } from './answerModel';
import type { DemoContext } from './demoContext';
import { drawNormal, drawUniform } from './random';

const ATTENDANCE_RATE = 0.92;
const SKIP_RATE_WHEN_UNSURE = 0.35;
const ANSWER_CHANGE_RATE = 0.07;
const MARK_RATE = 0.06;

/** Works through the paper in order, until it ends or the time does. */
function simulateSubmit(student: User, key: PaperKey, startedAt: string): SubmitInput {
  const toStamp = (seconds: number): string =>
    new Date(Date.parse(startedAt) + seconds * SECOND_MS).toISOString();
  const durationSec = key.durationMin * 60;
  const secondsPerQuestion = durationSec / key.questions.length;
  const answers: Answers = {};
  let elapsedSec = 0;
  for (const question of key.questions) {
    const pace = (0.4 + 0.13 * question.difficulty) * Math.exp(0.7 * drawNormal());
    const timeSec = Math.ceil(secondsPerQuestion * pace) + 2;
    if (elapsedSec + timeSec >= durationSec) {
      return { answers, submittedAt: toStamp(durationSec) };
    }
    const isCorrect = drawIsCorrect(student, question);
    const visit = { timeSec, marked: drawUniform() < MARK_RATE, visits: [elapsedSec * SECOND_MS] };
    elapsedSec += timeSec;
    if (!isCorrect && drawUniform() < SKIP_RATE_WHEN_UNSURE) {
      answers[question.id] = { ...visit, value: null, at: startedAt };
      continue;
    }
    const choice = {
      value: drawAnswerValue(question.frozenKey, isCorrect),
      at: toStamp(elapsedSec),
    };
    const firstChoice =
      drawUniform() < ANSWER_CHANGE_RATE
        ? { value: drawAnswerValue(question.frozenKey, !isCorrect), at: toStamp(elapsedSec - 1) }
        : choice;
    answers[question.id] = { ...visit, ...choice, firstChoice };
  }
  return { answers, submittedAt: toStamp(elapsedSec) };
}

/** Moves the clock to the test's start, and leaves it at the students' deadline. */
export async function simulateTest(
  context: DemoContext,
  testId: string,
  audience: User[],
): Promise<void> {
  const key = await getPaperKey(context.db, testId);
  const students = audience.filter(
    student => isDemoLogin(student) || drawUniform() < ATTENDANCE_RATE,
  );
  context.clock.setTime(key.startAt);
  const sittings = await Promise.all(
    students.map(async student => ({
      student,
      attempt: await startAttempt(context, student, testId),
    })),
  );
  context.clock.advanceTime(key.durationMin * 60 * SECOND_MS);
  await Promise.all(
    sittings.map(({ student, attempt }) =>
      submitAttempt(context, student, attempt.id, simulateSubmit(student, key, attempt.startedAt)),
    ),
  );
}

import { MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import { expect } from 'vitest';
import { startExam } from './support/exam';

test('time is summed over visits, whose order is recorded', async ({ server, college }) => {
  const { phone, timeline, getServerAnswers } = await startExam(server, college);
  for (const [questionIndex, durationMs] of [
    [0, 12_500],
    [1, 4_000],
    [0, 7_500],
  ]) {
    phone.openQuestion(questionIndex);
    await timeline.advanceTime(durationMs);
  }

  phone.attempt.submitAttempt();
  await timeline.advanceTime(SECOND_MS);

  expect(await getServerAnswers()).toMatchObject([
    { timeSec: 20, visits: [0, 16_500] },
    { timeSec: 4, visits: [12_500] },
    undefined,
  ]);
});

test('the first option tapped is the first choice', async ({ server, college }) => {
  const { phone, timeline, getServerAnswers } = await startExam(server, college);

  phone.answerQuestion(0, 1);
  phone.answerQuestion(0, 2);
  await timeline.advanceTime(SECOND_MS);

  expect((await getServerAnswers())[0]).toMatchObject({ value: 2, firstChoice: { value: 1 } });
});

test('the first choice of a numeric question is the entry on leaving it', async ({
  server,
  college,
}) => {
  const { phone } = await startExam(server, college, { questions: [{ type: 'numeric' }, {}] });
  phone.openQuestion(0);

  ['2', '2.', '2.5'].forEach(entry => phone.answerQuestion(0, entry, 'numeric'));
  phone.openQuestion(1);

  expect(phone.getAnswer(0).firstChoice.value).toBe('2.5');
});

test('time with the app killed is charged to no question', async ({ server, college }) => {
  const { phone, timeline } = await startExam(server, college);
  phone.openQuestion(0);
  await timeline.advanceTime(11 * SECOND_MS);

  await phone.restartApp(20 * MINUTE_MS);
  phone.openQuestion(0);
  await timeline.advanceTime(5 * SECOND_MS);

  expect(phone.getAnswer(0)).toMatchObject({ timeSec: 15, visits: [0] });
});

test('a sleep charges the open question at most 15 seconds', async ({ server, college }) => {
  const { phone } = await startExam(server, college);
  phone.openQuestion(0);

  await phone.sleepFor(20 * MINUTE_MS);
  phone.openQuestion(1);

  expect(phone.getAnswer(0).timeSec).toBe(15);
});

test("the last question's time reaches the server before the deadline", async ({
  server,
  college,
}) => {
  const { phone, timeline, getServerAnswers } = await startExam(server, college, {
    durationMin: 1,
  });

  phone.openQuestion(0);
  await timeline.advanceTime(MINUTE_MS);

  expect((await getServerAnswers())[0].timeSec).toBe(55);
});

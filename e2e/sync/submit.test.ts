import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import { getStamp, releaseSolutions } from '@ankpath/dev/testing/tests';
import { expect } from 'vitest';
import { WRITE_LATENCY_MS } from './support/disk';
import { publishExam, startExam } from './support/exam';

/** Answers two questions correctly offline, and reconnects an hour after the deadline. */
async function reconnectAfterDeadline({ phone, timeline }) {
  phone.network.isOnline = false;
  phone.answerQuestion(0, 0);
  phone.answerQuestion(1, 0);
  await timeline.advanceTime(phone.getRemainingMs() + SECOND_MS);
  await phone.restartApp(HOUR_MS);
  phone.reconnectNetwork();
}

test('answers given in time are scored when they arrive an hour late', async ({
  server,
  college,
}) => {
  const { phone, timeline } = await startExam(server, college, { durationMin: 1 });

  await reconnectAfterDeadline({ phone, timeline });
  await server.runDueJobs();
  await timeline.advanceTime(SECOND_MS);

  expect(phone.getState().receipt).toMatchObject({
    status: 'autoSubmitted',
    score: 8,
    answeredCount: 2,
    heldAnswers: null,
  });
});

test("answers that arrive after the solutions are held, and in the student's score", async ({
  server,
  college,
}) => {
  const { phone, timeline } = await startExam(server, college, {
    endAt: getStamp(server, MINUTE_MS),
  });

  await reconnectAfterDeadline({ phone, timeline });
  await timeline.advanceTime(SECOND_MS);

  expect(phone.getState().receipt).toMatchObject({
    score: 8,
    heldAnswers: { status: 'pending', count: 2 },
  });
});

test('an offline submit survives a kill and keeps its stamp', async ({ server, college }) => {
  const { phone, timeline } = await startExam(server, college);
  phone.network.isOnline = false;
  phone.answerQuestion(0, 0);
  await timeline.advanceTime(MINUTE_MS);
  const submittedAt = getStamp(server);
  phone.attempt.submitAttempt();
  await timeline.advanceTime(SECOND_MS);

  await phone.restartApp(HOUR_MS);
  phone.reconnectNetwork();
  await timeline.advanceTime(SECOND_MS);

  expect(phone.getState().receipt).toMatchObject({ status: 'submitted', submittedAt, score: 4 });
});

test('a submit is not sent before it is on disk', async ({ server, college }) => {
  const { phone, timeline, getServerAttempt } = await startExam(server, college);
  await timeline.advanceTime(SECOND_MS);

  phone.attempt.submitAttempt();
  await timeline.advanceTime(WRITE_LATENCY_MS - 1);
  expect((await getServerAttempt()).status).toBe('inProgress');
  await timeline.advanceTime(1);
  expect((await getServerAttempt()).status).toBe('submitted');
});

test('an answer cannot change after an offline submit', async ({ server, college }) => {
  const { phone } = await startExam(server, college);
  phone.network.isOnline = false;
  phone.answerQuestion(0, 0);
  phone.attempt.submitAttempt();

  phone.answerQuestion(0, 1);

  expect(phone.getAnswer(0).value).toBe(0);
});

test("a dead phone's answers are held after a submit from another phone", async ({
  server,
  college,
}) => {
  const { phone, paper, timeline, resumeOnNewPhone, getServerValues } = await startExam(
    server,
    college,
  );
  phone.network.isOnline = false;
  phone.answerQuestion(0, 1);
  phone.answerQuestion(1, 2);
  await timeline.advanceTime(SECOND_MS);
  phone.killApp();
  const otherPhone = await resumeOnNewPhone();
  otherPhone.answerQuestion(2, 3);
  otherPhone.attempt.submitAttempt();
  await timeline.advanceTime(SECOND_MS);

  await phone.launchApp();
  phone.reconnectNetwork();
  await timeline.advanceTime(SECOND_MS);
  await releaseSolutions(server, paper);

  expect(phone.getState().receipt.heldAnswers).toEqual({ status: 'pending', count: 2 });
  expect(await getServerValues()).toEqual([1, 2, 3]);
});

test('one save and two submits at once give one result, counted once', async ({
  server,
  college,
}) => {
  const { phone, paper, timeline, getServerAttempt } = await startExam(server, college);
  phone.network.isOnline = false;
  phone.answerQuestion(0, 0);
  await timeline.advanceTime(SECOND_MS);
  phone.answerQuestion(1, 1);
  phone.attempt.submitAttempt();
  await timeline.advanceTime(SECOND_MS);
  const [save] = phone.network.findRequests(attemptRoutes.saveAnswers);
  const [submit] = phone.network.findRequests(attemptRoutes.submitAttempt);

  const [, first, second] = await Promise.all([save.replay(), submit.replay(), submit.replay()]);
  await releaseSolutions(server, paper);

  expect(await first.reply).toEqual(await second.reply);
  expect(await getServerAttempt()).toMatchObject({ score: 3, rankedCount: 1 });
  const historyRows = await server.context.db
    .selectFrom('answerHistory')
    .select('id')
    .where('studentId', '=', college.student.id)
    .execute();
  expect(historyRows).toHaveLength(paper.questionCount);
});

test('a repeated Start whose reply was lost resumes the attempt', async ({ server, college }) => {
  const { launchPhone, timeline } = await publishExam(server, college);
  const phone = await launchPhone();
  phone.network.faults.push('dropReply');
  await expect(phone.startAttempt()).rejects.toMatchObject({ kind: 'timeout' });
  await timeline.advanceTime(MINUTE_MS);

  await phone.startAttempt();

  expect(phone.getRemainingMs()).toBe(59 * MINUTE_MS);
});

test('a repeated Submit whose reply was lost returns the result', async ({ server, college }) => {
  const { phone, timeline } = await startExam(server, college);
  phone.answerQuestion(0, 0);
  phone.network.faults.push('dropReply');

  phone.attempt.submitAttempt();
  await timeline.advanceTime(3 * SECOND_MS);

  expect(phone.network.findRequests(attemptRoutes.submitAttempt)).toHaveLength(2);
  expect(phone.getState().receipt).toMatchObject({
    status: 'submitted',
    score: 4,
    heldAnswers: null,
  });
});

test('at the deadline a phone with nothing unsent gets its result without a submit', async ({
  server,
  college,
}) => {
  const { phone, timeline } = await startExam(server, college, { durationMin: 1 });
  phone.openQuestion(0);
  phone.answerQuestion(0, 0);

  await timeline.advanceTime(MINUTE_MS + 3 * SECOND_MS);

  expect(phone.getState().receipt).toMatchObject({ status: 'autoSubmitted', score: 4 });
  expect(phone.network.findRequests(attemptRoutes.submitAttempt)).toEqual([]);
});

test('an answer in the last millisecond is scored, and one at the deadline is not', async ({
  server,
  college,
}) => {
  const { phone, timeline, getServerValues } = await startExam(server, college, { durationMin: 1 });
  await timeline.advanceTime(MINUTE_MS - 1);

  phone.answerQuestion(0, 0);
  await timeline.advanceTime(1);
  phone.answerQuestion(1, 0);
  await timeline.advanceTime(SECOND_MS);

  expect(await getServerValues()).toEqual([0, null, null]);
});

test('an attempt that the server has lost is no longer sent, and stays on disk', async ({
  server,
  college,
}) => {
  const { phone, timeline } = await startExam(server, college);
  await server.context.db.deleteFrom('attempts').where('id', '=', phone.attempt.id).execute();

  phone.answerQuestion(0, 1);
  await timeline.advanceTime(MINUTE_MS);
  expect(phone.getPhase()).toBe('missing');
  await phone.restartApp();

  expect(phone.getAnswer(0).value).toBe(1);
});

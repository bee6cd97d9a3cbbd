import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { authRoutes } from '@ankpath/core/contract/auth';
import { MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import { createApiClient } from '@ankpath/dev/testing/apiClient';
import { test } from '@ankpath/dev/testing/fixtures';
import { createSession } from '@ankpath/server/accounts/sessions';
import { expect } from 'vitest';
import { startExam } from './support/exam';
import { RETRY_AFTER_MS, SLOW_REPLY_MS } from './support/network';

test('offline answers reach the server after a kill, with no further tap', async ({
  server,
  college,
}) => {
  const { phone, timeline, getServerValues } = await startExam(server, college);
  phone.network.isOnline = false;
  [0, 1, 2].forEach(index => phone.answerQuestion(index, index));
  await timeline.advanceTime(SECOND_MS);

  await phone.restartApp();
  await timeline.advanceTime(MINUTE_MS);
  phone.reconnectNetwork();
  await timeline.advanceTime(SECOND_MS);

  expect(await getServerValues()).toEqual([0, 1, 2]);
});

test('the latest choice stands when saves arrive as 3, 1, 2 with repeats', async ({
  server,
  college,
}) => {
  const { phone, timeline, getServerValues } = await startExam(server, college);
  phone.network.isOnline = false;
  for (const value of [1, 2, 3]) {
    phone.answerQuestion(0, value);
    phone.attempt.resumeSync();
    await timeline.advanceTime(SECOND_MS);
  }
  const [first, second, third] = phone.network.findRequests(attemptRoutes.saveAnswers);

  for (const request of [third, first, second, first, third, second]) {
    await request.replay();
  }

  expect(await getServerValues()).toEqual([3, null, null]);
});

test('a stale phone that views and marks a question keeps its answer', async ({
  server,
  college,
}) => {
  const { phone, paper, timeline, resumeOnNewPhone, getServerAnswers } = await startExam(
    server,
    college,
  );
  const stalePhone = await resumeOnNewPhone();
  phone.answerQuestion(0, 2);
  await timeline.advanceTime(SECOND_MS);

  stalePhone.openQuestion(0);
  stalePhone.attempt.toggleMark(paper.questionIds[0]);
  await timeline.advanceTime(SECOND_MS);

  expect((await getServerAnswers())[0]).toMatchObject({ value: 2, marked: true });
});

test('a phone shows the answers of another phone when it returns', async ({ server, college }) => {
  const { phone, timeline, resumeOnNewPhone } = await startExam(server, college);
  (await resumeOnNewPhone()).answerQuestion(0, 2);

  await phone.sleepFor(MINUTE_MS);
  await timeline.advanceTime(SECOND_MS);

  expect(phone.getAnswer(0).value).toBe(2);
});

test('an acknowledgement does not drop a change made during its save', async ({
  server,
  college,
}) => {
  const { phone, timeline, getServerValues } = await startExam(server, college);
  phone.network.faults.push('slowReply');
  phone.answerQuestion(0, 1);
  await timeline.advanceTime(SECOND_MS);
  expect(await getServerValues()).toEqual([1, null, null]);

  phone.answerQuestion(0, 2);
  await timeline.advanceTime(SLOW_REPLY_MS + SECOND_MS);

  expect(await getServerValues()).toEqual([2, null, null]);
});

test('a cleared answer is cleared on the server', async ({ server, college }) => {
  const { phone, timeline, getServerValues } = await startExam(server, college);
  phone.answerQuestion(0, 1);
  await timeline.advanceTime(SECOND_MS);

  phone.answerQuestion(0, null);
  await timeline.advanceTime(SECOND_MS);

  expect(await getServerValues()).toEqual([null, null, null]);
});

test("a queue outlives a 401 and a sibling's session, and is not sent as them", async ({
  server,
  college,
}) => {
  const { student } = college;
  const sibling = await college.addStudent();
  const { phone, timeline, getServerValues } = await startExam(server, college, { questions: 10 });
  const revokedToken = await createSession(server.context.db, student.id, server.clock.now());
  await createApiClient(server.url, revokedToken).call(authRoutes.logout);
  await phone.signIn({ id: student.id, token: revokedToken });
  const values = [0, 1, 2, 3, 0, 1, 2, 3, 0, 1];
  values.forEach((value, index) => phone.answerQuestion(index, value));
  await timeline.advanceTime(SECOND_MS);
  expect(phone.getState().sendError).toMatchObject({ status: 401 });

  phone.signOut();
  await phone.signIn(sibling);
  await timeline.advanceTime(MINUTE_MS);
  phone.signOut();
  await phone.signIn(student);
  await timeline.advanceTime(SECOND_MS);

  expect(await getServerValues()).toEqual(values);
  expect(phone.network.requests.filter(({ token }) => token === sibling.token)).toEqual([]);
});

test('the queue drains on a timer when NetInfo is stuck on offline', async ({
  server,
  college,
}) => {
  const { phone, timeline, getServerValues } = await startExam(server, college);
  phone.network.isOnline = false;
  phone.answerQuestion(0, 1);
  await timeline.advanceTime(10 * MINUTE_MS);

  phone.network.isOnline = true;
  await timeline.advanceTime(21 * SECOND_MS);

  expect(await getServerValues()).toEqual([1, null, null]);
});

test('retries back off to between 10 and 21 seconds, with jitter', async ({ server, college }) => {
  const { phone, timeline } = await startExam(server, college);
  phone.network.isOnline = false;
  phone.answerQuestion(0, 1);

  await timeline.advanceTime(3 * MINUTE_MS);

  const saves = phone.network.findRequests(attemptRoutes.saveAnswers).slice(-6);
  const intervalsMs = saves.slice(1).map((save, index) => save.sentAtMs - saves[index].sentAtMs);
  expect(Math.min(...intervalsMs)).toBeGreaterThan(10 * SECOND_MS);
  expect(Math.max(...intervalsMs)).toBeLessThan(21 * SECOND_MS);
  expect(new Set(intervalsMs).size).toBe(5);
});

test('a reconnect does not shorten Retry-After', async ({ server, college }) => {
  const { phone, timeline } = await startExam(server, college);
  phone.network.faults.push('overload');
  phone.answerQuestion(0, 1);
  await timeline.advanceTime(SECOND_MS);

  phone.reconnectNetwork();
  await timeline.advanceTime(2 * RETRY_AFTER_MS);

  const [refused, retry] = phone.network.findRequests(attemptRoutes.saveAnswers);
  expect(retry.sentAtMs - refused.sentAtMs).toBeGreaterThan(RETRY_AFTER_MS);
});

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import { getStamp } from '@ankpath/dev/testing/tests';
import { expect } from 'vitest';
import { startExam } from './support/exam';
import { SLOW_REPLY_MS } from './support/network';

test.for([5, -5])(
  'a wall clock %i hours out changes neither the timer nor the stamps',
  async (hours, { server, college }) => {
    const { phone, timeline } = await startExam(server, college, { wallOffsetMs: hours * HOUR_MS });
    phone.network.isOnline = false;
    await timeline.advanceTime(MINUTE_MS);

    await phone.restartApp(MINUTE_MS);
    phone.answerQuestion(0, 0);

    expect(phone.getRemainingMs()).toBe(58 * MINUTE_MS);
    expect(phone.getAnswer(0).at).toBe(getStamp(server));
  },
);

test('setting the wall clock back mid-test gains no time, even after a restart', async ({
  server,
  college,
}) => {
  const { phone, timeline } = await startExam(server, college);
  phone.network.isOnline = false;
  await timeline.advanceTime(MINUTE_MS);

  phone.wallOffsetMs = -30 * MINUTE_MS;
  await timeline.advanceTime(MINUTE_MS);
  await phone.restartApp(MINUTE_MS);

  expect(phone.getRemainingMs()).toBe(57 * MINUTE_MS);
});

test('a change wins over an earlier one although the clock was set back between', async ({
  server,
  college,
}) => {
  const { phone, timeline, getServerValues } = await startExam(server, college);
  await timeline.advanceTime(3 * SECOND_MS);
  phone.answerQuestion(0, 1);
  await timeline.advanceTime(SECOND_MS);

  phone.wallOffsetMs = -HOUR_MS;
  await phone.restartApp();
  phone.answerQuestion(0, 2);
  await timeline.advanceTime(SECOND_MS);

  expect(await getServerValues()).toEqual([2, null, null]);
});

test('sleeping 20 minutes offline uses 20 minutes', async ({ server, college }) => {
  const { phone } = await startExam(server, college);
  phone.network.isOnline = false;

  await phone.sleepFor(20 * MINUTE_MS);

  expect(phone.getRemainingMs()).toBe(40 * MINUTE_MS);
});

test('a reply that waited through a sleep does not set the clock back', async ({
  server,
  college,
}) => {
  const { phone, timeline } = await startExam(server, college);
  phone.network.faults.push('slowReply');
  phone.answerQuestion(0, 1);
  await timeline.advanceTime(SECOND_MS);
  phone.network.isOnline = false;

  await phone.sleepFor(20 * MINUTE_MS);
  await timeline.advanceTime(SLOW_REPLY_MS);

  expect(phone.environment.clock.getTimeMs()).toBe(timeline.getTimeMs());
});

test('a timeout from a fast clock only saves, and the test resumes', async ({
  server,
  college,
}) => {
  const { phone, timeline, getServerAttempt } = await startExam(server, college);
  phone.network.isOnline = false;
  phone.answerQuestion(0, 1);
  await timeline.advanceTime(SECOND_MS);
  phone.wallOffsetMs = 5 * HOUR_MS;
  await phone.restartApp();
  expect(phone.getPhase()).toBe('submitting');

  phone.reconnectNetwork();
  await timeline.advanceTime(SECOND_MS);

  expect(phone.getPhase()).toBe('answering');
  expect(await getServerAttempt()).toMatchObject({ status: 'inProgress', answeredCount: 1 });
});

import { SECOND_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import { getStamp, getTestAttempt, startTestAttempt } from '@ankpath/dev/testing/tests';
import { expect } from 'vitest';
import { WRITE_LATENCY_MS } from './support/disk';
import { publishExam, startExam } from './support/exam';

const findAttemptKeys = phone =>
  [...phone.disk.values.keys()].filter(key => key.startsWith('attempts/'));

test('the save status follows a change from memory to disk to server', async ({
  server,
  college,
}) => {
  const { phone, timeline } = await startExam(server, college);
  await timeline.advanceTime(SECOND_MS);

  phone.answerQuestion(0, 1);
  expect(phone.getSaveStatus()).toBe('writing');
  await timeline.advanceTime(WRITE_LATENCY_MS);
  expect(phone.getSaveStatus()).toBe('onPhone');
  await timeline.advanceTime(SECOND_MS);
  expect(phone.getSaveStatus()).toBe('onServer');
});

test('a refused write shows as not saved until a retry stores it', async ({ server, college }) => {
  const { phone, timeline } = await startExam(server, college);
  phone.network.isOnline = false;
  phone.disk.isFull = true;
  phone.answerQuestion(0, 1);
  await timeline.advanceTime(SECOND_MS);
  expect(phone.getSaveStatus()).toBe('notSaved');

  phone.disk.isFull = false;
  await timeline.advanceTime(3 * SECOND_MS);
  await phone.restartApp();

  expect(phone.getSaveStatus()).toBe('onPhone');
  expect(phone.getAnswer(0).value).toBe(1);
});

test('a full disk does not keep an answer from the server', async ({ server, college }) => {
  const { phone, timeline, getServerValues } = await startExam(server, college);
  phone.disk.isFull = true;

  phone.answerQuestion(0, 1);
  await timeline.advanceTime(SECOND_MS);

  expect(await getServerValues()).toEqual([1, null, null]);
  expect(phone.getSaveStatus()).toBe('onServer');
});

test('a tap writes only the key of its own question', async ({ server, college }) => {
  const { phone, paper, timeline } = await startExam(server, college);
  [0, 1, 2].forEach(index => phone.answerQuestion(index, 0));
  await timeline.advanceTime(SECOND_MS);
  const writeCount = phone.disk.writes.length;

  phone.answerQuestion(1, 3);
  await timeline.advanceTime(WRITE_LATENCY_MS);

  const writtenKeys = phone.disk.writes.slice(writeCount).flatMap(Object.keys);
  expect(writtenKeys).toEqual([expect.stringContaining(paper.questionIds[1])]);
});

test('one corrupt value leaves the other answers readable', async ({ server, college }) => {
  const { phone, paper, timeline, getServerValues } = await startExam(server, college);
  phone.network.isOnline = false;
  [0, 1, 2].forEach(index => phone.answerQuestion(index, 1));
  await timeline.advanceTime(SECOND_MS);
  const corruptKey = findAttemptKeys(phone).find(key => key.endsWith(paper.questionIds[0]));
  phone.disk.values.set(corruptKey, '{"answ');

  await phone.restartApp();
  phone.reconnectNetwork();
  await timeline.advanceTime(SECOND_MS);

  expect(await getServerValues()).toEqual([null, 1, 1]);
});

test('a finished attempt is removed from the disk', async ({ server, college }) => {
  const { phone, timeline } = await startExam(server, college);
  phone.answerQuestion(0, 1);

  phone.attempt.submitAttempt();
  await timeline.advanceTime(SECOND_MS);

  expect(findAttemptKeys(phone)).toEqual([]);
});

// Phones hold this format, so a later release must pass this test unchanged.
test('an attempt stored in format 1 is delivered', async ({ server, college }) => {
  const { paper, timeline, launchPhone } = await publishExam(server, college);
  const { id, testId, startedAt, deadline } = await startTestAttempt(college.student, paper);
  const phone = await launchPhone();
  const prefix = `attempts/v1/${college.student.id}/${id}/`;
  const stamp = getStamp(server, SECOND_MS);
  phone.disk.values.set(
    `${prefix}header`,
    JSON.stringify({
      id,
      testId,
      title: 'Weekly test',
      scope: 'college',
      startedAt,
      deadline,
      lastQuestionId: null,
      submittedAt: stamp,
    }),
  );
  phone.disk.values.set(
    prefix + paper.questionIds[0],
    JSON.stringify({
      answer: { value: 0, timeSec: 1, marked: false, at: stamp },
      unsent: 'change',
    }),
  );

  await phone.restartApp(2 * SECOND_MS);
  await timeline.advanceTime(SECOND_MS);

  expect(await getTestAttempt(college.student, { id })).toMatchObject({
    status: 'submitted',
    score: 4,
  });
});

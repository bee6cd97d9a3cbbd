import { mentorRoutes } from '@ankpath/core/contract/mentor';
import { addDays, getIndiaDayStart, HOUR_MS, toIndiaDate } from '@ankpath/core/rules/time';
import { buildMessage } from '@ankpath/dev/testing/coach';
import { test } from '@ankpath/dev/testing/coachFixtures';
import { publishTestPaper, startTestAttempt } from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';

const sendMessage = (student, input = buildMessage()) =>
  student.call(mentorRoutes.sendMessage, { input });
const sendMessageExpectingError = (student, input = buildMessage()) =>
  student.callExpectingError(mentorRoutes.sendMessage, { input });
const listMessages = async student => (await student.call(mentorRoutes.listMessages)).items;
const getRemainingCount = async student =>
  (await student.call(mentorRoutes.getStatus)).remainingCount;

/** Returns the HTTP statuses, ascending. */
async function sendConcurrently(student, inputs) {
  const responses = await Promise.all(
    inputs.map(input => student.sendRequest(mentorRoutes.sendMessage, { input })),
  );
  return responses.map(response => response.status).sort();
}

const buildMessages = count => Array.from({ length: count }, () => buildMessage());

test('the history lists messages newest first, each with its reply', async ({ college, model }) => {
  model.mode = { content: 'Keep going.' };
  await sendMessage(college.student, buildMessage('First'));
  await sendMessage(college.student, buildMessage('Second'));
  expect(await listMessages(college.student)).toMatchObject([
    { text: 'Second', status: 'answered', reply: { role: 'assistant', text: 'Keep going.' } },
    { text: 'First', status: 'answered', reply: { role: 'assistant', text: 'Keep going.' } },
  ]);
});

test('a broken formula does not fail the reply or its other formulas', async ({
  college,
  model,
}) => {
  model.mode = { content: String.raw`Use $F = ma$ and $\frac{1}$` };
  const { document } = await sendMessage(college.student);
  expect(document[0].content.map(node => node.kind)).toEqual([
    'text',
    'formula',
    'text',
    'brokenFormula',
  ]);
});

test('a truncated reply ends with an ellipsis', async ({ college, model }) => {
  model.mode = 'truncate';
  expect((await sendMessage(college.student)).text).toMatch(/…$/);
});

test("a classmate's message ID does not return their reply", async ({ college, model }) => {
  const message = buildMessage();
  await sendMessage(college.student, message);
  model.mode = { content: 'A new reply.' };
  expect((await sendMessage(await college.addStudent(), message)).text).toBe('A new reply.');
});

describe('the daily limit', () => {
  test('lets exactly 30 of 40 concurrent messages through', async ({ college }) => {
    const statuses = await sendConcurrently(college.student, buildMessages(40));
    expect(statuses).toEqual([...Array(30).fill(200), ...Array(10).fill(429)]);
  });

  test('restarts at midnight in India', async ({ server, college }) => {
    const midnight = getIndiaDayStart(addDays(toIndiaDate(server.clock.now()), 1));
    server.clock.setTime(new Date(midnight.getTime() - 1));
    await sendConcurrently(college.student, buildMessages(30));
    expect(await getRemainingCount(college.student)).toBe(0);
    server.clock.advanceTime(1);
    expect(await getRemainingCount(college.student)).toBe(30);
  });

  test.for(['error', 'rateLimit', 'rubbish', 'noContent', { content: ' \n' }])(
    'does not count a message that fails with %j',
    async (mode, { college, model }) => {
      model.mode = mode;
      expect(await sendMessageExpectingError(college.student)).toMatchObject({ status: 503 });
      expect(await getRemainingCount(college.student)).toBe(30);
    },
  );
});

test('without a configured model, a message is stored as failed', async ({ server, college }) => {
  server.context.model = null;
  await sendMessageExpectingError(college.student);
  expect(await listMessages(college.student)).toMatchObject([{ status: 'failed', reply: null }]);
});

describe('a retry', () => {
  test('replaces the failed message', async ({ college, model }) => {
    const message = buildMessage();
    model.mode = 'error';
    await sendMessageExpectingError(college.student, message);
    model.mode = 'succeed';
    await sendMessage(college.student, message);
    expect(await listMessages(college.student)).toMatchObject([
      { id: message.id, status: 'answered' },
    ]);
  });

  test('of an answered message returns the stored reply', async ({ college, model }) => {
    const message = buildMessage();
    const reply = await sendMessage(college.student, message);
    model.mode = 'error';
    expect(await sendMessage(college.student, message)).toEqual(reply);
  });

  test('that races the original counts once', async ({ college, model }) => {
    await sendConcurrently(college.student, Array(5).fill(buildMessage()));
    expect(await getRemainingCount(college.student)).toBe(29);
    expect(model.requests).toHaveLength(1);
  });
});

describe("during the student's attempt", () => {
  test.for(['sendMessage', 'listMessages'])(
    '%s is refused',
    async (routeName, { server, college }) => {
      await startTestAttempt(college.student, await publishTestPaper(server, college));
      const error = await college.student.callExpectingError(mentorRoutes[routeName], {
        input: buildMessage(),
      });
      expect(error).toMatchObject({ status: 409, code: 'mentor_closed' });
    },
  );

  test('the mentor is closed until the deadline', async ({ server, college }) => {
    const { student } = college;
    await startTestAttempt(student, await publishTestPaper(server, college, { durationMin: 60 }));
    expect((await student.call(mentorRoutes.getStatus)).isClosed).toBe(true);
    server.clock.advanceTime(HOUR_MS);
    expect((await student.call(mentorRoutes.getStatus)).isClosed).toBe(false);
  });
});

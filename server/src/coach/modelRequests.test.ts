import { mentorRoutes } from '@ankpath/core/contract/mentor';
import { buildMessage, createTestPlan } from '@ankpath/dev/testing/coach';
import { test } from '@ankpath/dev/testing/coachFixtures';
import { completeNewTopicTest } from '@ankpath/dev/testing/topicHistory';
import { expect } from 'vitest';
import { createModelClient } from './modelClient';

const UUID_FRAGMENT_PATTERN = /[0-9a-f]{8}-[0-9a-f]{4}/;

const sendText = (student, text) =>
  student.call(mentorRoutes.sendMessage, { input: buildMessage(text) });
const getLastMessages = model => model.requests.at(-1).body.messages;

test('no request holds a name, a college ID or a record ID', async ({ server, college, model }) => {
  const { student, teacher, campus, batch } = college;
  const { topic } = await completeNewTopicTest(server, college, 'WWWWWC', {
    title: `Retest for ${student.name}`,
  });
  await createTestPlan(server, student, { chapterIds: [topic.chapterId] });
  await sendText(student, 'How am I doing?');
  await sendText(student, 'And next?');

  const sentText = JSON.stringify(model.requests);
  const identifiers = [
    ...student.name.split(' '),
    student.collegeId,
    teacher.collegeId,
    campus.name,
    batch.name,
  ];
  expect(sentText).toContain(topic.topicName);
  expect(identifiers.filter(identifier => sentText.includes(identifier))).toEqual([]);
  expect(sentText).not.toMatch(UUID_FRAGMENT_PATTERN);
});

test("the mentor is sent the student's recent figures", async ({ server, college, model }) => {
  const { topic } = await completeNewTopicTest(server, college, 'WWWCC');
  await sendText(college.student, 'How am I doing?');
  const figuresLine = getLastMessages(model)[0].content.split('\n').at(-1);
  expect(JSON.parse(figuresLine)).toEqual({
    stream: 'JEE',
    studyRating: 25,
    planTasksDonePercent: 0,
    recentTestPercents: [25],
    subjects: [{ name: 'Physics', masteryPercent: 40 }],
    weakTopics: [{ name: topic.topicName, masteryPercent: 40, marksLost: 15 }],
  });
});

test('the mentor is sent the last five exchanges, in order', async ({ college, model }) => {
  model.mode = { content: 'R' };
  for (const text of '1234567') {
    await sendText(college.student, text);
  }
  const contents = getLastMessages(model)
    .slice(1)
    .map(message => message.content);
  expect(contents.join(' ')).toBe('2 R 3 R 4 R 5 R 6 R 7');
});

test.for([/Decline any off-topic request/, /Distress is never off-topic.*14416/])(
  "the mentor's instructions match %s",
  async (pattern, { college, model }) => {
    await sendText(college.student, 'Hello');
    expect(getLastMessages(model)[0]).toEqual({
      role: 'system',
      content: expect.stringMatching(pattern),
    });
  },
);

test('the configured key is sent as a bearer token', async ({ server, college, model }) => {
  server.context.model = createModelClient({ ...model.settings, key: 'test-key' });
  await sendText(college.student, 'Hello');
  expect(model.requests[0].headers.authorization).toBe('Bearer test-key');
});

import { statRoutes } from '@ankpath/core/contract/stats';
import { syllabusRoutes } from '@ankpath/core/contract/syllabus';
import { toPlainText } from '@ankpath/core/rules/richText';
import { DAY_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import { publishTopicTest, repeatResult } from '@ankpath/dev/testing/practice';
import { getStamp, releaseSolutions, completeTestAttempt } from '@ankpath/dev/testing/tests';
import { practiseNewTopic, completeNewTopicTest } from '@ankpath/dev/testing/topicHistory';
import { expect } from 'vitest';

const getDangerAreas = (college, input = {}) =>
  college.student.call(statRoutes.getDangerAreas, { input });

test("a topic carries its teacher's remedy note", async ({ server, college }) => {
  const { topic } = await completeNewTopicTest(server, college, 'WWWWW');
  const remedy = 'Write the torque equation first.';
  await college.teacher.call(syllabusRoutes.updateRemedy, {
    params: { id: topic.topicId },
    input: { remedy },
  });
  expect(toPlainText((await getDangerAreas(college)).items[0].remedy)).toBe(remedy);
});

test('the questions that lost marks are named once solutions are out', async ({
  server,
  college,
}) => {
  const { paper } = await completeNewTopicTest(server, college, 'CCCWWB');
  expect((await getDangerAreas(college)).items[0].testLosses).toMatchObject([
    { marksLost: 14, questionIds: [] },
  ]);
  await releaseSolutions(server, paper);
  expect((await getDangerAreas(college)).items[0].testLosses).toMatchObject([
    { marksLost: 14, questionIds: paper.questionIds.slice(3) },
  ]);
});

test("a test's answers show patterns once solutions are out", async ({ server, college }) => {
  const { paper } = await completeNewTopicTest(server, college, 'WWWWWBBB');
  expect((await getDangerAreas(college)).items[0].patterns).toEqual([]);
  await releaseSolutions(server, paper);
  expect((await getDangerAreas(college)).items[0].patterns).toEqual([
    { kind: 'rushing', thresholdSec: 36 },
    { kind: 'skipping', blankCount: 3, questionCount: 8 },
  ]);
});

test('early signs are the topics that lost marks in under 5 attempts', async ({
  server,
  college,
}) => {
  await completeNewTopicTest(server, college, 'WWWWW');
  await completeNewTopicTest(server, college, 'CCC');
  await practiseNewTopic(server, college, [false]);
  const { topic: alwaysSkipped } = await completeNewTopicTest(server, college, 'BBB');
  const { topic: fourWrong } = await completeNewTopicTest(server, college, 'WWWW');
  expect((await getDangerAreas(college)).earlySigns).toMatchObject([
    { topicId: fourWrong.topicId, marksLost: 20 },
    { topicId: alwaysSkipped.topicId, marksLost: 12, attempted: 0, mastery: 0 },
  ]);
});

test('pendingUntil is set while a topic waits for solutions', async ({ server, college }) => {
  const { paper } = await completeNewTopicTest(server, college, 'WW');
  expect((await getDangerAreas(college)).pendingUntil).toBe(paper.solutionsAt);
  await releaseSolutions(server, paper);
  expect((await getDangerAreas(college)).pendingUntil).toBeNull();
});

test('a cleared topic shows how it has gone in tests since', async ({ server, college }) => {
  const topic = await practiseNewTopic(server, college, [false, false, ...repeatResult(true, 6)]);
  const clearedAt = getStamp(server);
  server.clock.advanceTime(DAY_MS);
  const paper = await publishTopicTest(server, college, topic);
  await completeTestAttempt(server, college.student, paper, [1, 0, 0, 0, 0, 0, 0, null]);
  expect((await getDangerAreas(college)).cleared).toMatchObject([
    { topicId: topic.topicId, clearedAt, testQuestionCount: 8, testCorrectCount: 6 },
  ]);
});

test('a topic that was never in danger is not listed as cleared', async ({ server, college }) => {
  await practiseNewTopic(server, college, repeatResult(true, 5));
  expect((await getDangerAreas(college)).cleared).toEqual([]);
});

test('pages continue the list and total all of it', async ({ server, college }) => {
  await completeNewTopicTest(server, college, 'WWWWWW');
  const { topic } = await completeNewTopicTest(server, college, 'WWWWW');
  const firstPage = await getDangerAreas(college, { limit: 1 });
  expect(firstPage).toMatchObject({ dangerCount: 2, marksLost: 55, items: [{ marksLost: 30 }] });
  expect(await getDangerAreas(college, { limit: 1, cursor: firstPage.next })).toMatchObject({
    items: [{ topicId: topic.topicId }],
    next: null,
  });
});

test('the overview holds the three costliest topics', async ({ server, college }) => {
  for (const wrongCount of [5, 8, 6, 7]) {
    await completeNewTopicTest(server, college, 'W'.repeat(wrongCount));
  }
  expect(await college.student.call(statRoutes.getOverview)).toMatchObject({
    dangerCount: 4,
    topDanger: [{ marksLost: 40 }, { marksLost: 35 }, { marksLost: 30 }],
  });
});

import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { statRoutes } from '@ankpath/core/contract/stats';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  advanceToDayStart,
  createPracticeTopic,
  repeatResult,
  runPracticeSession,
} from '@ankpath/dev/testing/practice';
import { releaseSolutions } from '@ankpath/dev/testing/tests';
import { practiseNewTopic, completeNewTopicTest } from '@ankpath/dev/testing/topicHistory';
import { describe, expect } from 'vitest';

const getTopicStats = college => college.student.call(statRoutes.getTopicStats);
const getDangerIds = async college =>
  (await getTopicStats(college)).danger.map(item => item.topicId);

test('a wrong answer loses 5 marks, and a blank loses 4 without being an attempt', async ({
  server,
  college,
}) => {
  await completeNewTopicTest(server, college, 'CWB');
  expect((await getTopicStats(college)).items).toMatchObject([
    { studentId: college.student.id, attempted: 2, correct: 1, mastery: 50, marksLost: 9 },
  ]);
});

test('practice adds attempts to a tested topic and loses no marks', async ({ server, college }) => {
  const { topic, paper } = await completeNewTopicTest(server, college, 'CWB');
  await releaseSolutions(server, paper);
  await runPracticeSession(server, college.student, topic, [false, false]);
  expect((await getTopicStats(college)).items).toMatchObject([
    { attempted: 4, mastery: 25, marksLost: 9, lastResults: [true, false, false, false] },
  ]);
});

test('a dropped question has no part in the figures', async ({ server, college }) => {
  const { paper } = await completeNewTopicTest(server, college, 'WWC');
  await releaseSolutions(server, paper);
  await college.teacher.call(correctionRoutes.createCorrection, {
    params: { id: paper.id },
    input: { questionId: paper.questionIds[0], dropped: true, reason: 'It has no right option.' },
  });
  expect((await getTopicStats(college)).items).toMatchObject([{ attempted: 2, marksLost: 5 }]);
});

describe('the danger list', () => {
  test.for([
    ['leaves out 4 attempts', 'WWWWBB', false],
    ['holds 5 attempts', 'WWWWW', true],
    ['holds 14 correct of the last 20', `CCCCC${'W'.repeat(6)}${'C'.repeat(14)}`, true],
    ['leaves out 15 correct of the last 20', `${'W'.repeat(10)}${'C'.repeat(15)}`, false],
    ['leaves out 6 correct of 8', 'WWCCCCCC', false],
  ] as const)('%s', async ([, outcomes, isExpected], { server, college }) => {
    const { topic } = await completeNewTopicTest(server, college, outcomes, {
      solutions: 'afterSubmit',
    });
    expect(await getDangerIds(college)).toEqual(isExpected ? [topic.topicId] : []);
  });

  test('holds a topic to the end of day 60, and not on day 61', async ({ server, college }) => {
    const { topic } = await completeNewTopicTest(server, college, 'WWWWW');
    advanceToDayStart(server, 61);
    server.clock.advanceTime(-1);
    expect(await getDangerIds(college)).toEqual([topic.topicId]);
    server.clock.advanceTime(1);
    expect(await getTopicStats(college)).toMatchObject({
      danger: [],
      items: [{ attempted: 5, marksLost: 0 }],
    });
  });

  test('is ordered by marks lost, then by wrong answers', async ({ server, college }) => {
    const fourth = await practiseNewTopic(server, college, repeatResult(false, 5));
    const third = await practiseNewTopic(server, college, repeatResult(false, 7));
    const { topic: second } = await completeNewTopicTest(server, college, 'WWWCC');
    const { topic: first } = await completeNewTopicTest(server, college, 'WWCCCBB');
    const expectedIds = [first, second, third, fourth].map(topic => topic.topicId);
    expect(await getDangerIds(college)).toEqual(expectedIds);
  });

  test('drops a topic at the 15th correct answer after 6 wrong', async ({ server, college }) => {
    const topic = await createPracticeTopic(server, college.teacher, 22);
    const results = [...repeatResult(false, 6), ...repeatResult(true, 16)];
    const answers = await runPracticeSession(server, college.student, topic, results);
    expect(answers.filter(answer => answer.hasClearedTopic)).toEqual([answers[20]]);
    expect(await getDangerIds(college)).toEqual([]);
  });

  test('takes back a cleared topic that falls under 75%', async ({ server, college }) => {
    const topic = await practiseNewTopic(server, college, [false, false, ...repeatResult(true, 6)]);
    expect(await getDangerIds(college)).toEqual([]);
    await runPracticeSession(server, college.student, topic, [false]);
    expect(await getDangerIds(college)).toEqual([topic.topicId]);
  });
});

describe('until solutions are out', () => {
  test('a topic with two questions in the paper is not counted', async ({ server, college }) => {
    const { paper } = await completeNewTopicTest(server, college, 'CW');
    expect((await getTopicStats(college)).items).toEqual([]);
    await releaseSolutions(server, paper);
    expect((await getTopicStats(college)).items).toMatchObject([{ attempted: 2 }]);
  });

  test('such a topic is in neither the mastery part nor the accuracy', async ({
    server,
    college,
  }) => {
    await completeNewTopicTest(server, college, 'CC');
    expect((await college.student.call(statRoutes.getRating)).averageMastery).toBe(0);
    expect((await college.student.call(statRoutes.getSubjectAccuracy)).items).toEqual([]);
  });

  test('the last results are not in paper order', async ({ server, college }) => {
    const { paper } = await completeNewTopicTest(server, college, 'WCWC');
    expect((await getTopicStats(college)).items[0].lastResults).toEqual([true, true, false, false]);
    await releaseSolutions(server, paper);
    expect((await getTopicStats(college)).items[0].lastResults).toEqual([false, true, false, true]);
  });
});

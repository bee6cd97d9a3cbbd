import { practiceRoutes } from '@ankpath/core/contract/practice';
import { questionRoutes } from '@ankpath/core/contract/questions';
import { statRoutes } from '@ankpath/core/contract/stats';
import { test } from '@ankpath/dev/testing/fixtures';
import { createPracticeTopic, runPracticeSession } from '@ankpath/dev/testing/practice';
import { expect } from 'vitest';

/** The key is option 0, and a wrong answer is option 1. */
async function answerThenEdit(server, { student, teacher }, isCorrect, changes) {
  const topic = await createPracticeTopic(server, teacher, 1);
  await runPracticeSession(server, student, topic, [isCorrect]);
  const { id, ...input } = topic.questions[0];
  await teacher.call(questionRoutes.updateQuestion, {
    params: { id },
    input: { ...input, ...changes },
  });
  await server.runDueJobs();
}

const getMastery = async student => (await student.call(statRoutes.getTopicStats)).items[0].mastery;

test('a new key makes the matching answer correct', async ({ server, college }) => {
  await answerThenEdit(server, college, false, { answer: 1 });
  expect(await getMastery(college.student)).toBe(100);
});

test('a new key makes an answer that matched the old key wrong', async ({ server, college }) => {
  await answerThenEdit(server, college, true, { answer: 1 });
  expect(await getMastery(college.student)).toBe(0);
});

test('an answer that became correct leaves the mistake list', async ({ server, college }) => {
  await answerThenEdit(server, college, false, { answer: 1 });
  expect((await college.student.call(practiceRoutes.listMistakes)).items).toEqual([]);
});

test('a key for other options leaves earlier answers unchanged', async ({ server, college }) => {
  await answerThenEdit(server, college, true, { answer: 1, options: ['P', 'Q', 'R', 'S'] });
  expect(await getMastery(college.student)).toBe(100);
});

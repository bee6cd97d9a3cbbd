import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { practiceRoutes } from '@ankpath/core/contract/practice';
import { questionRoutes } from '@ankpath/core/contract/questions';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  advanceToDayStart,
  createPracticeTopic,
  fetchNextQuestion,
  publishTopicTest,
  runPracticeSession,
  startPractice,
} from '@ankpath/dev/testing/practice';
import {
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
} from '@ankpath/dev/testing/tests';
import { expect } from 'vitest';

const listMistakes = student => student.call(practiceRoutes.listMistakes);

async function createPracticeMistake(server, college) {
  const topic = await createPracticeTopic(server, college.teacher, 1);
  await runPracticeSession(server, college.student, topic, [false]);
  return topic;
}

test('a practice mistake falls due at midnight in India', async ({ server, college }) => {
  await createPracticeMistake(server, college);
  advanceToDayStart(server, 1);
  server.clock.advanceTime(-1);
  expect(await listMistakes(college.student)).toMatchObject({ dueCount: 0, items: [{}] });
  server.clock.advanceTime(1);
  expect((await listMistakes(college.student)).dueCount).toBe(1);
});

test('a review session leaves out mistakes that are not due', async ({ server, college }) => {
  await createPracticeMistake(server, college);
  const session = await startPractice(college.student, { mode: 'mistakes' });
  expect((await fetchNextQuestion(college.student, session)).question).toBeNull();
});

test.for([
  ['a correct review is not due again on the next day', true, 0],
  ['a wrong review is due again on the next day', false, 1],
] as const)('%s', async ([, isCorrect, expectedCount], { server, college }) => {
  await createPracticeMistake(server, college);
  advanceToDayStart(server, 1);
  await runPracticeSession(server, college.student, { mode: 'mistakes' }, [isCorrect]);
  advanceToDayStart(server, 1);
  expect((await listMistakes(college.student)).dueCount).toBe(expectedCount);
});

test("a test's wrong answers, and not its blanks, are listed once solutions are out", async ({
  server,
  college,
}) => {
  const paper = await publishTestPaper(server, college);
  await completeTestAttempt(server, college.student, paper, [0, 1, null]);
  expect((await listMistakes(college.student)).items).toEqual([]);
  await releaseSolutions(server, paper);
  expect((await listMistakes(college.student)).items).toMatchObject([
    { questionId: paper.questionIds[1], wrongCount: 1 },
  ]);
});

test('wrong answers from a test and from practice add up', async ({ server, college }) => {
  const topic = await createPracticeMistake(server, college);
  const paper = await publishTopicTest(server, college, topic, { solutions: 'afterSubmit' });
  await completeTestAttempt(server, college.student, paper, [1]);
  expect((await listMistakes(college.student)).items).toMatchObject([{ wrongCount: 2 }]);
});

test('concurrent first reads after a test all list its mistakes', async ({ server, college }) => {
  const paper = await publishTestPaper(server, college);
  await completeTestAttempt(server, college.student, paper, [1, 1, 1]);
  await releaseSolutions(server, paper);
  const replies = await Promise.all([1, 2, 3].map(() => listMistakes(college.student)));
  expect(replies.map(reply => reply.items.length)).toEqual([3, 3, 3]);
});

test('an answer that a key correction accepts stops being a mistake', async ({
  server,
  college,
}) => {
  const topic = await createPracticeTopic(server, college.teacher, 1);
  const { id, ...source } = topic.questions[0];
  const paper = await publishTopicTest(server, college, topic);
  await completeTestAttempt(server, college.student, paper, [1]);
  await releaseSolutions(server, paper);
  expect((await listMistakes(college.student)).items).toHaveLength(1);

  await college.teacher.call(correctionRoutes.createCorrection, {
    params: { id: paper.id },
    input: { questionId: id, accepted: [1], reason: 'The key was wrong.' },
  });
  const input = { ...source, answer: 1 };
  await college.teacher.call(questionRoutes.updateQuestion, { params: { id }, input });
  expect((await listMistakes(college.student)).items).toEqual([]);
});

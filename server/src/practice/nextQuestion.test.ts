import { randomUUID } from 'node:crypto';
import { practiceRoutes } from '@ankpath/core/contract/practice';
import { QUESTION_MODES } from '@ankpath/core/contract/questions';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  answerPracticeQuestions,
  createPracticeTopic,
  fetchNextQuestion,
  publishTopicTest,
  repeatResult,
  runPracticeSession,
  startPractice,
} from '@ankpath/dev/testing/practice';
import { releaseSolutions, completeTestAttempt } from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';

const getQuestionIds = answers => answers.map(answer => answer.question.id);

describe('difficulty', () => {
  test.for([
    ['rises to 3 after three correct answers', '1222234', 'CCCC', '2223'],
    ['falls to 1 after two wrong answers, and stays there', '1112223', 'WWWWW', '22111'],
    ['stays at 5', '22233344445555', 'CCCCCCCCCCCCC', '2223334445555'],
    ['takes the nearest level when the level is empty', '45', 'C', '4'],
    ['takes the lower of two equally near levels', '13', 'C', '1'],
  ])('%s', async ([, bankDifficulties, letters, expected], { server, college }) => {
    const fieldsList = [...bankDifficulties].map(digit => ({ difficulty: Number(digit) }));
    const topic = await createPracticeTopic(server, college.teacher, fieldsList);
    const results = [...letters].map(letter => letter === 'C');
    const answers = await runPracticeSession(server, college.student, topic, results);
    expect(answers.map(answer => answer.question.difficulty).join('')).toBe(expected);
  });

  test('starts at 2 again in a new session', async ({ server, college }) => {
    const topic = await createPracticeTopic(server, college.teacher, 3);
    await runPracticeSession(server, college.student, topic, repeatResult(true, 3));
    const session = await startPractice(college.student, topic);
    expect((await fetchNextQuestion(college.student, session)).level).toBe(2);
  });
});

test('serves the same question until it is answered, even if a better one is added', async ({
  server,
  college,
}) => {
  const { chapterId } = await createPracticeTopic(server, college.teacher, [{ difficulty: 5 }]);
  const session = await startPractice(college.student, { chapterId });
  const first = await fetchNextQuestion(college.student, session);
  await createPracticeTopic(server, college.teacher, [{ difficulty: 2 }], { chapterId });
  expect(await fetchNextQuestion(college.student, session)).toEqual(first);
});

test('repeats no question within a session, and ends with null', async ({ server, college }) => {
  const topic = await createPracticeTopic(server, college.teacher, 4);
  const session = await startPractice(college.student, topic);
  const results = repeatResult(false, 4);
  const answers = await answerPracticeQuestions(server, college.student, session, results);
  expect(new Set(getQuestionIds(answers)).size).toBe(4);
  expect((await fetchNextQuestion(college.student, session)).question).toBeNull();
});

test('serves unseen, then last answered wrong, then longest unseen', async ({
  server,
  college,
}) => {
  const topic = await createPracticeTopic(server, college.teacher, 4);
  const seenIds = [];
  for (const isCorrect of [true, true, false]) {
    const [answer] = await runPracticeSession(server, college.student, topic, [isCorrect]);
    seenIds.push(answer.question.id);
    server.clock.advanceTime(MINUTE_MS);
  }
  const [oldestId, newerId, wrongId] = seenIds;
  const unseen = topic.questions.find(question => !seenIds.includes(question.id));

  const answers = await runPracticeSession(server, college.student, topic, repeatResult(true, 4));
  expect(getQuestionIds(answers)).toEqual([unseen.id, wrongId, oldestId, newerId]);
});

test('counts test questions as seen only if they were opened', async ({ server, college }) => {
  const topic = await createPracticeTopic(server, college.teacher, 3);
  const paper = await publishTopicTest(server, college, topic);
  await completeTestAttempt(server, college.student, paper, [0, 1, undefined]);
  await releaseSolutions(server, paper);
  const answers = await runPracticeSession(server, college.student, topic, repeatResult(true, 3));
  expect(getQuestionIds(answers)).toEqual(paper.questionIds.toReversed());
});

test.for([
  ['standard', ['standard']],
  ['speed', ['standard']],
  ['ncert', ['ncert']],
  ['mhtcet', ['mhtcet']],
  ['foundation', ['foundation']],
  ['mixed', QUESTION_MODES],
] as const)('mode %s serves the questions of %j', async ([mode, modes], { server, college }) => {
  const fieldsList = QUESTION_MODES.map(questionMode => ({ mode: questionMode }));
  const topic = await createPracticeTopic(server, college.teacher, fieldsList);
  const expectedIds = topic.questions.filter(item => modes.includes(item.mode)).map(({ id }) => id);
  const session = await startPractice(college.student, { ...topic, mode });
  const results = repeatResult(true, modes.length);
  const answers = await answerPracticeQuestions(server, college.student, session, results);
  expect(getQuestionIds(answers).toSorted()).toEqual(expectedIds.toSorted());
  expect((await fetchNextQuestion(college.student, session)).question).toBeNull();
});

test("a topic's session leaves out the chapter's other topics", async ({ server, college }) => {
  const { chapterId } = await createPracticeTopic(server, college.teacher, 1);
  const emptyTopic = await createPracticeTopic(server, college.teacher, 0, { chapterId });
  const session = await startPractice(college.student, emptyTopic);
  expect((await fetchNextQuestion(college.student, session)).question).toBeNull();
});

describe('a session is refused', () => {
  const requestSession = (student, input) =>
    student.callExpectingError(practiceRoutes.createSession, {
      input: { mode: 'standard', ...input },
    });

  test('without a chapter', async ({ college }) => {
    expect(await requestSession(college.student, {})).toMatchObject({ field: 'chapterId' });
  });

  test('for an unknown chapter', async ({ college }) => {
    expect((await requestSession(college.student, { chapterId: randomUUID() })).status).toBe(404);
  });

  test('for a topic of another chapter', async ({ server, college }) => {
    const { chapterId } = await createPracticeTopic(server, college.teacher, 0);
    const { topicId } = await createPracticeTopic(server, college.teacher, 0);
    const error = await requestSession(college.student, { chapterId, topicId });
    expect(error).toMatchObject({ status: 400, field: 'topicId' });
  });
});

import { practiceRoutes } from '@ankpath/core/contract/practice';
import { questionRoutes } from '@ankpath/core/contract/questions';
import { statRoutes } from '@ankpath/core/contract/stats';
import { toPlainText } from '@ankpath/core/rules/richText';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  createPracticeTopic,
  fetchNextQuestion,
  startPractice,
} from '@ankpath/dev/testing/practice';
import { describe, expect } from 'vitest';

async function serveQuestion({ server, college }, { mode = 'standard', type = 'single' } = {}) {
  const { student, teacher } = college;
  const topic = await createPracticeTopic(server, teacher, [{ type }]);
  const session = await startPractice(student, { ...topic, mode });
  const { question } = await fetchNextQuestion(student, session);
  const buildArguments = (value, timeSec = 30) => ({
    input: { sessionId: session.id, questionId: question.id, value, timeSec },
  });
  return {
    session,
    source: topic.questions[0],
    submitAnswer: (value, timeSec?) =>
      student.call(practiceRoutes.submitAnswer, buildArguments(value, timeSec)),
    submitExpectingError: value =>
      student.callExpectingError(practiceRoutes.submitAnswer, buildArguments(value)),
  };
}

test.for([
  ['single', 0, true],
  ['single', 1, false],
  ['multi', [2, 0], true],
  ['multi', [0], false],
  ['numeric', '2.50', true],
  ['numeric', '0', false],
] as const)(
  'a %s answer of %j is correct: %s',
  async ([type, value, expected], { server, college }) => {
    const { submitAnswer } = await serveQuestion({ server, college }, { type });
    expect((await submitAnswer(value)).correct).toBe(expected);
  },
);

test('the feedback holds the key and the solution', async ({ server, college }) => {
  const { submitAnswer, source } = await serveQuestion({ server, college });
  const feedback = await submitAnswer(1);
  expect(feedback.answer).toBe(source.answer);
  expect(toPlainText(feedback.solution)).toBe(source.solution);
});

test('concurrent repeats of an answer count once', async ({ server, college }) => {
  const { submitAnswer } = await serveQuestion({ server, college });
  const replies = await Promise.all([submitAnswer(0), submitAnswer(0), submitAnswer(0)]);
  expect(replies.map(reply => reply.level)).toEqual([2, 2, 2]);
  const { items } = await college.student.call(statRoutes.getTopicStats);
  expect(items).toMatchObject([{ attempted: 1, correct: 1 }]);
});

test('a second answer does not replace the first', async ({ server, college }) => {
  const { submitAnswer } = await serveQuestion({ server, college });
  const first = await submitAnswer(1);
  expect(await submitAnswer(0)).toEqual(first);
});

test('a skip is not an attempt', async ({ server, college }) => {
  const { submitAnswer } = await serveQuestion({ server, college });
  expect(await submitAnswer(null)).toMatchObject({ outcome: 'blank', topicStat: { attempted: 0 } });
});

test.for([[4], ['0'], [[0]], [{}]])(
  'the value %j is refused for a single-answer question, which stays open',
  async ([value], { server, college }) => {
    const { submitAnswer, submitExpectingError } = await serveQuestion({ server, college });
    expect(await submitExpectingError(value)).toMatchObject({ status: 400, field: 'value' });
    expect((await submitAnswer(0)).correct).toBe(true);
  },
);

test.for([12.5, 1e12])('a timeSec of %d is accepted', async (timeSec, { server, college }) => {
  const { submitAnswer } = await serveQuestion({ server, college });
  expect((await submitAnswer(0, timeSec)).correct).toBe(true);
});

test('a question edited after it was served is marked only once served again', async ({
  server,
  college,
}) => {
  const served = await serveQuestion({ server, college });
  const { id, ...source } = served.source;
  await college.teacher.call(questionRoutes.updateQuestion, {
    params: { id },
    input: { ...source, options: source.options.toReversed(), answer: 3 },
  });
  expect((await served.submitExpectingError(0)).code).toBe('question_withdrawn');
  await fetchNextQuestion(college.student, served.session);
  expect((await served.submitAnswer(3)).correct).toBe(true);
});

describe('speed drill', () => {
  test.for([
    ['JEE', 144],
    ['NEET', 60],
    ['MHTCET', 72],
    ['Foundation', 90],
  ] as const)('allows a %s student %i seconds', async ([stream, expected], { server, college }) => {
    const topic = await createPracticeTopic(server, college.teacher, 0);
    const student = await college.addStudent({ stream });
    expect((await startPractice(student, { ...topic, mode: 'speed' })).timeLimitSec).toBe(expected);
  });

  test('records a timeout as a wrong answer', async ({ server, college }) => {
    const { submitAnswer } = await serveQuestion({ server, college }, { mode: 'speed' });
    expect(await submitAnswer(null, 144)).toMatchObject({
      correct: false,
      topicStat: { attempted: 1, recentWrongCount: 1 },
    });
  });
});

import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { practiceRoutes } from '@ankpath/core/contract/practice';
import { questionRoutes } from '@ankpath/core/contract/questions';
import { statRoutes } from '@ankpath/core/contract/stats';
import { DAY_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  answerPracticeQuestions,
  createPracticeTopic,
  fetchNextQuestion,
  publishTopicTest,
  startPractice,
} from '@ankpath/dev/testing/practice';
import { createTestQuestion } from '@ankpath/dev/testing/questions';
import {
  closeTest,
  getStamp,
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
} from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';

const ALL_PATHS = [
  'answer to a served question',
  'repeated answer',
  'served question',
  'new session',
  'due mistakes',
  'single mistake',
  'mistake list',
  'due count',
  'availability',
];

/** Makes one open question a due mistake of the student, and serves it in a second session. */
async function prepareQuestion(server, college) {
  const { student } = college;
  const topic = await createPracticeTopic(server, college.teacher, 1);
  const questionId = topic.questions[0].id;
  const answeredSession = await startPractice(student, topic);
  await answerPracticeQuestions(server, student, answeredSession, [false]);
  server.clock.advanceTime(DAY_MS);
  const [sessionToAnswer, sessionToResume] = [
    await startPractice(student, topic),
    await startPractice(student, topic),
  ];
  await fetchNextQuestion(student, sessionToAnswer);
  await fetchNextQuestion(student, sessionToResume);

  const servesQuestion = async session => !!(await fetchNextQuestion(student, session)).question;
  async function sendsKey(session) {
    const input = { sessionId: session.id, questionId, value: null, timeSec: 5 };
    return (await student.sendRequest(practiceRoutes.submitAnswer, { input })).ok;
  }

  /** The paths by which the student can now reach the question or its key. */
  async function listOpenPaths() {
    const isOpenByPath = {
      'answer to a served question': await sendsKey(sessionToAnswer),
      'repeated answer': await sendsKey(answeredSession),
      'served question': await servesQuestion(sessionToResume),
      'new session': await servesQuestion(await startPractice(student, topic)),
      'due mistakes': await servesQuestion(await startPractice(student, { mode: 'mistakes' })),
      'single mistake': await servesQuestion(
        await startPractice(student, { mode: 'mistakes', questionId }),
      ),
      'mistake list': (await student.call(practiceRoutes.listMistakes)).items.length > 0,
      'due count': (await student.call(statRoutes.getOverview)).dueMistakeCount > 0,
      availability: (await student.call(practiceRoutes.getAvailability)).items.some(
        item => item.topicId === topic.topicId,
      ),
    };
    return Object.keys(isOpenByPath).filter(path => isOpenByPath[path]);
  }

  return { topic, questionId, listOpenPaths };
}

describe('every path to a question is closed', () => {
  test.for([
    ['kept for tests', { openForPractice: false }],
    ['left without a solution', { solution: '' }],
  ] as const)('once it is %s', async ([, changes], { server, college }) => {
    const { topic, listOpenPaths } = await prepareQuestion(server, college);
    const { id, ...source } = topic.questions[0];
    const input = { ...source, ...changes };
    await college.teacher.call(questionRoutes.updateQuestion, { params: { id }, input });
    expect(await listOpenPaths()).toEqual([]);
  });

  test.for(['college', 'national'] as const)(
    'once a %s test that starts next week is published with it',
    async (scope, { server, college }) => {
      const { topic, listOpenPaths } = await prepareQuestion(server, college);
      const window = { startAt: getStamp(server, 7 * DAY_MS), endAt: getStamp(server, 8 * DAY_MS) };
      await publishTopicTest(server, college, topic, { scope, ...window });
      expect(await listOpenPaths()).toEqual([]);
    },
  );

  test('until the last millisecond before its solutions are out', async ({ server, college }) => {
    const { topic, listOpenPaths } = await prepareQuestion(server, college);
    const paper = await publishTopicTest(server, college, topic);
    await completeTestAttempt(server, college.student, paper, [null]);
    await closeTest(server, paper);
    server.clock.setTime(new Date(Date.parse(paper.solutionsAt) - 1));
    expect(await listOpenPaths()).toEqual([]);
  });

  test('when only a classmate has submitted its homework', async ({ server, college }) => {
    const { topic, listOpenPaths } = await prepareQuestion(server, college);
    const paper = await publishTopicTest(server, college, topic, { solutions: 'afterSubmit' });
    await completeTestAttempt(server, await college.addStudent(), paper, [null]);
    expect(await listOpenPaths()).toEqual([]);
  });

  test('when one of two tests that hold it is released', async ({ server, college }) => {
    const { topic, listOpenPaths } = await prepareQuestion(server, college);
    const paper = await publishTopicTest(server, college, topic);
    await publishTopicTest(server, college, topic, { endAt: getStamp(server, DAY_MS) });
    await releaseSolutions(server, paper);
    expect(await listOpenPaths()).toEqual([]);
  });

  test('after a key correction', async ({ server, college }) => {
    const { topic, questionId, listOpenPaths } = await prepareQuestion(server, college);
    const paper = await publishTopicTest(server, college, topic);
    await releaseSolutions(server, paper);
    await college.teacher.call(correctionRoutes.createCorrection, {
      params: { id: paper.id },
      input: { questionId, accepted: [1], reason: 'The key was wrong.' },
    });
    expect(await listOpenPaths()).toEqual([]);
  });
});

describe('every path to a question is open', () => {
  test("once its test's solutions are out", async ({ server, college }) => {
    const { topic, listOpenPaths } = await prepareQuestion(server, college);
    await releaseSolutions(server, await publishTopicTest(server, college, topic));
    expect(await listOpenPaths()).toEqual(ALL_PATHS);
  });

  test('once the student has submitted its homework', async ({ server, college }) => {
    const { topic, listOpenPaths } = await prepareQuestion(server, college);
    const paper = await publishTopicTest(server, college, topic, { solutions: 'afterSubmit' });
    await completeTestAttempt(server, college.student, paper, [null]);
    expect(await listOpenPaths()).toEqual(ALL_PATHS);
  });

  test("while only another batch's test holds it", async ({ server, college }) => {
    const { topic, listOpenPaths } = await prepareQuestion(server, college);
    const { teacher: author, batch } = college.other;
    await publishTopicTest(server, college, topic, { author, batchIds: [batch.id] });
    expect(await listOpenPaths()).toEqual(ALL_PATHS);
  });
});

test('a served question has no field for its key or solution', async ({ server, college }) => {
  const topic = await createPracticeTopic(server, college.teacher, [{ solution: 'It is $x^2$.' }]);
  const session = await startPractice(college.student, topic);
  const reply = await fetchNextQuestion(college.student, session);
  const expectedFields = ['id', 'type', 'stem', 'options', 'difficulty', 'topicId'];
  expect(Object.keys(reply.question)).toEqual(expectedFields);
  expect(reply.glyphs).toEqual({});
});

test.for([true, false])(
  'a question that was not served is not marked (openForPractice: %s)',
  async (openForPractice, { server, college }) => {
    const fieldsList = [{}, { difficulty: 5, openForPractice }];
    const topic = await createPracticeTopic(server, college.teacher, fieldsList);
    const session = await startPractice(college.student, topic);
    await fetchNextQuestion(college.student, session);
    const error = await college.student.callExpectingError(practiceRoutes.submitAnswer, {
      input: { sessionId: session.id, questionId: topic.questions[1].id, value: 0, timeSec: 5 },
    });
    expect(error).toMatchObject({ status: 409, code: 'question_not_served' });
  },
);

test("a session for one mistake serves nothing for another student's mistake", async ({
  server,
  college,
}) => {
  const { questionId } = await prepareQuestion(server, college);
  const { student } = college.other;
  const session = await startPractice(student, { mode: 'mistakes', questionId });
  expect((await fetchNextQuestion(student, session)).question).toBeNull();
});

test("no path is open while another author's copy is in a published test", async ({
  server,
  college,
}) => {
  const { topic, listOpenPaths } = await prepareQuestion(server, college);
  const { stem, options } = topic.questions[0];
  const copy = await createTestQuestion(server, college.admin, { stem, options });
  await publishTestPaper(server, college, { questionIds: [copy.id] });
  expect(await listOpenPaths()).toEqual([]);
});

import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { questionRoutes } from '@ankpath/core/contract/questions';
import { testRoutes } from '@ankpath/core/contract/tests';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import { createTestQuestion, createTestSyllabus } from '@ankpath/dev/testing/questions';
import { createTestSeries } from '@ankpath/dev/testing/series';
import { startAttemptClient } from '@ankpath/dev/testing/attemptClient';
import {
  buildTestInput,
  closeTest,
  createDraftPaper,
  getStamp,
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
} from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';
import { isQuestionWithheld } from './audience';

const toParams = ({ id }) => ({ params: { id } });

async function listTestIds(user, input, papers) {
  const { items } = await user.call(testRoutes.listTests, { input });
  // Nationwide tests of earlier test cases are in every student's list.
  return items.map(item => item.id).filter(id => papers.some(paper => paper.id === id));
}

describe('publishing', () => {
  test('shows the test to its batch only', async ({ server, college }) => {
    const input = await buildTestInput(server, college);
    const paper = await college.teacher.call(testRoutes.createTest, { input });
    const query = { view: 'college' };
    expect(await listTestIds(college.student, query, [paper])).toEqual([]);

    await college.teacher.call(testRoutes.publishTest, toParams(paper));
    expect(await listTestIds(college.student, query, [paper])).toEqual([paper.id]);
    expect(await listTestIds(college.other.student, query, [paper])).toEqual([]);
  });

  test.for([
    ['questionIds', { questionIds: [] }],
    ['batchIds', { batchIds: [] }],
    ['endAt', { startAt: '2099-01-01T00:00:00.000Z', endAt: '2099-01-01T00:00:00.000Z' }],
    ['endAt', { startAt: '2020-01-01T00:00:00.000Z', endAt: '2020-01-02T00:00:00.000Z' }],
    ['correctMarks', { correctMarks: 0 }],
    ['wrongMarks', { wrongMarks: 4 }],
  ])('is refused for %s in %j', async ([field, fields], { server, college }) => {
    const draft = await createDraftPaper(server, college, fields);
    const error = await college.teacher.callExpectingError(testRoutes.publishTest, toParams(draft));
    expect(error).toMatchObject({ status: 400, field });
  });

  test('twice at once publishes one paper', async ({ server, college }) => {
    const draft = await createDraftPaper(server, college);
    const publishDraft = () => college.teacher.call(testRoutes.publishTest, toParams(draft));
    const [first, second] = await Promise.all([publishDraft(), publishDraft()]);
    expect(second).toEqual({ ...first, status: 'published' });
  });

  test('groups the questions into one section per subject', async ({ server, college }) => {
    const { chemistry } = await createTestSyllabus(server);
    const chemistryFields = { topicId: chemistry.chapters[0].topics[0].id };
    const draft = await createDraftPaper(server, college, { questions: [{}, chemistryFields, {}] });
    const paper = await college.teacher.call(testRoutes.publishTest, toParams(draft));
    expect(paper.questionIds).toEqual([0, 2, 1].map(index => draft.questionIds[index]));
    expect(paper.sections).toMatchObject([
      { name: 'Physics', questionCount: 2 },
      { name: 'Chemistry', questionCount: 1 },
    ]);
  });

  test('freezes the text and the key against edits in the bank', async ({ server, college }) => {
    const question = await createTestQuestion(server, college.teacher, { stem: 'Original' });
    const paper = await publishTestPaper(server, college, { questionIds: [question.id] });
    const input = { ...question, stem: 'Edited', answer: 1 };
    await college.teacher.call(questionRoutes.updateQuestion, { ...toParams(question), input });

    const attempt = await completeTestAttempt(server, college.student, paper, [0]);
    const { questions } = await college.student.call(attemptRoutes.getPaper, toParams(attempt));
    expect(JSON.stringify(questions[0].stem)).toContain('Original');
    expect(attempt.score).toBe(4);
  });
});

describe('drafts', () => {
  test.for([
    ['correctMarks', { correctMarks: 1.005 }],
    ['solutions', { scope: 'national', solutions: 'afterSubmit' }],
    ['seriesId', { scope: 'national', seriesId: crypto.randomUUID() }],
    ['questionIds', { questionIds: [crypto.randomUUID()] }],
    ['startAt', { startAt: '0000-01-01T00:00:00.000Z' }],
  ])('refuse an invalid %s', async ([field, fields], { server, college }) => {
    const input = await buildTestInput(server, college, fields);
    const error = await college.headOffice.callExpectingError(testRoutes.createTest, { input });
    expect(error).toMatchObject({ status: 400, field });
  });

  test('keep marks with two decimals', async ({ server, college }) => {
    const marking = { correctMarks: 1.15, wrongMarks: -0.29 };
    const input = await buildTestInput(server, college, marking);
    const draft = await college.teacher.call(testRoutes.createTest, { input });
    expect(draft).toMatchObject({ ...marking, maxScore: 3.45, status: 'draft' });
  });

  test("cannot hold another campus's kept question", async ({ server, college }) => {
    const question = await createTestQuestion(server, college.other.teacher);
    const input = await buildTestInput(server, college, {
      scope: 'national',
      questionIds: [question.id],
    });
    const error = await college.admin.callExpectingError(testRoutes.createTest, { input });
    expect(error.field).toBe('questionIds');
  });

  test('do not preview a question that a nationwide paper took', async ({ server, college }) => {
    const { id } = await createTestQuestion(server, college.admin);
    const draft = await createDraftPaper(server, college, { questionIds: [id] });
    const preview = await college.teacher.call(testRoutes.previewTest, toParams(draft));
    expect(preview.questions).toMatchObject([{ id, accepted: [0] }]);

    await publishTestPaper(server, college, { scope: 'national', questionIds: [id] });
    const error = await college.teacher.callExpectingError(testRoutes.previewTest, toParams(draft));
    expect(error.field).toBe('questionIds');
  });
});

describe('a published test', () => {
  test('cannot be edited', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    const args = { ...toParams(paper), input: paper };
    const error = await college.teacher.callExpectingError(testRoutes.updateTest, args);
    expect(error.code).toBe('test_published');
  });

  test('can be deleted before it starts', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, { startAt: getStamp(server, 1) });
    await college.teacher.call(testRoutes.deleteTest, toParams(paper));
    expect(await listTestIds(college.student, {}, [paper])).toEqual([]);
  });

  test('cannot be deleted once it starts', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    const error = await college.teacher.callExpectingError(testRoutes.deleteTest, toParams(paper));
    expect(error.code).toBe('test_started');
  });

  test('is copied into a new draft', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    const copy = await college.teacher.call(testRoutes.copyTest, toParams(paper));
    expect(copy).toEqual({ ...paper, id: copy.id, status: 'draft', sections: [] });
  });

  test('reads as closed at its end without a job', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    server.clock.setTime(paper.endAt);
    expect((await college.teacher.call(testRoutes.getTest, toParams(paper))).status).toBe('closed');
  });
});

describe('a nationwide paper', () => {
  test('is hidden from other staff until its solutions are out', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, { scope: 'national' });
    const getPaperTest = () => college.admin.call(testRoutes.getTest, toParams(paper));
    await closeTest(server, paper);
    expect(await getPaperTest()).toMatchObject({ canReadPaper: false, questionIds: [] });

    await releaseSolutions(server, paper);
    expect(await getPaperTest()).toMatchObject({
      canManage: false,
      questionIds: paper.questionIds,
    });
  });

  test("becomes a college draft in a teacher's copy", async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, { scope: 'national' });
    await releaseSolutions(server, paper);
    const copy = await college.teacher.call(testRoutes.copyTest, toParams(paper));
    expect(copy).toMatchObject({ scope: 'college', questionIds: paper.questionIds });
  });
});

describe("a student's list", () => {
  test('has finished and missed tests under Completed only', async ({ server, college }) => {
    const missed = await publishTestPaper(server, college, { endAt: getStamp(server, HOUR_MS) });
    const finished = await publishTestPaper(server, college);
    const open = await publishTestPaper(server, college);
    const papers = [missed, finished, open];
    await completeTestAttempt(server, college.student, finished, [0]);
    server.clock.setTime(missed.endAt);

    expect(await listTestIds(college.student, { view: 'college' }, papers)).toEqual([open.id]);
    expect(await listTestIds(college.student, { view: 'completed' }, papers)).toEqual([
      finished.id,
      missed.id,
    ]);
  });

  test("has another stream's series under Nationwide only", async ({ server, college }) => {
    const series = await createTestSeries(server, { stream: 'NEET' });
    const paper = await publishTestPaper(server, college, {
      scope: 'national',
      seriesId: series.id,
    });
    const listView = view => listTestIds(college.student, { view }, [paper]);
    expect(await listView('national')).toEqual([paper.id]);
    expect(await listView('upcoming')).toEqual([]);

    server.clock.setTime(paper.endAt);
    expect(await listView('completed')).toEqual([]);
  });

  test("has another stream's test after the student's own, even if it starts sooner", async ({
    server,
    college,
  }) => {
    const publishMock = async (stream, startOffsetMs) =>
      publishTestPaper(server, college, {
        scope: 'national',
        seriesId: (await createTestSeries(server, { stream })).id,
        startAt: getStamp(server, startOffsetMs),
      });
    const papers = [await publishMock('JEE', MINUTE_MS), await publishMock('NEET', 0)];

    const testIds = await listTestIds(college.student, { view: 'national' }, papers);

    expect(testIds).toEqual(papers.map(({ id }) => id));
  });

  test('shows an attempt past its deadline as scored without a job', async ({
    server,
    college,
  }) => {
    const paper = await publishTestPaper(server, college);
    const attemptClient = await startAttemptClient(server, college.student, paper);
    await attemptClient.saveAnswers([0]);
    server.clock.setTime(attemptClient.attempt.deadline);
    const input = { view: 'completed', scope: 'college' };
    const { items } = await college.student.call(testRoutes.listTests, { input });
    expect(items).toMatchObject([{ attempt: { status: 'autoSubmitted', score: 4, rank: null } }]);
  });

  test('keeps an attempted test after the student leaves the batch', async ({
    server,
    college,
  }) => {
    const paper = await publishTestPaper(server, college);
    await completeTestAttempt(server, college.student, paper, [0]);
    const { db } = server.context;
    await db.deleteFrom('batchMembers').where('userId', '=', college.student.id).execute();
    expect(await listTestIds(college.student, {}, [paper])).toEqual([paper.id]);
  });
});

describe('a kept question', () => {
  async function isOpenForPractice(college, paper) {
    const params = { id: paper.questionIds[0] };
    return (await college.teacher.call(questionRoutes.getQuestion, { params })).openForPractice;
  }

  test('opens for practice when its test releases solutions', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    await closeTest(server, paper);
    expect(await isOpenForPractice(college, paper)).toBe(false);
    await releaseSolutions(server, paper);
    expect(await isOpenForPractice(college, paper)).toBe(true);
  });

  test('stays kept until a later test releases it too', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    const laterFields = { questionIds: paper.questionIds, endAt: getStamp(server, DAY_MS) };
    const laterPaper = await publishTestPaper(server, college, laterFields);
    await releaseSolutions(server, paper);
    expect(await isOpenForPractice(college, paper)).toBe(false);
    await releaseSolutions(server, laterPaper);
    expect(await isOpenForPractice(college, paper)).toBe(true);
  });

  test('stays kept until the draft that holds it is deleted', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    const draft = await createDraftPaper(server, college, { questionIds: paper.questionIds });
    await releaseSolutions(server, paper);
    expect(await isOpenForPractice(college, paper)).toBe(false);
    await college.teacher.call(testRoutes.deleteTest, toParams(draft));
    expect(await isOpenForPractice(college, paper)).toBe(true);
  });
});

describe('isQuestionWithheld', () => {
  async function isWithheldFrom(server, student, paper) {
    const { isWithheld } = await server.context.db
      .selectFrom('questions')
      .select(isQuestionWithheld('questions.id', student.id, server.clock.now()).as('isWithheld'))
      .where('id', '=', paper.questionIds[0])
      .executeTakeFirstOrThrow();
    return isWithheld;
  }

  test('holds for the audience from publishing until solutions', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, { startAt: getStamp(server, HOUR_MS) });
    expect(await isWithheldFrom(server, college.student, paper)).toBe(true);
    expect(await isWithheldFrom(server, college.other.student, paper)).toBe(false);
    server.clock.setTime(paper.endAt);
    expect(await isWithheldFrom(server, college.student, paper)).toBe(true);
    server.clock.setTime(paper.solutionsAt);
    expect(await isWithheldFrom(server, college.student, paper)).toBe(false);
  });

  test('ends for homework only for the student who submitted', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, { solutions: 'afterSubmit' });
    await completeTestAttempt(server, college.student, paper, []);
    expect(await isWithheldFrom(server, college.student, paper)).toBe(false);
    expect(await isWithheldFrom(server, await college.addStudent(), paper)).toBe(true);
  });
});

import { paperRoutes } from '@ankpath/core/contract/papers';
import { test as baseTest } from '@ankpath/dev/testing/fixtures';
import { createTestQuestions, createTestSyllabus } from '@ankpath/dev/testing/questions';
import { createDraftPaper, publishTestPaper, releaseSolutions } from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';

// Questions are kept for tests, so each test's teacher can read only that test's questions.
const test = baseTest.extend({
  physics: async ({ server }, use) => use((await createTestSyllabus(server)).physics),
  addQuestions: ({ server, college }, use) =>
    use(async (countOrFieldsList, author = college.teacher) => {
      const questions = await createTestQuestions(server, author, countOrFieldsList);
      return questions.map(question => question.id);
    }),
});

const buildFillInput = (physics, count, fields = {}) => ({
  quotas: [{ subjectId: physics.id, type: 'single', count }],
  chapterIds: physics.chapters.map(chapter => chapter.id),
  modes: ['standard'],
  difficultyMix: { easy: 100, medium: 0, hard: 0 },
  questionIds: [],
  ...fields,
});

const fillPaper = (user, ...args) =>
  user.call(paperRoutes.fillPaper, { input: buildFillInput(...args) });

const flagQuestion = (server, id) =>
  server.context.db
    .updateTable('questions')
    .set({ needsEdit: true })
    .where('id', '=', id)
    .execute();

describe('fill', () => {
  test('takes only the chosen chapters and modes', async ({ college, physics, addQuestions }) => {
    const [rotation, optics] = physics.chapters;
    const [expectedId] = await addQuestions([
      {},
      { mode: 'foundation' },
      { topicId: optics.topics[0].id },
    ]);
    const reply = await fillPaper(college.teacher, physics, 3, { chapterIds: [rotation.id] });
    expect(reply.addedQuestionIds).toEqual([expectedId]);
  });

  test("skips another campus's questions", async ({ college, physics, addQuestions }) => {
    await addQuestions(1, college.other.teacher);
    expect((await fillPaper(college.teacher, physics, 1)).addedQuestionIds).toEqual([]);
  });

  test('skips a question that needs an edit', async ({
    server,
    college,
    physics,
    addQuestions,
  }) => {
    const [flaggedId, expectedId] = await addQuestions(2);
    await flagQuestion(server, flaggedId);
    expect((await fillPaper(college.teacher, physics, 2)).addedQuestionIds).toEqual([expectedId]);
  });

  test('prefers a question that no test holds', async ({
    server,
    college,
    physics,
    addQuestions,
  }) => {
    const [unusedId, ...questionIds] = await addQuestions(12);
    await publishTestPaper(server, college, { questionIds });
    expect((await fillPaper(college.teacher, physics, 1)).addedQuestionIds).toEqual([unusedId]);
  });

  test('covers a small chapter beside a large one', async ({ college, physics, addQuestions }) => {
    await addQuestions(30);
    const [opticsId] = await addQuestions([{ topicId: physics.chapters[1].topics[0].id }]);
    expect((await fillPaper(college.teacher, physics, 2)).addedQuestionIds).toContain(opticsId);
  });

  test('only completes the questions already chosen', async ({
    college,
    physics,
    addQuestions,
  }) => {
    const [expectedId, ...questionIds] = await addQuestions(3);
    expect(await fillPaper(college.teacher, physics, 3, { questionIds })).toEqual({
      addedQuestionIds: [expectedId],
      reusedCount: 0,
      shortages: [],
    });
  });

  test('says what the bank lacks', async ({ college, physics, addQuestions }) => {
    await addQuestions(3);
    const difficultyMix = { easy: 40, medium: 40, hard: 20 };
    const { shortages } = await fillPaper(college.teacher, physics, 5, { difficultyMix });
    expect(shortages).toEqual([
      {
        subjectId: physics.id,
        type: 'single',
        count: 5,
        missingCount: 2,
        missingByBand: { easy: 0, medium: 2, hard: 1 },
      },
    ]);
  });

  test('refuses a mix that does not add up to 100', async ({ college, physics }) => {
    const input = buildFillInput(physics, 5, { difficultyMix: { easy: 50, medium: 30, hard: 30 } });
    const error = await college.teacher.callExpectingError(paperRoutes.fillPaper, { input });
    expect(error.message).toBe('Easy, medium and hard must add up to 100%.');
  });

  test('refuses more questions than a test can have', async ({ college, physics }) => {
    const quotas = ['single', 'numeric'].map(type => ({ subjectId: physics.id, type, count: 300 }));
    const input = buildFillInput(physics, 0, { quotas });
    const error = await college.teacher.callExpectingError(paperRoutes.fillPaper, { input });
    expect(error.message).toBe('A test can have at most 500 questions.');
  });
});

describe('swap', () => {
  async function swapFirstQuestion(user, questionIds, rejectedIds = []) {
    const input = { questionId: questionIds[0], questionIds, rejectedIds };
    return (await user.call(paperRoutes.swapQuestion, { input })).questionId;
  }

  test('offers the same type at the nearest difficulty', async ({ college, addQuestions }) => {
    const [questionId, expectedId] = await addQuestions([
      { difficulty: 5 },
      { difficulty: 4 },
      { difficulty: 1 },
      { difficulty: 5, type: 'numeric' },
    ]);
    expect(await swapFirstQuestion(college.teacher, [questionId])).toBe(expectedId);
  });

  test('offers a question that was swapped out only last', async ({ college, addQuestions }) => {
    const [questionId, rejectedId, expectedId] = await addQuestions([{}, {}, { difficulty: 5 }]);
    expect(await swapFirstQuestion(college.teacher, [questionId], [rejectedId])).toBe(expectedId);
  });

  test("falls back to the paper's other chapters", async ({ college, physics, addQuestions }) => {
    const optics = { topicId: physics.chapters[1].topics[0].id };
    const [expectedId, ...questionIds] = await addQuestions([optics, {}, optics]);
    expect(await swapFirstQuestion(college.teacher, questionIds)).toBe(expectedId);
  });

  test('is refused when only a flagged question or a new chapter is left', async ({
    server,
    college,
    physics,
    addQuestions,
  }) => {
    const optics = { topicId: physics.chapters[1].topics[0].id };
    const [questionId, flaggedId] = await addQuestions([{}, {}, optics]);
    await flagQuestion(server, flaggedId);
    const input = { questionId, questionIds: [questionId] };
    const error = await college.teacher.callExpectingError(paperRoutes.swapQuestion, { input });
    expect(error.code).toBe('no_replacement');
  });
});

describe('selected questions', () => {
  const listSelected = async (user, input) =>
    (await user.call(paperRoutes.listSelectedQuestions, { input })).items;

  test('keep their order and leave out unreadable ones', async ({ college, addQuestions }) => {
    const [firstId, secondId] = await addQuestions(2);
    const [hiddenId] = await addQuestions(1, college.other.teacher);
    const items = await listSelected(college.teacher, {
      questionIds: [secondId, hiddenId, firstId],
    });
    expect(items.map(item => item.id)).toEqual([secondId, firstId]);
  });

  test('do not count the draft itself as a use', async ({ server, college }) => {
    const { id: testId, questionIds } = await createDraftPaper(server, college, { questions: 1 });
    await publishTestPaper(server, college, { questionIds });
    expect(await listSelected(college.teacher, { questionIds, testId })).toMatchObject([
      { useCount: 1 },
    ]);
  });

  test('do not reveal a nationwide paper before its release', async ({
    server,
    college,
    addQuestions,
  }) => {
    const questionIds = await addQuestions(1);
    const paper = await publishTestPaper(server, college, { scope: 'national', questionIds });
    expect(await listSelected(college.teacher, { questionIds })).toMatchObject([{ useCount: 0 }]);
    await releaseSolutions(server, paper);
    expect(await listSelected(college.teacher, { questionIds })).toMatchObject([{ useCount: 1 }]);
  });
});

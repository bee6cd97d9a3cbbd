import { randomUUID } from 'node:crypto';
import { questionRoutes } from '@ankpath/core/contract/questions';
import { collectGlyphIds } from '@ankpath/core/rules/richText';
import { test } from '@ankpath/dev/testing/fixtures';
import { buildQuestionInput, createTestQuestion } from '@ankpath/dev/testing/questions';
import { describe, expect } from 'vitest';

const { createQuestion, updateQuestion, previewQuestion } = questionRoutes;

describe('POST /questions', () => {
  test('returns the record, kept for tests', async ({ server, college }) => {
    const input = await buildQuestionInput(server);
    const question = await college.teacher.call(createQuestion, { input });
    expect(question).toMatchObject({
      ...input,
      authorId: college.teacher.id,
      openForPractice: false,
    });
  });

  test('returns the glyphs that the question draws', async ({ server, college }) => {
    const input = await buildQuestionInput(server, { stem: 'Find $x$.', solution: '$y$' });
    const { documents, glyphs } = await college.teacher.call(createQuestion, { input });
    expect(Object.keys(glyphs)).toEqual(collectGlyphIds(documents));
    expect(Object.keys(glyphs)).toHaveLength(2);
  });

  test('accepts a numeric question with no options and no solution', async ({
    server,
    college,
  }) => {
    const fields = { type: 'numeric', options: undefined, solution: undefined };
    const input = await buildQuestionInput(server, fields);
    const question = await college.teacher.call(createQuestion, { input });
    expect(question).toMatchObject({ options: [], solution: '', hasSolution: false });
  });

  test('sorts a multi-answer key', async ({ server, college }) => {
    const input = await buildQuestionInput(server, { type: 'multi', answer: [3, 0] });
    expect((await college.teacher.call(createQuestion, { input })).answer).toEqual([0, 3]);
  });

  test.for([
    ['a key beyond the options', { answer: 4 }, 'answer'],
    ['a list as a single key', { answer: [1] }, 'answer'],
    ['an index as a multi key', { type: 'multi', answer: 1 }, 'answer'],
    ['an empty multi key', { type: 'multi', answer: [] }, 'answer'],
    ['an index as a numeric key', { type: 'numeric', answer: 2 }, 'answer'],
    ['a reversed range', { type: 'numeric', answer: [{ min: '10', max: '9' }] }, 'answer'],
    ['options on a numeric question', { type: 'numeric', options: ['1', '2'] }, 'options'],
    ['a blank option', { options: ['1', ' '] }, 'options.1'],
    ['broken TeX in an option', { options: ['1', '2', '$\\frac{1}$'] }, 'options.2'],
    ['difficulty 6', { difficulty: 6 }, 'difficulty'],
    ['an unknown topic', { topicId: randomUUID() }, 'topicId'],
  ])('refuses %s and names the field', async ([, fields, field], { server, college }) => {
    const input = await buildQuestionInput(server, fields);
    const error = await college.teacher.callExpectingError(createQuestion, { input });
    expect(error).toMatchObject({ status: 400, field });
  });
});

describe('PUT /questions/:id', () => {
  test('clears the needsEdit flag', async ({ server, college }) => {
    const { id, ...input } = await createTestQuestion(server, college.teacher);
    await server.context.db
      .updateTable('questions')
      .set({ needsEdit: true })
      .where('id', '=', id)
      .execute();
    const question = await college.teacher.call(updateQuestion, {
      params: { id },
      input: { ...input, answer: 2 },
    });
    expect(question).toMatchObject({ answer: 2, needsEdit: false });
  });

  test('keeps openForPractice when it is left out', async ({ server, college }) => {
    const { id } = await createTestQuestion(server, college.teacher, { openForPractice: true });
    const input = await buildQuestionInput(server);
    const question = await college.teacher.call(updateQuestion, { params: { id }, input });
    expect(question.openForPractice).toBe(true);
  });

  test('keeps the author when an admin edits', async ({ server, college }) => {
    const { id, ...input } = await createTestQuestion(server, college.teacher);
    const question = await college.admin.call(updateQuestion, { params: { id }, input });
    expect(question.authorId).toBe(college.teacher.id);
  });
});

test('a preview draws the valid parts and lists the faults by field', async ({ college }) => {
  const input = { stem: 'Find $x$.', options: ['', '$\\oops$'], solution: '' };
  const { documents, problems } = await college.teacher.call(previewQuestion, { input });
  expect(documents.stem[0].content[1].kind).toBe('formula');
  expect(problems).toEqual([{ field: 'options.1', message: expect.stringContaining('$\\oops$') }]);
});

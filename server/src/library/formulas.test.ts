import { randomUUID } from 'node:crypto';
import { libraryRoutes } from '@ankpath/core/contract/library';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  buildFormulaInput,
  createEmptyChapter,
  createTestFormula,
} from '@ankpath/dev/testing/library';
import { expect } from 'vitest';

async function listNames(user, input) {
  const { items } = await user.call(libraryRoutes.listFormulas, { input });
  return items.map(formula => formula.name);
}

async function createChapterWithFormulas(server, { teacher }) {
  const chapter = await createEmptyChapter(server);
  await createTestFormula(teacher, chapter.id, {
    name: 'Power',
    note: 'Follows from Joule’s law.',
  });
  await createTestFormula(teacher, chapter.id, {
    name: "Ohm's law",
    note: 'At constant temperature.',
  });
  return chapter;
}

test.for([
  ['', ['Power', "Ohm's law"]],
  ['POWER', ['Power']],
  ['temperature', ["Ohm's law"]],
  ['circuits ohm', ["Ohm's law"]],
  ['ohm’s', ["Ohm's law"]],
  ['joules', ['Power']],
  ['law', ["Ohm's law", 'Power']],
  ['%', []],
])('searching for "%s" finds %j', async ([search, expected], { server, college }) => {
  const { id: chapterId } = await createChapterWithFormulas(server, college);
  expect(await listNames(college.student, { chapterId, search })).toEqual(expected);
});

test("searching for a chapter's name finds its formulas", async ({ server, college }) => {
  const { name } = await createChapterWithFormulas(server, college);
  expect(await listNames(college.student, { search: name })).toEqual(['Power', "Ohm's law"]);
});

test('the library counts the formulas of each chapter', async ({ server, college }) => {
  const { id } = await createChapterWithFormulas(server, college);
  const { subjects } = await college.student.call(libraryRoutes.getLibrary);
  expect(subjects[0].chapters.find(chapter => chapter.id === id)).toMatchObject({
    formulaCount: 2,
    materialCount: 0,
  });
});

test('an edit is typeset again', async ({ server, college }) => {
  const chapter = await createEmptyChapter(server);
  const { id } = await createTestFormula(college.teacher, chapter.id, { expression: 'Plain text' });
  const input = buildFormulaInput(chapter.id, { expression: '$$P = VI$$' });
  const formula = await college.teacher.call(libraryRoutes.updateFormula, {
    params: { id },
    input,
  });
  expect(formula.expressionDocument).toMatchObject([{ kind: 'formula' }]);
});

test.for(['expression', 'note'])(
  'broken TeX in the %s is refused and quoted',
  async (field, { server, college }) => {
    const input = buildFormulaInput((await createEmptyChapter(server)).id, {
      [field]: '$\\frac{V}$',
    });
    expect(
      await college.teacher.callExpectingError(libraryRoutes.createFormula, { input }),
    ).toMatchObject({
      status: 400,
      field,
      message: expect.stringContaining('\\frac{V}'),
    });
  },
);

test('an unknown chapter is refused', async ({ college }) => {
  const input = buildFormulaInput(randomUUID());
  expect(
    await college.teacher.callExpectingError(libraryRoutes.createFormula, { input }),
  ).toMatchObject({ status: 404 });
});

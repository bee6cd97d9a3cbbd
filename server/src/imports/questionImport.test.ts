import { importRoutes } from '@ankpath/core/contract/imports';
import { questionRoutes } from '@ankpath/core/contract/questions';
import { test } from '@ankpath/dev/testing/fixtures';
import { completeImport, createCsvFile } from '@ankpath/dev/testing/imports';
import { createTestSyllabus } from '@ankpath/dev/testing/questions';
import Papa from 'papaparse';
import { describe, expect } from 'vitest';
import { applyImportJob } from './applyImport';
import { ROWS_PER_JOB_RUN } from './importRecords';

const VALID_CELLS = {
  Subject: 'physics',
  Chapter: 'Rotation',
  Topic: 'Rolling Motion',
  Type: 'Single',
  Question: 'Find $I$ for a ring,\nin SI units.',
  A: '$1$',
  B: '$2$',
  C: '$3$',
  D: '$4$',
  Answer: 'B',
  Solution: '$I = mR^2$',
  Difficulty: '3',
  Mode: 'MHT-CET',
};
const NUMERIC_CELLS = { Type: 'Numerical', A: '', B: '', C: '', D: '' };

const previewRow = (uploader, cells = {}) =>
  uploader.call(importRoutes.previewQuestions, {
    file: createCsvFile(Papa.unparse([{ ...VALID_CELLS, ...cells }])),
  });
const importRow = async (server, uploader) =>
  completeImport(server, uploader, (await previewRow(uploader)).id);

test.beforeEach(async ({ server }) => {
  await createTestSyllabus(server);
});

describe('preview', () => {
  test('returns each row as its create request', async ({ server, college }) => {
    const { topicId } = await createTestSyllabus(server);
    expect((await previewRow(college.teacher)).rows).toEqual([
      {
        type: 'single',
        stem: VALID_CELLS.Question,
        options: ['$1$', '$2$', '$3$', '$4$'],
        answer: 1,
        solution: '$I = mR^2$',
        topicId,
        difficulty: 3,
        mode: 'mhtcet',
      },
    ]);
  });

  test.for([
    ['b', {}, 1],
    ['(B)', {}, 1],
    ['A, C', { Type: 'multi' }, [0, 2]],
    ['1.15 to 1.25', NUMERIC_CELLS, [{ min: '1.15', max: '1.25' }]],
  ])('reads the key %s', async ([Answer, cells, expected], { college }) => {
    const { rows } = await previewRow(college.teacher, { ...cells, Answer });
    expect(rows[0].answer).toEqual(expected);
  });

  test.for([
    [{ ...NUMERIC_CELLS, Answer: '02-May' }, 'turned column Answer into the date "02-May"'],
    [{ A: '01/02/2027' }, 'turned column A into the date'],
    [{ Answer: 'A, C' }, 'must be one letter'],
    [{ D: '', Answer: 'D' }, 'an option that the question does not have'],
    [{ B: '' }, 'Option B is empty'],
    [{ Topic: 'Lenses' }, 'Rotation has no topic named "Lenses"'],
    [{ Question: 'Find $\\frac{1$.' }, '\\frac{1'],
    [{ Difficulty: 'hard' }, 'Difficulty must be a number'],
  ])('names the row and the cause for %o', async ([cells, message], { college }) => {
    const { problems } = await previewRow(college.teacher, cells);
    expect(problems).toEqual([{ row: 2, message: expect.stringContaining(message) }]);
  });

  test("reports a key that differs from the bank's", async ({ server, college }) => {
    await importRow(server, college.teacher);
    const { problems } = await previewRow(college.teacher, { Answer: 'C' });
    expect(problems[0].message).toContain('with another answer');
  });

  test("reveals nothing of another campus's kept question", async ({ server, college }) => {
    await importRow(server, college.other.teacher);
    expect(await previewRow(college.teacher, { Answer: 'C' })).toMatchObject({
      problems: [],
      newCount: 1,
    });
  });
});

describe('apply', () => {
  test("stores the uploader's questions, kept for tests", async ({ server, college }) => {
    await importRow(server, college.teacher);
    const { items } = await college.teacher.call(questionRoutes.listQuestions, { input: {} });
    expect(items).toMatchObject([{ authorId: college.teacher.id, openForPractice: false }]);
  });

  test('of two previews of one file makes no duplicates', async ({ server, college }) => {
    const { id } = await previewRow(college.teacher);
    await importRow(server, college.teacher);
    expect(await completeImport(server, college.teacher, id)).toMatchObject({
      createdCount: 0,
      skippedCount: 1,
    });
  });

  test('of many unprepared rows reports progress and stores nothing before its last run', async ({
    server,
    college,
  }) => {
    const { teacher } = college;
    const rows = Array.from({ length: ROWS_PER_JOB_RUN + 1 }, (_, index) => ({
      ...VALID_CELLS,
      ...NUMERIC_CELLS,
      Question: `Case ${index}`,
      Answer: '1',
      Solution: '',
    }));
    const { id } = await teacher.call(importRoutes.previewQuestions, {
      file: createCsvFile(Papa.unparse(rows)),
    });
    // As after a database crash, which empties this unlogged table.
    await server.context.db.deleteFrom('preparedImportRows').execute();
    await teacher.call(importRoutes.applyImport, { params: { id } });

    await applyImportJob.run(server.context, id);
    expect(await teacher.call(importRoutes.getImport, { params: { id } })).toMatchObject({
      status: 'applying',
      progressPercent: 99,
    });
    expect((await teacher.call(questionRoutes.listQuestions, { input: {} })).items).toEqual([]);

    expect((await completeImport(server, teacher, id)).createdCount).toBe(rows.length);
  });
});

import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { testResultRoutes } from '@ankpath/core/contract/testResults';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
} from '@ankpath/dev/testing/tests';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { exportRankList } from './rankListExport';

async function downloadRows(staff, { id }) {
  const response = await staff.sendRequest(testResultRoutes.exportRankList, {
    params: { id },
    input: {},
  });
  return Papa.parse(await response.text(), { header: true, skipEmptyLines: true }).data;
}

/** Five students, of whom three tie across the boundary of two-row batches. */
async function startSmallBatchExport(server, college) {
  const paper = await publishTestPaper(server, college);
  for (const values of [[0, 0], [0], [0], [0], [1]]) {
    await completeTestAttempt(server, await college.addStudent(), paper, values);
  }
  await releaseSolutions(server, paper);
  return { paper, ...(await exportRankList(server.context, college.teacher, paper.id, {}, 2)) };
}

test('exports a row of figures per student', async ({ server, college }) => {
  const paper = await publishTestPaper(server, college);
  await completeTestAttempt(server, college.student, paper, [1, 1]);
  await releaseSolutions(server, paper);

  expect(await downloadRows(college.teacher, paper)).toEqual([
    {
      Rank: '1',
      'Out of': '1',
      Percentile: '100',
      Name: 'Asha Patil',
      'College ID': college.student.collegeId,
      Campus: college.campus.name,
      Batch: 'JEE 2027 A',
      Score: '-2',
      Physics: '-2',
      Right: '0',
      Wrong: '2',
      Blank: '1',
      Minutes: '1',
      Submitted: 'By the student',
    },
  ]);
});

test('leaves ranks empty while they are pending', async ({ server, college }) => {
  const paper = await publishTestPaper(server, college);
  await completeTestAttempt(server, college.student, paper, [0]);

  expect(await downloadRows(college.teacher, paper)).toMatchObject([
    { 'Rank (pending)': '', Score: '4' },
  ]);
});

test('keeps a name that looks like a formula as text', async ({ server, college }) => {
  const paper = await publishTestPaper(server, college);
  await completeTestAttempt(server, await college.addStudent({ name: '=1+1' }), paper, [0]);

  expect(await downloadRows(college.teacher, paper)).toMatchObject([{ Name: "'=1+1" }]);
});

test("leaves out another campus's students for a campus admin", async ({ server, college }) => {
  const paper = await publishTestPaper(server, college, { scope: 'national' });
  await completeTestAttempt(server, college.student, paper, [0]);
  await completeTestAttempt(server, college.other.student, paper, [0]);

  expect(await downloadRows(college.admin, paper)).toMatchObject([
    { 'College ID': college.student.collegeId },
  ]);
});

test('holds each student once when a tie spans two batches', async ({ server, college }) => {
  const { header, rowBatches } = await startSmallBatchExport(server, college);
  const rows = [];
  for await (const batch of rowBatches) {
    rows.push(...batch);
  }

  expect(rows.map(row => row[header.indexOf('Rank')])).toEqual([1, 2, 2, 2, 5]);
  expect(new Set(rows.map(row => row[header.indexOf('College ID')])).size).toBe(5);
});

test('fails when a key is corrected during the download', async ({ server, college }) => {
  const { paper, rowBatches } = await startSmallBatchExport(server, college);
  await rowBatches.next();
  await college.teacher.call(correctionRoutes.createCorrection, {
    params: { id: paper.id },
    input: { questionId: paper.questionIds[0], dropped: true, reason: 'Ambiguous' },
  });

  await expect(rowBatches.next()).rejects.toMatchObject({ code: 'scores_changing' });
});

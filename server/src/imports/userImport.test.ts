import { authRoutes } from '@ankpath/core/contract/auth';
import { importRoutes } from '@ankpath/core/contract/imports';
import { userRoutes } from '@ankpath/core/contract/users';
import { HOUR_MS } from '@ankpath/core/rules/time';
import { generateSuffix } from '@ankpath/dev/testing/accounts';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  completeImport,
  createCsvFile,
  importUsers,
  parsePasswordSheet,
  USER_HEADER,
} from '@ankpath/dev/testing/imports';
import { describe, expect } from 'vitest';
import { applyImportJob } from './applyImport';

const buildLine = (name = 'Kabir Shah', collegeId = `N${generateSuffix()}`) =>
  `${collegeId},${name},Student,JEE,,JEE 2027 A`;
const previewLines = (admin, ...lines) =>
  admin.call(importRoutes.previewUsers, { file: createCsvFile(USER_HEADER, ...lines) });
const findUsers = async (admin, search) =>
  (await admin.call(userRoutes.listUsers, { input: { search } })).items;
const getLoginStatus = async (server, input) =>
  (await server.anonymous.sendRequest(authRoutes.login, { input })).status;
const findStoredRows = (server, table, importId) =>
  server.context.db.selectFrom(table).selectAll().where('importId', '=', importId).execute();

async function downloadSheet(admin, id) {
  const response = await admin.sendRequest(importRoutes.downloadPasswordSheet, { params: { id } });
  return parsePasswordSheet(Buffer.from(await response.arrayBuffer()));
}

async function reissuePasswords(server, admin, id) {
  await admin.call(importRoutes.reissuePasswords, { params: { id } });
  await server.runDueJobs();
  return downloadSheet(admin, id);
}

describe('preview', () => {
  test('returns each row as its create request', async ({ college }) => {
    const line = `00123,सई  जोशी,STUDENT,mht-cet,${college.campus.name.toUpperCase()},jee 2027 a`;
    const { rows } = await previewLines(college.headOffice, line);
    expect(rows).toEqual([
      {
        collegeId: '00123',
        name: 'सई जोशी',
        role: 'student',
        stream: 'MHTCET',
        campusId: college.campus.id,
        batchIds: [college.batch.id],
      },
    ]);
  });

  test('creates nobody', async ({ server, college }) => {
    await previewLines(college.admin, buildLine());
    await server.runDueJobs();
    expect(await findUsers(college.admin, 'Kabir')).toEqual([]);
  });

  test.for([
    ['2.4E+11,Kabir,Student,JEE,,', 'shortened this college ID to "2.4E+11"'],
    ['123,Kabir,Student,JEE,,', 'at least 4 characters'],
    ['PN0002,??? ????,Student,JEE,,', 'lost its letters'],
    ['PN0002,Kabir\uFFFD,Student,JEE,,', 'unreadable character'],
    ['PN0002,#NAME?,Student,JEE,,', 'spreadsheet error #NAME?'],
    ['PN0002,Kabir,Head office,,,', 'not one of: Student, Teacher, Admin'],
    ['PN0002,Kabir,Student,,,', 'Choose a stream'],
    ['PN0002,Kabir,Student,JEE,,JEE 2027 A+', 'no batch named "JEE 2027 A+"'],
    ['PN0002,Kabir,Student,JEE,,JEE 2027 A, Toppers', 'more cells than the header'],
    ['pn0001,Kabir,Student,JEE,,', 'Row 2 has the same college ID'],
  ])('names the row and the cause for %s', async ([line, message], { college }) => {
    const { problems } = await previewLines(college.admin, buildLine('Zoya', 'PN0001'), '', line);
    expect(problems).toEqual([{ row: 4, message: expect.stringContaining(message) }]);
  });

  test('a blank campus never makes a head-office admin', async ({ college }) => {
    const { problems } = await previewLines(college.headOffice, 'PN0002,Kabir,Admin,,,');
    expect(problems).toEqual([{ row: 2, message: 'Campus is empty.' }]);
  });

  test('a campus admin cannot name another campus', async ({ college }) => {
    const { problems } = await previewLines(
      college.admin,
      `PN0002,Kabir,Admin,,${college.other.campus.name},`,
    );
    expect(problems[0].message).toContain('You manage no campus named');
  });

  test("reports a college ID that is another person's", async ({ college }) => {
    const { problems } = await previewLines(
      college.admin,
      buildLine('Kabir', college.student.collegeId),
    );
    expect(problems[0].message).toContain('already in use');
  });
});

describe('apply', () => {
  test('creates the users in their batches', async ({ server, college }) => {
    await importUsers(server, college.admin, buildLine());
    expect(await findUsers(college.admin, 'Kabir')).toMatchObject([
      { batchIds: [college.batch.id], hasIssuedPassword: true },
    ]);
  });

  test('is refused while any row has a problem', async ({ college }) => {
    const { id } = await previewLines(college.admin, buildLine(), 'x,Zoya,Student,JEE,,');
    const error = await college.admin.callExpectingError(importRoutes.applyImport, {
      params: { id },
    });
    expect(error.code).toBe('import_has_problems');
  });

  test('of the same file again creates nobody and resets no password', async ({
    server,
    college,
  }) => {
    const line = buildLine();
    const { id } = await importUsers(server, college.admin, line);
    const [credentials] = await downloadSheet(college.admin, id);
    expect(await importUsers(server, college.admin, line)).toMatchObject({
      status: 'done',
      createdCount: 0,
      skippedCount: 1,
    });
    expect(await getLoginStatus(server, credentials)).toBe(200);
  });

  test('is idempotent when its job runs twice concurrently', async ({ server, college }) => {
    const { id } = await previewLines(college.admin, buildLine());
    await college.admin.call(importRoutes.applyImport, { params: { id } });
    await Promise.all([
      applyImportJob.run(server.context, id),
      applyImportJob.run(server.context, id),
    ]);
    const sheet = await downloadSheet(college.admin, id);
    expect(sheet).toHaveLength(1);
    expect(await getLoginStatus(server, sheet[0])).toBe(200);
  });

  test('creates nobody if a college ID was taken after the preview', async ({
    server,
    college,
  }) => {
    const collegeId = `N${generateSuffix()}`;
    const { id } = await previewLines(college.admin, buildLine(), buildLine('Zoya', collegeId));
    await college.addStudent({ collegeId });
    expect(await completeImport(server, college.admin, id)).toMatchObject({
      status: 'failed',
      failureMessage: expect.stringContaining('Row 3'),
    });
    expect(await findUsers(college.admin, 'Kabir')).toEqual([]);
  });

  test('fails if the uploader changed campus after the preview', async ({ server, college }) => {
    const { id } = await previewLines(college.admin, buildLine());
    await college.headOffice.call(userRoutes.updateUser, {
      params: { id: college.admin.id },
      input: { campusId: college.other.campus.id },
    });
    expect((await completeImport(server, college.admin, id)).status).toBe('failed');
  });

  test('is refused after an hour, when the stored rows are deleted', async ({
    server,
    college,
  }) => {
    const { id } = await previewLines(college.admin, buildLine());
    server.clock.advanceTime(HOUR_MS);
    await server.runDueJobs();
    const error = await college.admin.callExpectingError(importRoutes.applyImport, {
      params: { id },
    });
    expect(error.code).toBe('import_expired');
    expect(await findStoredRows(server, 'importRows', id)).toEqual([]);
  });
});

describe('password sheet', () => {
  test('keeps leading zeros and formulas as text', async ({ server, college }) => {
    const { id } = await importUsers(server, college.admin, buildLine('=SUM(A1)', '00456'));
    expect(await downloadSheet(college.admin, id)).toMatchObject([
      { collegeId: '00456', name: '=SUM(A1)' },
    ]);
  });

  test('is deleted by its one download', async ({ server, college }) => {
    const { id } = await importUsers(server, college.admin, buildLine());
    await downloadSheet(college.admin, id);
    const error = await college.admin.callExpectingError(importRoutes.downloadPasswordSheet, {
      params: { id },
    });
    expect(error.code).toBe('password_sheet_unavailable');
    expect(await findStoredRows(server, 'issuedPasswords', id)).toEqual([]);
  });

  test('is deleted after an hour without a download', async ({ server, college }) => {
    const { id } = await importUsers(server, college.admin, buildLine());
    server.clock.advanceTime(HOUR_MS);
    await server.runDueJobs();
    expect(await findStoredRows(server, 'issuedPasswords', id)).toEqual([]);
  });
});

describe('reissuing passwords', () => {
  test("replaces the lost sheet's passwords", async ({ server, college }) => {
    const { id } = await importUsers(server, college.admin, buildLine());
    const [oldCredentials] = await downloadSheet(college.admin, id);
    const [newCredentials] = await reissuePasswords(server, college.admin, id);
    expect(await getLoginStatus(server, oldCredentials)).toBe(401);
    expect(await getLoginStatus(server, newCredentials)).toBe(200);
  });

  test('skips a user who has signed in', async ({ server, college }) => {
    const { id } = await importUsers(server, college.admin, buildLine(), buildLine('Zoya'));
    const [credentials] = await downloadSheet(college.admin, id);
    await getLoginStatus(server, credentials);
    expect(await reissuePasswords(server, college.admin, id)).toMatchObject([{ name: 'Zoya' }]);
    expect(await getLoginStatus(server, credentials)).toBe(200);
  });

  test.for([
    ['whose password was reset', { password: 'reset-by-office' }],
    ['whom the uploader no longer manages', { role: 'admin', headOffice: true }],
  ])('skips a user %s', async ([, input], { server, college }) => {
    const { id } = await importUsers(server, college.admin, buildLine(), buildLine('Zoya'));
    const [user] = await findUsers(college.admin, 'Kabir');
    await college.headOffice.call(userRoutes.updateUser, { params: { id: user.id }, input });
    expect(await reissuePasswords(server, college.admin, id)).toMatchObject([{ name: 'Zoya' }]);
  });
});

import { randomUUID } from 'node:crypto';
import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { authRoutes } from '@ankpath/core/contract/auth';
import { challengeRoutes } from '@ankpath/core/contract/challenges';
import { deletionRoutes } from '@ankpath/core/contract/deletion';
import { importRoutes } from '@ankpath/core/contract/imports';
import { statRoutes } from '@ankpath/core/contract/stats';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import { generateSuffix } from '@ankpath/dev/testing/accounts';
import { createApiClient } from '@ankpath/dev/testing/apiClient';
import { test } from '@ankpath/dev/testing/fixtures';
import { createCsvFile, importUsers, USER_HEADER } from '@ankpath/dev/testing/imports';
import { createTestSyllabus } from '@ankpath/dev/testing/questions';
import { createTestSeries } from '@ankpath/dev/testing/series';
import {
  buildAnswers,
  getStamp,
  publishTestPaper,
  releaseSolutions,
  startTestAttempt,
} from '@ankpath/dev/testing/tests';
import { expect } from 'vitest';
import { hashCollegeId } from '../accounts/loginThrottle';

/** Foreign keys to `users` that never point at a student. */
const STAFF_COLUMNS = ['author_id', 'created_by', 'decided_by', 'uploaded_by'];

/** Tables with a column that can point at a student, and every table that references one. */
async function findStudentTables({ pool }) {
  const { rows } = await pool.query(
    `with recursive student_table (id) as (
       select attrelid from pg_attribute join pg_class on pg_class.oid = attrelid
       where relkind = 'r' and relnamespace = 'public'::regnamespace and attname <> all($1)
         and (attname ~ '(student|user)_id' or (attrelid, attnum) in (
           select conrelid, conkey[1] from pg_constraint where confrelid = 'users'::regclass))
       union
       select conrelid from pg_constraint join student_table on confrelid = student_table.id
     )
     select id::regclass::text as name from student_table`,
    [STAFF_COLUMNS],
  );
  return rows.map(row => row.name);
}

/** Searches every column of every table, the job queue's included. */
async function findTablesContaining({ pool }, text) {
  const { rows: tables } = await pool.query(
    'select relid::regclass::text as name from pg_stat_user_tables order by 1',
  );
  const names = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `select from ${name} record where record::text ilike $1`,
      [`%${text}%`],
    );
    if (rowCount > 0) {
      names.push(name);
    }
  }
  return names;
}

function insertRow({ context }, table, values) {
  return context.db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
}

async function importAndLoginStudent(server, { admin }) {
  const collegeId = `E${generateSuffix()}`;
  const line = `${collegeId},Ira ${generateSuffix()},Student,JEE,,JEE 2027 A`;
  // This preview is never applied, so its rows stay stored.
  const preview = await admin.call(importRoutes.previewUsers, {
    file: createCsvFile(USER_HEADER, line),
  });
  await insertRow(server, 'preparedImportRows', {
    importId: preview.id,
    rowNumber: 2,
    input: JSON.stringify(preview.rows[0]),
  });
  const { id } = await importUsers(server, admin, line);
  const { db } = server.context;
  await db
    .updateTable('imports')
    .set({ expiresAt: new Date('2100-01-01') })
    .where('id', 'in', [preview.id, id])
    .execute();
  const { password } = await db
    .selectFrom('issuedPasswords')
    .select('password')
    .where('importId', '=', id)
    .executeTakeFirst();
  const { user, token } = await server.anonymous.call(authRoutes.login, {
    input: { collegeId, password },
  });
  await server.anonymous.sendRequest(authRoutes.login, {
    input: { collegeId, password: 'wrong-password' },
  });
  return { ...user, ...createApiClient(server.url, token) };
}

async function addTestRecords(server, college, student) {
  const series = await createTestSeries(server);
  const paper = await publishTestPaper(server, college, { scope: 'national', seriesId: series.id });
  const params = { id: (await startTestAttempt(student, paper)).id };
  await student.call(attemptRoutes.saveAnswers, {
    params,
    input: { answers: buildAnswers(server, paper, [1]) },
  });
  const lateSubmit = {
    answers: buildAnswers(server, paper, [1, 0]),
    submittedAt: getStamp(server),
  };
  await releaseSolutions(server, paper);
  // Answers that arrive after the solutions are held.
  await student.call(attemptRoutes.submitAttempt, { params, input: lateSubmit });

  const [questionId] = paper.questionIds;
  await student.call(challengeRoutes.raiseChallenge, {
    input: { testId: paper.id, questionId, reason: 'Option B is right too.' },
  });
  await server.context.db
    .updateTable('challengeGroups')
    .set({
      status: 'rejected',
      decidedAt: server.clock.now(),
      decisionReason: `No, ${student.name}.`,
    })
    .where('testId', '=', paper.id)
    .execute();
  return questionId;
}

async function addStudyRecords(server, studentId, questionId) {
  const chapterId = (await createTestSyllabus(server)).physics.chapters[0].id;
  const now = server.clock.now();
  const dueDate = '2027-03-02';
  const session = await insertRow(server, 'practiceSessions', {
    studentId,
    mode: 'standard',
    chapterId,
    startedAt: now,
    level: 2,
    correctStreak: 0,
    wrongStreak: 1,
  });
  await insertRow(server, 'practiceAnswers', {
    sessionId: session.id,
    questionId,
    timeSec: 9,
    fingerprint: 'fingerprint',
    historyId: 1,
    value: '1',
    hasClearedTopic: false,
    outcome: 'wrong',
  });
  await server.context.db
    .insertInto('mistakes')
    .values({ studentId, questionId, dueDate, wrongCount: 1 })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const plan = await insertRow(server, 'plans', {
    studentId,
    kind: 'backlog',
    dailyHours: 2,
    createdAt: now,
  });
  await insertRow(server, 'planTasks', {
    planId: plan.id,
    position: 0,
    day: 1,
    dueDate,
    chapterId,
    activity: 'notes',
    minutes: 60,
    text: 'Read the notes',
  });
  await insertRow(server, 'mentorExchanges', {
    studentId,
    messageId: randomUUID(),
    sentAt: now,
    pendingUntil: now,
    text: 'What should I study next?',
  });
}

/** Returns a student who has a row in every table that can hold one, and a pending request. */
async function createStudentWithRecords(server, college) {
  const student = await importAndLoginStudent(server, college);
  const questionId = await addTestRecords(server, college, student);
  await addStudyRecords(server, student.id, questionId);
  // Reading the figures stores the topic summaries.
  await student.call(statRoutes.getTopicStats);
  const deniedRequest = await student.call(deletionRoutes.createRequest);
  await college.admin.call(deletionRoutes.denyRequest, {
    params: { id: deniedRequest.id },
    input: { reason: `${student.name} has fees due.` },
  });
  const request = await student.call(deletionRoutes.createRequest);
  return { student, params: { id: request.id } };
}

test("the fixture fills every table that can hold a student's data", async ({
  server,
  college,
}) => {
  await createStudentWithRecords(server, college);
  const filledTables = await findTablesContaining(server.context, '');
  const studentTables = await findStudentTables(server.context);
  expect(studentTables).toContain('attempt_answers');
  expect(studentTables.filter(table => !filledTables.includes(table))).toEqual([]);
});

test('approval leaves only the request and a nameless user', async ({ server, college }) => {
  const { student, params } = await createStudentWithRecords(server, college);
  await college.admin.call(deletionRoutes.approveRequest, { params });
  expect({
    id: await findTablesContaining(server.context, student.id),
    name: await findTablesContaining(server.context, student.name),
    collegeId: await findTablesContaining(server.context, student.collegeId),
    collegeIdHash: await findTablesContaining(server.context, hashCollegeId(student.collegeId)),
  }).toEqual({ id: ['deletion_requests', 'users'], name: [], collegeId: [], collegeIdHash: [] });
});

test('a row written by a request in flight at approval is deleted too', async ({
  server,
  college,
}) => {
  const { student, admin, batch } = college;
  const { id } = await student.call(deletionRoutes.createRequest);
  await admin.call(deletionRoutes.approveRequest, { params: { id } });
  await insertRow(server, 'batchMembers', { userId: student.id, batchId: batch.id });
  server.clock.advanceTime(2 * MINUTE_MS);
  await server.runDueJobs();
  expect(await findTablesContaining(server.context, student.id)).toEqual([
    'deletion_requests',
    'users',
  ]);
});

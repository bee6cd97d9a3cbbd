// Operators' scripts depend on these paths and field names. They are literals here, so that a
// rename in core/contract fails this file.
import { generateSuffix, TEST_PASSWORD } from '@ankpath/dev/testing/accounts';
import { test as baseTest } from '@ankpath/dev/testing/coachFixtures';
import { createTestSyllabus } from '@ankpath/dev/testing/questions';
import { getStamp } from '@ankpath/dev/testing/tests';
import { expect } from 'vitest';

const HOUR_MS = 3_600_000;
const ANY_ID = expect.stringMatching(/^[0-9a-f-]{36}$/);
const ANY_TIME = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
const ERROR_BODY = { code: expect.any(String), message: expect.any(String) };

function createClient(baseUrl, token) {
  async function sendRequest(method, path, body) {
    const isUpload = body instanceof FormData;
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!isUpload && { 'content-type': 'application/json' }),
      },
      body: isUpload ? body : JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  async function fetchJson(method, path, body) {
    const response = await sendRequest(method, path, body);
    expect(response, `${method} ${path}`).toMatchObject({ status: 200 });
    return response.body;
  }

  function uploadCsv(path, lines) {
    const form = new FormData();
    form.set('file', new File([lines.join('\n')], 'rows.csv'));
    return fetchJson('POST', path, form);
  }

  return { sendRequest, fetchJson, uploadCsv };
}

async function signIn(server, { collegeId }) {
  const credentials = { collegeId, password: TEST_PASSWORD };
  const reply = await createClient(server.url).fetchJson('POST', '/auth/login', credentials);
  return { ...createClient(server.url, reply.token), user: reply.user };
}

const test = baseTest.extend({
  async campus({ server, college }, use) {
    await createTestSyllabus(server);
    const admin = await signIn(server, college.headOffice);
    const name = `Nashik ${generateSuffix()}`;
    const { id: campusId } = await admin.fetchJson('POST', '/campuses', { name });
    const batchFields = { name: 'A', stream: 'JEE', year: 2027, campusId };
    const batchIds = [(await admin.fetchJson('POST', '/batches', batchFields)).id];
    async function createSignedInUser(role) {
      const fields = { collegeId: generateSuffix(), name: 'Asha', role, stream: 'JEE', batchIds };
      await admin.fetchJson('POST', '/users', { ...fields, campusId, password: TEST_PASSWORD });
      return signIn(server, fields);
    }
    const teacher = await createSignedInUser('teacher');
    const student = await createSignedInUser('student');
    const { subjects } = await student.fetchJson('GET', '/syllabus');
    await use({ name, batchIds, admin, teacher, student, subjects });
  },
});

function buildQuestion(chapter, fields) {
  return {
    type: 'single',
    stem: `Case ${generateSuffix()}: find $x^2$.`,
    options: ['1', '4', '9', '16'],
    answer: 1,
    solution: 'Square it.',
    topicId: chapter.topics[0].id,
    difficulty: 2,
    mode: 'standard',
    ...fields,
  };
}

async function buildPaper(server, { teacher, subjects, batchIds }) {
  const questionIds = [];
  for (const fields of [
    {},
    { type: 'multi', answer: [0, 2] },
    { type: 'numeric', options: [], answer: [{ min: '1.15', max: '1.25' }] },
  ]) {
    const question = buildQuestion(subjects[0].chapters[0], fields);
    questionIds.push((await teacher.fetchJson('POST', '/questions', question)).id);
  }
  return {
    title: 'Weekly test',
    scope: 'college',
    batchIds,
    startAt: getStamp(server),
    endAt: getStamp(server, HOUR_MS),
    durationMin: 30,
    correctMarks: 4,
    wrongMarks: -1,
    questionIds,
  };
}

/** Saves a wrong single answer, then submits correct multi and numeric answers. */
async function submitPaper(server, campus) {
  const { teacher, student } = campus;
  const paper = await teacher.fetchJson('POST', '/tests', await buildPaper(server, campus));
  await teacher.fetchJson('POST', `/tests/${paper.id}/publish`);
  const { id } = await student.fetchJson('POST', '/attempts', { testId: paper.id });
  const [single, multi, numeric] = paper.questionIds;
  const buildAnswer = value => ({ value, timeSec: 20, marked: false, at: getStamp(server) });
  const savedAnswers = { [single]: buildAnswer(0) };
  await student.fetchJson('PUT', `/attempts/${id}/answers`, { answers: savedAnswers });
  const answers = { [multi]: buildAnswer([0, 2]), [numeric]: buildAnswer('1.2') };
  const submit = { answers, submittedAt: getStamp(server) };
  const attempt = await student.fetchJson('POST', `/attempts/${id}/submit`, submit);
  return { paper, attempt, answers: { ...savedAnswers, ...answers } };
}

test('the health route needs no token', async ({ server }) => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('signing in returns the user record', ({ campus }) => {
  expect(campus.student.user).toMatchObject({
    id: ANY_ID,
    collegeId: expect.any(String),
    role: 'student',
    name: 'Asha',
    batchIds: campus.batchIds,
    stream: 'JEE',
    active: true,
    createdAt: ANY_TIME,
  });
});

test('a deactivated user gets a 401', async ({ campus: { admin, student } }) => {
  await admin.fetchJson('PATCH', `/users/${student.user.id}`, { active: false });
  expect(await student.sendRequest('GET', '/tests')).toEqual({ status: 401, body: ERROR_BODY });
});

test('a question is created and replaced', async ({ campus: { teacher, subjects } }) => {
  const fields = buildQuestion(subjects[0].chapters[0]);
  const { id } = await teacher.fetchJson('POST', '/questions', fields);
  expect(
    await teacher.fetchJson('PUT', `/questions/${id}`, { ...fields, answer: 2 }),
  ).toMatchObject({ ...fields, id, answer: 2, authorId: teacher.user.id, createdAt: ANY_TIME });
});

test('a draft is replaced, published and listed', async ({ server, campus }) => {
  const { teacher, student } = campus;
  const fields = await buildPaper(server, campus);
  const draft = await teacher.fetchJson('POST', '/tests', fields);
  await teacher.fetchJson('PUT', `/tests/${draft.id}`, { ...fields, title: 'Mock 1' });
  await teacher.fetchJson('POST', `/tests/${draft.id}/publish`);

  expect(draft).toMatchObject({ ...fields, id: ANY_ID, status: 'draft' });
  const { questionIds, ...listedFields } = fields;
  expect(await student.fetchJson('GET', '/tests')).toMatchObject({
    items: [{ ...listedFields, id: draft.id, title: 'Mock 1', status: 'published' }],
    next: null,
  });
});

test('a submit returns the scored attempt with its rank pending', async ({ server, campus }) => {
  const { paper, attempt, answers } = await submitPaper(server, campus);
  expect(attempt).toMatchObject({
    id: ANY_ID,
    testId: paper.id,
    studentId: campus.student.user.id,
    status: 'submitted',
    startedAt: paper.startAt,
    deadline: getStamp(server, HOUR_MS / 2),
    submittedAt: paper.startAt,
    answers,
    score: 7,
    rank: null,
    percentile: null,
  });
});

test('the paper and an early review hold the questions and no key', async ({ server, campus }) => {
  const { paper, attempt } = await submitPaper(server, campus);
  for (const path of [`/attempts/${attempt.id}/paper`, `/attempts/${attempt.id}/review`]) {
    const reply = await campus.student.fetchJson('GET', path);
    expect(reply.questions.map(question => question.id)).toEqual(paper.questionIds);
    expect(JSON.stringify(reply)).not.toMatch(/"1\.15"|Square it/);
  }
});

test('corrections change the score of a ranked attempt', async ({ server, campus }) => {
  const { paper, attempt } = await submitPaper(server, campus);
  server.clock.advanceTime(2 * HOUR_MS);
  const [single, multi] = paper.questionIds;
  for (const change of [
    { questionId: single, accepted: [0, 1] },
    { questionId: multi, dropped: true },
  ]) {
    const correction = { ...change, reason: 'The key was wrong.' };
    await campus.teacher.fetchJson('POST', `/tests/${paper.id}/corrections`, correction);
  }
  expect(await campus.student.fetchJson('GET', `/attempts/${attempt.id}`)).toMatchObject({
    score: 12,
    rank: 1,
    percentile: 100,
  });
});

test('topic stats and the rating follow an attempt', async ({ server, campus }) => {
  const { student, subjects } = campus;
  await submitPaper(server, campus);
  const topicId = subjects[0].chapters[0].topics[0].id;
  const figures = { attempted: 3, correct: 2, marksLost: 5, mastery: expect.closeTo(66.667) };
  expect(await student.fetchJson('GET', '/stats/topics')).toMatchObject({
    items: [{ studentId: student.user.id, topicId, ...figures }],
    danger: [],
  });
  // 0.5 × 7/12 + 0.3 × 2/3
  expect(await student.fetchJson('GET', '/stats/rating')).toMatchObject({ rating: 49 });
});

test('practice serves a question and marks its answer', async ({ campus }) => {
  const { teacher, student, subjects } = campus;
  const [chapter] = subjects[1].chapters;
  const fields = buildQuestion(chapter, { openForPractice: true });
  const { id: questionId } = await teacher.fetchJson('POST', '/questions', fields);
  const session = { mode: 'standard', chapterId: chapter.id };
  const { id: sessionId } = await student.fetchJson('POST', '/practice/sessions', session);
  const fetchNext = () => student.fetchJson('GET', `/practice/next?sessionId=${sessionId}`);

  expect(await fetchNext()).toMatchObject({
    level: 2,
    question: { id: questionId, difficulty: 2 },
  });
  const answer = { sessionId, questionId, value: 0, timeSec: 20 };
  const feedback = await student.fetchJson('POST', '/practice/answers', answer);
  expect(feedback).toMatchObject({ correct: false, answer: 1 });
  expect(JSON.stringify(feedback.solution)).toContain('Square it.');
  expect(await fetchNext()).toMatchObject({ question: null });
});

test('a file of people is previewed and applied', async ({ server, campus }) => {
  const { admin, batchIds } = campus;
  const preview = await admin.uploadCsv('/imports/users', [
    'College ID,Name,Role,Stream,Campus,Batches',
    `00123,Kiran Rao,Student,NEET,${campus.name},A`,
  ]);
  await admin.fetchJson('POST', `/imports/${preview.id}/apply`);
  await server.runDueJobs();

  const row = { collegeId: '00123', name: 'Kiran Rao', role: 'student', stream: 'NEET', batchIds };
  expect(preview).toMatchObject({ rows: [row], problems: [] });
  const duplicate = { ...preview.rows[0], password: TEST_PASSWORD };
  expect((await admin.sendRequest('POST', '/users', duplicate)).status).toBe(409);
});

test('a file of questions is previewed with its problems by row', async ({ campus }) => {
  const preview = await campus.teacher.uploadCsv('/imports/questions', [
    'Subject,Chapter,Topic,Type,Question,A,B,C,D,Answer,Solution,Difficulty,Mode',
    'Physics,Optics,Lenses,Single,First?,1,2,3,4,B,Because.,2,Standard',
    'Physics,Optics,Lenses,Single,Second?,1,2,3,4,Z,Because.,2,Standard',
  ]);
  expect(preview).toMatchObject({
    id: ANY_ID,
    rows: [{ type: 'single', stem: 'First?', options: ['1', '2', '3', '4'], answer: 1 }],
    problems: [{ row: 3, message: expect.any(String) }],
  });
});

test('a plan has dated, unticked tasks', async ({ campus: { student, subjects } }) => {
  const chapterId = subjects[0].chapters[0].id;
  const fields = { kind: 'revision', dailyHours: 2, targetDate: '2027-04-02' };
  const plan = await student.fetchJson('POST', '/plans', { ...fields, chapterIds: [chapterId] });
  expect(plan).toMatchObject({
    ...fields,
    id: ANY_ID,
    studentId: student.user.id,
    createdAt: ANY_TIME,
  });
  expect(plan.tasks[0]).toMatchObject({ day: 1, chapterId, text: expect.any(String), done: false });
});

test('a mentor message that got a 503 is retried with its ID', async ({ campus, model }) => {
  const { student } = campus;
  const message = { id: crypto.randomUUID(), text: 'What should I revise?' };
  model.mode = 'error';
  const failure = await student.sendRequest('POST', '/mentor/messages', message);
  model.mode = 'succeed';

  expect(failure).toEqual({ status: 503, body: ERROR_BODY });
  expect(await student.fetchJson('POST', '/mentor/messages', message)).toMatchObject({
    id: ANY_ID,
    studentId: student.user.id,
    role: 'assistant',
    text: expect.any(String),
    at: ANY_TIME,
  });
});

test.for([
  ['approve', 'done'],
  ['deny', 'denied'],
])('%s makes a deletion request %s', async ([action, status], { campus: { admin, student } }) => {
  const request = await student.fetchJson('POST', '/deletion-requests');
  expect(request).toMatchObject({ userId: student.user.id, status: 'pending', at: ANY_TIME });
  const path = `/deletion-requests/${request.id}/${action}`;
  expect(await admin.fetchJson('POST', path)).toMatchObject({ id: request.id, status });
});

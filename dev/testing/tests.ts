import {
  attemptRoutes,
  type Answer,
  type Answers,
  type Attempt,
} from '@ankpath/core/contract/attempts';
import type { AnswerValue, QuestionInput } from '@ankpath/core/contract/questions';
import type { Test, TestInput } from '@ankpath/core/contract/tests';
import type { Actor } from '@ankpath/core/rules/access';
import { HOUR_MS } from '@ankpath/core/rules/time';
import { createTest } from '@ankpath/server/tests/drafts';
import { publishTest } from '@ankpath/server/tests/publish';
import type { TestCollege } from './accounts';
import type { ApiClient } from './apiClient';
import { createTestQuestions } from './questions';
import type { TestServer } from './testServer';

const DEFAULT_QUESTION_COUNT = 3;
const DEFAULT_TIME_SEC = 30;

export interface TestPaperOptions extends Partial<TestInput> {
  /** New questions to write, unless `questionIds` is given. */
  questions?: number | Partial<QuestionInput>[];
  /** Defaults to the teacher, or to head office for a nationwide test. */
  author?: Actor;
}

/** One element per question in paper order. `undefined` is a question that was never opened. */
export type AnswerSpecs = (AnswerValue | Partial<Answer> | undefined)[];

/** The server's time, moved by `offsetMs`. */
export function getStamp(server: TestServer, offsetMs: number = 0): string {
  return new Date(server.clock.now().getTime() + offsetMs).toISOString();
}

/** By default 3 single-answer questions with key 0, at +4/-1, for 60 minutes, open for 2 hours. */
export async function buildTestInput(
  server: TestServer,
  college: TestCollege,
  options: TestPaperOptions = {},
): Promise<TestInput> {
  const { questions = DEFAULT_QUESTION_COUNT, author: _author, ...fields } = options;
  const newQuestions = fields.questionIds
    ? []
    : await createTestQuestions(server, getAuthor(college, options), questions);
  return {
    title: 'Weekly test',
    scope: 'college',
    batchIds: fields.scope === 'national' ? [] : [college.batch.id],
    startAt: getStamp(server),
    endAt: getStamp(server, 2 * HOUR_MS),
    durationMin: 60,
    correctMarks: 4,
    wrongMarks: -1,
    questionIds: newQuestions.map(question => question.id),
    ...fields,
  };
}

function getAuthor(college: TestCollege, { author, scope }: TestPaperOptions): Actor {
  return author ?? (scope === 'national' ? college.headOffice : college.teacher);
}

export async function createDraftPaper(
  server: TestServer,
  college: TestCollege,
  options: TestPaperOptions = {},
): Promise<Test> {
  const input = await buildTestInput(server, college, options);
  return createTest(server.context, getAuthor(college, options), input);
}

export async function publishTestPaper(
  server: TestServer,
  college: TestCollege,
  options: TestPaperOptions = {},
): Promise<Test> {
  const draft = await createDraftPaper(server, college, options);
  return publishTest(server.context, getAuthor(college, options), draft.id);
}

export function startTestAttempt(student: ApiClient, test: { id: string }): Promise<Attempt> {
  return student.call(attemptRoutes.startAttempt, { input: { testId: test.id } });
}

export function getTestAttempt(student: ApiClient, attempt: { id: string }): Promise<Attempt> {
  return student.call(attemptRoutes.getAttempt, { params: { id: attempt.id } });
}

/** Entries are stamped with the server's time. */
export function buildAnswers(
  server: TestServer,
  test: Pick<Test, 'questionIds'>,
  specs: AnswerSpecs,
): Answers {
  const defaults = { value: null, timeSec: DEFAULT_TIME_SEC, marked: false, at: getStamp(server) };
  const answers: Answers = {};
  test.questionIds.forEach((questionId, index) => {
    const spec = specs[index];
    if (spec !== undefined) {
      const isValue = typeof spec !== 'object' || spec === null || Array.isArray(spec);
      answers[questionId] = { ...defaults, ...(isValue ? { value: spec } : spec) };
    }
  });
  return answers;
}

/** Starts and submits at the server's time. */
export async function completeTestAttempt(
  server: TestServer,
  student: ApiClient,
  test: Pick<Test, 'id' | 'questionIds'>,
  specs: AnswerSpecs,
): Promise<Attempt> {
  const { id } = await startTestAttempt(student, test);
  const input = { answers: buildAnswers(server, test, specs), submittedAt: getStamp(server) };
  return student.call(attemptRoutes.submitAttempt, { params: { id }, input });
}

/** Never moves the clock back. */
async function runJobsAt(server: TestServer, time: string): Promise<void> {
  if (getStamp(server) < time) {
    server.clock.setTime(time);
  }
  await server.runDueJobs();
}

export function closeTest(server: TestServer, test: Pick<Test, 'endAt'>): Promise<void> {
  return runJobsAt(server, test.endAt);
}

export function releaseSolutions(
  server: TestServer,
  test: Pick<Test, 'solutionsAt'>,
): Promise<void> {
  return runJobsAt(server, test.solutionsAt);
}

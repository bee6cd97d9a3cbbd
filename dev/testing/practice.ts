import {
  practiceRoutes,
  type NextQuestion,
  type PracticeFeedback,
  type PracticeQuestion,
  type PracticeSession,
  type PracticeSessionInput,
} from '@ankpath/core/contract/practice';
import {
  isNumericKey,
  type AnswerKey,
  type AnswerValue,
  type QuestionInput,
} from '@ankpath/core/contract/questions';
import type { Test } from '@ankpath/core/contract/tests';
import type { Actor } from '@ankpath/core/rules/access';
import { getRelativeDayStart } from '@ankpath/core/rules/time';
import { createChapter, createTopic } from '@ankpath/server/syllabus/editSyllabus';
import { generateSuffix, type TestCollege } from './accounts';
import type { ApiClient } from './apiClient';
import { createTestQuestions, createTestSyllabus, type TestQuestion } from './questions';
import { publishTestPaper, type TestPaperOptions } from './tests';
import type { TestServer } from './testServer';

const DEFAULT_TIME_SEC = 50;

export interface PracticeTopic {
  chapterId: string;
  topicId: string;
  topicName: string;
  questions: TestQuestion[];
}

export interface AnsweredQuestion extends PracticeFeedback {
  question: PracticeQuestion;
}

/** A new physics topic with questions open for practice, in a new chapter unless one is given. */
export async function createPracticeTopic(
  server: TestServer,
  author: Actor,
  questions: number | Partial<QuestionInput>[],
  options: { chapterId?: string; topicName?: string } = {},
): Promise<PracticeTopic> {
  const { physics } = await createTestSyllabus(server);
  const { topicName = `Topic ${generateSuffix()}` } = options;
  const chapter = options.chapterId
    ? { id: options.chapterId }
    : await createChapter(server.context, {
        subjectId: physics.id,
        name: `Chapter ${generateSuffix()}`,
        classLevel: 11,
        streams: ['JEE', 'NEET'],
      });
  const topic = await createTopic(server.context, { chapterId: chapter.id, name: topicName });
  const sharedFields = { topicId: topic.id, openForPractice: true };
  return {
    chapterId: chapter.id,
    topicId: topic.id,
    topicName,
    questions:
      questions === 0 ? [] : await createTestQuestions(server, author, questions, sharedFields),
  };
}

export function startPractice(
  student: ApiClient,
  { mode = 'standard', chapterId, topicId, questionId }: Partial<PracticeSessionInput>,
): Promise<PracticeSession> {
  return student.call(practiceRoutes.createSession, {
    input: { mode, chapterId, topicId, questionId },
  });
}

export function fetchNextQuestion(
  student: ApiClient,
  session: PracticeSession,
): Promise<NextQuestion> {
  return student.call(practiceRoutes.getNextQuestion, { input: { sessionId: session.id } });
}

export async function readAnswerKey(
  server: Pick<TestServer, 'context'>,
  questionId: string,
): Promise<AnswerKey> {
  const { answer } = await server.context.db
    .selectFrom('questionContents')
    .select('answer')
    .where('questionId', '=', questionId)
    .executeTakeFirstOrThrow();
  return answer;
}

export function buildAnswerValue(key: AnswerKey, isCorrect: boolean): NonNullable<AnswerValue> {
  if (typeof key === 'number') {
    const wrongIndex = key === 0 ? 1 : 0;
    return isCorrect ? key : wrongIndex;
  }
  if (isNumericKey(key)) {
    return isCorrect ? (key[0]?.min ?? '') : '987654';
  }
  const wrongIndexes = key.length === 1 ? [0, 1] : key.slice(1);
  return isCorrect ? key : wrongIndexes;
}

/** Fetches and answers one question per element of `results`, correctly where it is true. */
export async function answerPracticeQuestions(
  server: TestServer,
  student: ApiClient,
  session: PracticeSession,
  results: boolean[],
  timeSec: number = DEFAULT_TIME_SEC,
): Promise<AnsweredQuestion[]> {
  const answered: AnsweredQuestion[] = [];
  for (const isCorrect of results) {
    const { question } = await fetchNextQuestion(student, session);
    if (!question) {
      throw new Error(`Session ${session.id} had only ${answered.length} questions left`);
    }
    const value = buildAnswerValue(await readAnswerKey(server, question.id), isCorrect);
    const feedback = await student.call(practiceRoutes.submitAnswer, {
      input: { sessionId: session.id, questionId: question.id, value, timeSec },
    });
    answered.push({ ...feedback, question });
  }
  return answered;
}

/** Like `answerPracticeQuestions`, in a new session. */
export async function runPracticeSession(
  server: TestServer,
  student: ApiClient,
  scope: Partial<PracticeSessionInput>,
  results: boolean[],
  timeSec?: number,
): Promise<AnsweredQuestion[]> {
  const session = await startPractice(student, scope);
  return answerPracticeQuestions(server, student, session, results, timeSec);
}

export function repeatResult(isCorrect: boolean, count: number): boolean[] {
  return Array<boolean>(count).fill(isCorrect);
}

/** Sets the clock to midnight in India, `dayCount` days after the current day began. */
export function advanceToDayStart(server: TestServer, dayCount: number): void {
  server.clock.setTime(getRelativeDayStart(server.clock.now(), dayCount));
}

/** Publishes the topic's questions as a test, by default at +4/-1 with solutions after the close. */
export function publishTopicTest(
  server: TestServer,
  college: TestCollege,
  topic: { questions: { id: string }[] },
  options: TestPaperOptions = {},
): Promise<Test> {
  const questionIds = topic.questions.map(question => question.id);
  return publishTestPaper(server, college, { questionIds, ...options });
}

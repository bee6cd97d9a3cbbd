import type { AnswerKey } from '@ankpath/core/contract/questions';
import type { QuestionShape } from '@ankpath/core/rules/marking';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import type { TestRow } from './tables';

const MAX_CACHED_TESTS = 500;

const FROZEN_COLUMNS = [
  'id',
  'title',
  'scope',
  'startAt',
  'endAt',
  'durationMin',
  'correctMarks',
  'wrongMarks',
  'solutions',
  'sections',
] as const;

export interface FrozenQuestion extends QuestionShape {
  id: string;
  /** From 0, in paper order. */
  index: number;
  difficulty: number;
  subjectId: string;
  chapterId: string;
  topicId: string;
  /** The key as it was published, before any correction. */
  frozenKey: AnswerKey;
}

/** The parts of a published test that never change. */
export interface FrozenTest extends Pick<TestRow, (typeof FROZEN_COLUMNS)[number]> {
  questions: FrozenQuestion[];
  questionsById: ReadonlyMap<string, FrozenQuestion>;
}

const frozenTests = new LRUCache<string, FrozenTest, Database>({
  max: MAX_CACHED_TESTS,
  ignoreFetchAbort: true,
  fetchMethod: (testId, _staleValue, { context: db }) => loadFrozenTest(db, testId),
});

async function loadFrozenTest(db: Database, testId: string): Promise<FrozenTest> {
  const test = await db
    .selectFrom('tests')
    .select(FROZEN_COLUMNS)
    .where('id', '=', testId)
    .where('publishedAt', 'is not', null)
    .executeTakeFirstOrThrow(() => new NotFoundError('test'));
  const questions = await db
    .selectFrom('paperQuestions')
    .select(['questionId as id', 'questionIndex as index', 'answer as frozenKey'])
    .select(['type', 'optionCount', 'difficulty', 'subjectId', 'chapterId', 'topicId'])
    .where('testId', '=', testId)
    .orderBy('questionIndex')
    .execute();
  const questionsById = new Map(questions.map(question => [question.id, question]));
  return { ...test, questions, questionsById };
}

/** Does no access check. Throws NotFoundError for a draft. */
export async function getFrozenTest(db: Database, testId: string): Promise<FrozenTest> {
  const cachedTest = frozenTests.get(testId);
  if (cachedTest) {
    return cachedTest;
  }
  // Concurrent callers share one load, but a transaction must not wait for a second connection.
  return db.isTransaction
    ? loadFrozenTest(db, testId)
    : frozenTests.forceFetch(testId, { context: db });
}

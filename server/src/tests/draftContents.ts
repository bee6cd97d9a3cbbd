import type { Section } from '@ankpath/core/contract/attempts';
import type { AnswerKey, QuestionSource } from '@ankpath/core/contract/questions';
import type { TestInput } from '@ankpath/core/contract/tests';
import type { Actor } from '@ankpath/core/rules/access';
import { sortIntoSections } from '@ankpath/core/rules/tests';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { selectAccessibleBatchIds } from '../accounts/batches';
import { anyUuid } from '../database/arrays';
import type { Database } from '../database/connection';
import { ForbiddenError, InvalidInputError } from '../http/errors';
import { isQuestionReadableBy } from '../questions/visibility';
import type { PaperContent } from './paperContent';

/** A draft's question as the bank has it now. */
export interface DraftQuestion extends PaperContent {
  fingerprint: string;
  answer: AnswerKey;
  difficulty: number;
  topicId: string;
  chapterId: string;
  subjectName: string;
  source: QuestionSource;
}

export async function filterUsableBatchIds(
  db: Database,
  actor: Actor,
  batchIds: string[],
): Promise<string[]> {
  const rows = await selectAccessibleBatchIds(db, actor)
    .where('batches.id', '=', anyUuid(batchIds))
    .execute();
  return rows.map(row => row.id);
}

/** Keeps the order of `questionIds`. */
export async function filterUsableQuestionIds(
  db: Database,
  actor: Actor,
  questionIds: string[],
  now: Date,
): Promise<string[]> {
  const rows = await db
    .selectFrom('questions')
    .select('questions.id')
    .where('questions.id', '=', anyUuid(questionIds))
    .where(isQuestionReadableBy(actor, now))
    .execute();
  const usableIds = new Set(rows.map(row => row.id));
  return questionIds.filter(id => usableIds.has(id));
}

export async function assertUsableQuestions(
  db: Database,
  actor: Actor,
  questionIds: string[],
  now: Date,
): Promise<void> {
  const usableIds = await filterUsableQuestionIds(db, actor, questionIds, now);
  const unusableIndex = questionIds.findIndex((id, index) => id !== usableIds[index]);
  if (unusableIndex >= 0) {
    throw new InvalidInputError(
      `Question ${unusableIndex + 1} is not available to you. Remove it from the test.`,
      'questionIds',
    );
  }
}

/** Throws unless `actor` may set a test for this audience with these questions. */
export async function assertUsableContents(
  db: Database,
  actor: Actor,
  test: TestInput,
  now: Date,
): Promise<void> {
  if (test.scope === 'national' && actor.role !== 'admin') {
    throw new ForbiddenError('Only an admin can set a nationwide test.');
  }
  const usableBatchIds = await filterUsableBatchIds(db, actor, test.batchIds);
  if (usableBatchIds.length < test.batchIds.length) {
    throw new ForbiddenError('You can set tests only for your own batches.');
  }
  await assertUsableQuestions(db, actor, test.questionIds, now);
}

export async function replaceTestQuestions(
  db: Database,
  testId: string,
  questionIds: string[],
): Promise<void> {
  await db.deleteFrom('testQuestions').where('testId', '=', testId).execute();
  if (questionIds.length > 0) {
    const rows = questionIds.map((questionId, questionIndex) => ({
      testId,
      questionId,
      questionIndex,
    }));
    await db.insertInto('testQuestions').values(rows).execute();
  }
}

export async function replaceTestBatches(
  db: Database,
  testId: string,
  batchIds: string[],
): Promise<void> {
  await db.deleteFrom('testBatches').where('testId', '=', testId).execute();
  if (batchIds.length > 0) {
    const rows = batchIds.map(batchId => ({ testId, batchId }));
    await db.insertInto('testBatches').values(rows).execute();
  }
}

/** In the order that publishing gives them. */
export async function getDraftQuestions(db: Database, testId: string): Promise<DraftQuestion[]> {
  const questions = await db
    .selectFrom('testQuestions')
    .innerJoin('questions', 'questions.id', 'testQuestions.questionId')
    .innerJoin('questionContents as contents', 'contents.questionId', 'questions.id')
    .innerJoin('topics', 'topics.id', 'questions.topicId')
    .innerJoin('chapters', 'chapters.id', 'topics.chapterId')
    .innerJoin('subjects', 'subjects.id', 'chapters.subjectId')
    .select(eb => [
      'questions.id',
      'questions.type',
      'questions.difficulty',
      'questions.topicId',
      'topics.chapterId',
      'chapters.subjectId',
      'subjects.name as subjectName',
      'contents.fingerprint',
      'contents.answer',
      'contents.stemDocument as stem',
      'contents.optionDocuments as options',
      'contents.solutionDocument as solution',
      jsonBuildObject({
        stem: eb.ref('contents.stem'),
        options: eb.ref('contents.options'),
        solution: eb.ref('contents.solution'),
      }).as('source'),
    ])
    .where('testQuestions.testId', '=', testId)
    .orderBy('testQuestions.questionIndex')
    .execute();
  return sortIntoSections(questions);
}

export function buildSections(questions: DraftQuestion[]): Section[] {
  const sections = new Map<string, Section>();
  for (const { subjectId, subjectName } of questions) {
    const questionCount = (sections.get(subjectId)?.questionCount ?? 0) + 1;
    sections.set(subjectId, { subjectId, name: subjectName, questionCount });
  }
  return [...sections.values()];
}

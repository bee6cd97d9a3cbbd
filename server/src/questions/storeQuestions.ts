import { randomUUID } from 'node:crypto';
import { splitIntoChunks } from '@ankpath/core/rules/collections';
import type { Insertable } from 'kysely';
import type { Database } from '../database/connection';
import { computeFingerprint, type PreparedQuestion } from './prepareQuestion';
import type { QuestionTables } from './tables';

type QuestionRow = Insertable<QuestionTables['questions']>;
type ContentRow = Insertable<QuestionTables['questionContents']>;

export type Authorship = Required<Pick<QuestionRow, 'authorId' | 'campusId' | 'createdAt'>>;

/** Small enough that serialising one batch does not hold up other requests. */
const INSERT_BATCH_SIZE = 100;

function toQuestionColumns(question: PreparedQuestion): Omit<QuestionRow, keyof Authorship> {
  const { topicId, type, mode, difficulty, openForPractice } = question;
  const hasSolution = question.documents.solution.length > 0;
  return { topicId, type, mode, difficulty, openForPractice, hasSolution };
}

function toContentColumns(question: PreparedQuestion): Omit<ContentRow, 'questionId'> {
  const { stem, options, solution, documents, starterKey } = question;
  return {
    starterKey,
    fingerprint: computeFingerprint(question),
    answer: JSON.stringify(question.answer),
    searchText: [stem, ...options].join('\n').normalize().toLowerCase(),
    stem,
    options,
    solution,
    stemDocument: JSON.stringify(documents.stem),
    optionDocuments: JSON.stringify(documents.options),
    solutionDocument: JSON.stringify(documents.solution),
  };
}

/** Returns the new IDs in the order of `questions`. Call it inside a transaction. */
export async function insertQuestions(
  db: Database,
  authorship: Authorship,
  questions: PreparedQuestion[],
): Promise<string[]> {
  const rows = questions.map(question => ({ id: randomUUID(), question }));
  for (const batch of splitIntoChunks(rows, INSERT_BATCH_SIZE)) {
    await db
      .insertInto('questions')
      .values(
        batch.map(({ id, question }) => ({ id, ...authorship, ...toQuestionColumns(question) })),
      )
      .execute();
    await db
      .insertInto('questionContents')
      .values(batch.map(({ id, question }) => ({ questionId: id, ...toContentColumns(question) })))
      .execute();
  }
  return rows.map(row => row.id);
}

/** Call it inside a transaction. */
export async function replaceQuestion(
  db: Database,
  questionId: string,
  question: PreparedQuestion,
  editedAt: Date,
): Promise<void> {
  await db
    .updateTable('questions')
    .set({ ...toQuestionColumns(question), needsEdit: false, editedAt })
    .where('id', '=', questionId)
    .execute();
  await db
    .updateTable('questionContents')
    .set(toContentColumns(question))
    .where('questionId', '=', questionId)
    .execute();
}

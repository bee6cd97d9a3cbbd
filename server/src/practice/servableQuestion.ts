import type { PracticeQuestion } from '@ankpath/core/contract/practice';
import type { AnswerKey } from '@ankpath/core/contract/questions';
import type { RichDocument } from '@ankpath/core/contract/richText';
import type { Database } from '../database/connection';
import { isQuestionServable } from './availability';

export interface ServableQuestion {
  /** The part that is sent before the student answers. */
  question: PracticeQuestion;
  answer: AnswerKey;
  solution: RichDocument;
  fingerprint: string;
  editedAt: Date | null;
}

/** Returns null unless practice may show this student the question now. */
export async function findServableQuestion(
  db: Database,
  studentId: string,
  questionId: string,
  now: Date,
): Promise<ServableQuestion | null> {
  const row = await db
    .selectFrom('questions')
    .innerJoin('questionContents', 'questionContents.questionId', 'questions.id')
    .select(['id', 'type', 'difficulty', 'topicId', 'fingerprint', 'editedAt', 'answer'])
    .select(['stemDocument as stem', 'optionDocuments as options', 'solutionDocument as solution'])
    .where('id', '=', questionId)
    .where(isQuestionServable(studentId, now))
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const { id, type, stem, options, difficulty, topicId, ...hiddenFields } = row;
  return { question: { id, type, stem, options, difficulty, topicId }, ...hiddenFields };
}

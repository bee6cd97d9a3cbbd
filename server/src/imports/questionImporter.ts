import type { QuestionInput } from '@ankpath/core/contract/questions';
import { STAFF } from '@ankpath/core/contract/route';
import { formatAnswerKey } from '@ankpath/core/rules/answerKeyText';
import {
  computeFingerprint,
  prepareQuestion,
  type PreparedQuestion,
} from '../questions/prepareQuestion';
import { insertQuestions } from '../questions/storeQuestions';
import { isQuestionReadableBy } from '../questions/visibility';
import type { Importer } from './importer';
import { createQuestionRowParser, QUESTION_COLUMNS } from './questionRows';

export const questionImporter: Importer<QuestionInput, PreparedQuestion> = {
  kind: 'questions',
  columns: QUESTION_COLUMNS,
  createRowParser: createQuestionRowParser,
  getRowKey: computeFingerprint,
  rowKeyLabel: 'question and options',
  canCreate: actor => STAFF.includes(actor.role),
  prepareInput: prepareQuestion,

  async compareWithStored({ db, actor, now }, rows) {
    // Only readable questions count: a match with any other would reveal it and its key.
    const storedQuestions = await db
      .selectFrom('questionContents')
      .innerJoin('questions', 'questions.id', 'questionContents.questionId')
      .select(['fingerprint', 'answer'])
      .where(eb => eb('fingerprint', '=', eb.fn.any(eb.val(rows.map(row => row.rowKey)))))
      .where(isQuestionReadableBy(actor, now))
      .execute();
    const answersByKey = new Map<string, string[]>();
    for (const { fingerprint, answer } of storedQuestions) {
      answersByKey.set(fingerprint, [
        ...(answersByKey.get(fingerprint) ?? []),
        formatAnswerKey(answer),
      ]);
    }
    const conflictingRows = rows.filter(({ rowKey, input }) => {
      const storedAnswers = answersByKey.get(rowKey);
      return storedAnswers && !storedAnswers.includes(formatAnswerKey(input.answer));
    });
    return {
      newRows: rows.filter(row => !answersByKey.has(row.rowKey)),
      conflicts: conflictingRows.map(({ rowNumber }) => ({
        row: rowNumber,
        message:
          'The bank has this question with another answer. Edit it there, and remove this row.',
      })),
    };
  },

  async insertRows({ db, actor, now }, rows) {
    const authorship = { authorId: actor.id, campusId: actor.campusId, createdAt: now };
    await insertQuestions(
      db,
      authorship,
      rows.map(row => row.input),
    );
  },
};

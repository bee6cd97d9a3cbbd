import type { QuestionInput } from '@ankpath/core/contract/questions';
import { STAFF } from '@ankpath/core/contract/route';
import { formatAnswerKey } from '@ankpath/core/rules/answerKeyText';
import { groupBy } from '@ankpath/core/rules/collections';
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
    const storedByKey = groupBy(storedQuestions, question => question.fingerprint);
    const conflictingRows = rows.filter(({ rowKey, input }) =>
      storedByKey
        .get(rowKey)
        ?.every(({ answer }) => formatAnswerKey(answer) !== formatAnswerKey(input.answer)),
    );
    return {
      newRows: rows.filter(row => !storedByKey.has(row.rowKey)),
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

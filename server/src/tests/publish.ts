import type { Test } from '@ankpath/core/contract/tests';
import type { Actor } from '@ankpath/core/rules/access';
import { findPublishProblem } from '@ankpath/core/rules/tests';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { InvalidInputError } from '../http/errors';
import {
  assertUsableContents,
  buildSections,
  getDraftQuestions,
  replaceTestQuestions,
  type DraftQuestion,
} from './draftContents';
import { storeCompressedPaper } from './paperContent';
import { lockManagedTest } from './staffAccess';
import { getTest } from './testQueries';

async function freezeQuestions(
  db: Database,
  testId: string,
  questions: DraftQuestion[],
): Promise<void> {
  const rows = questions.map((question, questionIndex) => ({
    testId,
    questionIndex,
    questionId: question.id,
    type: question.type,
    optionCount: question.options.length,
    difficulty: question.difficulty,
    subjectId: question.subjectId,
    chapterId: question.chapterId,
    topicId: question.topicId,
    fingerprint: question.fingerprint,
    answer: JSON.stringify(question.answer),
    stemDocument: JSON.stringify(question.stem),
    optionDocuments: JSON.stringify(question.options),
    solutionDocument: JSON.stringify(question.solution),
    source: JSON.stringify(question.source),
  }));
  await db.insertInto('paperQuestions').values(rows).execute();
  const paperOrderIds = questions.map(question => question.id);
  await replaceTestQuestions(db, testId, paperOrderIds);
}

/** A repeat changes nothing, so a lost reply is harmless. */
export function publishTest(context: ServerContext, actor: Actor, testId: string): Promise<Test> {
  const now = context.clock.now();
  return context.db.transaction().execute(async db => {
    await lockManagedTest(db, actor, testId);
    const test = await getTest(db, actor, testId, now);
    if (test.status !== 'draft') {
      return test;
    }
    const problem = findPublishProblem(test, now);
    if (problem) {
      throw new InvalidInputError(problem.message, problem.field);
    }
    await assertUsableContents(db, actor, test, now);

    const questions = await getDraftQuestions(db, testId);
    await freezeQuestions(db, testId, questions);
    const publishedTest = await db
      .updateTable('tests')
      .set({ publishedAt: now, sections: JSON.stringify(buildSections(questions)) })
      .where('id', '=', testId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await storeCompressedPaper(db, publishedTest, questions);
    await db.insertInto('scoreRevisions').values({ testId }).execute();
    return getTest(db, actor, testId, now);
  });
}

import type { List } from '@ankpath/core/contract/common';
import type {
  Correction,
  CorrectionInput,
  CorrectionPreview,
  EffectiveKey,
  KeyChange,
} from '@ankpath/core/contract/corrections';
import { findAnswerKeyProblem } from '@ankpath/core/contract/questions';
import type { Actor } from '@ankpath/core/rules/access';
import { getMarks, markQuestion } from '@ankpath/core/rules/scoring';
import { acceptChallengesOnCorrection } from '../challenges/decisions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ConflictError, InvalidInputError } from '../http/errors';
import { getPaperKey, type KeyedQuestion } from '../tests/paperKey';
import { getManagedTest, getReadableTest, lockManagedTest } from '../tests/staffAccess';
import type { TestRow } from '../tests/tables';
import { getAnswerCounts } from './answerCounts';
import { scoreDueAttemptsInline } from './scoreDueAttempts';

/** Returns the question as it is marked now, and how `change` would mark it. */
async function validateKeyChange(
  db: Database,
  test: TestRow,
  change: KeyChange,
): Promise<{ question: KeyedQuestion; newKey: EffectiveKey }> {
  if (!test.publishedAt) {
    const message = 'This test is still a draft. Edit the question in the bank instead.';
    throw new ConflictError('test_not_published', message);
  }
  const { questions } = await getPaperKey(db, test.id);
  const question = questions.find(({ id }) => id === change.questionId);
  if (!question) {
    throw new InvalidInputError('This question is not in the test.', 'questionId');
  }
  const newKey = { accepted: change.accepted ?? [], dropped: change.dropped ?? false };
  for (const acceptedKey of newKey.accepted) {
    const problem = findAnswerKeyProblem(acceptedKey, question.type, question.optionCount);
    if (problem) {
      throw new InvalidInputError(problem, 'accepted');
    }
  }
  return { question, newKey };
}

/** Oldest first. Does no access check. */
export async function getCorrections(db: Database, testId: string): Promise<Correction[]> {
  const rows = await db
    .selectFrom('keyCorrections')
    .innerJoin('users', 'users.id', 'keyCorrections.authorId')
    .select(['keyCorrections.id', 'keyCorrections.createdAt', 'users.name as authorName'])
    .select(['testId', 'questionId', 'accepted', 'dropped', 'reason', 'authorId'])
    .where('testId', '=', testId)
    .orderBy('keyRevision')
    .execute();
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function listCorrections(
  { db, clock }: ServerContext,
  actor: Actor,
  testId: string,
): Promise<List<Correction>> {
  await getReadableTest(db, actor, testId, clock.now());
  return { items: await getCorrections(db, testId), next: null };
}

export async function previewCorrection(
  context: ServerContext,
  actor: Actor,
  testId: string,
  change: KeyChange,
): Promise<CorrectionPreview> {
  const { db } = context;
  const test = await getManagedTest(db, actor, testId);
  const { question, newKey } = await validateKeyChange(db, test, change);
  await scoreDueAttemptsInline(context, testId);
  const answerCounts = await getAnswerCounts(db, testId, question.index);

  const preview: CorrectionPreview = { attemptCount: 0, raisedCount: 0, loweredCount: 0 };
  for (const { value, count: attemptCount } of answerCounts) {
    const oldMarks = getMarks(markQuestion(value, question), test);
    const newMarks = getMarks(markQuestion(value, newKey), test);
    preview.attemptCount += attemptCount;
    preview.raisedCount += newMarks > oldMarks ? attemptCount : 0;
    preview.loweredCount += newMarks < oldMarks ? attemptCount : 0;
  }
  return preview;
}

/**
 * Records the correction. Raising the test's key revision makes every attempt due for rescoring,
 * and ranks are pending until that is done.
 */
export async function createCorrection(
  context: ServerContext,
  actor: Actor,
  testId: string,
  input: CorrectionInput,
): Promise<Correction> {
  const correction = await context.db.transaction().execute(async db => {
    const test = await lockManagedTest(db, actor, testId);
    const { question, newKey } = await validateKeyChange(db, test, input);
    const keyRevision = test.keyRevision + 1;
    await db
      .insertInto('keyCorrections')
      .values({
        testId,
        questionId: question.id,
        keyRevision,
        accepted: JSON.stringify(newKey.accepted),
        dropped: newKey.dropped,
        reason: input.reason,
        authorId: actor.id,
        createdAt: context.clock.now(),
      })
      .execute();
    await db.updateTable('tests').set({ keyRevision }).where('id', '=', testId).execute();
    await db
      .updateTable('questions')
      .set({ needsEdit: true })
      .where('id', '=', question.id)
      .execute();
    const inserted = (await getCorrections(db, testId)).at(-1) as Correction;
    await acceptChallengesOnCorrection(db, inserted);
    await db
      .updateTable('scoreRevisions')
      .set({ statsNotBefore: null })
      .where('testId', '=', testId)
      .execute();
    return inserted;
  });
  await scoreDueAttemptsInline(context, testId);
  return correction;
}

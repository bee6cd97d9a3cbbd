import type { Test, TestInput } from '@ankpath/core/contract/tests';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { isConstraintViolation } from '../database/errors';
import { ConflictError, InvalidInputError } from '../http/errors';
import {
  assertUsableContents,
  filterUsableBatchIds,
  filterUsableQuestionIds,
  replaceTestBatches,
  replaceTestQuestions,
} from './draftContents';
import { openReleasedQuestions } from './release';
import { getReadableTest, lockManagedTest } from './staffAccess';
import type { TestRow } from './tables';
import { getQuestionIds, getTest } from './testQueries';

type SettingColumns = Pick<TestRow, Exclude<keyof TestInput, 'batchIds' | 'questionIds'>>;

class TestStartedError extends ConflictError {
  constructor() {
    super('test_started', 'This test has started, so it can no longer be deleted.');
  }
}

function toSettingColumns(input: TestInput): SettingColumns {
  return {
    title: input.title,
    scope: input.scope,
    startAt: new Date(input.startAt),
    endAt: new Date(input.endAt),
    durationMin: input.durationMin,
    correctMarks: input.correctMarks,
    wrongMarks: input.wrongMarks,
    solutions: input.solutions ?? 'afterClose',
    seriesId: input.seriesId ?? null,
  };
}

async function assertValidSettings(db: Database, input: TestInput): Promise<void> {
  if (input.scope === 'national' && input.solutions === 'afterSubmit') {
    const message = 'A nationwide test shows its solutions only after it closes.';
    throw new InvalidInputError(message, 'solutions');
  }
  if (!input.seriesId) {
    return;
  }
  if (input.scope === 'college') {
    throw new InvalidInputError('Only a nationwide test can belong to a series.', 'seriesId');
  }
  await db
    .selectFrom('series')
    .select('id')
    .where('id', '=', input.seriesId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new InvalidInputError('This series was not found.', 'seriesId'));
}

async function storeContents(
  db: Database,
  actor: Actor,
  testId: string,
  input: TestInput,
  now: Date,
): Promise<void> {
  const batchIds = input.scope === 'college' ? input.batchIds : [];
  await assertUsableContents(db, actor, { ...input, batchIds }, now);
  await replaceTestBatches(db, testId, batchIds);
  await replaceTestQuestions(db, testId, input.questionIds);
}

export function createTest(context: ServerContext, actor: Actor, input: TestInput): Promise<Test> {
  const now = context.clock.now();
  return context.db.transaction().execute(async db => {
    await assertValidSettings(db, input);
    const { id } = await db
      .insertInto('tests')
      .values({
        ...toSettingColumns(input),
        questionCount: input.questionIds.length,
        authorId: actor.id,
        campusId: actor.campusId,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await storeContents(db, actor, id, input, now);
    return getTest(db, actor, id, now);
  });
}

export function updateTest(
  context: ServerContext,
  actor: Actor,
  testId: string,
  input: TestInput,
): Promise<Test> {
  const now = context.clock.now();
  return context.db.transaction().execute(async db => {
    const test = await lockManagedTest(db, actor, testId);
    if (test.publishedAt) {
      const message = 'A published test cannot be edited. Copy it into a new draft.';
      throw new ConflictError('test_published', message);
    }
    await assertValidSettings(db, input);
    const previousQuestionIds = await getQuestionIds(db, testId);
    // The admin who makes a teacher's draft nationwide becomes the author of that paper.
    const becomesNational = test.scope === 'college' && input.scope === 'national';
    await db
      .updateTable('tests')
      .set({
        ...toSettingColumns(input),
        questionCount: input.questionIds.length,
        ...(becomesNational && { authorId: actor.id, campusId: actor.campusId }),
      })
      .where('id', '=', testId)
      .execute();
    await storeContents(db, actor, testId, input, now);
    await openReleasedQuestions(db, previousQuestionIds, now);
    return getTest(db, actor, testId, now);
  });
}

/** A teacher's copy of a nationwide test is a college test. */
export async function copyTest(
  context: ServerContext,
  actor: Actor,
  testId: string,
): Promise<Test> {
  const { db } = context;
  const now = context.clock.now();
  await getReadableTest(db, actor, testId, now);
  const original = await getTest(db, actor, testId, now);
  return createTest(context, actor, {
    ...original,
    ...(actor.role !== 'admin' && { scope: 'college', seriesId: null }),
    batchIds: await filterUsableBatchIds(db, actor, original.batchIds),
    questionIds: await filterUsableQuestionIds(db, actor, original.questionIds, now),
  });
}

export async function deleteTest(
  context: ServerContext,
  actor: Actor,
  testId: string,
): Promise<void> {
  const now = context.clock.now();
  try {
    await context.db.transaction().execute(async db => {
      const test = await lockManagedTest(db, actor, testId);
      if (test.publishedAt && now >= test.startAt) {
        throw new TestStartedError();
      }
      const questionIds = await getQuestionIds(db, testId);
      await db.deleteFrom('tests').where('id', '=', testId).execute();
      await openReleasedQuestions(db, questionIds, now);
    });
  } catch (error) {
    // A student started it between the check and the delete.
    throw isConstraintViolation(error, 'attempts_test_id_fkey') ? new TestStartedError() : error;
  }
}

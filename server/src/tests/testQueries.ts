import type { AttemptSummary } from '@ankpath/core/contract/attempts';
import type { Test, TestSummary } from '@ankpath/core/contract/tests';
import type { Actor } from '@ankpath/core/rules/access';
import { multiplyMarks } from '@ankpath/core/rules/marks';
import { getTestSolutionsAt } from '@ankpath/core/rules/release';
import { canManageTest, canReadPaper, getTestStatus } from '@ankpath/core/rules/tests';
import type { SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/connection';
import type { Tables } from '../database/schema';
import { NotFoundError } from '../http/errors';
import { isTestVisibleTo } from './staffAccess';
import type { TestRow } from './tables';

export interface TestListRow extends TestRow {
  series: TestSummary['series'];
  batches: { id: string; name: string }[];
}

export type TestQuery = SelectQueryBuilder<Tables, 'tests', TestListRow>;

/** Selects every test, with the columns that `toTestSummary` needs. */
export function selectTests(db: Database): TestQuery {
  return db
    .selectFrom('tests')
    .selectAll('tests')
    .select(eb => [
      jsonObjectFrom(
        eb
          .selectFrom('series')
          .select(['series.id', 'series.name', 'series.stream'])
          .whereRef('series.id', '=', 'tests.seriesId'),
      ).as('series'),
      jsonArrayFrom(
        eb
          .selectFrom('testBatches')
          .innerJoin('batches', 'batches.id', 'testBatches.batchId')
          .select(['batches.id', 'batches.name'])
          .whereRef('testBatches.testId', '=', 'tests.id')
          .orderBy('batches.name'),
      ).as('batches'),
    ]);
}

export function toTestSummary(
  row: TestListRow,
  attempt: AttemptSummary | null,
  now: Date,
): TestSummary {
  return {
    id: row.id,
    title: row.title,
    scope: row.scope,
    status: getTestStatus(row, now),
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    durationMin: row.durationMin,
    correctMarks: row.correctMarks,
    wrongMarks: row.wrongMarks,
    solutions: row.solutions,
    solutionsAt: getTestSolutionsAt(row).toISOString(),
    questionCount: row.questionCount,
    maxScore: multiplyMarks(row.correctMarks, row.questionCount),
    sections: row.sections,
    series: row.series,
    batchIds: row.batches.map(batch => batch.id),
    batchNames: row.batches.map(batch => batch.name),
    attempt,
  };
}

export async function getQuestionIds(db: Database, testId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('testQuestions')
    .select('questionId')
    .where('testId', '=', testId)
    .orderBy('questionIndex')
    .execute();
  return rows.map(row => row.questionId);
}

export async function getTest(
  db: Database,
  actor: Actor,
  testId: string,
  now: Date,
): Promise<Test> {
  const row = await selectTests(db)
    .where('tests.id', '=', testId)
    .where(isTestVisibleTo(db, actor))
    .executeTakeFirstOrThrow(() => new NotFoundError('test'));
  const isPaperReadable = canReadPaper(actor, row, now);
  return {
    ...toTestSummary(row, null, now),
    authorId: row.authorId,
    seriesId: row.seriesId,
    questionIds: isPaperReadable ? await getQuestionIds(db, testId) : [],
    canManage: canManageTest(actor, row),
    canReadPaper: isPaperReadable,
  };
}

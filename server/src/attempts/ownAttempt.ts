import type { Attempt, AttemptSummary } from '@ankpath/core/contract/attempts';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import { anyUuid } from '../database/arrays';
import { NotFoundError } from '../http/errors';
import { scoreAttemptIfDue } from '../scoring/scoreDueAttempts';
import { getPaperKey, type PaperKey } from '../tests/paperKey';
import type { TestRow } from '../tests/tables';
import { buildAttempts, getAttemptStandings, toAttemptSummary } from './attemptReply';
import { readAnswerSheets } from './readAnswers';
import type { AttemptRow } from './tables';

export interface OwnAttempt {
  row: AttemptRow;
  attempt: Attempt;
  key: PaperKey;
  areSolutionsOut: boolean;
}

/** Auto-submits or rescores the attempt first if that is due, so it never waits for a job. */
export async function getOwnAttempt(
  context: ServerContext,
  student: Actor,
  attemptId: string,
): Promise<OwnAttempt> {
  const { db } = context;
  const now = context.clock.now();
  const storedRow = await db
    .selectFrom('attempts')
    .selectAll()
    .where('id', '=', attemptId)
    .where('studentId', '=', student.id)
    .executeTakeFirstOrThrow(() => new NotFoundError('attempt'));
  const key = await getPaperKey(db, storedRow.testId);
  const row = await scoreAttemptIfDue(context, storedRow, key.keyRevision);
  const [attempt] = await buildAttempts(db, key, [row], await readAnswerSheets(db, [row]), now);
  return { row, attempt: attempt as Attempt, key, areSolutionsOut: now >= row.solutionsAt };
}

/** A student's attempts at `tests`, by test ID. Like `getOwnAttempt`, it never waits for a job. */
export async function getAttemptSummaries(
  context: ServerContext,
  studentId: string,
  tests: readonly TestRow[],
): Promise<Map<string, AttemptSummary>> {
  const now = context.clock.now();
  const storedRows = await context.db
    .selectFrom('attempts')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('testId', '=', anyUuid(tests.map(test => test.id)))
    .execute();
  const storedRowsByTest = new Map(storedRows.map(row => [row.testId, row]));

  const attempts: { row: AttemptRow; endAt: Date }[] = [];
  for (const { id, keyRevision, endAt } of tests) {
    const storedRow = storedRowsByTest.get(id);
    if (storedRow) {
      attempts.push({ row: await scoreAttemptIfDue(context, storedRow, keyRevision), endAt });
    }
  }
  const closedRows = attempts.filter(({ endAt }) => now >= endAt).map(({ row }) => row);
  const standings = await getAttemptStandings(context.db, closedRows);
  return new Map(
    attempts.map(({ row, endAt }) => [
      row.testId,
      toAttemptSummary(row, endAt, standings.get(row.id), now),
    ]),
  );
}

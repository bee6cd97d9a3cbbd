import { sql, type RawBuilder } from 'kysely';
import type { AttemptRow } from '../attempts/tables';
import type { Database } from '../database/connection';

/** An attempt is due when it is open past its deadline, or was scored against an older key. */
export function isScoringDue(attempt: AttemptRow, keyRevision: number, now: Date): boolean {
  return attempt.status === 'inProgress'
    ? attempt.deadline <= now
    : attempt.keyRevision < keyRevision;
}

/** `isScoringDue` as a condition on `attempts` joined with `tests`. */
export function hasDueScoring(now: Date): RawBuilder<boolean> {
  return sql`(attempts.key_revision < tests.key_revision
    and (attempts.status <> 'inProgress' or attempts.deadline <= ${now}))`;
}

/**
 * A subquery for the first entry of each test in a partial index on `attempts` that starts with
 * `test_id`. This skip scan reads one entry per test, where `distinct` would read one per attempt.
 */
export function selectFirstPerTest(
  indexColumns: RawBuilder<unknown>,
  indexPredicate: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`(
    with recursive found as (
      (select ${indexColumns} from attempts where ${indexPredicate} order by ${indexColumns} limit 1)
      union all
      select next.* from found, lateral (
        select ${indexColumns} from attempts where ${indexPredicate} and test_id > found.test_id
        order by ${indexColumns} limit 1
      ) next
    )
    select * from found
  )`;
}

/** A subquery for the IDs of tests with due attempts. Its cost does not grow with a cohort. */
export function selectDueTestIds(now: Date): RawBuilder<{ id: string }> {
  const earliestDeadlines = selectFirstPerTest(sql`test_id, deadline`, sql`status = 'inProgress'`);
  return sql`
    select test_id as id from ${earliestDeadlines} as earliest where deadline <= ${now}
    union
    select id from tests where key_revision > 1 and key_revision > (
      select min(key_revision) from attempts where test_id = tests.id and key_revision > 0
    )`;
}

export async function findDueAttemptIds(
  db: Database,
  testId: string,
  now: Date,
  limit: number | null,
): Promise<string[]> {
  const attempts = await db
    .selectFrom('tests')
    .innerJoin('attempts', 'attempts.testId', 'tests.id')
    .select('attempts.id')
    .where('tests.id', '=', testId)
    // Checked once, before the join, so that a test with nothing due costs no scan of its attempts.
    .where(sql<boolean>`${testId}::uuid in (${selectDueTestIds(now)})`)
    .where(hasDueScoring(now))
    .limit(limit)
    .execute();
  return attempts.map(attempt => attempt.id);
}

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

/** A subquery for the IDs of tests with due attempts. It reads only small partial indexes. */
export function selectDueTestIds(now: Date): RawBuilder<{ id: string }> {
  return sql`
    select test_id as id from attempts where status = 'inProgress' and deadline <= ${now}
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

import type { RankStatus } from '@ankpath/core/contract/attempts';
import { getRankStatus } from '@ankpath/core/rules/ranks';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';

export interface ScoringState {
  rankStatus: RankStatus;
  /** Rises whenever a score of the test is added, changed or removed. */
  revision: number;
}

/** A condition on `tests`: no attempt is in progress or scored against an older key. */
export function isTestFullyScored(): RawBuilder<boolean> {
  // min() reads one index entry, whatever the number of attempts and the table statistics.
  return sql`coalesce(
    (select min(key_revision) from attempts where test_id = tests.id) >= tests.key_revision, true
  )`;
}

export async function getScoringState(
  db: Database,
  testId: string,
  now: Date,
): Promise<ScoringState> {
  const { endAt, isFullyScored, revision } = await db
    .selectFrom('tests')
    .innerJoin('scoreRevisions', 'scoreRevisions.testId', 'tests.id')
    .select(['endAt', 'revision', isTestFullyScored().as('isFullyScored')])
    .where('tests.id', '=', testId)
    .executeTakeFirstOrThrow(() => new NotFoundError('test'));
  return { rankStatus: getRankStatus(endAt, isFullyScored, now), revision };
}

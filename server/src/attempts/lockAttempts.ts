import { anyUuid } from '../database/arrays';
import type { Database } from '../database/connection';
import type { AttemptRow } from './tables';

/**
 * Locks the attempts until the transaction `db` ends. To rule out deadlocks, every writer locks
 * attempts in ID order, and before the row of `scoreRevisions`.
 */
export function lockAttempts(db: Database, attemptIds: readonly string[]): Promise<AttemptRow[]> {
  return db
    .selectFrom('attempts')
    .selectAll()
    .where('id', '=', anyUuid(attemptIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

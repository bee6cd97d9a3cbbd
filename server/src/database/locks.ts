import { sql } from 'kysely';
import type { Database } from './connection';

/** Waits for the advisory lock named `lockName`, and holds it until the transaction `db` ends. */
export async function acquireTransactionLock(db: Database, lockName: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(db);
}

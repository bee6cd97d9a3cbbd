import {
  findSummaryExpiry,
  summarizeTopic,
  type TopicSummary,
} from '@ankpath/core/rules/topicSummary';
import { sql, type SelectQueryBuilder } from 'kysely';
import { lockStudent } from '../accounts/lockUser';
import { lockAttempts } from '../attempts/lockAttempts';
import type { Clock, ServerContext } from '../context';
import { anyUuid } from '../database/arrays';
import type { Database } from '../database/connection';
import type { Tables } from '../database/schema';
import { readTopicHistories, type TopicHistories } from './topicHistories';

/**
 * Returns the stored summaries by topic ID. The transaction `db` took the student's lock before it
 * read `histories`.
 */
export async function storeTopicSummaries(
  db: Database,
  studentId: string,
  histories: TopicHistories,
  now: Date,
): Promise<Map<string, TopicSummary | null>> {
  if (histories.size === 0) {
    return new Map();
  }
  const rows = [...histories].map(([topicId, history]) => ({
    topicId,
    expiresAt: findSummaryExpiry(history, now),
    summary: summarizeTopic(history, now),
  }));
  await sql`
    insert into topic_summaries (student_id, computed_at, topic_id, expires_at, summary)
    select ${studentId}, ${now}, computed.* from json_to_recordset(${JSON.stringify(rows)})
      as computed ("topicId" uuid, "expiresAt" timestamptz, summary json)
    on conflict (student_id, topic_id) do update set
      computed_at = excluded.computed_at, expires_at = excluded.expires_at,
      summary = excluded.summary`.execute(db);
  return new Map(rows.map(row => [row.topicId, row.summary]));
}

/** The transaction `db` holds the student's lock. */
export async function rebuildTopicSummaries(
  db: Database,
  studentId: string,
  topicIds: string[],
  now: Date,
): Promise<void> {
  await storeTopicSummaries(db, studentId, await readTopicHistories(db, studentId, topicIds), now);
}

function selectStaleAttemptIds(
  db: Database,
  studentId: string,
): SelectQueryBuilder<Tables, 'attempts', { id: string }> {
  return db
    .selectFrom('attempts')
    .select('id')
    .where('studentId', '=', studentId)
    .where('areTopicsStale', '=', true);
}

/** A summary that was computed after `now` is from a clock that has since been set back. */
function selectExpiredTopicIds(
  db: Database,
  studentId: string,
  now: Date,
): SelectQueryBuilder<Tables, 'topicSummaries', { id: string }> {
  return db
    .selectFrom('topicSummaries')
    .select('topicId as id')
    .where('studentId', '=', studentId)
    .where(eb => eb('expiresAt', '<=', now).or('computedAt', '>', now));
}

async function rebuildStaleSummaries(db: Database, studentId: string, clock: Clock): Promise<void> {
  await lockStudent(db, studentId);
  const attemptIds = (await selectStaleAttemptIds(db, studentId).execute()).map(({ id }) => id);
  await lockAttempts(db, attemptIds);
  await db
    .updateTable('attempts')
    .set({ areTopicsStale: false })
    .where('id', '=', anyUuid(attemptIds))
    .execute();

  const now = clock.now();
  const testedTopicIds = db
    .selectFrom('answerHistory')
    .select('topicId as id')
    .where('attemptId', '=', anyUuid(attemptIds));
  const topics = await selectExpiredTopicIds(db, studentId, now).union(testedTopicIds).execute();
  const topicIds = topics.map(topic => topic.id);
  await rebuildTopicSummaries(db, studentId, topicIds, now);
}

/**
 * Rebuilds the student's summaries that have expired, or whose history a test has changed. The
 * caller refreshes the student's attempts first.
 */
export async function refreshTopicSummaries(
  { db, clock }: ServerContext,
  studentId: string,
): Promise<void> {
  const staleRows = await selectStaleAttemptIds(db, studentId)
    .unionAll(selectExpiredTopicIds(db, studentId, clock.now()))
    .limit(1)
    .execute();
  if (staleRows.length > 0) {
    await db
      .transaction()
      .execute(transaction => rebuildStaleSummaries(transaction, studentId, clock));
  }
}

import type { TopicStat, TopicStats } from '@ankpath/core/contract/stats';
import {
  computeMastery,
  getDangerWindowStart,
  LAST_RESULT_COUNT,
  listDangerTopics,
} from '@ankpath/core/rules/topics';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { refreshStudentAttempts } from '../scoring/scoreDueAttempts';

/**
 * The sort key of `answer_history`. Until a test's solutions are out, its answers are sorted by
 * outcome: in paper order, the last 20 results would tell which answers were right.
 */
export function getHistoryOrder(now: Date, direction: 'asc' | 'desc'): RawBuilder<unknown> {
  const keys = [sql`answered_at`, sql`case when solutions_at > ${now} then outcome end`, sql`id`];
  return sql.join(keys.map(key => sql`${key} ${sql.raw(direction)}`));
}

/** By topic ID, oldest first. */
async function readLastResults(
  db: Database,
  studentId: string,
  now: Date,
  topicId?: string,
): Promise<Map<string, boolean[]>> {
  const latestResults = sql<boolean[]>`to_json(array(
    select outcome = 'correct' from answer_history
    where student_id = ${studentId} and topic_id = topics.id
      and visible_at <= ${now} and outcome <> 'blank'
    order by ${getHistoryOrder(now, 'desc')}
    limit ${LAST_RESULT_COUNT}
  ))`;
  const rows = await db
    .selectFrom('topics')
    .select(['id', latestResults.as('latestResults')])
    .where(eb => eb.and({ id: topicId }))
    .execute();
  return new Map(rows.map(row => [row.id, row.latestResults.toReversed()]));
}

function readTopicTotals(
  db: Database,
  studentId: string,
  now: Date,
  topicId?: string,
): Promise<Omit<TopicStat, 'studentId' | 'mastery' | 'lastResults'>[]> {
  const isRecent = sql`answered_at >= ${getDangerWindowStart(now)}`;
  const figures = db
    .selectFrom('answerHistory')
    .select([
      'topicId',
      sql<number>`count(*) filter (where outcome <> 'blank')`.as('attempted'),
      sql<number>`count(*) filter (where outcome = 'correct')`.as('correct'),
      sql<number>`coalesce(sum(marks_lost) filter (where ${isRecent}), 0)`.as('marksLost'),
      sql<number>`count(*) filter (where ${isRecent} and outcome = 'wrong')`.as('recentWrongCount'),
    ])
    .where(eb => eb.and({ studentId, topicId }))
    .where('visibleAt', '<=', now)
    .groupBy('topicId');
  return db
    .selectFrom(figures.as('figures'))
    .innerJoin('topics', 'topics.id', 'figures.topicId')
    .innerJoin('chapters', 'chapters.id', 'topics.chapterId')
    .innerJoin('subjects', 'subjects.id', 'chapters.subjectId')
    .selectAll('figures')
    .select([
      'topics.name as topicName',
      'chapterId',
      'chapters.name as chapterName',
      'subjectId',
      'subjects.name as subjectName',
    ])
    .orderBy('subjects.position')
    .orderBy('chapters.classLevel')
    .orderBy('chapters.position')
    .orderBy('topics.position')
    .execute();
}

/** In syllabus order. The caller refreshes the student's attempts first. */
export async function readTopicStats(
  db: Database,
  studentId: string,
  now: Date,
  topicId?: string,
): Promise<TopicStat[]> {
  const [topicTotals, lastResults] = await Promise.all([
    readTopicTotals(db, studentId, now, topicId),
    readLastResults(db, studentId, now, topicId),
  ]);
  return topicTotals.map(totals => ({
    ...totals,
    studentId,
    mastery: computeMastery(totals),
    lastResults: lastResults.get(totals.topicId) ?? [],
  }));
}

/** Returns null if the student has never met the topic. */
export async function readTopicStat(
  db: Database,
  studentId: string,
  topicId: string,
  now: Date,
): Promise<TopicStat | null> {
  const [topicStat] = await readTopicStats(db, studentId, now, topicId);
  return topicStat ?? null;
}

/** When the last answers that wait for a test's solutions enter the figures, or null. */
export async function readPendingUntil(
  db: Database,
  studentId: string,
  now: Date,
): Promise<string | null> {
  const { visibleAt } = await db
    .selectFrom('attempts')
    .innerJoin('answerHistory', 'answerHistory.attemptId', 'attempts.id')
    .select(eb => eb.fn.max('visibleAt').as('visibleAt'))
    .where('attempts.studentId', '=', studentId)
    .where('attempts.solutionsAt', '>', now)
    .executeTakeFirstOrThrow();
  return visibleAt && visibleAt > now ? visibleAt.toISOString() : null;
}

export async function getTopicStats(
  context: ServerContext,
  studentId: string,
): Promise<TopicStats> {
  await refreshStudentAttempts(context, studentId);
  const items = await readTopicStats(context.db, studentId, context.clock.now());
  return { items, next: null, danger: listDangerTopics(items) };
}

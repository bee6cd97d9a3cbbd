import type { TopicStat, TopicStats } from '@ankpath/core/contract/stats';
import {
  computeMastery,
  countResults,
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
export function getHistoryOrder(now: Date): RawBuilder<unknown> {
  return sql`answered_at, case when solutions_at > ${now} then outcome end, id`;
}

/** In syllabus order. The caller refreshes the student's attempts first. */
export async function readTopicStats(
  db: Database,
  studentId: string,
  now: Date,
  topicId?: string,
): Promise<TopicStat[]> {
  const isRecent = sql`answered_at >= ${getDangerWindowStart(now)}`;
  const figures = db
    .selectFrom('answerHistory')
    .select([
      'topicId',
      sql<boolean[] | null>`to_json(
        array_agg(outcome = 'correct' order by ${getHistoryOrder(now)})
        filter (where outcome <> 'blank'))`.as('results'),
      sql<number>`coalesce(sum(marks_lost) filter (where ${isRecent}), 0)`.as('marksLost'),
      sql<number>`count(*) filter (where ${isRecent} and outcome = 'wrong')`.as('recentWrongCount'),
    ])
    .where(eb => eb.and({ studentId, topicId }))
    .where('visibleAt', '<=', now)
    .groupBy('topicId');
  const rows = await db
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
  return rows.map(({ results, ...row }) => {
    const counts = countResults(results ?? []);
    const lastResults = results?.slice(-LAST_RESULT_COUNT) ?? [];
    return { studentId, ...row, ...counts, mastery: computeMastery(counts), lastResults };
  });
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

import type { TopicPath, TopicStat, TopicStats } from '@ankpath/core/contract/stats';
import { computeMastery, listDangerTopics } from '@ankpath/core/rules/topics';
import { summarizeTopic, type TopicSummary } from '@ankpath/core/rules/topicSummary';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/schema';
import { refreshStudentAttempts } from '../scoring/scoreDueAttempts';
import { readTopicHistory } from './topicHistories';
import { refreshTopicSummaries } from './topicSummaries';

export interface SummarizedTopic extends TopicPath {
  summary: TopicSummary;
}

function selectTopicPaths(
  db: Database,
): SelectQueryBuilder<Tables, 'topics' | 'chapters' | 'subjects', TopicPath> {
  return db
    .selectFrom('topics')
    .innerJoin('chapters', 'chapters.id', 'topics.chapterId')
    .innerJoin('subjects', 'subjects.id', 'chapters.subjectId')
    .select([
      'topics.id as topicId',
      'topics.name as topicName',
      'chapterId',
      'chapters.name as chapterName',
      'subjectId',
      'subjects.name as subjectName',
    ]);
}

export function toTopicStat(studentId: string, { summary, ...path }: SummarizedTopic): TopicStat {
  return { studentId, mastery: computeMastery(summary.figures), ...path, ...summary.figures };
}

/** The topics that the student has met, in syllabus order. The caller refreshes their attempts first. */
export async function loadSummarizedTopics(
  context: ServerContext,
  studentId: string,
): Promise<SummarizedTopic[]> {
  await refreshTopicSummaries(context, studentId);
  return selectTopicPaths(context.db)
    .innerJoin('topicSummaries', 'topicSummaries.topicId', 'topics.id')
    .select('summary')
    .where('studentId', '=', studentId)
    .where('summary', 'is not', null)
    .$narrowType<{ summary: NotNull }>()
    .orderBy('subjects.position')
    .orderBy('chapters.classLevel')
    .orderBy('chapters.position')
    .orderBy('topics.position')
    .execute();
}

/** Adds the topic's names to `summary`. */
export async function buildTopicStat(
  db: Database,
  studentId: string,
  topicId: string,
  summary: TopicSummary,
): Promise<TopicStat> {
  const path = await selectTopicPaths(db)
    .where('topics.id', '=', topicId)
    .executeTakeFirstOrThrow();
  return toTopicStat(studentId, { ...path, summary });
}

/** Computed from the history, so it needs no refresh. Null if the student has never met the topic. */
export async function readTopicStat(
  db: Database,
  studentId: string,
  topicId: string,
  now: Date,
): Promise<TopicStat | null> {
  const summary = summarizeTopic(await readTopicHistory(db, studentId, topicId), now);
  return summary && buildTopicStat(db, studentId, topicId, summary);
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
  const topics = await loadSummarizedTopics(context, studentId);
  const items = topics.map(topic => toTopicStat(studentId, topic));
  return { items, next: null, danger: listDangerTopics(items) };
}

import type { PageQuery } from '@ankpath/core/contract/common';
import type { RichDocument, WithGlyphs } from '@ankpath/core/contract/richText';
import type {
  ClearedTopic,
  DangerArea,
  DangerAreas,
  TestLoss,
  TopicStat,
} from '@ankpath/core/contract/stats';
import type { Actor } from '@ankpath/core/rules/access';
import {
  findAnswerPatterns,
  PATTERN_SAMPLE_SIZE,
  type TimedAnswer,
} from '@ankpath/core/rules/answerPatterns';
import { groupBy } from '@ankpath/core/rules/collections';
import { sumMarks } from '@ankpath/core/rules/marks';
import { getExamPaceSec } from '@ankpath/core/rules/practice';
import {
  getDangerWindowStart,
  isEarlySign,
  listDangerTopics,
  sortByLoss,
} from '@ankpath/core/rules/topics';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { anyUuid } from '../database/arrays';
import type { Database } from '../database/connection';
import { refreshStudentAttempts } from '../scoring/scoreDueAttempts';
import { attachGlyphs } from '../typesetting/glyphs';
import {
  loadSummarizedTopics,
  readPendingUntil,
  toTopicStat,
  type SummarizedTopic,
} from './topicStats';

const DANGER_PAGE_SIZE = 8;

interface TopicScope {
  studentId: string;
  topicIds: string[];
  now: Date;
}

async function readRemedies(db: Database, topicIds: string[]): Promise<Map<string, RichDocument>> {
  const rows = await db
    .selectFrom('topics')
    .select(['id', 'remedyDocument'])
    .where('id', '=', anyUuid(topicIds))
    .execute();
  return new Map(rows.map(row => [row.id, row.remedyDocument]));
}

/** Leaves out unreleased tests, where a split by time or difficulty could single out a question. */
async function readPatternSamples(
  db: Database,
  { studentId, topicIds, now }: TopicScope,
): Promise<Map<string, TimedAnswer[]>> {
  const { rows } = await sql<TimedAnswer & { topicId: string }>`
    select answer.* from unnest(${topicIds}::uuid[]) as topic (id), lateral (
      select topic_id, outcome, time_sec, difficulty, attempt_id is not null as is_from_test
      from answer_history
      where student_id = ${studentId} and topic_id = topic.id
        and answered_at >= ${getDangerWindowStart(now)}
        and visible_at <= ${now} and solutions_at <= ${now}
      order by answered_at desc, id desc
      limit ${PATTERN_SAMPLE_SIZE}
    ) answer`.execute(db);
  return groupBy(rows, row => row.topicId);
}

async function readTestLosses(
  db: Database,
  { studentId, topicIds, now }: TopicScope,
): Promise<Map<string, TestLoss[]>> {
  const rows = await db
    .selectFrom('answerHistory as history')
    .innerJoin('attempts', 'attempts.id', 'history.attemptId')
    .innerJoin('tests', 'tests.id', 'attempts.testId')
    .select([
      'topicId',
      'attempts.id as attemptId',
      'attempts.solutionsAt',
      'tests.title as testTitle',
      sql<number>`sum(marks_lost)`.as('marksLost'),
      sql<string[]>`array_agg(question_id order by history.id)`.as('questionIds'),
    ])
    .where('history.studentId', '=', studentId)
    .where('attempts.studentId', '=', studentId)
    .where('topicId', '=', anyUuid(topicIds))
    .where('answeredAt', '>=', getDangerWindowStart(now))
    .where('visibleAt', '<=', now)
    .where('marksLost', '>', 0)
    .groupBy(['topicId', 'attempts.id', 'tests.id'])
    .orderBy('attempts.submittedAt', 'desc')
    .execute();
  const losses = rows.map(({ solutionsAt, questionIds, ...row }) => ({
    ...row,
    questionIds: solutionsAt <= now ? questionIds : [],
    solutionsAt: solutionsAt.toISOString(),
  }));
  return groupBy(losses, loss => loss.topicId);
}

async function addDangerDetails(
  db: Database,
  student: Actor,
  topicStats: TopicStat[],
  now: Date,
): Promise<DangerArea[]> {
  const scope = { studentId: student.id, topicIds: topicStats.map(topic => topic.topicId), now };
  const [remedies, samples, losses] = await Promise.all([
    readRemedies(db, scope.topicIds),
    readPatternSamples(db, scope),
    readTestLosses(db, scope),
  ]);
  return topicStats.map(topic => ({
    ...topic,
    remedy: remedies.get(topic.topicId) ?? [],
    patterns: findAnswerPatterns(samples.get(topic.topicId) ?? [], getExamPaceSec(student.stream)),
    testLosses: losses.get(topic.topicId) ?? [],
  }));
}

/** Latest first. */
function listClearedTopics(studentId: string, topics: SummarizedTopic[]): ClearedTopic[] {
  return topics
    .flatMap(topic => {
      const { clearance } = topic.summary;
      return clearance ? [{ ...toTopicStat(studentId, topic), ...clearance }] : [];
    })
    .sort((first, second) => second.clearedAt.localeCompare(first.clearedAt));
}

export async function getDangerAreas(
  context: ServerContext,
  student: Actor,
  { cursor = '0', limit = DANGER_PAGE_SIZE }: PageQuery,
): Promise<WithGlyphs<DangerAreas>> {
  const { db } = context;
  await refreshStudentAttempts(context, student.id);
  const now = context.clock.now();
  const [topics, pendingUntil] = await Promise.all([
    loadSummarizedTopics(context, student.id),
    readPendingUntil(db, student.id, now),
  ]);
  const topicStats = topics.map(topic => toTopicStat(student.id, topic));
  const danger = listDangerTopics(topicStats);
  const endIndex = Number(cursor) + limit;
  const items = await addDangerDetails(db, student, danger.slice(Number(cursor), endIndex), now);
  return {
    ...(await attachGlyphs(db, { items })),
    next: endIndex < danger.length ? String(endIndex) : null,
    dangerCount: danger.length,
    marksLost: sumMarks(danger.map(topic => topic.marksLost)),
    earlySigns: sortByLoss(topicStats.filter(isEarlySign)),
    cleared: listClearedTopics(student.id, topics),
    topicCount: topicStats.length,
    pendingUntil,
  };
}

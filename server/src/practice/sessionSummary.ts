import type { SessionSummary, SessionTotals } from '@ankpath/core/contract/practice';
import type { Actor } from '@ankpath/core/rules/access';
import { getQuestionModes } from '@ankpath/core/rules/practice';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { getTopicStats } from '../stats/topicStats';
import { getAvailability } from './availability';
import { countDueMistakes } from './mistakes';
import { getOwnSession } from './sessions';
import type { PracticeSessionRow } from './tables';

const EARLIER_DRILL_COUNT = 5;

type QuestionCounts = Pick<SessionSummary, 'roundQuestionCount' | 'otherTopicQuestionCount'>;

/** The latest sessions that meet `condition` and have an attempted question, latest first. */
async function readSessionTotals(
  db: Database,
  condition: RawBuilder<boolean>,
  limit: number,
): Promise<SessionTotals[]> {
  const rows = await db
    .selectFrom('practiceSessions')
    .innerJoin('practiceAnswers', 'practiceAnswers.sessionId', 'practiceSessions.id')
    .select([
      'id as sessionId',
      'startedAt',
      sql<number>`count(*)`.as('attempted'),
      sql<number>`count(*) filter (where outcome = 'correct')`.as('correct'),
      sql<number>`round(avg(time_sec))`.as('meanTimeSec'),
    ])
    .where(condition)
    .where('outcome', '!=', 'blank')
    .groupBy('id')
    .orderBy('startedAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(row => ({ ...row, startedAt: row.startedAt.toISOString() }));
}

async function countQuestions(
  context: ServerContext,
  student: Actor,
  { mode, chapterId, topicId }: PracticeSessionRow,
): Promise<QuestionCounts> {
  if (!chapterId) {
    const dueCount = await countDueMistakes(context.db, student.id, context.clock.now());
    return { roundQuestionCount: dueCount, otherTopicQuestionCount: 0 };
  }
  const { items } = await getAvailability(context, student, chapterId);
  const counts = { roundQuestionCount: 0, otherTopicQuestionCount: 0 };
  for (const item of items.filter(candidate => getQuestionModes(mode).includes(candidate.mode))) {
    if (topicId === null || item.topicId === topicId) {
      counts.roundQuestionCount += item.questionCount;
    } else {
      counts.otherTopicQuestionCount += item.questionCount;
    }
  }
  return counts;
}

export async function getSessionSummary(
  context: ServerContext,
  student: Actor,
  sessionId: string,
): Promise<SessionSummary> {
  const { db } = context;
  const session = await getOwnSession(db, student.id, sessionId);
  const isEarlierDrill = sql<boolean>`
    student_id = ${student.id} and mode = 'speed' and started_at < ${session.startedAt}`;
  const [[totals], earlierDrills, questionCounts, topicStats] = await Promise.all([
    readSessionTotals(db, sql`id = ${sessionId}`, 1),
    session.mode === 'speed' ? readSessionTotals(db, isEarlierDrill, EARLIER_DRILL_COUNT) : [],
    countQuestions(context, student, session),
    getTopicStats(context, student.id),
  ]);
  return {
    sessionId,
    startedAt: session.startedAt.toISOString(),
    attempted: totals?.attempted ?? 0,
    correct: totals?.correct ?? 0,
    meanTimeSec: totals?.meanTimeSec ?? null,
    level: session.level,
    ...questionCounts,
    topicStat: topicStats.items.find(topic => topic.topicId === session.topicId) ?? null,
    nextDangerTopic: topicStats.danger.find(topic => topic.topicId !== session.topicId) ?? null,
    earlierDrills,
  };
}

import { splitIntoChunks } from '@ankpath/core/rules/collections';
import { selectTopScoreCounts } from '@ankpath/core/rules/ranks';
import { getEarlierTime } from '@ankpath/core/rules/submit';
import { SECOND_MS } from '@ankpath/core/rules/time';
import { sql } from 'kysely';
import { readResponses } from '../attempts/readAnswers';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { acquireTransactionLock } from '../database/locks';
import { getPaperKey, type PaperKey } from '../tests/paperKey';
import { incrementAnswerCount, replaceAnswerCounts, type AnswerCounter } from './answerCounts';
import {
  addAttemptToTally,
  addGroupTally,
  countAnswer,
  createGroupTally,
  selectCommonAnswers,
  type GroupTally,
} from './questionTallies';
import { getGroupScoreCounts } from './scoreCounts';
import type { TopScorers } from './tables';

const READ_BATCH_SIZE = 500;
const WRITE_BATCH_SIZE = 100;
/** Keeps a trickle of late submits from making a large cohort's refresh run without pause. */
const COOLDOWN_MS_PER_THOUSAND_ATTEMPTS = SECOND_MS;

interface TestStats {
  talliesByGroup: Map<string, GroupTally>;
  topScorers: TopScorers;
  /** Over all attempts, in paper order. */
  answerCounters: AnswerCounter[];
}

/** Finished attempts that share a campus and the same batches. */
interface Cohort {
  groupIds: string[];
  attempts: { id: string; score: number }[];
}

async function readCohorts(db: Database, testId: string): Promise<Cohort[]> {
  const rows = await db
    .selectFrom('attempts')
    .select([
      'campusId',
      'batchIds',
      sql<Cohort['attempts']>`json_agg(json_build_object('id', id, 'score', score))`.as('attempts'),
    ])
    .where('testId', '=', testId)
    .where('score', 'is not', null)
    .groupBy(['campusId', 'batchIds'])
    .execute();
  return rows.map(({ campusId, batchIds, attempts }) => ({
    groupIds: [testId, campusId, ...batchIds],
    attempts,
  }));
}

async function getLowestTopScore(db: Database, testId: string): Promise<number> {
  const scoreCounts = await getGroupScoreCounts(db, testId);
  return selectTopScoreCounts(scoreCounts).at(-1)?.score ?? Infinity;
}

async function computeStats(db: Database, key: PaperKey): Promise<TestStats> {
  const lowestTopScore = await getLowestTopScore(db, key.id);
  const talliesByGroup = new Map<string, GroupTally>();
  const answerCounters = key.questions.map((): AnswerCounter => new Map());
  const topAnswerCounts = key.questions.map((): AnswerCounter => new Map());
  let topScorerCount = 0;

  for (const cohort of await readCohorts(db, key.id)) {
    const cohortTally = createGroupTally(key.questions);
    for (const attempts of splitIntoChunks(cohort.attempts, READ_BATCH_SIZE)) {
      const responsesByAttempt = await readResponses(db, attempts);
      for (const attempt of attempts) {
        const responses = responsesByAttempt.get(attempt.id) ?? [];
        addAttemptToTally(cohortTally, key.questions, responses);
        answerCounters.forEach((counter, index) => {
          incrementAnswerCount(counter, responses[index]?.value ?? null);
        });
        if (attempt.score >= lowestTopScore) {
          topScorerCount += 1;
          topAnswerCounts.forEach((counts, index) => {
            countAnswer(counts, responses[index]?.value ?? null);
          });
        }
      }
    }
    for (const groupId of cohort.groupIds) {
      const groupTally = talliesByGroup.get(groupId) ?? createGroupTally(key.questions);
      addGroupTally(groupTally, cohortTally);
      talliesByGroup.set(groupId, groupTally);
    }
  }
  const commonAnswers = topAnswerCounts.map(selectCommonAnswers);
  return {
    talliesByGroup,
    answerCounters,
    topScorers: { attemptCount: topScorerCount, commonAnswers },
  };
}

async function replaceStats(db: Database, testId: string, stats: TestStats): Promise<void> {
  await db.deleteFrom('questionStats').where('testId', '=', testId).execute();
  for (const groups of splitIntoChunks([...stats.talliesByGroup], WRITE_BATCH_SIZE)) {
    const rows = groups.map(([groupId, { attemptCount, tallies }]) => ({
      testId,
      groupId,
      attemptCount,
      tallies: JSON.stringify(tallies),
      topScorers: groupId === testId ? JSON.stringify(stats.topScorers) : null,
    }));
    await db.insertInto('questionStats').values(rows).execute();
  }
}

/** The cooldown never delays the refresh that follows the close. */
function getCooldownEnd(key: PaperKey, stats: TestStats, now: Date): Date {
  const attemptCount = stats.talliesByGroup.get(key.id)?.attemptCount ?? 0;
  const cooldownMs = Math.floor(attemptCount / 1000) * COOLDOWN_MS_PER_THOUSAND_ATTEMPTS;
  const cooldownEnd = new Date(now.getTime() + cooldownMs);
  return now < key.endAt ? getEarlierTime(cooldownEnd, key.endAt) : cooldownEnd;
}

export function readRevisions(
  db: Database,
  testId: string,
): Promise<{ revision: number; statsRevision: number }> {
  return db
    .selectFrom('scoreRevisions')
    .select(['revision', 'statsRevision'])
    .where('testId', '=', testId)
    .executeTakeFirstOrThrow();
}

/** Recomputes a test's per-question figures, if any score has changed since the last time. */
export async function refreshQuestionStats(context: ServerContext, testId: string): Promise<void> {
  // Read first: if a score changes during the pass, the result is stale again and is recomputed.
  const { revision, statsRevision } = await readRevisions(context.db, testId);
  if (statsRevision >= revision) {
    return;
  }
  const startedAt = context.clock.now();
  const key = await getPaperKey(context.db, testId);
  const stats = await computeStats(context.db, key);

  await context.db.transaction().execute(async db => {
    // Not the lock of the scoreRevisions row, which would make submits wait for this write.
    await acquireTransactionLock(db, `questionStats:${testId}`);
    if ((await readRevisions(db, testId)).statsRevision >= revision) {
      return;
    }
    await replaceStats(db, testId, stats);
    await replaceAnswerCounts(db, testId, stats.answerCounters);
    await db
      .updateTable('scoreRevisions')
      .set({ statsRevision: revision, statsNotBefore: getCooldownEnd(key, stats, startedAt) })
      .where('testId', '=', testId)
      .execute();
  });
}

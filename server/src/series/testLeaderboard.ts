import {
  LEADERBOARD_SIZE,
  NEIGHBOUR_COUNT,
  type LeaderboardEntry,
  type TestLeaderboard,
} from '@ankpath/core/contract/series';
import type { Actor } from '@ankpath/core/rules/access';
import { multiplyMarks } from '@ankpath/core/rules/marks';
import { computeStanding, countAttempts } from '@ankpath/core/rules/ranks';
import { countHigherAttempts, findPercentileTargets } from '@ankpath/core/rules/series';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { readSnapshot } from '../database/snapshot';
import { NotFoundError } from '../http/errors';
import { getScoringState } from '../scoring/rankStatus';
import { getGroupScoreCounts } from '../scoring/scoreCounts';
import { PUBLIC_NAME } from './publicName';

type Ranking = Pick<TestLeaderboard, 'rankedCount' | 'top' | 'around' | 'own'>;

const EMPTY_RANKING: Ranking = { rankedCount: 0, top: [], around: [], own: null };

// Each subquery is one bounded range of attempts_score_index, whose order is (score desc, id).

function selectTopIds(testId: string): RawBuilder<string> {
  return sql`(
    select id from attempts where test_id = ${testId} and score is not null
    order by score desc, id limit ${LEADERBOARD_SIZE}
  )`;
}

/** Selects `own` and at least `NEIGHBOUR_COUNT` attempts on each side, where there are so many. */
function selectNeighbourIds(
  testId: string,
  own: { id: string; score: number },
): RawBuilder<string> {
  const attempts = sql`select id from attempts where test_id = ${testId}`;
  const limit = sql`limit ${NEIGHBOUR_COUNT + 1}`;
  return sql`(
    (${attempts} and score > ${own.score} order by score, id desc ${limit})
    union all (${attempts} and score = ${own.score} and id < ${own.id} order by id desc ${limit})
    union all (${attempts} and score = ${own.score} and id >= ${own.id} order by id ${limit})
    union all (${attempts} and score < ${own.score} order by score desc, id ${limit})
  )`;
}

function filterNeighbours(entries: LeaderboardEntry[]): LeaderboardEntry[] {
  const ownIndex = entries.findIndex(entry => entry.isOwn);
  return entries.filter((_entry, index) => Math.abs(index - ownIndex) <= NEIGHBOUR_COUNT);
}

/** `db` must be a snapshot, so that the score counts agree with the attempts. */
async function getRanking(db: Database, student: Actor, testId: string): Promise<Ranking> {
  const scoreCounts = await getGroupScoreCounts(db, testId);
  const higherCounts = countHigherAttempts(scoreCounts);

  function getHigherCount(score: number): number {
    const higherCount = higherCounts.get(score);
    if (higherCount === undefined) {
      throw new Error(`score_counts has no row for testId=${testId}, score=${score}`);
    }
    return higherCount;
  }

  async function getEntries(attemptIds: RawBuilder<string>): Promise<LeaderboardEntry[]> {
    const rows = await db
      .selectFrom('attempts')
      .innerJoin('users', 'users.id', 'attempts.studentId')
      .innerJoin('campuses', 'campuses.id', 'attempts.campusId')
      .select(['studentId', 'score', 'campuses.name as campusName', PUBLIC_NAME])
      .where('attempts.id', 'in', attemptIds)
      .orderBy('score', 'desc')
      .orderBy('attempts.id')
      .$narrowType<{ score: NotNull }>()
      .execute();
    return rows.map(({ studentId, ...entry }) => ({
      ...entry,
      rank: getHigherCount(entry.score) + 1,
      isOwn: studentId === student.id,
    }));
  }

  const rankedCount = countAttempts(scoreCounts);
  const top = await getEntries(selectTopIds(testId));
  const attempt = await db
    .selectFrom('attempts')
    .select(['id', 'score'])
    .where('studentId', '=', student.id)
    .where('testId', '=', testId)
    .executeTakeFirst();
  if (!attempt || attempt.score === null) {
    return { ...EMPTY_RANKING, rankedCount, top };
  }
  const { id, score } = attempt;
  const { rank, percentile } = computeStanding(getHigherCount(score), rankedCount);
  return {
    rankedCount,
    top,
    around: filterNeighbours(await getEntries(selectNeighbourIds(testId, { id, score }))),
    own: { score, rank, percentile, targets: findPercentileTargets(scoreCounts, score) },
  };
}

export function getTestLeaderboard(
  context: ServerContext,
  student: Actor,
  testId: string,
): Promise<TestLeaderboard> {
  return readSnapshot(context.db, async db => {
    const { title, correctMarks, questionCount } = await db
      .selectFrom('tests')
      .select(['title', 'correctMarks', 'questionCount'])
      .where('id', '=', testId)
      .where('scope', '=', 'national')
      .where('publishedAt', 'is not', null)
      .executeTakeFirstOrThrow(() => new NotFoundError('leaderboard'));
    const { rankStatus } = await getScoringState(db, testId, context.clock.now());
    const ranking =
      rankStatus === 'pending' ? EMPTY_RANKING : await getRanking(db, student, testId);
    return { title, maxScore: multiplyMarks(correctMarks, questionCount), rankStatus, ...ranking };
  });
}

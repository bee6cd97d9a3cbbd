import {
  LEADERBOARD_SIZE,
  NEIGHBOUR_COUNT,
  type LeaderboardEntry,
  type SeriesLeaderboard,
} from '@ankpath/core/contract/series';
import type { Actor } from '@ankpath/core/rules/access';
import type { NotNull } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { readSnapshot } from '../database/snapshot';
import { NotFoundError } from '../http/errors';
import { PUBLIC_NAME } from './publicName';
import { areStandingsStale } from './standings';

async function getEntries(
  db: Database,
  student: Actor,
  seriesId: string,
  [firstPosition, lastPosition]: [number, number],
): Promise<LeaderboardEntry[]> {
  const rows = await db
    .selectFrom('seriesStandings')
    .innerJoin('users', 'users.id', 'seriesStandings.studentId')
    .innerJoin('campuses', 'campuses.id', 'users.campusId')
    .select(['studentId', 'rank', 'meanPercentile as score', 'campuses.name as campusName'])
    .select(PUBLIC_NAME)
    .where('seriesId', '=', seriesId)
    .where(eb => eb.between('position', firstPosition, lastPosition))
    .orderBy('position')
    .$narrowType<{ rank: NotNull }>()
    .execute();
  return rows.map(({ studentId, ...entry }) => ({ ...entry, isOwn: studentId === student.id }));
}

export function getSeriesLeaderboard(
  context: ServerContext,
  student: Actor,
  seriesId: string,
): Promise<SeriesLeaderboard> {
  return readSnapshot(context.db, async db => {
    const { title, rankedCount, position, isUpdating } = await db
      .selectFrom('series')
      .leftJoin('seriesRevisions', 'seriesRevisions.seriesId', 'series.id')
      .leftJoin('seriesStandings as own', join =>
        join.onRef('own.seriesId', '=', 'series.id').on('own.studentId', '=', student.id),
      )
      .select(['name as title', 'rankedCount', 'position'])
      .select(areStandingsStale(context.clock.now()).as('isUpdating'))
      .where('series.id', '=', seriesId)
      .executeTakeFirstOrThrow(() => new NotFoundError('series'));
    const top = await getEntries(db, student, seriesId, [1, LEADERBOARD_SIZE]);
    const around =
      position === null
        ? []
        : await getEntries(db, student, seriesId, [
            position - NEIGHBOUR_COUNT,
            position + NEIGHBOUR_COUNT,
          ]);
    return { title, rankedCount: rankedCount ?? 0, top, around, isUpdating };
  });
}

import { getRequiredTestCount, listScoreStandings } from '@ankpath/core/rules/series';
import { SECOND_MS } from '@ankpath/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { acquireTransactionLock } from '../database/locks';
import { isTestFullyScored } from '../scoring/rankStatus';
import { getGroupScoreCounts } from '../scoring/scoreCounts';

/** After a rebuild, the next one waits a second for each this many ranked students. */
const STUDENTS_PER_DELAY_SECOND = 10_000;

interface ScorePercentile {
  testId: string;
  score: number;
  percentile: number;
}

/** A condition on `tests`. */
export function isTestClosed(now: Date): RawBuilder<boolean> {
  return sql`(tests.published_at is not null and tests.end_at <= ${now})`;
}

/** A condition on `series`: a test has closed, or a score has changed, since the last rebuild. */
export function areStandingsStale(now: Date): RawBuilder<boolean> {
  return sql`(
    select count(*) > 0 and (count(*), sum(score_revisions.revision))
      is distinct from (min(stored.closed_test_count), min(stored.revision_sum))
    from tests
      join score_revisions on score_revisions.test_id = tests.id
      left join series_revisions stored on stored.series_id = tests.series_id
    where tests.series_id = series.id and ${isTestClosed(now)}
  )`;
}

export async function findDueSeriesIds({ db, clock }: ServerContext): Promise<string[]> {
  const now = clock.now();
  const { rows } = await sql<{ id: string }>`
    select id from series
    where ${areStandingsStale(now)}
      and id not in (select series_id from series_revisions where refresh_not_before > ${now})
      and (
        select bool_and(${isTestFullyScored()}) from tests
        where tests.series_id = series.id and ${isTestClosed(now)}
      )`.execute(db);
  return rows.map(row => row.id);
}

async function getScorePercentiles(db: Database, testId: string): Promise<ScorePercentile[]> {
  const scoreCounts = await getGroupScoreCounts(db, testId);
  return listScoreStandings(scoreCounts).map(standing => ({ testId, ...standing }));
}

/** Returns the number of ranked students. */
async function replaceStandings(
  db: Database,
  seriesId: string,
  percentiles: ScorePercentile[],
  requiredTestCount: number,
): Promise<number> {
  const { rows } = await sql<{ rankedCount: number }>`
    with means as (
      select student_id, count(*) as test_count, count(*) >= ${requiredTestCount} as is_ranked,
        round(avg(percentile), 7) as mean_percentile
      from attempts join unnest(
        ${percentiles.map(entry => entry.testId)}::uuid[],
        ${percentiles.map(entry => entry.score)}::numeric[],
        ${percentiles.map(entry => entry.percentile)}::numeric[]
      ) as percentiles (test_id, score, percentile) using (test_id, score)
      group by student_id
    ), deleted as (
      delete from series_standings stored
      where series_id = ${seriesId}
        and not exists (select from means where means.student_id = stored.student_id)
    ), upserted as (
      insert into series_standings as stored
        (series_id, student_id, test_count, mean_percentile, rank, position)
      select ${seriesId}, student_id, test_count, mean_percentile,
        case when is_ranked then rank() over (order by is_ranked desc, mean_percentile desc) end,
        case when is_ranked then
          row_number() over (order by is_ranked desc, mean_percentile desc, student_id)
        end
      from means
      on conflict (student_id, series_id) do update
      set test_count = excluded.test_count, mean_percentile = excluded.mean_percentile,
        rank = excluded.rank, position = excluded.position
      where stored is distinct from excluded
    )
    select count(*) as ranked_count from means where is_ranked`.execute(db);
  return rows[0]?.rankedCount ?? 0;
}

export function rebuildStandings(context: ServerContext, seriesId: string): Promise<void> {
  return context.db.transaction().execute(async db => {
    await acquireTransactionLock(db, `seriesStandings:${seriesId}`);
    // Revisions are read before scores, so a score that changes meanwhile leaves the result stale.
    const tests = await db
      .selectFrom('tests')
      .innerJoin('scoreRevisions', 'scoreRevisions.testId', 'tests.id')
      .select(['testId', 'revision'])
      .where('seriesId', '=', seriesId)
      .where(isTestClosed(context.clock.now()))
      .execute();
    if (tests.length === 0) {
      return;
    }

    const percentiles: ScorePercentile[] = [];
    for (const { testId } of tests) {
      percentiles.push(...(await getScorePercentiles(db, testId)));
    }
    const requiredTestCount = getRequiredTestCount(tests.length);
    const rankedCount = await replaceStandings(db, seriesId, percentiles, requiredTestCount);

    const delayMs = Math.floor(rankedCount / STUDENTS_PER_DELAY_SECOND) * SECOND_MS;
    const revision = {
      closedTestCount: tests.length,
      revisionSum: tests.reduce((sum, test) => sum + test.revision, 0),
      rankedCount,
      refreshNotBefore: new Date(context.clock.now().getTime() + delayMs),
    };
    await db
      .insertInto('seriesRevisions')
      .values({ seriesId, ...revision })
      .onConflict(conflict => conflict.column('seriesId').doUpdateSet(revision))
      .execute();
  });
}

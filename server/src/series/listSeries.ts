import type { List } from '@ankpath/core/contract/common';
import type {
  SeriesDetails,
  SeriesStanding,
  SeriesSummary,
  SubjectChapters,
} from '@ankpath/core/contract/series';
import type { Actor } from '@ankpath/core/rules/access';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import { listTests } from '../tests/listTests';
import { areStandingsStale, isTestClosed } from './standings';

/** Every series if `seriesId` is null. The one whose calendar ends last comes first. */
async function getSummaries(
  { db, clock }: ServerContext,
  actor: Actor,
  seriesId: string | null,
): Promise<SeriesSummary[]> {
  const now = clock.now();
  const standing = sql<SeriesStanding | null>`(
    select json_build_object(
      'testCount', test_count, 'meanPercentile', mean_percentile,
      'rank', rank, 'rankedCount', ranked_count
    )
    from series_standings join series_revisions using (series_id)
    where series_id = series.id and student_id = ${actor.id}
  )`;
  const { rows } = await sql<SeriesSummary>`
    select series.id, series.name, series.stream,
      count(tests.id) as test_count,
      count(tests.id) filter (where ${isTestClosed(now)}) as closed_test_count,
      count(attempts.score) as taken_count,
      ${standing} as standing,
      ${areStandingsStale(now)} as is_updating
    from series
      left join tests on tests.series_id = series.id and tests.published_at is not null
      left join attempts on attempts.test_id = tests.id and attempts.student_id = ${actor.id}
    where series.id = coalesce(${seriesId}, series.id)
    group by series.id
    order by max(tests.end_at) desc, series.name`.execute(db);
  return rows;
}

export async function listSeries(
  context: ServerContext,
  actor: Actor,
): Promise<List<SeriesSummary>> {
  const summaries = await getSummaries(context, actor, null);
  const isForStudent = (series: SeriesSummary): boolean =>
    series.takenCount > 0 || (series.testCount > 0 && series.stream === actor.stream);
  return {
    items: actor.role === 'student' ? summaries.filter(isForStudent) : summaries,
    next: null,
  };
}

/** In syllabus order, and without question counts, which would describe the paper. */
async function getTestChapters(
  db: Database,
  seriesId: string,
): Promise<(SubjectChapters & { testId: string })[]> {
  const { rows } = await sql<SubjectChapters & { testId: string }>`
    select test_id, subjects.name as subject_name,
      array_agg(chapters.name order by chapters.class_level, chapters.position) as chapter_names
    from (
      select distinct test_id, chapter_id from paper_questions
      where test_id in (select id from tests where series_id = ${seriesId})
    ) covered
      join chapters on chapters.id = covered.chapter_id
      join subjects on subjects.id = chapters.subject_id
    group by test_id, subjects.id
    order by subjects.position`.execute(db);
  return rows;
}

export async function getSeries(
  context: ServerContext,
  student: Actor,
  seriesId: string,
): Promise<SeriesDetails> {
  const [summary] = await getSummaries(context, student, seriesId);
  if (!summary) {
    throw new NotFoundError('series');
  }
  const { items } = await listTests(context, student, { seriesId, limit: summary.testCount });
  const chapters = await getTestChapters(context.db, seriesId);
  const tests = items
    .sort((a, b) => a.startAt.localeCompare(b.startAt) || a.endAt.localeCompare(b.endAt))
    .map(test => ({
      ...test,
      subjects: chapters
        .filter(({ testId }) => testId === test.id)
        .map(({ subjectName, chapterNames }) => ({ subjectName, chapterNames })),
    }));
  return { ...summary, tests };
}

import { multiplyMarks, sumMarks } from '@ankpath/core/rules/marks';
import {
  computeStanding,
  countAttempts,
  selectTopScoreCounts,
  type ScoreCount,
  type Standing,
} from '@ankpath/core/rules/ranks';
import { computeAccuracyPercent } from '@ankpath/core/rules/scoring';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { isTestFullyScored } from './rankStatus';

// A group is identified by the ID of the test itself, a campus, a batch or a subject.

/** The attempts of one group that have one score, with sums over them. */
export interface ScoreCountRow extends ScoreCount {
  correctCount: number;
  wrongCount: number;
  timeSec: number;
}

type ScoreCountTuple = [
  score: number,
  attemptCount: number,
  correctCount: number,
  wrongCount: number,
  timeSec: number,
];

export interface StandingQuery {
  testId: string;
  groupId: string;
  score: number;
  /** The key revision of `score`. With it, a score that has since been corrected gets no rank. */
  keyRevision?: number;
}

/** `score` and `timeSec` are unrounded means. */
export interface CohortFigures {
  attemptCount: number;
  score: number;
  /** From 0 to 100. Null if nobody answered. */
  accuracy: number | null;
  timeSec: number;
}

function toScoreCountRow(tuple: ScoreCountTuple): ScoreCountRow {
  const [score, attemptCount, correctCount, wrongCount, timeSec] = tuple;
  return { score, attemptCount, correctCount, wrongCount, timeSec };
}

/** Has an entry for each of `groupIds`, highest score first. */
export async function getScoreCounts(
  db: Database,
  testId: string,
  groupIds: readonly string[],
): Promise<Map<string, ScoreCountRow[]>> {
  // One row per group: 50 campuses have some 15,000 counts, and decoding a row for each is slow.
  const { rows } = await sql<{ groupId: string; tuples: ScoreCountTuple[] }>`
    select requested.id as group_id, to_json(array(
      select array[score, attempt_count, correct_count, wrong_count, time_sec]
      from score_counts where test_id = ${testId} and group_id = requested.id
      order by score desc
    )) as tuples
    from unnest(${groupIds}::uuid[]) as requested (id)`.execute(db);
  return new Map(rows.map(({ groupId, tuples }) => [groupId, tuples.map(toScoreCountRow)]));
}

/** The counts of one group, by default the whole test, highest score first. */
export async function getGroupScoreCounts(
  db: Database,
  testId: string,
  groupId: string = testId,
): Promise<ScoreCountRow[]> {
  return (await getScoreCounts(db, testId, [groupId])).get(groupId) ?? [];
}

/**
 * One standing per query, from one snapshot. It is null for an empty group, and while the test has
 * attempts to score. The caller checks that the test has closed.
 */
export async function getStandings(
  db: Database,
  queries: readonly StandingQuery[],
): Promise<(Standing | null)[]> {
  if (queries.length === 0) {
    return [];
  }
  const { rows } = await sql<{ higherCount: number; rankedCount: number; isCurrent: boolean }>`
    select counts.*, (
      select ${isTestFullyScored()} and coalesce(query.key_revision = tests.key_revision, true)
      from tests where id = query.test_id
    ) as is_current
    from unnest(
      ${queries.map(query => query.testId)}::uuid[],
      ${queries.map(query => query.groupId)}::uuid[],
      ${queries.map(query => query.score)}::numeric[],
      ${queries.map(query => query.keyRevision)}::integer[]
    ) with ordinality as query (test_id, group_id, score, key_revision, position), lateral (
      select coalesce(sum(attempt_count) filter (where score > query.score), 0) as higher_count,
        coalesce(sum(attempt_count), 0) as ranked_count
      from score_counts where test_id = query.test_id and group_id = query.group_id
    ) counts
    order by query.position`.execute(db);
  return rows.map(({ higherCount, rankedCount, isCurrent }) =>
    isCurrent && rankedCount > 0 ? computeStanding(higherCount, rankedCount) : null,
  );
}

function computeCohortFigures(rows: readonly ScoreCountRow[]): CohortFigures {
  const sumColumn = (column: keyof ScoreCountRow): number =>
    rows.reduce((total, row) => total + row[column], 0);
  const attemptCount = countAttempts(rows);
  return {
    attemptCount,
    score: sumMarks(rows.map(row => multiplyMarks(row.score, row.attemptCount))) / attemptCount,
    accuracy: computeAccuracyPercent(sumColumn('correctCount'), sumColumn('wrongCount')),
    timeSec: sumColumn('timeSec') / attemptCount,
  };
}

/** The figures of one whole group and of its top 10%. Null for an empty group. */
export function summarizeScoreCounts(
  rows: readonly ScoreCountRow[],
): { average: CohortFigures; top: CohortFigures } | null {
  if (rows.length === 0) {
    return null;
  }
  return {
    average: computeCohortFigures(rows),
    top: computeCohortFigures(selectTopScoreCounts(rows)),
  };
}

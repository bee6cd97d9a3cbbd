import Joi from 'joi';
import type { RankStatus } from './attempts';
import { streamSchema, type List, type Stream } from './common';
import { ADMINS, ALL_ROLES, declareReply, defineRoute, STUDENTS, type EmptyReply } from './route';
import type { TestSummary } from './tests';

export const LEADERBOARD_SIZE = 100;
/** Entries shown on each side of the caller. */
export const NEIGHBOUR_COUNT = 5;

export interface SeriesInput {
  name: string;
  stream: Stream;
}

export interface Series extends SeriesInput {
  id: string;
}

export interface SeriesStanding {
  /** Closed tests that the student sat. */
  testCount: number;
  meanPercentile: number;
  /** Null if the student sat fewer than half of the closed tests. */
  rank: number | null;
  rankedCount: number;
}

export interface SeriesSummary extends Series {
  /** Published tests, closed ones included. */
  testCount: number;
  closedTestCount: number;
  /** The caller's finished attempts, also at tests that are still open. */
  takenCount: number;
  /** Null until the caller has sat a closed test. */
  standing: SeriesStanding | null;
  /** Scores have changed since the standings were computed. */
  isUpdating: boolean;
}

export interface SubjectChapters {
  subjectName: string;
  chapterNames: string[];
}

export interface SeriesTest extends TestSummary {
  subjects: SubjectChapters[];
}

export interface SeriesDetails extends SeriesSummary {
  /** By start time. */
  tests: SeriesTest[];
}

export interface LeaderboardEntry {
  rank: number;
  /** The score in a test, or the mean percentile in a series. */
  score: number;
  campusName: string;
  /** Null unless its owner chose to show it. */
  name: string | null;
  isOwn: boolean;
}

export interface Leaderboard {
  title: string;
  rankedCount: number;
  top: LeaderboardEntry[];
  /** The caller and their neighbours. Empty if the caller has no rank. */
  around: LeaderboardEntry[];
}

export interface PercentileTarget {
  percentile: number;
  /** The lowest score that reaches `percentile`. */
  score: number;
  /** 0 once reached. */
  missingMarks: number;
}

/** Has no entries while `rankStatus` is `pending`. */
export interface TestLeaderboard extends Leaderboard {
  maxScore: number;
  rankStatus: RankStatus;
  own: { score: number; rank: number; percentile: number; targets: PercentileTarget[] } | null;
}

export interface SeriesLeaderboard extends Leaderboard {
  isUpdating: boolean;
}

export const seriesSchema = Joi.object<SeriesInput>({
  name: Joi.string().trim().normalize().max(80).required().label('Name'),
  stream: streamSchema.required().label('Stream'),
});

export const seriesRoutes = {
  /** A student gets the series with a published test that are of their stream, or that they sat. */
  listSeries: defineRoute({
    method: 'GET',
    path: '/series',
    access: ALL_ROLES,
    reply: declareReply<List<SeriesSummary>>(),
  }),
  getSeries: defineRoute({
    method: 'GET',
    path: '/series/:id',
    access: STUDENTS,
    reply: declareReply<SeriesDetails>(),
  }),
  createSeries: defineRoute({
    method: 'POST',
    path: '/series',
    access: ADMINS,
    input: seriesSchema,
    reply: declareReply<Series>(),
  }),
  updateSeries: defineRoute({
    method: 'PUT',
    path: '/series/:id',
    access: ADMINS,
    input: seriesSchema,
    reply: declareReply<Series>(),
  }),
  /** Refused while the series holds a test or a draft. */
  deleteSeries: defineRoute({
    method: 'DELETE',
    path: '/series/:id',
    access: ADMINS,
    reply: declareReply<EmptyReply>(),
  }),
  getSeriesLeaderboard: defineRoute({
    method: 'GET',
    path: '/series/:id/leaderboard',
    access: STUDENTS,
    reply: declareReply<SeriesLeaderboard>(),
  }),
  /** For nationwide tests only. */
  getTestLeaderboard: defineRoute({
    method: 'GET',
    path: '/tests/:id/leaderboard',
    access: STUDENTS,
    reply: declareReply<TestLeaderboard>(),
  }),
};

import Joi from 'joi';
import type { Standing } from '../rules/ranks';
import type { AttemptStatus, RankStatus } from './attempts';
import {
  idSchema,
  pageQueryKeys,
  searchSchema,
  type List,
  type PageQuery,
  type Timestamp,
} from './common';
import type { AnswerValue } from './questions';
import type {
  CohortComparison,
  RankGroup,
  ResultTest,
  ScoreDistribution,
  TopicLoss,
} from './results';
import type { WithGlyphs } from './richText';
import { declareReply, defineRoute, STAFF, type FileReply } from './route';
import type { PreviewQuestion } from './tests';

/** `absent` is anyone in the audience who has not started, also while the test is open. */
export const PARTICIPATION_STATUSES = ['submitted', 'inProgress', 'absent'] as const;
export type ParticipationStatus = (typeof PARTICIPATION_STATUSES)[number];

/** Student counts. */
export type Participation = Record<ParticipationStatus, number>;

export interface GroupResult extends RankGroup {
  participation: Participation;
  /** Null until someone in the group has finished. */
  scores: (CohortComparison & { highestScore: number }) | null;
}

/** An answer other than the key that most of the top scorers gave. */
export interface SuspectKey {
  questionId: string;
  index: number;
  value: AnswerValue;
  agreeingCount: number;
  topScorerCount: number;
}

export type NameScope = 'all' | 'campus' | 'batches';

export interface TestResults {
  test: ResultTest & { startAt: Timestamp; solutionsAt: Timestamp; maxScore: number };
  rankStatus: RankStatus;
  canReadPaper: boolean;
  canCorrectKey: boolean;
  /** Whose names the caller's student lists and export hold. */
  nameScope: NameScope;
  /** The values that `groupId` may take. */
  filterGroups: RankGroup[];
  /** The campuses of a nationwide test, or the batches of a college test. Never filtered. */
  comparedGroups: GroupResult[];
  participation: Participation;
  /** Null until someone has finished. */
  distribution: ScoreDistribution | null;
  /** The per-question figures have yet to follow the latest scores. */
  isRecounting: boolean;
  /** `marksLost` is the mean per student. Empty unless `canReadPaper`. */
  teachAgainTopics: TopicLoss[];
  /** Never filtered. Empty unless `canReadPaper`. */
  suspectKeys: SuspectKey[];
}

export interface QuestionResult extends PreviewQuestion {
  topicName: string;
  correctCount: number;
  wrongCount: number;
  blankCount: number;
  /** By option index. Empty for a numeric question. */
  optionCounts: number[];
  /** Null if nobody opened the question. */
  meanTimeSec: number | null;
}

export type QuestionResults = WithGlyphs<{ attemptCount: number; questions: QuestionResult[] }>;

export interface StudentScore {
  score: number;
  /** In section order. */
  subjectScores: number[];
  /** In the whole test. Null while ranks are pending. */
  standing: Standing | null;
  /** In the group of `groupId`. Null without one, or while ranks are pending. */
  groupStanding: Standing | null;
}

export interface StudentResult {
  studentId: string;
  name: string;
  collegeId: string;
  campusName: string;
  status: AttemptStatus | 'absent';
  startedAt: Timestamp | null;
  /** Null unless the attempt has finished. */
  marks: StudentScore | null;
}

export interface GroupFilter {
  /** A campus or a batch. Left out for the whole test. */
  groupId?: string;
}

export interface StudentResultFilters extends GroupFilter {
  status: ParticipationStatus;
  search?: string;
}

const groupFilterSchema = Joi.object<GroupFilter>({ groupId: idSchema });

export const testResultRoutes = {
  getTestResults: defineRoute({
    method: 'GET',
    path: '/tests/:id/results',
    access: STAFF,
    input: groupFilterSchema,
    reply: declareReply<TestResults>(),
  }),
  getQuestionResults: defineRoute({
    method: 'GET',
    path: '/tests/:id/results/questions',
    access: STAFF,
    input: groupFilterSchema,
    reply: declareReply<QuestionResults>(),
  }),
  /** Those who have submitted come highest score first, and the others by name. */
  listStudentResults: defineRoute({
    method: 'GET',
    path: '/tests/:id/results/students',
    access: STAFF,
    input: Joi.object<StudentResultFilters & PageQuery>({
      ...pageQueryKeys,
      groupId: idSchema,
      status: Joi.string()
        .valid(...PARTICIPATION_STATUSES)
        .default('submitted'),
      search: searchSchema,
    }),
    reply: declareReply<List<StudentResult>>(),
  }),
  exportRankList: defineRoute({
    method: 'GET',
    path: '/tests/:id/results/export',
    access: STAFF,
    input: groupFilterSchema,
    reply: declareReply<FileReply>(),
  }),
};

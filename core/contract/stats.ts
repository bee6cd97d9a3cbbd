import Joi from 'joi';
import {
  pageQueryKeys,
  type CalendarDate,
  type List,
  type PageQuery,
  type Timestamp,
} from './common';
import type { RichDocument, WithGlyphs } from './richText';
import { declareReply, defineRoute, STUDENTS } from './route';

export interface TopicPath {
  topicId: string;
  topicName: string;
  chapterId: string;
  chapterName: string;
  subjectId: string;
  subjectName: string;
}

/** What the danger rules read. Tests and practice count alike, and a blank is not an attempt. */
export interface TopicFigures {
  attempted: number;
  correct: number;
  /** Test marks lost in the last 60 days. */
  marksLost: number;
  /** Wrong answers in the last 60 days. */
  recentWrongCount: number;
  /** Whether each of the last 20 answers was correct, oldest first. */
  lastResults: boolean[];
}

export interface TopicStat extends TopicPath, TopicFigures {
  studentId: string;
  /** 0 to 100, not rounded. 0 if nothing was attempted. */
  mastery: number;
}

export interface TopicStats extends List<TopicStat> {
  /** The topics in danger, costliest first. */
  danger: TopicStat[];
}

/** A habit that the student's own answers in a topic show. */
export type AnswerPattern =
  | { kind: 'rushing'; thresholdSec: number }
  | { kind: 'slowness'; thresholdSec: number }
  | { kind: 'skipping'; blankCount: number; questionCount: number }
  | { kind: 'difficulty'; fromDifficulty: number };

/** The marks that one test took in one topic. */
export interface TestLoss {
  attemptId: string;
  testTitle: string;
  marksLost: number;
  /** The questions that lost them. Empty until `solutionsAt`. */
  questionIds: string[];
  solutionsAt: Timestamp;
}

export interface DangerArea extends TopicStat {
  remedy: RichDocument;
  patterns: AnswerPattern[];
  /** Latest first. */
  testLosses: TestLoss[];
}

export interface Clearance {
  clearedAt: Timestamp;
  /** The topic's questions in later tests, blanks included. */
  testQuestionCount: number;
  testCorrectCount: number;
}

export interface ClearedTopic extends TopicStat, Clearance {}

/** Only `items` is paged. */
export interface DangerAreas extends List<DangerArea> {
  dangerCount: number;
  /** Over all the topics in danger. */
  marksLost: number;
  earlySigns: TopicStat[];
  /** Latest first. */
  cleared: ClearedTopic[];
  /** The topics that the student has met in a test or in practice. */
  topicCount: number;
  /** When the last topics that wait for a test's solutions enter the figures. Null if none waits. */
  pendingUntil: Timestamp | null;
}

/** Percentages, not rounded. A missing part is 0, and `testPercent` can be negative. */
export interface RatingParts {
  testPercent: number;
  averageMastery: number;
  planPercent: number;
}

export interface Rating extends RatingParts {
  /** A whole number from 0 to 100. */
  rating: number;
}

export interface CurrentRating extends Rating {
  /** Since the end of the day seven days ago. */
  weekChange: number;
}

export interface DailyRating extends Rating {
  date: CalendarDate;
}

export interface AnswerCounts {
  attempted: number;
  correct: number;
}

export interface Accuracy extends AnswerCounts {
  /** 0 to 100, not rounded. */
  accuracy: number;
}

export interface DailyAccuracy extends Accuracy {
  date: CalendarDate;
}

/** The totals cover the last 90 days. */
export interface SubjectAccuracy extends Accuracy {
  subjectId: string;
  subjectName: string;
  /** One per day with an answer, oldest first. Each covers the seven days that end on its date. */
  points: DailyAccuracy[];
}

/** What Home and the Practice tab show. */
export interface StudyOverview extends Pick<
  DangerAreas,
  'dangerCount' | 'topicCount' | 'pendingUntil'
> {
  rating: CurrentRating;
  /** At most three. */
  topDanger: TopicStat[];
  earlySignCount: number;
  /** At most `MAX_DUE_MISTAKE_COUNT`. */
  dueMistakeCount: number;
}

export const statRoutes = {
  getTopicStats: defineRoute({
    method: 'GET',
    path: '/stats/topics',
    access: STUDENTS,
    reply: declareReply<TopicStats>(),
  }),
  getDangerAreas: defineRoute({
    method: 'GET',
    path: '/stats/danger-areas',
    access: STUDENTS,
    input: Joi.object<PageQuery>(pageQueryKeys),
    reply: declareReply<WithGlyphs<DangerAreas>>(),
  }),
  getOverview: defineRoute({
    method: 'GET',
    path: '/stats/overview',
    access: STUDENTS,
    reply: declareReply<StudyOverview>(),
  }),
  getRating: defineRoute({
    method: 'GET',
    path: '/stats/rating',
    access: STUDENTS,
    reply: declareReply<CurrentRating>(),
  }),
  /** Every day from the student's first activity, at most the last 90, oldest first. */
  getRatingHistory: defineRoute({
    method: 'GET',
    path: '/stats/rating/history',
    access: STUDENTS,
    reply: declareReply<List<DailyRating>>(),
  }),
  getSubjectAccuracy: defineRoute({
    method: 'GET',
    path: '/stats/accuracy',
    access: STUDENTS,
    reply: declareReply<List<SubjectAccuracy>>(),
  }),
};

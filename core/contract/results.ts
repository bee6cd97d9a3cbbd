import type { Standing } from '../rules/ranks';
import type { QuestionOutcome, ScoreTotals } from '../rules/scoring';
import type { Attempt, Marking, Paper, PaperQuestion, RankStatus, Section } from './attempts';
import type { Timestamp } from './common';
import type { EffectiveKey } from './corrections';
import type { AnswerValue, QuestionType } from './questions';
import type { RichDocument } from './richText';
import { declareReply, defineRoute, STUDENTS } from './route';
import type { PercentileTarget } from './series';
import type { TestScope } from './tests';

/** A question that lost marks belongs to the first class that fits, in this order. */
export const LOSS_CLASSES = [
  'neverReached',
  'easyMiss',
  'skipped',
  'rushed',
  'struggled',
  'otherWrong',
] as const;
export type LossClass = (typeof LOSS_CLASSES)[number];

export const MAX_PROGRESS_TEST_COUNT = 30;

/** A student's figures for a set of questions. */
export interface ScoreSummary extends ScoreTotals {
  questionCount: number;
  maxScore: number;
  /** The percentage of answers that are correct. Null if nothing was answered. */
  accuracy: number | null;
}

export interface CohortMeans {
  score: number;
  accuracy: number | null;
  timeSec: number;
}

export interface CohortComparison {
  average: CohortMeans;
  /** The means of the top 10%. */
  top: CohortMeans;
}

/** Both bounds are inclusive. */
export interface ScoreBucket {
  minScore: number;
  maxScore: number;
  attemptCount: number;
}

export interface ScoreDistribution extends CohortComparison {
  highestScore: number;
  /** Lowest first, without gaps. */
  buckets: ScoreBucket[];
}

export interface RankGroup {
  id: string;
  kind: 'campus' | 'batch';
  name: string;
}

export interface Ranking extends Standing {
  /** Differs from the student's own score only while held answers are pending. */
  rankedScore: number;
  groups: (RankGroup & Standing)[];
  distribution: ScoreDistribution;
  percentileTargets: PercentileTarget[];
}

export interface SubjectResult {
  subjectId: string;
  name: string;
  timeSec: number;
  /** Null while the subject is pooled with another. */
  summary: ScoreSummary | null;
  /** Null while `summary` is null or ranks are pending. */
  comparison: (Standing & CohortComparison) | null;
}

/** One chapter or, until solutions are out, a pool of several. */
export interface ChapterResult extends ScoreSummary {
  chapterNames: string[];
  subjectNames: string[];
  questionIds: string[];
}

export interface WorkedQuestion {
  questionId: string;
  /** From 0, in paper order. */
  index: number;
  timeSec: number;
  visitCount: number;
  /** Until solutions are out, only `answered` or `blank`. */
  outcome: QuestionOutcome | 'answered';
}

export interface Loss {
  lossClass: LossClass;
  marksLost: number;
  questionIds: string[];
}

/** A final answer that differs from the first choice. */
export interface AnswerChange {
  questionId: string;
  marksChange: number;
}

export type Finding = { marks: number; questionIds: string[] } & (
  | {
      kind: 'easyMiss';
      /** The rank with those marks. Null if it is unknown or no better. */
      possibleRank: number | null;
    }
  | { kind: 'struggled'; timeSec: number }
  | { kind: 'costliestChapter'; chapterName: string }
  | { kind: 'neverReached' | 'rushed' | 'changesLost' | 'changesGained' }
);

export interface TopicLoss {
  topicId: string;
  topicName: string;
  chapterId: string;
  chapterName: string;
  marksLost: number;
  questionIds: string[];
}

/** What one key correction did to this student's marks. */
export interface CorrectionEffect {
  correctionId: string;
  questionId: string;
  index: number;
  previousKey: EffectiveKey;
  key: EffectiveKey;
  reason: string;
  marksChange: number;
}

export interface Analysis {
  /** The statistics behind par times and easy misses have yet to follow the latest scores. */
  isRecounting: boolean;
  /** Only the classes that lost marks. They add up to full marks less the score. */
  losses: Loss[];
  findings: Finding[];
  costliestTopics: TopicLoss[];
  difficulties: (ScoreSummary & { difficulty: number })[];
  questionTypes: (ScoreSummary & { type: QuestionType })[];
  answerChanges: AnswerChange[];
  corrections: CorrectionEffect[];
}

export interface ResultTest extends Marking {
  id: string;
  title: string;
  scope: TestScope;
  endAt: Timestamp;
  durationMin: number;
  sections: Section[];
}

export interface ResultFigures {
  summary: ScoreSummary;
  /** The marks deducted for wrong answers, as a positive number. */
  negativeMarks: number;
  /** Null while ranks are pending. */
  ranking: Ranking | null;
  subjects: SubjectResult[];
  chapters: ChapterResult[];
  /** The questions that were opened, in the order of their first visits. */
  workedQuestions: WorkedQuestion[];
  /** Null until solutions are out. */
  analysis: Analysis | null;
}

export interface Result extends ResultFigures {
  test: ResultTest;
  attempt: Pick<
    Attempt,
    'id' | 'status' | 'submittedAt' | 'solutionsAt' | 'answeredCount' | 'heldAnswers'
  >;
  rankStatus: RankStatus;
}

export interface ReviewFeedback extends EffectiveKey {
  solution: RichDocument;
  outcome: QuestionOutcome;
  marks: number;
  lossClass: LossClass | null;
  /** Null unless the final answer differs from it. */
  firstChoice: AnswerValue;
  topicName: string;
  parTimeSec: number;
  /** How many of the review's `comparedCount` attempts got it right. Null if not counted. */
  correctCount: number | null;
  corrections: CorrectionEffect[];
}

export interface ReviewQuestion extends PaperQuestion {
  value: AnswerValue;
  timeSec: number;
  marked: boolean;
  /** Null until solutions are out, and while the student sits another test that holds it. */
  feedback: ReviewFeedback | null;
}

export interface Review extends Paper {
  solutionsAt: Timestamp;
  areSolutionsOut: boolean;
  comparedCount: number;
  questions: ReviewQuestion[];
}

export interface ProgressTest {
  attemptId: string;
  title: string;
  submittedAt: Timestamp;
  score: number;
  maxScore: number;
  /** Null while ranks are pending. */
  comparison: (Standing & { averageScore: number }) | null;
}

export interface Progress {
  /** The latest finished tests, oldest first. */
  tests: ProgressTest[];
}

export const resultRoutes = {
  getResult: defineRoute({
    method: 'GET',
    path: '/attempts/:id/result',
    access: STUDENTS,
    reply: declareReply<Result>(),
  }),
  getReview: defineRoute({
    method: 'GET',
    path: '/attempts/:id/review',
    access: STUDENTS,
    reply: declareReply<Review>(),
  }),
  /** For a student who missed the test. It holds no question until solutions are out. */
  getTestSolutions: defineRoute({
    method: 'GET',
    path: '/tests/:id/solutions',
    access: STUDENTS,
    reply: declareReply<Review>(),
  }),
  getProgress: defineRoute({
    method: 'GET',
    path: '/progress',
    access: STUDENTS,
    reply: declareReply<Progress>(),
  }),
};

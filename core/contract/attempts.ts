import Joi from 'joi';
import {
  idSchema,
  MAX_PAGE_SIZE,
  pageQueryKeys,
  timestampSchema,
  type List,
  type PageQuery,
  type Timestamp,
} from './common';
import type { AnswerValue, StudentQuestion } from './questions';
import type { WithGlyphs } from './richText';
import { declareReply, defineRoute, STAFF, STUDENTS } from './route';

export const MAX_NUMERIC_ENTRY_LENGTH = 100;
/** Per question. Later visits still add to `timeSec`. */
export const MAX_RECORDED_VISITS = 20;

export type AttemptStatus = 'inProgress' | 'submitted' | 'autoSubmitted';

export interface Answer {
  value: AnswerValue;
  /** Whole seconds, summed over visits. */
  timeSec: number;
  marked: boolean;
  /** When `value` last changed. It is the attempt's `startedAt` until the first choice. */
  at: Timestamp;
  /** When `marked` last changed. */
  markedAt?: Timestamp;
  /** When each visit began, in milliseconds after the attempt's `startedAt`, ascending. */
  visits?: number[];
  firstChoice?: { value: AnswerValue; at: Timestamp };
}

/** By question ID. A question that was never opened has no entry. */
export type Answers = Record<string, Answer>;

export type HeldStatus = 'pending' | 'accepted' | 'declined';

/** Changed answers that arrived too late to be trusted. */
export interface HeldAnswers {
  status: HeldStatus;
  count: number;
}

export interface AttemptSummary {
  id: string;
  testId: string;
  studentId: string;
  status: AttemptStatus;
  startedAt: Timestamp;
  deadline: Timestamp;
  submittedAt: Timestamp | null;
  /** When this student may see the solutions. */
  solutionsAt: Timestamp;
  /** Null while in progress. From `solutionsAt` it includes pending held answers. */
  score: number | null;
  /** `rank`, `percentile` and `rankedCount` are null while ranks are pending. */
  rank: number | null;
  percentile: number | null;
  rankedCount: number | null;
  rankStatus: RankStatus;
  heldAnswers: HeldAnswers | null;
}

export type RankStatus = 'pending' | 'provisional' | 'final';

export interface Attempt extends AttemptSummary {
  /** From `solutionsAt` it includes pending held answers. */
  answers: Answers;
  /** The receipt: how many of `answers` are not blank. */
  answeredCount: number;
}

/** One subject. Its questions are consecutive in the paper, in the order of the sections. */
export interface Section {
  subjectId: string;
  name: string;
  questionCount: number;
}

export interface Marking {
  correctMarks: number;
  wrongMarks: number;
}

export interface PaperQuestion extends StudentQuestion {
  subjectId: string;
}

export type Paper = WithGlyphs<
  Marking & {
    testId: string;
    title: string;
    durationMin: number;
    sections: Section[];
    questions: PaperQuestion[];
  }
>;

export interface SaveAnswersInput {
  answers: Answers;
}

export interface SaveAnswersReply {
  /** Entries that were unusable or stamped after the deadline. Every other one is durable. */
  ignoredQuestionIds: string[];
}

export interface SubmitInput extends SaveAnswersInput {
  /** The deadline itself when time ran out. Defaults to the time of arrival. */
  submittedAt?: Timestamp;
}

/** The `code` of each 409 reply of the attempt routes. */
export const ATTEMPT_ERROR_CODES = {
  testNotOpen: 'test_not_open',
  testClosed: 'test_closed',
  alreadyAttempted: 'already_attempted',
  /** A save after the deadline or after a submit. The unsent answers belong in a submit. */
  attemptEnded: 'attempt_ended',
  submitTooLate: 'submit_too_late',
} as const;

export interface HeldAnswerChange {
  questionId: string;
  /** From 1, in paper order. */
  questionNumber: number;
  storedValue: AnswerValue;
  heldValue: AnswerValue;
  marksChange: number;
}

/** An attempt with held answers, or whose submit came over 5 minutes after its deadline. */
export interface LateSubmit {
  attemptId: string;
  studentName: string;
  collegeId: string;
  deadline: Timestamp;
  /** When the held answers arrived, or else the submit. */
  receivedAt: Timestamp;
  /** The score that ranks use. */
  score: number;
  heldAnswers: HeldAnswers | null;
  /** Null, and `changes` empty, unless held answers are pending and the caller may read the paper. */
  scoreIfAccepted: number | null;
  changes: HeldAnswerChange[];
}

export interface LateSubmitList extends List<LateSubmit> {
  /** Attempts with pending held answers, on all pages. */
  pendingCount: number;
  canDecide: boolean;
}

export interface HeldDecisionInput {
  decision: 'accept' | 'decline';
  /** Left out to decide on every pending attempt that the caller can see. */
  attemptIds?: string[];
}

// Entries are checked one by one on the server, so that an unusable one never blocks the others.
const answersSchema = Joi.object<Answers>();

export const attemptRoutes = {
  /** Resumes the attempt if it is in progress. */
  startAttempt: defineRoute({
    method: 'POST',
    path: '/attempts',
    access: STUDENTS,
    input: Joi.object<{ testId: string }>({ testId: idSchema.required() }),
    reply: declareReply<Attempt>(),
  }),
  getAttempt: defineRoute({
    method: 'GET',
    path: '/attempts/:id',
    access: STUDENTS,
    reply: declareReply<Attempt>(),
  }),
  getPaper: defineRoute({
    method: 'GET',
    path: '/attempts/:id/paper',
    access: STUDENTS,
    reply: declareReply<Paper>(),
  }),
  saveAnswers: defineRoute({
    method: 'PUT',
    path: '/attempts/:id/answers',
    access: STUDENTS,
    input: Joi.object<SaveAnswersInput>({ answers: answersSchema.required() }),
    reply: declareReply<SaveAnswersReply>(),
  }),
  /** The reply is still `inProgress` if a time-out arrived before the deadline. */
  submitAttempt: defineRoute({
    method: 'POST',
    path: '/attempts/:id/submit',
    access: STUDENTS,
    input: Joi.object<SubmitInput>({
      answers: answersSchema.empty(null).default({}),
      submittedAt: timestampSchema,
    }),
    reply: declareReply<Attempt>(),
  }),
  listLateSubmits: defineRoute({
    method: 'GET',
    path: '/tests/:id/late-submits',
    access: STAFF,
    input: Joi.object<PageQuery>(pageQueryKeys),
    reply: declareReply<LateSubmitList>(),
  }),
  decideHeldAnswers: defineRoute({
    method: 'POST',
    path: '/tests/:id/held-answers',
    access: STAFF,
    input: Joi.object<HeldDecisionInput>({
      decision: Joi.string().valid('accept', 'decline').required(),
      attemptIds: Joi.array().items(idSchema).min(1).max(MAX_PAGE_SIZE),
    }),
    reply: declareReply<{ decidedCount: number }>(),
  }),
};

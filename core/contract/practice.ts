import Joi from 'joi';
import {
  idSchema,
  pageQueryKeys,
  type CalendarDate,
  type List,
  type PageQuery,
  type Timestamp,
} from './common';
import type { AnswerKey, AnswerValue, QuestionMode, StudentQuestion } from './questions';
import type { RichDocument, WithGlyphs } from './richText';
import { declareReply, defineRoute, STUDENTS } from './route';
import type { AnswerCounts, TopicStat } from './stats';

/** The modes that a student picks from. */
export const SETUP_MODES = ['standard', 'ncert', 'speed', 'mhtcet', 'foundation'] as const;
export type SetupMode = (typeof SETUP_MODES)[number];

/** `mixed` serves questions of every mode. `mistakes` serves the student's due mistakes. */
const PRACTICE_MODES = [...SETUP_MODES, 'mixed', 'mistakes'] as const;
export type PracticeMode = (typeof PRACTICE_MODES)[number];

/** Counting stops here, so this value means "at least this many". */
export const MAX_DUE_MISTAKE_COUNT = 500;

/** The code of the 409 for a served question that has since been edited or left practice. */
export const QUESTION_WITHDRAWN_CODE = 'question_withdrawn';

export interface PracticeSessionInput {
  mode: PracticeMode;
  /** Required in every mode but `mistakes`. */
  chapterId?: string;
  topicId?: string | null;
  /** Only in `mistakes` mode: serves this one mistake, due or not. */
  questionId?: string;
}

export interface PracticeSession {
  id: string;
  mode: PracticeMode;
  chapterId: string | null;
  topicId: string | null;
  /** The name of the topic, or else of the chapter. Null in `mistakes` mode. */
  title: string | null;
  level: number;
  /** Per question. Null unless the session is a speed drill. */
  timeLimitSec: number | null;
}

export interface PracticeQuestion extends StudentQuestion {
  difficulty: number;
  topicId: string;
}

export interface NextQuestion {
  level: number;
  /** Null when the session has no question left. */
  question: PracticeQuestion | null;
  /** The figures of the question's topic. Null if the student has never met it. */
  topicStat: TopicStat | null;
}

export interface PracticeAnswerInput {
  sessionId: string;
  questionId: string;
  /** A blank skips the question. In a speed drill it is a timeout. */
  value: AnswerValue;
  timeSec: number;
}

/** `timedOut` counts as a wrong answer. `blank` is not an attempt. */
export type PracticeOutcome = 'correct' | 'wrong' | 'timedOut' | 'blank';

export interface PracticeFeedback {
  correct: boolean;
  outcome: PracticeOutcome;
  answer: AnswerKey;
  solution: RichDocument;
  /** The session's level after this answer. */
  level: number;
  topicStat: TopicStat | null;
  /** This answer took the topic off the danger list. */
  hasClearedTopic: boolean;
}

export interface SessionTotals extends AnswerCounts {
  sessionId: string;
  startedAt: Timestamp;
  /** Per attempted question. Null if there is none. */
  meanTimeSec: number | null;
}

export interface SessionSummary extends SessionTotals {
  level: number;
  /** The questions that another round could serve. */
  roundQuestionCount: number;
  /** The questions in the chapter's other topics. 0 unless the session has a topic. */
  otherTopicQuestionCount: number;
  /** The figures of the session's topic, if it has one. */
  topicStat: TopicStat | null;
  /** The costliest other topic in danger. */
  nextDangerTopic: TopicStat | null;
  /** Latest first, at most five. Empty unless the session is a speed drill. */
  earlierDrills: SessionTotals[];
}

/** The questions that practice can serve this student now. */
export interface QuestionAvailability {
  topicId: string;
  mode: QuestionMode;
  questionCount: number;
}

export interface Mistake {
  questionId: string;
  excerpt: RichDocument;
  topicName: string;
  wrongCount: number;
  dueDate: CalendarDate;
}

/** Earliest due first. */
export interface Mistakes extends List<Mistake> {
  /** At most `MAX_DUE_MISTAKE_COUNT`. */
  dueCount: number;
}

const sessionSchema = Joi.object<PracticeSessionInput>({
  mode: Joi.string()
    .valid(...PRACTICE_MODES)
    .required()
    .label('Mode'),
  chapterId: idSchema
    .when('mode', { is: 'mistakes', then: Joi.forbidden(), otherwise: Joi.required() })
    .label('Chapter'),
  topicId: idSchema
    .allow(null)
    .when('mode', { is: 'mistakes', then: Joi.forbidden() })
    .label('Topic'),
  questionId: idSchema.when('mode', { not: 'mistakes', then: Joi.forbidden() }).label('Question'),
});

export const practiceRoutes = {
  getAvailability: defineRoute({
    method: 'GET',
    path: '/practice/availability',
    access: STUDENTS,
    reply: declareReply<List<QuestionAvailability>>(),
  }),
  createSession: defineRoute({
    method: 'POST',
    path: '/practice/sessions',
    access: STUDENTS,
    input: sessionSchema,
    reply: declareReply<PracticeSession>(),
  }),
  /** Returns the same question until it is answered or withdrawn. */
  getNextQuestion: defineRoute({
    method: 'GET',
    path: '/practice/next',
    access: STUDENTS,
    input: Joi.object<{ sessionId: string }>({ sessionId: idSchema.required() }),
    reply: declareReply<WithGlyphs<NextQuestion>>(),
  }),
  /** A repeat changes nothing and returns the outcome of the first answer. */
  submitAnswer: defineRoute({
    method: 'POST',
    path: '/practice/answers',
    access: STUDENTS,
    input: Joi.object<PracticeAnswerInput>({
      sessionId: idSchema.required(),
      questionId: idSchema.required(),
      value: Joi.any().required(),
      timeSec: Joi.number().min(0).required(),
    }),
    reply: declareReply<WithGlyphs<PracticeFeedback>>(),
  }),
  getSessionSummary: defineRoute({
    method: 'GET',
    path: '/practice/sessions/:id/summary',
    access: STUDENTS,
    reply: declareReply<SessionSummary>(),
  }),
  listMistakes: defineRoute({
    method: 'GET',
    path: '/practice/mistakes',
    access: STUDENTS,
    input: Joi.object<PageQuery>(pageQueryKeys),
    reply: declareReply<WithGlyphs<Mistakes>>(),
  }),
};

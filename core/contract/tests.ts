import Joi from 'joi';
import type { AttemptSummary, Marking, Paper, PaperQuestion, Section } from './attempts';
import {
  idSchema,
  pageQueryKeys,
  searchSchema,
  timestampSchema,
  type List,
  type PageQuery,
  type Stream,
  type Timestamp,
} from './common';
import type { AnswerKey } from './questions';
import type { RichDocument } from './richText';
import { ALL_ROLES, declareReply, defineRoute, STAFF, STUDENTS, type EmptyReply } from './route';

export const TEST_SCOPES = ['college', 'national'] as const;
export type TestScope = (typeof TEST_SCOPES)[number];

export const TEST_STATUSES = ['draft', 'published', 'closed'] as const;
export type TestStatus = (typeof TEST_STATUSES)[number];

export const SOLUTION_POLICIES = ['afterClose', 'afterSubmit'] as const;
export type SolutionPolicy = (typeof SOLUTION_POLICIES)[number];

export const MAX_QUESTION_COUNT = 500;
export const MAX_DURATION_MIN = 600;
const MAX_MARKS = 100;
const MAX_BATCH_COUNT = 500;

export interface TestSettings extends Marking {
  title: string;
  scope: TestScope;
  startAt: Timestamp;
  endAt: Timestamp;
  durationMin: number;
}

export interface TestInput extends TestSettings {
  /** Ignored for a nationwide test. */
  batchIds: string[];
  /** Publishing groups them by subject, and otherwise keeps this order. */
  questionIds: string[];
  /** `afterSubmit` is for college tests only. */
  solutions?: SolutionPolicy;
  /** For nationwide tests only. */
  seriesId?: string | null;
}

/** What a list or a briefing shows. It holds no question. */
export interface TestSummary extends TestSettings {
  id: string;
  status: TestStatus;
  solutions: SolutionPolicy;
  /** When everyone may see the solutions. `attempt.solutionsAt` can be earlier. */
  solutionsAt: Timestamp;
  questionCount: number;
  maxScore: number;
  /** Empty for a draft. */
  sections: Section[];
  series: { id: string; name: string; stream: Stream } | null;
  batchIds: string[];
  /** In the order of `batchIds`. */
  batchNames: string[];
  /** The calling student's attempt. A closed test without one was missed. Null for staff. */
  attempt: AttemptSummary | null;
}

/** Staff only. */
export interface Test extends TestSummary {
  authorId: string;
  seriesId: string | null;
  /** Empty unless `canReadPaper`. */
  questionIds: string[];
  /** The caller may edit, publish, correct and delete it, as far as its status allows. */
  canManage: boolean;
  /** The caller may preview and copy it. */
  canReadPaper: boolean;
}

export interface PreviewQuestion extends PaperQuestion {
  /** After key corrections. Empty if `dropped`. */
  accepted: AnswerKey[];
  dropped: boolean;
  solution: RichDocument;
}

/** Staff only. */
export interface TestPreview extends Paper {
  questions: PreviewQuestion[];
}

/**
 * `college` and `national` are the tests that a student can still start or resume, soonest first.
 * `upcoming` is both, without another stream's series. `completed` is finished and missed tests,
 * latest first.
 */
const STUDENT_TEST_VIEWS = ['college', 'national', 'upcoming', 'completed'] as const;
export type StudentTestView = (typeof STUDENT_TEST_VIEWS)[number];

export interface TestFilters {
  /** Ignored for staff. */
  view?: StudentTestView;
  scope?: TestScope;
  status?: TestStatus;
  seriesId?: string;
  search?: string;
}

const scopeSchema = Joi.string().valid(...TEST_SCOPES);

const marksSchema = Joi.number()
  .min(-MAX_MARKS)
  .max(MAX_MARKS)
  .multiple(0.01)
  .required()
  .messages({ 'number.multiple': '{#label} can have at most two decimals' });

const windowTimeSchema = timestampSchema
  .pattern(/^2\d{3}-/)
  .required()
  .messages({ 'string.pattern.base': '{#label} must be in the years 2000 to 2999' });

/** A draft's shape. `findPublishProblem` has the further rules of publishing. */
export const testSchema = Joi.object<TestInput>({
  title: Joi.string().trim().normalize().max(120).required().label('Title'),
  scope: scopeSchema.required().label('Audience'),
  batchIds: Joi.array().items(idSchema).max(MAX_BATCH_COUNT).unique().default([]).label('Batches'),
  startAt: windowTimeSchema.label('Start'),
  endAt: windowTimeSchema.label('End'),
  durationMin: Joi.number().integer().min(1).max(MAX_DURATION_MIN).required().label('Duration'),
  correctMarks: marksSchema.label('Marks for a correct answer'),
  wrongMarks: marksSchema.label('Marks for a wrong answer'),
  questionIds: Joi.array()
    .items(idSchema)
    .max(MAX_QUESTION_COUNT)
    .unique()
    .default([])
    .label('Questions')
    .messages({ 'array.unique': 'A question can be in a test only once' }),
  solutions: Joi.string().valid(...SOLUTION_POLICIES),
  seriesId: idSchema.allow(null).label('Series'),
});

const testQuerySchema = Joi.object<TestFilters & PageQuery>({
  ...pageQueryKeys,
  view: Joi.string().valid(...STUDENT_TEST_VIEWS),
  scope: scopeSchema,
  status: Joi.string().valid(...TEST_STATUSES),
  seriesId: idSchema,
  search: searchSchema,
});

export const testRoutes = {
  listTests: defineRoute({
    method: 'GET',
    path: '/tests',
    access: ALL_ROLES,
    input: testQuerySchema,
    reply: declareReply<List<TestSummary>>(),
  }),
  getBriefing: defineRoute({
    method: 'GET',
    path: '/tests/:id/briefing',
    access: STUDENTS,
    reply: declareReply<TestSummary>(),
  }),
  getTest: defineRoute({
    method: 'GET',
    path: '/tests/:id',
    access: STAFF,
    reply: declareReply<Test>(),
  }),
  previewTest: defineRoute({
    method: 'GET',
    path: '/tests/:id/preview',
    access: STAFF,
    reply: declareReply<TestPreview>(),
  }),
  createTest: defineRoute({
    method: 'POST',
    path: '/tests',
    access: STAFF,
    input: testSchema,
    reply: declareReply<Test>(),
  }),
  updateTest: defineRoute({
    method: 'PUT',
    path: '/tests/:id',
    access: STAFF,
    input: testSchema,
    reply: declareReply<Test>(),
  }),
  publishTest: defineRoute({
    method: 'POST',
    path: '/tests/:id/publish',
    access: STAFF,
    reply: declareReply<Test>(),
  }),
  /** The new draft leaves out batches and questions that the caller may not use. */
  copyTest: defineRoute({
    method: 'POST',
    path: '/tests/:id/copy',
    access: STAFF,
    reply: declareReply<Test>(),
  }),
  deleteTest: defineRoute({
    method: 'DELETE',
    path: '/tests/:id',
    access: STAFF,
    reply: declareReply<EmptyReply>(),
  }),
};

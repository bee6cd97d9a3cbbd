import Big from 'big.js';
import Joi from 'joi';
import {
  idSchema,
  pageQueryKeys,
  searchSchema,
  type List,
  type PageQuery,
  type Timestamp,
} from './common';
import type { RichDocument, WithGlyphs } from './richText';
import { declareReply, defineRoute, STAFF } from './route';

export const QUESTION_TYPES = ['single', 'multi', 'numeric'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

export const QUESTION_MODES = ['standard', 'ncert', 'mhtcet', 'foundation'] as const;
export type QuestionMode = (typeof QUESTION_MODES)[number];

export const MIN_DIFFICULTY = 1;
export const MAX_DIFFICULTY = 5;
export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
const MAX_STEM_LENGTH = 10_000;
const MAX_OPTION_LENGTH = 2_000;
const MAX_SOLUTION_LENGTH = 20_000;
const MAX_RANGE_COUNT = 10;
const MAX_DECIMAL_LENGTH = 30;
export const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/** A student's entry: an option index (single), indexes (multi), typed text (numeric) or none. */
export type AnswerValue = number | number[] | string | null;

/** A closed range of exact decimals. */
export interface NumericRange {
  min: string;
  max: string;
}

/** An option index (single), ascending indexes (multi) or the accepted ranges (numeric). */
export type AnswerKey = number | number[] | NumericRange[];

/** What a student gets to answer. It has no place for a key or a solution. */
export interface StudentQuestion {
  id: string;
  type: QuestionType;
  stem: RichDocument;
  /** Empty for a numeric question. */
  options: RichDocument[];
}

/** Markdown with TeX, as its author typed it. */
export interface QuestionSource {
  stem: string;
  options: string[];
  solution: string;
}

export interface QuestionDocuments {
  stem: RichDocument;
  options: RichDocument[];
  solution: RichDocument;
}

export interface QuestionInput extends QuestionSource {
  type: QuestionType;
  answer: AnswerKey;
  topicId: string;
  difficulty: number;
  mode: QuestionMode;
  /** When left out, a new question is kept for tests and an edited one stays as it was. */
  openForPractice?: boolean;
}

export interface QuestionMetadata {
  id: string;
  type: QuestionType;
  topicId: string;
  topicName: string;
  chapterId: string;
  chapterName: string;
  subjectId: string;
  subjectName: string;
  difficulty: number;
  mode: QuestionMode;
  /** Null for starter content. */
  authorId: string | null;
  /** True for starter content that no member of staff has edited. */
  modelWritten: boolean;
  openForPractice: boolean;
  /** A key correction took it out of practice until it is edited. */
  needsEdit: boolean;
  hasSolution: boolean;
  canEdit: boolean;
  createdAt: Timestamp;
}

/** A row of the bank. Staff only. */
export interface QuestionSummary extends QuestionMetadata {
  /** The start of the stem. */
  excerpt: RichDocument;
}

/** Staff only. */
export interface Question extends QuestionMetadata, QuestionSource {
  answer: AnswerKey;
  documents: QuestionDocuments;
}

export const QUESTION_STATUSES = ['open', 'kept', 'needsEdit', 'noSolution'] as const;
export type QuestionStatus = (typeof QUESTION_STATUSES)[number];

export const QUESTION_ORIGINS = ['mine', 'staff', 'starter'] as const;
export type QuestionOrigin = (typeof QUESTION_ORIGINS)[number];

export interface QuestionFilters {
  /** Every word must occur in the stem or the options. */
  search?: string;
  subjectId?: string;
  chapterId?: string;
  topicId?: string;
  type?: QuestionType;
  difficulty?: number;
  mode?: QuestionMode;
  status?: QuestionStatus;
  origin?: QuestionOrigin;
}

export interface QuestionPreview {
  documents: QuestionDocuments;
  /** What saving would refuse. `field` is `stem`, `options.N` or `solution`. */
  problems: { field: string; message: string }[];
}

export const questionTypeSchema = Joi.string().valid(...QUESTION_TYPES);
export const questionModeSchema = Joi.string().valid(...QUESTION_MODES);
export const difficultySchema = Joi.number().integer().min(MIN_DIFFICULTY).max(MAX_DIFFICULTY);

const decimalSchema = Joi.string()
  .trim()
  .max(MAX_DECIMAL_LENGTH)
  .pattern(DECIMAL_PATTERN)
  .required();

const rangeSchema = Joi.object<NumericRange>({ min: decimalSchema, max: decimalSchema }).custom(
  (range: NumericRange, helpers) =>
    new Big(range.min).lte(range.max) ? range : helpers.error('any.invalid'),
);

const optionIndexSchema = Joi.number().strict().integer().min(0);

/** Checks the shape of any key. `findAnswerKeyProblem` checks it against its question. */
export const answerKeySchema = Joi.alternatives<AnswerKey>()
  .try(
    optionIndexSchema,
    Joi.array().items(optionIndexSchema).min(1).max(MAX_OPTION_COUNT).unique().sort(),
    Joi.array().items(rangeSchema).min(1).max(MAX_RANGE_COUNT),
  )
  .match('one')
  .label('Answer')
  .messages({
    'alternatives.any':
      'Answer must be an option, a list of options, or decimal ranges from lower to higher',
  });

export function isNumericKey(key: AnswerKey): key is NumericRange[] {
  return Array.isArray(key) && typeof key[0] === 'object';
}

/** Returns a message fit to show if `key` cannot be the key of such a question, otherwise null. */
export function findAnswerKeyProblem(
  key: AnswerKey,
  type: QuestionType,
  optionCount: number,
): string | null {
  if (type === 'numeric') {
    return isNumericKey(key) ? null : 'The answer of a numeric question is a number or a range.';
  }
  if (isNumericKey(key) || Array.isArray(key) !== (type === 'multi')) {
    return type === 'multi'
      ? 'The answer of a multi-answer question is a list of options.'
      : 'The answer of a single-answer question is one option.';
  }
  return [key].flat().every(index => index < optionCount)
    ? null
    : 'The answer names an option that the question does not have.';
}

const stemSchema = Joi.string().trim().max(MAX_STEM_LENGTH).label('Question');
const optionSchema = Joi.string().trim().max(MAX_OPTION_LENGTH).label('Option');
const solutionSchema = Joi.string()
  .trim()
  .max(MAX_SOLUTION_LENGTH)
  .allow('')
  .empty(null)
  .default('')
  .label('Solution');

export const questionSchema = Joi.object<QuestionInput>({
  type: questionTypeSchema.required().label('Type'),
  stem: stemSchema.required(),
  options: Joi.array()
    .items(optionSchema)
    .empty(null)
    .label('Options')
    .when('type', {
      is: 'numeric',
      then: Joi.array().max(0).default([]).messages({
        'array.max': 'A numeric question has no options',
      }),
      otherwise: Joi.array().min(MIN_OPTION_COUNT).max(MAX_OPTION_COUNT).required(),
    }),
  answer: answerKeySchema.required().custom((key: AnswerKey, helpers) => {
    const { type, options } = helpers.state.ancestors[0] as Partial<QuestionInput>;
    const problem = type && findAnswerKeyProblem(key, type, options?.length ?? 0);
    return problem ? helpers.message({ custom: problem }) : key;
  }),
  solution: solutionSchema,
  topicId: idSchema.required().label('Topic'),
  difficulty: difficultySchema.required().label('Difficulty'),
  mode: questionModeSchema.required().label('Mode'),
  openForPractice: Joi.boolean(),
});

const previewSchema = Joi.object<QuestionSource>({
  stem: stemSchema.allow('').default(''),
  options: Joi.array().items(optionSchema.allow('')).max(MAX_OPTION_COUNT).default([]),
  solution: solutionSchema,
});

const questionQuerySchema = Joi.object<QuestionFilters & PageQuery>({
  ...pageQueryKeys,
  search: searchSchema,
  subjectId: idSchema,
  chapterId: idSchema,
  topicId: idSchema,
  type: questionTypeSchema,
  difficulty: difficultySchema,
  mode: questionModeSchema,
  status: Joi.string().valid(...QUESTION_STATUSES),
  origin: Joi.string().valid(...QUESTION_ORIGINS),
});

export const questionRoutes = {
  listQuestions: defineRoute({
    method: 'GET',
    path: '/questions',
    access: STAFF,
    input: questionQuerySchema,
    reply: declareReply<WithGlyphs<List<QuestionSummary>>>(),
  }),
  getQuestion: defineRoute({
    method: 'GET',
    path: '/questions/:id',
    access: STAFF,
    reply: declareReply<WithGlyphs<Question>>(),
  }),
  createQuestion: defineRoute({
    method: 'POST',
    path: '/questions',
    access: STAFF,
    input: questionSchema,
    reply: declareReply<WithGlyphs<Question>>(),
  }),
  updateQuestion: defineRoute({
    method: 'PUT',
    path: '/questions/:id',
    access: STAFF,
    input: questionSchema,
    reply: declareReply<WithGlyphs<Question>>(),
  }),
  previewQuestion: defineRoute({
    method: 'POST',
    path: '/questions/preview',
    access: STAFF,
    input: previewSchema,
    reply: declareReply<WithGlyphs<QuestionPreview>>(),
  }),
};

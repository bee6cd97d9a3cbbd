import Joi from 'joi';
import { idSchema, type List } from './common';
import {
  questionModeSchema,
  questionTypeSchema,
  type QuestionMode,
  type QuestionSummary,
  type QuestionType,
} from './questions';
import type { WithGlyphs } from './richText';
import { declareReply, defineRoute, STAFF } from './route';
import { MAX_QUESTION_COUNT } from './tests';

const MAX_CHAPTER_COUNT = 1_000;
const MAX_QUOTA_COUNT = 30;

export const DIFFICULTY_BANDS = ['easy', 'medium', 'hard'] as const;
export type DifficultyBand = (typeof DIFFICULTY_BANDS)[number];

/** Whole percentages that add up to 100. */
export type DifficultyMix = Record<DifficultyBand, number>;

/** How many questions of one subject and type a paper should have. */
export interface Quota {
  subjectId: string;
  type: QuestionType;
  count: number;
}

/** The questions that the builder holds now, which need not be saved. */
export interface PaperSelection {
  questionIds: string[];
  /** The draft being edited, which does not count as a use of its own questions. */
  testId?: string;
}

export interface FillInput extends PaperSelection {
  /** `questionIds` count toward them. */
  quotas: Quota[];
  chapterIds: string[];
  modes: QuestionMode[];
  difficultyMix: DifficultyMix;
}

/** What the bank lacks for one quota. */
export interface Shortage extends Quota {
  /** How many questions the paper is still short of. */
  missingCount: number;
  /** Per band, how many questions the mix asked for in vain. Other bands stand in where they can. */
  missingByBand: Record<DifficultyBand, number>;
}

export interface FillReply {
  addedQuestionIds: string[];
  /** Added questions that another test holds too. */
  reusedCount: number;
  shortages: Shortage[];
}

export interface SwapInput extends PaperSelection {
  questionId: string;
  /** Questions that were swapped out before. They are offered again only as the last choice. */
  rejectedIds?: string[];
}

export interface SelectedQuestion extends QuestionSummary {
  /** How many other tests hold it, among those whose paper the caller may know. */
  useCount: number;
}

export const NO_REPLACEMENT_CODE = 'no_replacement';

const percentSchema = Joi.number().integer().min(0).max(100).required();

export const difficultyMixSchema = Joi.object<DifficultyMix>({
  easy: percentSchema,
  medium: percentSchema,
  hard: percentSchema,
})
  .custom((mix: DifficultyMix, helpers) =>
    mix.easy + mix.medium + mix.hard === 100 ? mix : helpers.error('difficultyMix.total'),
  )
  .messages({ 'difficultyMix.total': 'Easy, medium and hard must add up to 100%.' });

const questionIdsSchema = Joi.array().items(idSchema).max(MAX_QUESTION_COUNT).label('Questions');

const selectionSchema = Joi.object<PaperSelection>({
  questionIds: questionIdsSchema.unique().default([]),
  testId: idSchema,
});

export const quotaCountSchema = Joi.number().integer().min(0).max(MAX_QUESTION_COUNT);

const quotaSchema = Joi.object<Quota>({
  subjectId: idSchema.required(),
  type: questionTypeSchema.required(),
  count: quotaCountSchema.required(),
});

export const fillSchema = selectionSchema.append<FillInput>({
  quotas: Joi.array()
    .items(quotaSchema)
    .min(1)
    .max(MAX_QUOTA_COUNT)
    .unique((a: Quota, b: Quota) => a.subjectId === b.subjectId && a.type === b.type)
    .required(),
  chapterIds: Joi.array().items(idSchema).max(MAX_CHAPTER_COUNT).required().label('Chapters'),
  modes: Joi.array().items(questionModeSchema).min(1).unique().default(['standard']),
  difficultyMix: difficultyMixSchema.required(),
});

/** These routes change nothing. They are POSTs because their lists do not fit in an address. */
export const paperRoutes = {
  listSelectedQuestions: defineRoute({
    method: 'POST',
    path: '/papers/questions',
    access: STAFF,
    input: selectionSchema,
    reply: declareReply<WithGlyphs<List<SelectedQuestion>>>(),
  }),
  fillPaper: defineRoute({
    method: 'POST',
    path: '/papers/fill',
    access: STAFF,
    input: fillSchema,
    reply: declareReply<FillReply>(),
  }),
  swapQuestion: defineRoute({
    method: 'POST',
    path: '/papers/swap',
    access: STAFF,
    input: selectionSchema.append<SwapInput>({
      questionId: idSchema.required(),
      rejectedIds: questionIdsSchema,
    }),
    reply: declareReply<{ questionId: string }>(),
  }),
};

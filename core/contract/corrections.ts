import Joi from 'joi';
import { idSchema, type List, type Timestamp } from './common';
import { answerKeySchema, type AnswerKey } from './questions';
import { declareReply, defineRoute, STAFF } from './route';

const MAX_ACCEPTED_KEY_COUNT = 10;

/** Has either `accepted` or `dropped: true`. */
export interface KeyChange {
  questionId: string;
  accepted?: AnswerKey[];
  dropped?: boolean;
}

export interface CorrectionInput extends KeyChange {
  reason: string;
}

/** How a question is marked. */
export interface EffectiveKey {
  /** Empty if `dropped`. */
  accepted: AnswerKey[];
  dropped: boolean;
}

/** A question's latest correction replaces its earlier ones. */
export interface Correction extends EffectiveKey {
  id: string;
  testId: string;
  questionId: string;
  reason: string;
  authorId: string;
  authorName: string;
  createdAt: Timestamp;
}

export interface CorrectionPreview {
  /** Finished attempts. */
  attemptCount: number;
  raisedCount: number;
  loweredCount: number;
}

const keyChangeSchema = Joi.object<KeyChange>({
  questionId: idSchema.required().label('Question'),
  dropped: Joi.boolean(),
  accepted: Joi.array()
    .items(answerKeySchema)
    .label('Accepted answers')
    .when('dropped', {
      is: true,
      then: Joi.array().max(0).messages({ 'array.max': 'A dropped question has no answer' }),
      otherwise: Joi.array().min(1).max(MAX_ACCEPTED_KEY_COUNT).required(),
    }),
});

export const correctionSchema = keyChangeSchema.append<CorrectionInput>({
  reason: Joi.string().trim().max(1000).required().label('Reason'),
});

export const correctionRoutes = {
  listCorrections: defineRoute({
    method: 'GET',
    path: '/tests/:id/corrections',
    access: STAFF,
    reply: declareReply<List<Correction>>(),
  }),
  previewCorrection: defineRoute({
    method: 'POST',
    path: '/tests/:id/corrections/preview',
    access: STAFF,
    input: keyChangeSchema,
    reply: declareReply<CorrectionPreview>(),
  }),
  createCorrection: defineRoute({
    method: 'POST',
    path: '/tests/:id/corrections',
    access: STAFF,
    input: correctionSchema,
    reply: declareReply<Correction>(),
  }),
};

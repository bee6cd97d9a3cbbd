import Joi from 'joi';
import type { Section } from './attempts';
import { idSchema, pageQueryKeys, type List, type PageQuery, type Timestamp } from './common';
import type { RichDocument, WithGlyphs } from './richText';
import { declareReply, defineRoute, STAFF, STUDENTS, type EmptyReply } from './route';

export const MAX_CHALLENGES_PER_DAY = 30;
const MAX_REASON_LENGTH = 1_000;

export type ChallengeStatus = 'open' | 'accepted' | 'rejected';

/** What students and staff are both told about a challenged question. It holds no key. */
export interface ChallengedQuestion {
  questionId: string;
  /** The start of the stem. */
  excerpt: RichDocument;
  /** Null for a practice question. `questionIndex` counts from 0, in paper order. */
  test: { id: string; title: string; sections: Section[]; questionIndex: number } | null;
  status: ChallengeStatus;
  /** Null while open. */
  decisionReason: string | null;
}

export interface ChallengeInput {
  questionId: string;
  /** Left out for a practice question. */
  testId?: string;
  reason: string;
}

export interface ChallengeReason {
  id: string;
  reason: string;
  createdAt: Timestamp;
}

/** A student's own challenge. */
export interface Challenge extends ChallengedQuestion, ChallengeReason {}

/** The challenges to one question that staff decide together. */
export interface ChallengeGroup extends ChallengedQuestion {
  id: string;
  challengeCount: number;
  openedAt: Timestamp;
}

export interface ChallengeFilters {
  testId?: string;
  questionId?: string;
}

export interface ChallengeGroupFilters {
  testId?: string;
  /** Defaults to false. */
  decided?: boolean;
}

export interface ChallengeDecision {
  /** A test's challenges are accepted by a key correction instead. */
  status: Exclude<ChallengeStatus, 'open'>;
  reason: string;
}

export const reasonSchema = Joi.object<{ reason: string }>({
  reason: Joi.string().trim().max(MAX_REASON_LENGTH).required().label('Reason'),
});

export const challengeRoutes = {
  /** A repeat replaces the reason while the challenge is open. */
  raiseChallenge: defineRoute({
    method: 'POST',
    path: '/challenges',
    access: STUDENTS,
    input: reasonSchema.append<ChallengeInput>({
      questionId: idSchema.required(),
      testId: idSchema,
    }),
    reply: declareReply<ChallengeReason>(),
  }),
  /** Newest first. */
  listOwnChallenges: defineRoute({
    method: 'GET',
    path: '/challenges',
    access: STUDENTS,
    input: Joi.object<ChallengeFilters & PageQuery>({
      ...pageQueryKeys,
      testId: idSchema,
      questionId: idSchema,
    }),
    reply: declareReply<WithGlyphs<List<Challenge>>>(),
  }),
  /** The groups that the caller may decide: open ones by size, or decided ones latest first. */
  listGroups: defineRoute({
    method: 'GET',
    path: '/challenge-groups',
    access: STAFF,
    input: Joi.object<ChallengeGroupFilters & PageQuery>({
      ...pageQueryKeys,
      testId: idSchema,
      decided: Joi.boolean(),
    }),
    reply: declareReply<WithGlyphs<List<ChallengeGroup>>>(),
  }),
  countOpenGroups: defineRoute({
    method: 'GET',
    path: '/challenge-groups/count',
    access: STAFF,
    reply: declareReply<{ openCount: number }>(),
  }),
  getGroup: defineRoute({
    method: 'GET',
    path: '/challenge-groups/:id',
    access: STAFF,
    reply: declareReply<WithGlyphs<ChallengeGroup>>(),
  }),
  /** Oldest first, without the students' names. */
  listGroupReasons: defineRoute({
    method: 'GET',
    path: '/challenge-groups/:id/reasons',
    access: STAFF,
    input: Joi.object<PageQuery>(pageQueryKeys),
    reply: declareReply<List<ChallengeReason>>(),
  }),
  decideGroup: defineRoute({
    method: 'POST',
    path: '/challenge-groups/:id/decision',
    access: STAFF,
    input: reasonSchema.append<ChallengeDecision>({
      status: Joi.string().valid('accepted', 'rejected').required(),
    }),
    reply: declareReply<EmptyReply>(),
  }),
};

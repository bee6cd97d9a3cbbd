import Joi from 'joi';
import { idSchema, pageQueryKeys, type List, type PageQuery, type Timestamp } from './common';
import type { RichDocument, WithGlyphs } from './richText';
import { declareReply, defineRoute, STUDENTS } from './route';

export const DAILY_MESSAGE_LIMIT = 30;
export const MAX_MESSAGE_LENGTH = 2_000;

/** Tele-MANAS, the Government of India's mental health helpline. */
export const HELPLINE_NUMBER = '14416';

export interface MessageInput {
  /** Made by the app. A retry reuses it. */
  id: string;
  text: string;
}

export interface MentorReply {
  id: string;
  studentId: string;
  role: 'assistant';
  /** Markdown with TeX. */
  text: string;
  document: RichDocument;
  at: Timestamp;
}

export interface StudentMessage extends MessageInput {
  role: 'user';
  at: Timestamp;
  status: 'pending' | 'answered' | 'failed';
  reply: MentorReply | null;
}

export interface MentorStatus {
  remainingCount: number;
  /** True while the student has an attempt in progress. */
  isClosed: boolean;
}

export const mentorRoutes = {
  getStatus: defineRoute({
    method: 'GET',
    path: '/mentor/status',
    access: STUDENTS,
    reply: declareReply<MentorStatus>(),
  }),
  /** Newest first. */
  listMessages: defineRoute({
    method: 'GET',
    path: '/mentor/messages',
    access: STUDENTS,
    input: Joi.object<PageQuery>(pageQueryKeys),
    reply: declareReply<WithGlyphs<List<StudentMessage>>>(),
  }),
  /** Errors: 409 `mentor_closed` or `reply_pending`, 429 `daily_limit`, 503 `model_unavailable`. */
  sendMessage: defineRoute({
    method: 'POST',
    path: '/mentor/messages',
    access: STUDENTS,
    input: Joi.object<MessageInput>({
      id: idSchema.required(),
      text: Joi.string().trim().max(MAX_MESSAGE_LENGTH).required().label('Message'),
    }),
    reply: declareReply<WithGlyphs<MentorReply>>(),
  }),
};

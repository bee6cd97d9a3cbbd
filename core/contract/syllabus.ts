import Joi from 'joi';
import { idSchema, streamSchema, type Stream } from './common';
import type { RichDocument, WithGlyphs } from './richText';
import { ADMINS, ALL_ROLES, declareReply, defineRoute, STAFF } from './route';

export const CLASS_LEVELS = [9, 10, 11, 12] as const;
const MAX_REMEDY_LENGTH = 2_000;

export interface Topic {
  id: string;
  name: string;
}

export interface Chapter {
  id: string;
  name: string;
  /** The school class that teaches it, 9 to 12. */
  classLevel: number;
  /** The units of the JEE Main or NEET syllabus that it covers. */
  examUnits: string[];
  streams: Stream[];
  topics: Topic[];
}

export interface Subject {
  id: string;
  name: string;
  /** Every stream that studies one of its chapters. */
  streams: Stream[];
  chapters: Chapter[];
}

export interface Syllabus {
  /** For a student, their stream's subjects come first, and its chapters first in each. */
  subjects: Subject[];
}

export interface NameInput {
  name: string;
}

export interface ChapterInput extends NameInput {
  subjectId: string;
  classLevel: number;
  streams: Stream[];
}

export type ChapterChanges = Omit<ChapterInput, 'subjectId'>;

export interface TopicInput extends NameInput {
  chapterId: string;
}

export interface RemedyInput {
  /** Markdown with TeX. */
  remedy: string;
}

export interface Remedy extends RemedyInput {
  document: RichDocument;
}

const nameSchema = Joi.string().trim().normalize().max(120).required().label('Name');

const chapterKeys = {
  name: nameSchema,
  classLevel: Joi.number()
    .valid(...CLASS_LEVELS)
    .required()
    .label('Class'),
  streams: Joi.array().items(streamSchema).min(1).unique().required().label('Streams'),
};

export const chapterChangesSchema = Joi.object<ChapterChanges>(chapterKeys);

export const topicNameSchema = Joi.object<NameInput>({ name: nameSchema });

export const remedySchema = Joi.object<RemedyInput>({
  remedy: Joi.string().trim().max(MAX_REMEDY_LENGTH).allow('').required().label('Remedy note'),
});

export const syllabusRoutes = {
  getSyllabus: defineRoute({
    method: 'GET',
    path: '/syllabus',
    access: ALL_ROLES,
    reply: declareReply<Syllabus>(),
  }),
  createChapter: defineRoute({
    method: 'POST',
    path: '/chapters',
    access: ADMINS,
    input: Joi.object<ChapterInput>({ ...chapterKeys, subjectId: idSchema.required() }),
    reply: declareReply<Omit<Chapter, 'topics'>>(),
  }),
  updateChapter: defineRoute({
    method: 'PUT',
    path: '/chapters/:id',
    access: ADMINS,
    input: chapterChangesSchema,
    reply: declareReply<Omit<Chapter, 'topics'>>(),
  }),
  createTopic: defineRoute({
    method: 'POST',
    path: '/topics',
    access: ADMINS,
    input: Joi.object<TopicInput>({ name: nameSchema, chapterId: idSchema.required() }),
    reply: declareReply<Topic>(),
  }),
  renameTopic: defineRoute({
    method: 'PUT',
    path: '/topics/:id',
    access: ADMINS,
    input: topicNameSchema,
    reply: declareReply<Topic>(),
  }),
  getRemedy: defineRoute({
    method: 'GET',
    path: '/topics/:id/remedy',
    access: ALL_ROLES,
    reply: declareReply<WithGlyphs<Remedy>>(),
  }),
  updateRemedy: defineRoute({
    method: 'PUT',
    path: '/topics/:id/remedy',
    access: STAFF,
    input: remedySchema,
    reply: declareReply<WithGlyphs<Remedy>>(),
  }),
};

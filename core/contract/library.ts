import Joi from 'joi';
import { idSchema, pageQueryKeys, searchSchema, type List, type PageQuery } from './common';
import type { RichDocument, WithGlyphs } from './richText';
import {
  ADMINS,
  ALL_ROLES,
  declareReply,
  defineRoute,
  STAFF,
  type EmptyReply,
  type FileReply,
} from './route';
import type { Chapter } from './syllabus';

export const MAX_PDF_MEGABYTES = 100;
export const MAX_PDF_BYTES = MAX_PDF_MEGABYTES * 1024 * 1024;
export const MAX_MATERIALS_PER_CHAPTER = 500;
const MAX_NOTE_LENGTH = 20_000;
const MAX_FORMULA_TEXT_LENGTH = 2_000;

export interface LibraryChapter extends Pick<Chapter, 'id' | 'name' | 'classLevel'> {
  formulaCount: number;
  materialCount: number;
}

export interface Library {
  /** In the order of the caller's syllabus. */
  subjects: { id: string; name: string; chapters: LibraryChapter[] }[];
}

export interface FormulaInput {
  chapterId: string;
  name: string;
  /** Markdown with TeX, like `note`. */
  expression: string;
  note: string;
}

export interface Formula extends FormulaInput {
  id: string;
  expressionDocument: RichDocument;
  noteDocument: RichDocument;
  /** True for starter content until a member of staff saves it. */
  modelWritten: boolean;
}

export interface FormulaFilters {
  chapterId?: string;
  /** Every word must occur in the name, the note or the chapter's name. */
  search?: string;
}

export type MaterialKind = 'note' | 'pdf';

export interface MaterialInput {
  chapterId: string;
  title: string;
}

export interface NoteInput extends MaterialInput {
  /** Markdown with TeX. */
  body: string;
}

export interface Material extends MaterialInput {
  id: string;
  kind: MaterialKind;
  /** A path on the API. It changes whenever the content does, so it is also a cache key. */
  fileUrl: string;
  /** Null for a note. */
  sizeBytes: number | null;
  /** True for starter content until an admin saves it. */
  modelWritten: boolean;
}

/** The JSON at a note's `fileUrl`. */
export type NoteFile = WithGlyphs<{ document: RichDocument }>;

const titleSchema = Joi.string().trim().normalize().max(160).required();
const formulaTextSchema = Joi.string().trim().max(MAX_FORMULA_TEXT_LENGTH);
const chapterIdSchema = idSchema.required().label('Chapter');
const materialKeys = { chapterId: chapterIdSchema, title: titleSchema.label('Title') };

export const formulaSchema = Joi.object<FormulaInput>({
  chapterId: chapterIdSchema,
  name: titleSchema.label('Name'),
  expression: formulaTextSchema.required().label('Formula'),
  note: formulaTextSchema.allow('').default('').label('Note'),
});

export const materialSchema = Joi.object<MaterialInput>(materialKeys);

export const noteSchema = Joi.object<NoteInput>({
  ...materialKeys,
  body: Joi.string().trim().max(MAX_NOTE_LENGTH).required().label('Note'),
});

export const libraryRoutes = {
  getLibrary: defineRoute({
    method: 'GET',
    path: '/library',
    access: ALL_ROLES,
    reply: declareReply<Library>(),
  }),
  listFormulas: defineRoute({
    method: 'GET',
    path: '/formulas',
    access: ALL_ROLES,
    input: Joi.object<FormulaFilters & PageQuery>({
      ...pageQueryKeys,
      chapterId: idSchema,
      search: searchSchema,
    }),
    reply: declareReply<WithGlyphs<List<Formula>>>(),
  }),
  getFormula: defineRoute({
    method: 'GET',
    path: '/formulas/:id',
    access: STAFF,
    reply: declareReply<WithGlyphs<Formula>>(),
  }),
  createFormula: defineRoute({
    method: 'POST',
    path: '/formulas',
    access: STAFF,
    input: formulaSchema,
    reply: declareReply<WithGlyphs<Formula>>(),
  }),
  updateFormula: defineRoute({
    method: 'PUT',
    path: '/formulas/:id',
    access: STAFF,
    input: formulaSchema,
    reply: declareReply<WithGlyphs<Formula>>(),
  }),
  deleteFormula: defineRoute({
    method: 'DELETE',
    path: '/formulas/:id',
    access: STAFF,
    reply: declareReply<EmptyReply>(),
  }),
  listMaterials: defineRoute({
    method: 'GET',
    path: '/chapters/:id/materials',
    access: ALL_ROLES,
    reply: declareReply<List<Material>>(),
  }),
  getMaterialFile: defineRoute({
    method: 'GET',
    path: '/materials/:id/file',
    access: ALL_ROLES,
    reply: declareReply<FileReply>(),
  }),
  uploadPdf: defineRoute({
    method: 'POST',
    path: '/materials/pdfs',
    access: ADMINS,
    input: materialSchema,
    upload: { maxBytes: MAX_PDF_BYTES },
    reply: declareReply<Material>(),
  }),
  createNote: defineRoute({
    method: 'POST',
    path: '/materials/notes',
    access: ADMINS,
    input: noteSchema,
    reply: declareReply<Material>(),
  }),
  getNote: defineRoute({
    method: 'GET',
    path: '/materials/notes/:id',
    access: ADMINS,
    reply: declareReply<NoteInput>(),
  }),
  updateNote: defineRoute({
    method: 'PUT',
    path: '/materials/notes/:id',
    access: ADMINS,
    input: noteSchema,
    reply: declareReply<Material>(),
  }),
  deleteMaterial: defineRoute({
    method: 'DELETE',
    path: '/materials/:id',
    access: ADMINS,
    reply: declareReply<EmptyReply>(),
  }),
};

import Joi from 'joi';
import type { List, Timestamp } from './common';
import type { QuestionInput } from './questions';
import { ADMINS, declareReply, defineRoute, STAFF, type FileReply } from './route';
import type { UserFields } from './users';

const IMPORT_KINDS = ['users', 'questions'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS: Record<ImportKind, number> = { users: 10_000, questions: 2_000 };
/** How long an unapplied preview and an undownloaded password sheet are kept. */
export const IMPORT_RETENTION_MINUTES = 60;

export type ImportStatus = 'preview' | 'applying' | 'done' | 'failed' | 'reissuing';

export interface ImportProblem {
  /** The row's number in a spreadsheet program, from 1. */
  row: number;
  message: string;
}

export interface ImportPreview<Row = UserFields | QuestionInput> {
  id: string;
  /** Every row without a problem, as its create request. */
  rows: Row[];
  /** An import with a problem cannot be applied. */
  problems: ImportProblem[];
  /** How many of `rows` are not stored yet. The others are left as they are. */
  newCount: number;
  ignoredColumns: string[];
}

export interface Import {
  id: string;
  kind: ImportKind;
  status: ImportStatus;
  /** Progress of the running job, 0 to 100. */
  progressPercent: number;
  createdCount: number;
  /** Rows that were already stored. */
  skippedCount: number;
  failureMessage: string | null;
  /** Null unless the password sheet can be downloaded now. */
  passwordSheetExpiresAt: Timestamp | null;
  createdAt: Timestamp;
}

const upload = { maxBytes: MAX_IMPORT_BYTES };

const importQuerySchema = Joi.object<{ kind?: ImportKind }>({
  kind: Joi.string().valid(...IMPORT_KINDS),
});

/** An import is visible only to the user who uploaded it. */
export const importRoutes = {
  getUserTemplate: defineRoute({
    method: 'GET',
    path: '/imports/users/template',
    access: ADMINS,
    reply: declareReply<FileReply>(),
  }),
  getQuestionTemplate: defineRoute({
    method: 'GET',
    path: '/imports/questions/template',
    access: STAFF,
    reply: declareReply<FileReply>(),
  }),
  previewUsers: defineRoute({
    method: 'POST',
    path: '/imports/users',
    access: ADMINS,
    upload,
    reply: declareReply<ImportPreview<UserFields>>(),
  }),
  previewQuestions: defineRoute({
    method: 'POST',
    path: '/imports/questions',
    access: STAFF,
    upload,
    reply: declareReply<ImportPreview<QuestionInput>>(),
  }),
  /** The caller's latest applied imports, newest first. */
  listImports: defineRoute({
    method: 'GET',
    path: '/imports',
    access: STAFF,
    input: importQuerySchema,
    reply: declareReply<List<Import>>(),
  }),
  getImport: defineRoute({
    method: 'GET',
    path: '/imports/:id',
    access: STAFF,
    reply: declareReply<Import>(),
  }),
  /** Starts the job, or restarts a failed one. Otherwise a repeat changes nothing. */
  applyImport: defineRoute({
    method: 'POST',
    path: '/imports/:id/apply',
    access: STAFF,
    reply: declareReply<Import>(),
  }),
  /** Succeeds once: the server deletes the passwords that it sends. */
  downloadPasswordSheet: defineRoute({
    method: 'GET',
    path: '/imports/:id/password-sheet',
    access: ADMINS,
    reply: declareReply<FileReply>(),
  }),
  /** Starts a job that replaces the passwords of the import's people who have never signed in. */
  reissuePasswords: defineRoute({
    method: 'POST',
    path: '/imports/:id/password-reset',
    access: ADMINS,
    reply: declareReply<Import>(),
  }),
};

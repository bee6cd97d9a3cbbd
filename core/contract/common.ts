import Joi from 'joi';

export const ROLES = ['student', 'teacher', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const STREAMS = ['JEE', 'NEET', 'MHTCET', 'Foundation'] as const;
export type Stream = (typeof STREAMS)[number];

/** ISO 8601 in UTC with milliseconds. */
export type Timestamp = string;

/** `YYYY-MM-DD`, a calendar day in Asia/Kolkata. */
export type CalendarDate = string;

export interface ErrorReply {
  code: string;
  /** Fit to show to the user. */
  message: string;
  /** The input field that the message is about, such as `stem` or `options.2`. */
  field?: string;
}

export interface List<Item> {
  items: Item[];
  /** The `cursor` of the next page, or null on the last. */
  next: string | null;
}

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const idSchema = Joi.string()
  .lowercase()
  .pattern(UUID_PATTERN)
  .messages({ 'string.pattern.base': '{#label} must be a UUID' });

export const streamSchema = Joi.string().valid(...STREAMS);

export const timestampSchema = Joi.string().isoDate();

export const searchSchema = Joi.string().trim().max(200).allow('');

export const pageQueryKeys = {
  cursor: Joi.string().pattern(/^\d{1,9}$/),
  limit: Joi.number().integer().min(1).max(MAX_PAGE_SIZE),
};

/** The server and the app's forms validate with the same options, so their messages agree. */
export const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  errors: { wrap: { label: false } },
  stripUnknown: { objects: true },
};

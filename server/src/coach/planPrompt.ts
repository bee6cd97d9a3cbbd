import type { Stream } from '@ankpath/core/contract/common';
import type { PlanKind, TaskActivity } from '@ankpath/core/contract/plans';
import Joi from 'joi';
import type { ModelRequest } from './modelClient';
import type { TopicFigure } from './studyFigures';

const BASE_OUTPUT_TOKENS = 200;
const OUTPUT_TOKENS_PER_CHAPTER = 60;
const MAX_TASK_LENGTH = 160;
const CODE_FENCE = /^\s*```(?:json)?|```\s*$/gi;
const TEX_OR_CONTROL_CHARACTER = /[$\\\p{Cc}]/u;

export const PLAN_INSTRUCTIONS = `You plan study for a student who is preparing for an Indian entrance exam.
The user message is JSON: the kind of plan, and numbered chapters with the student's figures.
A revision plan revisits known chapters before an exam. A backlog plan learns pending chapters.
Order the chapters: prerequisites before the chapters that need them, and otherwise the weakest first.
Write two tasks for each chapter. "notes" says what to read, and "practice" what to solve. If the chapter has a weakTopic, its practice is on that topic.
Each task is at most 6 words of plain text, with no formulas, TeX or Markdown.
Include every chapter exactly once, by its number. Reply with one line of JSON and nothing else:
{"chapters":[{"number":2,"notes":"...","practice":"..."}]}`;

/** Everything that the model is told for a plan. Chapters are numbered from 1 in place of IDs. */
export interface PlanFigures {
  kind: PlanKind;
  stream: Stream | null;
  chapters: {
    number: number;
    subject: string;
    name: string;
    /** Null if the student has answered nothing in the chapter. */
    masteryPercent: number | null;
    weakTopic: TopicFigure | null;
  }[];
}

export type OutlineEntry = Record<TaskActivity, string> & { number: number };

const taskTextSchema = Joi.string()
  .trim()
  .max(MAX_TASK_LENGTH)
  .pattern(TEX_OR_CONTROL_CHARACTER, { invert: true });

export function buildPlanRequest(figures: PlanFigures): ModelRequest {
  return {
    system: PLAN_INSTRUCTIONS,
    messages: [{ role: 'user', content: JSON.stringify(figures) }],
    maxOutputTokens: BASE_OUTPUT_TOKENS + OUTPUT_TOKENS_PER_CHAPTER * figures.chapters.length,
  };
}

/** Throws unless `text` holds each number from 1 to `chapterCount` exactly once, with both tasks. */
export function parsePlanReply(text: string, chapterCount: number): OutlineEntry[] {
  const entrySchema = Joi.object({
    number: Joi.number().integer().min(1).max(chapterCount),
    notes: taskTextSchema,
    practice: taskTextSchema,
  });
  const replySchema = Joi.object<{ chapters: OutlineEntry[] }>({
    chapters: Joi.array().items(entrySchema).length(chapterCount).unique('number'),
  }).prefs({ presence: 'required', stripUnknown: { objects: true } });
  return Joi.attempt(JSON.parse(text.replace(CODE_FENCE, '')), replySchema).chapters;
}

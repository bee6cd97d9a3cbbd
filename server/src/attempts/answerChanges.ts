import { MAX_RECORDED_VISITS, type Answer } from '@ankpath/core/contract/attempts';
import type { Timestamp } from '@ankpath/core/contract/common';
import { MAX_DURATION_MIN } from '@ankpath/core/contract/tests';
import { parseAnswerValue, type QuestionShape } from '@ankpath/core/rules/marking';
import { MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import type { FrozenTest } from '../tests/frozenTest';
import type { AttemptHeader } from './attemptHeader';

/**
 * The stored stamp of a question with no choice yet. The API uses the attempt's `startedAt`, but
 * the epoch also loses to a choice from a slow clock, stamped at or before the start.
 */
export const NO_CHOICE_STAMP: Timestamp = new Date(0).toISOString();

const MAX_DURATION_MS = MAX_DURATION_MIN * MINUTE_MS;
const STAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

/** A checked entry of a save or a submit. */
export interface AnswerChange {
  attemptId: string;
  questionIndex: number;
  answer: Answer;
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns undefined unless `raw` is a time after the epoch and no later than the deadline. */
function parseStampMs(raw: unknown, attempt: AttemptHeader): number | undefined {
  const stampMs = typeof raw === 'string' && STAMP_PATTERN.test(raw) ? Date.parse(raw) : Number.NaN;
  return stampMs > 0 && stampMs <= attempt.deadlineMs ? stampMs : undefined;
}

function formatStamp(stampMs: number): Timestamp {
  return new Date(stampMs).toISOString();
}

function clampToInteger(raw: unknown, max: number): number {
  return typeof raw === 'number' ? Math.min(Math.max(Math.round(raw), 0), max) : 0;
}

function parseVisits(raw: unknown): number[] | undefined {
  if (!Array.isArray(raw) || raw.length === 0) {
    return undefined;
  }
  return raw
    .slice(0, MAX_RECORDED_VISITS)
    .map(offsetMs => clampToInteger(offsetMs, MAX_DURATION_MS))
    .sort((left, right) => left - right);
}

function parseChoice(
  raw: unknown,
  question: QuestionShape,
  attempt: AttemptHeader,
): Pick<Answer, 'value' | 'at'> | undefined {
  if (!isRecord(raw)) {
    return undefined;
  }
  const value = parseAnswerValue(raw.value, question);
  const stampMs = parseStampMs(raw.at, attempt);
  if (value === undefined || stampMs === undefined) {
    return undefined;
  }
  const hasNoChoice = value === null && stampMs === attempt.startedAtMs;
  return { value, at: hasNoChoice ? NO_CHOICE_STAMP : formatStamp(stampMs) };
}

/** Only `value` and `at` can make an entry unusable. A fault in another field never costs marks. */
function parseAnswer(
  raw: unknown,
  question: QuestionShape,
  attempt: AttemptHeader,
): Answer | undefined {
  const choice = parseChoice(raw, question, attempt);
  if (!choice || !isRecord(raw)) {
    return undefined;
  }
  const markedAtMs = parseStampMs(raw.markedAt, attempt);
  return {
    value: choice.value,
    at: choice.at,
    timeSec: clampToInteger(raw.timeSec, MAX_DURATION_MS / SECOND_MS),
    marked: raw.marked === true,
    markedAt: markedAtMs === undefined ? undefined : formatStamp(markedAtMs),
    visits: parseVisits(raw.visits),
    firstChoice: parseChoice(raw.firstChoice, question, attempt),
  };
}

/** Checks each entry by itself, so that an unusable one never blocks the others. */
export function parseAnswerChanges(
  rawAnswers: Record<string, unknown>,
  test: FrozenTest,
  attempt: AttemptHeader,
): { changes: AnswerChange[]; ignoredQuestionIds: string[] } {
  const changes: AnswerChange[] = [];
  const ignoredQuestionIds: string[] = [];
  for (const [questionId, rawAnswer] of Object.entries(rawAnswers)) {
    const question = test.questionsById.get(questionId);
    const answer = question && parseAnswer(rawAnswer, question, attempt);
    if (answer) {
      changes.push({ attemptId: attempt.id, questionIndex: question.index, answer });
    } else {
      ignoredQuestionIds.push(questionId);
    }
  }
  return { changes, ignoredQuestionIds };
}

/** Keeps the time, visits and mark of `change`. The result can never alter a stored value. */
export function removeChoice(change: AnswerChange): AnswerChange {
  const answer = { ...change.answer, value: null, at: NO_CHOICE_STAMP, firstChoice: undefined };
  return { ...change, answer };
}

import { createEmptyCard, fsrs, Rating, type Card } from 'ts-fsrs';
import type { CalendarDate } from '../contract/common';
import { toIndiaDate } from './time';

/** A question whose next review would be further away than this has been mastered. */
const MAX_INTERVAL_DAYS = 60;

// Whole-day intervals with no random fuzz, so that a replay always gives the same schedule.
const scheduler = fsrs({ enable_short_term: false, enable_fuzz: false });

export interface DatedResult {
  answeredAt: Date;
  isCorrect: boolean;
}

export interface MistakeSchedule {
  dueDate: CalendarDate;
  wrongCount: number;
}

/** ts-fsrs counts UTC days, so each Indian day is passed as UTC midnight of the same date. */
function toReviewTime(answeredAt: Date): Date {
  return new Date(toIndiaDate(answeredAt));
}

/**
 * Replays all of a student's `results` at one question, oldest first, from the first wrong one.
 * Returns null if none was wrong, or if the question has been mastered since.
 */
export function scheduleMistake(results: readonly DatedResult[]): MistakeSchedule | null {
  const firstWrong = results.find(result => !result.isCorrect);
  if (!firstWrong) {
    return null;
  }
  let card: Card = createEmptyCard(toReviewTime(firstWrong.answeredAt));
  let isMastered = false;
  for (const { answeredAt, isCorrect } of results.slice(results.indexOf(firstWrong))) {
    const grade = isCorrect ? Rating.Good : Rating.Again;
    card = scheduler.next(card, toReviewTime(answeredAt), grade).card;
    isMastered = isCorrect && card.scheduled_days > MAX_INTERVAL_DAYS;
  }
  const wrongCount = results.filter(result => !result.isCorrect).length;
  return isMastered ? null : { dueDate: toIndiaDate(card.due), wrongCount };
}

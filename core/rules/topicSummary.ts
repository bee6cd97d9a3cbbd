import type { AnswerCounts, Clearance, TopicFigures } from '../contract/stats';
import type { AnswerOutcome } from './marking';
import { sumMarks } from './marks';
import { RATING_COMPARISON_DAYS } from './rating';
import { getRelativeDayStart } from './time';
import {
  countResults,
  DANGER_WINDOW_DAYS,
  findClearance,
  getDangerWindowStart,
  LAST_RESULT_COUNT,
  type DatedOutcome,
} from './topics';

// Summaries are stored. A change to what they hold needs a migration that expires the stored ones.

const UNRELEASED_OUTCOME_ORDER: AnswerOutcome[] = ['blank', 'correct', 'wrong'];

export interface TopicAnswer extends DatedOutcome {
  /** From when the answer counts in the figures. */
  visibleAtMs: number;
  /** From when the figures may tell whether this answer was right. */
  solutionsAtMs: number;
  marksLost: number;
}

/** What one student's answers in one topic add up to. */
export interface TopicSummary {
  figures: TopicFigures;
  /** At the end of the day that the current rating is compared with. */
  weekAgoCounts: AnswerCounts;
  clearance: Clearance | null;
}

/**
 * Oldest first. Until a test's solutions are out, its answers are sorted by outcome: in paper order,
 * the last 20 results would tell which answers were right.
 */
function listVisibleAnswers(history: readonly TopicAnswer[], nowMs: number): TopicAnswer[] {
  const getTieBreaker = ({ solutionsAtMs, outcome }: TopicAnswer): number =>
    solutionsAtMs > nowMs
      ? UNRELEASED_OUTCOME_ORDER.indexOf(outcome)
      : UNRELEASED_OUTCOME_ORDER.length;
  return history
    .filter(answer => answer.visibleAtMs <= nowMs)
    .sort(
      (first, second) =>
        first.answeredAtMs - second.answeredAtMs || getTieBreaker(first) - getTieBreaker(second),
    );
}

function listResults(answers: readonly TopicAnswer[]): boolean[] {
  return answers
    .filter(answer => answer.outcome !== 'blank')
    .map(answer => answer.outcome === 'correct');
}

/** `history` has each test's answers in paper order. Returns null if no answer counts at `now`. */
export function summarizeTopic(history: readonly TopicAnswer[], now: Date): TopicSummary | null {
  const answers = listVisibleAnswers(history, now.getTime());
  if (answers.length === 0) {
    return null;
  }
  const windowStartMs = getDangerWindowStart(now).getTime();
  const weekStartMs = getRelativeDayStart(now, 1 - RATING_COMPARISON_DAYS).getTime();
  const recentAnswers = answers.filter(answer => answer.answeredAtMs >= windowStartMs);
  const weekAgoAnswers = answers.filter(answer => answer.visibleAtMs < weekStartMs);
  const results = listResults(answers);
  return {
    figures: {
      ...countResults(results),
      marksLost: sumMarks(recentAnswers.map(answer => answer.marksLost)),
      recentWrongCount: recentAnswers.filter(answer => answer.outcome === 'wrong').length,
      lastResults: results.slice(-LAST_RESULT_COUNT),
    },
    weekAgoCounts: countResults(listResults(weekAgoAnswers)),
    clearance: findClearance(answers),
  };
}

/** The times at which the part of `answer` in a summary changes. */
function listChangeTimesMs(answer: TopicAnswer): number[] {
  const { answeredAtMs, visibleAtMs, solutionsAtMs, outcome, marksLost } = answer;
  const weekEnd = getRelativeDayStart(new Date(visibleAtMs), RATING_COMPARISON_DAYS);
  const timesMs = [visibleAtMs, solutionsAtMs, weekEnd.getTime()];
  if (outcome === 'wrong' || marksLost > 0) {
    timesMs.push(getRelativeDayStart(new Date(answeredAtMs), DANGER_WINDOW_DAYS + 1).getTime());
  }
  return timesMs;
}

/** When the summary of an unchanged `history` may first differ from that at `now`. Null if never. */
export function findSummaryExpiry(history: readonly TopicAnswer[], now: Date): Date | null {
  let expiryMs = Infinity;
  for (const answer of history) {
    const laterTimesMs = listChangeTimesMs(answer).filter(timeMs => timeMs > now.getTime());
    expiryMs = Math.min(expiryMs, ...laterTimesMs);
  }
  return expiryMs === Infinity ? null : new Date(expiryMs);
}

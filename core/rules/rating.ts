import type { CalendarDate } from '../contract/common';
import type { AnswerCounts, Rating, RatingParts } from '../contract/stats';
import { addDays } from './time';
import { computeMastery } from './topics';

export const RATING_TEST_COUNT = 5;
const RATING_PLAN_DAYS = 14;

/** The current rating is compared with that at the end of the day this many days ago. */
export const RATING_COMPARISON_DAYS = 7;

/** How far back the charts of rating and accuracy reach. */
export const HISTORY_DAYS = 90;

/** The rating points that each part gives at 100%. */
export const RATING_WEIGHTS: RatingParts = { testPercent: 50, averageMastery: 30, planPercent: 20 };

export interface DatedTestPercent {
  date: CalendarDate;
  percent: number;
}

export interface DatedTask {
  dueDate: CalendarDate;
  doneDate: CalendarDate | null;
}

function computeMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : values.reduce((total, value) => total + value) / values.length;
}

/** The test part at the end of `date`. `tests` is oldest first. */
export function computeTestPercent(tests: readonly DatedTestPercent[], date: CalendarDate): number {
  const lastTests = tests.filter(test => test.date <= date).slice(-RATING_TEST_COUNT);
  return computeMean(lastTests.map(test => test.percent));
}

export function computeAverageMastery(topics: readonly AnswerCounts[]): number {
  return computeMean(topics.filter(topic => topic.attempted > 0).map(computeMastery));
}

export function getPlanWindowStart(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - RATING_PLAN_DAYS);
}

/** The plan part at the end of `date`: tasks due in its window, and tasks ticked early in it. */
export function computePlanPercent(tasks: readonly DatedTask[], date: CalendarDate): number {
  const windowStart = getPlanWindowStart(date);
  const isInWindow = (day: CalendarDate | null): boolean =>
    day !== null && day >= windowStart && day <= date;
  const countedTasks = tasks.filter(
    task => isInWindow(task.dueDate) || (task.dueDate > date && isInWindow(task.doneDate)),
  );
  return computeMean(
    countedTasks.map(task => (task.doneDate !== null && task.doneDate <= date ? 100 : 0)),
  );
}

export function computePartPoints(parts: RatingParts, partName: keyof RatingParts): number {
  return (RATING_WEIGHTS[partName] * parts[partName]) / 100;
}

export function computeRating(parts: RatingParts): Rating {
  const total =
    computePartPoints(parts, 'testPercent') +
    computePartPoints(parts, 'averageMastery') +
    computePartPoints(parts, 'planPercent');
  // toFixed removes floating-point error, which could otherwise round an exact half down.
  const roundedTotal = Math.round(Number(total.toFixed(9)));
  return { rating: Math.min(100, Math.max(0, roundedTotal)), ...parts };
}

import type { CalendarDate, List } from '@ankpath/core/contract/common';
import type { AnswerCounts, CurrentRating, DailyRating } from '@ankpath/core/contract/stats';
import { groupBy } from '@ankpath/core/rules/collections';
import {
  computeAverageMastery,
  computePlanPercent,
  computeRating,
  computeTestPercent,
  HISTORY_DAYS,
} from '@ankpath/core/rules/rating';
import { addDays, listLastDates, toIndiaDate } from '@ankpath/core/rules/time';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { refreshStudentAttempts } from '../scoring/scoreDueAttempts';
import { readRatedTasks, readTestPercents, readTopicPeriodCounts } from './ratingRecords';

const EMPTY_RATING = computeRating({ testPercent: 0, averageMastery: 0, planPercent: 0 });

/**
 * The rating at the end of each of the ascending `dates`, without those before the student's first
 * activity. No rating is stored, so days without a visit and key corrections need no extra step.
 */
async function readDailyRatings(
  db: Database,
  studentId: string,
  dates: CalendarDate[],
  now: Date,
): Promise<DailyRating[]> {
  const [periodCounts, tests, tasks] = await Promise.all([
    readTopicPeriodCounts(db, studentId, dates, now),
    readTestPercents(db, studentId),
    readRatedTasks(db, studentId, dates[0] ?? toIndiaDate(now)),
  ]);
  const countsByPeriod = groupBy(periodCounts, counts => counts.periodIndex);
  const totalsByTopic = new Map<string, AnswerCounts>();
  const ratings: DailyRating[] = [];
  for (const [periodIndex, date] of dates.entries()) {
    for (const { topicId, attempted, correct } of countsByPeriod.get(periodIndex) ?? []) {
      const totals = totalsByTopic.get(topicId) ?? { attempted: 0, correct: 0 };
      totals.attempted += attempted;
      totals.correct += correct;
      totalsByTopic.set(topicId, totals);
    }
    const hasActivity =
      totalsByTopic.size > 0 ||
      tests.some(test => test.date <= date) ||
      tasks.some(task => task.dueDate <= date || (task.doneDate !== null && task.doneDate <= date));
    if (hasActivity) {
      const rating = computeRating({
        testPercent: computeTestPercent(tests, date),
        averageMastery: computeAverageMastery([...totalsByTopic.values()]),
        planPercent: computePlanPercent(tasks, date),
      });
      ratings.push({ date, ...rating });
    }
  }
  return ratings;
}

/** The caller refreshes the student's attempts first. */
export async function readCurrentRating(
  db: Database,
  studentId: string,
  now: Date,
): Promise<CurrentRating> {
  const today = toIndiaDate(now);
  const ratings = await readDailyRatings(db, studentId, [addDays(today, -7), today], now);
  const [current = EMPTY_RATING, weekAgo = EMPTY_RATING] = ratings.toReversed();
  const { rating, testPercent, averageMastery, planPercent } = current;
  return { rating, testPercent, averageMastery, planPercent, weekChange: rating - weekAgo.rating };
}

export async function getRating(context: ServerContext, studentId: string): Promise<CurrentRating> {
  await refreshStudentAttempts(context, studentId);
  return readCurrentRating(context.db, studentId, context.clock.now());
}

export async function getRatingHistory(
  context: ServerContext,
  studentId: string,
): Promise<List<DailyRating>> {
  await refreshStudentAttempts(context, studentId);
  const now = context.clock.now();
  const dates = listLastDates(toIndiaDate(now), HISTORY_DAYS);
  return { items: await readDailyRatings(context.db, studentId, dates, now), next: null };
}

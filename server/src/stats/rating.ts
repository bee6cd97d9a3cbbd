import type { CalendarDate, List } from '@ankpath/core/contract/common';
import type {
  AnswerCounts,
  CurrentRating,
  DailyRating,
  Rating,
} from '@ankpath/core/contract/stats';
import { groupBy } from '@ankpath/core/rules/collections';
import {
  computeAverageMastery,
  computePlanPercent,
  computeRating,
  computeTestPercent,
  HISTORY_DAYS,
  RATING_COMPARISON_DAYS,
  type DatedTask,
  type DatedTestPercent,
} from '@ankpath/core/rules/rating';
import { addDays, listLastDates, toIndiaDate } from '@ankpath/core/rules/time';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { refreshStudentAttempts } from '../scoring/scoreDueAttempts';
import { readRatedTasks, readTestPercents, readTopicPeriodCounts } from './ratingRecords';
import { loadSummarizedTopics, type SummarizedTopic } from './topicStats';

/** `topicCounts` are those at the end of `date`. */
function computeRatingAt(
  date: CalendarDate,
  topicCounts: AnswerCounts[],
  tests: DatedTestPercent[],
  tasks: DatedTask[],
): Rating {
  return computeRating({
    testPercent: computeTestPercent(tests, date),
    averageMastery: computeAverageMastery(topicCounts),
    planPercent: computePlanPercent(tasks, date),
  });
}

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
      ratings.push({ date, ...computeRatingAt(date, [...totalsByTopic.values()], tests, tasks) });
    }
  }
  return ratings;
}

export async function readCurrentRating(
  db: Database,
  studentId: string,
  topics: SummarizedTopic[],
  now: Date,
): Promise<CurrentRating> {
  const today = toIndiaDate(now);
  const weekAgoDate = addDays(today, -RATING_COMPARISON_DAYS);
  const [tests, tasks] = await Promise.all([
    readTestPercents(db, studentId),
    readRatedTasks(db, studentId, weekAgoDate),
  ]);
  const currentCounts = topics.map(topic => topic.summary.figures);
  const weekAgoCounts = topics.map(topic => topic.summary.weekAgoCounts);
  const current = computeRatingAt(today, currentCounts, tests, tasks);
  const weekAgo = computeRatingAt(weekAgoDate, weekAgoCounts, tests, tasks);
  return { ...current, weekChange: current.rating - weekAgo.rating };
}

export async function getRating(context: ServerContext, studentId: string): Promise<CurrentRating> {
  await refreshStudentAttempts(context, studentId);
  const topics = await loadSummarizedTopics(context, studentId);
  return readCurrentRating(context.db, studentId, topics, context.clock.now());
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

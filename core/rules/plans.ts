import type { CalendarDate } from '../contract/common';
import type { PlanKind, PlanOverflow, PlanTask, TaskActivity } from '../contract/plans';
import type { TopicFigures } from '../contract/stats';
import { countDaysBetween } from './time';
import { isEarlySign, isInDanger, sortByLoss } from './topics';

/** Tasks and days are whole multiples of this, so splitting a task leaves no shorter part. */
const SLOT_MINUTES = 15;
const TASK_MINUTES: Record<PlanKind, Record<TaskActivity, number>> = {
  revision: { notes: 30, practice: 30 },
  backlog: { notes: 60, practice: 60 },
};
const WEAK_PRACTICE_FACTOR = 2;

export interface ChapterOutline {
  chapterId: string;
  weakTopicId: string | null;
  texts: Record<TaskActivity, string>;
}

type UnscheduledTask = Pick<PlanTask, 'chapterId' | 'topicId' | 'activity' | 'text' | 'minutes'>;
export type ScheduledTask = UnscheduledTask & Pick<PlanTask, 'day'>;

/** The costliest of `topics` that is in danger or shows an early sign of it. */
export function findWeakTopic<Topic extends TopicFigures>(
  topics: readonly Topic[],
): Topic | undefined {
  return sortByLoss(topics.filter(topic => isInDanger(topic) || isEarlySign(topic)))[0];
}

export function buildChapterTasks(
  kind: PlanKind,
  { chapterId, weakTopicId, texts }: ChapterOutline,
): UnscheduledTask[] {
  const { notes, practice } = TASK_MINUTES[kind];
  return [
    { chapterId, topicId: null, activity: 'notes', text: texts.notes, minutes: notes },
    {
      chapterId,
      topicId: weakTopicId,
      activity: 'practice',
      text: texts.practice,
      minutes: weakTopicId === null ? practice : practice * WEAK_PRACTICE_FACTOR,
    },
  ];
}

/** Fills days in order from day 1. A task that exceeds its day continues on the next. */
export function scheduleTasks(
  tasks: readonly UnscheduledTask[],
  dailyHours: number,
): ScheduledTask[] {
  const dailyMinutes = Math.floor((dailyHours * 60) / SLOT_MINUTES) * SLOT_MINUTES;
  const scheduled: ScheduledTask[] = [];
  let elapsedMinutes = 0;
  for (const task of tasks) {
    const endMinutes = elapsedMinutes + task.minutes;
    while (elapsedMinutes < endMinutes) {
      const day = Math.floor(elapsedMinutes / dailyMinutes) + 1;
      const minutes = Math.min(endMinutes, day * dailyMinutes) - elapsedMinutes;
      scheduled.push({ ...task, day, minutes });
      elapsedMinutes += minutes;
    }
  }
  return scheduled;
}

export function sumTaskMinutes(tasks: readonly Pick<PlanTask, 'minutes'>[]): number {
  return tasks.reduce((total, task) => total + task.minutes, 0);
}

/** The days before `targetDate`. A plan made on that date itself has one day. */
export function countStudyDays(startDate: CalendarDate, targetDate: CalendarDate | null): number {
  return targetDate === null ? Infinity : Math.max(1, countDaysBetween(startDate, targetDate));
}

export function findOverflow(
  tasks: readonly ScheduledTask[],
  studyDayCount: number,
): PlanOverflow | null {
  const minutes = sumTaskMinutes(tasks.filter(task => task.day > studyDayCount));
  const requiredHalfHours = Math.ceil(sumTaskMinutes(tasks) / studyDayCount / 30);
  return minutes === 0 ? null : { minutes, requiredDailyHours: requiredHalfHours / 2 };
}

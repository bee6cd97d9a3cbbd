import Joi from 'joi';
import { isCalendarDate } from '../rules/time';
import { idSchema, type CalendarDate, type List, type Timestamp } from './common';
import { declareReply, defineRoute, STUDENTS, type EmptyReply } from './route';

export const PLAN_KINDS = ['revision', 'backlog'] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

/** Keeps the model's reply short enough to finish within the app's request timeout. */
export const MAX_PLAN_CHAPTERS = 20;
export const MAX_DAILY_HOURS = 12;
const MIN_DAILY_HOURS = 0.5;

export type TaskActivity = 'notes' | 'practice';

export interface PlanInput {
  kind: PlanKind;
  chapterIds: string[];
  dailyHours: number;
  /** The day of the exam. Required for a revision plan, and ignored for a backlog plan. */
  targetDate?: CalendarDate;
}

export interface PlanTask {
  id: string;
  /** 1 on the day that the plan was created. */
  day: number;
  dueDate: CalendarDate;
  chapterId: string;
  chapterName: string;
  /** The weak topic to practise, or null for the whole chapter. */
  topicId: string | null;
  activity: TaskActivity;
  text: string;
  minutes: number;
  done: boolean;
}

/** The work that does not fit before a plan's `targetDate`. */
export interface PlanOverflow {
  minutes: number;
  /** The daily hours at which everything would fit. */
  requiredDailyHours: number;
}

export interface Plan {
  id: string;
  studentId: string;
  kind: PlanKind;
  targetDate: CalendarDate | null;
  dailyHours: number;
  tasks: PlanTask[];
  overflow: PlanOverflow | null;
  createdAt: Timestamp;
}

const targetDateSchema = Joi.string()
  .custom((value: string, helpers) => (isCalendarDate(value) ? value : helpers.error('date.base')))
  .messages({ 'date.base': '{#label} must be a date such as 2027-04-02' })
  .required()
  .label('Exam date');

export const planSchema = Joi.object<PlanInput>({
  kind: Joi.string()
    .valid(...PLAN_KINDS)
    .required(),
  chapterIds: Joi.array()
    .items(idSchema)
    .min(1)
    .max(MAX_PLAN_CHAPTERS)
    .unique()
    .required()
    .label('Chapters'),
  dailyHours: Joi.number()
    .min(MIN_DAILY_HOURS)
    .max(MAX_DAILY_HOURS)
    .required()
    .label('Hours a day'),
  targetDate: Joi.when('kind', {
    is: 'revision',
    then: targetDateSchema,
    otherwise: Joi.any().strip(),
  }),
});

export const planRoutes = {
  /** The student's current plan of each kind. */
  listPlans: defineRoute({
    method: 'GET',
    path: '/plans',
    access: STUDENTS,
    reply: declareReply<List<Plan>>(),
  }),
  /** Replaces the current plan of that kind. A failed model is a 503 `model_unavailable`. */
  createPlan: defineRoute({
    method: 'POST',
    path: '/plans',
    access: STUDENTS,
    input: planSchema,
    reply: declareReply<Plan>(),
  }),
  endPlan: defineRoute({
    method: 'DELETE',
    path: '/plans/:id',
    access: STUDENTS,
    reply: declareReply<EmptyReply>(),
  }),
  updateTask: defineRoute({
    method: 'PATCH',
    path: '/plan-tasks/:id',
    access: STUDENTS,
    input: Joi.object<Pick<PlanTask, 'done'>>({ done: Joi.boolean().required() }),
    reply: declareReply<EmptyReply>(),
  }),
};

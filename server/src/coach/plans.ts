import type { List } from '@ankpath/core/contract/common';
import type { Plan } from '@ankpath/core/contract/plans';
import type { Actor } from '@ankpath/core/rules/access';
import { countStudyDays, findOverflow } from '@ankpath/core/rules/plans';
import { toIndiaDate } from '@ankpath/core/rules/time';
import { sql, type Selectable } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import type { CoachTables } from './tables';

type PlanRow = Selectable<CoachTables['plans']>;

export async function readPlan(
  db: Database,
  { id, studentId, kind, targetDate, dailyHours, createdAt }: PlanRow,
): Promise<Plan> {
  const tasks = await db
    .selectFrom('planTasks')
    .innerJoin('chapters', 'chapters.id', 'planTasks.chapterId')
    .select(['planTasks.id', 'day', 'dueDate', 'activity', 'text', 'minutes'])
    .select(['chapterId', 'chapters.name as chapterName', 'topicId'])
    .select(sql<boolean>`done_at is not null`.as('done'))
    .where('planId', '=', id)
    .orderBy('planTasks.position')
    .execute();
  const overflow = findOverflow(tasks, countStudyDays(toIndiaDate(createdAt), targetDate));
  return {
    id,
    studentId,
    kind,
    targetDate,
    dailyHours,
    tasks,
    overflow,
    createdAt: createdAt.toISOString(),
  };
}

export async function listPlans({ db }: ServerContext, student: Actor): Promise<List<Plan>> {
  const rows = await db
    .selectFrom('plans')
    .selectAll()
    .where('studentId', '=', student.id)
    .where('replacedAt', 'is', null)
    .orderBy('targetDate')
    .execute();
  return { items: await Promise.all(rows.map(row => readPlan(db, row))), next: null };
}

/**
 * Ends the current plan that matches `filter`, and returns whether there was one. Its ticked and
 * overdue tasks stay, because the study rating is computed from them. `db` is a transaction.
 */
export async function archivePlan(
  db: Database,
  filter: Pick<PlanRow, 'studentId'> & Partial<Pick<PlanRow, 'id' | 'kind'>>,
  now: Date,
): Promise<boolean> {
  const plan = await db
    .updateTable('plans')
    .set({ replacedAt: now })
    .where(eb => eb.and(filter))
    .where('replacedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!plan) {
    return false;
  }
  await db
    .deleteFrom('planTasks')
    .where('planId', '=', plan.id)
    .where('doneAt', 'is', null)
    .where('dueDate', '>=', toIndiaDate(now))
    .execute();
  return true;
}

export async function endPlan(
  { db, clock }: ServerContext,
  student: Actor,
  planId: string,
): Promise<void> {
  const filter = { studentId: student.id, id: planId };
  const wasCurrent = await db
    .transaction()
    .execute(transaction => archivePlan(transaction, filter, clock.now()));
  if (!wasCurrent) {
    throw new NotFoundError('plan');
  }
}

export async function setTaskDone(
  { db, clock }: ServerContext,
  student: Actor,
  taskId: string,
  done: boolean,
): Promise<void> {
  await db
    .updateTable('planTasks')
    .from('plans')
    // A repeated tick keeps its first time, on which the rating of past days depends.
    .set({ doneAt: done ? sql`coalesce(done_at, ${clock.now()})` : null })
    .whereRef('plans.id', '=', 'planTasks.planId')
    .where('planTasks.id', '=', taskId)
    .where('studentId', '=', student.id)
    .where('replacedAt', 'is', null)
    .returning('planTasks.id')
    .executeTakeFirstOrThrow(() => new NotFoundError('task'));
}

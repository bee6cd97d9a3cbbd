import type { Plan } from '@ankpath/core/contract/plans';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { i18n } from '../../../i18n';

export const PLAN_ICONS = { revision: CalendarCheck, backlog: ListChecks };

export function countDoneTasks({ tasks }: Plan): number {
  return tasks.filter(task => task.done).length;
}

export function describePlanProgress(plan: Plan): string {
  return i18n.t('study.plans.progress', { done: countDoneTasks(plan), total: plan.tasks.length });
}

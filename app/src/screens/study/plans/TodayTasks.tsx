import type { Plan } from '@ankpath/core/contract/plans';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { getToday } from '../../../utils/formatTime';
import { TaskRow } from './TaskRow';

function PlanToday({ plan: { kind, tasks, targetDate } }: { plan: Plan }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = getToday();
  const dueTasks = tasks.filter(task => task.dueDate === today);
  const overdueCount = tasks.filter(task => task.dueDate < today && !task.done).length;
  const isExamOver = targetDate !== null && targetDate < today;
  const openPlan = (): void => navigation.navigate('Plan', { kind });
  if (dueTasks.length === 0 && (overdueCount === 0 || isExamOver)) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t(`study.plans.${kind}.today`)}
        action={{ label: t('common.seeAll'), onPress: openPlan }}
      />
      <Card>
        {dueTasks.map(task => (
          <TaskRow key={task.id} task={task} />
        ))}
        {overdueCount > 0 && (
          <ListRow
            icon={Clock}
            title={t('study.plans.overdueCount', { count: overdueCount })}
            onPress={openPlan}
          />
        )}
      </Card>
    </>
  );
}

/** One section for each plan that has work due. */
export function TodayTasks({ plans }: { plans: readonly Plan[] }): ReactElement[] {
  return plans.map(plan => <PlanToday key={plan.id} plan={plan} />);
}

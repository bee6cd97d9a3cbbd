import type { Plan, PlanTask } from '@ankpath/core/contract/plans';
import { groupBy } from '@ankpath/core/rules/collections';
import { countStudyDays, sumTaskMinutes } from '@ankpath/core/rules/plans';
import { toIndiaDate } from '@ankpath/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { Row } from '../../../components/Layout';
import { ListPage } from '../../../components/ListPage';
import { Text } from '../../../components/Text';
import { useEndPlan, usePlans } from '../../../hooks/queries/usePlans';
import type { ScreenProps } from '../../../types/navigation';
import { formatDay, formatMinutes } from '../../../utils/formatTime';
import { joinDetails } from '../../../utils/joinDetails';
import { PLAN_ICONS } from './planDisplay';
import { PlanSummary } from './PlanSummary';
import { TaskRow } from './TaskRow';

interface PlanDay extends Pick<PlanTask, 'day' | 'dueDate'> {
  tasks: PlanTask[];
  isTooLate: boolean;
}

function listDays({ tasks: allTasks, createdAt, targetDate }: Plan): PlanDay[] {
  const studyDayCount = countStudyDays(toIndiaDate(new Date(createdAt)), targetDate);
  return [...groupBy(allTasks, task => task.day)].map(([day, tasks]) => ({
    day,
    dueDate: tasks[0].dueDate,
    tasks,
    isTooLate: day > studyDayCount,
  }));
}

function DayCard({ day, dueDate, tasks, isTooLate }: PlanDay): ReactElement {
  const { t } = useTranslation();
  const title = joinDetails(t('study.plans.day', { day }), formatDay(dueDate));
  return (
    <Card accessibilityLabel={title}>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {isTooLate ? (
          <Badge tone="caution" label={t('study.plans.tooLate')} />
        ) : (
          <Badge label={formatMinutes(sumTaskMinutes(tasks))} />
        )}
      </Row>
      {tasks.map(task => (
        <TaskRow key={task.id} task={task} />
      ))}
    </Card>
  );
}

export function PlanScreen({ navigation, route }: ScreenProps<'Plan'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const { data: plans, error, refetch } = usePlans();
  const endPlan = useEndPlan();
  const plan = plans?.find(candidate => candidate.kind === kind);
  const days = plan ? listDays(plan) : [];
  const openNewPlan = (): void => navigation.navigate('NewPlan', { kind });
  return (
    <ListPage
      title={t(`study.plans.${kind}.title`)}
      subtitle={t('study.aiPowered')}
      query={{ data: plans && days, error, refetch }}
      getKey={({ dueDate }) => dueDate}
      listHeader={plan && <PlanSummary plan={plan} />}
      renderItem={day => <DayCard {...day} />}
      empty={{
        icon: PLAN_ICONS[kind],
        title: t('study.plans.empty'),
        message: t(`study.plans.${kind}.intro`),
        action: { label: t('common.create'), onPress: openNewPlan },
      }}
      footer={
        plan && (
          <Row>
            <ConfirmButton
              variant="outline"
              grow
              label={t('study.plans.end')}
              dialog={{ message: t('study.plans.endMessage'), destructive: true }}
              onConfirm={() => endPlan.mutateAsync(plan.id)}
            />
            <Button grow label={t('study.plans.new')} onPress={openNewPlan} />
          </Row>
        )
      }
    />
  );
}

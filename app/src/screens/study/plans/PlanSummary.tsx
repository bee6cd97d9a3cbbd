import { MAX_DAILY_HOURS, type Plan, type PlanOverflow } from '@ankpath/core/contract/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { StatRow } from '../../../components/StatRow';
import { useStudyOverview } from '../../../hooks/queries/useStats';
import { formatNumber } from '../../../utils/formatNumber';
import { NO_FIGURE } from '../../../utils/formatResults';
import { formatDate } from '../../../utils/formatTime';
import { countDoneTasks } from './planDisplay';

function OverflowNotice({ minutes, requiredDailyHours }: PlanOverflow): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="caution"
      title={t('study.plans.overflow', { count: minutes / 60 })}
      message={
        requiredDailyHours <= MAX_DAILY_HOURS
          ? t('study.plans.addHours', { count: requiredDailyHours })
          : t('study.plans.removeChapters')
      }
    />
  );
}

export function PlanSummary({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const rating = useStudyOverview().data?.rating.rating;
  const stats = [
    { value: `${countDoneTasks(plan)} / ${plan.tasks.length}`, label: t('study.plans.tasksDone') },
    { value: formatNumber(plan.dailyHours), label: t('study.plans.dailyHours') },
    {
      value: rating === undefined ? NO_FIGURE : formatNumber(rating),
      label: t('study.plans.rating'),
    },
  ];
  return (
    <Column gap="gap">
      <Card
        variant="ink"
        accessibilityLabel={t('study.plans.summary')}
        title={
          plan.targetDate
            ? t('study.plans.examOn', { date: formatDate(plan.targetDate) })
            : undefined
        }
      >
        <StatRow stats={stats} onInk />
      </Card>
      {plan.overflow && <OverflowNotice {...plan.overflow} />}
    </Column>
  );
}

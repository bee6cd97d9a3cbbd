import type { Result } from '@ankpath/core/contract/results';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { formatNumber } from '../../utils/formatNumber';
import { formatMarks } from '../../utils/formatResults';
import { formatDateTime } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';

const OUTCOMES = ['correct', 'wrong', 'blank', 'dropped'] as const;

export function AnswersCard({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation();
  const { attempt, summary, negativeMarks } = result;
  const stats = OUTCOMES.filter(outcome => outcome !== 'dropped' || summary.droppedCount > 0).map(
    outcome => ({
      value: formatNumber(summary[`${outcome}Count`]),
      label: t(`results.outcomes.${outcome}`),
    }),
  );
  const submitKey = attempt.status === 'autoSubmitted' ? 'autoSubmitted' : 'submitted';
  const submitTime = attempt.submittedAt && formatDateTime(attempt.submittedAt);
  return (
    <Card title={t('results.answers.title')}>
      <StatRow stats={stats} />
      {negativeMarks > 0 && (
        <Text color="wrong" align="center">
          {t('results.answers.negativeMarks', { marks: formatMarks(negativeMarks) })}
        </Text>
      )}
      <Divider />
      <ListRow
        icon={CloudCheck}
        title={t('results.answers.receipt', { count: attempt.answeredCount })}
        subtitle={joinDetails(t(`results.answers.${submitKey}`), submitTime)}
      />
    </Card>
  );
}

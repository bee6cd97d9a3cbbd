import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListPage } from '../../components/ListPage';
import { Text } from '../../components/Text';
import { combineQueries } from '../../hooks/queries/combineQueries';
import {
  useLateSubmits,
  useLateSubmitSummary,
  useTestResults,
} from '../../hooks/queries/useTestResults';
import type { ScreenProps } from '../../types/navigation';
import { HeldDecisionButtons } from './HeldDecisionButtons';
import { LateSubmitCard } from './LateSubmitCard';

export function LateSubmitsScreen({ route }: ScreenProps<'LateSubmits'>): ReactElement {
  const { t } = useTranslation();
  const { testId } = route.params;
  const listQuery = useLateSubmits(testId);
  const { data, error, refetch } = combineQueries({
    lateSubmits: listQuery,
    summary: useLateSubmitSummary(testId),
    results: useTestResults(testId, {}),
  });
  const { pendingCount = 0, canDecide = false } = data?.summary ?? {};

  const listHeader = pendingCount > 0 && (
    <Card title={t('testResults.late.waiting', { count: pendingCount })}>
      <Text color="textMuted">{t('testResults.late.explanation')}</Text>
      {!canDecide && <Text>{t('testResults.late.cannotDecide')}</Text>}
      {canDecide && pendingCount > 1 && (
        <HeldDecisionButtons
          testId={testId}
          summary={t('testResults.late.allSummary', { total: pendingCount })}
        />
      )}
    </Card>
  );
  return (
    <ListPage
      title={t('testResults.late.title')}
      subtitle={data?.results.test.title}
      query={{ ...listQuery, data: data?.lateSubmits, error, refetch }}
      listHeader={listHeader}
      getKey={lateSubmit => lateSubmit.attemptId}
      empty={{ icon: ClockAlert, message: t('testResults.late.empty') }}
      renderItem={lateSubmit =>
        data ? (
          <LateSubmitCard test={data.results.test} lateSubmit={lateSubmit} canDecide={canDecide} />
        ) : null
      }
    />
  );
}

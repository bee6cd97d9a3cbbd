import type { SessionSummary, SessionTotals } from '@ankpath/core/contract/practice';
import { computeMastery } from '@ankpath/core/rules/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { formatPercent } from '../../../utils/formatNumber';
import { formatDateTime, formatDuration } from '../../../utils/formatTime';

function DrillRow({
  drill,
  isCurrent,
}: {
  drill: SessionTotals;
  isCurrent?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const label = isCurrent ? t('practice.drills.current') : formatDateTime(drill.startedAt);
  const variant = isCurrent ? 'label' : 'caption';
  const accuracy = computeMastery(drill);
  return (
    <Column gap="xs">
      <Row justify="space-between" wrap>
        <Text variant={variant}>{label}</Text>
        <Text variant={variant}>
          {t('practice.drills.figures', {
            accuracy: formatPercent(accuracy),
            time: formatDuration(drill.meanTimeSec ?? 0),
          })}
        </Text>
      </Row>
      <ProgressBar fraction={accuracy / 100} label={label} color={isCurrent ? 'info' : 'neutral'} />
    </Column>
  );
}

export function DrillComparison({ summary }: { summary: SessionSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('practice.drills.title')}>
      <DrillRow drill={summary} isCurrent />
      {summary.earlierDrills.map(drill => (
        <DrillRow key={drill.sessionId} drill={drill} />
      ))}
      {summary.earlierDrills.length === 0 && (
        <Text variant="caption" color="textMuted">
          {t('practice.drills.first')}
        </Text>
      )}
    </Card>
  );
}

import type { PercentileTarget } from '@ankpath/core/contract/series';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatNumber } from '../../utils/formatNumber';

export function PercentileTargets({ targets }: { targets: PercentileTarget[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('series.targets.title')}>
      {targets.map(({ percentile, score, missingMarks }) => (
        <Row key={percentile} accessible justify="space-between" wrap>
          <Text variant="label">
            {t('series.targets.percentile', { percentile })}
            <Text variant="caption" color="textMuted">
              {` · ${t('series.targets.cutoff', { score: formatNumber(score) })}`}
            </Text>
          </Text>
          {missingMarks === 0 ? (
            <Badge tone="right" icon={Check} label={t('series.targets.reached')} />
          ) : (
            <Badge
              tone="caution"
              label={t('series.targets.missingMarks', { count: missingMarks })}
            />
          )}
        </Row>
      ))}
    </Card>
  );
}

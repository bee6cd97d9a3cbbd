import type { TestSummary } from '@ankpath/core/contract/tests';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useOpenTest } from '../../hooks/useOpenTest';
import { canAnswerTest, useTestAvailability } from '../../hooks/useTestAvailability';
import { formatDateTime, formatMinutes } from '../../utils/formatTime';

export function CompactTestCard({ test }: { test: TestSummary }): ReactElement {
  const { t } = useTranslation();
  const openTest = useOpenTest();
  const availability = useTestAvailability(test);
  const isLocked = availability === 'locked';
  const actionLabel = t(`tests.shortActions.${availability}`);
  const time = isLocked
    ? t('tests.opensAt', { time: formatDateTime(test.startAt) })
    : t('tests.closesAt', { time: formatDateTime(test.endAt) });
  return (
    <Card accessibilityLabel={test.title}>
      <Row>
        <Column gap="none" grow>
          <Text variant="label" weight="bold">
            {test.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${time} · ${formatMinutes(test.durationMin)}`}
          </Text>
        </Column>
        {isLocked ? (
          <IconButton
            icon={Lock}
            label={actionLabel}
            variant="outline"
            onPress={() => openTest(test)}
          />
        ) : (
          <Button
            compact
            label={actionLabel}
            variant={canAnswerTest(availability) ? 'gold' : 'outline'}
            onPress={() => openTest(test)}
          />
        )}
      </Row>
    </Card>
  );
}

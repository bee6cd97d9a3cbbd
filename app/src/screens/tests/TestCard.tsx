import type { TestSummary } from '@ankpath/core/contract/tests';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { TestSchedule } from '../../components/TestSchedule';
import { Touchable } from '../../components/Touchable';
import { useOpenTest } from '../../hooks/useOpenTest';
import { canAnswerTest, useTestAvailability } from '../../hooks/useTestAvailability';
import { spacing } from '../../theme';
import { AttemptScore } from './AttemptScore';
import { AvailabilityBadge } from './AvailabilityBadge';
import { OpeningCountdown } from './OpeningCountdown';

interface TestCardProps {
  test: TestSummary;
  /** Further rows, above the card's button. */
  children?: ReactNode;
}

export function TestCard({ test, children }: TestCardProps): ReactElement {
  const { t } = useTranslation();
  const openTest = useOpenTest();
  const availability = useTestAvailability(test);
  return (
    <Card accessibilityLabel={test.title}>
      {/* A larger touch target for the button below, so not a control of its own. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => openTest(test)}
        style={styles.details}
      >
        <CardHeading title={test.title} badge={<AvailabilityBadge availability={availability} />} />
        <TestSchedule test={test} />
        {test.attempt && <AttemptScore attempt={test.attempt} maxScore={test.maxScore} />}
      </Touchable>
      {children}
      {availability === 'locked' ? (
        <Touchable onPress={() => openTest(test)}>
          <OpeningCountdown startAt={test.startAt} />
        </Touchable>
      ) : (
        <Button
          label={t(`tests.actions.${availability}`)}
          variant={canAnswerTest(availability) ? 'primary' : 'outline'}
          onPress={() => openTest(test)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.sm } });

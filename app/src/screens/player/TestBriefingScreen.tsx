import type { TestSummary } from '@ankpath/core/contract/tests';
import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useBriefing, useStartAttempt } from '../../hooks/queries/useStudentTests';
import { useOpenTest } from '../../hooks/useOpenTest';
import { canAnswerTest, useTestAvailability } from '../../hooks/useTestAvailability';
import type { ScreenProps } from '../../types/navigation';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatNumber } from '../../utils/formatNumber';
import { formatWindow } from '../../utils/formatTime';
import { AvailabilityBadge } from '../tests/AvailabilityBadge';
import { OpeningCountdown } from '../tests/OpeningCountdown';
import { BriefingRules } from './BriefingRules';
import { TimeAllowance } from './TimeAllowance';

function Briefing({ test }: { test: TestSummary }): ReactElement {
  const { t } = useTranslation();
  const availability = useTestAvailability(test);
  const isLocked = availability === 'locked';
  return (
    <>
      <Card variant="ink">
        <Row align="flex-start">
          <Text role="heading" variant="heading" color="onInk" grow>
            {test.title}
          </Text>
          <AvailabilityBadge availability={availability} />
        </Row>
        <IconText icon={Calendar} color="onInkMuted">
          {formatWindow(test.startAt, test.endAt)}
        </IconText>
        <StatRow
          onInk
          stats={[
            { value: formatNumber(test.durationMin), label: t('player.briefing.minutes') },
            { value: formatNumber(test.questionCount), label: t('player.briefing.questions') },
            { value: formatNumber(test.maxScore), label: t('player.briefing.marks') },
          ]}
        />
      </Card>
      {(isLocked || canAnswerTest(availability)) && (
        <TimeAllowance test={test} isLocked={isLocked} />
      )}
      <BriefingRules test={test} />
    </>
  );
}

function StartControl({ test }: { test: TestSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'TestBriefing'>['navigation']>();
  const availability = useTestAvailability(test);
  const openTest = useOpenTest();
  const start = useStartAttempt();

  function startTest(): void {
    start.mutate(test, {
      onSuccess: attempt => navigation.replace('TestPlayer', { attemptId: attempt.id }),
    });
  }

  return (
    <>
      {start.error && <Notice tone="wrong" message={getErrorMessage(start.error)} />}
      {availability === 'locked' ? (
        <OpeningCountdown startAt={test.startAt} />
      ) : (
        <Button
          label={t(`tests.actions.${availability}`)}
          loading={start.isPending}
          onPress={canAnswerTest(availability) ? startTest : () => openTest(test)}
        />
      )}
    </>
  );
}

export function TestBriefingScreen({ route }: ScreenProps<'TestBriefing'>): ReactElement {
  const { t } = useTranslation();
  const briefing = useBriefing(route.params.testId);
  return (
    <Page
      title={t('player.briefing.title')}
      onRefresh={briefing.refetch}
      footer={briefing.data && <StartControl test={briefing.data} />}
    >
      <QueryState query={briefing}>{test => <Briefing test={test} />}</QueryState>
    </Page>
  );
}

import { PARTICIPATION_STATUSES, type TestResults } from '@ankpath/core/contract/testResults';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useLateSubmitSummary } from '../../hooks/queries/useTestResults';
import { useIsWideScreen } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { formatQuestionLabel } from '../../utils/formatResults';
import { DistributionCard } from '../results/DistributionCard';
import { GroupsCard } from './GroupsCard';
import type { ResultsTabProps } from './resultsTabProps';
import { getStatusLabelKey, PHASE_TONES, useTestPhase } from './testPhase';

function ParticipationCard({ results }: { results: TestResults }): ReactElement {
  const { t } = useTranslation();
  const phase = useTestPhase(results);
  return (
    <Card variant="ink" accessibilityLabel={t('testResults.attendance')}>
      <Row wrap justify="space-between">
        <Text role="heading" variant="subheading" color="onInk">
          {t('testResults.attendance')}
        </Text>
        <Badge tone={PHASE_TONES[phase]} label={t(`testResults.phases.${phase}`)} />
      </Row>
      <StatRow
        onInk
        stats={PARTICIPATION_STATUSES.map(status => ({
          value: formatNumber(results.participation[status]),
          label: t(getStatusLabelKey(status, phase)),
        }))}
      />
    </Card>
  );
}

function TeachAgainCard({ results, onSelectQuestions }: ResultsTabProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('testResults.teachAgain.title')}>
      <Text variant="caption" color="textMuted">
        {t('testResults.teachAgain.intro')}
      </Text>
      {results.teachAgainTopics.map(
        ({ topicId, topicName, chapterName, marksLost, questionIds }) => (
          <ListRow
            key={topicId}
            title={topicName}
            subtitle={chapterName}
            badge={
              <Badge
                tone="wrong"
                label={t('testResults.teachAgain.lost', { marks: formatNumber(marksLost, 1) })}
              />
            }
            onPress={() => onSelectQuestions({ label: topicName, questionIds })}
          />
        ),
      )}
    </Card>
  );
}

function SuspectKeysNotice({ results, onSelectQuestions }: ResultsTabProps): ReactElement {
  const { t } = useTranslation();
  const { test, suspectKeys } = results;
  const title = t('testResults.suspect.title', { count: suspectKeys.length });
  const labels = suspectKeys.map(({ index }) => formatQuestionLabel(test.sections, index));
  const questionIds = suspectKeys.map(({ questionId }) => questionId);
  return (
    <Notice
      tone="caution"
      title={title}
      message={t('testResults.suspect.message', { questions: labels.join(', ') })}
      action={{
        label: t('testResults.suspect.open'),
        onPress: () => onSelectQuestions({ label: title, questionIds }),
      }}
    />
  );
}

export function SummaryTab(props: ResultsTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideScreen();
  const { results, pageProps, groupChip } = props;
  const testId = results.test.id;
  const heldCount = useLateSubmitSummary(testId).data?.pendingCount ?? 0;
  const openLateSubmits = (): void => navigation.navigate('LateSubmits', { testId });
  const Columns = isWide ? Row : Column;
  return (
    <Page {...pageProps}>
      {groupChip && <Row>{groupChip}</Row>}
      <ParticipationCard results={results} />
      {heldCount > 0 && (
        <Notice
          tone="caution"
          title={t('testResults.late.waiting', { count: heldCount })}
          message={t('testResults.late.notRanked')}
          action={{ label: t('testResults.late.open'), onPress: openLateSubmits }}
        />
      )}
      {results.suspectKeys.length > 0 && <SuspectKeysNotice {...props} />}
      <Columns gap="gap" align="stretch">
        <Column gap="gap" grow={isWide}>
          {results.distribution ? (
            <DistributionCard
              title={t(
                results.rankStatus === 'pending'
                  ? 'testResults.scoresSoFar'
                  : 'testResults.distribution',
              )}
              distribution={results.distribution}
            />
          ) : (
            <EmptyState icon={ChartColumn} message={t('testResults.noScores')} />
          )}
          {results.comparedGroups.length > 1 && <GroupsCard results={results} />}
        </Column>
        <Column gap="gap" grow={isWide}>
          {results.teachAgainTopics.length > 0 && <TeachAgainCard {...props} />}
          <Card>
            <ListRow
              icon={ClockAlert}
              title={t('testResults.late.title')}
              onPress={openLateSubmits}
            />
            <ListRow
              icon={Flag}
              title={t('challenges.title')}
              onPress={() => navigation.navigate('Challenges', { testId })}
            />
          </Card>
        </Column>
      </Columns>
    </Page>
  );
}

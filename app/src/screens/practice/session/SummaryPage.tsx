import type { PracticeSession, SessionSummary } from '@ankpath/core/contract/practice';
import type { TopicStat } from '@ankpath/core/contract/stats';
import { computeMastery, isClear } from '@ankpath/core/rules/topics';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { StatRow } from '../../../components/StatRow';
import { useSessionSummary } from '../../../hooks/queries/usePractice';
import { formatPercent } from '../../../utils/formatNumber';
import { formatDuration } from '../../../utils/formatTime';
import { ScoreText } from '../../results/ScoreText';
import { LastResults } from '../danger/LastResults';
import { formatTopicPath } from '../topicText';
import { DrillComparison } from './DrillComparison';
import { NextStep } from './NextStep';

interface ScoreCardProps {
  summary: SessionSummary;
  showsLevel: boolean;
}

function ScoreCard({ summary, showsLevel }: ScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const stats = [
    { label: t('practice.summary.accuracy'), value: formatPercent(computeMastery(summary)) },
    { label: t('practice.summary.meanTime'), value: formatDuration(summary.meanTimeSec ?? 0) },
  ];
  if (showsLevel) {
    stats.push({ label: t('practice.summary.level'), value: String(summary.level) });
  }
  return (
    <Card variant="ink">
      <ScoreText
        score={summary.correct}
        suffix={t('practice.summary.outOf', { attempted: summary.attempted })}
      />
      <StatRow stats={stats} onInk />
    </Card>
  );
}

function TopicCard({ topic }: { topic: TopicStat }): ReactElement {
  const { t } = useTranslation();
  const clearBadge = <Badge tone="right" icon={Check} label={t('practice.summary.clear')} />;
  return (
    <Card>
      <CardHeading
        title={topic.topicName}
        subtitle={formatTopicPath(topic)}
        badge={isClear(topic) && clearBadge}
      />
      <LastResults topic={topic} />
    </Card>
  );
}

interface SummaryPageProps {
  session: PracticeSession;
  title: string;
  /** The session ended because it had no question left. */
  isExhausted: boolean;
}

export function SummaryPage({ session, title, isExhausted }: SummaryPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSessionSummary(session.id);
  const isReview = session.mode === 'mistakes';
  return (
    <Page
      title={title}
      navigationButton="close"
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <QueryState query={query} offlineMessage={t('practice.offline')}>
        {summary => (
          <>
            {summary.attempted > 0 && <ScoreCard summary={summary} showsLevel={!isReview} />}
            {summary.attempted === 0 && summary.roundQuestionCount === 0 && (
              <EmptyState
                icon={BookOpen}
                message={t(isReview ? 'practice.mistakes.noneDue' : 'practice.summary.noQuestions')}
              />
            )}
            {summary.attempted > 0 && session.mode === 'speed' && (
              <DrillComparison summary={summary} />
            )}
            {summary.topicStat && <TopicCard topic={summary.topicStat} />}
            <NextStep session={session} summary={summary} isExhausted={isExhausted} />
          </>
        )}
      </QueryState>
    </Page>
  );
}

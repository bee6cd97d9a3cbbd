import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { combineQueries } from '../../hooks/queries/combineQueries';
import { useProgress } from '../../hooks/queries/useResults';
import { useRatingHistory, useSubjectAccuracy } from '../../hooks/queries/useStats';
import type { TabScreenProps } from '../../types/navigation';
import { ProgressHeadline } from './ProgressHeadline';
import { RatingHistoryCard } from './RatingHistoryCard';
import { SubjectAccuracyCard } from './SubjectAccuracyCard';
import { TestScoresCard } from './TestScoresCard';

export function ProgressScreen({ navigation }: TabScreenProps<'ProgressTab'>): ReactElement {
  const { t } = useTranslation();
  const query = combineQueries({
    progress: useProgress(),
    subjects: useSubjectAccuracy(),
    ratings: useRatingHistory(),
  });
  return (
    <Page title={t('common.tabs.progress')} onRefresh={query.refetch}>
      <QueryState
        query={query}
        isEmpty={({ progress, ratings }) => progress.tests.length === 0 && ratings.length === 0}
        empty={{
          icon: ChartLine,
          message: t('progress.empty'),
          action: {
            label: t('progress.startPractice'),
            onPress: () => navigation.navigate('PracticeTab'),
          },
        }}
      >
        {({ progress, subjects, ratings }) => (
          <>
            <ProgressHeadline tests={progress.tests} subjects={subjects} ratings={ratings} />
            <TestScoresCard
              tests={progress.tests}
              onOpenResult={attemptId => navigation.navigate('Result', { attemptId })}
            />
            <SubjectAccuracyCard subjects={subjects} />
            <RatingHistoryCard ratings={ratings} />
          </>
        )}
      </QueryState>
    </Page>
  );
}

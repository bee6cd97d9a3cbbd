import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useResult } from '../../hooks/queries/useResults';
import type { ScreenProps } from '../../types/navigation';
import type { QuestionSelection } from '../../types/routes/results';
import { ChaptersTab } from './ChaptersTab';
import { OverviewTab } from './OverviewTab';
import { CorrectionsSummary, HeldAnswersNotice } from './ResultNotices';
import { ScoreCard } from './ScoreCard';
import { SubjectsTab } from './SubjectsTab';
import { TimeTab } from './TimeTab';
import { WinBackSheet } from './WinBackSheet';

const TAB_NAMES = ['overview', 'subjects', 'chapters', 'time'] as const;
const TAB_COMPONENTS = {
  overview: OverviewTab,
  subjects: SubjectsTab,
  chapters: ChaptersTab,
  time: TimeTab,
};

export function ResultScreen({ route, navigation }: ScreenProps<'Result'>): ReactElement {
  const { t } = useTranslation();
  const { attemptId } = route.params;
  const query = useResult(attemptId);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('overview');
  const [isWinBackOpen, setIsWinBackOpen] = useState(false);
  const Tab = TAB_COMPONENTS[tabName];

  function openReview(selection?: QuestionSelection): void {
    navigation.navigate('Review', { attemptId, selection });
  }

  const footer = query.data && (
    <Row wrap>
      <Button label={t('results.reviewAnswers')} grow onPress={openReview} />
      <Button
        label={t('results.winBack.title')}
        variant="gold"
        grow
        onPress={() => setIsWinBackOpen(true)}
      />
    </Row>
  );
  return (
    <Page
      title={query.data?.test.title ?? t('results.title')}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {result => (
          <>
            <ScoreCard result={result} />
            <HeldAnswersNotice result={result} />
            <CorrectionsSummary result={result} onOpenQuestions={openReview} />
            <SegmentedTabs
              options={TAB_NAMES.map(value => ({ value, label: t(`results.tabs.${value}`) }))}
              value={tabName}
              onChange={setTabName}
            />
            <Tab result={result} onOpenQuestions={openReview} />
            {isWinBackOpen && (
              <WinBackSheet result={result} onClose={() => setIsWinBackOpen(false)} />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}

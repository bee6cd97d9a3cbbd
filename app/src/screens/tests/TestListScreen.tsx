import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Column } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { invalidateSeriesQueries } from '../../hooks/queries/useSeries';
import { useStudentTests } from '../../hooks/queries/useStudentTests';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { selectOpenAttempts, useAttemptStore } from '../../store/attemptStore';
import type { TabScreenProps } from '../../types/navigation';
import { SeriesHeadlines } from '../series/SeriesHeadlines';
import { OpenAttemptNotice } from './OpenAttemptNotice';
import { TestCard } from './TestCard';

const TABS = ['college', 'national', 'completed'] as const;

export function TestListScreen({ navigation, route }: TabScreenProps<'TestsTab'>): ReactElement {
  const { t } = useTranslation();
  const { stream } = useCurrentUser();
  const tab = route.params?.tab ?? 'college';
  const tests = useStudentTests(tab);
  const unlistedAttempts = useAttemptStore(useShallow(selectOpenAttempts)).filter(
    ({ testId }) => !tests.data?.some(test => test.id === testId),
  );
  // The server lists these last.
  const firstOtherStreamTest = tests.data?.find(
    ({ series, attempt }) => series !== null && series.stream !== stream && attempt === null,
  );
  const listHeader = (tab === 'national' || unlistedAttempts.length > 0) && (
    <>
      {unlistedAttempts.map(attempt => (
        <OpenAttemptNotice key={attempt.id} attempt={attempt} />
      ))}
      {tab === 'national' && <SeriesHeadlines />}
    </>
  );
  return (
    <ListPage
      title={t('common.tabs.tests')}
      toolbar={
        <SegmentedTabs
          options={TABS.map(value => ({ value, label: t(`tests.tabs.${value}`) }))}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      }
      listHeader={listHeader}
      onRefresh={() => Promise.all([tests.refetch(), invalidateSeriesQueries()])}
      query={tests}
      getKey={test => test.id}
      renderItem={test => (
        <Column gap="gap">
          {test === firstOtherStreamTest && <SectionHeading title={t('tests.otherStreams')} />}
          <TestCard test={test} />
        </Column>
      )}
      empty={{
        icon: ClipboardList,
        message: t(tab === 'completed' ? 'tests.noCompletedTests' : 'tests.noTests'),
      }}
    />
  );
}

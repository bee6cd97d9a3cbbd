import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../components/FilterChip';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Skeleton } from '../../components/Skeleton';
import { invalidateTestResults, useTestResults } from '../../hooks/queries/useTestResults';
import type { ScreenProps } from '../../types/navigation';
import type { QuestionSelection } from '../../types/routes/results';
import { formatWindow } from '../../utils/formatTime';
import { QuestionsTab } from './QuestionsTab';
import type { ResultsTabProps } from './resultsTabProps';
import { StudentsTab } from './StudentsTab';
import { SummaryTab } from './SummaryTab';

const TAB_NAMES = ['summary', 'students', 'questions'] as const;
const TAB_COMPONENTS = { summary: SummaryTab, students: StudentsTab, questions: QuestionsTab };

interface TabState {
  name: (typeof TAB_NAMES)[number];
  selection?: QuestionSelection;
}

export function TestResultsScreen({ route }: ScreenProps<'TestResults'>): ReactElement {
  const { t } = useTranslation();
  const { testId } = route.params;
  const [tab, setTab] = useState<TabState>({ name: 'summary' });
  const [groupId, setGroupId] = useState<string>();
  const query = useTestResults(testId, { groupId });
  const results = query.data;
  // Placeholder data is the previous group's. It keeps a list's filters mounted, and shows no figure.
  if (!results || (query.isPlaceholderData && tab.name === 'summary')) {
    return (
      <Page title={t('testResults.title')} width="wide">
        <QueryState query={query}>{() => <Skeleton />}</QueryState>
      </Page>
    );
  }

  const pageProps: ResultsTabProps['pageProps'] = {
    title: results.test.title,
    subtitle: formatWindow(results.test.startAt, results.test.endAt),
    width: 'wide',
    onRefresh: () => invalidateTestResults(testId),
    toolbar: (
      <SegmentedTabs
        options={TAB_NAMES.map(value => ({ value, label: t(`testResults.tabs.${value}`) }))}
        value={tab.name}
        onChange={name => setTab({ name })}
      />
    ),
  };
  const groupChip = results.filterGroups.length > 1 && (
    <FilterChip
      label={t(`testResults.groupFilter.${results.test.scope}`)}
      options={results.filterGroups.map(({ id, name, kind }) => ({
        value: id,
        label: name,
        description: t(`testResults.groups.${kind}`),
      }))}
      value={groupId}
      onChange={setGroupId}
    />
  );
  const Tab = TAB_COMPONENTS[tab.name];
  return (
    <Tab
      results={results}
      filter={{ groupId }}
      pageProps={pageProps}
      groupChip={groupChip}
      selection={tab.selection}
      onSelectQuestions={selection => setTab({ name: 'questions', selection })}
    />
  );
}

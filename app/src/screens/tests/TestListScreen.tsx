import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/ListPage';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useStudentTests } from '../../hooks/queries/useStudentTests';
import type { TabScreenProps } from '../../types/navigation';
import { OpenAttemptNotices } from './OpenAttemptNotices';
import { TestCard } from './TestCard';

const TABS = ['college', 'national', 'completed'] as const;

export function TestListScreen({ navigation, route }: TabScreenProps<'TestsTab'>): ReactElement {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'college';
  const tests = useStudentTests(tab);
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
      listHeader={<OpenAttemptNotices listedTestIds={tests.data?.map(test => test.id) ?? []} />}
      query={tests}
      getKey={test => test.id}
      renderItem={test => <TestCard test={test} />}
      empty={{
        icon: ClipboardList,
        message: t(tab === 'completed' ? 'tests.noCompletedTests' : 'tests.noTests'),
      }}
    />
  );
}

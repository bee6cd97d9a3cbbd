import { TEST_SCOPES, TEST_STATUSES, type TestScope } from '@ankpath/core/contract/tests';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { FilterChip } from '../../../components/FilterChip';
import { Column, Row } from '../../../components/Layout';
import { ListPage } from '../../../components/ListPage';
import { SearchField } from '../../../components/SearchField';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { useOpenChallengeCount } from '../../../hooks/queries/useChallenges';
import { useStaffTests } from '../../../hooks/queries/useStaffTests';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsWideScreen } from '../../../theme';
import { StaffTestCard } from './StaffTestCard';
import { TestActionsSheet } from './TestActionsSheet';

const TABS = ['all', ...TEST_STATUSES] as const;

interface StaffTestListProps {
  title: string;
  newTestScope: TestScope;
  initialScope?: TestScope;
  seriesId?: string;
  extraLink?: ReactNode;
  extraFilter?: ReactNode;
}

export function StaffTestList({
  title,
  newTestScope,
  initialScope,
  seriesId,
  extraLink,
  extraFilter,
}: StaffTestListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideScreen();
  const [tab, setTab] = useState<(typeof TABS)[number]>('all');
  const [scope, setScope] = useState(initialScope);
  const [search, setSearch] = useState('');
  const [actionsTest, setActionsTest] = useState<{ id: string; title: string } | null>(null);
  const status = tab === 'all' ? undefined : tab;
  const tests = useStaffTests({
    status,
    scope,
    seriesId,
    search: useDebouncedValue(search.trim()),
  });
  const challengeCount = useOpenChallengeCount();
  const isFiltered = Boolean(status || search || seriesId) || scope !== initialScope;
  const Controls = isWide ? Row : Column;

  const listHeader = (
    <Controls>
      <SearchField
        grow={isWide}
        label={t('builder.list.search')}
        value={search}
        onChange={setSearch}
      />
      <Row wrap>
        <FilterChip
          label={t('builder.fields.scope')}
          options={TEST_SCOPES.map(value => ({ value, label: t(`tests.tabs.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
        {extraFilter}
        <Row wrap style={styles.links}>
          <Button
            grow
            compact
            variant={challengeCount.data ? 'gold' : 'outline'}
            icon={Flag}
            label={t('builder.list.challenges', { count: challengeCount.data ?? 0 })}
            onPress={() => navigation.navigate('Challenges')}
          />
          {extraLink}
        </Row>
      </Row>
    </Controls>
  );
  return (
    <>
      <ListPage
        title={title}
        width="wide"
        actions={
          <Button
            compact
            icon={Plus}
            label={t('common.new')}
            accessibilityLabel={t('builder.newTest')}
            onPress={() => navigation.navigate('TestBuilder', { scope: newTestScope, seriesId })}
          />
        }
        toolbar={
          <SegmentedTabs
            options={TABS.map(value => ({ value, label: t(`builder.list.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        }
        listHeader={listHeader}
        query={tests}
        onRefresh={() => Promise.all([tests.refetch(), challengeCount.refetch()])}
        getKey={test => test.id}
        renderItem={test => (
          <StaffTestCard test={test} onOpenActions={() => setActionsTest(test)} />
        )}
        empty={{
          icon: ClipboardList,
          message: t(isFiltered ? 'builder.list.noMatches' : 'builder.list.empty'),
        }}
      />
      {actionsTest && (
        <TestActionsSheet
          testId={actionsTest.id}
          title={actionsTest.title}
          onClose={() => setActionsTest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ links: { flexGrow: 1, flexShrink: 1 } });

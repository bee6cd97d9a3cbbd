import type { TestSummary } from '@ankpath/core/contract/tests';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { QueryState } from '../../components/QueryState';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { PagedQuery } from '../../hooks/queries/usePagedQuery';
import { CompactTestCard } from '../tests/CompactTestCard';

const SHOWN_TEST_COUNT = 3;

export function UpcomingTests({ query }: { query: PagedQuery<TestSummary> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTestList = (): void =>
    navigation.navigate('Tabs', { screen: 'TestsTab', params: { tab: query.data?.[0]?.scope } });
  return (
    <>
      <SectionHeading
        title={t('home.upcomingTests')}
        action={{ label: t('common.seeAll'), onPress: openTestList }}
      />
      <QueryState query={query} skeleton={<Skeleton cardCount={1} />}>
        {tests =>
          tests.length === 0 ? (
            <Card>
              <Text color="textMuted">{t('home.noTests')}</Text>
            </Card>
          ) : (
            tests
              .slice(0, SHOWN_TEST_COUNT)
              .map(test => <CompactTestCard key={test.id} test={test} />)
          )
        }
      </QueryState>
    </>
  );
}

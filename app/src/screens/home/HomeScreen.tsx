import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { usePlans } from '../../hooks/queries/usePlans';
import { useStudyOverview } from '../../hooks/queries/useStats';
import { useStudentTests } from '../../hooks/queries/useStudentTests';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { TabScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/joinDetails';
import { MistakesRow } from '../practice/MistakesRow';
import { ModeTiles } from '../practice/ModeTiles';
import { PasswordReminder } from '../profile/PasswordReminder';
import { TodayTasks } from '../study/plans/TodayTasks';
import { HomeErrorState } from './HomeErrorState';
import { RatingCard } from './RatingCard';
import { TopDangerTopics } from './TopDangerTopics';
import { UpcomingTests } from './UpcomingTests';

export function HomeScreen({ navigation }: TabScreenProps<'HomeTab'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const overviewQuery = useStudyOverview();
  const testsQuery = useStudentTests('upcoming');
  const plansQuery = usePlans();
  const overview = overviewQuery.data;
  // Skips leading initials, as in "K. S. Ananya".
  const givenName = user.name.split(/[\s.]+/).find(word => word.length > 1) ?? user.name;

  function refetchAll(): Promise<unknown> {
    return Promise.all([overviewQuery.refetch(), testsQuery.refetch(), plansQuery.refetch()]);
  }

  return (
    <Page
      title={t('home.greeting', { name: givenName })}
      subtitle={joinDetails(user.batchNames[0], user.campusName)}
      titleLeading={<Logo size={38} />}
      actions={
        <Touchable aria-label={t('home.profile')} onPress={() => navigation.navigate('Profile')}>
          <Avatar name={user.name} background="card" />
        </Touchable>
      }
      onRefresh={refetchAll}
    >
      {overviewQuery.isLoadingError && testsQuery.isLoadingError ? (
        <HomeErrorState error={testsQuery.error} onRetry={refetchAll} />
      ) : (
        <>
          <QueryState query={overviewQuery} skeleton={<Skeleton cardCount={1} />}>
            {({ rating }) => <RatingCard rating={rating} />}
          </QueryState>
          <UpcomingTests query={testsQuery} />
        </>
      )}
      {overview && <TopDangerTopics overview={overview} />}
      {overview && overview.dueMistakeCount > 0 && (
        <Card compact>
          <MistakesRow dueCount={overview.dueMistakeCount} />
        </Card>
      )}
      <TodayTasks plans={plansQuery.data ?? []} />
      <PasswordReminder />
      <SectionHeading title={t('common.tabs.practice')} />
      <ModeTiles />
    </Page>
  );
}

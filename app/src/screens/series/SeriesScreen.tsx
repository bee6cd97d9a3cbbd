import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/ListPage';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useSeriesDetails } from '../../hooks/queries/useSeries';
import type { ScreenProps } from '../../types/navigation';
import { SeriesOverview } from './SeriesOverview';
import { SeriesTestCard } from './SeriesTestCard';

const CALENDAR_TABS = ['published', 'closed'] as const;

export function SeriesScreen({ route }: ScreenProps<'Series'>): ReactElement {
  const { t } = useTranslation();
  const { data: series, error, refetch } = useSeriesDetails(route.params.seriesId);
  const [chosenTab, setChosenTab] = useState<(typeof CALENDAR_TABS)[number]>();
  const hasUpcomingTest = series?.tests.some(test => test.status === 'published');
  const tab = chosenTab ?? (hasUpcomingTest ? 'published' : 'closed');
  const listHeader = series && (
    <>
      <SeriesOverview series={series} />
      <SegmentedTabs
        options={CALENDAR_TABS.map(value => ({ value, label: t(`series.calendarTabs.${value}`) }))}
        value={tab}
        onChange={setChosenTab}
      />
    </>
  );
  return (
    <ListPage
      title={series?.name ?? t('series.title')}
      listHeader={listHeader}
      query={{ data: series?.tests.filter(test => test.status === tab), error, refetch }}
      getKey={test => test.id}
      renderItem={test => <SeriesTestCard test={test} />}
      empty={{ icon: Calendar, message: t(`series.noTests.${tab}`) }}
    />
  );
}

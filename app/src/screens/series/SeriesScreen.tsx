import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/ListPage';
import { useSeriesDetails } from '../../hooks/queries/useSeries';
import type { ScreenProps } from '../../types/navigation';
import { SeriesOverview } from './SeriesOverview';
import { SeriesTestCard } from './SeriesTestCard';

export function SeriesScreen({ route }: ScreenProps<'Series'>): ReactElement {
  const { t } = useTranslation();
  const { data: series, error, refetch } = useSeriesDetails(route.params.seriesId);
  return (
    <ListPage
      title={series?.name ?? t('series.title')}
      listHeader={series && <SeriesOverview series={series} />}
      query={{ data: series?.tests, error, refetch }}
      getKey={test => test.id}
      renderItem={test => <SeriesTestCard test={test} />}
      empty={{ icon: Calendar, message: t('series.noTests') }}
    />
  );
}

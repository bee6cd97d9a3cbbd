import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useSeriesList } from '../../hooks/queries/useSeries';
import { SeriesStats } from './SeriesStats';

/** One card for each of the student's series. Refresh it with `invalidateSeriesQueries`. */
export function SeriesHeadlines(): ReactNode {
  const navigation = useNavigation();
  return useSeriesList().data?.map(series => (
    <Card
      key={series.id}
      variant="ink"
      onPress={() => navigation.navigate('Series', { seriesId: series.id })}
    >
      <Row>
        <Icon icon={Trophy} color="gold" />
        <Text variant="label" color="onInk" grow>
          {series.name}
        </Text>
        <Icon icon={ChevronRight} size={18} color="onInk" />
      </Row>
      <SeriesStats series={series} />
    </Card>
  ));
}

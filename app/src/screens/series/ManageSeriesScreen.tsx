import type { SeriesSummary } from '@ankpath/core/contract/series';
import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { IconButton } from '../../components/IconButton';
import { IconText } from '../../components/IconText';
import { Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { useSeriesList } from '../../hooks/queries/useSeries';
import { SeriesSheet } from './SeriesSheet';

function ManagedSeriesCard({ series }: { series: SeriesSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { id: seriesId, testCount, closedTestCount } = series;
  return (
    <Card accessibilityLabel={series.name}>
      <CardHeading
        title={series.name}
        badge={<Badge tone="info" label={t(`common.streams.${series.stream}`)} />}
      />
      <IconText icon={Calendar}>
        {t('series.manage.testCounts', { testCount, closedTestCount })}
      </IconText>
      <Row wrap>
        <Button
          grow
          label={t('series.manage.addTest')}
          onPress={() => navigation.navigate('TestBuilder', { scope: 'national', seriesId })}
        />
        <Button
          grow
          variant="outline"
          label={t('series.manage.seeTests')}
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'NationwideTab', params: { seriesId } },
              { pop: true },
            )
          }
        />
        <IconButton
          variant="outline"
          icon={Pencil}
          label={t('series.manage.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && <SeriesSheet series={series} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

export function ManageSeriesScreen(): ReactElement {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <ListPage
        title={t('series.title')}
        query={useSeriesList()}
        getKey={series => series.id}
        renderItem={series => <ManagedSeriesCard series={series} />}
        empty={{ icon: Trophy, message: t('series.manage.empty') }}
        footer={
          <Button
            icon={Plus}
            label={t('series.manage.create')}
            onPress={() => setIsCreating(true)}
          />
        }
      />
      {isCreating && <SeriesSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}

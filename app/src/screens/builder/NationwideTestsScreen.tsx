import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FilterChip } from '../../components/FilterChip';
import { useSeriesList } from '../../hooks/queries/useSeries';
import type { TabScreenProps } from '../../types/navigation';
import { StaffTestList } from './list/StaffTestList';

export function NationwideTestsScreen({
  navigation,
  route,
}: TabScreenProps<'NationwideTab'>): ReactElement {
  const { t } = useTranslation();
  const seriesList = useSeriesList().data ?? [];
  // The route can still name a series that has been deleted.
  const seriesId = seriesList.find(({ id }) => id === route.params?.seriesId)?.id;
  return (
    <StaffTestList
      title={t('common.tabs.nationwide')}
      newTestScope="national"
      initialScope="national"
      seriesId={seriesId}
      extraLink={
        <Button
          grow
          compact
          variant="outline"
          icon={Trophy}
          label={t('builder.list.manageSeries')}
          onPress={() => navigation.navigate('ManageSeries')}
        />
      }
      extraFilter={
        seriesList.length > 0 && (
          <FilterChip
            label={t('series.title')}
            options={seriesList.map(({ id, name }) => ({ value: id, label: name }))}
            value={seriesId}
            onChange={value => navigation.setParams({ seriesId: value })}
          />
        )
      }
    />
  );
}

import { seriesSchema, type SeriesInput, type SeriesSummary } from '@ankpath/core/contract/series';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormChoiceField, FormTextField } from '../../components/FormFields';
import { FormSheet } from '../../components/FormSheet';
import { useDeleteSeries, useSaveSeries } from '../../hooks/queries/useSeries';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getErrorMessage } from '../../utils/errorMessage';
import { getStreamOptions } from '../../utils/streamOptions';

interface SeriesSheetProps {
  /** Left out for a new series. */
  series?: SeriesSummary;
  onClose: () => void;
}

function DeleteSeriesButton({ seriesId }: { seriesId: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useDeleteSeries(seriesId);
  return (
    <>
      <Button
        variant="outline"
        icon={Trash}
        label={t('series.manage.delete')}
        loading={isPending}
        onPress={mutate}
      />
      {error && <ErrorText message={getErrorMessage(error)} />}
    </>
  );
}

export function SeriesSheet({ series, onClose }: SeriesSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveSeries = useSaveSeries(series?.id);
  const form = useSchemaForm<SeriesInput>({
    schema: seriesSchema,
    defaultValues: { name: series?.name ?? '', stream: series?.stream ?? 'JEE' },
    async onSubmit(input) {
      await saveSeries.mutateAsync(input);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t(series ? 'series.manage.edit' : 'series.manage.create')}
      form={form}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label={t('series.manage.name')} />
      <FormChoiceField
        control={form.control}
        name="stream"
        label={t('series.manage.stream')}
        hint={t('series.manage.streamHint')}
        options={getStreamOptions(t)}
      />
      {series?.testCount === 0 && <DeleteSeriesButton seriesId={series.id} />}
    </FormSheet>
  );
}

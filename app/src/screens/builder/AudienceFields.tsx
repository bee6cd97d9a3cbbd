import { TEST_SCOPES } from '@ankpath/core/contract/tests';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormChoiceField,
  FormMultiSelectField,
  FormSelectField,
} from '../../components/FormFields';
import { InlineQueryState } from '../../components/InlineQueryState';
import { useBatches } from '../../hooks/queries/useCampuses';
import { useSeriesList } from '../../hooks/queries/useSeries';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { TestFormValues } from './testForm';

interface FieldsProps {
  control: Control<TestFormValues>;
}

function BatchesField({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InlineQueryState label={t('builder.fields.batches')} query={useBatches()}>
      {batches => (
        <FormMultiSelectField
          control={control}
          name="batchIds"
          label={t('builder.fields.batches')}
          hint={batches.length === 0 ? t('builder.fields.noBatches') : undefined}
          options={batches.map(({ id, name, campusName, studentCount }) => ({
            value: id,
            label: name,
            description: t('builder.fields.batchDetails', { campusName, count: studentCount }),
          }))}
        />
      )}
    </InlineQueryState>
  );
}

function SeriesField({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InlineQueryState label={t('series.title')} query={useSeriesList()}>
      {seriesList => (
        <FormSelectField
          control={control}
          name="seriesId"
          label={t('series.title')}
          options={[
            { value: null, label: t('builder.fields.noSeries') },
            ...seriesList.map(({ id, name, stream }) => ({
              value: id,
              label: name,
              description: t(`common.streams.${stream}`),
            })),
          ]}
        />
      )}
    </InlineQueryState>
  );
}

export function AudienceFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const scope = useWatch({ control, name: 'scope' });
  return (
    <>
      {isAdmin && (
        <FormChoiceField
          control={control}
          name="scope"
          label={t('builder.fields.scope')}
          options={TEST_SCOPES.map(value => ({
            value,
            label: t(`builder.fields.scopes.${value}`),
          }))}
        />
      )}
      {scope === 'college' ? <BatchesField control={control} /> : <SeriesField control={control} />}
    </>
  );
}

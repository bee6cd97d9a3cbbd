import {
  batchSchema,
  type Batch,
  type BatchInput,
  type Campus,
} from '@ankpath/core/contract/campuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoiceField, FormTextField } from '../../components/FormFields';
import { FormSheet } from '../../components/FormSheet';
import { useSaveBatch } from '../../hooks/queries/useCampuses';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessNotice } from '../../services/notices';
import { usePeopleOptions } from './usePeopleOptions';

interface BatchSheetProps {
  campus: Campus;
  /** Undefined for a new batch. */
  batch?: Batch;
  onClose: () => void;
}

export function BatchSheet({ campus, batch, onClose }: BatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const { streams } = usePeopleOptions(campus.id);
  const saveBatch = useSaveBatch(batch?.id);
  const form = useSchemaForm<BatchInput>({
    schema: batchSchema,
    defaultValues: batch ?? { name: '', campusId: campus.id },
    async onSubmit(values) {
      const { name } = await saveBatch.mutateAsync(values);
      showSuccessNotice(t('people.saved', { name }));
      onClose();
    },
  });
  return (
    <FormSheet
      title={
        batch
          ? t('people.campuses.editBatch')
          : t('people.campuses.addBatchTo', { name: campus.name })
      }
      onClose={onClose}
      form={form}
    >
      <FormTextField control={form.control} name="name" label={t('people.fields.name')} />
      <FormChoiceField
        control={form.control}
        name="stream"
        label={t('people.fields.stream')}
        options={streams}
      />
      <FormTextField
        control={form.control}
        name="year"
        label={t('people.fields.year')}
        inputMode="numeric"
        maxLength={4}
      />
    </FormSheet>
  );
}

import { campusSchema, type Campus, type CampusInput } from '@ankpath/core/contract/campuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormFields';
import { FormSheet } from '../../components/FormSheet';
import { useSaveCampus } from '../../hooks/queries/useCampuses';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessNotice } from '../../services/notices';

interface CampusSheetProps {
  /** Undefined for a new campus. */
  campus?: Campus;
  onClose: () => void;
}

export function CampusSheet({ campus, onClose }: CampusSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveCampus = useSaveCampus(campus?.id);
  const form = useSchemaForm<CampusInput>({
    schema: campusSchema,
    defaultValues: { name: campus?.name ?? '' },
    async onSubmit(values) {
      const { name } = await saveCampus.mutateAsync(values);
      showSuccessNotice(t('people.saved', { name }));
      onClose();
    },
  });
  return (
    <FormSheet
      title={campus ? t('people.campuses.rename', { name: campus.name }) : t('people.campuses.add')}
      onClose={onClose}
      form={form}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('people.fields.name')}
        autoCapitalize="words"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}

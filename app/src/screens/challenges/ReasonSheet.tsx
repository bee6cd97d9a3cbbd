import { reasonSchema } from '@ankpath/core/contract/challenges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormFields';
import { FormSheet } from '../../components/FormSheet';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';

interface ReasonSheetProps {
  purpose: 'raise' | 'accepted' | 'rejected';
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function ReasonSheet({ purpose, onSubmit, onClose }: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const texts = t(`challenges.reasonSheets.${purpose}`, { returnObjects: true });
  const form = useSchemaForm<{ reason: string }>({
    schema: reasonSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      onClose();
    },
  });
  return (
    <FormSheet title={texts.title} submitLabel={texts.submit} form={form} onClose={onClose}>
      <Text>{texts.description}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('challenges.reason')}
        multiline
      />
    </FormSheet>
  );
}

import { denialSchema, type DeletionRequest, type Denial } from '@ankpath/core/contract/deletion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormFields';
import { FormSheet } from '../../components/FormSheet';
import { useDenyDeletion } from '../../hooks/queries/useDeletionRequests';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessNotice } from '../../services/notices';

const formSchema = denialSchema.fork('reason', field => field.required());

interface DenialSheetProps {
  request: DeletionRequest;
  onClose: () => void;
}

export function DenialSheet({ request, onClose }: DenialSheetProps): ReactElement {
  const { t } = useTranslation();
  const denyDeletion = useDenyDeletion(request.id);
  const form = useSchemaForm<Denial>({
    schema: formSchema,
    defaultValues: { reason: '' },
    async onSubmit(denial) {
      await denyDeletion.mutateAsync(denial);
      showSuccessNotice(t('requests.denied'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('requests.denyTitle')}
      onClose={onClose}
      form={form}
      submitLabel={t('requests.deny')}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('requests.reason')}
        hint={t('requests.reasonHint', { name: request.name })}
        multiline
      />
    </FormSheet>
  );
}

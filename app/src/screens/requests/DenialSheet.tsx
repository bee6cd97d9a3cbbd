import { denialSchema, type DeletionRequest, type Denial } from '@ankpath/core/contract/deletion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormFields';
import { Sheet } from '../../components/Sheet';
import { SubmitButton } from '../../components/SubmitButton';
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
    <Sheet
      visible
      title={t('requests.denyTitle')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('requests.deny')} />}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('requests.reason')}
        hint={t('requests.reasonHint', { name: request.name })}
        multiline
      />
    </Sheet>
  );
}

import {
  materialSchema,
  MAX_PDF_BYTES,
  MAX_PDF_MEGABYTES,
  type MaterialInput,
} from '@ankpath/core/contract/library';
import Joi from 'joi';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FieldBox } from '../../../components/Field';
import { FieldButton } from '../../../components/FieldButton';
import { FormTextField } from '../../../components/FormFields';
import { Page } from '../../../components/Page';
import { ProgressBar } from '../../../components/ProgressBar';
import { SubmitButton } from '../../../components/SubmitButton';
import { Text } from '../../../components/Text';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { useChapterName } from '../../../hooks/queries/useLibrary';
import { useUploadPdf } from '../../../hooks/queries/useMaterials';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getAdapters } from '../../../services/adapters';
import { showErrorNotice, showSuccessNotice } from '../../../services/notices';
import type { PickedFile } from '../../../types/adapters';
import type { ScreenProps } from '../../../types/navigation';
import { formatPercent } from '../../../utils/formatNumber';

type UploadValues = MaterialInput & { file: PickedFile | null };

const uploadSchema = materialSchema.append<UploadValues>({
  file: Joi.any().empty(null).required(),
});

export function PdfUploadScreen({ navigation, route }: ScreenProps<'PdfUpload'>): ReactElement {
  const { chapterId } = route.params;
  const { t } = useTranslation();
  const uploadPdf = useUploadPdf();
  const [fraction, setFraction] = useState(0);
  const form = useSchemaForm<UploadValues>({
    schema: uploadSchema,
    defaultValues: { chapterId, title: '', file: null },
    onSubmit: ({ file, ...input }) => file && uploadFile(input, file),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'file' });
  const sizeLimit = { megabytes: MAX_PDF_MEGABYTES };
  const progressLabel = t('study.material.uploading', { percent: formatPercent(100 * fraction) });

  async function uploadFile(input: MaterialInput, file: PickedFile): Promise<void> {
    setFraction(0);
    await uploadPdf.mutateAsync({ input, file, onUploadProgress: setFraction });
    showSuccessNotice(t('study.material.uploaded'));
    // The admin may have left this screen during a long upload.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function chooseFile(): Promise<void> {
    const file = await getAdapters().pickFile('pdf').catch(showErrorNotice);
    if (!file) {
      return;
    }
    if (file.sizeBytes !== null && file.sizeBytes > MAX_PDF_BYTES) {
      form.setError('file', { message: t('study.material.tooLarge', sizeLimit) });
      return;
    }
    form.clearErrors('file');
    field.onChange(file);
    if (form.getValues('title') === '') {
      form.setValue('title', file.name.replace(/\.pdf$/i, ''), { shouldValidate: true });
    }
  }

  return (
    <Page
      title={t('study.material.uploadPdf')}
      subtitle={useChapterName(chapterId)}
      background="plain"
      footer={<SubmitButton form={form} label={t('study.material.upload')} />}
    >
      <Field
        label={t('study.material.file')}
        hint={t('study.material.fileHint', sizeLimit)}
        error={fieldState.error?.message}
      >
        <FieldBox hasError={fieldState.invalid}>
          <FieldButton
            label={t('study.material.file')}
            text={field.value?.name ?? ''}
            placeholder={t('common.choose')}
            icon={Paperclip}
            disabled={form.isSubmitting}
            onPress={chooseFile}
          />
        </FieldBox>
      </Field>
      <FormTextField control={form.control} name="title" label={t('study.material.titleField')} />
      {uploadPdf.isPending && (
        <>
          <Text color="textMuted">{progressLabel}</Text>
          <ProgressBar fraction={fraction} label={progressLabel} />
        </>
      )}
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Page>
  );
}

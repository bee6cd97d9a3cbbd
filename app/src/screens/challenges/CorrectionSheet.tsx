import type { CorrectionPreview } from '@ankpath/core/contract/corrections';
import type { PreviewQuestion } from '@ankpath/core/contract/tests';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormSwitchRow, FormTextField } from '../../components/FormFields';
import { FormSheet } from '../../components/FormSheet';
import { Notice } from '../../components/Notice';
import { describeKeys } from '../../components/QuestionView/describeKeys';
import { Text } from '../../components/Text';
import { useCreateCorrection, usePreviewCorrection } from '../../hooks/queries/useCorrections';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessNotice } from '../../services/notices';
import { formatNumber } from '../../utils/formatNumber';
import { AcceptedKeysField } from './AcceptedKeysField';
import {
  createCorrectionFormSchema,
  formatAcceptedKeys,
  toEffectiveKey,
  type CorrectionValues,
} from './correctionForm';

interface CorrectionSheetProps {
  testId: string;
  question: PreviewQuestion;
  questionLabel: string;
  onClose: () => void;
}

function PreviewNotice({ preview }: { preview: CorrectionPreview }): ReactElement {
  const { t } = useTranslation();
  const { attemptCount, raisedCount, loweredCount } = preview;
  return (
    <Notice
      tone="caution"
      title={t('challenges.correction.changedCount', {
        changedCount: formatNumber(raisedCount + loweredCount),
        attemptCount: formatNumber(attemptCount),
      })}
      message={t('challenges.correction.changes', {
        raisedCount: formatNumber(raisedCount),
        loweredCount: formatNumber(loweredCount),
      })}
    />
  );
}

/** The first submit previews the change. A second submit of the same key applies it. */
export function CorrectionSheet({
  testId,
  question,
  questionLabel,
  onClose,
}: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const previewCorrection = usePreviewCorrection(testId);
  const createCorrection = useCreateCorrection(testId);
  const [preview, setPreview] = useState<CorrectionPreview & CorrectionValues>();
  const isPreviewed = (values: Partial<CorrectionValues>): boolean =>
    preview !== undefined &&
    preview.dropped === values.dropped &&
    preview.accepted === values.accepted;

  const form = useSchemaForm<CorrectionValues>({
    schema: createCorrectionFormSchema(question, t),
    defaultValues: { dropped: false, accepted: formatAcceptedKeys(question.accepted), reason: '' },
    async onSubmit(values) {
      const change = { questionId: question.id, ...toEffectiveKey(values, question) };
      if (!isPreviewed(values)) {
        Keyboard.dismiss();
        setPreview({ ...values, ...(await previewCorrection.mutateAsync(change)) });
        return;
      }
      await createCorrection.mutateAsync({ ...change, reason: values.reason });
      onClose();
      showSuccessNotice(t('challenges.correction.applied'));
    },
  });
  const { control } = form;
  const currentValues = useWatch({ control });
  const canApply = isPreviewed(currentValues);

  return (
    <FormSheet
      title={t('challenges.correction.title')}
      submitLabel={t(canApply ? 'challenges.correction.apply' : 'challenges.correction.preview')}
      summary={preview && canApply && <PreviewNotice preview={preview} />}
      form={form}
      onClose={onClose}
    >
      <Text>
        {question.dropped
          ? t('challenges.correction.currentlyDropped', { questionLabel })
          : t('challenges.correction.currentKey', {
              questionLabel,
              key: describeKeys(question.accepted, t),
            })}
      </Text>
      {!question.dropped && (
        <FormSwitchRow
          control={control}
          name="dropped"
          label={t('challenges.correction.drop')}
          description={t('challenges.correction.dropHint')}
        />
      )}
      {!currentValues.dropped && <AcceptedKeysField control={control} question={question} />}
      <FormTextField
        control={control}
        name="reason"
        label={t('challenges.reason')}
        hint={t('challenges.correction.reasonHint')}
        multiline
      />
    </FormSheet>
  );
}

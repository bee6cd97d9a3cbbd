import { FIGURE_URL_PREFIX, type Figure } from '@ankpath/core/contract/figures';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { useUploadFigure } from '../../../hooks/queries/useFigures';
import { showErrorNotice } from '../../../services/notices';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, typography, useTheme } from '../../../theme';
import type { QuestionFormValues } from './questionForm';

export interface EditorFieldProps<Values extends FieldValues = QuestionFormValues> {
  form: UseFormReturn<Values>;
  /** The live preview's faults. */
  problems: { field: string; message: string }[];
}

interface MarkdownFieldProps<Values extends FieldValues> extends EditorFieldProps<Values> {
  name: Path<Values>;
  label: string;
  hint?: string;
  compact?: boolean;
}

export function MarkdownField<Values extends FieldValues>({
  form,
  problems,
  name,
  label,
  hint,
  compact,
}: MarkdownFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name });
  const upload = useUploadFigure();
  const [contentHeight, setContentHeight] = useState(0);
  const minHeight = Math.max(contentHeight, compact ? CONTROL_HEIGHT : 3 * CONTROL_HEIGHT);

  function appendFigure(figure: Figure | null): void {
    if (figure) {
      const reference = `![${t('questions.figure.title')}](${FIGURE_URL_PREFIX}${figure.id})`;
      // The author may have typed on during the upload, so this reads the current text.
      field.onChange(`${form.getValues(name).trimEnd()}\n\n${reference}\n\n`.trimStart());
    }
  }

  return (
    <TextField
      ref={field.ref}
      label={label}
      hint={hint}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message ?? problems.find(problem => problem.field === name)?.message}
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      onContentSizeChange={event => setContentHeight(event.nativeEvent.contentSize.height)}
      style={[styles.input, { minHeight }]}
      trailing={
        upload.isPending ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.text}
            style={styles.trailing}
          />
        ) : (
          <IconButton
            icon={ImagePlus}
            color="textMuted"
            label={t('questions.editor.addFigureTo', { field: label })}
            onPress={() =>
              upload.mutate(undefined, { onSuccess: appendFigure, onError: showErrorNotice })
            }
            style={styles.trailing}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { lineHeight: typography.reading.lineHeight },
  trailing: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignSelf: 'flex-start' },
});

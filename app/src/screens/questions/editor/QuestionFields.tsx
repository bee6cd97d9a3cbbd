import type { QuestionType } from '@ankpath/core/contract/questions';
import { parseAnswerKey } from '@ankpath/core/rules/answerKeyText';
import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AnswerKeyField } from '../../../components/AnswerKeyField';
import { ChoiceField } from '../../../components/ChoiceField';
import { FormChoiceField, FormSwitchRow } from '../../../components/FormFields';
import { InlineQueryState } from '../../../components/InlineQueryState';
import { Column, Divider } from '../../../components/Layout';
import { SyllabusPicker } from '../../../components/SyllabusPicker';
import { useSyllabus } from '../../../hooks/queries/useSyllabus';
import { DIFFICULTY_OPTIONS, getModeOptions, getTypeOptions } from '../questionOptions';
import { MarkdownField, type EditorFieldProps } from './MarkdownField';
import { OptionFields } from './OptionFields';

export function QuestionFields(props: EditorFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, watch } = props.form;
  const syllabus = useSyllabus();
  const type = useController({ control, name: 'type' }).field;

  function changeType(nextType: QuestionType): void {
    if (parseAnswerKey(getValues('answer'), nextType) === null) {
      setValue('answer', '');
    }
    type.onChange(nextType);
  }

  return (
    <Column gap="md">
      <ChoiceField
        label={t('questions.fields.type')}
        options={getTypeOptions(t)}
        value={type.value}
        onChange={changeType}
      />
      <MarkdownField
        {...props}
        name="stem"
        label={t('questions.fields.stem')}
        hint={t('questions.editor.formatHint')}
      />
      {type.value !== 'numeric' && <OptionFields {...props} />}
      <Controller
        control={control}
        name="answer"
        render={({ field, fieldState }) => (
          <AnswerKeyField
            label={t('questions.fields.answer')}
            type={type.value}
            optionCount={watch('options').length}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            focusRef={field.ref}
          />
        )}
      />
      <MarkdownField
        {...props}
        name="solution"
        label={t('questions.view.solution')}
        hint={t('questions.editor.solutionHint')}
      />
      <Divider />
      <InlineQueryState label={t('questions.fields.topic')} query={syllabus}>
        {({ subjects }) => (
          <Controller
            control={control}
            name="topicId"
            render={({ field, fieldState }) => (
              <SyllabusPicker
                subjects={subjects}
                level="topic"
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
                focusRef={field.ref}
              />
            )}
          />
        )}
      </InlineQueryState>
      <FormChoiceField
        control={control}
        name="difficulty"
        label={t('questions.fields.difficulty')}
        hint={t('questions.editor.difficultyHint')}
        options={DIFFICULTY_OPTIONS}
      />
      <FormChoiceField
        control={control}
        name="mode"
        label={t('questions.fields.mode')}
        options={getModeOptions(t)}
      />
      <FormSwitchRow
        control={control}
        name="openForPractice"
        label={t('questions.statuses.open')}
        description={t('questions.editor.openHint')}
      />
    </Column>
  );
}

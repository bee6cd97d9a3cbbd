import { DIFFICULTY_BANDS } from '@ankpath/core/contract/papers';
import { QUESTION_TYPES } from '@ankpath/core/contract/questions';
import type { Subject } from '@ankpath/core/contract/syllabus';
import { PATTERN_NAMES } from '@ankpath/core/rules/patterns';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field';
import {
  FormChoiceField,
  FormMultiSelectField,
  FormSelectField,
  FormTextField,
} from '../../../components/FormFields';
import { StackingCell, StackingRow } from '../../../components/StackingRow';
import { toSyllabusOptions } from '../../../utils/syllabus';
import { getModeOptions } from '../../questions/questionOptions';
import { getFillSections, type FillValues } from './fillForm';

const PATTERNS = [...PATTERN_NAMES, 'custom'] as const;

interface FillFieldsProps {
  form: UseFormReturn<FillValues>;
  subjects: Subject[];
}

export function FillFields({ form, subjects }: FillFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const values = form.watch();
  const mixTotal = DIFFICULTY_BANDS.reduce(
    (total, band) => total + (Number(values.difficultyMix[band]) || 0),
    0,
  );
  return (
    <>
      <FormChoiceField
        control={control}
        name="pattern"
        label={t('builder.fill.pattern')}
        hint={t(`builder.fill.patternHints.${values.pattern}`)}
        options={PATTERNS.map(value => ({ value, label: t(`builder.fill.patterns.${value}`) }))}
      />
      {values.pattern === 'custom' && (
        <>
          <FormSelectField
            control={control}
            name="subjectId"
            label={t('questions.fields.subject')}
            options={toSyllabusOptions(subjects)}
          />
          <StackingRow align="stretch">
            {QUESTION_TYPES.map(type => (
              <StackingCell key={type}>
                <FormTextField
                  control={control}
                  name={`counts.${type}`}
                  inputMode="numeric"
                  label={t(`builder.fill.types.${type}`)}
                />
              </StackingCell>
            ))}
          </StackingRow>
        </>
      )}
      {getFillSections(values, subjects).map(({ subject, chapters }) => (
        <FormMultiSelectField
          key={subject.id}
          control={control}
          name={`chapterIds.${subject.id}`}
          label={t('builder.fill.chapters', { subjectName: subject.name })}
          placeholder={t('builder.fill.allChapters')}
          options={toSyllabusOptions(chapters)}
        />
      ))}
      <Field
        label={t('builder.fill.mix')}
        hint={t('builder.fill.mixHint')}
        error={mixTotal === 100 ? undefined : t('builder.fill.mixTotal', { total: mixTotal })}
      >
        <StackingRow align="stretch">
          {DIFFICULTY_BANDS.map(band => (
            <StackingCell key={band}>
              <FormTextField
                control={control}
                name={`difficultyMix.${band}`}
                inputMode="numeric"
                label={t(`builder.fill.bands.${band}`)}
              />
            </StackingCell>
          ))}
        </StackingRow>
      </Field>
      <FormMultiSelectField
        control={control}
        name="modes"
        label={t('builder.fill.modes')}
        options={getModeOptions(t)}
      />
    </>
  );
}

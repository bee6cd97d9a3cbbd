import { SOLUTION_POLICIES } from '@ankpath/core/contract/tests';
import type { ReactElement, ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormChoiceField, FormDateTimeField, FormTextField } from '../../components/FormFields';
import { Row } from '../../components/Layout';
import { ScrollArea } from '../../components/ScrollArea';
import { spacing } from '../../theme';
import { AudienceFields } from './AudienceFields';
import type { TestFormValues } from './testForm';

interface DetailsPaneProps {
  control: Control<TestFormValues>;
  /** Scrolls with the fields, above the first. */
  header: ReactNode;
}

export function DetailsPane({ control, header }: DetailsPaneProps): ReactElement {
  const { t } = useTranslation();
  const [scope, solutions] = useWatch({ control, name: ['scope', 'solutions'] });
  return (
    <ScrollArea contentContainerStyle={styles.content}>
      {header}
      <FormTextField control={control} name="title" label={t('builder.fields.title')} />
      <AudienceFields control={control} />
      <FormDateTimeField control={control} name="startAt" label={t('builder.fields.startAt')} />
      <FormDateTimeField control={control} name="endAt" label={t('builder.fields.endAt')} />
      <FormTextField
        control={control}
        name="durationMin"
        inputMode="numeric"
        label={t('builder.fields.duration')}
        hint={t('builder.fields.durationHint')}
      />
      <Row gap="gap" align="flex-start">
        <FormTextField
          grow
          control={control}
          name="correctMarks"
          inputMode="decimal"
          label={t('builder.fields.correctMarks')}
          hint={t('builder.fields.correctMarksHint')}
        />
        <FormTextField
          grow
          control={control}
          name="deductedMarks"
          inputMode="decimal"
          label={t('builder.fields.deductedMarks')}
          hint={t('builder.fields.deductedMarksHint')}
        />
      </Row>
      {scope === 'college' && (
        <FormChoiceField
          control={control}
          name="solutions"
          label={t('builder.fields.solutions')}
          hint={t(`builder.solutionHints.${solutions}`)}
          options={SOLUTION_POLICIES.map(value => ({
            value,
            label: t(`builder.fields.solutionPolicies.${value}`),
          }))}
        />
      )}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.gap, paddingBottom: spacing.sm } });

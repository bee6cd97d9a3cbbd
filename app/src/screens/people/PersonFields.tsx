import type { UserInput } from '@ankpath/core/contract/users';
import type { ReactElement } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { InlineQueryState } from '../../components/InlineQueryState';
import {
  FormChoiceField,
  FormMultiSelectField,
  FormSwitchRow,
  FormTextField,
} from '../../components/FormFields';
import { SelectField } from '../../components/SelectField';
import { useCampusesWithBatches } from '../../hooks/queries/useCampuses';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { spacing } from '../../theme';
import { usePeopleOptions } from './usePeopleOptions';

/** Clears the values whose fields are hidden, which the form still holds. */
export function clearHiddenValues(values: UserInput): UserInput {
  const isAdmin = values.role === 'admin';
  const headOffice = isAdmin && values.headOffice;
  return {
    ...values,
    headOffice,
    stream: values.role === 'student' ? values.stream : null,
    campusId: headOffice ? null : values.campusId,
    batchIds: isAdmin ? [] : values.batchIds,
  };
}

export function PersonFields({ form }: { form: UseFormReturn<UserInput> }): ReactElement {
  const { t } = useTranslation();
  const viewer = useCurrentUser();
  const { control } = form;
  const [role, headOffice, campusId] = useWatch({
    control,
    name: ['role', 'headOffice', 'campusId'],
  });
  const campuses = useCampusesWithBatches();
  const options = usePeopleOptions(campusId);
  const hasNoBatches = options.batches.length === 0;

  function changeCampus(nextCampusId: string): void {
    if (nextCampusId !== campusId) {
      form.setValue('campusId', nextCampusId, { shouldDirty: true, shouldValidate: true });
      form.setValue('batchIds', []);
    }
  }

  const assignmentFields = (
    <Card style={styles.card}>
      <FormChoiceField
        control={control}
        name="role"
        label={t('people.fields.role')}
        options={options.roles}
      />
      {role === 'student' && (
        <FormChoiceField
          control={control}
          name="stream"
          label={t('people.fields.stream')}
          options={options.streams}
        />
      )}
      {viewer.headOffice && role === 'admin' && (
        <FormSwitchRow
          control={control}
          name="headOffice"
          label={t('people.headOffice')}
          description={t('people.fields.headOfficeHint')}
        />
      )}
      {viewer.headOffice && !(role === 'admin' && headOffice) && (
        <Controller
          control={control}
          name="campusId"
          render={({ field, fieldState }) => (
            <SelectField
              label={t('people.fields.campus')}
              options={options.campuses}
              value={field.value}
              error={fieldState.error?.message}
              focusRef={field.ref}
              onChange={changeCampus}
            />
          )}
        />
      )}
      {role !== 'admin' && (
        <FormMultiSelectField
          control={control}
          name="batchIds"
          label={t('people.fields.batches')}
          options={options.batches}
          disabled={hasNoBatches}
          hint={hasNoBatches && campusId ? t('people.fields.noBatchesHint') : undefined}
        />
      )}
    </Card>
  );
  return (
    <>
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="name"
          label={t('people.fields.name')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <FormTextField
          control={control}
          name="collegeId"
          label={t('people.fields.collegeId')}
          hint={t('people.fields.collegeIdHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <InlineQueryState label={t('people.campuses.title')} query={campuses}>
        {() => assignmentFields}
      </InlineQueryState>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

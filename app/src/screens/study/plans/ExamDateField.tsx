import type { PlanInput } from '@ankpath/core/contract/plans';
import { toIndiaDate } from '@ankpath/core/rules/time';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/DateField';
import { SelectField } from '../../../components/SelectField';
import { useStudentTests } from '../../../hooks/queries/useStudentTests';
import { formatDay, getToday } from '../../../utils/formatTime';

/** The plan's date, entered directly or taken from an upcoming test. */
export function ExamDateField({ control }: { control: Control<PlanInput> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'targetDate' });
  const [testId, setTestId] = useState<string>();
  const today = getToday();
  const testOptions = (useStudentTests('upcoming').data ?? []).map(
    ({ id, title, startAt, endAt }) => {
      const startDate = toIndiaDate(new Date(startAt));
      // A test that is already open can be taken until its window ends.
      const date = startDate > today ? startDate : toIndiaDate(new Date(endAt));
      return { value: id, label: title, description: formatDay(date), date };
    },
  );

  function chooseTest(id: string): void {
    setTestId(id);
    field.onChange(testOptions.find(option => option.value === id)?.date);
  }

  function chooseDate(date: string): void {
    setTestId(undefined);
    field.onChange(date);
  }

  return (
    <>
      {testOptions.length > 0 && (
        <SelectField
          label={t('study.plans.test')}
          hint={t('study.plans.testHint')}
          options={testOptions}
          value={testId}
          onChange={chooseTest}
        />
      )}
      <DateField
        label={t('study.plans.examDate')}
        minimum={today}
        value={field.value ?? ''}
        onChange={chooseDate}
        error={fieldState.error?.message}
      />
    </>
  );
}

import {
  testSchema,
  type Test,
  type TestInput,
  type TestScope,
} from '@ankpath/core/contract/tests';
import { subtractMarks } from '@ankpath/core/rules/marks';
import type { PaperPattern } from '@ankpath/core/rules/patterns';
import { getRelativeDayStart, HOUR_MS } from '@ankpath/core/rules/time';
import type { NumberSchema } from 'joi';
import type { UseFormReturn } from 'react-hook-form';

const DEFAULT_START_HOUR = 9;
const DEFAULT_END_HOUR = 18;
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The form asks for the marks deducted, so that nobody has to type a minus sign. */
export interface TestFormValues extends Required<Omit<TestInput, 'wrongMarks'>> {
  deductedMarks: number;
}

export type TestFormAccessors = Pick<UseFormReturn<TestFormValues>, 'getValues' | 'setValue'>;

export const testFormSchema = testSchema
  .fork('wrongMarks', field => field.optional())
  .append<TestFormValues>({
    deductedMarks: (testSchema.extract('wrongMarks') as NumberSchema).min(0),
  });

/** A test that is open tomorrow during college hours. */
export function createFormValues(
  scope: TestScope,
  seriesId: string | null,
  now: Date,
): TestFormValues {
  const tomorrowMs = getRelativeDayStart(now, 1).getTime();
  return {
    title: '',
    scope,
    seriesId,
    batchIds: [],
    startAt: new Date(tomorrowMs + DEFAULT_START_HOUR * HOUR_MS).toISOString(),
    endAt: new Date(tomorrowMs + DEFAULT_END_HOUR * HOUR_MS).toISOString(),
    durationMin: 60,
    correctMarks: 4,
    deductedMarks: 1,
    solutions: 'afterClose',
    questionIds: [],
  };
}

export function toFormValues(test: Test): TestFormValues {
  return {
    title: test.title,
    scope: test.scope,
    seriesId: test.seriesId,
    batchIds: test.batchIds,
    startAt: test.startAt,
    endAt: test.endAt,
    durationMin: test.durationMin,
    correctMarks: test.correctMarks,
    deductedMarks: subtractMarks(0, test.wrongMarks),
    solutions: test.solutions,
    questionIds: test.questionIds,
  };
}

/** Leaves out the values of the fields that the form hides for its scope. */
export function toTestInput({
  deductedMarks,
  seriesId,
  solutions,
  ...values
}: TestFormValues): TestInput {
  const scopeFields = values.scope === 'national' ? { seriesId } : { solutions };
  return { ...values, ...scopeFields, wrongMarks: subtractMarks(0, deductedMarks) };
}

export function updateQuestionIds(
  form: TestFormAccessors,
  update: (questionIds: string[]) => string[],
): void {
  const questionIds = [...new Set(update(form.getValues('questionIds')))];
  form.setValue('questionIds', questionIds, EDIT_OPTIONS);
}

export function applyPatternSettings(form: TestFormAccessors, pattern: PaperPattern): void {
  form.setValue('durationMin', pattern.durationMin, EDIT_OPTIONS);
  form.setValue('correctMarks', pattern.correctMarks, EDIT_OPTIONS);
  form.setValue('deductedMarks', subtractMarks(0, pattern.wrongMarks), EDIT_OPTIONS);
}

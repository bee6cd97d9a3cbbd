import type { Library } from '@ankpath/core/contract/library';
import {
  MAX_PLAN_CHAPTERS,
  planSchema,
  type Plan,
  type PlanInput,
  type PlanKind,
} from '@ankpath/core/contract/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormMultiSelectField, FormTextField } from '../../../components/FormFields';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { PendingPage } from '../../../components/PendingPage';
import { SubmitButton } from '../../../components/SubmitButton';
import { Text } from '../../../components/Text';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { combineQueries } from '../../../hooks/queries/combineQueries';
import { useLibrary } from '../../../hooks/queries/useLibrary';
import { useCreatePlan, usePlans } from '../../../hooks/queries/usePlans';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../types/navigation';
import { getToday } from '../../../utils/formatTime';
import { joinDetails } from '../../../utils/joinDetails';
import { ExamDateField } from './ExamDateField';

const DEFAULT_DAILY_HOURS = 2;

interface PlanFormProps {
  kind: PlanKind;
  library: Library;
  plans: Plan[];
}

/** A replacement starts from the current plan's settings and unfinished chapters. */
function getDefaultValues(kind: PlanKind, currentPlan: Plan | undefined): PlanInput {
  const openTasks = currentPlan?.tasks.filter(task => !task.done) ?? [];
  const targetDate = currentPlan?.targetDate ?? '';
  return {
    kind,
    chapterIds: [...new Set(openTasks.map(task => task.chapterId))],
    dailyHours: currentPlan?.dailyHours ?? DEFAULT_DAILY_HOURS,
    targetDate: targetDate < getToday() ? '' : targetDate,
  };
}

function PlanForm({ kind, library, plans }: PlanFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createPlan = useCreatePlan();
  const currentPlan = plans.find(plan => plan.kind === kind);
  const form = useSchemaForm<PlanInput>({
    schema: planSchema,
    defaultValues: getDefaultValues(kind, currentPlan),
    async onSubmit(values) {
      await createPlan.mutateAsync(values);
      // The student may have left this screen while the model was writing.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const chapterOptions = library.subjects.flatMap(subject =>
    subject.chapters.map(({ id, name, classLevel }) => ({
      value: id,
      label: name,
      description: joinDetails(subject.name, t('questions.classLevel', { level: classLevel })),
    })),
  );
  return (
    <Page
      title={t(`study.plans.${kind}.new`)}
      subtitle={t('study.aiPowered')}
      background="plain"
      footer={<SubmitButton form={form} label={t('study.plans.create')} />}
    >
      <Text>{t(`study.plans.${kind}.intro`)}</Text>
      {kind === 'revision' && <ExamDateField control={form.control} />}
      <FormMultiSelectField
        control={form.control}
        name="chapterIds"
        label={t(`study.plans.${kind}.chapters`)}
        hint={t('study.plans.chapterLimit', {
          chosen: form.watch('chapterIds').length,
          limit: MAX_PLAN_CHAPTERS,
        })}
        options={chapterOptions}
      />
      <FormTextField
        control={form.control}
        name="dailyHours"
        label={t('study.plans.dailyHours')}
        hint={t('study.plans.dailyHoursHint')}
        inputMode="decimal"
      />
      {currentPlan && <Notice message={t('study.plans.replaces')} />}
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Page>
  );
}

export function NewPlanScreen({ route }: ScreenProps<'NewPlan'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const query = combineQueries({ library: useLibrary(), plans: usePlans() });
  return query.data ? (
    <PlanForm kind={kind} {...query.data} />
  ) : (
    <PendingPage title={t(`study.plans.${kind}.new`)} background="plain" query={query} />
  );
}

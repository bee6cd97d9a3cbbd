import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { useStaffTest } from '../../hooks/queries/useStaffTests';
import { serverClock } from '../../services/serverClock';
import type { ScreenProps } from '../../types/navigation';
import { TestBuilder } from './TestBuilder';
import { createFormValues, toFormValues } from './testForm';

function SavedDraftBuilder({ testId }: { testId: string }): ReactElement {
  const { t } = useTranslation();
  const test = useStaffTest(testId);
  if (test.data?.status === 'draft') {
    return <TestBuilder testId={testId} initialValues={toFormValues(test.data)} />;
  }
  return (
    <Page title={t('builder.editDraft')} background="plain">
      <QueryState query={test}>
        {() => <EmptyState message={t('builder.alreadyPublished')} />}
      </QueryState>
    </Page>
  );
}

export function TestBuilderScreen({ navigation, route }: ScreenProps<'TestBuilder'>): ReactElement {
  const { testId, scope, seriesId = null } = route.params;
  // The first save of a new test puts its ID in the route, and must not remount the form.
  const [initialTestId] = useState(testId);
  return initialTestId ? (
    <SavedDraftBuilder testId={initialTestId} />
  ) : (
    <TestBuilder
      testId={testId}
      initialValues={createFormValues(scope, seriesId, new Date(serverClock.getTimeMs()))}
      onSaved={test => navigation.setParams({ testId: test.id })}
    />
  );
}

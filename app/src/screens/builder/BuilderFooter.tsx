import type { Test } from '@ankpath/core/contract/tests';
import { findPublishProblem } from '@ankpath/core/rules/tests';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { showSuccessNotice } from '../../services/notices';
import { serverClock } from '../../services/serverClock';
import { useIsWideScreen } from '../../theme';
import { PublishDialog } from './PublishDialog';
import type { TestForm } from './useTestForm';

/** Each of its actions saves the draft first. */
export function BuilderFooter({
  form,
  saveDraft,
}: Pick<TestForm, 'form' | 'saveDraft'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideScreen();
  const [testToPublish, setTestToPublish] = useState<Test | null>(null);
  const PreviewButton = isWide ? Button : IconButton;

  function confirmPublishing(test: Test): void {
    const problem = findPublishProblem(test, new Date(serverClock.getTimeMs()));
    if (problem) {
      const field = problem.field === 'wrongMarks' ? 'deductedMarks' : problem.field;
      form.setError(field, { message: t(`builder.publish.problems.${problem.code}`) });
    } else {
      setTestToPublish(test);
    }
  }

  function finishPublishing(): void {
    setTestToPublish(null);
    navigation.goBack();
    showSuccessNotice(t('builder.publish.done'));
  }

  return (
    <>
      <ErrorText message={form.submitError} />
      <Row justify="flex-end">
        <PreviewButton
          variant="outline"
          icon={Eye}
          label={t('builder.preview.open')}
          disabled={form.isSubmitting}
          onPress={() => saveDraft(test => navigation.navigate('TestPreview', { testId: test.id }))}
        />
        <Button
          grow={!isWide}
          variant="outline"
          label={t('builder.saveDraft')}
          loading={form.isSubmitting}
          onPress={() => saveDraft(() => showSuccessNotice(t('builder.draftSaved')))}
        />
        <Button
          grow={!isWide}
          label={t('builder.publish.open')}
          disabled={form.isSubmitting}
          onPress={() => saveDraft(confirmPublishing)}
        />
      </Row>
      {testToPublish && (
        <PublishDialog
          test={testToPublish}
          onPublished={finishPublishing}
          onCancel={() => setTestToPublish(null)}
        />
      )}
    </>
  );
}

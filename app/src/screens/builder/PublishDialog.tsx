import type { Test } from '@ankpath/core/contract/tests';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { InlineQueryState } from '../../components/InlineQueryState';
import { Notice } from '../../components/Notice';
import { useSelectedQuestions } from '../../hooks/queries/usePapers';
import { usePublishTest } from '../../hooks/queries/useStaffTests';
import { PaperWarnings } from './paper/PaperWarnings';
import { TestFacts } from './TestFacts';

interface PublishDialogProps {
  /** The saved draft. */
  test: Test;
  onPublished: () => void;
  onCancel: () => void;
}

export function PublishDialog({ test, onPublished, onCancel }: PublishDialogProps): ReactElement {
  const { t } = useTranslation();
  const publishTest = usePublishTest();
  const questions = useSelectedQuestions({ testId: test.id, questionIds: test.questionIds });
  const windowMin = Math.floor((Date.parse(test.endAt) - Date.parse(test.startAt)) / MINUTE_MS);
  return (
    <ConfirmDialog
      visible
      title={t('builder.publish.title')}
      message={`${t('builder.publish.message')} ${t(`builder.solutionHints.${test.solutions}`)}`}
      confirmLabel={t('builder.publish.confirm')}
      cancelLabel={t('builder.publish.cancel')}
      loading={publishTest.isPending}
      error={publishTest.error}
      onConfirm={() => publishTest.mutate(test.id, { onSuccess: onPublished })}
      onCancel={onCancel}
    >
      <Card variant="highlight" title={test.title}>
        <TestFacts test={test} />
      </Card>
      {windowMin < test.durationMin && (
        <Notice tone="caution" message={t('builder.publish.shortWindow', { windowMin })} />
      )}
      <InlineQueryState label={t('builder.publish.questionCheck')} query={questions}>
        {items => <PaperWarnings questions={items} />}
      </InlineQueryState>
    </ConfirmDialog>
  );
}

import type { SelectedQuestion } from '@ankpath/core/contract/papers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';

export function PaperWarnings({ questions }: { questions: SelectedQuestion[] }): ReactElement {
  const { t } = useTranslation();
  const unsolvedCount = questions.filter(question => !question.hasSolution).length;
  const flaggedCount = questions.filter(question => question.needsEdit).length;
  return (
    <>
      {flaggedCount > 0 && (
        <Notice tone="wrong" message={t('builder.paper.needsEdit', { count: flaggedCount })} />
      )}
      {unsolvedCount > 0 && (
        <Notice tone="caution" message={t('builder.paper.noSolution', { count: unsolvedCount })} />
      )}
    </>
  );
}

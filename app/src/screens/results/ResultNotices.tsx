import type { HeldAnswers } from '@ankpath/core/contract/attempts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatNumber } from '../../utils/formatNumber';
import { formatQuestionLabel } from '../../utils/formatResults';
import { CorrectionNotice } from './CorrectionNotice';
import type { ResultPartProps } from './resultPartProps';

/** Explains whatever makes the score or the rank differ from what the student expects. */
export function ResultNotices({ result, onOpenQuestions }: ResultPartProps): ReactElement {
  const { t } = useTranslation();
  const { test, attempt, summary, ranking, analysis } = result;

  function renderHeldAnswers({ status, count }: HeldAnswers): ReactElement {
    const state = status === 'pending' && analysis ? 'included' : status;
    return (
      <Notice
        tone={status === 'accepted' ? 'right' : 'caution'}
        title={t('results.held.title', { count })}
        message={t(`results.held.${state}`)}
      >
        {ranking && ranking.rankedScore !== summary.score && (
          <Text>{t('results.held.rankedScore', { score: formatNumber(ranking.rankedScore) })}</Text>
        )}
      </Notice>
    );
  }

  return (
    <>
      {attempt.heldAnswers && renderHeldAnswers(attempt.heldAnswers)}
      {analysis?.corrections.map(correction => {
        const label = formatQuestionLabel(test.sections, correction.index);
        return (
          <CorrectionNotice
            key={correction.correctionId}
            correction={correction}
            questionLabel={label}
            action={{
              label: t('results.correction.open'),
              onPress: () => onOpenQuestions({ label, questionIds: [correction.questionId] }),
            }}
          />
        );
      })}
    </>
  );
}

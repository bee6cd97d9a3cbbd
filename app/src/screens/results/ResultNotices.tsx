import type { Result } from '@ankpath/core/contract/results';
import { sumMarks } from '@ankpath/core/rules/marks';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatNumber } from '../../utils/formatNumber';
import { formatQuestionLabel } from '../../utils/formatResults';
import { CorrectionNotice, describeMarksChange } from './CorrectionNotice';
import type { ResultPartProps } from './resultPartProps';

export function HeldAnswersNotice({ result }: { result: Result }): ReactElement | null {
  const { t } = useTranslation();
  const { attempt, summary, ranking, analysis } = result;
  if (!attempt.heldAnswers) {
    return null;
  }
  const { status, count } = attempt.heldAnswers;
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

/** Shows a single correction in full. Several are summed up, and Review explains each. */
export function CorrectionsSummary({
  result,
  onOpenQuestions,
}: ResultPartProps): ReactElement | null {
  const { t } = useTranslation();
  const corrections = result.analysis?.corrections ?? [];
  const [firstCorrection] = corrections;
  if (!firstCorrection) {
    return null;
  }
  const questionIds = [...new Set(corrections.map(correction => correction.questionId))];
  const title = t('results.correction.summary', { count: questionIds.length });
  const action = {
    label: t('results.correction.open', { count: questionIds.length }),
    onPress: () => onOpenQuestions({ label: title, questionIds }),
  };
  if (corrections.length === 1) {
    const questionLabel = formatQuestionLabel(result.test.sections, firstCorrection.index);
    return (
      <CorrectionNotice
        correction={firstCorrection}
        questionLabel={questionLabel}
        action={action}
      />
    );
  }
  const marksChange = sumMarks(corrections.map(correction => correction.marksChange));
  return (
    <Notice
      icon={KeyRound}
      title={title}
      message={describeMarksChange(marksChange)}
      action={action}
    />
  );
}

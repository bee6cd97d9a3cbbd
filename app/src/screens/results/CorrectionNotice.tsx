import type { CorrectionEffect } from '@ankpath/core/contract/results';
import { formatAnswerKey } from '@ankpath/core/rules/answerKeyText';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { i18n } from '../../i18n';
import { formatMarks } from '../../utils/formatResults';

interface CorrectionNoticeProps {
  correction: CorrectionEffect;
  questionLabel: string;
  /** False for a student who missed the test. */
  showsMarks?: boolean;
  action?: ButtonProps;
}

export function describeMarksChange(marksChange: number): string {
  if (marksChange === 0) {
    return i18n.t('results.correction.same');
  }
  const marks = formatMarks(Math.abs(marksChange));
  return i18n.t(marksChange > 0 ? 'results.correction.gained' : 'results.correction.lost', {
    marks,
  });
}

export function CorrectionNotice({
  correction,
  questionLabel,
  showsMarks = true,
  action,
}: CorrectionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { key, previousKey, reason, marksChange } = correction;

  function describeKeyChange(): string {
    if (key.dropped) {
      return t('results.correction.dropped');
    }
    const [from, to] = [previousKey, key].map(({ accepted }) =>
      accepted.map(formatAnswerKey).join(t('results.correction.or')),
    );
    return previousKey.dropped
      ? t('results.correction.restored', { to })
      : t('results.correction.changed', { from, to });
  }

  return (
    <Notice
      icon={KeyRound}
      title={t('results.correction.title', { question: questionLabel })}
      message={
        showsMarks
          ? `${describeKeyChange()} ${describeMarksChange(marksChange)}`
          : describeKeyChange()
      }
      action={action}
    >
      <Text>{t('results.correction.reason', { reason })}</Text>
    </Notice>
  );
}

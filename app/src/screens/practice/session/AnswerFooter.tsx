import type { AnswerValue, QuestionType } from '@ankpath/core/contract/questions';
import { isAnswered } from '@ankpath/core/rules/marking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { DrillTimer } from './DrillTimer';
import type { AnswerSubmission } from './useAnswerSubmission';

interface AnswerFooterProps {
  questionType: QuestionType;
  value: AnswerValue;
  timeLimitSec: number | null;
  submission: AnswerSubmission;
}

export function AnswerFooter({
  questionType,
  value,
  timeLimitSec,
  submission: { isSubmitted, shownAtMs, submitAnswer },
}: AnswerFooterProps): ReactElement {
  const { t } = useTranslation();
  const submitValue = (): void => submitAnswer(value);
  const submitBlank = (): void => submitAnswer(null);
  if (isSubmitted) {
    return <Button loading label={t('practice.session.checking')} onPress={submitValue} />;
  }
  return (
    <Row gap="gap">
      {timeLimitSec === null ? (
        <Button grow variant="outline" label={t('practice.session.skip')} onPress={submitBlank} />
      ) : (
        <DrillTimer startedAtMs={shownAtMs} timeLimitSec={timeLimitSec} onEnd={submitBlank} />
      )}
      {questionType !== 'single' && (
        <Button
          grow={timeLimitSec === null}
          label={t('practice.session.check')}
          disabled={!isAnswered(value)}
          onPress={submitValue}
        />
      )}
    </Row>
  );
}

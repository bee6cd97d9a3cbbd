import type { AnswerValue, StudentQuestion } from '@ankpath/core/contract/questions';
import type { GlyphTable } from '@ankpath/core/contract/richText';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { RichText } from '../RichText';
import { Text } from '../Text';
import { describeKeys } from './describeKeys';
import type { QuestionFeedback } from './feedback';
import { Keypad } from './Keypad';
import { NumericResult } from './NumericResult';
import { Options } from './Options';

export type { QuestionFeedback };

interface QuestionViewProps {
  question: StudentQuestion;
  glyphs: GlyphTable;
  value?: AnswerValue;
  /** Without it, or with `feedback`, the question is read-only. A cleared answer is null. */
  onChange?: (value: AnswerValue) => void;
  textScale?: number;
  feedback?: QuestionFeedback;
}

/** A question with its answer controls, and optionally its key and solution. It does not scroll. */
export const QuestionView = memo(function QuestionViewContent({
  question,
  glyphs,
  value = null,
  onChange,
  textScale,
  feedback,
}: QuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const acceptedKeys = feedback && !feedback.dropped ? feedback.accepted : [];
  const changeValue = feedback ? undefined : onChange;
  const entry = typeof value === 'string' ? value : '';
  const numericAnswer = changeValue ? (
    <Keypad entry={entry} onChange={changeValue} />
  ) : (
    <NumericResult entry={entry} acceptedKeys={acceptedKeys} />
  );
  return (
    // The key resets sideways scroll positions for the next question.
    <Column key={question.id} gap="gap">
      <RichText document={question.stem} glyphs={glyphs} textScale={textScale} />
      {question.type === 'numeric' ? (
        numericAnswer
      ) : (
        <Options
          question={question}
          glyphs={glyphs}
          value={value}
          onChange={changeValue}
          textScale={textScale}
          acceptedKeys={acceptedKeys}
        />
      )}
      {feedback?.dropped && <Notice message={t('questions.view.dropped')} />}
      {acceptedKeys.length > 1 && (
        <Notice
          message={t('questions.view.severalAccepted', { answers: describeKeys(acceptedKeys, t) })}
        />
      )}
      {feedback?.solution && (
        <Card variant="highlight" title={t('questions.view.solution')}>
          {feedback.solution.length > 0 ? (
            <RichText
              document={feedback.solution}
              glyphs={glyphs}
              size="small"
              textScale={textScale}
            />
          ) : (
            <Text color="textMuted">{t('questions.view.noSolution')}</Text>
          )}
        </Card>
      )}
    </Column>
  );
});

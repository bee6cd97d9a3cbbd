import type { Paper, PaperQuestion } from '@ankpath/core/contract/attempts';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { QuestionView } from '../../components/QuestionView';
import { Text } from '../../components/Text';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { usePreferencesStore } from '../../store/preferencesStore';
import { formatMarkingScheme } from '../../utils/formatNumber';
import type { PaperSection } from './paperSections';

interface CurrentQuestionProps {
  attempt: LocalAttempt;
  paper: Paper;
  section: PaperSection;
  question: PaperQuestion;
}

export const CurrentQuestion = memo(function CurrentQuestionContent({
  attempt,
  paper,
  section,
  question,
}: CurrentQuestionProps): ReactElement {
  const { t } = useTranslation();
  const textScale = usePreferencesStore(state => state.questionTextScale);
  const value = useStore(attempt.store, state => state.queue[question.id]?.answer.value ?? null);
  return (
    <>
      <Row wrap>
        <Text role="heading" aria-live="polite" variant="subheading" style={styles.heading}>
          {t('player.questionHeading', {
            number: section.questions.indexOf(question) + 1,
            questionCount: section.questions.length,
          })}
        </Text>
        <Row wrap style={styles.badges}>
          <Badge
            label={t(`questions.types.${question.type}`)}
            tone={question.type === 'multi' ? 'info' : 'neutral'}
          />
          <Badge label={formatMarkingScheme(paper.correctMarks, paper.wrongMarks)} />
        </Row>
      </Row>
      <QuestionView
        question={question}
        glyphs={paper.glyphs}
        value={value}
        textScale={textScale}
        onChange={newValue => attempt.setValue(question, newValue)}
      />
    </>
  );
});

const styles = StyleSheet.create({ heading: { flexGrow: 1 }, badges: { flexShrink: 1 } });

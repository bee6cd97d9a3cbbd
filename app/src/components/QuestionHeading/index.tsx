import type { Paper, PaperQuestion } from '@ankpath/core/contract/attempts';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMarkingScheme } from '../../utils/formatNumber';
import { Badge } from '../Badge';
import { Row } from '../Layout';
import { Text } from '../Text';

interface QuestionHeadingProps {
  paper: Paper;
  question: PaperQuestion;
}

/** A question's number within its section, its type and its marking. */
export const QuestionHeading = memo(function QuestionHeadingContent({
  paper,
  question,
}: QuestionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const sectionQuestions = paper.questions.filter(
    ({ subjectId }) => subjectId === question.subjectId,
  );
  return (
    <Row wrap>
      <Text role="heading" aria-live="polite" variant="subheading" style={styles.heading}>
        {t('player.questionHeading', {
          number: sectionQuestions.indexOf(question) + 1,
          questionCount: sectionQuestions.length,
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
  );
});

const styles = StyleSheet.create({ heading: { flexGrow: 1 }, badges: { flexShrink: 1 } });

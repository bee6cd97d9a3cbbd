import type { Review, ReviewQuestion } from '@ankpath/core/contract/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { CONTROL_HEIGHT, createStylesHook, radii, useTheme } from '../../../theme';
import { formatQuestionLabel, locateQuestion } from '../../../utils/formatResults';
import { OutcomeLegend } from '../OutcomeBadge';
import { OUTCOME_STYLES } from '../outcomes';
import { getShownOutcome } from './reviewFilter';

interface ReviewPaletteProps {
  review: Review;
  /** The questions of `review` that pass the filter. */
  questions: ReviewQuestion[];
  currentId: string;
  onSelect: (questionId: string) => void;
  onClose: () => void;
}

export function ReviewPalette({
  review,
  questions,
  currentId,
  onSelect,
  onClose,
}: ReviewPaletteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const sections = review.sections
    .map(section => ({
      ...section,
      members: questions.filter(({ subjectId }) => subjectId === section.subjectId),
    }))
    .filter(section => section.members.length > 0);

  function renderCell(question: ReviewQuestion): ReactElement {
    const index = review.questions.indexOf(question);
    const outcome = getShownOutcome(question);
    const { tone, icon } = OUTCOME_STYLES[outcome];
    return (
      <Touchable
        key={question.id}
        aria-label={`${formatQuestionLabel(review.sections, index)}, ${t(`results.outcomes.${outcome}`)}`}
        onPress={() => onSelect(question.id)}
        style={[
          styles.cell,
          { backgroundColor: colors.tones[tone].soft },
          question.id === currentId && styles.current,
        ]}
      >
        <Text weight="bold" color={tone}>
          {locateQuestion(review.sections, index).number}
        </Text>
        <Icon icon={icon} size={14} color={tone} />
      </Touchable>
    );
  }

  return (
    <Sheet visible title={t('results.review.palette')} onClose={onClose}>
      <OutcomeLegend outcomes={questions.map(getShownOutcome)} />
      {sections.map(({ subjectId, name, members }) => (
        <Column key={subjectId}>
          <Text variant="label">{name}</Text>
          <Row wrap>{members.map(renderCell)}</Row>
        </Column>
      ))}
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: {
    minWidth: CONTROL_HEIGHT,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  current: { borderWidth: 2, borderColor: colors.primary },
}));

import type { SelectedQuestion } from '@ankpath/core/contract/papers';
import { QUESTION_TYPES } from '@ankpath/core/contract/questions';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../utils/joinDetails';

interface SectionHeaderProps {
  subjectName: string;
  questions: SelectedQuestion[];
  /** Left out for the first section. */
  onMoveFirst?: (questionIds: string[]) => void;
}

export function SectionHeader({
  subjectName,
  questions,
  onMoveFirst,
}: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const typeCounts = QUESTION_TYPES.flatMap(type => {
    const count = questions.filter(question => question.type === type).length;
    return count > 0 ? `${t(`questions.types.${type}`)}: ${count}` : [];
  });
  return (
    <Row>
      <Column gap="none" grow>
        <Text role="heading" variant="subheading">
          {subjectName}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(...typeCounts)}
        </Text>
      </Column>
      {onMoveFirst && (
        <IconButton
          icon={ArrowUpToLine}
          label={t('builder.paper.moveSectionFirst', { subjectName })}
          onPress={() => onMoveFirst(questions.map(question => question.id))}
        />
      )}
    </Row>
  );
}

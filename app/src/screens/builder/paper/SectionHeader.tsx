import type { SelectedQuestion } from '@ankpath/core/contract/papers';
import { QUESTION_TYPES } from '@ankpath/core/contract/questions';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { PaperEditor } from './usePaperEditor';

interface SectionHeaderProps {
  editor: PaperEditor;
  firstQuestion: SelectedQuestion;
}

export function SectionHeader({ editor, firstQuestion }: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { subjectId, subjectName } = firstQuestion;
  const typeCounts = QUESTION_TYPES.flatMap(type => {
    const count = editor.questions.filter(
      question => question.subjectId === subjectId && question.type === type,
    ).length;
    return count > 0 ? `${t(`questions.types.${type}`)}: ${count}` : [];
  });
  return (
    <Row>
      <Column gap="none" grow>
        <Text role="heading" variant="subheading">
          {subjectName}
        </Text>
        <Text variant="caption" color="textMuted">
          {typeCounts.join(' · ')}
        </Text>
      </Column>
      {editor.questions[0] !== firstQuestion && (
        <IconButton
          icon={ArrowUpToLine}
          label={t('builder.paper.moveSectionFirst', { subjectName })}
          onPress={() => editor.moveSubjectFirst(subjectId)}
        />
      )}
    </Row>
  );
}

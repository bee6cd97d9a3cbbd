import type { SelectedQuestion } from '@ankpath/core/contract/papers';
import type { GlyphTable } from '@ankpath/core/contract/richText';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { RichText } from '../../../components/RichText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radii, spacing, useIsWideScreen } from '../../../theme';
import { QuestionBadges } from '../../questions/QuestionBadges';
import type { PaperEditor } from './usePaperEditor';

interface PaperRowProps {
  editor: PaperEditor;
  question: SelectedQuestion;
  index: number;
  glyphs: GlyphTable;
  onOpen: (title: string) => void;
}

export function PaperRow({ editor, question, index, glyphs, onOpen }: PaperRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideScreen();
  const sectionStartIndex = editor.questions.findIndex(
    ({ subjectId }) => subjectId === question.subjectId,
  );
  const number = index - sectionStartIndex + 1;
  const title = t('results.subjectQuestion', { subject: question.subjectName, number });
  const moves = [
    { icon: ArrowUp, label: t('builder.paper.moveUp'), neighbour: editor.questions[index - 1] },
    { icon: ArrowDown, label: t('builder.paper.moveDown'), neighbour: editor.questions[index + 1] },
  ];
  return (
    <Column
      role="group"
      aria-label={title}
      gap="none"
      style={[styles.row, isWide && styles.wideRow]}
    >
      <Touchable
        onPress={() => onOpen(title)}
        style={[styles.summary, isWide && styles.wideSummary]}
      >
        <Text variant="caption" color="textMuted">
          <Text variant="label" weight="bold">{`${number}.  `}</Text>
          {`${question.chapterName} · ${t('builder.paper.useCount', { count: question.useCount })}`}
        </Text>
        <RichText document={question.excerpt} glyphs={glyphs} size="small" />
        <QuestionBadges question={question} />
      </Touchable>
      <Row gap="none" style={styles.actions}>
        {moves.map(({ icon, label, neighbour }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            disabled={neighbour?.subjectId !== question.subjectId}
            onPress={() => neighbour && editor.exchangeQuestions(question.id, neighbour.id)}
          />
        ))}
        <Button
          compact
          variant="plain"
          icon={RefreshCw}
          label={t('builder.paper.swap')}
          loading={editor.swappingId === question.id}
          disabled={editor.swappingId !== undefined}
          style={styles.swap}
          onPress={() => editor.swapQuestion(question.id)}
        />
        <IconButton
          icon={Trash}
          label={t('common.remove')}
          onPress={() => editor.removeQuestions([question.id])}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wideRow: { flexDirection: 'row' },
  summary: { gap: spacing.sm, padding: spacing.gap, paddingBottom: 0 },
  wideSummary: { flex: 1, paddingBottom: spacing.gap },
  actions: { paddingHorizontal: spacing.xs },
  swap: { marginLeft: 'auto' },
}));

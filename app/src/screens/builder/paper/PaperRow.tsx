import type { SelectedQuestion } from '@ankpath/core/contract/papers';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { RichText } from '../../../components/RichText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radii, spacing, useIsWideScreen } from '../../../theme';
import { QuestionBadges } from '../../questions/QuestionBadges';
import type { OpenQuestion } from './QuestionSheet';
import type { PaperActions } from './usePaperActions';

interface PaperRowProps {
  question: WithGlyphs<SelectedQuestion>;
  /** From 1, within the section. */
  number: number;
  /** The neighbours within the section. */
  previousId: string | undefined;
  nextId: string | undefined;
  actions: PaperActions;
  onOpen: (question: OpenQuestion) => void;
}

export const PaperRow = memo(function PaperRowContent({
  question,
  number,
  previousId,
  nextId,
  actions,
  onOpen,
}: PaperRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideScreen();
  const title = t('results.subjectQuestion', { subject: question.subjectName, number });
  const moves = [
    { icon: ArrowUp, label: t('builder.paper.moveUp'), neighbourId: previousId },
    { icon: ArrowDown, label: t('builder.paper.moveDown'), neighbourId: nextId },
  ];
  return (
    <Column
      role="group"
      aria-label={title}
      gap="none"
      style={[styles.row, isWide && styles.wideRow]}
    >
      <Touchable
        onPress={() => onOpen({ question, title })}
        style={[styles.summary, isWide && styles.wideSummary]}
      >
        <Text variant="caption" color="textMuted">
          <Text variant="label" weight="bold">{`${number}.  `}</Text>
          {`${question.chapterName} · ${t('builder.paper.useCount', { count: question.useCount })}`}
        </Text>
        <RichText document={question.excerpt} glyphs={question.glyphs} size="small" />
        <QuestionBadges question={question} />
      </Touchable>
      <Row gap="none" style={styles.actions}>
        {moves.map(({ icon, label, neighbourId }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            disabled={neighbourId === undefined}
            onPress={() => neighbourId && actions.exchangeQuestions(question.id, neighbourId)}
          />
        ))}
        <Button
          compact
          variant="plain"
          icon={RefreshCw}
          label={t('builder.paper.swap')}
          loading={actions.swappingId === question.id}
          disabled={actions.swappingId !== undefined}
          style={styles.swap}
          onPress={() => actions.swapQuestion(question.id)}
        />
        <IconButton
          icon={Trash}
          label={t('common.remove')}
          onPress={() => actions.removeQuestions([question.id])}
        />
      </Row>
    </Column>
  );
});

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

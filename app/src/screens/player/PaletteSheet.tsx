import { memo, useCallback, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { PersistentSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { getAdapters } from '../../services/adapters';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { useIsWideScreen } from '../../theme';
import { PaletteGrid } from './PaletteGrid';
import { PaletteLegend } from './PaletteLegend';
import type { PaperSection } from './paperSections';
import { getQuestionStatuses, type QuestionStatus } from './questionStatus';

interface PaletteProps {
  visible: boolean;
  section: PaperSection;
  questionIndex: number;
  onSelect: (questionIndex: number) => void;
  onSubmit: () => void;
  onLeave: () => void;
  onClose: () => void;
}

const Palette = memo(function PaletteContent({
  visible,
  section,
  questionIndex,
  statuses,
  onSelect,
  onSubmit,
  onLeave,
  onClose,
}: PaletteProps & { statuses: QuestionStatus[] }): ReactElement {
  const { t } = useTranslation();
  const hasKeyboard = useIsWideScreen() && getAdapters().subscribeToKeys !== undefined;
  const selectCell = useCallback(
    (index: number) => {
      onClose();
      onSelect(section.startIndex + index);
    },
    [onClose, onSelect, section],
  );
  const footer = (
    <Row>
      <Button label={t('player.leave.open')} variant="outline" onPress={onLeave} />
      <Button label={t('player.submit.confirm')} grow onPress={onSubmit} />
    </Row>
  );
  return (
    <PersistentSheet
      visible={visible}
      title={section.name}
      onClose={onClose}
      footer={footer}
      scroll={false}
    >
      <PaletteLegend statuses={statuses} />
      <PaletteGrid
        statuses={statuses}
        currentIndex={questionIndex - section.startIndex}
        isVisible={visible}
        onSelect={selectCell}
      />
      {hasKeyboard && (
        <Text variant="caption" color="textMuted">
          {t('player.palette.keys')}
        </Text>
      )}
    </PersistentSheet>
  );
});

/** Follows the attempt at low priority, so that keeping it current never delays a tap. */
export function PaletteSheet({
  attempt,
  section,
  questionIndex,
  ...props
}: PaletteProps & { attempt: LocalAttempt }): ReactElement {
  const statuses = useStore(
    attempt.store,
    useShallow(state => getQuestionStatuses(state.queue, section.questions)),
  );
  const deferredProps = {
    section: useDeferredValue(section),
    questionIndex: useDeferredValue(questionIndex),
    statuses: useDeferredValue(statuses),
  };
  return <Palette {...props} {...deferredProps} />;
}

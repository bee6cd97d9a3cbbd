import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Text } from '../../components/Text';
import { useHasKeyboard } from '../../hooks/useHasKeyboard';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { PaletteGrid } from './PaletteGrid';
import { PaletteLegend } from './PaletteLegend';
import type { PaperSection } from './paperSections';
import { getQuestionStatuses, type QuestionStatus } from './questionStatus';
import { useCurrentPosition } from './usePaperPosition';

interface PaletteBodyProps {
  section: PaperSection;
  questionIndex: number;
  statuses: QuestionStatus[];
  onSelect: (questionIndex: number) => void;
  onClose: () => void;
}

const PaletteBody = memo(function PaletteBodyContent({
  section,
  questionIndex,
  statuses,
  onSelect,
  onClose,
}: PaletteBodyProps): ReactElement {
  const { t } = useTranslation();
  const hasKeyboard = useHasKeyboard();
  const selectCell = useLatestCallback((index: number) => {
    onClose();
    onSelect(section.startIndex + index);
  });
  return (
    <>
      <PaletteLegend statuses={statuses} />
      <PaletteGrid
        statuses={statuses}
        currentIndex={questionIndex - section.startIndex}
        onSelect={selectCell}
      />
      {hasKeyboard && (
        <Text variant="caption" color="textMuted">
          {t('player.palette.keys')}
        </Text>
      )}
    </>
  );
});

interface DeferredPaletteBodyProps {
  visible: boolean;
  attempt: LocalAttempt;
  onClose: () => void;
}

/** While hidden it follows the attempt at low priority, so that it never delays a tap. */
export const DeferredPaletteBody = memo(function DeferredPaletteBodyContent({
  visible,
  attempt,
  onClose,
}: DeferredPaletteBodyProps): ReactElement {
  const { section, questionIndex, selectQuestion } = useCurrentPosition();
  const statuses = useStore(
    attempt.store,
    useShallow(state => getQuestionStatuses(state.queue, section.questions)),
  );
  const currentProps = useMemo(
    () => ({ section, questionIndex, statuses }),
    [section, questionIndex, statuses],
  );
  const deferredProps = useDeferredValue(currentProps);
  return (
    <PaletteBody
      {...(visible ? currentProps : deferredProps)}
      onSelect={selectQuestion}
      onClose={onClose}
    />
  );
});

import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { PersistentSheet } from '../../components/Sheet';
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

/** While hidden it follows the attempt at low priority, so that it never delays a tap. */
const DeferredPaletteBody = memo(function DeferredPaletteBodyContent({
  visible,
  attempt,
  onClose,
}: Pick<PaletteSheetProps, 'visible' | 'attempt' | 'onClose'>): ReactElement {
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

interface PaletteFooterProps {
  onSubmit: () => void;
  onLeave: () => void;
}

const PaletteFooter = memo(function PaletteFooterContent({
  onSubmit,
  onLeave,
}: PaletteFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Button label={t('player.leave.open')} variant="outline" onPress={onLeave} />
      <Button label={t('player.submit.confirm')} grow onPress={onSubmit} />
    </Row>
  );
});

interface PaletteSheetProps extends PaletteFooterProps {
  visible: boolean;
  title: string;
  attempt: LocalAttempt;
  onClose: () => void;
}

export const PaletteSheet = memo(function PaletteSheetContent({
  attempt,
  onSubmit,
  onLeave,
  ...sheetProps
}: PaletteSheetProps): ReactElement {
  return (
    <PersistentSheet
      {...sheetProps}
      footer={<PaletteFooter onSubmit={onSubmit} onLeave={onLeave} />}
      scroll={false}
    >
      <DeferredPaletteBody
        visible={sheetProps.visible}
        attempt={attempt}
        onClose={sheetProps.onClose}
      />
    </PersistentSheet>
  );
});

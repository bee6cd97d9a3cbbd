import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { PersistentSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { getAdapters } from '../../services/adapters';
import type { AnswerQueue } from '../../services/attemptSync/answerQueue';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { useIsWideScreen } from '../../theme';
import { PaletteGrid } from './PaletteGrid';
import { PaletteLegend } from './PaletteLegend';
import type { PaperSection } from './paperSections';
import { getQuestionStatuses } from './questionStatus';
import { useCurrentPosition } from './usePaperPosition';

interface PaletteBodyProps {
  section: PaperSection;
  questionIndex: number;
  queue: AnswerQueue;
  onSelect: (questionIndex: number) => void;
  onClose: () => void;
}

const PaletteBody = memo(function PaletteBodyContent({
  section,
  questionIndex,
  queue,
  onSelect,
  onClose,
}: PaletteBodyProps): ReactElement {
  const { t } = useTranslation();
  const hasKeyboard = useIsWideScreen() && getAdapters().subscribeToKeys !== undefined;
  const statuses = getQuestionStatuses(queue, section.questions);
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

/** Follows the attempt at low priority, so that keeping it current never delays a tap. */
const DeferredPaletteBody = memo(function DeferredPaletteBodyContent({
  attempt,
  onClose,
}: Pick<PaletteSheetProps, 'attempt' | 'onClose'>): ReactElement {
  const { section, questionIndex, selectQuestion } = useDeferredValue(useCurrentPosition());
  const queue = useDeferredValue(useStore(attempt.store, state => state.queue));
  return (
    <PaletteBody
      section={section}
      questionIndex={questionIndex}
      queue={queue}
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
      <DeferredPaletteBody attempt={attempt} onClose={sheetProps.onClose} />
    </PersistentSheet>
  );
});

import type { Paper } from '@ankpath/core/contract/attempts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Column } from '../../components/Layout';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import { useHasKeyboard } from '../../hooks/useHasKeyboard';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { PaletteSheet } from './PaletteSheet';
import { QuestionPage } from './QuestionPage';
import { SubmitSheet } from './SubmitSheet';
import { PaperPositionContext, usePaperPosition } from './usePaperPosition';
import { usePlayerSheet } from './usePlayerSheet';
import { useQuestionVisit } from './useQuestionVisit';

interface PaperPlayerProps {
  attempt: LocalAttempt;
  paper: Paper;
  /** Says which part of the paper is not on the phone yet. */
  downloadWarning: string | undefined;
}

export function PaperPlayer(props: PaperPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { attempt, paper } = props;
  const position = usePaperPosition(attempt, paper);
  const { section, question, selectAdjacentQuestion } = position;
  const { sheet, openPalette, openSubmit, openLeave, closeSheet, leaveTest } = usePlayerSheet();
  const hasKeyboard = useHasKeyboard();
  const isPaletteOpen = sheet === 'palette';
  useQuestionVisit(attempt, question.id);

  const keyActions: Record<string, () => void> = {
    arrowleft: () => selectAdjacentQuestion(-1),
    arrowright: () => selectAdjacentQuestion(1),
    delete: () => attempt.clearValue(question.id),
    escape: closeSheet,
    m: () => attempt.toggleMark(question.id),
    p: openPalette,
  };
  useHardwareKeys(key => {
    const runAction = keyActions[key.toLowerCase()];
    runAction?.();
    return runAction !== undefined;
  });

  return (
    <PaperPositionContext value={position}>
      {/* `inert` keeps the Tab key within the palette, at the cost of restyling the page. */}
      <Column grow aria-hidden={isPaletteOpen} inert={isPaletteOpen && hasKeyboard}>
        <QuestionPage
          {...props}
          onMove={selectAdjacentQuestion}
          onOpenPalette={openPalette}
          onSubmit={openSubmit}
        />
      </Column>
      <PaletteSheet
        visible={isPaletteOpen}
        title={section.name}
        attempt={attempt}
        onLeave={openLeave}
        onSubmit={openSubmit}
        onClose={closeSheet}
      />
      {sheet === 'submit' && <SubmitSheet attempt={attempt} paper={paper} onClose={closeSheet} />}
      <ConfirmDialog
        visible={sheet === 'leave'}
        title={t('player.leave.title')}
        message={t('player.leave.message')}
        confirmLabel={t('player.leave.confirm')}
        cancelLabel={t('player.leave.cancel')}
        onConfirm={leaveTest}
        onCancel={closeSheet}
      />
    </PaperPositionContext>
  );
}

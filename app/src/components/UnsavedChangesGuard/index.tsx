import type { ReactElement } from 'react';
import { useBlockedExit } from '../../hooks/useBlockedExit';
import { DiscardDialog } from './DiscardDialog';

/** Asks before the screen that holds it is closed while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const exit = useBlockedExit(hasChanges);
  return exit && <DiscardDialog onCancel={exit.cancelExit} onDiscard={exit.confirmExit} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useBlockedExit } from '../../hooks/useBlockedExit';

export function LeaveGuard(): ReactElement | null {
  const { t } = useTranslation();
  const exit = useBlockedExit(true);
  return (
    exit && (
      <ConfirmDialog
        visible
        title={t('player.leave.title')}
        message={t('player.leave.message')}
        confirmLabel={t('player.leave.confirm')}
        cancelLabel={t('player.leave.cancel')}
        onConfirm={exit.confirmExit}
        onCancel={exit.cancelExit}
      />
    )
  );
}

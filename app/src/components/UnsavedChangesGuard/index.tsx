import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreventUnload } from '../../hooks/usePreventUnload';
import { ConfirmDialog } from '../ConfirmDialog';

/** Asks before the screen that holds it is closed while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  usePreventUnload(hasChanges);

  return (
    blockedAction && (
      <ConfirmDialog
        visible
        destructive
        title={t('common.unsaved.title')}
        message={t('common.unsaved.message')}
        confirmLabel={t('common.unsaved.discard')}
        cancelLabel={t('common.unsaved.keepEditing')}
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}

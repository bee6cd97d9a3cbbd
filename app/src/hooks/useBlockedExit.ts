import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

interface BlockedExit {
  cancelExit(): void;
  confirmExit(): void;
}

/** Blocks closing the screen while `isGuarded`. Returns null until the user tries to close it. */
export function useBlockedExit(isGuarded: boolean): BlockedExit | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isGuarded, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && {
      cancelExit: () => setBlockedAction(null),
      confirmExit() {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
    }
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

type SheetName = 'palette' | 'submit' | 'leave';

interface PlayerSheet {
  sheet: SheetName | null;
  openPalette(): void;
  openSubmit(): void;
  openLeave(): void;
  closeSheet(): void;
  leaveTest(): void;
}

/** Tracks the open sheet, and guards Back: it closes that sheet, or else asks before leaving. */
export function usePlayerSheet(): PlayerSheet {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  usePreventRemove(!isLeaving, () => setSheet(sheet === null ? 'leave' : null));
  useEffect(() => {
    if (isLeaving) {
      navigation.goBack();
    }
  }, [isLeaving, navigation]);

  return {
    sheet,
    openPalette: useCallback(() => setSheet('palette'), []),
    openSubmit: useCallback(() => setSheet('submit'), []),
    openLeave: useCallback(() => setSheet('leave'), []),
    closeSheet: useCallback(() => setSheet(null), []),
    leaveTest() {
      setSheet(null);
      setIsLeaving(true);
    },
  };
}

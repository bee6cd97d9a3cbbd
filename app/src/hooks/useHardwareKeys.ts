import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { getAdapters } from '../services/adapters';

/**
 * Calls `onKey` with each `KeyboardEvent.key` while the screen is focused, no sheet is open and
 * no text field has focus. Escape passes an open sheet too.
 * `onKey` returns whether it handled the key.
 */
export function useHardwareKeys(onKey: (key: string) => boolean): void {
  const isFocused = useIsFocused();
  const handleKey = useEffectEvent(onKey);
  useEffect(
    () => (isFocused ? getAdapters().subscribeToKeys?.(key => handleKey(key)) : undefined),
    [isFocused],
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { getAdapters } from '../services/adapters';

/**
 * Calls `onKey` with each `KeyboardEvent.key` while the screen is focused, no sheet is open and
 * no text field has focus. Escape passes an open sheet too.
 * `onKey` returns whether it handled the key.
 */
export function useHardwareKeys(onKey: (key: string) => boolean): void {
  const isFocused = useIsFocused();
  const handleKey = useEffectEvent(onKey);
  // A passive effect runs after paint, and would miss a key pressed as the screen appears.
  useLayoutEffect(
    () => (isFocused ? getAdapters().subscribeToKeys?.(key => handleKey(key)) : undefined),
    [isFocused],
  );
}

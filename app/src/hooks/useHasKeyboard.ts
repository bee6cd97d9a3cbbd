import { getAdapters } from '../services/adapters';
import { useIsWideScreen } from '../theme';

/** No platform reports a keyboard, so a wide screen that reports key events stands for one. */
export function useHasKeyboard(): boolean {
  return useIsWideScreen() && getAdapters().subscribeToKeys !== undefined;
}

import { useEffect } from 'react';
import { getAdapters } from '../services/adapters';

/** While `isPrevented` is true, a browser asks before it closes or reloads the tab. */
export function usePreventUnload(isPrevented: boolean): void {
  useEffect(() => (isPrevented ? getAdapters().preventUnload?.() : undefined), [isPrevented]);
}

import { useEffect } from 'react';
import { getAdapters } from '../services/adapters';

/** Keeps the display on while the calling component is mounted. */
export function useKeepAwake(): void {
  useEffect(() => getAdapters().keepScreenAwake(), []);
}

import { create } from 'zustand';

interface ConnectionState {
  /** The latest evidence from NetInfo or from a request. For display, never to block a request. */
  isOnline: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ isOnline: true }));

/** Notifies subscribers only if `isOnline` differs from the current value. */
export function setOnline(isOnline: boolean): void {
  if (useConnectionStore.getState().isOnline !== isOnline) {
    useConnectionStore.setState({ isOnline });
  }
}

/** Returns the function that unsubscribes. */
export function subscribeToReconnect(onReconnect: () => void): () => void {
  return useConnectionStore.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) {
      onReconnect();
    }
  });
}

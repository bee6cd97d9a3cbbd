/** Resolves to undefined if the browser refuses, as it does in a hidden tab or on low battery. */
async function requestWakeLock(): Promise<WakeLockSentinel | undefined> {
  return navigator.wakeLock?.request().catch(() => undefined);
}

export function keepScreenAwake(): () => void {
  let wakeLock = requestWakeLock();
  // The browser releases the lock whenever the tab is hidden.
  const renewWakeLock = (): void => {
    wakeLock = requestWakeLock();
  };
  document.addEventListener('visibilitychange', renewWakeLock);
  return () => {
    document.removeEventListener('visibilitychange', renewWakeLock);
    void wakeLock.then(sentinel => sentinel?.release());
  };
}

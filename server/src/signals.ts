/** Stays subscribed, so a repeated signal (from the terminal and a parent) cannot cut a shutdown short. */
export function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

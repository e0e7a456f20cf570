/** Process signals. */

/**
 * Resolves on the first SIGINT or SIGTERM. The handlers stay installed because npm forwards a copy of
 * a signal that the terminal has already delivered, and that copy must not cut the shutdown short.
 */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

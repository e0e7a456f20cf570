/** Runs a background task repeatedly, without overlap, until stopped. */
import type { Logger } from './logger';

export interface Stoppable {
  stop(): Promise<void>;
}

/**
 * Runs `task` now and then `intervalMs` after each run ends. A failure is logged and the loop goes on.
 * `stop` aborts the signal and waits for the current run.
 */
export function startLoop(
  name: string,
  intervalMs: number,
  logger: Logger,
  task: (signal: AbortSignal) => Promise<void>,
): Stoppable {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void>;

  function runTask(): void {
    currentRun = task(controller.signal)
      .catch((err: unknown) => logger.error({ err }, `${name} failed`))
      .then(() => {
        if (!controller.signal.aborted) timer = setTimeout(runTask, intervalMs);
      });
  }
  runTask();

  return {
    async stop() {
      controller.abort();
      clearTimeout(timer);
      await currentRun;
    },
  };
}

/** Decides when each queue of the outbox is sent: a few at a time, with backoff after a failure. */
import { ApiError, ConnectionError } from '@planeside/domain/errors';
import { createStore } from 'zustand/vanilla';
import type { RecordStore } from '../recordStore';
import { addRefusal, findSendable, type Operation } from './operations';
import { LATE_ARRIVAL_WINDOW_MS, sendOperation, type SenderContext } from './sender';

export interface DispatcherContext extends SenderContext {
  queues: RecordStore<Operation[]>;
  /** Aborted when the account closes. Operations stay stored and are sent again later. */
  signal: AbortSignal;
  onError: (operation: string, error: unknown) => void;
}

/** Times are from `performance.now()`, so a change of the device's clock does not move them. */
interface Backoff {
  failureCount: number;
  retryAt: number;
  /** From `Retry-After`. Unlike `retryAt`, it also holds when the user asks to send now. */
  notBefore: number;
}

const MAX_CONCURRENT_SENDS = 5;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && [404, 409, 413, 422].includes(error.status);
}

function getNextBackoff(previous: Backoff | undefined, error: unknown, now: number): Backoff {
  const failureCount = previous?.failureCount ?? 0;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const retryAfterSeconds =
    error instanceof ApiError || error instanceof ConnectionError ? error.retryAfterSeconds : 0;
  return {
    failureCount: failureCount + 1,
    // Jitter spreads out the retries of many devices after an outage.
    retryAt: now + delayMs * (0.75 + Math.random() / 4),
    notBefore: now + (retryAfterSeconds ?? 0) * 1000,
  };
}

export function updateQueue(
  queues: RecordStore<Operation[]>,
  queueId: string,
  getNextQueue: (queue: Operation[]) => Operation[],
): Promise<void> {
  return queues.update([queueId], (queue = []) => {
    const nextQueue = getNextQueue(queue);
    return nextQueue.length > 0 ? nextQueue : undefined;
  });
}

export function createDispatcher(context: DispatcherContext) {
  const { queues, signal, getNow } = context;
  const sendingIds = createStore<readonly string[]>(() => []);
  const backoffById = new Map<string, Backoff>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  /**
   * Operations are compared by identity. One that the user replaced while it was in flight is no longer
   * in its queue, so its outcome changes nothing and the replacement is sent next.
   */
  async function sendAndSettle(queueId: string, operation: Operation): Promise<void> {
    let getNextQueue: (queue: Operation[]) => Operation[];
    try {
      const followUps = await sendOperation(context, operation);
      getNextQueue = (queue) =>
        operation.kind === 'cancel'
          ? []
          : queue.flatMap((entry) => (entry === operation ? followUps : [entry]));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      getNextQueue = (queue) => addRefusal(queue, operation, error.toBody());
    }
    if (!signal.aborted) await updateQueue(queues, queueId, getNextQueue);
  }

  async function runAttempt(queueId: string, operation: Operation): Promise<void> {
    sendingIds.setState((ids) => [...ids, queueId], true);
    try {
      await sendAndSettle(queueId, operation);
      backoffById.delete(queueId);
    } catch (error) {
      backoffById.set(queueId, getNextBackoff(backoffById.get(queueId), error, performance.now()));
      context.onError(`send ${operation.kind}`, error);
    }
    sendingIds.setState((ids) => ids.filter((id) => id !== queueId), true);
    dispatchDueQueues();
  }

  function getRemainingDelayMs(queueId: string, operation: Operation): number {
    const { retryAt = 0, notBefore = 0 } = backoffById.get(queueId) ?? {};
    const isAwaitingLateArrival =
      operation.kind === 'withdraw' && operation.isAbsentFromServer && !context.trips.get(queueId);
    const recheckDelayMs = isAwaitingLateArrival ? operation.queuedAt + LATE_ARRIVAL_WINDOW_MS - getNow() : 0;
    return Math.max(retryAt - performance.now(), notBefore - performance.now(), recheckDelayMs);
  }

  function dispatchDueQueues(): void {
    clearTimeout(timer);
    if (signal.aborted) return;

    // Queues that have failed least go first, so stuck ones cannot take every slot.
    const getFailureCount = (queueId: string) => backoffById.get(queueId)?.failureCount ?? 0;
    const entries = [...queues.state.getState()].sort(
      ([left], [right]) => getFailureCount(left) - getFailureCount(right),
    );

    const delaysMs: number[] = [];
    for (const [queueId, queue] of entries) {
      const operation = findSendable(queue);
      if (!operation || sendingIds.getState().includes(queueId)) continue;
      const delayMs = getRemainingDelayMs(queueId, operation);
      if (delayMs > 0) delaysMs.push(delayMs);
      else if (sendingIds.getState().length < MAX_CONCURRENT_SENDS) void runAttempt(queueId, operation);
    }
    if (delaysMs.length > 0) timer = setTimeout(dispatchDueQueues, Math.min(...delaysMs, MAX_RETRY_DELAY_MS));
  }

  /** Skips the backoff of one queue, or of all. */
  function sendNow(queueId?: string): void {
    for (const [id, backoff] of backoffById) {
      if (queueId === undefined || id === queueId) backoff.retryAt = 0;
    }
    dispatchDueQueues();
  }

  return { sendingIds, sendNow };
}

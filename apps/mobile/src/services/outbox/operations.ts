/**
 * The operations that wait in the outbox, and the pure rules for changing a queue of them. Each trip
 * and each favorite has a queue of its own, stored as one record.
 */
import type { ErrorBody } from '@planeside/domain/errors';
import type { RequestContent } from '@planeside/domain/prearrival';
import type { Profile } from '@planeside/domain/profile';
import { applyChanges, toRequestChanges, type FieldChange } from '@planeside/domain/requestChanges';

export type QueuedRequest = RequestContent & { id: string; stationId: string };

interface Refusable {
  /** The server's definite refusal. The operation is kept, unsent, until the user deals with it. */
  refusal?: ErrorBody;
}

export interface SubmitOperation extends Refusable {
  kind: 'submit';
  request: QueuedRequest;
  queuedAt: number;
}

export interface AmendOperation extends Refusable {
  kind: 'amend';
  tripId: string;
  changeId: string;
  /** Each `from` is the value that the user saw; another value on the server is a conflict. */
  changes: FieldChange[];
}

interface CancelOperation extends Refusable {
  kind: 'cancel';
  tripId: string;
}

/** Cancels a discarded request in case an earlier attempt to send it reached the server. */
export interface WithdrawOperation extends Refusable {
  kind: 'withdraw';
  request: QueuedRequest;
  queuedAt: number;
  /** Whether the server has said that it does not hold the request. */
  isAbsentFromServer: boolean;
}

export interface FavoriteOperation extends Refusable {
  kind: 'favorite';
  stationId: string;
  isFavorite: boolean;
}

interface MarkReadOperation extends Refusable {
  kind: 'markRead';
  messageIds: string[];
}

export interface CompleteProfileOperation extends Refusable, Pick<Profile, 'fullName' | 'phone' | 'company'> {
  kind: 'completeProfile';
}

export type Operation =
  | SubmitOperation
  | AmendOperation
  | CancelOperation
  | WithdrawOperation
  | FavoriteOperation
  | MarkReadOperation
  | CompleteProfileOperation;

/** Operations go in order, except that a cancellation does not wait behind a refused amendment. */
export function findSendable(queue: Operation[]): Operation | undefined {
  if (!queue[0]?.refusal) return queue[0];
  return queue.find((operation) => operation.kind === 'cancel' && !operation.refusal);
}

/** Combines consecutive changes into one per field, from its first value to its last. */
export function combineChanges(changes: FieldChange[]): FieldChange[] {
  const changeByField = new Map<string, FieldChange>();
  for (const change of changes) {
    changeByField.set(change.field, { ...(changeByField.get(change.field) ?? change), to: change.to });
  }
  return [...changeByField.values()];
}

export function listQueuedChanges(queue: Operation[]): FieldChange[] {
  return combineChanges(queue.flatMap((operation) => (operation.kind === 'amend' ? operation.changes : [])));
}

export function addAmendment(queue: Operation[], amendment: AmendOperation): Operation[] {
  const [head] = queue;
  if (head?.kind === 'submit') {
    // If an earlier attempt reached the server, the sender turns the difference into an amendment.
    const request = applyChanges(head.request, toRequestChanges(amendment.changes));
    return [{ kind: 'submit', request, queuedAt: head.queuedAt }];
  }
  // No amendment behind a refusal has been sent, so they can all be replaced.
  if (head?.refusal) return [{ ...amendment, changes: listQueuedChanges([...queue, amendment]) }];
  return [...queue, amendment];
}

export function addCancellation(queue: Operation[], tripId: string, now: number): Operation[] {
  const [head] = queue;
  if (head?.kind === 'submit') {
    return [
      {
        kind: 'withdraw',
        request: head.request,
        queuedAt: now,
        isAbsentFromServer: head.refusal !== undefined,
      },
    ];
  }
  if (head?.kind === 'withdraw' && !head.refusal) return queue;
  return [...queue.filter((operation) => operation.kind === 'amend'), { kind: 'cancel', tripId }];
}

/** Marks `refused`, unless a later amendment may already correct it: then the two are sent as one. */
export function addRefusal(queue: Operation[], refused: Operation, refusal: ErrorBody): Operation[] {
  const [head, next, ...rest] = queue;
  if (head === refused && head.kind === 'amend' && next?.kind === 'amend') {
    return [{ ...next, changes: listQueuedChanges([head, next]) }, ...rest];
  }
  return queue.map((operation) => (operation === refused ? { ...operation, refusal } : operation));
}

/** A refused amendment ahead of a refused cancellation stays, since its refusal has not been shown yet. */
export function removeLastRefusal(queue: Operation[]): Operation[] {
  const lastRefused = queue.filter((operation) => operation.refusal && operation.kind !== 'submit').at(-1);
  return queue.filter((operation) => operation !== lastRefused);
}

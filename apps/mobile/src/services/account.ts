/** Everything that belongs to one signed-in user on this device. */
import type { PlanesideApi } from '@planeside/domain/api';
import type { InboxPage } from '@planeside/domain/notification';
import type { Trip } from '@planeside/domain/trip';
import type { Platform } from '../platform/platform';
import { loadDiagramCache } from './diagrams/diagramCache';
import { reportFailure, runInBackground } from './errorReporting';
import { applyFavoriteChange, FAVORITES_KEY } from './favorites';
import { INBOX_KEY, markRead } from './inbox';
import { deleteUserRecords, migrateLocalDatabase, openRecordTable } from './localDatabase';
import type { FavoriteOperation, MarkReadOperation, Operation } from './outbox/operations';
import { createOutbox } from './outbox/outbox';
import { loadRecordStore } from './recordStore';
import { loadResponseCache } from './responseCache';
import { pruneOldTrips } from './tripReplica';

interface AccountOptions {
  platform: Pick<Platform, 'openDatabase' | 'fileStorage' | 'crashReporter' | 'generateId'>;
  userId: string;
  token: string;
  /** A client bound to `token`. */
  api: PlanesideApi;
  getNow: () => number;
}

export type Account = Awaited<ReturnType<typeof openAccount>>;

export async function openAccount({ platform, userId, token, api, getNow }: AccountOptions) {
  const database = await platform.openDatabase();
  await migrateLocalDatabase(database);

  const controller = new AbortController();
  const { signal } = controller;
  const onError = (operation: string, error: unknown) => reportFailure(platform, operation, error);

  const [cache, diagrams, trips, queues] = await Promise.all([
    loadResponseCache({ table: openRecordTable(database, 'cache', userId), signal, onError }),
    loadDiagramCache({
      table: openRecordTable(database, 'diagrams', userId),
      files: platform.fileStorage,
      api,
      signal,
      getNow,
      onError,
    }),
    loadRecordStore<Trip>(openRecordTable(database, 'trips', userId), signal),
    loadRecordStore<Operation[]>(openRecordTable(database, 'outbox', userId)),
  ]);

  function onAccepted(operation: FavoriteOperation | MarkReadOperation): Promise<void> {
    return operation.kind === 'favorite'
      ? cache.updateData<string[]>(FAVORITES_KEY, (stationIds) => applyFavoriteChange(stationIds, operation))
      : cache.updateData<InboxPage>(INBOX_KEY, (inbox) => markRead(inbox, operation.messageIds));
  }
  const generateId = () => platform.generateId();
  const outbox = createOutbox({ api, trips, queues, signal, getNow, generateId, onAccepted, onError });
  outbox.sendNow();
  runInBackground(
    platform,
    'prune trips',
    pruneOldTrips(trips, getNow(), (tripId) => queues.get(tripId) !== undefined),
  );

  return {
    userId,
    token,
    api,
    cache,
    diagrams,
    trips,
    outbox,
    /** Aborted by `close`. */
    signal,
    /** Stops sending and storing responses. */
    close: () => controller.abort(),
    /** Deletes what can be fetched again, and keeps drafts and the outbox. */
    async clearCachedData() {
      await Promise.all([
        diagrams.store.deleteAll(),
        deleteUserRecords(database, userId, ['cache', 'trips']),
      ]);
    },
    async clearAllData() {
      await Promise.all([diagrams.store.deleteAll(), deleteUserRecords(database, userId)]);
    },
  };
}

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
import type { Operation } from './outbox/operations';
import { createOutbox } from './outbox/outbox';
import { loadRecordStore } from './recordStore';
import type { Draft } from './requestForm/formValues';
import { loadResponseCache } from './responseCache';
import { pruneOldTrips } from './tripReplica';

export const PROFILE_KEY = 'profile';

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

  const tripTable = openRecordTable(database, 'trips', userId);
  const [cache, diagrams, trips, queues, drafts] = await Promise.all([
    loadResponseCache({ table: openRecordTable(database, 'cache', userId), signal, onError }),
    loadDiagramCache({
      table: openRecordTable(database, 'diagrams', userId),
      files: platform.fileStorage,
      api,
      signal,
      getNow,
      onError,
    }),
    loadRecordStore<Trip>(tripTable, signal),
    loadRecordStore<Operation[]>(openRecordTable(database, 'outbox', userId)),
    loadRecordStore<Draft>(openRecordTable(database, 'drafts', userId)),
  ]);

  async function onAccepted(operation: Operation): Promise<void> {
    if (operation.kind === 'favorite') {
      await cache.updateData<string[]>(FAVORITES_KEY, (stationIds) =>
        applyFavoriteChange(stationIds, operation),
      );
    } else if (operation.kind === 'markRead') {
      await cache.updateData<InboxPage>(INBOX_KEY, (inbox) => markRead(inbox, operation.messageIds));
      void cache.queryClient.invalidateQueries({ queryKey: [INBOX_KEY] });
    } else if (operation.kind === 'completeProfile') {
      await cache.queryClient.invalidateQueries({ queryKey: [PROFILE_KEY] });
    }
  }

  /** A queued amendment or cancellation cannot be shown without its trip. */
  async function deleteTripsWithoutQueue(): Promise<void> {
    const tripIds = (await tripTable.readAll()).map(({ key }) => key);
    await tripTable.remove(tripIds.filter((tripId) => !queues.get(tripId)));
  }

  const generateId = () => platform.generateId();
  const outbox = createOutbox({ api, trips, queues, signal, getNow, generateId, onAccepted, onError });
  outbox.sendNow();
  // The app may have been killed between queuing a request and deleting its draft.
  const filedDraftIds = [...drafts.state.getState().keys()].filter(outbox.isFiled);
  runInBackground(
    platform,
    'delete filed drafts',
    drafts.update(filedDraftIds, () => undefined),
  );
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
    drafts,
    /** Aborted by `close`. */
    signal,
    /** Stops sending and storing responses. */
    close: () => controller.abort(),
    /** Deletes what can be fetched again, and keeps drafts, the outbox and the trips that it refers to. */
    async clearCachedData() {
      await Promise.all([
        diagrams.store.deleteAll(),
        deleteUserRecords(database, userId, ['cache']),
        deleteTripsWithoutQueue(),
      ]);
    },
    async clearAllData() {
      await Promise.all([diagrams.store.deleteAll(), deleteUserRecords(database, userId)]);
    },
  };
}

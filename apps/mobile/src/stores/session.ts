/** Who is signed in, and how a session starts, is restored and ends. */
import type { SessionGrant } from '@planeside/domain/account';
import type { PlanesideApi } from '@planeside/domain/api';
import { create } from 'zustand';
import type { Platform } from '../platform/platform';
import { openAccount, type Account } from '../services/account';
import { runInBackground } from '../services/errorReporting';
import { getServerNow, recordServerAnswer, setOnline } from './connection';
import { usePreferenceStore } from './preferences';

const SESSION_KEY = 'session';

interface StoredSession {
  token: string;
  userId: string;
}

interface SessionState {
  account: Account | null;
  /** Whether the last session was ended by the server rather than by the user. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ account: null, hasExpired: false }));

/** Without `token`, the client can call only the routes that lead to a session. */
export function connectApi(platform: Platform, token?: string): PlanesideApi {
  return platform.createApi({
    token,
    onReachable: recordServerAnswer,
    onUnreachable: () => setOnline(false),
    onUnauthorized() {
      // A late 401 for an earlier token must not end the current session.
      if (token === undefined || useSessionStore.getState().account?.token !== token) return;
      runInBackground(platform, 'end expired session', endSession(platform, { hasExpired: true }));
    },
  });
}

async function activateSession(platform: Platform, { token, userId }: StoredSession): Promise<void> {
  const account = await openAccount({
    platform,
    userId,
    token,
    api: connectApi(platform, token),
    getNow: getServerNow,
  });
  useSessionStore.getState().account?.close();
  useSessionStore.setState({ account, hasExpired: false });
}

/** Clears the user's cached data and reminders. Drafts and the outbox wait for the same user's return. */
async function endSession(platform: Platform, { hasExpired }: { hasExpired: boolean }): Promise<void> {
  const { account } = useSessionStore.getState();
  if (!account) return;
  account.close();
  useSessionStore.setState({ account: null, hasExpired });
  await Promise.all([
    platform.secureStorage.removeItem(SESSION_KEY),
    account.clearCachedData(),
    platform.notifications.setReminders([]),
    platform.notifications.dismissAll(),
  ]);
}

export async function restoreSession(platform: Platform): Promise<void> {
  const json = await platform.secureStorage.getItem(SESSION_KEY);
  if (json) await activateSession(platform, JSON.parse(json) as StoredSession);
}

export async function startSession(platform: Platform, { token, user }: SessionGrant): Promise<void> {
  const session: StoredSession = { token, userId: user.id };
  if (usePreferenceStore.getState().rememberMe) {
    await platform.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  }
  await activateSession(platform, session);
}

export async function signOut(platform: Platform, account: Account): Promise<void> {
  await endSession(platform, { hasExpired: false });
  await account.api.signOut();
}

/** Who is signed in, and how a session starts, is restored and ends. */
import type { SessionGrant } from '@planeside/domain/account';
import type { PlanesideApi } from '@planeside/domain/api';
import { ConnectionError } from '@planeside/domain/errors';
import { create } from 'zustand';
import { i18n } from '../locales/i18n';
import type { Platform } from '../platform/platform';
import { openAccount, type Account } from '../services/account';
import { reportFailure, runInBackground } from '../services/errorReporting';
import { readStoredSession, storeSession, type StoredSession } from '../services/sessionStorage';
import { getServerNow, recordServerAnswer, setOnline } from './connection';
import { saveBiometricChoice, savePreferences, usePreferenceStore } from './preferences';
import { queueRevocation, revokeStoredSession } from './revocations';
import { dismissToast, showToast } from './toasts';

/** Why Sign in asks for a password. */
export type SignInNotice = 'expired' | 'deleted' | 'unreadable' | 'failed' | 'lockedOut' | 'unavailable';

interface SessionState {
  account: Account | null;
  /** Whether `account` was opened with a password rather than restored. */
  isPasswordSignIn: boolean;
  /** Whether a remembered session waits for the biometric prompt. */
  isLocked: boolean;
  failedUnlockCount: number;
  /** Whether a request to delete the account got no answer. */
  isDeletionUnconfirmed: boolean;
  notice: SignInNotice | null;
}

const SIGNED_OUT: SessionState = {
  account: null,
  isPasswordSignIn: false,
  isLocked: false,
  failedUnlockCount: 0,
  isDeletionUnconfirmed: false,
  notice: null,
};

export const useSessionStore = create(() => SIGNED_OUT);

async function clearNotifications({ notifications }: Platform): Promise<void> {
  await Promise.all([notifications.setReminders([]), notifications.dismissAll()]);
}

/** Clears the user's cached data and reminders. Drafts and the outbox wait for the same user's return. */
async function endSession(platform: Platform, account: Account, notice: SignInNotice | null): Promise<void> {
  account.close();
  useSessionStore.setState({ ...SIGNED_OUT, notice });
  dismissToast();
  await Promise.all([
    savePreferences(platform, { sessionUserId: null }),
    revokeStoredSession(platform),
    account.clearCachedData(),
    clearNotifications(platform),
  ]);
}

/** `account` may be closed already, and another user signed in, by the time the deletion is confirmed. */
async function removeDeletedAccount(platform: Platform, account: Account): Promise<void> {
  const currentAccount = useSessionStore.getState().account ?? account;
  await Promise.all([
    currentAccount === account && endSession(platform, account, 'deleted'),
    account.clearAllData(),
    saveBiometricChoice(platform, account.userId, undefined),
  ]);
}

/** Without `token`, the client can call only the routes that lead to a session. */
export function connectApi(platform: Platform, token?: string): PlanesideApi {
  return platform.createApi({
    token,
    onReachable: recordServerAnswer,
    onUnreachable: () => setOnline(false),
    onUnauthorized() {
      const { account, isDeletionUnconfirmed } = useSessionStore.getState();
      // A late 401 for an earlier token must not end the current session.
      if (!account || account.token !== token) return;
      const cleanUp = isDeletionUnconfirmed
        ? removeDeletedAccount(platform, account)
        : endSession(platform, account, 'expired');
      runInBackground(platform, 'end rejected session', cleanUp);
    },
  });
}

async function activateSession(
  platform: Platform,
  { token, userId }: StoredSession,
  { isPasswordSignIn }: { isPasswordSignIn: boolean },
): Promise<void> {
  const api = connectApi(platform, token);
  const account = await openAccount({ platform, userId, token, api, getNow: getServerNow });
  useSessionStore.getState().account?.close();
  useSessionStore.setState({ ...SIGNED_OUT, account, isPasswordSignIn });
}

/** Resolves to whether a session was opened. A secure store that throws leads to the password. */
export async function openStoredSession(platform: Platform): Promise<boolean> {
  try {
    const session = await readStoredSession(platform);
    if (session?.userId !== usePreferenceStore.getState().sessionUserId) return false;
    await activateSession(platform, session, { isPasswordSignIn: false });
    return true;
  } catch (error) {
    reportFailure(platform, 'open stored session', error);
    useSessionStore.setState({ ...SIGNED_OUT, notice: 'unreadable' });
    return false;
  }
}

/** A session behind the biometric prompt is only marked as locked; its token is not read. */
export async function restoreSession(platform: Platform): Promise<void> {
  // Android mounts the app again, with the stores intact, when it recreates the activity.
  if (useSessionStore.getState().account) return;
  const { rememberMe, sessionUserId, biometricChoices } = usePreferenceStore.getState();
  // The iOS keychain outlives an uninstall and the preferences do not, so this covers an earlier install too.
  if (!rememberMe || sessionUserId === null) {
    runInBackground(platform, 'discard stored session', revokeStoredSession(platform));
  } else if (biometricChoices[sessionUserId]) {
    useSessionStore.setState({ isLocked: true });
  } else {
    await openStoredSession(platform);
  }
}

/** Starts the session of a password sign-in. When the device cannot store it, it lasts until the app closes. */
export async function startSession(platform: Platform, { token, user }: SessionGrant): Promise<void> {
  const session: StoredSession = { token, userId: user.id };
  const { rememberMe, sessionUserId } = usePreferenceStore.getState();

  // The previous session may have been left locked, or ended by closing the app.
  runInBackground(platform, 'discard stored session', revokeStoredSession(platform));
  if (sessionUserId !== null && sessionUserId !== user.id) {
    runInBackground(platform, 'clear notifications', clearNotifications(platform));
  }

  try {
    await savePreferences(platform, { sessionUserId: user.id });
    if (rememberMe) await storeSession(platform, session);
  } catch (error) {
    reportFailure(platform, 'store session', error);
    showToast(i18n.t('account.notRemembered'));
  }
  await activateSession(platform, session, { isPasswordSignIn: true });
}

/** Works offline: the token is revoked once the server can be reached. */
export async function signOut(platform: Platform, account: Account): Promise<void> {
  queueRevocation(account.token);
  await endSession(platform, account, null);
}

/** After a `ConnectionError`, a 401 counts as confirmation until `abandonDeletion` is called. */
export async function deleteAccount(platform: Platform, account: Account): Promise<void> {
  try {
    await account.api.deleteAccount();
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    // A 401 on another request may have closed the account already, which confirms the deletion.
    if (!account.signal.aborted) {
      useSessionStore.setState({ isDeletionUnconfirmed: true });
      throw error;
    }
  }
  await removeDeletedAccount(platform, account);
}

export function abandonDeletion(): void {
  useSessionStore.setState({ isDeletionUnconfirmed: false });
}

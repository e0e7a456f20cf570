/** Tokens that this device has given up, kept until the server confirms that they are revoked. */
import { hasErrorCode } from '@planeside/domain/errors';
import { create } from 'zustand';
import type { Platform } from '../platform/platform';
import {
  readStoredRevocations,
  removeStoredRevocation,
  removeStoredSession,
} from '../services/sessionStorage';
import { recordServerAnswer, setOnline } from './connection';

export const useRevocationStore = create<{ tokens: string[] }>(() => ({ tokens: [] }));

/** Queues in memory only, so a token that was never remembered stays off the disk. */
export function queueRevocation(token: string): void {
  useRevocationStore.setState(({ tokens }) => ({
    tokens: tokens.includes(token) ? tokens : [...tokens, token],
  }));
}

export async function loadRevocations(platform: Platform): Promise<void> {
  for (const token of await readStoredRevocations(platform)) queueRevocation(token);
}

export async function revokeStoredSession(platform: Platform): Promise<void> {
  const token = await removeStoredSession(platform);
  if (token) queueRevocation(token);
}

export async function sendRevocation(platform: Platform, token: string): Promise<void> {
  const api = platform.createApi({
    token,
    onReachable: recordServerAnswer,
    onUnreachable: () => setOnline(false),
  });
  try {
    await api.signOut();
  } catch (error) {
    const isAlreadyRevoked = hasErrorCode(error, 'unauthorized');
    if (!isAlreadyRevoked) throw error;
  }
  useRevocationStore.setState(({ tokens }) => ({ tokens: tokens.filter((other) => other !== token) }));
  await removeStoredRevocation(platform, token);
}

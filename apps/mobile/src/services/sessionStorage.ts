/** The secure store's two entries: the remembered session, and tokens that await revocation. */
import type { Platform } from '../platform/platform';
import { createSerialQueue } from '../utils/serialQueue';

const SESSION_KEY = 'session';
const REVOCATIONS_KEY = 'revocations';

export interface StoredSession {
  token: string;
  userId: string;
}

// Keeps a sign-out's writes from interleaving with those of the next sign-in.
const runSerially = createSerialQueue();

async function readEntry<Value>({ secureStorage }: Platform, key: string): Promise<Value | null> {
  return JSON.parse((await secureStorage.getItem(key)) ?? 'null') as Value | null;
}

async function updateRevocations(
  platform: Platform,
  getNextTokens: (tokens: string[]) => string[],
): Promise<void> {
  const tokens = getNextTokens((await readEntry<string[]>(platform, REVOCATIONS_KEY)) ?? []);
  if (tokens.length > 0) await platform.secureStorage.setItem(REVOCATIONS_KEY, JSON.stringify(tokens));
  else await platform.secureStorage.removeItem(REVOCATIONS_KEY);
}

export function readStoredSession(platform: Platform): Promise<StoredSession | null> {
  return runSerially(() => readEntry<StoredSession>(platform, SESSION_KEY));
}

export function storeSession({ secureStorage }: Platform, { token, userId }: StoredSession): Promise<void> {
  return runSerially(() => secureStorage.setItem(SESSION_KEY, JSON.stringify({ token, userId })));
}

/** Removes the stored session, also an unreadable one. Resolves to its token, now stored for revocation. */
export function removeStoredSession(platform: Platform): Promise<string | undefined> {
  return runSerially(async () => {
    try {
      const token = (await readEntry<StoredSession>(platform, SESSION_KEY))?.token;
      if (token) await updateRevocations(platform, (tokens) => [...tokens, token]);
      return token;
    } finally {
      await platform.secureStorage.removeItem(SESSION_KEY);
    }
  });
}

export async function readStoredRevocations(platform: Platform): Promise<string[]> {
  return (await runSerially(() => readEntry<string[]>(platform, REVOCATIONS_KEY))) ?? [];
}

export function removeStoredRevocation(platform: Platform, token: string): Promise<void> {
  return runSerially(() =>
    updateRevocations(platform, (tokens) => tokens.filter((other) => other !== token)),
  );
}

/** The signed-in user's profile. */
import type { Profile, ProfileUpdate } from '@planeside/domain/profile';
import { SECOND_MS } from '@planeside/domain/time';
import { useAccount } from './useAccount';
import { useResource } from './useResource';

const PROFILE_KEY = 'profile';

export function useProfile() {
  const { api, cache } = useAccount();
  const profile = useResource({
    key: PROFILE_KEY,
    lifetimeMs: 30 * SECOND_MS,
    fetch: () => api.fetchProfile(),
  });

  /** Needs a connection. Rejects with `version_conflict` when `update.version` is out of date. */
  async function saveProfile(update: ProfileUpdate): Promise<void> {
    const savedProfile = await api.saveProfile(update);
    await cache.updateData<Profile>(PROFILE_KEY, () => savedProfile);
  }
  return { ...profile, saveProfile };
}

/** The signed-in user's profile. */
import { hasErrorCode } from '@planeside/domain/errors';
import type { Profile, ProfileUpdate } from '@planeside/domain/profile';
import { SECOND_MS } from '@planeside/domain/time';
import {
  mergeProfileEdit,
  type EditConflict,
  type ProfileEdit,
  type SectionValues,
} from '../services/profileEdits';
import { PROFILE_KEY } from '../services/account';
import { useAccount } from './useAccount';
import { useResource } from './useResource';

export function useProfile() {
  const { api, cache } = useAccount();
  const profile = useResource({
    key: PROFILE_KEY,
    lifetimeMs: 30 * SECOND_MS,
    fetch: () => api.fetchProfile(),
  });

  async function storeProfile(newProfile: Profile): Promise<Profile> {
    await cache.updateData<Profile>(PROFILE_KEY, () => newProfile);
    return newProfile;
  }

  /** Needs a connection. Rejects with `version_conflict` when `update.version` is out of date. */
  async function saveProfile(update: ProfileUpdate): Promise<void> {
    await storeProfile(await api.saveProfile(update));
  }

  /** Saves `edit` on top of the newest profile, or resolves to the conflict that prevents it. */
  async function saveEdit<Values extends SectionValues>(
    edit: ProfileEdit<Values>,
  ): Promise<EditConflict<Values> | null> {
    async function mergeAndSave(currentProfile: Profile) {
      const result = mergeProfileEdit(currentProfile, edit);
      if ('conflict' in result) return result.conflict;
      await saveProfile(result.update);
      return null;
    }

    try {
      return await mergeAndSave(profile.data ?? (await api.fetchProfile()));
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) throw error;
      return mergeAndSave(await storeProfile(await api.fetchProfile()));
    }
  }

  async function verifyEmail(code: string): Promise<void> {
    await storeProfile(await api.verifyEmail(code));
  }

  return { ...profile, saveProfile, saveEdit, verifyEmail };
}

/** How an update changes a profile. */
import { ApiError } from './errors';
import type { Profile, ProfileUpdate } from './profile';

/** Gives a new id to each entry whose id is missing or repeats an earlier one. */
function assignIds<Entry extends { id?: string }>(entries: Entry[], generateId: () => string) {
  return entries.map((entry, index) => {
    const isFirstUse = entries.findIndex(({ id }) => id === entry.id) === index;
    return { ...entry, id: entry.id !== undefined && isFirstUse ? entry.id : generateId() };
  });
}

/** Throws `version_conflict` when `update` was made from an older version of `profile`. */
export function applyProfileUpdate(
  profile: Profile,
  update: ProfileUpdate,
  generateId: () => string,
): Profile {
  if (update.version !== profile.version) {
    throw new ApiError('version_conflict', 'Your profile was changed on another device.');
  }
  const aircraft = assignIds(update.aircraft ?? profile.aircraft, generateId);
  const defaultAircraft = aircraft.find((entry) => entry.isDefault) ?? aircraft[0];
  return {
    ...profile,
    ...update,
    aircraft: aircraft.map((entry) => ({ ...entry, isDefault: entry === defaultAircraft })),
    loyaltyPrograms: assignIds(update.loyaltyPrograms ?? profile.loyaltyPrograms, generateId),
    version: profile.version + 1,
  };
}

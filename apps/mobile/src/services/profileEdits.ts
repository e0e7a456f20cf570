/** Merges an edit of one part of the profile with what another device saved in the meantime. */
import type { Aircraft, LoyaltyProgram, Profile, ProfileUpdate } from '@planeside/domain/profile';

export type SectionValues = Record<string, string | boolean | null>;

/** The part of the profile that one form edits. `undefined` stands for a list entry that does not exist. */
export interface ProfileSection<Values extends SectionValues> {
  readValues(profile: Profile): Values | undefined;
  buildChanges(profile: Profile, values: Values | undefined): Omit<ProfileUpdate, 'version'>;
}

export interface ProfileEdit<Values extends SectionValues> {
  section: ProfileSection<Values>;
  /** The saved values that the user has seen. */
  base: Values | undefined;
  edited: Values | undefined;
}

export interface EditConflict<Values> {
  /** The other device's values that the edit would overwrite; `undefined` when it removed the entry. */
  remoteValues: Partial<Values> | undefined;
  /** The `base` with which the same edit goes through. */
  nextBase: Values | undefined;
}

type ContactDetails = Pick<Profile, 'fullName' | 'phone' | 'company' | 'preferenceNotes'>;

export const CONTACT_SECTION: ProfileSection<ContactDetails> = {
  readValues: ({ fullName, phone, company, preferenceNotes }) => ({
    fullName,
    phone,
    company,
    preferenceNotes,
  }),
  buildChanges: (_profile, values) => ({ ...values }),
};

function readEntry<Entry extends { id: string }>(
  entries: Entry[],
  id: string,
): Omit<Entry, 'id'> | undefined {
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry) return undefined;
  const { id: _id, ...values } = entry;
  return values;
}

function writeEntry<Entry extends { id: string }>(
  entries: Entry[],
  id: string,
  entry: Entry | undefined,
): Entry[] {
  if (!entry) return entries.filter((candidate) => candidate.id !== id);
  const isListed = entries.some((candidate) => candidate.id === id);
  return isListed
    ? entries.map((candidate) => (candidate.id === id ? entry : candidate))
    : [...entries, entry];
}

export function createAircraftSection(id: string): ProfileSection<Omit<Aircraft, 'id'>> {
  return {
    readValues: (profile) => readEntry(profile.aircraft, id),
    buildChanges(profile, values) {
      const aircraft = profile.aircraft.map((entry) => ({
        ...entry,
        isDefault: entry.isDefault && !values?.isDefault,
      }));
      return { aircraft: writeEntry(aircraft, id, values && { id, ...values }) };
    },
  };
}

export function createLoyaltySection(id: string): ProfileSection<Omit<LoyaltyProgram, 'id'>> {
  return {
    readValues: (profile) => readEntry(profile.loyaltyPrograms, id),
    buildChanges: (profile, values) => ({
      loyaltyPrograms: writeEntry(profile.loyaltyPrograms, id, values && { id, ...values }),
    }),
  };
}

function pickFields<Values extends SectionValues>(
  values: Values,
  isPicked: (field: string) => boolean,
): Partial<Values> {
  return Object.fromEntries(Object.entries(values).filter(([field]) => isPicked(field))) as Partial<Values>;
}

/** A three-way merge by field: only a field that both sides changed, to different values, is a conflict. */
export function mergeProfileEdit<Values extends SectionValues>(
  profile: Profile,
  { section, base, edited }: ProfileEdit<Values>,
): { update: ProfileUpdate } | { conflict: EditConflict<Values> } {
  const buildUpdate = (values: Values | undefined) => ({
    update: { version: profile.version, ...section.buildChanges(profile, values) },
  });

  const remote = section.readValues(profile);
  if (!base) return buildUpdate(edited);
  if (!remote)
    return edited ? { conflict: { remoteValues: undefined, nextBase: undefined } } : buildUpdate(undefined);

  const isEdited = (field: string) => edited?.[field] !== base[field];
  const remoteValues = pickFields(
    remote,
    (field) => isEdited(field) && remote[field] !== base[field] && remote[field] !== edited?.[field],
  );
  if (Object.keys(remoteValues).length > 0) {
    return { conflict: { remoteValues, nextBase: { ...base, ...remoteValues } } };
  }
  return buildUpdate(edited && { ...remote, ...pickFields(edited, isEdited) });
}

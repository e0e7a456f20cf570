import { describe, expect, it } from 'vitest';
import {
  CONTACT_SECTION,
  createAircraftSection,
  mergeProfileEdit,
} from '../../apps/mobile/src/services/profileEdits';

describe('an edit of contact details', () => {
  const base = { fullName: 'Test Captain', phone: '', company: null, preferenceNotes: null };
  const edit = { section: CONTACT_SECTION, base, edited: { ...base, company: 'Local Air' } };

  it('conflicts with a different remote value of the same field', () => {
    const { conflict } = mergeProfileEdit({ ...base, company: 'Remote Air', phone: '555 0100' }, edit);
    expect(conflict.remoteValues).toEqual({ company: 'Remote Air' });
  });

  it('does not conflict with an equal remote value', () => {
    expect(mergeProfileEdit({ ...base, company: 'Local Air' }, edit)).toHaveProperty('update');
  });

  it('replaces only the conflicting field when saved again', () => {
    const profile = { ...base, company: 'Remote Air', phone: '555 0100', version: 7 };
    const { nextBase } = mergeProfileEdit(profile, edit).conflict;
    const { update } = mergeProfileEdit(profile, { ...edit, base: nextBase });
    expect(update).toMatchObject({ version: 7, company: 'Local Air', phone: '555 0100' });
  });

  it('conflicts again when the remote value changes again', () => {
    const { nextBase } = mergeProfileEdit({ ...base, company: 'Remote Air' }, edit).conflict;
    const { conflict } = mergeProfileEdit({ ...base, company: 'Third Air' }, { ...edit, base: nextBase });
    expect(conflict.remoteValues).toEqual({ company: 'Third Air' });
  });
});

describe('an edit of an aircraft', () => {
  const section = createAircraftSection('edited');
  const base = { tailNumber: 'N123AB', type: 'GLF6', isDefault: false };
  const otherAircraft = { id: 'other', tailNumber: 'PH-JTR', type: 'C68A', isDefault: true };

  it('moves the default', () => {
    const profile = { aircraft: [otherAircraft, { id: 'edited', ...base }] };
    const { update } = mergeProfileEdit(profile, { section, base, edited: { ...base, isDefault: true } });
    expect(update.aircraft.map((aircraft) => aircraft.isDefault)).toEqual([false, true]);
  });

  it('conflicts with a remote deletion', () => {
    const result = mergeProfileEdit({ aircraft: [] }, { section, base, edited: { ...base, type: 'GLF5' } });
    expect(result).toStrictEqual({ conflict: { remoteValues: undefined, nextBase: undefined } });
  });

  it('that deletes it conflicts with a remote change', () => {
    const profile = { aircraft: [{ id: 'edited', ...base, type: 'GLF5' }] };
    const { conflict } = mergeProfileEdit(profile, { section, base, edited: undefined });
    expect(conflict.remoteValues).toEqual({ type: 'GLF5' });
  });

  it('that deletes it keeps an aircraft added remotely', () => {
    const profile = { aircraft: [{ id: 'edited', ...base }, otherAircraft] };
    expect(mergeProfileEdit(profile, { section, base, edited: undefined }).update.aircraft).toEqual([
      otherAircraft,
    ]);
  });
});

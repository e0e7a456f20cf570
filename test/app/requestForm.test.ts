import { buildTrip } from '@planeside/domain/tripLifecycle';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createProfileValues,
  dropDeletedPrograms,
  toEditValues,
  toNextLegValues,
  toRepeatValues,
} from '../../apps/mobile/src/services/requestForm/formValues';
import { parseRequestForm, toFormErrors } from '../../apps/mobile/src/services/requestForm/parseForm';
import { buildStation, buildSubmission } from '../support/fixtures';

const NOW = Date.parse('2027-03-13T20:00:00Z');
const station = buildStation();
const profile = {
  fullName: 'Test Captain',
  phone: '+1 201 555 0100',
  company: 'Example Air',
  aircraft: [
    { tailNumber: 'PH-JTR', type: 'C68A', isDefault: false },
    { tailNumber: 'N123AB', type: 'GLF6', isDefault: true },
  ],
  loyaltyPrograms: [{ id: 'hotel-1', kind: 'hotel', programName: 'Stay Club', memberNumber: 'SC-1' }],
};
const profileValues = createProfileValues(station, profile, NOW);
const validValues = { ...profileValues, etaDate: '2027-03-14', etaTime: '0230', originIcao: 'EHAM' };

const parseWith = (overrides, previous) =>
  parseRequestForm({ ...validValues, ...overrides }, { now: NOW, previous });
const createTrip = (overrides) =>
  buildTrip(buildSubmission({ ...parseWith({}).content, ...overrides }), 'user', new Date(NOW));

describe('parsing', () => {
  it('needs only the ETA and the origin from a returning pilot', () => {
    expect(parseWith({}).content).toMatchObject({
      tailNumber: 'N123AB',
      aircraftType: 'GLF6',
      etaUtc: '2027-03-14T02:30:00.000Z',
      contactName: 'Test Captain',
      contactCompany: 'Example Air',
    });
  });

  it('normalises a tail number', () => {
    expect(parseWith({ tailNumber: ' n123ab ' }).content.tailNumber).toBe('N123AB');
  });

  it('reads 1,200 as twelve hundred', () => {
    expect(parseWith({ fuelType: 'JetA', fuelQty: '1,200' }).content.fuelQty).toBe(1200);
  });

  it('ignores a leftover quantity when no fuel is ordered', () => {
    expect(parseWith({ fuelQty: 'abc' }).content).toMatchObject({ fuelQty: null, fuelUnit: null });
  });

  it('leaves out the loyalty number when no room is asked for', () => {
    expect(parseWith({}).content.travel).toMatchObject({ hotelLoyaltyId: null, hotelLoyaltyNumber: null });
  });

  it('sends an edited loyalty number with a room', () => {
    const { travel } = parseWith({ rooms: '1', hotelNights: '2', hotelLoyaltyNumber: 'SC-2' }).content;
    expect(travel).toMatchObject({ hotelLoyaltyId: 'hotel-1', hotelLoyaltyNumber: 'SC-2' });
  });

  it.each([
    ['etaTime', { etaDate: '2027-03-13', etaTime: '2000' }],
    ['etaTime', { etaDate: '2028-03-12', etaTime: '2001' }],
    ['etaTime', { etaTime: '2460' }],
    ['originIcao', { originIcao: 'AMS' }],
    ['tailNumber', { tailNumber: 'N' }],
    ['crew', { crew: '0' }],
    ['crew', { crew: '21' }],
    ['pax', { pax: '51' }],
    ['pax', { pax: '' }],
    ['fuelQty', { fuelType: 'JetA', fuelQty: '' }],
    ['fuelQty', { fuelType: 'JetA', fuelQty: '0' }],
    ['fuelQty', { fuelType: 'JetA', fuelQty: '1.200' }],
    ['rooms', { rooms: 'two' }],
    ['etdTime', { etdTime: '0230' }],
    ['notes', { notes: 'x'.repeat(2001) }],
    ['contactName', { contactName: ' ' }],
    ['contactPhone', { contactPhone: 'call me' }],
  ])('reports only %s for case %#', (field, overrides) => {
    const { content, errors } = parseWith(overrides);
    expect([content, Object.keys(errors)]).toEqual([null, [field]]);
  });

  it('reports a past ETA while other fields are still invalid', () => {
    expect(Object.keys(parseWith({ etaDate: '2027-03-01', originIcao: '' }).errors)).toEqual([
      'etaTime',
      'originIcao',
    ]);
  });

  it('accepts an edit of a late flight whose ETA is unchanged', () => {
    const lateTrip = createTrip({ etaUtc: '2027-03-13T18:00:30.000Z' });
    expect(parseWith({ ...toEditValues(profileValues, lateTrip), pax: '5' }, lateTrip).content.etaUtc).toBe(
      lateTrip.etaUtc,
    );
  });

  it("maps the server's field paths to form fields", () => {
    expect(toFormErrors({ etaUtc: 'a', 'travel.rooms': 'b', 'services.2': 'c' })).toEqual({
      etaTime: 'a',
      rooms: 'b',
      services: 'c',
    });
  });
});

describe('filling in', () => {
  it.each(['America/New_York', 'Australia/Sydney'])(
    'keeps 02:30Z however often the form is reopened in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      onTestFinished(() => void vi.unstubAllEnvs());

      let trip = createTrip();
      for (let count = 0; count < 3; count += 1)
        trip = createTrip(parseWith(toEditValues(profileValues, trip)).content);

      expect(toEditValues(profileValues, trip)).toMatchObject({ etaDate: '2027-03-14', etaTime: '02:30' });
    },
  );

  it('repeats a trip without its time or a service that is no longer offered', () => {
    const trip = createTrip({ pax: 6, services: ['Hangar', 'De-icing'] });
    expect(toRepeatValues(profileValues, trip, station)).toMatchObject({
      pax: '6',
      etaTime: '',
      services: ['Hangar'],
    });
  });

  it('starts the next leg where and when the previous one departs', () => {
    const trip = createTrip({ tailNumber: 'N650GX', etdUtc: '2027-03-16T09:00:00.000Z' });
    expect(toNextLegValues(profileValues, trip, 'KTEB')).toMatchObject({
      tailNumber: 'N650GX',
      originIcao: 'KTEB',
      etaDate: '2027-03-16',
    });
  });

  it('keeps the number of a program that was deleted from the profile', () => {
    expect(dropDeletedPrograms(validValues, [])).toMatchObject({
      hotelLoyaltyId: '',
      hotelLoyaltyNumber: 'SC-1',
    });
  });
});

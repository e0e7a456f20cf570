/** Small builders for the records that tests need. */
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@planeside/domain/time';

export const TEST_PASSWORD = 'correct horse battery';

export function createEmail() {
  return `user-${randomUUID()}@operator.example`;
}

export function buildContact(overrides = {}) {
  return {
    role: 'service',
    phone: '+12015550142',
    extension: null,
    phoneDisplay: '+1 201 555 0142',
    email: 'teb.ops@fbo.example',
    afterHoursPhone: null,
    afterHoursExtension: null,
    afterHoursPhoneDisplay: null,
    ...overrides,
  };
}

export function buildStation(overrides = {}) {
  const id = overrides.id ?? 'teb';
  return {
    id,
    name: 'Teterboro',
    icao: 'KTEB',
    iata: 'TEB',
    city: 'Teterboro',
    country: 'US',
    countryName: 'United States',
    lat: 40.85,
    lng: -74.06,
    timezone: 'America/New_York',
    address: 'West Ramp, Teterboro Airport',
    hours: '24 hours',
    isUS: true,
    notes: null,
    diagramUrl: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    retired: false,
    contacts: [
      buildContact({ email: `${id}.ops@fbo.example` }),
      buildContact({
        role: 'sales',
        phone: '+12015550177',
        phoneDisplay: '+1 201 555 0177',
        email: `${id}.sales@fbo.example`,
      }),
    ],
    openingPeriods: [],
    amenities: [
      { category: 'Aircraft', label: 'Ground power', requestable: true },
      { category: 'Aircraft', label: 'Hangar', requestable: true },
      { category: 'Crew', label: 'Crew lounge', requestable: false },
    ],
    frequencies: [],
    runways: [],
    recommendations: [],
    diagrams: [],
    ...overrides,
  };
}

/** In name order. */
export const TEST_STATIONS = [
  buildStation({
    id: 'ams',
    name: 'Amsterdam Schiphol',
    icao: 'EHAM',
    iata: 'AMS',
    city: 'Amsterdam',
    country: 'NL',
    countryName: 'Netherlands',
    lat: 52.3,
    lng: 4.79,
    timezone: 'Europe/Amsterdam',
    isUS: false,
  }),
  buildStation({
    id: 'syd',
    name: 'Sydney',
    icao: 'YSSY',
    iata: 'SYD',
    city: 'Sydney',
    country: 'AU',
    countryName: 'Australia',
    lat: -33.94,
    lng: 151.19,
    timezone: 'Australia/Sydney',
    isUS: false,
  }),
  buildStation(),
];

export function getTimeFromNow(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildSubmission(overrides = {}) {
  return {
    id: randomUUID(),
    stationId: 'teb',
    tailNumber: 'N123AB',
    aircraftType: 'GLF6',
    etaUtc: getTimeFromNow(DAY_MS),
    originIcao: 'KBED',
    crew: 2,
    pax: 4,
    ...overrides,
  };
}

/** The weather report of a server that has no weather source. */
export function buildUnsetWeather(stationIcao) {
  const parts = { metar: null, taf: null, notams: null, forecast: null };
  const status = { metar: 'unset', taf: 'unset', notams: 'unset', forecast: 'unset' };
  return {
    stationIcao,
    metarRaw: null,
    tafRaw: null,
    ...parts,
    asOf: parts,
    status,
    fetchedAt: getTimeFromNow(0),
  };
}

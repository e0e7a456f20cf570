import { createStationSearch } from '@planeside/domain/stationSearch';
import { describe, expect, it } from 'vitest';
import {
  getMapFocus,
  groupStations,
  listCountries,
  sortByDistance,
} from '../../apps/mobile/src/services/stationListing';
import { WORLD_REGION } from '../../apps/mobile/src/utils/mapRegion';
import { buildStation, TEST_STATIONS } from '../support/fixtures';

const [amsterdam, sydney, teterboro] = TEST_STATIONS;
const BOSTON = { lat: 42.36, lng: -71.06 };

describe('search', () => {
  const zurich = buildStation({ id: 'zrh', name: 'Jet Center', city: 'Zürich', icao: 'LSZH', iata: 'ZRH' });
  const williams = buildStation({ id: 'iwa', name: 'Williams', icao: 'KIWA', iata: null });
  const searchStations = createStationSearch([williams, ...TEST_STATIONS, zurich]);

  it.each(['zurich', 'ZÜRICH', '  jet   center ', 'lszh', 'L SZH', 'zrh'])(
    'finds Zürich by "%s"',
    (query) => {
      expect(searchStations({ query })).toEqual([zurich]);
    },
  );

  it('ranks an exact code above a favorite', () => {
    expect(groupStations(searchStations({ query: 'ams' }), 'ams', new Set(['iwa']))).toEqual({
      exactMatches: [amsterdam],
      favorites: [williams],
      others: [],
    });
  });
});

it('sorts by distance', () => {
  expect(sortByDistance(TEST_STATIONS, BOSTON)).toEqual([teterboro, amsterdam, sydney]);
});

it('lists countries by name with their station counts', () => {
  expect(listCountries([...TEST_STATIONS, buildStation({ id: 'bed' })])).toEqual([
    { code: 'AU', name: 'Australia', stationCount: 1 },
    { code: 'NL', name: 'Netherlands', stationCount: 1 },
    { code: 'US', name: 'United States', stationCount: 2 },
  ]);
});

describe('the map centers on', () => {
  function getRegion(overrides, favoriteIds = ['teb', 'syd']) {
    const subject = { filter: { query: ' ' }, matches: TEST_STATIONS, userPosition: null, ...overrides };
    return getMapFocus(subject, new Set(favoriteIds)).region;
  }

  it("a search's matches before the user", () => {
    const subject = { filter: { query: 'EHAM' }, matches: [amsterdam], userPosition: BOSTON };
    expect(getRegion(subject)).toMatchObject({ lat: amsterdam.lat, lng: amsterdam.lng });
  });

  it('the user before a favorite', () => {
    expect(getRegion({ userPosition: BOSTON })).toMatchObject(BOSTON);
  });

  it('the first listed favorite without a position', () => {
    expect(getRegion({})).toMatchObject({ lat: sydney.lat, lng: sydney.lng });
  });

  it('the whole world without either', () => {
    expect(getRegion({}, [])).toBe(WORLD_REGION);
  });
});

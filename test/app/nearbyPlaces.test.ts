import { describe, expect, it } from 'vitest';
import {
  formatGroundDistance,
  getCompassPoint,
  mergeGuide,
} from '../../apps/mobile/src/services/nearbyPlaces';
import { listCategories } from '../../apps/mobile/src/utils/categories';

const ORIGIN = { lat: 0, lng: 0 };

it.each([
  [true, '6.9\u00a0mi'],
  [false, '11.1\u00a0km'],
])('formats a distance for isUS=%s as %s', (isUS, expected) => {
  expect(formatGroundDistance({ ...ORIGIN, isUS }, { lat: 0.1, lng: 0 })).toBe(expected);
});

it.each([
  [{ lat: 1, lng: -0.1 }, 'N'],
  [{ lat: 0, lng: 1 }, 'E'],
  [{ lat: -1, lng: -1 }, 'SW'],
])('gives the direction to %j as %s', (position, expected) => {
  expect(getCompassPoint(ORIGIN, position)).toBe(expected);
});

it('merges categories that differ only in case or accents', () => {
  const items = ['Café', 'Hotel', 'cafe', 'HOTEL'].map((category) => ({ category }));
  expect(listCategories(items)).toEqual(['Café', 'Hotel']);
});

describe('mergeGuide', () => {
  const cached = {
    items: [{ name: 'Grill' }],
    status: 'current',
    asOf: '2027-01-01T10:00:00Z',
    cacheMinutes: 60,
  };
  const failed = { items: null, status: 'failed', asOf: null, cacheMinutes: 60 };

  it('keeps the cached entries and their time when the server has none', () => {
    expect(mergeGuide(failed, cached)).toEqual({ ...cached, status: 'failed' });
  });

  it('drops the cached entries once storage is forbidden', () => {
    expect(mergeGuide({ ...failed, cacheMinutes: 0 }, cached).items).toBeNull();
  });

  it('replaces the cached entries with an empty result', () => {
    expect(mergeGuide({ ...cached, items: [] }, cached).items).toEqual([]);
  });
});

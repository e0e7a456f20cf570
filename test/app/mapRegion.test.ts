import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fitRegion, getClusterRegion, getSelectionRegion } from '../../apps/mobile/src/utils/mapRegion';

const pointsArbitrary = fc.array(
  fc.record({ lat: fc.integer({ min: -84, max: 84 }), lng: fc.integer({ min: -180, max: 180 }) }),
  { minLength: 1 },
);
const VISIBLE_REGION = { lat: 0, lng: 0, latSpan: 40, lngSpan: 30 };

function checkProperty(predicate) {
  fc.assert(fc.property(pointsArbitrary, predicate), { seed: 7, numRuns: 500 });
}

it('fits every point', () => {
  checkProperty((points) => {
    const region = fitRegion(points);
    for (const { lat, lng } of points) {
      expect(Math.abs(lat - region.lat)).toBeLessThanOrEqual(region.latSpan / 2);
      expect(Math.abs(((lng - region.lng + 540) % 360) - 180)).toBeLessThanOrEqual(region.lngSpan / 2);
    }
  });
});

it('stays within the valid range of coordinates', () => {
  checkProperty((points) => {
    const { lat, lng, latSpan, lngSpan } = fitRegion(points);
    expect(Math.abs(lat) + latSpan / 2).toBeLessThanOrEqual(90);
    expect(Math.abs(lng)).toBeLessThanOrEqual(180);
    expect(lngSpan).toBeLessThan(360);
  });
});

it('takes the short way across the antimeridian', () => {
  expect(
    fitRegion([
      { lat: -17, lng: 170 },
      { lat: -14, lng: -160 },
    ]),
  ).toMatchObject({ lng: -175, lngSpan: 45 });
});

it('zooms in on a cluster that is as wide as the visible region', () => {
  const points = [
    { lat: -20, lng: -15 },
    { lat: 20, lng: 15 },
  ];
  expect(getClusterRegion(points, VISIBLE_REGION)).toEqual({ lat: 0, lng: 0, latSpan: 20, lngSpan: 15 });
});

it('puts a selection above the center without zooming', () => {
  expect(getSelectionRegion([{ lat: 10, lng: 5 }], VISIBLE_REGION)).toMatchObject({
    lat: 2,
    lng: 5,
    lngSpan: 30,
  });
});

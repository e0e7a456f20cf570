/** The viewer's gesture math, on sheets and screens of any shape and in every rotation. */
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  applyDoubleTap,
  applyTouches,
  FIT_CAMERA,
  getDistance,
  MAX_ZOOM,
  zoomAboutCenter,
} from '../../../apps/mobile/src/screens/diagram/cameraRules';
import { projectToViewport } from '../../../apps/mobile/src/screens/diagram/sheetGeometry';

fc.configureGlobal({ seed: 4, numRuns: 300 });

const PHONE = { sheet: { width: 2000, height: 3000 }, viewport: { width: 400, height: 700 }, rotationRad: 0 };
const CENTER = { x: 200, y: 350 };

const anySize = (min, max) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const anyNumber = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const anyPoint = (min, max) => fc.record({ x: anyNumber(min, max), y: anyNumber(min, max) });
const anyGeometry = fc.record({
  sheet: anySize(100, 4096),
  viewport: anySize(200, 1400),
  rotationRad: fc.nat(4).map((quarterTurnCount) => (quarterTurnCount * Math.PI) / 2),
});
/** Each gesture moves one to three fingers, each from a start to an end. */
const anyGestures = fc.array(
  fc.array(fc.tuple(anyPoint(0, 1400), anyPoint(-500, 1900)), { minLength: 1, maxLength: 3 }),
);

function applyPinch(camera, { x, y }, factor, geometry) {
  const getTouches = (radius) => [-radius, radius].map((offset) => ({ x: x + offset, y }));
  return applyTouches({ camera, touches: getTouches(20) }, getTouches(20 * factor), geometry);
}

function applyDrag(camera, x, y, geometry) {
  return applyTouches({ camera, touches: [{ x: 0, y: 0 }] }, [{ x, y }], geometry);
}

function applyGestures(gestures, geometry) {
  return gestures.reduce((camera, fingers) => {
    const anchor = { camera, touches: fingers.map(([start]) => start) };
    return applyTouches(
      anchor,
      fingers.map(([, end]) => end),
      geometry,
    );
  }, FIT_CAMERA);
}

function expectSamePoint(actual, expected) {
  expect(getDistance(actual, expected)).toBeLessThan(1e-6);
}

it('keeps any point of the sheet between the fingers of a pinch', () => {
  fc.assert(
    fc.property(anyGeometry, anyPoint(0, 1), anyNumber(1, 12), (geometry, sheetPoint, factor) => {
      const center = projectToViewport(sheetPoint, FIT_CAMERA, geometry);
      const camera = applyPinch(FIT_CAMERA, center, factor, geometry);
      expectSamePoint(projectToViewport(sheetPoint, camera, geometry), center);
    }),
  );
});

it.each([
  [0.2, 1],
  [4, 4],
  [20, MAX_ZOOM],
])('a pinch by %d gives zoom %d', (factor, expectedZoom) => {
  expect(applyPinch(FIT_CAMERA, CENTER, factor, PHONE).zoom).toBe(expectedZoom);
});

it('does not move when one finger remains and stays still', () => {
  fc.assert(
    fc.property(anyGeometry, anyGestures, (geometry, gestures) => {
      const camera = applyGestures(gestures, geometry);
      expectSamePoint(applyDrag(camera, 0, 0, geometry), camera);
    }),
  );
});

it('keeps the center of the viewport on the sheet after any gestures', () => {
  fc.assert(
    fc.property(anyGeometry, anyGestures, (geometry, gestures) => {
      const { zoom, x, y } = applyGestures(gestures, geometry);
      expect(Math.abs(x)).toBeLessThan((geometry.sheet.width * zoom) / 2);
      expect(Math.abs(y)).toBeLessThan((geometry.sheet.height * zoom) / 2);
    }),
  );
});

it("stops a pan with the sheet's corner in the viewport's corner", () => {
  const camera = applyDrag({ zoom: 4, x: 0, y: 0 }, 9000, 9000, PHONE);
  expectSamePoint(projectToViewport({ x: 0, y: 0 }, camera, PHONE), { x: 0, y: 0 });
});

it('moves a rotated sheet with the finger', () => {
  const geometry = { ...PHONE, rotationRad: Math.PI / 2 };
  const camera = applyDrag({ zoom: 4, x: 0, y: 0 }, 30, -50, geometry);
  expectSamePoint(projectToViewport({ x: 0.5, y: 0.5 }, camera, geometry), { x: 230, y: 300 });
});

it('leaves the zoom alone for two fingers at the same point', () => {
  const touches = [CENTER, CENTER];
  expect(applyTouches({ camera: { zoom: 2, x: 0, y: 0 }, touches }, touches, PHONE).zoom).toBe(2);
});

it('zooms in on a double-tapped point', () => {
  const sheetPoint = { x: 0.1, y: 0.9 };
  const tap = projectToViewport(sheetPoint, FIT_CAMERA, PHONE);
  const camera = applyDoubleTap(FIT_CAMERA, tap, PHONE);

  expect(camera.zoom).toBe(3);
  expectSamePoint(projectToViewport(sheetPoint, camera, PHONE), tap);
});

it('fits the sheet on a second double-tap', () => {
  expect(applyDoubleTap({ zoom: 3, x: 500, y: 0 }, CENTER, PHONE)).toEqual(FIT_CAMERA);
});

it('uncovers no margin when a button zooms out from a corner', () => {
  const cornerCamera = applyDrag({ zoom: 8, x: 0, y: 0 }, 9000, 9000, PHONE);
  const camera = zoomAboutCenter(cornerCamera, 2, PHONE);
  expectSamePoint(projectToViewport({ x: 0, y: 0 }, camera, PHONE), { x: 0, y: 0 });
});

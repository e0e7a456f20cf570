/** The diagram viewer, driven by real touch events. */
import { createTouchScreen } from '../support/touchScreen';
import { getDiagramImage, waitForDiagram } from './support/diagrams';
import { expect, test } from './support/fixtures';

/** The end of runway 24 on the sample KTEB diagram, in fractions of the sheet. */
const RUNWAY_END = { x: 0.73, y: 0.17 };
const SHEET_CENTER = { x: 0.5, y: 0.5 };

async function locateSheetPoint(page, { x, y }) {
  const box = await getDiagramImage(page, 'KTEB').boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

async function expectSheetPointAt(page, sheetPoint, expected) {
  const measureDistance = async () => {
    const { x, y } = await locateSheetPoint(page, sheetPoint);
    return Math.hypot(x - expected.x, y - expected.y);
  };
  await expect.poll(measureDistance).toBeLessThan(2);
}

/** Pinches to 4× on `sheetPoint` and leaves the fingers down. */
async function startPinchOn({ app, page }, sheetPoint) {
  const touchScreen = await createTouchScreen(page);
  const center = await locateSheetPoint(page, sheetPoint);
  const fingers = await touchScreen.startPinch(center, 24, 96);
  await expect(app.getField('Zoom')).toHaveValue('4.0×');
  return { touchScreen, center, fingers };
}

test.beforeEach(async ({ app, page }) => {
  // React reports each commit to this hook, in production builds too.
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.commitCount += 1),
    };
  });
  await page.goto('/stations/teb/diagram');
  await app.submitSignIn(await app.createUser());
  await waitForDiagram(page, 'KTEB');
});

test('a pinch to 4× keeps a runway end within 2 px of the center of the fingers', async ({ app, page }) => {
  const { touchScreen, center } = await startPinchOn({ app, page }, RUNWAY_END);
  await touchScreen.liftFingers();

  await expectSheetPointAt(page, RUNWAY_END, center);
});

test('the sheet follows the remaining finger without a jump when one lifts', async ({ app, page }) => {
  const { touchScreen, center, fingers } = await startPinchOn({ app, page }, SHEET_CENTER);
  const [lifted, remaining] = fingers;
  await touchScreen.liftFingers([lifted]);
  await touchScreen.moveFingers([{ ...remaining, x: remaining.x + 30, y: remaining.y + 20 }]);

  await expectSheetPointAt(page, SHEET_CENTER, { x: center.x + 30, y: center.y + 20 });
});

test('a pan continues after the finger lifts', async ({ app, page }) => {
  const { touchScreen, center } = await startPinchOn({ app, page }, SHEET_CENTER);
  await touchScreen.liftFingers();

  // Retried, because on a busy machine a pause between two events reads as a finger at rest.
  await expect(async () => {
    const startX = (await locateSheetPoint(page, SHEET_CENTER)).x;
    await touchScreen.startDrag(center, startX > center.x ? -150 : 150, 0);
    await touchScreen.liftFingers();
    const measureTravel = async () => Math.abs((await locateSheetPoint(page, SHEET_CENTER)).x - startX);
    await expect.poll(measureTravel, { timeout: 2000 }).toBeGreaterThan(170);
  }).toPass();
});

test("panning stops with the sheet's corner in the corner of the viewport", async ({ app, page }) => {
  const { touchScreen } = await startPinchOn({ app, page }, SHEET_CENTER);
  await touchScreen.liftFingers();
  const viewport = await page.getByTestId('diagram-viewport').boundingBox();
  for (let dragCount = 0; dragCount < 3; dragCount += 1) {
    await touchScreen.startDrag({ x: 40, y: viewport.y + 40 }, 320, 400);
    await touchScreen.liftFingers();
  }

  await expectSheetPointAt(page, { x: 0, y: 0 }, viewport);
});

test('React does not render during a pinch and a pan', async ({ app, page }) => {
  const getCommitCount = () => page.evaluate(() => window.commitCount);
  expect(await getCommitCount()).toBeGreaterThan(0);

  // Retried, because the clock or a background refresh can render at any moment.
  await expect(async () => {
    await app.pressButton('Fit to screen');
    await expect(app.getField('Zoom')).toHaveValue('1.0×');
    const initialCount = await getCommitCount();
    const { touchScreen, center } = await startPinchOn({ app, page }, SHEET_CENTER);
    await touchScreen.liftFingers();
    await touchScreen.startDrag(center, 100, 100);
    await touchScreen.liftFingers();
    expect(await getCommitCount()).toBe(initialCount);
  }).toPass();
});

test('a double-tap zooms in on its point', async ({ app, page }) => {
  const point = await locateSheetPoint(page, RUNWAY_END);
  // Retried, because on a busy machine the taps can be too far apart.
  await expect(async () => {
    await page.touchscreen.tap(point.x, point.y);
    await page.touchscreen.tap(point.x, point.y);
    await expect(app.getField('Zoom')).toHaveValue('3.0×', { timeout: 3000 });
  }).toPass();

  await expectSheetPointAt(page, RUNWAY_END, point);
});

test('the zoom buttons stop at 8×', async ({ app }) => {
  for (let pressCount = 0; pressCount < 4; pressCount += 1) await app.pressButton('Zoom in');
  await expect(app.getField('Zoom')).toHaveValue('8.0×');
  await app.pressButton('Zoom out');

  await expect(app.getField('Zoom')).toHaveValue('4.0×');
  await app.expectAccessible();
});

test('the pin stays on the ramp when the sheet and the device are rotated', async ({ app, page }) => {
  const [{ pin }] = (await (await app.createUser()).get('/stations/teb')).body.diagrams;
  await app.pressButton('Rotate');
  await page.setViewportSize({ width: 844, height: 390 });

  const measurePinError = async () => {
    const box = await page.getByRole('img', { name: 'Station ramp' }).boundingBox();
    const ramp = await locateSheetPoint(page, { x: 1 - pin.y, y: pin.x });
    return Math.hypot(box.x + box.width / 2 - ramp.x, box.y + box.height / 2 - ramp.y);
  };
  await expect.poll(measurePinError).toBeLessThan(2);
});

test('a key frequency opens the whole table', async ({ app, page }) => {
  await page.getByRole('button', { name: /^Tower 119\.500/ }).click();

  await expect(page.getByRole('dialog')).toContainText(/Approach\s*127\.600/);
  await app.expectAccessible();
});

import { PILOT_PROFILE } from './support/appDriver';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.signInAsNewUser(PILOT_PROFILE));

/** Offline, so that the server's clock does not correct the device's. */
async function restartOfflineAt(page, app, time) {
  await app.goOffline();
  await page.clock.setSystemTime(new Date(time));
  await page.reload();
}

test('check 2: searching "EHAM" finds the Netherlands station and opens it', async ({ app, page }) => {
  await app.getField('Search stations').fill('EHAM');
  await page.getByRole('button', { name: /Amsterdam, Netherlands/ }).click();

  await expect(page.getByRole('heading', { name: 'Amsterdam Schiphol' })).toBeVisible();
  await app.expectAccessible();
});

test("check 3: the service phone button opens the dialer with that contact's number", async ({ app }) => {
  await app.openStation('KTEB');
  await expect(app.getText('+1 201 555 0142 ext. 212')).toBeVisible();

  await app.pressButton('Call Teterboro service');

  await expect(app.getText('tel:+12015550142,212')).toBeVisible();
});

test('mail opens with the station in the subject and the user in the signature', async ({ app, page }) => {
  await app.openStation('LSZH');
  await app.pressButton('E-mail Zürich sales');

  const composer = page.getByRole('dialog', { name: 'New message' });
  await expect(composer).toContainText('Zürich (LSZH)');
  await expect(composer).toContainText(/Test Captain\s+Example Air\s+\+1 201 555 0100$/);
});

test('a device that cannot dial shows the number with Copy', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => localStorage.setItem('device.links', 'unavailable'));
  await app.openStation('KTEB');

  await app.pressButton('Call Teterboro service');
  await app.pressButton('Copy');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('+1 201 555 0142 ext. 212');
});

test('a station row opens its contacts', async ({ app }) => {
  await app.pressButton('Contact Amsterdam Schiphol');

  await expect(app.getButton('Call Amsterdam Schiphol service')).toBeVisible();
  await app.expectAccessible();
});

test('a station never visited opens after an offline restart', async ({ app, page }) => {
  await app.goOffline();
  await page.reload();
  await app.openStation('YSSY');

  await expect(app.getText('syd.ops@fbo.example')).toBeVisible();
  await expect(app.getText(/Shown as of/)).toBeVisible();
});

test('an open station says when it closes', async ({ app, page }) => {
  await restartOfflineAt(page, app, '2030-01-07T14:42:00Z');
  await app.openStation('EHAM');

  await expect(app.getText('Closes in 7 h 18 min')).toBeVisible();
});

test('a closed station lists its after-hours number first', async ({ app, page }) => {
  await restartOfflineAt(page, app, '2030-01-07T01:00:00Z');
  await app.openStation('EHAM');

  const firstCallButton = page.getByRole('button', { name: /^Call / }).first();
  await expect(firstCallButton).toHaveAccessibleName('Call Amsterdam Schiphol after-hours service');
});

/** Diagrams with no signal, with failed downloads, and on the Offline diagrams screen. */
import { deleteSavedFile, getShownHash, moveDocumentsDirectory, waitForDiagram } from './support/diagrams';
import { expect, test } from './support/fixtures';

const IMAGE_URL_PATTERN = '**/diagrams/*.webp';
const SAVED_TEXT = /^Saved on this device/;

async function fetchEdition(user, stationId) {
  return (await user.get(`/stations/${stationId}`)).body.diagrams[0];
}

async function saveTeterboro(app) {
  const user = await app.signInAsNewUser();
  await app.openStation('KTEB');
  await app.openTab('Airport');
  await expect(app.getText(SAVED_TEXT)).toBeVisible();
  return { user, edition: await fetchEdition(user, 'teb') };
}

/** Lists `edition` for Teterboro to this page alone, since the other tests share the server. */
async function listNewEdition(page, edition) {
  await page.route('**/network', async (route) => {
    const response = await route.fetch({ headers: { ...route.request().headers(), 'if-none-match': '' } });
    const { items } = await response.json();
    items.find((station) => station.id === 'teb').diagrams = [{ ...edition, icao: 'KTEB' }];
    await route.fulfill({ response, json: { items } });
  });
  // The saved network is fetched again only after its lifetime.
  await page.clock.setSystemTime(Date.now() + 120_000);
}

test('a saved diagram opens day and night offline, after the caches are cleared and its directory moves', async ({
  app,
  page,
  context,
}) => {
  const { edition } = await saveTeterboro(app);
  await app.expectAccessible();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await app.goOffline();
  // Any page of the same origin will do to change the files while the app is not running.
  await page.goto('/__stack');
  await moveDocumentsDirectory(page);
  await page.goto('/stations/teb/diagram');

  expect(await getShownHash(page, 'KTEB')).toBe(edition.day.sha256);
  await page.getByRole('switch', { name: 'Night mode' }).click();
  await expect.poll(() => getShownHash(page, 'KTEB')).toBe(edition.night.sha256);
});

test('an unsaved diagram says so offline and shows no other picture', async ({ app, page }) => {
  await saveTeterboro(app);
  await app.getText(SAVED_TEXT).click();
  await waitForDiagram(page, 'KTEB');
  await app.goOffline();
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.openStation('YSSY');
  await app.openTab('Airport');

  await expect(app.getText('Not saved on this device')).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(0);
});

const DOWNLOAD_FAULTS = {
  'its download is cut': (page) =>
    page.route(IMAGE_URL_PATTERN, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.body()).subarray(0, 1000) });
    }),
  'a Wi-Fi sign-in page answers 200': (page) =>
    page.route(IMAGE_URL_PATTERN, (route) =>
      route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' }),
    ),
  'the disk is full': (page) => page.evaluate(() => localStorage.setItem('device.disk', 'full')),
};

for (const [faultName, injectFault] of Object.entries(DOWNLOAD_FAULTS)) {
  test(`the saved diagram stays, under a warning, when a new edition is listed but ${faultName}`, async ({
    app,
    page,
  }) => {
    const { user, edition } = await saveTeterboro(app);
    await injectFault(page);
    await listNewEdition(page, await fetchEdition(user, 'bed'));
    await page.goto('/stations/teb/diagram');

    await expect(app.getButton('Retry')).toBeVisible();
    await expect(app.getText(/^A newer edition is in force/)).toBeVisible();
    expect(await getShownHash(page, 'KTEB')).toBe(edition.day.sha256);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

test('a diagram whose file is gone stops saying Saved, and is fetched again', async ({ app, page }) => {
  const { edition } = await saveTeterboro(app);
  await app.goOffline();
  await deleteSavedFile(page, edition.day);
  await page.reload();
  await expect(app.getText('Not saved on this device')).toBeVisible();

  await app.goOnline();

  await expect(app.getText(SAVED_TEXT)).toBeVisible();
});

test('the diagrams of a favorite and of an upcoming trip are saved unasked', async ({ app, page }) => {
  const user = await app.createUser({ fullName: 'Test Captain', phone: '+1 201 555 0100' });
  await user.put('/favorites/syd', {});
  await user.submitTrip({ stationId: 'ams' });
  await app.signIn(user);

  await expect(page.getByRole('button', { name: /^YSSY .* Diagram saved/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^EHAM .* Diagram saved/ })).toBeVisible();
});

test('Save all lists every airport once, and Remove all empties the list', async ({ app, page }) => {
  const user = await app.signInAsNewUser();
  const stations = (await user.get('/network')).body.items.filter((station) => station.diagramUrl);
  const airportCount = new Set(stations.map((station) => station.icao)).size;
  await app.openTab('Profile');
  await page.getByRole('button', { name: /^Offline diagrams/ }).click();

  await page.getByRole('button', { name: /^Save all/ }).click();
  await expect(app.getText('Every diagram is saved')).toBeVisible({ timeout: 60_000 });
  await expect(app.getText(new RegExp(`^${airportCount} airports · [\\d.]+ MB$`))).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Remove all');
  await app.pressButton('Remove');
  await expect(app.getText('No diagrams saved yet')).toBeVisible();
});

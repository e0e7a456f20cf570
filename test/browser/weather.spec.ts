/** The Weather tab, weather fetched ahead for trips, and the forecast at an ETA. */
import { DAY_MS, HOUR_MS } from '@planeside/domain/time';
import { buildUnsetWeather, getTimeFromNow } from '../support/fixtures';
import { buildNotam, buildWeather, formatHoursFromNow } from '../support/weatherFixtures';
import { expect, test } from './support/fixtures';

const WEATHER_PATH = /\/stations\/[^/]+\/weather$/;

function getPart(page, name) {
  return page.getByRole('region', { name, exact: true });
}

async function openWeather(app, icao = 'EHAM') {
  await app.openStation(icao);
  await app.openTab('Weather');
}

/** Replaces the body of the server's weather responses. The server is shared, so its sources stay as they are. */
async function serveWeather(page, report) {
  await page.route(WEATHER_PATH, async (route) =>
    route.fulfill({ response: await route.fetch(), json: report }),
  );
}

async function showReport(app, page, report) {
  await app.signInAsNewUser();
  await serveWeather(page, report);
  await openWeather(app);
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('check 10: cached METAR, TAF and NOTAMs show with "as of" after an offline restart', async ({
  app,
  page,
}) => {
  await app.signInAsNewUser();
  await openWeather(app);
  await expect(app.getText(/^TWY B BTN/)).toBeVisible();
  await app.expectAccessible();

  await app.goOffline();
  await page.goto('/');
  await openWeather(app);

  await expect(app.getText('Not for navigation; verify with official sources.')).toBeVisible();
  await expect(getPart(page, 'METAR')).toContainText(/as of .*\d\d:\d\dZ.*METAR EHAM \d{6}Z/);
  await expect(getPart(page, 'TAF')).toContainText(/as of .*\d\d:\d\dZ.*TAF EHAM \d{6}Z/);
  await expect(getPart(page, 'NOTAMs')).toContainText(/as of .*\d\d:\d\dZ.*TWY B BTN/);
});

test('weather fetched ahead for a trip shows offline two days later, marked as old', async ({
  app,
  page,
}) => {
  const user = await app.createUser();
  await user.submitTrip({ stationId: 'teb' });
  await Promise.all([page.waitForResponse(WEATHER_PATH), app.signIn(user)]);
  await app.goOffline();
  await openWeather(app, 'KTEB');
  await expect(app.getText(/^METAR KTEB/)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await page.reload();

  await expect(getPart(page, 'METAR')).toContainText(/Stale.*METAR KTEB/);
  await expect(getPart(page, 'TAF')).toContainText(/Not up to date.*This TAF expired/);
  await expect(getPart(page, 'Next 24 hours')).toContainText('The saved forecast has run out.');
});

test('weather that was never fetched says offline, and loads on reconnecting', async ({ app }) => {
  await app.signInAsNewUser();
  await app.goOffline();
  await openWeather(app);
  await expect(app.getText('You are offline')).toBeVisible();

  await app.goOnline();

  await expect(app.getText(/^METAR EHAM/)).toBeVisible();
});

test('a METAR that was just fetched is stale two hours after its observation', async ({ app, page }) => {
  await showReport(app, page, buildWeather({ metarAgeMs: 2.1 * HOUR_MS }));

  await expect(app.getText('Stale')).toBeVisible();
  await expect(getPart(page, 'METAR')).not.toContainText('VFR');
});

test('missing and unreadable values never read as fine weather', async ({ app, page }) => {
  await showReport(
    app,
    page,
    buildWeather({ metarBody: '/////KT 9999 FEW010 BKN/// 32/ Q10X9', tafBody: 'CNL' }),
  );

  await expect(app.getText('Category unknown')).toBeVisible();
  await expect(getPart(page, 'METAR')).toContainText(/WindNot reported.*CeilingNot reported/);
  await expect(app.getText('32 °C, dew point not reported')).toBeVisible();
  await expect(app.getText('Not decoded: Q10X9')).toBeVisible();
  await expect(app.getText(/^This TAF was cancelled/)).toBeVisible();
});

test('NOTAMs show permanent and estimated ends, and a schedule without a verdict on now', async ({
  app,
  page,
}) => {
  const notams = [
    buildNotam({ number: 'A0001/27', validTo: null, isPermanent: true }),
    buildNotam({ number: 'A0002/27', validTo: getTimeFromNow(-HOUR_MS), isEndEstimated: true }),
    buildNotam({
      number: 'A0003/27',
      text: 'RWY 06/24 CLSD',
      closure: 'runway',
      schedule: 'DAILY 2200-0500',
    }),
  ];
  await showReport(app, page, buildWeather({ notams }));

  const rows = getPart(page, 'NOTAMs').getByRole('listitem');
  await expect(rows.filter({ hasText: 'A0001/27' })).toContainText('Permanent');
  await expect(rows.filter({ hasText: 'A0002/27' })).toContainText('(estimated)');
  await expect(rows.first()).toContainText('Applies DAILY 2200-0500');
  await expect(rows.first()).not.toContainText(/now|in force/i);
});

test('search finds a NOTAM beyond the first page', async ({ app, page }) => {
  const notams = Array.from({ length: 80 }, (_, index) => buildNotam({ number: `A${index}/27` }));
  const outage = buildNotam({ text: 'RWY 27 PAPI U/S', validFrom: getTimeFromNow(DAY_MS) });
  await showReport(app, page, buildWeather({ notams: [...notams, outage] }));

  await app.getField('Search NOTAMs').fill('runway papi');

  await expect(getPart(page, 'NOTAMs').getByRole('listitem')).toHaveText([/Upcoming.*RWY 27 PAPI U\/S/]);
});

for (const [name, report] of Object.entries({
  'has never answered': buildWeather({ notams: null, asOf: { notams: null }, status: { notams: 'failed' } }),
  'failed after an empty list': buildWeather({ notams: [], status: { notams: 'failed' } }),
  'is not set': buildUnsetWeather('EHAM'),
})) {
  test(`a NOTAM source that ${name} reads "not available", never "No NOTAMs"`, async ({ app, page }) => {
    await showReport(app, page, report);

    await expect(getPart(page, 'NOTAMs')).toContainText(/not available/i);
    await expect(getPart(page, 'NOTAMs')).not.toContainText('No NOTAMs');
  });
}

test('pending NOTAMs appear without a refresh by the user', async ({ app, page }) => {
  await showReport(
    app,
    page,
    buildWeather({ notams: null, asOf: { notams: null }, status: { notams: 'pending' } }),
  );
  await expect(app.getText(/Waiting for the source/)).toBeVisible();

  await serveWeather(page, buildWeather());

  await expect(app.getText('TWY Q CLSD')).toBeVisible();
});

test('Trip Detail shows the forecast at the ETA and leads to the Weather tab', async ({ app, page }) => {
  const user = await app.createUser();
  const trip = await user.submitTrip({ stationId: 'ams', etaUtc: getTimeFromNow(8 * HOUR_MS) });
  const changes = `BECMG ${formatHoursFromNow(2, 4)} 4000 RA BKN008 TEMPO ${formatHoursFromNow(6, 12)} 1200 +RA`;
  await serveWeather(page, buildWeather({ tafBody: `24015KT CAVOK ${changes}` }));
  await page.goto(`/trips/${trip.id}`);
  await app.submitSignIn(user);

  await expect(app.getText('240° 15 kt · 4,000 m · rain · broken 800 ft')).toBeVisible();
  await expect(app.getText('1,200 m · heavy rain')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Full weather');
  await expect(app.getText(/^METAR EHAM/)).toBeVisible();
});

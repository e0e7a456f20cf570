import { HOUR_MS, MINUTE_MS } from '@planeside/domain/time';
import { getTimeFromNow } from '../support/fixtures';
import { PILOT_PROFILE } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { signInToTrip } from './support/formSteps';

test('check 8: a trip to an Australian station shows no flight event', async ({ app, page, backOffice }) => {
  const { trip } = await signInToTrip(app, { stationId: 'syd' });
  await backOffice.reportFlightEvent(trip.id, { kind: 'departed' });
  await backOffice.answerTrip(trip.id, { status: 'confirmed' });

  await page.reload();

  await expect(app.getText('Confirmed')).toBeVisible();
  await expect(app.getText(/Departed/)).toHaveCount(0);
});

test('check 11: Cancel is disabled 30 minutes before the ETA', async ({ app }) => {
  await signInToTrip(app, { etaUtc: getTimeFromNow(30 * MINUTE_MS) });

  await expect(app.getButton('Cancel trip')).toBeDisabled();
  await expect(app.getButton('Call station')).toBeVisible();
  await app.expectAccessible();
});

test('Cancel disables itself as the last hour begins', async ({ app, page }) => {
  await page.clock.install();
  await signInToTrip(app, { etaUtc: getTimeFromNow(70 * MINUTE_MS) });
  await expect(app.getButton('Cancel trip')).toBeEnabled();
  await app.goOffline();

  await page.clock.fastForward(10 * MINUTE_MS);

  await expect(app.getButton('Cancel trip')).toBeDisabled();
});

test("Cancel follows the server's clock when the device's is slow", async ({ app, page }) => {
  await page.clock.setSystemTime(Date.now() - 3 * HOUR_MS);
  await signInToTrip(app, { etaUtc: getTimeFromNow(30 * MINUTE_MS) });

  await expect(app.getButton('Cancel trip')).toBeDisabled();
});

test('a cancelled trip is read-only', async ({ app }) => {
  await signInToTrip(app);

  await app.pressButton('Cancel trip');
  await app.pressButton('Yes, cancel trip');

  await expect(app.getText('Cancelled')).toBeVisible();
  await expect(app.getButton(/^(Update ETA|Edit trip|Cancel trip)$/)).toHaveCount(0);
});

test('an offline cancellation scrolls its pending state into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signInToTrip(app);
  await app.goOffline();

  await app.pressButton('Cancel trip');
  await app.pressButton('Yes, cancel trip');

  await expect(app.getText('Cancellation not sent yet')).toBeInViewport();
  await expect(app.getButton('Call station')).toHaveCount(1);
});

test('the station link opens the diagram and frequencies', async ({ app }) => {
  await signInToTrip(app);

  await app.pressButton(/Diagram, frequencies and weather$/);

  await expect(app.getText('Frequencies')).toBeVisible();
});

test('Update ETA says that a confirmed trip needs a new confirmation', async ({ app, backOffice }) => {
  const { trip } = await signInToTrip(app);
  await backOffice.answerTrip(trip.id, { status: 'confirmed' });

  await app.pressButton('Update ETA');

  await expect(app.getText(/The station will need to confirm a new ETA/)).toBeVisible();
});

test('two taps move the ETA by 30 minutes', async ({ app }) => {
  const { user, trip } = await signInToTrip(app);

  await app.pressButton('Update ETA');
  await app.expectAccessible();
  await app.pressButton(/^\+30 min/);

  const etaUtc = new Date(Date.parse(trip.etaUtc) + 30 * MINUTE_MS).toISOString();
  await expect.poll(user.listTrips).toMatchObject([{ etaUtc, version: 2 }]);
});

test('leaving an edit asks before dropping it', async ({ app }) => {
  await signInToTrip(app, {}, PILOT_PROFILE);
  await app.pressButton('Edit trip');
  await app.getField('Notes').fill('Two dogs on board');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');

  await expect(app.getField('Notes')).toHaveValue('Two dogs on board');
});

test("a conflict with the station shows both values and sends the user's choice", async ({
  app,
  page,
  backOffice,
}) => {
  const { user, trip } = await signInToTrip(app, {}, PILOT_PROFILE);
  await app.goOffline();
  await backOffice.answerTrip(trip.id, { status: 'changed', changes: { pax: 2 } });
  await app.pressButton('Edit trip');
  await app.getField('Passengers').fill('9');
  await app.pressButton('Send changes');
  await app.goOnline();

  await expect(page.getByRole('radio', { name: 'Current: 2' })).toBeVisible();
  await app.expectAccessible();
  await page.getByRole('radio', { name: 'Mine: 9' }).click();
  await app.pressButton('Use these values');

  await expect.poll(user.listTrips).toMatchObject([{ pax: 9, status: 'submitted' }]);
});

test("a changed trip shows the station's message and each old and new value once", async ({
  app,
  page,
  backOffice,
}) => {
  const { trip } = await signInToTrip(app, { services: ['Hangar'] });

  await backOffice.answerTrip(trip.id, {
    status: 'changed',
    message: 'The hangar is full.',
    changes: { services: [] },
  });

  await expect(app.getText('The hangar is full.')).toHaveCount(1);
  await expect(page.getByLabel('Services: was Hangar, now None')).toHaveCount(1);
});

test('a trip opens from its link after an offline restart, marked with its age', async ({ app, page }) => {
  const { trip } = await signInToTrip(app);
  await app.goOffline();

  await page.goto(`/trips/${trip.id}`);

  await expect(app.getText('2 crew · 4 passengers')).toBeVisible();
  await expect(app.getText(/Shown as of/).first()).toBeVisible();
});

test('past trips that cannot be refreshed say so', async ({ app, page }) => {
  await signInToTrip(app);
  await app.pressButton('Cancel trip');
  await app.pressButton('Yes, cancel trip');
  await expect(app.getText('Cancelled')).toBeVisible();
  await app.goOffline();

  await page.goto('/trips?list=past');

  await expect(app.getText(/past trips saved on this device/)).toBeVisible();
});

test('a link opened while signed out leads to its trip after sign-in', async ({ app, page }) => {
  const user = await app.createUser();
  const trip = await user.submitTrip();

  await page.goto(`/trips/${trip.id}`);
  await app.submitSignIn(user);

  await expect(app.getText(`Trip ${trip.reference}`)).toBeVisible();
});

test('"Next leg" offers the next airport and starts from this station', async ({ app }) => {
  await signInToTrip(app, { tailNumber: 'N650GX', nextIcao: 'KDAL' });

  await app.pressButton('Next leg');
  await app.pressButton(/^KDAL /);

  await expect(app.getField('Origin ICAO')).toHaveValue('KTEB');
  await expect(app.getField('Tail number')).toHaveValue('N650GX');
});

test('"File again" copies the request without its ETA', async ({ app }) => {
  await signInToTrip(app, { notes: 'Two dogs on board' });

  await app.pressButton('File again');

  await expect(app.getField('Notes')).toHaveValue('Two dogs on board');
  await expect(app.getField('ETA time (UTC)')).toHaveValue('');
});

test('a trip is shared as text with its status and reference', async ({ app, page }) => {
  const { trip } = await signInToTrip(app);

  await app.pressButton('Share trip');

  await expect(page.getByRole('dialog')).toContainText(`Status: Submitted Reference: ${trip.reference}`);
});

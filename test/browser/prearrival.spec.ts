import { DAY_MS } from '@planeside/domain/time';
import { createEmail, getTimeFromNow, TEST_PASSWORD } from '../support/fixtures';
import { PILOT_PROFILE } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { completeForm, enterEta, openFirstTrip, openForm } from './support/formSteps';

async function enterContactDetails(app) {
  await app.getField('Your name').fill('Test Captain');
  await app.getField('Your phone').fill('+1 201 555 0100');
}

test('a new user files a request, the station is mailed and confirms it', async ({
  app,
  page,
  context,
  findMail,
}) => {
  const email = createEmail();
  await page.goto('/');
  await app.pressButton('Sign up');
  await app.getField('E-mail').fill(email);
  await app.getField('Password').fill(TEST_PASSWORD);
  await app.pressButton('Create account');
  await completeForm(app, 'EHAM');
  await app.getField('Tail number').fill('n123ab');
  await app.getField('Aircraft type').fill('glf6');
  await enterContactDetails(app);
  await app.pressButton('Submit');
  await expect(app.getText('Sent')).toBeVisible();
  const reference = await app.getText(/^\w{4}-\w{4}$/).innerText();
  await app.pressButton('Go to My Trips');

  await expect
    .poll(() => findMail((mail) => mail.subject.includes(reference)))
    .toMatchObject([{ recipients: ['ams.ops@fbo.example'] }]);
  const backOfficePage = await context.newPage();
  await backOfficePage.goto('/back-office/');
  await backOfficePage.getByRole('searchbox').fill(reference);
  const request = backOfficePage.getByRole('article', { name: reference });
  await request.getByRole('button', { name: 'Confirm', exact: true }).click();
  await expect(request).toContainText('confirmed');

  await page.bringToFront();
  await app.openTab('Inbox');
  await app.openTab('My Trips');
  await expect(app.getButton(/^KBED EHAM Confirmed/)).toBeVisible();
});

test('check 4: the profile fills in the tail number and the hotel loyalty number', async ({ app }) => {
  await app.signInAsNewUser(PILOT_PROFILE);
  await openForm(app);

  await expect(app.getField('Tail number')).toHaveValue('N123AB');
  await expect(app.getField('Hotel loyalty number')).toHaveValue('SC-778899');
  await app.expectAccessible();
});

test('check 5: an ETA in the past shows an error and nothing is sent', async ({ app }) => {
  const user = await app.signInAsNewUser(PILOT_PROFILE);
  await openForm(app);
  await app.getField('ETA time (UTC)').fill('0000');
  await app.getField('Origin ICAO').fill('KBED');
  await app.getField('Catering').fill('Far down the page');

  await app.pressButton('Submit');

  await expect(app.getText('The ETA must be in the future.')).toBeInViewport();
  await expect(app.getField('ETA time (UTC)')).toBeFocused();
  expect(await user.listTrips()).toEqual([]);
});

test('check 6: a request submitted offline is pending, also after a restart, then submitted', async ({
  app,
  page,
}) => {
  const user = await app.signInAsNewUser(PILOT_PROFILE);
  await completeForm(app);
  await app.goOffline();
  await app.pressButton('Submit');
  await expect(app.getText('Saved, not sent yet')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Go to My Trips');
  await page.reload();
  await expect(app.getText('Pending')).toBeVisible();

  await app.goOnline();

  await expect(app.getText('Submitted')).toBeVisible();
  expect(await user.listTrips()).toHaveLength(1);
});

test('a request is sent although the system says that the device is offline', async ({ app, page }) => {
  await app.signInAsNewUser(PILOT_PROFILE);
  await completeForm(app);
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));

  await app.pressButton('Submit');

  await expect(app.getText('Sent')).toBeVisible();
});

test('a double tap on Submit files once and still shows the outcome', async ({ app }) => {
  const user = await app.signInAsNewUser(PILOT_PROFILE);
  await completeForm(app);

  await app.getButton('Submit').dblclick({ delay: 60 });

  await expect(app.getText('Sent')).toBeVisible();
  expect(await user.listTrips()).toHaveLength(1);
});

test('"Next leg" on Confirmation starts from that station, also offline', async ({ app }) => {
  await app.signInAsNewUser(PILOT_PROFILE);
  await completeForm(app, 'KTEB');
  await app.goOffline();
  await app.pressButton('Submit');

  await app.pressButton('Next leg');
  await app.openStation('EHAM');

  await expect(app.getField('Origin ICAO')).toHaveValue('KTEB');
});

test('a mailed copy of an unsent request quotes the reference that the trip later has', async ({
  app,
  page,
}) => {
  const user = await app.signInAsNewUser(PILOT_PROFILE);
  await completeForm(app);
  await app.goOffline();
  await app.pressButton('Submit');
  await app.pressButton('E-mail request');

  await app.goOnline();
  await expect.poll(user.listTrips).toHaveLength(1);

  const [{ reference }] = await user.listTrips();
  await expect(page.getByRole('dialog')).toContainText(
    `The same request will follow from the app with reference ${reference}`,
  );
});

test("the server's error lands on its field, and the corrected request is sent", async ({ app, page }) => {
  await app.signInAsNewUser(PILOT_PROFILE);
  await completeForm(app);
  const corruptOrigin = (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), originIcao: 'X' } });
  await page.route('**/prearrivals', corruptOrigin, { times: 1 });

  await app.pressButton('Submit');
  await expect(app.getField('Origin ICAO')).toHaveAttribute('aria-invalid', 'true');
  await app.getField('Origin ICAO').fill('KBOS');
  await app.pressButton('Submit');

  await expect(app.getText('Sent')).toBeVisible();
});

test('a draft survives a kill and is gone once it is filed', async ({ app, page }) => {
  await app.signInAsNewUser(PILOT_PROFILE);
  await openForm(app);
  await app.getField('Origin ICAO').fill('KBED');
  await expect(app.getText('Draft saved')).toBeVisible();

  await page.goto('/trips');
  await page.getByRole('radio', { name: 'Drafts · 1' }).click();
  await app.pressButton(/^KBED KTEB Draft/);
  await enterEta(app);
  await app.pressButton('Submit');
  await app.pressButton('Go to My Trips');

  await expect(app.getButton(/^KBED KTEB Submitted/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Drafts', exact: true })).toBeVisible();
});

test('an untouched form leaves no draft', async ({ app, page }) => {
  await app.signInAsNewUser(PILOT_PROFILE);
  await openForm(app);
  await app.pressButton('Back');

  await page.goto('/trips?list=drafts');

  await expect(app.getText('No drafts')).toBeVisible();
});

test('editing the form changes the request and not the profile', async ({ app }) => {
  const user = await app.signInAsNewUser(PILOT_PROFILE);
  await completeForm(app);
  await app.pressButton('More: Hotel rooms');
  await app.getField('Hotel loyalty number').fill('SC-000001');
  await app.pressButton('Submit');

  const travel = {
    rooms: 1,
    hotelLoyaltyNumber: 'SC-000001',
    hotelLoyaltyProgram: 'Stay Club',
    hotelPreference: 'Quiet floor',
  };
  await expect.poll(user.listTrips).toMatchObject([{ travel }]);
  expect((await user.get('/profile')).body).toMatchObject(PILOT_PROFILE);
});

test('a name and phone that the profile lacks are saved to it on request', async ({ app, page }) => {
  const user = await app.signInAsNewUser({ aircraft: PILOT_PROFILE.aircraft });
  await completeForm(app);
  await enterContactDetails(app);
  await page.getByRole('switch', { name: 'Save these to my profile' }).click();

  await app.pressButton('Submit');

  await expect.poll(async () => (await user.get('/profile')).body.fullName).toBe('Test Captain');
});

test('an ETA outside opening hours is noted', async ({ app }) => {
  await app.signInAsNewUser(PILOT_PROFILE);
  await openForm(app, 'EHAM');

  await app.getField('ETA time (UTC)').fill('0130z');

  await expect(app.getText(/outside opening hours/)).toBeVisible();
});

test('the same tail at the station within three hours is noted', async ({ app }) => {
  const user = await app.createUser(PILOT_PROFILE);
  const { reference } = await user.submitTrip({ etaUtc: getTimeFromNow(1.1 * DAY_MS) });
  await app.signIn(user);

  await completeForm(app);

  await expect(app.getText(/N123AB is already expected/)).toContainText(reference);
});

test('a request discarded offline never reaches the station', async ({ app }) => {
  const user = await app.signInAsNewUser(PILOT_PROFILE);
  await completeForm(app);
  await app.goOffline();
  await app.pressButton('Submit');
  await app.pressButton('Go to My Trips');
  await openFirstTrip(app);
  await app.pressButton('Discard request');
  await app.pressButton('Yes, discard');
  await expect(app.getButton('New pre-arrival')).toBeVisible();

  await app.goOnline();

  await expect(app.getText('No trips')).toBeVisible();
  expect(await user.listTrips()).toEqual([]);
});

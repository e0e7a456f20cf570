import { createEmail, TEST_PASSWORD } from '../support/fixtures';
import { createWrongCode, listMailedCodes } from '../support/mailedCodes';
import { PILOT_PROFILE } from './support/appDriver';
import { expect, test } from './support/fixtures';

const STATION_LIST_HEADING = /^All stations/;

async function waitForCode(findMail, email, purpose) {
  const getCode = async () => listMailedCodes(await findMail(() => true), email, purpose)[0];
  await expect.poll(getCode).toBeDefined();
  return getCode();
}

async function signInWithFingerprintEnabled(app, page) {
  await page.addInitScript("localStorage['device.biometrics'] = 'fingerprint'");
  const user = await app.signInAsNewUser(PILOT_PROFILE);
  await app.expectAccessible();
  await app.pressButton('Turn on fingerprint');
  await app.pressButton('Touch the sensor');
  await expect(app.getText(/^Turned on/)).toBeVisible();
  return user;
}

test('check 9: after a relaunch, the fingerprint opens Stations without a password', async ({
  app,
  page,
}) => {
  await signInWithFingerprintEnabled(app, page);
  await page.goto('/');
  await expect(app.getText('Unlock Planeside')).toBeVisible();
  await expect(page.getByText(STATION_LIST_HEADING)).toHaveCount(0);

  await app.pressButton('Touch the sensor');
  await expect(app.getText(STATION_LIST_HEADING)).toBeVisible();
});

test('three wrong fingers lead to the password', async ({ app, page }) => {
  await signInWithFingerprintEnabled(app, page);
  await page.goto('/');
  for (let count = 0; count < 3; count += 1) await app.pressButton('Use the wrong finger');

  await expect(app.getText(/^Not recognized after three tries/)).toBeVisible();
  await expect(app.getButton('Use fingerprint')).toHaveCount(0);
});

test('a launch link shows nothing personal until the fingerprint passes', async ({ app, page }) => {
  await signInWithFingerprintEnabled(app, page);
  await page.goto('/profile');
  await app.pressButton('Use password');
  await app.expectAccessible();
  await expect(page.getByText(PILOT_PROFILE.fullName)).toHaveCount(0);

  await app.pressButton('Use fingerprint');
  await app.pressButton('Touch the sensor');
  await expect(app.getText(PILOT_PROFILE.fullName)).toBeVisible();
});

test('a new user confirms the address with the code that sign-up mailed', async ({ app, page, findMail }) => {
  const email = createEmail();
  await page.goto('/sign-up');
  await app.getField('E-mail').fill(email);
  await app.getField('Password').fill(TEST_PASSWORD);
  await app.pressButton('Create account');
  await app.openTab('Profile');
  await app.pressButton(/^Confirm your e-mail/);
  await app.expectAccessible();
  await app.getField('6-digit code').fill(await waitForCode(findMail, email, 'verify'));
  await app.pressButton('Confirm');

  await expect(page.getByText('Confirm your e-mail')).toHaveCount(0);
});

test('a forgotten password is reset, also after a mistyped code', async ({ app, page, findMail }) => {
  const { email } = await app.createUser();
  await page.goto('/');
  await app.getField('E-mail').fill(email);
  await app.pressButton('Forgot password?');
  await app.pressButton('Send code');
  const code = await waitForCode(findMail, email, 'reset');
  await app.getField('6-digit code').fill(createWrongCode(code));
  await app.getField('New password').fill('a new password');
  await app.pressButton('Set password and sign in');
  await expect(app.getText(/^This code is wrong/)).toBeVisible();
  await app.expectAccessible();

  await app.getField('6-digit code').fill(code);
  await app.pressButton('Set password and sign in');
  await expect(app.getText(STATION_LIST_HEADING)).toBeVisible();
});

test('an account is deleted after a confirmation that names its upcoming trip', async ({ app }) => {
  const user = await app.signInAsNewUser(PILOT_PROFILE);
  const trip = await user.submitTrip();
  await app.openTab('Profile');
  await app.pressButton('Delete account');
  await expect(app.getText(new RegExp(trip.reference))).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Delete my account');

  await expect(app.getText('Your account has been deleted.')).toBeVisible();
  expect((await user.get('/profile')).status).toBe(401);
});

/** Opens every signed-in screen by its link, at the widths and in the theme that the other specs do not use. */
import { PILOT_PROFILE } from './support/appDriver';
import { expect, test } from './support/fixtures';

/** Each path, and a text that shows once the screen has its data. */
const EXPECTED_TEXT_BY_PATH = {
  '/': /^All stations/,
  '/favorites': 'Amsterdam Schiphol',
  '/trips': 'Changed',
  '/inbox': '1 unread',
  '/profile': 'Stay Club',
  '/profile/details': 'Save',
  '/profile/aircraft': 'Save',
  '/profile/programs': 'Save',
  '/profile/diagrams': /^Save all/,
  '/stations/ams': 'ams.ops@fbo.example',
  '/stations/ams/services': 'Ground power',
  '/stations/ams/airport': /^Saved on this device/,
  '/stations/ams/diagram': 'EHAM diagram',
  '/stations/ams/weather': 'Visibility',
  '/stations/ams/local': 'Our picks',
  '/pre-arrival': 'Choose a station',
  '/pre-arrival/ams': 'Travel needs',
  '/trips/:tripId': 'Timeline',
  '/trips/:tripId/edit': 'Travel needs',
  '/trips/:tripId/confirmation': 'Sent',
};

for (const [width, height, colorScheme] of [
  [320, 568, 'dark'],
  [820, 1180, 'light'],
  [1280, 800, 'dark'],
]) {
  test(`every screen opens without a serious axe violation at ${width} wide, ${colorScheme}`, async ({
    app,
    page,
    backOffice,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    const user = await app.createUser(PILOT_PROFILE);
    await user.put('/favorites/ams');
    const trip = await user.submitTrip({ stationId: 'ams' });
    await backOffice.answerTrip(trip.id, { status: 'changed', changes: { pax: 2 } });
    await app.signIn(user);

    for (const [path, expectedText] of Object.entries(EXPECTED_TEXT_BY_PATH)) {
      await test.step(path, async () => {
        await page.goto(path.replace(':tripId', trip.id));
        await expect(app.getText(expectedText).first()).toBeVisible();
        await app.expectAccessible();
      });
    }
  });
}

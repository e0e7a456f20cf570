import { PILOT_PROFILE } from './support/appDriver';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  /** Signed in, on the Profile tab. */
  user: [
    async ({ app }, use) => {
      const user = await app.signInAsNewUser(PILOT_PROFILE);
      await app.openTab('Profile');
      await use({ ...user, fetchProfile: async () => (await user.get('/profile')).body });
    },
    { auto: true },
  ],
});

test('a new default aircraft replaces the old default', async ({ app, page }) => {
  await app.pressButton('Add aircraft');
  await app.getField('Tail number').fill(' vh-abc ');
  await app.getField('Aircraft type').fill('pc24');
  await page.getByRole('switch', { name: 'Default aircraft' }).click();
  await app.expectAccessible();
  await app.pressButton('Save');

  await expect(app.getButton(/Default$/)).toHaveAccessibleName('VH-ABC PC24 Default');
  await app.expectAccessible();
});

test('a loyalty program is deleted after a question', async ({ app }) => {
  await app.pressButton(/^Stay Club/);
  await app.expectAccessible();
  await app.pressButton('Delete program');
  await app.pressButton('Delete');
  await expect(app.getText(/^No programs yet/)).toBeVisible();
});

test("another device's edit is shown before it can be replaced", async ({ app, user }) => {
  await app.pressButton('Edit details');
  await app.getField('Company').fill('Local Air');
  await user.put('/profile', { version: 2, company: 'Remote Air' });
  await app.pressButton('Save');
  await expect(app.getText(/Company: Remote Air/)).toBeVisible();
  expect((await user.fetchProfile()).company).toBe('Remote Air');
  await app.expectAccessible();

  await app.pressButton('Save my version');
  await expect.poll(user.fetchProfile).toMatchObject({ company: 'Local Air' });
});

test('discarding an edit leaves the profile as it was', async ({ app }) => {
  await app.pressButton('Edit details');
  await app.getField('Company').fill('Local Air');
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expect(app.getText(PILOT_PROFILE.company)).toBeVisible();
});

test('the theme and notification settings survive a relaunch', async ({ page }) => {
  const darkTheme = page.getByRole('radio', { name: 'Dark' });
  const notifications = page.getByRole('switch', { name: 'Notifications' });
  await darkTheme.click();
  await notifications.click();
  await page.reload();

  await expect(darkTheme).toBeChecked();
  await expect(notifications).not.toBeChecked();
});

test('About gives the version and credits', async ({ app }) => {
  await app.pressButton(/^About Version \d+\.\d+\.\d+$/);
  await expect(app.getText(/Open-Meteo/)).toBeVisible();
  await app.expectAccessible();
});

import { createEmail, TEST_PASSWORD } from '../support/fixtures';
import { expect, test } from './support/fixtures';

const getRow = (page, icao) => page.getByRole('button', { name: new RegExp(`^${icao} `) });
const getTop = async (locator) => (await locator.boundingBox()).y;

async function listFavoriteIds(user) {
  return (await user.get('/favorites')).body.items.map((favorite) => favorite.stationId).sort();
}

/** The favorites are added through the API, as another device would add them. */
async function openFavorites(app, stationIds) {
  const user = await app.signInAsNewUser();
  for (const stationId of stationIds) await user.put(`/favorites/${stationId}`);
  await app.openTab('Favorites');
  return user;
}

async function swipeLeft(page, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 10 - distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('check 1: a new account has empty Favorites and My Trips', async ({ app, page }) => {
  await page.goto('/sign-up');
  await app.getField('E-mail').fill(createEmail());
  await app.getField('Password').fill(TEST_PASSWORD);
  await app.pressButton('Create account');

  await app.openTab('My Trips');
  await expect(app.getText('No trips')).toBeVisible();
  await app.openTab('Favorites');
  await expect(app.getText('No favorites yet')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Browse stations');
  await expect(app.getText(/^All stations/)).toBeVisible();
});

test('check 12: a starred station is on top of the list and in Favorites', async ({ app, page }) => {
  await app.signInAsNewUser();
  await app.openStation('LSZH');
  await app.pressButton('Add to favorites');
  await app.pressButton('Back');
  await app.pressButton('Clear search');

  await expect
    .poll(async () => (await getTop(getRow(page, 'EHAM'))) - (await getTop(getRow(page, 'LSZH'))))
    .toBeGreaterThan(0);
  await app.openTab('Favorites');
  await expect(app.getButton('Remove Zürich from favorites')).toBeVisible();
  await app.expectAccessible();
});

test('a swipe removes a favorite, and Undo restores it', async ({ app, page }) => {
  const user = await openFavorites(app, ['ams', 'teb']);

  await swipeLeft(page, getRow(page, 'EHAM'), 200);
  await expect.poll(() => listFavoriteIds(user)).toEqual(['teb']);
  await expect(app.getText('1 station')).toBeVisible();

  await app.pressButton('Undo');
  await expect(getRow(page, 'EHAM')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => listFavoriteIds(user)).toEqual(['ams', 'teb']);
});

test('a favorite removed offline with its button goes at once and syncs later', async ({ app, page }) => {
  const user = await openFavorites(app, ['teb']);
  await expect(getRow(page, 'KTEB')).toBeVisible();
  await app.goOffline();

  await app.pressButton('Remove Teterboro from favorites');
  await expect(app.getText('No favorites yet')).toBeVisible();

  await app.goOnline();
  await expect.poll(() => listFavoriteIds(user)).toEqual([]);
});

import { expect, test } from './support/fixtures';

const ROW_NAME = /^[A-Z]{4} /;
const NEAR_SYDNEY = { latitude: -34.4335, longitude: 151.1895 };

const getRows = (page) => page.getByRole('button', { name: ROW_NAME });
const chooseOption = (page, name) => page.getByRole('radio', { name }).click();

/** The list recycles its rows, so their order on screen is not their order in the document. */
async function getTopRowText(page) {
  return getRows(page).evaluateAll(
    (rows) =>
      rows.sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)[0]
        ?.textContent,
  );
}

/** Pixels between the centers of `marker` and the map. */
async function getOffsetFromCenter(page, marker) {
  const [mapBox, markerBox] = await Promise.all([
    page.getByRole('region', { name: 'Map' }).boundingBox(),
    marker.boundingBox(),
  ]);
  return Math.hypot(
    markerBox.x + markerBox.width / 2 - (mapBox.x + mapBox.width / 2),
    markerBox.y + markerBox.height / 2 - (mapBox.y + mapBox.height / 2),
  );
}

test('search works offline, ignoring case, accents and spaces', async ({ app, page }) => {
  await app.signInAsNewUser();
  await app.expectAccessible();
  await app.goOffline();
  await app.getField('Search stations').fill('  SAO  paulo ');

  await expect(getRows(page)).toHaveText([/São Paulo Guarulhos/]);
});

test('the country filter applies to the list and the map', async ({ app, page }) => {
  await app.signInAsNewUser();
  await app.pressButton('All countries');
  await app.expectAccessible();
  await chooseOption(page, 'France 1 station');
  await expect(getRows(page)).toHaveText([/Paris, France/]);

  await chooseOption(page, 'Map');
  await expect(app.getButton('Paris Le Bourget, LFPB')).toBeVisible();
  await expect(app.getButton('London Farnborough, EGLF')).toBeHidden();
});

test('location granted: Nearest sorts in nautical miles and the map centers on the user', async ({
  app,
  page,
  context,
}) => {
  await app.signInAsNewUser();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(NEAR_SYDNEY);

  await chooseOption(page, 'Nearest');
  await expect.poll(() => getTopRowText(page)).toMatch(/^YSSY.*30 NM$/);

  await chooseOption(page, 'Map');
  await expect.poll(() => getOffsetFromCenter(page, page.getByLabel('Your position'))).toBeLessThan(30);
});

test('location denied: Nearest stays hidden and the map centers on the first favorite', async ({
  app,
  page,
  context,
}) => {
  const user = await app.createUser();
  await user.put('/favorites/dxb');
  await app.signIn(user);
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);

  await chooseOption(page, 'Nearest');
  await expect(app.getText('Nearest')).toBeHidden();
  await page.reload();
  await expect(app.getText(/^All stations/)).toBeVisible();
  await expect(app.getText('Nearest')).toBeHidden();

  await chooseOption(page, 'Map');
  await expect
    .poll(() => getOffsetFromCenter(page, app.getButton('Dubai International, OMDB')))
    .toBeLessThan(30);
});

test('a cluster zooms in, and a marker raises a card that calls the station', async ({ app, page }) => {
  await app.signInAsNewUser();
  await chooseOption(page, 'Map');
  await app.getField('Search stations').fill('terdam');
  await expect(page.getByRole('button', { name: /^Group of/ })).toHaveCount(1);

  await app.pressButton('Group of 2 stations');
  await app.pressButton('Rotterdam The Hague, EHRD');
  await app.expectAccessible();
  await app.pressButton('Call Rotterdam The Hague');

  await expect(app.getText(/^tel:\+31/)).toBeVisible();
});

test('on a tablet, both stations at one airport open from the map beside the list', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1100 });
  await app.signInAsNewUser();
  await app.getField('Search stations').fill('KVNY');
  await expect(getRows(page)).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^Group of/ })).toHaveCount(1);
  await app.pressButton('Group of 2 stations');

  for (const name of ['Van Nuys North', 'Van Nuys South']) {
    await app.pressButton(`View station ${name}`);
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await app.pressButton('Back');
  }
});

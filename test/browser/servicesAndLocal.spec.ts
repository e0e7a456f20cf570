import { expect, test } from './support/fixtures';

const getPick = (page) => page.getByRole('button', { name: /^De Gouden Reiger Restaurant · 2\.2\skm$/ });
const getGuideEntry = (page) =>
  page.getByRole('button', { name: /Oyster Bar Restaurant · \d\.\d\skm Rated 4\.5 out of 5$/ });

/** Overrides fields of the server's guide responses. */
async function overrideGuide(page, overrides) {
  await page.route('**/guide', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
}

test.beforeEach(async ({ app }) => {
  await app.signInAsNewUser();
  await app.openStation('EHAM');
});

test('a requestable service opens the form with it ticked', async ({ app, page }) => {
  await app.openTab('Services');
  await app.expectAccessible();
  await app.pressButton('Hangar Request');

  await expect(page.getByRole('checkbox', { name: 'Hangar' })).toBeChecked();
});

test('a category chip filters the picks and the guide', async ({ app, page }) => {
  await app.openTab('Local');
  await expect(getGuideEntry(page)).toBeVisible();
  await app.expectAccessible();
  await page.getByRole('radio', { name: 'Hotel' }).click();

  await expect(page.getByRole('button', { name: /\skm/ })).toHaveText([
    /Polderlicht Hotel/,
    /House Hotel/,
    /Suites/,
  ]);
});

test("a pick opens its detail, and a guide entry's detail links to its source", async ({ app, page }) => {
  await app.openTab('Local');
  await getPick(page).click();
  await expect(app.getText(/^North Sea fish/)).toBeVisible();
  await app.pressButton('Back');

  await getGuideEntry(page).click();
  await app.expectAccessible();
  const [popup] = await Promise.all([page.waitForEvent('popup'), app.pressButton('View on Tripadvisor')]);
  await expect(popup).toHaveURL(/\/places\/\d+$/);
});

test('"No entries nearby" appears for an empty guide, not for a failed one', async ({ app, page }) => {
  await overrideGuide(page, { status: 'failed', items: null, asOf: null });
  await app.openTab('Local');
  await expect(app.getText('Could not load the guide')).toBeVisible();
  await expect(app.getText('No entries nearby')).toBeHidden();
  await expect(getPick(page)).toBeVisible();

  await overrideGuide(page, { items: [] });
  await app.pressButton('Retry');
  await expect(app.getText('No entries nearby')).toBeVisible();
});

test('a guide that the source could not refresh shows with "as of"', async ({ app, page }) => {
  await overrideGuide(page, { status: 'failed', asOf: '2026-03-06T10:00:00Z' });
  await app.openTab('Local');

  await expect(getGuideEntry(page)).toBeVisible();
  await expect(app.getText(/as of 6 Mar.*10:00Z/)).toBeVisible();
});

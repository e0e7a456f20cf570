import { DAY_MS } from '@planeside/domain/time';
import { getTimeFromNow } from '../support/fixtures';
import { expect, test } from './support/fixtures';

/** Files the request after the page has opened, so every test also shows that it arrives without a reload. */
async function openRequest(page, app, overrides) {
  const user = await app.createUser();
  await page.goto('/back-office/');
  const trip = await user.submitTrip(overrides);
  await page.getByRole('searchbox').fill(trip.reference);
  const card = page.getByRole('article', { name: trip.reference });
  const fetchTrip = async () => (await user.get(`/prearrivals/${trip.id}`)).body;
  return { user, trip, card, fetchTrip };
}

test('confirms a request with a message', async ({ page, app }) => {
  const { card, fetchTrip } = await openRequest(page, app);
  await card.getByLabel('Message to the crew').fill('Stand 4');

  await card.getByRole('button', { name: 'Confirm' }).click();

  await expect(card.getByRole('status')).toHaveText('confirmed');
  expect((await fetchTrip()).timeline.at(-1)).toMatchObject({ kind: 'confirmed', message: 'Stand 4' });
});

test('changes the ETA, fuel and services', async ({ page, app }) => {
  const { card, fetchTrip } = await openRequest(page, app, { services: ['Red carpet'] });
  const etaMinute = getTimeFromNow(2 * DAY_MS).slice(0, 16);
  await app.pressButton('Change');
  await card.getByLabel('ETA (UTC)').fill(etaMinute);
  await card.getByLabel('Fuel type').selectOption('Jet A');
  await card.getByLabel('Quantity').fill('800');
  await card.getByRole('combobox', { name: 'Unit' }).selectOption('USG');
  await card.getByLabel('Red carpet').uncheck();
  await app.expectAccessible();

  await app.pressButton('Send changes');

  await expect(card.getByRole('status')).toHaveText('changed');
  expect(await fetchTrip()).toMatchObject({ etaUtc: `${etaMinute}:00.000Z`, fuelQty: 800, services: [] });
});

test('completes a trip after reporting every flight event', async ({ page, app }) => {
  const { card, fetchTrip } = await openRequest(page, app);
  for (const name of ['Departed', 'En route', 'Delayed', 'Landed']) {
    await app.pressButton(name);
    await expect(card.getByRole('definition').filter({ hasText: name })).toBeVisible();
  }

  await app.pressButton('Complete');

  await expect(card.getByRole('status')).toHaveText('completed');
  expect((await fetchTrip()).flightEvents).toHaveLength(4);
});

test("shows the server's refusal", async ({ page, app }) => {
  const { card } = await openRequest(page, app);
  await app.pressButton('Complete');
  await expect(card.getByRole('alert')).toContainText('only after its ETA');
});

test('keeps a typed message when an amendment arrives', async ({ page, app }) => {
  const { user, trip, card } = await openRequest(page, app);
  await card.getByLabel('Message to the crew').fill('Stand 4');

  await user.patch(`/prearrivals/${trip.id}`, { changeId: 'a', version: 1, notes: '<b>Two dogs</b>' });

  await expect(card.getByText('<b>Two dogs</b>', { exact: true })).toBeVisible();
  await expect(card.getByLabel('Message to the crew')).toHaveValue('Stand 4');
  await expect(card.getByLabel('Message to the crew')).toBeFocused();
});

test("shows the station's mail as text", async ({ page, app }) => {
  const { card } = await openRequest(page, app, { notes: '<b>Two dogs</b>' });
  await app.openTab('Mail');
  await card.getByText(/^To /).click();
  await expect(card.getByText('Notes: <b>Two dogs</b>')).toBeVisible();
});

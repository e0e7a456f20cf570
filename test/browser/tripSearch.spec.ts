import { PILOT_PROFILE } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { completeForm } from './support/formSteps';

test('trips are found by tail, airport or reference', async ({ app }) => {
  const user = await app.createUser();
  await user.submitTrip();
  const { reference } = await user.submitTrip({ stationId: 'ams', tailNumber: 'PH-JTR' });
  await app.signIn(user);
  await app.openTab('My Trips');

  for (const query of ['phjtr', 'eham', reference.toLowerCase()]) {
    await app.getField('Search trips').fill(query);
    await expect(app.getButton(/^KBED [A-Z]{4} /)).toHaveText([/PH-JTR/]);
  }
  await app.expectAccessible();
});

test('a search in Upcoming leads to a match in Past', async ({ app }) => {
  const user = await app.createUser();
  const { id, reference } = await user.submitTrip();
  await user.post(`/prearrivals/${id}/cancel`, {});
  await app.signIn(user);
  await app.openTab('My Trips');

  await app.getField('Search trips').fill(reference);
  await app.pressButton('Show past trips');

  await expect(app.getButton(/^KBED KTEB Cancelled/)).toBeVisible();
});

test('an earlier search does not hide a request that was just filed', async ({ app }) => {
  await app.signInAsNewUser(PILOT_PROFILE);
  await app.openTab('My Trips');
  await app.getField('Search trips').fill('eham');
  await app.openTab('Stations');
  await completeForm(app, 'KTEB');

  await app.pressButton('Submit');
  await app.pressButton('Go to My Trips');

  await expect(app.getButton(/^KBED KTEB Submitted/)).toBeVisible();
});

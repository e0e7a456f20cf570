/** Steps on the pre-arrival form and in My Trips that several specs share. */
import { DAY_MS, formatClock, formatDate } from '@planeside/domain/time';

export async function openForm(app, icao = 'KTEB') {
  await app.openStation(icao);
  await app.pressButton('Pre-arrival');
}

export async function enterEta(app, etaMs = Date.now() + DAY_MS) {
  await app.pressButton(/^ETA date/);
  if (new Date(etaMs).getUTCMonth() !== new Date().getUTCMonth()) await app.pressButton('Next month');
  await app.pressButton(formatDate(etaMs));
  await app.getField('ETA time (UTC)').fill(formatClock(etaMs).replace(':', ''));
}

/** Opens the form and enters all that a returning pilot has to. */
export async function completeForm(app, icao) {
  await openForm(app, icao);
  await enterEta(app);
  await app.getField('Origin ICAO').fill('kbed');
}

/** Opens the first upcoming trip from KBED, the origin of test trips. */
export async function openFirstTrip(app) {
  await app.openTab('My Trips');
  await app
    .getButton(/^KBED [A-Z]{4} /)
    .first()
    .click();
}

/** Signs in as a new user who has one trip, and opens it. */
export async function signInToTrip(app, overrides, profile) {
  const user = await app.createUser(profile);
  const trip = await user.submitTrip(overrides);
  await app.signIn(user);
  await openFirstTrip(app);
  return { user, trip };
}

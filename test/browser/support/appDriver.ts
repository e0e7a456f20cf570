/** Drives the app in one page, as one device. */
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import { createHttpClient, requireSuccess } from '../../../dev/httpClient';
import { buildSubmission, createEmail, TEST_PASSWORD } from '../../support/fixtures';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

export const PILOT_PROFILE = {
  fullName: 'Test Captain',
  phone: '+1 201 555 0100',
  company: 'Example Air',
  aircraft: [
    { tailNumber: 'N123AB', type: 'GLF6', isDefault: true },
    { tailNumber: 'PH-JTR', type: 'C68A' },
  ],
  loyaltyPrograms: [
    { kind: 'hotel', programName: 'Stay Club', memberNumber: 'SC-778899', preference: 'Quiet floor' },
  ],
};

export async function createAppDriver(page, { apiUrl }) {
  const sockets = new Set();
  let isOffline = false;
  let isLive = false;

  // Nothing is enrolled unless a test says so, which keeps the fingerprint offer out of other tests.
  await page.addInitScript("localStorage['device.biometrics'] ??= 'none'");

  // Only the API is cut off, so that the page, like an installed app, still starts while offline.
  await page.route(`${apiUrl}/**`, (route) =>
    isOffline ? route.abort('internetdisconnected') : route.fallback(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isOffline) return socket.close();
    sockets.add(socket);
    socket.connectToServer().onMessage((message) => {
      // "40" is socket.io's acknowledgement of a connection.
      isLive ||= String(message).startsWith('40');
      socket.send(message);
    });
  });

  async function setOffline(value) {
    isOffline = value;
    if (isOffline) await Promise.all([...sockets].map((socket) => socket.close()));
    sockets.clear();
    await page.evaluate((type) => window.dispatchEvent(new Event(type)), isOffline ? 'offline' : 'online');
  }

  // Screens beneath the current one stay mounted, hidden from assistive technology.
  const onCurrentScreen = page.locator(':not([aria-hidden="true"] *)');
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getField = (name) => page.getByRole('textbox', { name, exact: true });

  const driver = {
    getButton,
    getField,
    /** A string must match an element's whole text; use a regular expression for a part. */
    getText: (text) => page.getByText(text, { exact: true }).and(onCurrentScreen).filter({ visible: true }),
    pressButton: (name) => getButton(name).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    isLiveChannelConnected: () => isLive,
    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),

    /** Creates an account through the API and returns its HTTP client. */
    async createUser(profile) {
      const email = createEmail();
      const grant = await requireSuccess(
        createHttpClient(apiUrl).post('/auth/signup', { email, password: TEST_PASSWORD }),
      );
      const client = createHttpClient(apiUrl, grant.token);
      if (profile) await requireSuccess(client.put('/profile', { version: 1, ...profile }));
      return {
        ...client,
        email,
        submitTrip: (overrides) => requireSuccess(client.post('/prearrivals', buildSubmission(overrides))),
        listTrips: async () => (await requireSuccess(client.get('/prearrivals'))).items,
      };
    },

    /** Fills in the Sign in screen, which must be showing. */
    async submitSignIn(user) {
      await getField('E-mail').fill(user.email);
      await getField('Password').fill(TEST_PASSWORD);
      await driver.pressButton('Sign in');
    },

    /** Launches the app, signs in and waits for the station list. */
    async signIn(user) {
      await page.goto('/');
      await driver.submitSignIn(user);
      await expect(page.getByText(/^All stations/)).toBeAttached();
    },

    async signInAsNewUser(profile) {
      const user = await driver.createUser(profile);
      await driver.signIn(user);
      return user;
    },

    /** From the Stations tab. */
    async openStation(icao) {
      await getField('Search stations').fill(icao);
      await page
        .getByRole('button', { name: new RegExp(`^${icao} `) })
        .first()
        .click();
    },

    /** Fails on a serious or critical axe violation on the current screen. */
    async expectAccessible() {
      await page.addScriptTag({ path: AXE_PATH });
      const findViolations = async () => {
        const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
        return violations
          .filter((violation) => ['serious', 'critical'].includes(violation.impact))
          .map((violation) => `${violation.id}: ${violation.nodes[0].html.slice(0, 300)}`);
      };
      // Polled, because colors are blended while a sheet fades in.
      await expect.poll(findViolations).toEqual([]);
    },
  };
  return driver;
}

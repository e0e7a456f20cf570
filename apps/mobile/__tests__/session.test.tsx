import { act, screen, waitFor } from '@testing-library/react-native';
import { createEmail, TEST_PASSWORD } from '../../../test/support/fixtures';
import { createMemoryApi, TRANSPORTS } from '../../../test/support/memoryClients';
import { setOnline } from '../src/stores/connection';
import {
  findSignInScreen,
  findStationList,
  getAccount,
  listFilledTables,
  queueRequestOffline,
  signOut,
  toggleSwitch,
} from './support/accountSteps';
import { createTestDevice, fillField, openTab, pressButton } from './support/testDevice';

let device;
beforeEach(async () => {
  device = await createTestDevice();
});

function waitForRevocation(token) {
  const api = createMemoryApi(device.server, { transport: TRANSPORTS.online }, { token });
  return waitFor(() => expect(api.fetchProfile()).rejects.toMatchObject({ code: 'unauthorized' }));
}

function sendRejectedRequest(api) {
  return act(() => expect(api.fetchProfile()).rejects.toMatchObject({ code: 'unauthorized' }));
}

describe('remember me', () => {
  it('opens the app offline when on', async () => {
    await device.launchSignedIn();
    device.network.transport = TRANSPORTS.offline;
    await device.launchApp();
    expect(await findStationList()).toBeOnTheScreen();
  });

  it('keeps the token in memory only when off', async () => {
    await device.launchApp();
    await toggleSwitch('Remember me');
    await device.submitSignIn();
    await findStationList();
    expect(device.platform.secureStorage.values.size).toBe(0);

    await device.launchApp();
    expect(await findSignInScreen()).toBeOnTheScreen();
  });

  it('discards and revokes a token left from an earlier install', async () => {
    await device.launchSignedIn();
    const { token } = getAccount();
    device.platform.preferenceStorage.values.clear();
    await device.launchApp();

    expect(await findSignInScreen()).toBeOnTheScreen();
    await waitForRevocation(token);
  });

  it('signs in, and says so, when the secure store cannot be written', async () => {
    jest.spyOn(device.platform.secureStorage, 'setItem').mockRejectedValue(new Error('keystore failure'));
    await device.launchApp();
    await device.submitSignIn();
    expect(await screen.findByText(/could not remember you/)).toBeOnTheScreen();
    expect(await findStationList()).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  beforeEach(() => device.launchSignedIn());

  it('warns of an unsent request', async () => {
    await queueRequestOffline(device);
    await openTab('Profile');
    await pressButton('Sign out');
    expect(await screen.findByText(/^1 request has not reached the station/)).toBeOnTheScreen();
  });

  it('clears cached data and reminders, and keeps the queue', async () => {
    await queueRequestOffline(device);
    await signOut();
    await waitFor(async () => expect(await listFilledTables(device)).toEqual(['outbox']));
    expect(device.platform.notifications.setReminders).toHaveBeenLastCalledWith([]);
  });

  it.each([
    ['reconnecting', () => act(async () => setOnline(true))],
    ['the next launch', () => device.launchApp()],
  ])('while offline revokes the token at %s', async (_trigger, runTrigger) => {
    const { token } = getAccount();
    device.network.transport = TRANSPORTS.offline;
    await signOut();
    device.network.transport = TRANSPORTS.online;
    await runTrigger();

    await waitForRevocation(token);
    await waitFor(() => expect(device.platform.secureStorage.values.size).toBe(0));
  });

  it("leaves the next user none of the last user's requests to see or send", async () => {
    const nextUser = { email: createEmail(), password: TEST_PASSWORD };
    await device.user.api.signUp(nextUser);
    await queueRequestOffline(device);
    await signOut();
    device.network.transport = TRANSPORTS.online;
    await device.submitSignIn(nextUser);
    await findStationList();

    expect(getAccount().outbox.queues.getState().size).toBe(0);
    expect(device.server.trips.size).toBe(0);
  });
});

describe('a 401', () => {
  beforeEach(() => device.launchSignedIn());

  it('returns to Sign in, and the queue is sent after the same user signs in', async () => {
    const submission = await queueRequestOffline(device);
    device.server.endAllSessions();
    device.network.transport = TRANSPORTS.online;
    await sendRejectedRequest(getAccount().api);
    await screen.findByText(/^You were signed out/);

    await device.submitSignIn();
    await waitFor(() => expect([...device.server.trips.keys()]).toEqual([submission.id]));
  });

  it('for an earlier token leaves the current session alone', async () => {
    const earlierApi = getAccount().api;
    await signOut();
    await device.submitSignIn();
    await findStationList();
    await sendRejectedRequest(earlierApi);
    expect(getAccount()).not.toBeNull();
  });
});

it('resets a forgotten password with the mailed code', async () => {
  const { email } = device.user.credentials;
  await device.launchApp();
  await fillField('E-mail', email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await fillField('New password', 'a new password');
  await fillField('6-digit code', device.server.getMailedCode(email, 'reset'));
  await pressButton('Set password and sign in');
  expect(await findStationList()).toBeOnTheScreen();
});

describe('account deletion', () => {
  beforeEach(async () => {
    await device.launchSignedIn();
    await queueRequestOffline(device);
    await openTab('Profile');
    await pressButton('Delete account');
  });

  function setDeletionTransport(transport) {
    device.network.transport = (deliver, { routeName }) =>
      routeName === 'deleteAccount' ? transport(deliver) : TRANSPORTS.offline();
  }

  it("removes all of the user's data from the device", async () => {
    const { userId } = getAccount();
    setDeletionTransport(TRANSPORTS.online);
    await pressButton('Delete my account');

    await screen.findByText('Your account has been deleted.');
    await waitFor(async () => expect(await listFilledTables(device)).toEqual([]));
    const { preferenceStorage, secureStorage } = device.platform;
    expect([...preferenceStorage.values, ...secureStorage.values].join()).not.toContain(userId);
  });

  it('removes the data at the next 401 when its reply was lost', async () => {
    setDeletionTransport(TRANSPORTS.responseLost);
    await pressButton('Delete my account');
    await screen.findByText(/^No connection/);
    device.network.transport = TRANSPORTS.online;
    await sendRejectedRequest(getAccount().api);

    await waitFor(async () => expect(await listFilledTables(device)).toEqual([]));
  });

  it('keeps the queue at a later 401 when it failed and was abandoned', async () => {
    await pressButton('Delete my account');
    await screen.findByText(/^No connection/);
    await pressButton('Keep my account');
    device.server.endAllSessions();
    device.network.transport = TRANSPORTS.online;
    await sendRejectedRequest(getAccount().api);

    await screen.findByText(/^You were signed out/);
    expect(await listFilledTables(device)).toContain('outbox');
  });
});

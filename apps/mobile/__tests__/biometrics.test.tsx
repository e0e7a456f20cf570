import { act, screen, waitFor } from '@testing-library/react-native';
import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Linking, Platform } from 'react-native';
import { createEmail, TEST_PASSWORD } from '../../../test/support/fixtures';
import { TRANSPORTS } from '../../../test/support/memoryClients';
import {
  findSignInScreen,
  findStationList,
  getAccount,
  queueRequestOffline,
  signOut,
  toggleSwitch,
} from './support/accountSteps';
import { createTestDevice, openTab, pressButton } from './support/testDevice';

const METHOD_NAME = Platform.select({ ios: 'Touch ID', android: 'fingerprint' });
const OFFER_TITLE = /^Sign in with .*\?$/;
const SETTING_LABEL = /sign-in$/;

let device;
beforeEach(async () => {
  isEnrolledAsync.mockResolvedValue(true);
  supportedAuthenticationTypesAsync.mockResolvedValue([AuthenticationType.FINGERPRINT]);
  authenticateAsync.mockReset().mockResolvedValue({ success: true });
  device = await createTestDevice();
  await device.launchApp();
});

const failPrompts = (error) => authenticateAsync.mockResolvedValue({ success: false, error });

async function acceptOffer() {
  await pressButton(`Turn on ${METHOD_NAME}`);
  await screen.findByText(/^Turned on/);
  authenticateAsync.mockClear();
}

describe('the offer', () => {
  it('calls face recognition by its name', async () => {
    supportedAuthenticationTypesAsync.mockResolvedValue([AuthenticationType.FACIAL_RECOGNITION]);
    await device.submitSignIn();
    const expectedTitle = Platform.select({
      ios: 'Sign in with Face ID?',
      android: 'Sign in with face unlock?',
    });
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('is made only once', async () => {
    await device.submitSignIn();
    await pressButton('Not now');
    await signOut();
    await device.submitSignIn();
    await openTab('Profile');
    await screen.findByRole('switch', { name: SETTING_LABEL, checked: false });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('is left out, as is the setting, when nothing is enrolled', async () => {
    isEnrolledAsync.mockResolvedValue(false);
    await device.submitSignIn();
    await openTab('Profile');
    await screen.findByRole('switch', { name: 'Notifications' });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    expect(screen.queryByRole('switch', { name: SETTING_LABEL })).toBeNull();
  });

  it('says that it needs Remember me, and turns that on', async () => {
    await toggleSwitch('Remember me');
    await device.submitSignIn();
    await screen.findByText('Needs Remember me, which will be turned on too.');
    await acceptOffer();
    await device.launchApp();
    expect(await findStationList()).toBeOnTheScreen();
  });

  it('turns nothing on when its prompt fails', async () => {
    failPrompts('authentication_failed');
    await device.submitSignIn();
    await pressButton(`Turn on ${METHOD_NAME}`);
    await screen.findByText(/^Not turned on/);
    await openTab('Profile');
    expect(await screen.findByRole('switch', { name: SETTING_LABEL })).not.toBeChecked();
  });
});

describe('with biometric sign-in on', () => {
  beforeEach(async () => {
    await device.submitSignIn();
    await acceptOffer();
  });

  it('check 9: a passed prompt opens Stations without a password', async () => {
    await device.launchApp();
    expect(await findStationList()).toBeOnTheScreen();
    expect(authenticateAsync.mock.calls).toEqual([
      [expect.objectContaining({ disableDeviceFallback: true })],
    ]);
  });

  it.each([
    ['three failures', () => failPrompts('authentication_failed'), /^Not recognized/, 3],
    ['a lockout', () => failPrompts('lockout'), /locked its sensor/, 1],
    ['a cancel', () => failPrompts('user_cancel'), `Use ${METHOD_NAME}`, 1],
    [
      'a secure store that throws',
      () =>
        jest.spyOn(device.platform.secureStorage, 'getItem').mockRejectedValue(new Error('key invalidated')),
      /could not be opened/,
      1,
    ],
  ])(
    'falls back to the password, with the queue intact, after %s',
    async (_cause, arrangeFailure, expectedText, promptCount) => {
      const submission = await queueRequestOffline(device);
      arrangeFailure();
      await device.launchApp();
      await screen.findByText(expectedText);

      device.network.transport = TRANSPORTS.online;
      await device.submitSignIn();
      await waitFor(() => expect([...device.server.trips.keys()]).toEqual([submission.id]));
      expect(authenticateAsync).toHaveBeenCalledTimes(promptCount);
    },
  );

  it('holds a deep link back until the prompt is passed', async () => {
    authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
    Linking.addEventListener.mockClear();
    // In development, React Navigation logs a link to a screen that is not mounted yet.
    const consoleSpy = jest.spyOn(console, 'error').mockReturnValue();
    await device.launchApp();
    await screen.findByText(`Use ${METHOD_NAME}`);
    await act(async () => {
      for (const [, handleLink] of Linking.addEventListener.mock.calls)
        handleLink({ url: 'planeside://profile' });
    });
    consoleSpy.mockRestore();
    expect(getAccount()).toBeNull();

    await pressButton(`Use ${METHOD_NAME}`);
    expect(await screen.findByText(device.user.credentials.email)).toBeOnTheScreen();
  });

  it('needs the password just once after every fingerprint is removed', async () => {
    isEnrolledAsync.mockResolvedValue(false);
    failPrompts('not_enrolled');
    await device.launchApp();
    await findSignInScreen();
    await device.submitSignIn();
    await findStationList();

    await device.launchApp();
    expect(await findStationList()).toBeOnTheScreen();
  });

  it('stops prompting once turned off in Profile', async () => {
    await openTab('Profile');
    await toggleSwitch(SETTING_LABEL);
    await device.launchApp();
    await findStationList();
    expect(authenticateAsync).not.toHaveBeenCalled();
  });

  it('makes the next user an offer of their own', async () => {
    const nextUser = { email: createEmail(), password: TEST_PASSWORD };
    await device.user.api.signUp(nextUser);
    await signOut();
    await device.submitSignIn(nextUser);
    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
  });
});

it('does not prompt over an open session when the activity is recreated', async () => {
  await device.submitSignIn();
  await acceptOffer();

  await device.recreateActivity();

  await findStationList();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { startCrashReporter } from '../src/platform/device/crashReporter';
import { findStationList } from './support/accountSteps';
import { createTestDevice, openTab, pressButton } from './support/testDevice';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const PERSONAL_TEXT = 'pilot@operator.example\n    at N123AB 14:30:00';

function expectRedacted(report, expectedMessage) {
  expect(report.message).toBe(expectedMessage);
  expect(report.stack).toContain('crashReports.test');
  expect(JSON.stringify(report, Object.getOwnPropertyNames(report))).not.toMatch(/pilot@|N123AB/);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockReturnValue();
});

describe('in a release build', () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  beforeEach(() => {
    globalThis.__DEV__ = false;
    Constants.expoConfig.extra.hasFirebase = true;
  });
  afterEach(() => {
    globalThis.__DEV__ = true;
    delete globalThis.HermesInternal;
    ErrorUtils.setGlobalHandler(originalHandler);
  });

  it('reports a handled failure with its type, code and stack only', () => {
    const error = Object.assign(new TypeError(PERSONAL_TEXT, { cause: PERSONAL_TEXT }), {
      code: 'ERR_SQLITE',
      body: PERSONAL_TEXT,
    });
    startCrashReporter().recordError(error, 'save profile');
    expectRedacted(recordError.mock.lastCall[1], 'save profile: TypeError ERR_SQLITE');
  });

  it('reports only the type of a thrown value that is not an Error', () => {
    startCrashReporter().recordError(PERSONAL_TEXT, 'launch');
    expect(recordError.mock.lastCall[1].message).toBe('launch: thrown string');
  });

  it("redacts an uncaught error before the SDK's handler sees it", () => {
    const sdkHandler = jest.fn();
    getCrashlytics.mockImplementationOnce(() => ErrorUtils.setGlobalHandler(sdkHandler));
    startCrashReporter();
    ErrorUtils.getGlobalHandler()(new SyntaxError(PERSONAL_TEXT), true);

    expect(sdkHandler).toHaveBeenCalledWith(expect.any(Error), true);
    expectRedacted(sdkHandler.mock.lastCall[0], 'uncaught error: SyntaxError');
  });

  it('reports an unhandled rejection', () => {
    const enablePromiseRejectionTracker = jest.fn();
    globalThis.HermesInternal = { enablePromiseRejectionTracker };
    startCrashReporter();
    enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new Error(PERSONAL_TEXT));
    expectRedacted(recordError.mock.lastCall[1], 'unhandled rejection: Error');
  });

  it('leaves Firebase alone without Firebase files', () => {
    Constants.expoConfig.extra.hasFirebase = false;
    startCrashReporter().recordError(new Error(PERSONAL_TEXT), 'launch');

    expect(getCrashlytics).not.toHaveBeenCalled();
    expectRedacted(console.error.mock.lastCall[1], 'launch: Error');
  });
});

it('reports a screen that throws, and offers a way back', async () => {
  const device = await createTestDevice();
  device.network.transport = async (deliver, { routeName }) =>
    routeName === 'fetchProfile' ? { ...deliver(), loyaltyPrograms: null } : deliver();
  await device.launchSignedIn();
  await openTab('Profile');
  await screen.findByText('Something went wrong');
  expect(device.platform.crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError), 'render');

  await pressButton('Back to start');
  expect(await findStationList()).toBeOnTheScreen();
});

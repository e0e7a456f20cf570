import { screen } from '@testing-library/react-native';
import { canOpenURL, openURL } from 'expo-linking';
import { AppState } from 'react-native';
import { createTestDevice, pressButton } from './support/testDevice';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: jest.fn() }));

beforeEach(async () => {
  jest.clearAllMocks();
  openURL.mockResolvedValue(true);
  const device = await createTestDevice();
  await device.user.api.saveProfile({
    version: 1,
    fullName: 'Test Captain',
    company: 'Fuel & Co',
    phone: '+1 201 555 0100',
  });
  await device.launchSignedIn();
  await pressButton(/^EHAM/);
});

it('check 3: the service phone button hands its number to expo-linking', async () => {
  await pressButton('Call Amsterdam Schiphol service');

  expect(openURL).toHaveBeenCalledWith('tel:+12015550142');
  expect(canOpenURL).not.toHaveBeenCalled();
});

it('opens mail with the subject and signature encoded once', async () => {
  await pressButton('E-mail Amsterdam Schiphol sales');

  expect(openURL).toHaveBeenCalledWith(
    'mailto:ams.sales@fbo.example?subject=Amsterdam%20Schiphol%20(EHAM)' +
      '&body=Hello%20Amsterdam%20Schiphol%2C%0D%0A%0D%0A%0D%0A%0D%0A' +
      'Test%20Captain%0D%0AFuel%20%26%20Co%0D%0A%2B1%20201%20555%200100',
  );
});

it.each([
  ['rejects', () => openURL.mockRejectedValue(new Error('Unable to open URL'))],
  ['resolves to false', () => openURL.mockResolvedValue(false)],
])('shows the number when openURL %s', async (_outcome, arrangeFailure) => {
  arrangeFailure();
  await pressButton('Call Amsterdam Schiphol service');

  expect(await screen.findByText('This device cannot call')).toBeOnTheScreen();
});

it('shows the address when no mail app opens', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await pressButton('E-mail Amsterdam Schiphol service');

  expect(await screen.findByText('No mail app opened')).toBeOnTheScreen();
});

it('shows nothing when the user cancels the call prompt', async () => {
  openURL.mockImplementation(async () => {
    const [, reportAppState] = AppState.addEventListener.mock.lastCall;
    reportAppState('inactive');
    throw new Error('Unable to open URL');
  });
  await pressButton('Call Amsterdam Schiphol service');

  expect(screen.queryByText('This device cannot call')).toBeNull();
});

it('claims neither open nor closed without opening periods', async () => {
  await screen.findByText('24 hours');
  expect(screen.queryByText(/^(Open|Closed)/)).toBeNull();
});

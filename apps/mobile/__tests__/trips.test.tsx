import { DAY_MS, formatIsoDate, HOUR_MS, MINUTE_MS } from '@planeside/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { TRANSPORTS } from '../../../test/support/memoryClients';
import { notificationDisplay } from '../src/platform/device/notificationDisplay';
import { usePreferenceStore } from '../src/stores/preferences';
import { createTestDevice, fillField, pressButton } from './support/testDevice';

const ETA_DATE = formatIsoDate(Date.now() + 2 * DAY_MS);
const ETA = `${ETA_DATE}T02:30:00.000Z`;

beforeEach(() => jest.clearAllMocks());

/** A device with the real expo-notifications adapter. */
async function createPilotDevice() {
  const device = await createTestDevice({ platformOverrides: { notifications: notificationDisplay } });
  const aircraft = [{ tailNumber: 'N123AB', type: 'GLF6' }];
  await device.user.api.saveProfile({
    version: 1,
    fullName: 'Test Captain',
    phone: '+1 201 555 0100',
    aircraft,
  });
  jest.spyOn(device.platform.channel, 'register');
  return device;
}

async function completeForm() {
  await pressButton(/^KTEB/);
  await pressButton('Pre-arrival');
  await pressButton(/^ETA date/);
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(`${ETA_DATE}T12:00:00Z`));
  await fillField('ETA time (UTC)', '230');
  await fillField('Origin ICAO', 'kbed');
}

async function submitOffline() {
  const device = await createPilotDevice();
  await device.launchSignedIn();
  await completeForm();
  device.network.transport = TRANSPORTS.offline;
  await pressButton('Submit');
  await screen.findByText('Saved, not sent yet');
  return device;
}

async function launchWithLiveTrip() {
  const device = await createPilotDevice();
  const trip = await device.user.submitTrip();
  await device.launchSignedIn();
  await waitFor(() => expect(device.platform.channel.register).toHaveBeenCalled());
  return { ...device, trip };
}

it('sends a request that was queued offline at the next launch', async () => {
  const device = await submitOffline();

  device.network.transport = TRANSPORTS.online;
  await device.launchApp();

  await waitFor(() =>
    expect([...device.server.trips.values()]).toMatchObject([{ etaUtc: ETA, originIcao: 'KBED' }]),
  );
});

it('schedules reminders for an unsent request', async () => {
  await submitOffline();

  const listReminderTimes = () =>
    Notifications.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) => trigger.date);
  const expectedTimes = [6 * HOUR_MS, 90 * MINUTE_MS, 15 * MINUTE_MS].map(
    (leadTimeMs) => Date.parse(ETA) - leadTimeMs,
  );
  await waitFor(() => expect(listReminderTimes().slice(-3)).toEqual(expectedTimes));
});

it('asks for notification permission only after the first submit', async () => {
  await (await createPilotDevice()).launchSignedIn();
  await completeForm();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await pressButton('Submit');

  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1));
});

it('shows a message once when the channel repeats it', async () => {
  const { server, platform, user, trip } = await launchWithLiveTrip();

  server.backOffice.answerTrip(trip.id, { status: 'confirmed' });
  const [notification] = (await user.api.listNotifications()).items;
  platform.channel.emitMessage({ type: 'notification', notification });

  await screen.findByRole('tab', { name: 'Inbox, 1 unread' });
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Teterboro confirmed N123AB', data: { tripId: trip.id } } }],
  ]);
});

it('fills the inbox without a notification when the setting is off', async () => {
  const { server, trip } = await launchWithLiveTrip();
  act(() => usePreferenceStore.setState({ notificationsEnabled: false }));

  server.backOffice.reportFlightEvent(trip.id, { kind: 'departed' });

  await screen.findByRole('tab', { name: 'Inbox, 1 unread' });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('opens Trip Detail when a notification launches the app', async () => {
  const { trip, launchApp } = await launchWithLiveTrip();
  const request = { identifier: 'reminder:1', content: { data: { tripId: trip.id } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  await launchApp();

  expect(await screen.findByText(`Trip ${trip.reference}`)).toBeOnTheScreen();
});

it('closes the contact sheet when a notification is tapped', async () => {
  const { trip } = await launchWithLiveTrip();
  await pressButton('Contact Teterboro');
  const [reportTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  const request = { identifier: 'reminder:1', content: { data: { tripId: trip.id } } };

  act(() => reportTap({ notification: { request } }));

  await screen.findByText(`Trip ${trip.reference}`);
  expect(screen.queryByRole('heading', { name: 'Contact Teterboro' })).toBeNull();
});

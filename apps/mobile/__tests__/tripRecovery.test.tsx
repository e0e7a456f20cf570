import { DAY_MS, HOUR_MS } from '@planeside/domain/time';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getTimeFromNow, TEST_STATIONS } from '../../../test/support/fixtures';
import { TRANSPORTS } from '../../../test/support/memoryClients';
import { createMemoryServer } from '../../../test/support/memoryServer';
import { i18n } from '../src/locales/i18n';
import { UpdateEtaSheet } from '../src/screens/trips/UpdateEtaSheet';
import { createProfileValues } from '../src/services/requestForm/formValues';
import { recordServerAnswer } from '../src/stores/connection';
import { getAccount, signOut } from './support/accountSteps';
import { createTestDevice, openTab, pressButton } from './support/testDevice';

const getRealNow = Date.now;
afterEach(() => {
  Date.now = getRealNow;
});

function shiftClock(offsetMs) {
  Date.now = () => getRealNow() + offsetMs;
}

async function launchWithTrip(overrides) {
  const device = await createTestDevice();
  jest.spyOn(device.platform.channel, 'register');
  const trip = await device.user.submitTrip(overrides);
  await device.launchSignedIn();
  await waitFor(() => expect(device.platform.channel.register).toHaveBeenCalled());
  return { ...device, trip };
}

async function openTripDetail() {
  await openTab(/Trips/);
  await pressButton(/N123AB/);
}

it('shows an unsent cancellation after signing out and in, before trips can be fetched', async () => {
  const { network, trip, submitSignIn } = await launchWithTrip();
  network.transport = (deliver, { routeName }) =>
    TRANSPORTS[routeName === 'signIn' ? 'online' : 'offline'](deliver);
  await act(() => getAccount().outbox.cancelTrip(trip.id));
  await signOut();

  await submitSignIn();
  await openTab(/Trips/);

  expect(await screen.findByText('Cancellation not sent yet')).toBeOnTheScreen();
});

it('refreshes a trip that was cancelled and left Upcoming while the app was closed', async () => {
  const { user, trip, launchApp } = await launchWithTrip();
  await user.api.cancelTrip(trip.id);
  shiftClock(3 * DAY_MS);

  await launchApp();

  await waitFor(() => expect(getAccount().trips.get(trip.id).status).toBe('cancelled'));
});

it('shows a live answer on the open detail of a trip long past its ETA', async () => {
  const { server, trip } = await launchWithTrip();
  await openTripDetail();
  shiftClock(3 * DAY_MS);
  await act(() => getAccount().cache.queryClient.refetchQueries());

  server.backOffice.answerTrip(trip.id, { status: 'confirmed' });

  expect(await screen.findByText('Confirmed by the station')).toBeOnTheScreen();
});

it("keeps to the server's clock when the device's is set back", async () => {
  await launchWithTrip({ etaUtc: getTimeFromNow(3 * HOUR_MS) });
  await openTripDetail();

  shiftClock(-5 * HOUR_MS);
  await act(async () => recordServerAnswer(getRealNow()));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Cancel trip' })).toBeEnabled());
});

it('says in the sheet that a new ETA could not be saved', async () => {
  const { database } = await launchWithTrip();
  await openTripDetail();
  await pressButton('Update ETA');
  jest.spyOn(database, 'runAsync').mockRejectedValue(new Error('database or disk is full'));

  await pressButton(/^\+15 min/);

  const sheet = within(screen.UNSAFE_getByType(UpdateEtaSheet));
  expect(await sheet.findByText(i18n.t('common.unknownFailure'))).toBeOnTheScreen();
});

describe('a retired station', () => {
  const retiredStation = { ...TEST_STATIONS.find(({ id }) => id === 'teb'), retired: true };
  const activeStations = TEST_STATIONS.filter(({ id }) => id !== 'teb');

  async function createDevice() {
    const server = createMemoryServer({ stations: [retiredStation, ...activeStations] });
    const device = await createTestDevice({ server });
    device.network.transport = async (deliver, { routeName }) =>
      routeName === 'fetchNetwork' ? { etag: null, stations: activeStations } : deliver();
    return device;
  }

  it('leaves its upcoming trip readable offline', async () => {
    const { user, network, launchSignedIn } = await createDevice();
    const trip = await user.submitTrip();
    await launchSignedIn();
    await waitFor(() => expect(getAccount().cache.getData('station:teb')).toBeDefined());
    network.transport = TRANSPORTS.offline;

    await openTripDetail();

    expect(await screen.findByText(`Trip ${trip.reference}`)).toBeOnTheScreen();
  });

  it('is noted on a draft for it', async () => {
    await (await createDevice()).launchSignedIn();
    const values = { ...createProfileValues(retiredStation, undefined, Date.now()), tailNumber: 'N123AB' };
    const draft = { id: 'draft', stationId: 'teb', values, updatedAt: Date.now() };
    await act(() => getAccount().drafts.update([draft.id], () => draft));
    await openTab(/Trips/);
    fireEvent.press(await screen.findByText(/^Drafts/));

    await pressButton(/N123AB/);

    expect(await screen.findByText(/^This station has left the network/)).toBeOnTheScreen();
  });
});

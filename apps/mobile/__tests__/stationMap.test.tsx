import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { buildStation, TEST_STATIONS } from '../../../test/support/fixtures';
import { createMemoryServer } from '../../../test/support/memoryServer';
import { createTestDevice, pressButton } from './support/testDevice';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const STATIONS = [
  ...TEST_STATIONS,
  buildStation({ id: 'teb-east', name: 'Teterboro East' }),
  buildStation({ id: 'rtm', name: 'Rotterdam', icao: 'EHRD', lat: 51.95, lng: 4.44 }),
  buildStation({ id: 'ein', name: 'Eindhoven', icao: 'EHEH', lat: 51.45, lng: 5.37 }),
];

const getNativeMap = () => screen.UNSAFE_getByType(MapView);
const { animateToRegion } = MapView.prototype;

async function launchDevice() {
  const device = await createTestDevice({ server: createMemoryServer({ stations: STATIONS }) });
  await device.launchSignedIn();
  return device;
}

async function chooseOption(name) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

async function openMap() {
  await launchDevice();
  await chooseOption(/Map/);
  await act(async () => fireEvent(getNativeMap(), 'mapReady'));
}

async function pressMarker(label) {
  const marker = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(marker));
}

function answerLocationPrompt(granted) {
  requestForegroundPermissionsAsync.mockImplementation(async () => {
    getForegroundPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true });
    return { granted };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra = { hasAndroidMapsKey: true };
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  hasServicesEnabledAsync.mockResolvedValue(true);
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: -34.44, longitude: 151.19 } });
});

describe('the map', () => {
  it('opens a station from its marker', async () => {
    await openMap();
    await pressMarker('Sydney, YSSY');
    await pressButton('View station Sydney');

    expect(await screen.findByRole('heading', { name: 'Sydney' })).toBeOnTheScreen();
  });

  it('zooms in on a cluster until it separates', async () => {
    await openMap();
    await pressMarker('Group of 3 stations');
    await act(async () =>
      fireEvent(getNativeMap(), 'regionChangeComplete', animateToRegion.mock.lastCall[0]),
    );

    expect(await screen.findByLabelText('Rotterdam, EHRD')).toBeOnTheScreen();
  });

  it('offers both stations that share coordinates', async () => {
    await openMap();
    await pressMarker('Group of 2 stations');

    expect(screen.getAllByRole('button', { name: /^View station Teterboro/ })).toHaveLength(2);
  });

  it('centers on the user when location is already granted', async () => {
    getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    await openMap();

    await waitFor(() =>
      expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: -34.44, longitude: 151.19 }),
    );
  });

  it('does not ask for location', async () => {
    await openMap();

    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(getNativeMap().props.showsUserLocation).toBe(false);
  });

  it('is replaced by a message only on Android when the build has no Maps key', async () => {
    Constants.expoConfig.extra = { hasAndroidMapsKey: false };
    await launchDevice();
    await chooseOption(/Map/);

    expect(screen.queryByText('Map not available') !== null).toBe(Platform.OS === 'android');
    expect(screen.UNSAFE_queryByType(MapView) !== null).toBe(Platform.OS === 'ios');
  });
});

describe('Nearest', () => {
  it('shows nautical miles once location is granted', async () => {
    answerLocationPrompt(true);
    await launchDevice();
    await chooseOption(/Nearest/);

    expect(await screen.findByText('30 NM')).toBeOnTheScreen();
  });

  it('stays hidden after a denial, although the system would ask again', async () => {
    answerLocationPrompt(false);
    const device = await launchDevice();
    await chooseOption(/Nearest/);
    await device.launchApp();
    await screen.findByText(/^All stations/);

    expect(screen.queryByText('Nearest')).toBeNull();
  });

  it('reports that location services are off', async () => {
    answerLocationPrompt(true);
    hasServicesEnabledAsync.mockResolvedValue(false);
    await launchDevice();
    await chooseOption(/Nearest/);

    expect(await screen.findByText(/^Could not find your position/)).toBeOnTheScreen();
  });
});

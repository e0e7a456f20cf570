import { screen } from '@testing-library/react-native';
import { TRANSPORTS } from '../../../test/support/memoryClients';
import { createTestDevice, openTab, pressButton } from './support/testDevice';

const UNRATED_ENTRY = {
  externalId: '71',
  stationId: 'ams',
  name: 'De Molen',
  category: 'Other',
  subcategory: null,
  rating: null,
  reviewCount: null,
  description: null,
  address: null,
  lat: 52.31,
  lng: 4.79,
  url: null,
};
const GUIDE = {
  items: [UNRATED_ENTRY],
  status: 'current',
  asOf: new Date().toISOString(),
  credit: 'Reviews',
  cacheMinutes: 0,
};

let device;
let fetchGuide;

beforeEach(async () => {
  device = await createTestDevice();
  fetchGuide = jest.fn(() => GUIDE);
  device.network.transport = async (deliver, { routeName }) =>
    routeName === 'fetchGuide' ? fetchGuide() : deliver();
  await device.launchSignedIn();
  await pressButton(/^EHAM/);
});

it('lists a starred station in Favorites', async () => {
  await pressButton('Add to favorites');
  await pressButton('Back');
  await openTab('Favorites');

  expect(await screen.findByLabelText('Remove Amsterdam Schiphol from favorites')).toBeOnTheScreen();
});

it('offers a request only for requestable services', async () => {
  await openTab('Services');

  expect(await screen.findByRole('button', { name: 'Hangar' })).toBeOnTheScreen();
  expect(screen.getByText('Crew lounge')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Crew lounge' })).toBeNull();
});

it('opens an unrated guide entry without a second billed fetch', async () => {
  await openTab('Local');
  await pressButton(/De Molen/);

  expect(await screen.findByText('Not rated yet')).toBeOnTheScreen();
  expect(fetchGuide).toHaveBeenCalledTimes(1);
});

it('polls while the guide is pending', async () => {
  fetchGuide.mockReturnValueOnce({ ...GUIDE, items: null, status: 'pending', cacheMinutes: 60 });
  await openTab('Local');

  expect(await screen.findByText('De Molen')).toBeOnTheScreen();
});

it('drops a guide that may not be stored when its station closes', async () => {
  await openTab('Local');
  await screen.findByText('De Molen');
  await pressButton('Back');
  device.network.transport = TRANSPORTS.offline;
  await pressButton(/^EHAM/);
  await openTab('Local');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

describe('after an offline restart', () => {
  async function reopenGuideOffline(guide) {
    fetchGuide.mockReturnValue(guide);
    await openTab('Local');
    await screen.findByText('De Molen');
    device.network.transport = TRANSPORTS.offline;
    await device.launchApp();
    await pressButton(/^EHAM/);
    await openTab('Local');
  }

  it('shows a stored guide with "as of"', async () => {
    await reopenGuideOffline({ ...GUIDE, cacheMinutes: 60 });

    expect(await screen.findByText('De Molen')).toBeOnTheScreen();
    expect(await screen.findByText(/as of/)).toBeOnTheScreen();
  });

  it('has no guide when its cache lifetime was 0', async () => {
    await reopenGuideOffline({ ...GUIDE, cacheMinutes: 0 });

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });
});

/** The Airport tab, the viewer and Offline diagrams, as a phone renders them. */
import { submissionSchema } from '@planeside/domain/prearrival';
import { DAY_MS } from '@planeside/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { buildEdition, diagramImages } from '../../../test/support/diagramEditions';
import { buildStation, buildSubmission, getTimeFromNow } from '../../../test/support/fixtures';
import { TRANSPORTS } from '../../../test/support/memoryClients';
import { createMemoryServer } from '../../../test/support/memoryServer';
import { useSessionStore } from '../src/stores/session';
import { createTestDevice, openTab, pressButton } from './support/testDevice';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const edition = buildEdition({
  effectiveFrom: '2022-01-27T09:01:00Z',
  effectiveUntil: '2022-02-24T09:01:00Z',
});

async function launchWithStation(overrides = {}) {
  const stations = [buildStation({ diagrams: [edition], ...overrides })];
  const device = await createTestDevice({ server: createMemoryServer({ stations, diagramImages }) });
  await device.launchSignedIn();
  return { ...device, disk: device.platform.fileStorage.disk };
}

async function openAirportTab() {
  await pressButton(/^KTEB/);
  await openTab('Airport');
}

/** Resolves to the viewer's image. */
async function openViewer() {
  await openAirportTab();
  await pressButton(/Saved on this device/);
  const viewport = await screen.findByTestId('diagram-viewport');
  await act(async () =>
    fireEvent(viewport, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } }),
  );
  return screen.findByLabelText('KTEB diagram');
}

it('lists frequencies and runways for a station without a diagram', async () => {
  await launchWithStation({
    diagrams: [],
    frequencies: [{ name: 'Tower', mhz: 118.28 }],
    runways: [{ end1: '06', end2: '24', lengthFt: 6013, widthFt: 150, surface: 'Asphalt' }],
  });
  await openAirportTab();

  expect(await screen.findByText('No diagram yet')).toBeOnTheScreen();
  expect(screen.getByText('118.280')).toBeOnTheScreen();
  expect(screen.getByText('1,833 × 46 m')).toBeOnTheScreen();
});

it('cautions about a chart that has no end date and is over 28 days old', async () => {
  const effectiveFrom = getTimeFromNow(-40.5 * DAY_MS);
  await launchWithStation({ diagrams: [{ ...edition, effectiveFrom, effectiveUntil: null }] });
  await openAirportTab();

  expect(await screen.findByText(/^40 days old, with no end date/)).toBeOnTheScreen();
});

it('saves on Retry once the disk has space', async () => {
  const { disk } = await launchWithStation();
  disk.isFull = true;
  await openAirportTab();
  await screen.findByText(/Free some space/);
  disk.isFull = false;
  await pressButton('Retry');

  expect(await screen.findByText(/^Saved on this device/)).toBeOnTheScreen();
});

it('hands expo-image the saved file at full resolution', async () => {
  await launchWithStation();
  const image = await openViewer();

  const source = [{ uri: `file:///documents/${edition.day.sha256}.webp` }];
  await waitFor(() => expect(image.props).toMatchObject({ source, allowDownscaling: false }));
});

it('shows an expired chart under a warning, with the screen kept awake', async () => {
  await launchWithStation();
  useKeepAwake.mockClear();
  await openViewer();

  expect(screen.getByText('Expired 24 Feb 2022. Check a current chart.')).toBeOnTheScreen();
  expect(useKeepAwake).toHaveBeenCalled();
});

it('shares the diagram under its airport and date', async () => {
  const { disk } = await launchWithStation();
  await openViewer();
  await pressButton('Share diagram');

  expect(disk.sharedNames).toEqual(['KTEB-2022-01-27.webp']);
});

it('saves the diagram of a trip that is still queued', async () => {
  const { network } = await launchWithStation();
  network.transport = (deliver, { routeName }) =>
    TRANSPORTS[routeName === 'submitTrip' ? 'offline' : 'online'](deliver);
  await act(() =>
    useSessionStore.getState().account.outbox.submitTrip(submissionSchema.parse(buildSubmission())),
  );

  expect(await screen.findByLabelText('Diagram saved')).toBeOnTheScreen();
});

it('removes a saved diagram in Offline diagrams', async () => {
  const { disk } = await launchWithStation();
  await openTab('Profile');
  await pressButton(/Offline diagrams/);
  await pressButton(/Save all/);
  await pressButton('Remove the KTEB diagram');
  await pressButton('Remove');

  expect(await screen.findByText('No diagrams saved yet')).toBeOnTheScreen();
  expect(disk.files.size).toBe(0);
});

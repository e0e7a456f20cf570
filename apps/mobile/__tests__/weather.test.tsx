/** The Weather tab on the phone platforms. */
import { DAY_MS } from '@planeside/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { getTimeFromNow } from '../../../test/support/fixtures';
import { createMemoryServer } from '../../../test/support/memoryServer';
import { buildNotam, buildWeather } from '../../../test/support/weatherFixtures';
import { createTestDevice, openTab, pressButton } from './support/testDevice';

/** Returns the server's reports, which a test can replace. */
async function openWeather(report) {
  const weatherByStationId = { ams: report };
  const device = await createTestDevice({ server: createMemoryServer({ weatherByStationId }) });
  await device.launchSignedIn();
  await pressButton(/^EHAM/);
  await openTab('Weather');
  await screen.findByText(report.metarRaw);
  return weatherByStationId;
}

it('fetches again on pull to refresh, within the lifetime too', async () => {
  const weatherByStationId = await openWeather(buildWeather());
  weatherByStationId.ams = buildWeather({ metarBody: '09008KT 0400 FG VV001 03/03 Q1030' });

  await act(async () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'));

  expect(await screen.findByText('Sky obscured 100 ft')).toBeOnTheScreen();
});

it('unfolds a long NOTAM', async () => {
  await openWeather(buildWeather({ notams: [buildNotam({ text: 'APRON WORKS. '.repeat(30) })] }));
  expect(screen.getByText(/^APRON WORKS/)).toHaveProp('numberOfLines', 4);

  await pressButton('Show full text');

  expect(screen.getByText(/^APRON WORKS/).props.numberOfLines).toBeUndefined();
});

it('lists only upcoming NOTAMs under that filter', async () => {
  const upcoming = buildNotam({ number: 'A0200/27', text: 'TWY Z CLSD', validFrom: getTimeFromNow(DAY_MS) });
  await openWeather(buildWeather({ notams: [buildNotam(), upcoming] }));

  fireEvent.press(screen.getByRole('radio', { name: 'Upcoming 1' }));

  expect(screen.getByText(/^TWY . CLSD/)).toHaveTextContent('TWY Z CLSD');
});

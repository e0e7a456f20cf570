/** A test server whose sources are the stand-ins, with a spy on each source. */
import { DAY_MS } from '@planeside/domain/time';
import { afterAll, afterEach, vi } from 'vitest';
import { startSourceStandIns } from '../../../../dev/sources/server';
import { getTimeFromNow } from '../../../../test/support/fixtures';
import { startTestServer } from '../../../../test/support/testServer';

/** Call at the top level of a test file. */
export async function setUpSources() {
  const { environment, weather, stop } = await startSourceStandIns();
  const spies = Object.fromEntries(
    Object.keys(weather.handlers).map((name) => [name, vi.spyOn(weather.handlers, name)]),
  );
  const servers = [];
  afterEach(async () => {
    await Promise.all(servers.splice(0).map((server) => server.stop()));
    vi.resetAllMocks();
  });
  afterAll(stop);

  /** Starts a server on an empty database, which is stopped after the test. */
  async function startServer(overrides = {}, network = undefined) {
    const server = await startTestServer({
      environment: { ...environment, NOTAM_PULL_SECONDS: '0.05', ...overrides },
      network,
    });
    servers.push(server);
    const user = await server.signUp();
    const readWeather = async (stationId = 'teb') => (await user.get(`/stations/${stationId}/weather`)).body;
    return { ...server, user, readWeather };
  }

  return { ...spies, environment, credentials: weather.credentials, startServer };
}

const VALIDITY = { effectiveStart: getTimeFromNow(-DAY_MS), effectiveEnd: getTimeFromNow(9 * DAY_MS) };

/** A notice in the source's wire format. */
export function buildNotice(overrides = {}) {
  const number = overrides.number ?? 'A0100/27';
  return {
    id: `id-${number}`,
    number,
    type: 'N',
    location: 'TEB',
    icaoLocation: 'KTEB',
    text: 'TWY Q CLSD',
    ...VALIDITY,
    ...overrides,
  };
}

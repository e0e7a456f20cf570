// Every test of the built server is in this file, so that no two builds write `dist` at once.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { afterEach, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { withDeployment } from '../bench/support/server/deployment';
import { auditDelivery, countJobs, sendRequestsDuringFaults } from '../bench/support/server/faultRun';
import { runNpmScript, startProductionServer } from '../bench/support/server/serverProcess';
import { createHttpClient, requireSuccess } from '../dev/httpClient';
import { startMailCatcher } from '../dev/mailCatcher';
import { createTemporaryDatabase } from '../dev/postgres';
import { getTemporarySettings } from '../dev/temporarySettings';
import { createEmail, TEST_PASSWORD } from './support/fixtures';
import { listTripMail, postAnswer, submitTrip } from './support/tripSteps';

const NETWORK_FILES = {
  'stations.csv': [
    'id,name,icao,city,country,lat,lng,timezone,address,hours',
    'ams,Schiphol East,EHAM,Amsterdam,NL,52.3,4.79,Europe/Amsterdam,East Apron,24 hours',
  ],
  'contacts.csv': [
    'stationId,role,phone,email',
    'ams,service,+12015550142,ops@fbo.example',
    'ams,sales,+12015550177,sales@fbo.example',
  ],
};

async function writeNetworkDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'planeside-network-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, lines] of Object.entries(NETWORK_FILES))
    await writeFile(path.join(directory, name), lines.join('\n'));
  return directory;
}

describe('the built server', () => {
  let temporaryDatabase, mail, settings, server;

  beforeAll(() => runNpmScript('build'));

  beforeEach(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    mail = await startMailCatcher();
    settings = getTemporarySettings(temporaryDatabase, mail);
  });

  afterEach(async () => {
    await server?.stop();
    await mail.stop();
    await temporaryDatabase.drop();
  });

  async function runAdmin(...adminArguments) {
    const { stdout } = await runNpmScript('admin', adminArguments, { DATABASE_URL: temporaryDatabase.url });
    return stdout.trim();
  }

  it('carries a request from sign-up to confirmation', async () => {
    await runAdmin('import', await writeNetworkDirectory());
    const key = (await runAdmin('key', 'create', '--station', 'ams', 'desk')).split('\n').at(-1);
    server = await startProductionServer(settings);
    const backOffice = createHttpClient(server.url, key);
    const credentials = { email: createEmail(), password: TEST_PASSWORD };
    const { token } = await requireSuccess(createHttpClient(server.url).post('/auth/signup', credentials));
    const user = createHttpClient(server.url, token);

    const [station] = (await user.get('/stations?q=EHAM')).body.items;
    const trip = await submitTrip(user, { stationId: station.id });
    await expect
      .poll(() => listTripMail({ mail }, trip))
      .toMatchObject([{ recipients: ['ops@fbo.example'] }]);
    const [feedItem] = (await backOffice.get('/backoffice/prearrivals')).body.items;
    await postAnswer(backOffice, feedItem);

    expect((await user.get('/prearrivals')).body.items).toMatchObject([{ id: trip.id, status: 'confirmed' }]);
  });

  it('starts with no station, account or key', async () => {
    server = await startProductionServer(settings);
    const client = new pg.Client(temporaryDatabase.url);
    await client.connect();
    const { rows } = await client.query(
      'select id from stations union select email from users union select name from back_office_keys',
    );
    await client.end();
    expect(rows).toEqual([]);
  });

  it('is built from the server and the domain package alone', async () => {
    const { sources } = JSON.parse(await readFile('apps/server/dist/main.js.map', 'utf8'));
    for (const source of sources) {
      expect(path.join('apps/server/dist', source)).toMatch(
        /^(apps\/server|packages\/domain)\/(src\/|package\.json)/,
      );
    }
  });

  it('exits with code 0 on SIGTERM', async () => {
    server = await startProductionServer(settings);
    expect(await server.stop('SIGTERM')).toBe(0);
  });

  it.each([
    ['a missing setting', () => ({ SMTP_URL: '' }), /^SMTP_URL is not set\.\n$/],
    [
      'a busy port',
      () => ({ PORT: new URL(mail.smtpUrl).port }),
      /^Cannot listen on .*: the port is in use\.\n$/,
    ],
    [
      'a missing database',
      () => ({ DATABASE_URL: temporaryDatabase.url.replace('/planeside_test_', '/missing_') }),
      /^Cannot use PostgreSQL .*does not exist.*\n$/,
    ],
  ])('reports %s in one line', async (_name, getOverrides, expectedOutput) => {
    await expect(runNpmScript('start', [], { ...settings, ...getOverrides() })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(expectedOutput),
    });
  });
});

it(
  'nothing is lost or doubled by a killed instance, cut connections and a mail outage',
  { timeout: 120_000 },
  async () => {
    await withDeployment({ stationCount: 5, userCount: 4 }, async (deployment) => {
      const { tripIds } = await sendRequestsDuringFaults(deployment, 140);

      // Skips the retry delay, and makes the jobs that are held now 90 s old, as they would be by waiting.
      const { $client: pool } = deployment.database;
      await pool.query(`update pgboss.job set started_on = now() - interval '90 s' where state = 'active'`);
      async function countJobsAfterSkippingDelay() {
        await pool.query(`update pgboss.job set start_after = now() where start_after > now()`);
        return countJobs(deployment);
      }
      await expect.poll(countJobsAfterSkippingDelay, { timeout: 60_000 }).toBe(0);

      const { comparisons } = await auditDelivery(deployment, tripIds);
      expect(comparisons).toEqual(comparisons.map(({ name }) => ({ name, missingCount: 0, extraCount: 0 })));
    });
  },
);

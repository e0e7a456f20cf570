/** What an import writes, and what a running server then shows. */
import { fileURLToPath } from 'node:url';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildSubmission } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { importNetwork } from '../../src/services/network/importNetwork';
import { editEveryFile, editFile, writeNetwork } from './networkFiles';

const server = await setUpTestServer({ network: [] });
const user = await server.signUp();
const WITHOUT_TETERBORO = editEveryFile((text) => text.replace(/\nteb,.*/g, ''));
const NEW_TOWER_FREQUENCY = editFile('frequencies.csv', '119.500', '125.1');

async function runImport(overrides = {}, options = {}) {
  return importNetwork(server.context.database, await writeNetwork(overrides), options);
}

function selectStations() {
  return server.querySql('select * from stations order by id');
}

async function waitForStation(stationId, expected) {
  await expect.poll(async () => (await user.get(`/stations/${stationId}`)).body).toMatchObject(expected);
}

beforeEach(async () => {
  await server.querySql('truncate stations cascade');
  await runImport();
});

describe('importing', () => {
  it('shows a change on a running server', async () => {
    await waitForStation('teb', { frequencies: [{ mhz: 119.5 }] });

    await runImport(NEW_TOWER_FREQUENCY);

    await waitForStation('teb', { frequencies: [{ mhz: 125.1 }] });
  });

  it('advances updatedAt only for the stations that changed', async () => {
    const [zurichBefore, teterboroBefore] = await selectStations();

    await runImport(NEW_TOWER_FREQUENCY);

    const [zurich, teterboro] = await selectStations();
    expect(zurich).toEqual(zurichBefore);
    expect(teterboro.updated_at.getTime()).toBeGreaterThan(teterboroBefore.updated_at.getTime());
  });

  it('writes nothing when one row is invalid', async () => {
    const rowsBefore = await selectStations();

    await expect(
      runImport({ ...NEW_TOWER_FREQUENCY, ...editFile('hours.csv', 'Fri', 'Someday') }),
    ).rejects.toThrow('Nothing was imported');

    expect(await selectStations()).toEqual(rowsBefore);
  });

  it('reports changes without writing them on a dry run', async () => {
    const rowsBefore = await selectStations();

    const result = await runImport(NEW_TOWER_FREQUENCY, { dryRun: true });

    expect(result.changed).toMatchObject([{ station: { id: 'teb' }, fields: ['frequencies'] }]);
    expect(await selectStations()).toEqual(rowsBefore);
  });

  it.each(['hours', 'amenities', 'frequencies', 'runways', 'recommendations'])(
    'keeps the data of an omitted %s file',
    async (tableName) => {
      expect(await runImport({ [`${tableName}.csv`]: null })).toMatchObject({
        changed: [],
        unchangedCount: 2,
      });
    },
  );

  it('clears a list whose file has no row for the station', async () => {
    await runImport({ 'frequencies.csv': 'stationId,name,mhz' });

    expect(await selectStations()).toMatchObject([{ frequencies: [] }, { frequencies: [] }]);
  });

  it('matches a stored id whose leading zeros a spreadsheet dropped', async () => {
    const result = await runImport(
      editEveryFile((text) => text.replace(/^007/gm, '7')),
      { retire: true },
    );

    expect(result).toMatchObject({ added: [], retired: [], unchangedCount: 2 });
  });

  it('changes an ICAO code, even to that of another station', async () => {
    await runImport(editFile('stations.csv', 'LSZH', 'KTEB'));

    expect(await selectStations()).toMatchObject([
      { id: '007', icao: 'KTEB' },
      { id: 'teb', icao: 'KTEB' },
    ]);
  });

  it('applies simultaneous imports one after another', async () => {
    const stationIds = ['a', 'b', 'c', 'd', 'e', 'f'];

    await Promise.all(
      stationIds.map((id) =>
        runImport(
          editEveryFile((text) => text.replace(/^teb/gm, id)),
          { retire: true },
        ),
      ),
    );

    expect((await selectStations()).filter((station) => !station.retired)).toHaveLength(2);
  });

  it('loads the sample network', async () => {
    const directory = fileURLToPath(new URL('../../../../dev/network', import.meta.url));

    const { added, ignoredInputs } = await importNetwork(server.context.database, directory);

    expect(added.map((station) => station.icao)).toEqual(
      expect.arrayContaining(['EHAM', 'EHRD', 'KDAL', 'YSSY', 'YBBN']),
    );
    expect(ignoredInputs).toEqual([]);
  });
});

describe('a station that the files omit', () => {
  async function retireTeterboro() {
    await runImport(WITHOUT_TETERBORO, { retire: true });
    await waitForStation('teb', { retired: true });
  }

  it('stays as it is without the retire option', async () => {
    const rowsBefore = await selectStations();

    expect(await runImport(WITHOUT_TETERBORO)).toMatchObject({ retired: [], omitted: [{ id: 'teb' }] });
    expect(await selectStations()).toEqual(rowsBefore);
  });

  it('keeps its trips readable once retired', async () => {
    await waitForStation('teb', { retired: false });
    const { body: trip } = await user.post('/prearrivals', buildSubmission());

    await retireTeterboro();

    expect(await user.get(`/prearrivals/${trip.id}`)).toMatchObject({
      status: 200,
      body: { stationId: 'teb' },
    });
    // The next test's truncate could deadlock with the mail job.
    await expect
      .poll(() => server.querySql('select from trip_changes where is_mail_pending'))
      .toHaveLength(0);
  });

  it('takes no new trips once retired', async () => {
    await retireTeterboro();

    expect(await user.post('/prearrivals', buildSubmission())).toMatchObject({
      status: 422,
      body: { fields: { stationId: expect.any(String) } },
    });
  });

  it('returns to service when it is listed again', async () => {
    await retireTeterboro();

    await runImport();

    await waitForStation('teb', { retired: false });
  });
});

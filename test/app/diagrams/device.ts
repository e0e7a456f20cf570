/** A device with real SQL, an in-memory disk and the in-memory server, for the diagram cache's tests. */
import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { openAccount } from '../../../apps/mobile/src/services/account';
import { selectDiagram } from '../../../apps/mobile/src/services/diagrams/editionRules';
import { buildEdition, diagramImages } from '../../support/diagramEditions';
import { buildStation, createEmail, TEST_PASSWORD } from '../../support/fixtures';
import { createMemoryApi, TRANSPORTS } from '../../support/memoryClients';
import { createMemoryFileStorage } from '../../support/memoryFiles';
import { createMemoryServer } from '../../support/memoryServer';
import { openSqlJsDatabase } from '../../support/sqlJsDatabase';

export function buildChartedStation(icao) {
  return buildStation({ id: icao.toLowerCase(), icao, diagrams: [buildEdition({ icao })] });
}

export async function createDiagramDevice() {
  const server = createMemoryServer({ diagramImages });
  const database = await openSqlJsDatabase();
  const fileStorage = createMemoryFileStorage();
  const crashReporter = { recordError: vi.fn() };
  const platform = { openDatabase: async () => database, fileStorage, crashReporter, generateId: randomUUID };
  const network = { transport: vi.fn(TRANSPORTS.online) };
  const clock = { offsetMs: 0 };
  const getNow = () => Date.now() + clock.offsetMs;
  let grant;

  const device = {
    disk: fileStorage.disk,
    database,
    network,
    clock,

    async restartApp() {
      device.account?.close();
      const { token, user } = grant;
      const api = createMemoryApi(server, network, { token });
      device.account = await openAccount({ platform, userId: user.id, token, api, getNow });
      device.diagrams = device.account.diagrams;
      await device.diagrams.store.reconcileFiles();
    },

    async signInAsNewUser() {
      grant = server.handleRequest(undefined, 'signUp', [{ email: createEmail(), password: TEST_PASSWORD }]);
      await device.restartApp();
    },

    /** Delays every response until the returned function is called. */
    holdResponses() {
      let releaseResponses;
      const released = new Promise((resolve) => (releaseResponses = resolve));
      network.transport = (deliver) => released.then(deliver);
      return releaseResponses;
    },

    selectDiagram: (station) =>
      selectDiagram(station, device.diagrams.store.getEditions(station.icao), getNow()),
    getAvailability: (station) => device.selectDiagram(station).availability,
    listFileNames: () => [...fileStorage.disk.files.keys()].sort(),
  };
  await device.signInAsNewUser();
  onTestFinished(() => device.account.close());
  return device;
}

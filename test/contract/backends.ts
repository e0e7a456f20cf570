/** The two servers that the contract suite runs against, each reached through the app's `PlanesideApi`. */
import { vi } from 'vitest';
import { createHttpApi } from '../../apps/mobile/src/services/httpApi';
import { createSocketChannel } from '../../apps/mobile/src/services/socketChannel';
import { waitForCode } from '../../apps/server/test/accounts/support';
import { createBackOfficeClient } from '../../dev/backOfficeClient';
import { createEmail, TEST_PASSWORD } from '../support/fixtures';
import { createMemoryApi, createScriptedChannel, TRANSPORTS } from '../support/memoryClients';
import { createMemoryServer } from '../support/memoryServer';
import { setUpTestServer } from '../support/serverPerFile';

function createMemoryBackend() {
  const server = createMemoryServer();
  const network = { transport: TRANSPORTS.online };
  return {
    name: 'the in-memory server',
    connectApi: (token) => createMemoryApi(server, network, { token }),
    backOffice: server.backOffice,
    waitForCode: async (email, purpose) => server.getMailedCode(email, purpose),
    async connectChannel(token) {
      const channel = createScriptedChannel(server, network);
      channel.register(token);
      return channel;
    },
  };
}

async function createRealBackend() {
  const server = await setUpTestServer();
  return {
    name: 'the real server',
    connectApi: (token) => createHttpApi(server.url, { token, onReachable: vi.fn(), onUnreachable: vi.fn() }),
    backOffice: createBackOfficeClient(server.url, (await server.createBackOffice()).token),
    waitForCode: (email, purpose) => waitForCode(server, email, purpose),
    async connectChannel(token) {
      const channel = createSocketChannel(server.url);
      channel.register(token);
      await new Promise((resolve) => channel.onMessage(resolve));
      return channel;
    },
  };
}

export async function setUpBackends() {
  return [createMemoryBackend(), await createRealBackend()].map((backend) => ({
    ...backend,
    async signUp() {
      const credentials = { email: createEmail(), password: TEST_PASSWORD };
      const { token } = await backend.connectApi().signUp(credentials);
      return { api: backend.connectApi(token), token, credentials };
    },
  }));
}

/** The real server on a database of its own, with a mail catcher and a clock that tests can move. */
import { randomUUID } from 'node:crypto';
import { createLogger } from '../../apps/server/src/core/logger';
import { readSettings, serverSettingsSchema } from '../../apps/server/src/core/settings';
import { stations } from '../../apps/server/src/models/stations';
import { startServer } from '../../apps/server/src/server';
import { createKey } from '../../apps/server/src/services/backOfficeKeys';
import { createHttpClient, requireSuccess } from '../../dev/httpClient';
import { startMailCatcher } from '../../dev/mailCatcher';
import { createTemporaryDatabase } from '../../dev/postgres';
import { getTemporarySettings } from '../../dev/temporarySettings';
import { createEmail, TEST_PASSWORD, TEST_STATIONS } from './fixtures';

/** `environment` adds to or overrides the server's settings. */
export async function startTestServer({ environment = {}, network = TEST_STATIONS } = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const mail = await startMailCatcher();
  const settings = readSettings(serverSettingsSchema, {
    ...getTemporarySettings(temporaryDatabase, mail),
    ...environment,
  });
  const clock = { offsetMs: 0 };
  const logLines = [];
  const instances = new Set();

  /** Starts one more instance on the same database. A test may stop it early. */
  async function startInstance() {
    const instance = await startServer(settings, {
      logger: createLogger('info', { write: (line) => logLines.push(line) }),
      getNow: () => new Date(Date.now() + clock.offsetMs),
    });
    instances.add(instance);
    function stop() {
      instances.delete(instance);
      return instance.stop();
    }
    return { ...instance, stop };
  }

  const { url, context } = await startInstance();
  if (network.length > 0) {
    await context.database
      .insert(stations)
      .values(network.map((station) => ({ ...station, updatedAt: new Date() })));
    context.events.emit('catalog_changed', '');
  }
  const anonymous = createHttpClient(url);

  return {
    url,
    context,
    databaseUrl: temporaryDatabase.url,
    temporaryDatabase,
    mail,
    clock,
    logLines,
    anonymous,
    startInstance,

    async querySql(text, values = []) {
      return (await context.database.$client.query(text, values)).rows;
    },

    /** Returns an HTTP client signed in as a new user. */
    async signUp(email = createEmail()) {
      const { token, user } = await requireSuccess(
        anonymous.post('/auth/signup', { email, password: TEST_PASSWORD }),
      );
      return { ...createHttpClient(url, token), token, id: user.id, email: user.email };
    },

    /** Returns an HTTP client with a new back-office key. */
    async createBackOffice(stationIds = []) {
      const keyName = randomUUID();
      const token = await createKey(context.database, keyName, stationIds);
      return { ...createHttpClient(url, token), token, keyName };
    },

    async stop() {
      await Promise.all([...instances].map((instance) => instance.stop()));
      await mail.stop();
      await temporaryDatabase.drop();
    },
  };
}

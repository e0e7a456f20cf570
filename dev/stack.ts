/** The real server with the sample network, handed the addresses of the stand-ins. */
import { fileURLToPath } from 'node:url';
import { readSettings, serverSettingsSchema } from '../apps/server/src/core/settings';
import { startServer } from '../apps/server/src/server';
import { createKey, revokeKey } from '../apps/server/src/services/backOfficeKeys';
import { redrawRunwayDiagrams } from '../apps/server/src/services/diagrams/runwayDiagrams';
import { importNetwork } from '../apps/server/src/services/network/importNetwork';
import { startMailCatcher } from './mailCatcher';
import { startSourceStandIns } from './sources/server';
import { publishSampleDiagrams } from './sampleDiagrams';

const SAMPLE_NETWORK_DIRECTORY = fileURLToPath(new URL('network', import.meta.url));
const BACK_OFFICE_KEY_NAME = 'dev-back-office';

interface StackOptions {
  databaseUrl: string;
  /** The address to listen on. */
  host: string;
  /** The address at which clients reach the server; its port is the port to listen on. */
  apiUrl: string;
  /** Settings that add to or override those of the stand-ins. */
  environment?: Record<string, string | undefined>;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

export async function startStack({ databaseUrl, host, apiUrl, environment }: StackOptions) {
  const mail = await startMailCatcher();
  const sources = await startSourceStandIns();
  const server = await startServer(
    readSettings(serverSettingsSchema, {
      MAIL_FROM: 'Planeside <no-reply@fbo.example>',
      LOG_LEVEL: 'warn',
      ...sources.environment,
      ...environment,
      SMTP_URL: mail.smtpUrl,
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: apiUrl,
      HOST: host,
      PORT: new URL(apiUrl).port,
    }),
  );
  const { database, catalog } = server.context;

  // Only an empty database gets the sample network, so a developer's own import survives a restart.
  if ((await catalog.getSnapshot()).entryById.size === 0)
    await importNetwork(database, SAMPLE_NETWORK_DIRECTORY);
  await publishSampleDiagrams(database);
  await redrawRunwayDiagrams(database);

  await revokeKey(database, BACK_OFFICE_KEY_NAME);
  const backOfficeKey = await createKey(database, BACK_OFFICE_KEY_NAME, []);

  async function stop(): Promise<void> {
    await server.stop();
    await sources.stop();
    await mail.stop();
  }
  return { apiUrl, databaseUrl, database, mail, sources, backOfficeKey, stop };
}

/** `npm run dev`: the real server on PostgreSQL, the stand-ins, and the app in a browser. */
import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';
import Fastify from 'fastify';
import { runEntryPoint, toListenError } from '../apps/server/src/core/operatorError';
import { waitForStopSignal } from '../apps/server/src/core/signals';
import { registerBackOfficePage } from './backOffice';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './postgres';
import { startPreviewServer } from './previewServer';
import { startStack } from './stack';
import { createTestLoginIfMissing, TEST_LOGIN } from './testLogin';

const LOOPBACK = '127.0.0.1';
const PROGRESS_INTERVAL_MS = 10_000;

const host = process.env.HOST || LOOPBACK;
const ports = {
  api: Number(process.env.PORT || 3000),
  backOffice: Number(process.env.BACK_OFFICE_PORT || 3001),
  preview: Number(process.env.PREVIEW_PORT || 8081),
};

function getUrl(port: number): string {
  if (host === '0.0.0.0' || host === '::') return `http://${LOOPBACK}:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

async function assertPortIsFree(port: number): Promise<void> {
  const probe = createServer();
  try {
    await once(probe.listen(port, host), 'listening');
  } catch (error) {
    throw toListenError(error, host, port);
  }
  await once(probe.close(), 'close');
}

await runEntryPoint(async () => {
  for (const port of Object.values(ports)) await assertPortIsFree(port);
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  // Exiting, unlike dying of the signal, also ends the preview server.
  let stopAll = () => Promise.resolve();
  void waitForStopSignal().then(async () => {
    await stopAll();
    process.exit();
  });

  console.log(
    'Starting Planeside. The first run draws the diagrams and bundles the app, which takes about a minute.',
  );
  const progressTimer = setInterval(
    () => console.log(`  still starting (${Math.round(process.uptime())} s)`),
    PROGRESS_INTERVAL_MS,
  );
  const apiUrl = getUrl(ports.api);
  const preview = startPreviewServer(getUrl(ports.preview), apiUrl, {
    isLoopback: [LOOPBACK, 'localhost'].includes(host),
  });
  const stack = await startStack({ databaseUrl, host, apiUrl, environment: process.env });
  await createTestLoginIfMissing(stack);

  const backOffice = Fastify({ forceCloseConnections: true });
  registerBackOfficePage(backOffice, stack);
  backOffice.get('/', (_request, reply) => reply.redirect('/back-office/'));
  await backOffice.listen({ host, port: ports.backOffice });

  stopAll = async () => {
    await Promise.all([preview.stop(), backOffice.close(), stack.stop()]);
  };
  await preview.waitForBundle();
  clearInterval(progressTimer);

  console.log(`
Planeside is running. Ctrl-C stops it.

  App                   ${getUrl(ports.preview)}
  Test login            ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Back office and mail  ${getUrl(ports.backOffice)}/back-office/
  API                   ${apiUrl} (docs at /docs)
`);
});

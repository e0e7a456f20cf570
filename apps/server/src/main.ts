/** The production entry point. */
import { runEntryPoint } from './core/operatorError';
import { readSettings, serverSettingsSchema } from './core/settings';
import { waitForStopSignal } from './core/signals';
import { startServer } from './server';

await runEntryPoint(async () => {
  const server = await startServer(readSettings(serverSettingsSchema, process.env));
  await waitForStopSignal();
  server.context.logger.info('stopping');
  await server.stop();
});

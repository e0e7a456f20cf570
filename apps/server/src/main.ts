/** The production entry point. */
import { runEntryPoint } from './core/operatorError';
import { readSettings, serverSettingsSchema } from './core/settings';
import { waitForStopSignal } from './core/signals';
import { startServer } from './server';

await runEntryPoint(async () => {
  // Installed first, so that a signal during start-up also leads to an orderly stop.
  const stopSignal = waitForStopSignal();
  const server = await startServer(readSettings(serverSettingsSchema, process.env));
  await stopSignal;
  server.context.logger.info('stopping');
  await server.stop();
});

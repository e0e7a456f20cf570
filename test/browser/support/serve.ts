/** Serves the preview for the browser tests, with two routes through which they reach the stand-ins. */
import { waitForStopSignal } from '../../../apps/server/src/core/signals';
import { registerBackOfficePage } from '../../../dev/backOffice';
import { startPreviewStack } from '../../../dev/previewSite';

const { stack, site, stop } = await startPreviewStack();
const { apiUrl, databaseUrl, backOfficeKey } = stack;
site.get('/__stack', () => ({ apiUrl, databaseUrl, backOfficeKey }));
site.get('/__mail', () => stack.mail.messages);
registerBackOfficePage(site, stack);

console.log(`E2E_APP_URL=${await site.listen({ host: '127.0.0.1', port: 0 })}`);
await waitForStopSignal();
await stop();

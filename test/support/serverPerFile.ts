/** Gives the tests of one Vitest file a shared test server. */
import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './testServer';

/** Call at the top level of a test file. The clock and the mail catcher are reset after each test. */
export async function setUpTestServer(options = {}) {
  const server = await startTestServer(options);
  afterEach(() => {
    server.clock.offsetMs = 0;
    server.mail.setAvailable(true);
    server.mail.refusalCodeByAddress.clear();
  });
  afterAll(() => server.stop());
  return server;
}

/** The browser tests' fixtures. Every test also fails on a console error or a request to an outside host. */
import { test as base, expect } from '@playwright/test';
import { createBackOfficeClient } from '../../../dev/backOfficeClient';
import { createAppDriver } from './appDriver';

// Chromium itself logs these for a refused or cut request, which tests cause on purpose.
const NETWORK_LOG_MESSAGE = /^(Failed to load resource|WebSocket connection to|Access to XMLHttpRequest)/;

function collectPageFaults(page, faults) {
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_MESSAGE.test(message.text())) faults.push(message.text());
  });
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(`request to ${hostname}`);
  });
}

export const test = base.extend({
  /** `{ apiUrl, databaseUrl, backOfficeKey }` */
  async stack({ request }, use) {
    await use(await (await request.get('/__stack')).json());
  },

  app: [
    async ({ page, stack }, use) => {
      const faults = [];
      collectPageFaults(page, faults);
      await use(await createAppDriver(page, stack));
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  async backOffice({ stack }, use) {
    await use(createBackOfficeClient(stack.apiUrl, stack.backOfficeKey));
  },

  /** Lists the caught mail that matches a predicate. */
  async findMail({ request }, use) {
    await use(async (isMatch) => (await (await request.get('/__mail')).json()).filter(isMatch));
  },
});

export { expect };

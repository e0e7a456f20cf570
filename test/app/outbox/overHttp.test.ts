/** The outbox through the real HTTP client, against the real server and against proxies and captive portals. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SERVER_TIME_HEADER } from '@planeside/domain/api';
import { ConnectionError } from '@planeside/domain/errors';
import { DAY_MS } from '@planeside/domain/time';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createHttpApi } from '../../../apps/mobile/src/services/httpApi';
import { setUpTestServer } from '../../support/serverPerFile';
import { openSqlJsDatabase } from '../../support/sqlJsDatabase';
import { startOutboxProcess } from './outboxDevice';

const server = await setUpTestServer();

async function startApp(baseUrl, user = { id: 'user', token: 'token' }) {
  const options = {
    token: user.token,
    onReachable: vi.fn(),
    onUnreachable: vi.fn(),
    onUnauthorized: vi.fn(),
  };
  const api = createHttpApi(baseUrl, options);
  const app = await startOutboxProcess({ database: await openSqlJsDatabase(), api, userId: user.id });
  onTestFinished(app.kill);
  return { ...app, ...options, api };
}

/** Submits to a server that gives every request the same response, and waits for the attempt to fail. */
async function submitToStubServer(status, headers, body) {
  const stubServer = createServer((_request, response) => response.writeHead(status, headers).end(body));
  await once(stubServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void stubServer.close());
  const app = await startApp(`http://127.0.0.1:${stubServer.address().port}`);
  const tripId = await app.submitTrip();
  await expect.poll(() => app.errors).not.toEqual([]);
  return { app, delivery: app.getView(tripId).delivery };
}

const HTML = { 'content-type': 'text/html' };

it.each([
  ['a sign-in page with 200', 200, HTML, '<h1>Wi-Fi</h1>'],
  ['a redirect to a sign-in page', 302, { ...HTML, location: '/portal' }, '<h1>Wi-Fi</h1>'],
  ['a sign-in page with 401', 401, HTML, '<h1>Wi-Fi</h1>'],
  ["a proxy's JSON 401", 401, {}, '{"code":"unauthorized","message":"Log in"}'],
  ["a proxy's 404", 404, HTML, 'Not found'],
  ['a response that was cut short', 201, { [SERVER_TIME_HEADER]: '1' }, '{"id":"'],
])('stays pending and signed in after %s', async (_name, status, headers, body) => {
  const { app, delivery } = await submitToStubServer(status, headers, body);

  expect(delivery).toMatchObject({ subject: 'request', refusal: undefined });
  expect(app.onUnauthorized).not.toHaveBeenCalled();
});

it("reads Retry-After from a proxy's 503", async () => {
  const { app } = await submitToStubServer(503, { 'retry-after': '120' }, 'Busy');
  expect(app.errors[0].retryAfterSeconds).toBe(120);
});

it("measures a Retry-After date by the sender's clock, not the device's", async () => {
  const headers = { date: 'Thu, 01 Jan 2099 12:00:00 GMT', 'retry-after': 'Thu, 01 Jan 2099 12:02:00 GMT' };
  const { app } = await submitToStubServer(503, headers, 'Busy');
  expect(app.errors[0].retryAfterSeconds).toBe(120);
});

it("reports the API's own 401 and keeps the request", async () => {
  const app = await startApp(server.url);
  const tripId = await app.submitTrip();

  await expect.poll(() => app.onUnauthorized).toHaveBeenCalled();
  expect(app.getView(tripId).delivery).toMatchObject({ subject: 'request', refusal: undefined });
});

it('gives one trip and one mail when the response is lost and the retry comes after the ETA', async () => {
  const user = await server.signUp();
  const app = await startApp(server.url, user);
  const { submitTrip } = app.api;
  vi.spyOn(app.api, 'submitTrip').mockImplementationOnce(async (request) => {
    await submitTrip(request);
    server.clock.offsetMs = 2 * DAY_MS;
    throw new ConnectionError('response lost');
  });

  const tripId = await app.submitTrip();
  await expect.poll(() => app.getView(tripId).delivery).toBeNull();
  await expect.poll(() => server.querySql('select from trip_changes where is_mail_pending')).toEqual([]);

  expect((await user.get('/prearrivals')).body.items).toMatchObject([{ id: tripId, status: 'submitted' }]);
  expect(server.mail.messages.filter((mail) => mail.replyTo === user.email)).toHaveLength(1);
});

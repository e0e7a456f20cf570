// These tests wait for real timeouts, so they run concurrently.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { it } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { submitTrip } from '../../../../test/support/tripSteps';

it.concurrent(
  'an SMTP server that never answers delays no request and loses no mail job',
  async ({ expect, onTestFinished }) => {
    const smtpServer = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
    await once(smtpServer, 'listening');
    const smtpSockets = [];
    smtpServer.on('connection', (socket) => smtpSockets.push(socket));
    const server = await startTestServer({
      environment: { SMTP_URL: `smtp://127.0.0.1:${smtpServer.address().port}` },
    });
    onTestFinished(async () => {
      smtpServer.close();
      smtpSockets.forEach((socket) => socket.destroy());
      await server.stop();
    });
    const user = await server.signUp();

    // More requests than the pool has connections.
    for (let index = 0; index < 20; index += 1) await submitTrip(user);

    await expect.poll(() => server.logLines.join(''), { timeout: 50_000 }).toMatch(/ETIMEDOUT.*trip-mail/);
    expect(
      await server.querySql(`select from pgboss.job where name = 'trip-mail' and state <= 'active'`),
    ).toHaveLength(20);
  },
);

it.concurrent('a client that never finishes its request does not prevent a stop', async ({ expect }) => {
  const server = await startTestServer();
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  const headers = [
    'Host: localhost',
    'Content-Type: application/json',
    'Content-Length: 9',
    'Expect: 100-continue',
  ];
  socket.write(['POST /auth/login HTTP/1.1', ...headers, '\r\n'].join('\r\n'));
  await once(socket, 'data');

  await server.stop();

  await expect.poll(() => socket.closed).toBe(true);
});

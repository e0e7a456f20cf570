import { DAY_MS } from '@planeside/domain/time';
import { describe, expect, it } from 'vitest';
import { createHttpClient } from '../../../../dev/httpClient';
import { createEmail, TEST_PASSWORD } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { holdTransaction, searchDatabase, waitForBlockedQuery } from './support';

const server = await setUpTestServer();
const signIn = (email, password = TEST_PASSWORD) => server.anonymous.post('/auth/login', { email, password });

describe('credentials', () => {
  it.each([
    [7, 422],
    [8, 201],
    [128, 201],
    [129, 422],
  ])('answers a new password of %i characters with %i', async (length, expectedStatus) => {
    const response = await server.anonymous.post('/auth/signup', {
      email: createEmail(),
      password: 'p'.repeat(length),
    });
    expect(response.status).toBe(expectedStatus);
  });

  it('treats an address in another case and with outer spaces as taken', async () => {
    const { email } = await server.signUp();
    const response = await server.anonymous.post('/auth/signup', {
      email: ` ${email.toUpperCase()} `,
      password: TEST_PASSWORD,
    });
    expect(response.body.code).toBe('email_taken');
  });

  it('answers an unknown address exactly as it does a wrong password', async () => {
    const { email } = await server.signUp();
    const { status, body } = await signIn(email, 'wrong password');
    expect(status).toBe(401);
    expect(await signIn(createEmail())).toMatchObject({ status, body });
  });

  it('grants no session for a password that is replaced during the sign-in', async () => {
    const user = await server.signUp();
    const commit = await holdTransaction(server, `update users set password_hash = 'new' where id = $1`, [
      user.id,
    ]);
    const response = signIn(user.email);
    await waitForBlockedQuery(server, 'for share');
    await commit();
    expect((await response).status).toBe(401);
  });

  it('stores neither the password nor the token in clear', async () => {
    const { token } = await server.signUp();
    expect(await searchDatabase(server, [TEST_PASSWORD, token])).toEqual([]);
  });
});

describe('a session', () => {
  it('expires after 90 days without use', async () => {
    const user = await server.signUp();
    server.clock.offsetMs = 90 * DAY_MS;
    expect((await user.get('/profile')).status).toBe(401);
  });

  it('counts its 90 days from its last use', async () => {
    const user = await server.signUp();
    server.clock.offsetMs = 89 * DAY_MS;
    await user.get('/profile');
    server.clock.offsetMs = 178 * DAY_MS;
    expect((await user.get('/profile')).status).toBe(200);
  });

  it('ends on every instance at sign-out', async () => {
    const user = await server.signUp();
    const otherInstanceClient = createHttpClient((await server.startInstance()).url, user.token);
    await otherInstanceClient.get('/favorites');
    await user.post('/auth/logout');
    await expect.poll(async () => (await otherInstanceClient.get('/favorites')).status).toBe(401);
  });

  it('survives a sign-out on another device', async () => {
    const user = await server.signUp();
    await createHttpClient(server.url, (await signIn(user.email)).body.token).post('/auth/logout');
    expect((await user.get('/profile')).status).toBe(200);
  });
});

it('deletes expired sessions, codes and counters in the clean-up job', async () => {
  await server.signUp();
  await expect
    .poll(() => server.querySql('select from mailed_codes where code_hash is null'))
    .toHaveLength(0);
  server.clock.offsetMs = 400 * DAY_MS;
  await server.startInstance();

  const sql = 'select from sessions union all select from mailed_codes union all select from rate_limits';
  await expect.poll(() => server.querySql(sql)).toHaveLength(0);
});

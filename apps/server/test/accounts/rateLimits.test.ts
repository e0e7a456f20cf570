import { beforeEach, describe, expect, it } from 'vitest';
import { createHttpClient } from '../../../../dev/httpClient';
import { buildSubmission, createEmail, TEST_PASSWORD } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { requestResetCode, sendSimultaneously } from './support';

/** `getUrl` alternates between two instances on one database. */
async function setUpCluster(environment) {
  const server = await setUpTestServer({ environment });
  const urls = [server.url, (await server.startInstance()).url];
  beforeEach(() => server.querySql('delete from rate_limits'));
  return { server, getUrl: (index) => urls[index % urls.length] };
}

const defaultCluster = await setUpCluster({});
const reducedCluster = await setUpCluster({ RATE_LIMIT_FACTOR: '0.04', TRUST_PROXY: 'true' });

const countRefusals = (statuses) => statuses.filter((status) => status === 429).length;

describe('at the default limits', () => {
  const { server, getUrl } = defaultCluster;
  const signIn = (email, password, index = 0) =>
    createHttpClient(getUrl(index)).post('/auth/login', { email, password });
  const failSignIns = (email, count) =>
    sendSimultaneously(count, (index) => signIn(email, 'wrong password', index));

  it('lets an office of 40 sign up at once', async () => {
    const statuses = await sendSimultaneously(40, () =>
      server.anonymous.post('/auth/signup', { email: createEmail(), password: TEST_PASSWORD }),
    );
    expect(new Set(statuses)).toEqual(new Set([201]));
  });

  it('takes 100 queued requests at once', async () => {
    const user = await server.signUp();
    const statuses = await sendSimultaneously(100, () => user.post('/prearrivals', buildSubmission()));
    expect(new Set(statuses)).toEqual(new Set([201]));
  });

  it('writes no counter for fewer writes than a batch', async () => {
    const user = await server.signUp();
    await sendSimultaneously(49, () => user.put('/favorites/teb'));
    expect(await server.querySql(`select from rate_limits where key like 'writes%'`)).toEqual([]);
  });

  it.each([
    ['a known', async () => (await server.signUp()).email],
    ['an unknown', createEmail],
  ])('allows 20 failed sign-ins for %s address across instances', async (_kind, getEmail) => {
    expect(countRefusals(await failSignIns(await getEmail(), 24))).toBe(4);
  });

  it('refuses even the right password above the limit, and says how long to wait', async () => {
    const { email } = await server.signUp();
    await failSignIns(email, 20);
    const { headers, body } = await signIn(email, TEST_PASSWORD);
    expect(body).toEqual({ code: 'rate_limited', message: 'Too many attempts. Try again in 15 minutes.' });
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(800);
  });

  it('lifts the sign-in limit at a password reset', async () => {
    const { email } = await server.signUp();
    await failSignIns(email, 21);
    await server.anonymous.post('/auth/reset', {
      email,
      code: await requestResetCode(server, email),
      password: TEST_PASSWORD,
    });
    expect((await signIn(email, TEST_PASSWORD)).status).toBe(200);
  });

  it('allows 10 code requests for an address', async () => {
    const body = { email: createEmail(), purpose: 'reset' };
    const statuses = await sendSimultaneously(12, (index) =>
      createHttpClient(getUrl(index)).post('/auth/codes', body),
    );
    expect(countRefusals(statuses)).toBe(2);
  });
});

describe('with RATE_LIMIT_FACTOR=0.04', () => {
  const { server, getUrl } = reducedCluster;

  function requestCodeFrom(clientIp, index = 0) {
    return fetch(`${getUrl(index)}/auth/codes`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': clientIp },
      body: JSON.stringify({ email: createEmail(), purpose: 'reset' }),
    });
  }

  async function exhaustWrites(user) {
    const statuses = [];
    for (let index = 0; index < 60; index += 1) {
      statuses.push((await createHttpClient(getUrl(index), user.token).put('/favorites/teb')).status);
    }
    return statuses;
  }

  it('allows 2 code attempts for an address', async () => {
    const body = { email: createEmail(), code: '123456', password: TEST_PASSWORD };
    expect(await sendSimultaneously(3, () => server.anonymous.post('/auth/reset', body))).toEqual([
      422, 422, 429,
    ]);
  });

  it('allows 40 requests from an IP address across instances, and leaves other addresses alone', async () => {
    expect(
      countRefusals(await sendSimultaneously(43, (index) => requestCodeFrom('203.0.113.7', index))),
    ).toBe(3);
    expect((await requestCodeFrom('203.0.113.8')).status).toBe(202);
  });

  it('counts an IPv6 /64 as one address', async () => {
    expect(
      countRefusals(await sendSimultaneously(43, (index) => requestCodeFrom(`2001:db8::${index + 1}`))),
    ).toBe(3);
  });

  it("stops a user's writes within a batch per instance of the limit of 40", async () => {
    const acceptedCount = 60 - countRefusals(await exhaustWrites(await server.signUp()));
    expect(acceptedCount).toBeGreaterThanOrEqual(40);
    expect(acceptedCount).toBeLessThanOrEqual(44);
  });

  it("leaves another user's writes alone", async () => {
    await exhaustWrites(await server.signUp());
    expect((await (await server.signUp()).put('/favorites/teb')).status).toBe(204);
  });

  it('lets a limited user read and sign out', async () => {
    const user = await server.signUp();
    await exhaustWrites(user);
    expect([(await user.get('/profile')).status, (await user.post('/auth/logout')).status]).toEqual([
      200, 204,
    ]);
  });
});

import { MINUTE_MS } from '@planeside/domain/time';
import { describe, expect, it } from 'vitest';
import { createHttpClient } from '../../../../dev/httpClient';
import { createEmail, TEST_PASSWORD } from '../../../../test/support/fixtures';
import { createWrongCode } from '../../../../test/support/mailedCodes';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { requestResetCode, searchDatabase, sendSimultaneously, waitForCode } from './support';

const NEW_PASSWORD = 'a new password';
const server = await setUpTestServer();

function resetPassword(email, code, password = NEW_PASSWORD) {
  return server.anonymous.post('/auth/reset', { email, code, password });
}

async function createUserWithResetCode() {
  const user = await server.signUp();
  return { user, email: user.email, code: await requestResetCode(server, user.email) };
}

describe('address confirmation', () => {
  it('accepts the code that sign-up mails', async () => {
    const user = await server.signUp();
    await user.post('/auth/verify', { code: await waitForCode(server, user.email, 'verify') });
    expect((await user.get('/profile')).body.emailVerified).toBe(true);
  });

  it('accepts a code pasted with spaces', async () => {
    const user = await server.signUp();
    const code = await waitForCode(server, user.email, 'verify');
    expect(
      (await user.post('/auth/verify', { code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` })).status,
    ).toBe(200);
  });

  it("refuses another user's code on the code field", async () => {
    const [user, otherUser] = [await server.signUp(), await server.signUp()];
    const response = await user.post('/auth/verify', {
      code: await waitForCode(server, otherUser.email, 'verify'),
    });
    expect(response).toMatchObject({ status: 422, body: { fields: { code: expect.any(String) } } });
  });

  it('mails a working code once the mail server recovers', async () => {
    server.mail.setAvailable(false);
    const user = await server.signUp();
    await expect
      .poll(() => server.querySql(`select from pgboss.job where state = 'retry'`))
      .not.toHaveLength(0);
    server.mail.setAvailable(true);
    await server.querySql('update pgboss.job set start_after = now()');

    const code = await waitForCode(server, user.email, 'verify');
    expect((await user.post('/auth/verify', { code })).status).toBe(200);
  });
});

describe('password reset', () => {
  it('replaces the password', async () => {
    const { email, code } = await createUserWithResetCode();
    await resetPassword(email, code);
    const signIn = (password) => server.anonymous.post('/auth/login', { email, password });
    expect([(await signIn(TEST_PASSWORD)).status, (await signIn(NEW_PASSWORD)).status]).toEqual([401, 200]);
  });

  it('ends every session but the one it grants', async () => {
    const { user, email, code } = await createUserWithResetCode();
    const { body } = await resetPassword(email, code);
    expect((await user.get('/profile')).status).toBe(401);
    expect((await createHttpClient(server.url, body.token).get('/profile')).status).toBe(200);
  });

  it('keeps the code usable when the new password is too short', async () => {
    const { email, code } = await createUserWithResetCode();
    expect((await resetPassword(email, code, 'short')).body.fields).toHaveProperty('password');
    expect((await resetPassword(email, code)).status).toBe(200);
  });

  it('answers a code request for an unknown address as for a known one', async () => {
    const { email } = await server.signUp();
    const requestCode = (address) =>
      server.anonymous.post('/auth/codes', { email: address, purpose: 'reset' });
    const expected = expect.objectContaining({ status: 202, body: {} });
    expect([await requestCode(email), await requestCode(createEmail())]).toEqual([expected, expected]);
  });

  it('answers a reset for an unknown address as it does a wrong code', async () => {
    const { email, code } = await createUserWithResetCode();
    const { status, body } = await resetPassword(email, createWrongCode(code));
    expect(await resetPassword(createEmail(), code)).toMatchObject({ status, body });
  });
});

describe('a code', () => {
  it('works once, also for simultaneous requests', async () => {
    const { email, code } = await createUserWithResetCode();
    expect(await sendSimultaneously(3, () => resetPassword(email, code))).toEqual([200, 422, 422]);
  });

  it.each([
    [9, 200],
    [10, 422],
  ])('is answered after %i minutes with %i', async (minuteCount, expectedStatus) => {
    const { email, code } = await createUserWithResetCode();
    server.clock.offsetMs = minuteCount * MINUTE_MS;
    expect((await resetPassword(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 422],
  ])('is answered after %i simultaneous wrong attempts with %i', async (attemptCount, expectedStatus) => {
    const { email, code } = await createUserWithResetCode();
    await sendSimultaneously(attemptCount, () => resetPassword(email, createWrongCode(code)));
    expect((await resetPassword(email, code)).status).toBe(expectedStatus);
  });

  it('serves only its own purpose', async () => {
    const { email } = await server.signUp();
    expect((await resetPassword(email, await waitForCode(server, email, 'verify'))).status).toBe(422);
  });

  it('is replaced by a newer one', async () => {
    const { email, code } = await createUserWithResetCode();
    const newCode = await requestResetCode(server, email);
    expect([(await resetPassword(email, code)).status, (await resetPassword(email, newCode)).status]).toEqual(
      [422, 200],
    );
  });

  it('is stored nowhere in clear', async () => {
    const { code } = await createUserWithResetCode();
    // The look-behind excludes the microseconds of a timestamp.
    expect(await searchDatabase(server, [`(?<![.\\w])${code}\\M`])).toEqual([]);
  });
});

import { describe, expect, it } from 'vitest';
import { createWrongCode } from '../support/mailedCodes';
import { setUpBackends } from './backends';

describe.each(await setUpBackends())('accounts on $name', (backend) => {
  it('signs in with an address in another case and with outer spaces', async () => {
    const { credentials } = await backend.signUp();
    const grant = await backend
      .connectApi()
      .signIn({ ...credentials, email: ` ${credentials.email.toUpperCase()} ` });
    expect(grant.user.email).toBe(credentials.email);
  });

  it('refuses a wrong password', async () => {
    const { credentials } = await backend.signUp();
    await expect(
      backend.connectApi().signIn({ ...credentials, password: 'wrong password' }),
    ).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  it('refuses a second account for one address', async () => {
    const { credentials } = await backend.signUp();
    await expect(backend.connectApi().signUp(credentials)).rejects.toMatchObject({ code: 'email_taken' });
  });

  it('revokes the token at sign-out', async () => {
    const { api } = await backend.signUp();
    await api.signOut();
    await expect(api.fetchProfile()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('confirms the address with the code mailed at sign-up', async () => {
    const { api, credentials } = await backend.signUp();
    const profile = await api.verifyEmail(await backend.waitForCode(credentials.email, 'verify'));
    expect(profile.emailVerified).toBe(true);
  });

  it('refuses a wrong code on the code field', async () => {
    const { api, credentials } = await backend.signUp();
    const wrongCode = createWrongCode(await backend.waitForCode(credentials.email, 'verify'));
    await expect(api.verifyEmail(wrongCode)).rejects.toMatchObject({ fields: { code: expect.any(String) } });
  });

  it('ends other sessions at a password reset', async () => {
    const { api, credentials } = await backend.signUp();
    const { email } = credentials;
    await backend.connectApi().requestCode({ email, purpose: 'reset' });
    const code = await backend.waitForCode(email, 'reset');
    await backend.connectApi().resetPassword({ email, code, password: 'a new password' });
    await expect(api.fetchProfile()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('refuses the credentials of a deleted account', async () => {
    const { api, credentials } = await backend.signUp();
    await api.deleteAccount();
    await expect(backend.connectApi().signIn(credentials)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  it('makes the only aircraft the default', async () => {
    const { api } = await backend.signUp();
    await api.saveProfile({ version: 1, aircraft: [{ tailNumber: ' n123ab ', type: 'glf6' }] });
    expect((await api.fetchProfile()).aircraft).toEqual([
      { id: expect.any(String), tailNumber: 'N123AB', type: 'GLF6', isDefault: true },
    ]);
  });

  it('refuses a profile edit made from an old version', async () => {
    const { api } = await backend.signUp();
    await api.saveProfile({ version: 1, company: 'First device' });
    await expect(api.saveProfile({ version: 1, company: 'Second device' })).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });
});

/** Plain HTTP is allowed in the development variant only. */
import { afterEach, describe, expect, it, vi } from 'vitest';

const HTTP_URL = 'http://192.0.2.10:3000';
const HTTPS_URL = 'https://api.fbo.example';

afterEach(() => vi.unstubAllEnvs());

async function loadAppConfig(variant, apiUrl) {
  vi.stubEnv('APP_VARIANT', variant);
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
  vi.resetModules();
  return (await import('../../apps/mobile/app.config')).default;
}

function getPlainHttpSettings(config) {
  const [, buildProperties] = config.plugins.find(([name]) => name === 'expo-build-properties');
  return {
    android: buildProperties.android.usesCleartextTraffic,
    ios: config.ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads,
  };
}

it('allows plain HTTP with APP_VARIANT=development', async () => {
  const config = await loadAppConfig('development', HTTP_URL);

  expect(getPlainHttpSettings(config)).toEqual({ android: true, ios: true });
});

describe.each(['preview', 'production', undefined])('with APP_VARIANT=%s', (variant) => {
  it('rejects an http EXPO_PUBLIC_API_URL', async () => {
    await expect(loadAppConfig(variant, HTTP_URL)).rejects.toThrow('must be an https URL');
  });

  it('makes both systems block plain HTTP', async () => {
    const config = await loadAppConfig(variant, HTTPS_URL);

    expect(getPlainHttpSettings(config)).toEqual({ android: false, ios: false });
  });
});

/** Key-value storage, and the simulated device's settings, in the browser's local storage. */
import type { KeyValueStorage } from '@planeside/mobile/src/platform/platform';

export function createBrowserStorage(namespace: string): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(`${namespace}.${key}`)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(`${namespace}.${key}`, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(`${namespace}.${key}`)),
  };
}

/** Reads `device.<name>`, which a developer or a test sets to make a stand-in behave differently. */
export function getDeviceSetting(name: string): string | null {
  return localStorage.getItem(`device.${name}`);
}

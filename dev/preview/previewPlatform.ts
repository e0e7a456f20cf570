/** The `Platform` of the browser preview. The API client, live channel and SQLite are the real ones. */
import type { Platform } from '@planeside/mobile/src/platform/platform';
import { createHttpApi } from '@planeside/mobile/src/services/httpApi';
import { createSocketChannel } from '@planeside/mobile/src/services/socketChannel';
import { setStringAsync } from 'expo-clipboard';
import { biometrics } from './standIns/biometrics';
import { Calendar } from './standIns/Calendar';
import { openDatabase } from './standIns/database';
import { fileStorage } from './standIns/fileStorage';
import { openUrl, shareText } from './standIns/links';
import { locationProvider } from './standIns/location';
import { LazyMap } from './standIns/map/LazyMap';
import { notificationDisplay } from './standIns/notifications';
import { createBrowserStorage } from './standIns/storage';

// A static build is told the address by the page that serves it, so one build works with any server.
const apiUrl =
  document.querySelector<HTMLMetaElement>('meta[name="api-url"]')?.content ??
  String(process.env.EXPO_PUBLIC_API_URL);

export const previewPlatform: Platform = {
  createApi: (options) => createHttpApi(apiUrl, options),
  channel: createSocketChannel(apiUrl),
  onConnectivityChange(handler) {
    const controller = new AbortController();
    window.addEventListener('online', () => handler(true), { signal: controller.signal });
    window.addEventListener('offline', () => handler(false), { signal: controller.signal });
    return () => controller.abort();
  },

  openDatabase,
  preferenceStorage: createBrowserStorage('preferences'),
  secureStorage: createBrowserStorage('keychain'),
  fileStorage,

  notifications: notificationDisplay,
  location: locationProvider,
  MapView: LazyMap,
  datePicker: { presentation: 'inline', Component: Calendar },
  crashReporter: { recordError: (error, operation) => console.error(operation, error) },
  biometrics,

  openUrl,
  copyText: (text) => setStringAsync(text),
  shareText,
  playHaptic: () => Promise.resolve(),
  generateId: () => crypto.randomUUID(),
};

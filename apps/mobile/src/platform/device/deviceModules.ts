/** The `Platform` of a real phone. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, type NotificationFeedbackType } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Share } from 'react-native';
import type { Platform } from '../platform';
import { biometrics } from './biometrics';
import { subscribeToConnectivity } from './connectivity';
import { startCrashReporter } from './crashReporter';
import { datePicker } from './datePicker';
import { fileStorage } from './fileStorage';
import { locationProvider } from './location';
import { getSystemMapView } from './mapView';
import { notificationDisplay } from './notificationDisplay';
import { secureStorage } from './secureStorage';

export function createDeviceModules(apiUrl: string): Omit<Platform, 'createApi' | 'channel'> {
  // Opened once: expo-sqlite shares one native connection between handles, and releasing any handle closes it.
  let database: SQLiteDatabase | undefined;

  return {
    onConnectivityChange: (handler) => subscribeToConnectivity(apiUrl, handler),

    openDatabase: async () => (database ??= await openDatabaseAsync('planeside.db')),
    preferenceStorage: AsyncStorage,
    secureStorage,
    fileStorage,

    notifications: notificationDisplay,
    location: locationProvider,
    MapView: getSystemMapView(),
    datePicker,
    crashReporter: startCrashReporter(),
    biometrics,

    openUrl: (url) => openURL(url),
    copyText: (text) => setStringAsync(text),
    shareText: (message) => Share.share({ message }),
    playHaptic: (result) => notificationAsync(result as NotificationFeedbackType),
    generateId: () => randomUUID(),
  };
}

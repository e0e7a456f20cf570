/** Foreground location from expo-location. */
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { LocationProvider } from '../location';

export const locationProvider: LocationProvider = {
  async getPermission() {
    // `status` is not used: Android also reports `denied` for an expired "Only this time" grant.
    const { granted, canAskAgain } = await getForegroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'prompt' : 'denied';
  },
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async getPosition() {
    if (!(await hasServicesEnabledAsync())) return null;
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.Low,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

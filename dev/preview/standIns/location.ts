/** Location from the browser's Geolocation API, with the browser's own permission prompt. */
import type { Coordinates } from '@planeside/domain/geo';
import type { LocationProvider } from '@planeside/mobile/src/platform/location';

const POSITION_TIMEOUT_MS = 10_000;

function readPosition(): Promise<Coordinates | GeolocationPositionError> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      resolve,
      { timeout: POSITION_TIMEOUT_MS },
    ),
  );
}

export const locationProvider: LocationProvider = {
  getPermission: async () => (await navigator.permissions.query({ name: 'geolocation' })).state,
  async requestPermission() {
    const result = await readPosition();
    return !(result instanceof GeolocationPositionError && result.code === result.PERMISSION_DENIED);
  },
  async getPosition() {
    const result = await readPosition();
    return result instanceof GeolocationPositionError ? null : result;
  },
};

/** The device's approximate position, read only while the app is in use. */
import type { Coordinates } from '@planeside/domain/geo';

/** `prompt`: the system would ask the user. `denied`: it would refuse without asking. */
type LocationPermission = 'granted' | 'prompt' | 'denied';

export interface LocationProvider {
  /** Never shows a prompt. */
  getPermission(): Promise<LocationPermission>;
  /** Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to `null` when the device's location services are off. */
  getPosition(): Promise<Coordinates | null>;
}

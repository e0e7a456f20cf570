/** Settings that belong to this device rather than to an account. */
import { create } from 'zustand';
import type { Platform } from '../platform/platform';
import type { ColorScheme } from '../theme/palette';

const PREFERENCES_KEY = 'preferences';

export interface Preferences {
  theme: ColorScheme | 'system';
  rememberMe: boolean;
  /** The user of the last session that was not ended. A stored token of any other user is not used. */
  sessionUserId: string | null;
  /** Whether biometric sign-in is on, by user id. A user who was never offered it has no entry. */
  biometricChoices: Record<string, boolean | undefined>;
  notificationsEnabled: boolean;
  hasAskedForNotifications: boolean;
  hasDeniedLocation: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  rememberMe: true,
  sessionUserId: null,
  biometricChoices: {},
  notificationsEnabled: true,
  hasAskedForNotifications: false,
  hasDeniedLocation: false,
};

export const usePreferenceStore = create(() => DEFAULT_PREFERENCES);

export async function loadPreferences({ preferenceStorage }: Platform): Promise<void> {
  const stored = JSON.parse(
    (await preferenceStorage.getItem(PREFERENCES_KEY)) ?? '{}',
  ) as Partial<Preferences>;
  usePreferenceStore.setState({ ...DEFAULT_PREFERENCES, ...stored });
}

export async function savePreferences(
  { preferenceStorage }: Platform,
  changes: Partial<Preferences>,
): Promise<void> {
  usePreferenceStore.setState(changes);
  await preferenceStorage.setItem(PREFERENCES_KEY, JSON.stringify(usePreferenceStore.getState()));
}

/** `undefined` removes the user's entry. */
export function saveBiometricChoice(
  platform: Platform,
  userId: string,
  isEnabled: boolean | undefined,
): Promise<void> {
  const { biometricChoices } = usePreferenceStore.getState();
  return savePreferences(platform, { biometricChoices: { ...biometricChoices, [userId]: isEnabled } });
}

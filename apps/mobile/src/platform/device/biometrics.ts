/** Fingerprint, Touch ID and Face ID, through expo-local-authentication. */
import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { BiometricResult, Biometrics } from '../biometrics';

const RESULT_BY_ERROR: Partial<Record<LocalAuthenticationError, BiometricResult>> = {
  authentication_failed: 'failed',
  unable_to_process: 'failed',
  lockout: 'lockedOut',
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  timeout: 'cancelled',
};

export const biometrics: Biometrics = {
  async getEnrolledKind() {
    if (!(await isEnrolledAsync())) return null;
    const hasFingerprint = (await supportedAuthenticationTypesAsync()).includes(
      AuthenticationType.FINGERPRINT,
    );
    if (Platform.OS === 'ios') return hasFingerprint ? 'touchId' : 'faceId';
    return hasFingerprint ? 'fingerprint' : 'face';
  },

  async authenticate({ message, cancelLabel }) {
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: true,
      // An empty label hides iOS's fallback button, which would repeat `cancelLabel`.
      fallbackLabel: '',
    });
    return result.success ? 'passed' : (RESULT_BY_ERROR[result.error] ?? 'unavailable');
  },
};

/** The device's fingerprint or face check. */

export type BiometricKind = 'fingerprint' | 'touchId' | 'faceId' | 'face';
export type BiometricResult = 'passed' | 'failed' | 'cancelled' | 'lockedOut' | 'unavailable';

interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Resolves to `null` when the device has no sensor or nothing is enrolled. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  /** Shows the system's prompt once. The device's passcode is not accepted. */
  authenticate(prompt: BiometricPrompt): Promise<BiometricResult>;
}

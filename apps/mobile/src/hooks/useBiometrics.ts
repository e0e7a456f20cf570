/** What the device has enrolled, and the signed-in user's biometric setting. */
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BiometricKind } from '../platform/biometrics';
import { runInBackground } from '../services/errorReporting';
import { enableBiometrics } from '../stores/biometricUnlock';
import { saveBiometricChoice, usePreferenceStore } from '../stores/preferences';
import { showToast } from '../stores/toasts';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useForegroundEffect } from './useForegroundEffect';
import { usePlatform } from './usePlatform';

export interface BiometricMethod {
  /** For use inside a sentence, such as `fingerprint` or `Face ID`. */
  name: string;
  /** The name of the feature, such as `Fingerprint sign-in`. */
  title: string;
  icon: 'fingerprint' | 'face';
}

/** `null` when nothing is enrolled, and `undefined` until the device has answered. */
export function useBiometricMethod(): BiometricMethod | null | undefined {
  const { t } = useTranslation();
  const platform = usePlatform();
  const [kind, setKind] = useState<BiometricKind | null>();

  const refreshKind = useCallback(
    () =>
      runInBackground(
        platform,
        'read biometric enrollment',
        platform.biometrics.getEnrolledKind().then(setKind),
      ),
    [platform],
  );
  useEffect(refreshKind, [refreshKind]);
  useForegroundEffect(refreshKind);

  if (!kind) return kind;
  const icon = kind === 'faceId' || kind === 'face' ? 'face' : 'fingerprint';
  return { ...t(`account.biometrics.methods.${kind}`, { returnObjects: true }), icon };
}

/** `choice` is `undefined` until the user has been offered the feature on this device. */
export function useBiometricSetting() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const account = useAccount();
  const runAction = useAction();
  const choice = usePreferenceStore((preferences) => preferences.biometricChoices[account.userId]);

  function setEnabled(isEnabled: boolean): void {
    runAction('change biometric setting', async () => {
      if (!isEnabled) return saveBiometricChoice(platform, account.userId, false);
      const result = await enableBiometrics(platform, account);
      if (result === 'cancelled') return;
      showToast(t(result === 'passed' ? 'account.biometrics.enabled' : 'account.biometrics.notEnabled'));
    });
  }
  return { choice, setEnabled };
}

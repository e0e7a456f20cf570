/** Turns biometric sign-in on, and unlocks a remembered session with it. */
import { i18n } from '../locales/i18n';
import type { BiometricResult } from '../platform/biometrics';
import type { Platform } from '../platform/platform';
import type { Account } from '../services/account';
import { storeSession } from '../services/sessionStorage';
import { saveBiometricChoice, savePreferences } from './preferences';
import { openStoredSession, useSessionStore, type SignInNotice } from './session';

const MAX_FAILED_UNLOCK_COUNT = 3;

/** Lasts until the next launch; the stored session stays, so it can still be unlocked offline then. */
function requirePassword(notice: SignInNotice): void {
  useSessionStore.setState({ isLocked: false, notice });
}

/** Prompts again after a failure, up to the maximum. After a cancel, the session stays locked. */
export async function unlockSession(platform: Platform): Promise<void> {
  while (useSessionStore.getState().isLocked) {
    const result = await platform.biometrics.authenticate({
      message: i18n.t('account.biometrics.unlockPrompt'),
      cancelLabel: i18n.t('account.biometrics.usePassword'),
    });
    if (result === 'cancelled') return;
    if (result === 'passed') {
      if (!(await openStoredSession(platform))) requirePassword('unreadable');
      return;
    }
    const failedUnlockCount = useSessionStore.getState().failedUnlockCount + 1;
    useSessionStore.setState({ failedUnlockCount });
    if (result !== 'failed' || failedUnlockCount >= MAX_FAILED_UNLOCK_COUNT) requirePassword(result);
  }
}

/** Takes effect only when the prompt is passed. Also turns on Remember me, which it depends on. */
export async function enableBiometrics(platform: Platform, account: Account): Promise<BiometricResult> {
  const result = await platform.biometrics.authenticate({
    message: i18n.t('account.biometrics.enablePrompt'),
    cancelLabel: i18n.t('common.cancel'),
  });
  if (result === 'passed') {
    await storeSession(platform, account);
    await saveBiometricChoice(platform, account.userId, true);
    await savePreferences(platform, { rememberMe: true });
  }
  return result;
}

/** Offers biometric sign-in once, after a user's first password sign-in on this device. */
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useBiometricMethod, useBiometricSetting } from '../../hooks/useBiometrics';
import { usePreferenceStore } from '../../stores/preferences';
import { useSessionStore } from '../../stores/session';

function OfferSheet() {
  const { t } = useTranslation();
  const method = useBiometricMethod();
  const { choice, setEnabled } = useBiometricSetting();
  const rememberMe = usePreferenceStore((preferences) => preferences.rememberMe);
  const [isOpen, setOpen] = useState(choice === undefined);

  // Recorded as declined as soon as it shows, so that closing the app does not bring the offer back.
  const isUnrecordedOffer = Boolean(method) && choice === undefined;
  // Left on with nothing enrolled, the hidden setting would demand the password at every launch.
  const isEnrollmentRemoved = method === null && choice === true;
  const turnOff = useEffectEvent(() => setEnabled(false));
  useEffect(() => {
    if (isUnrecordedOffer || isEnrollmentRemoved) turnOff();
  }, [isUnrecordedOffer, isEnrollmentRemoved]);

  function acceptOffer(): void {
    setOpen(false);
    setEnabled(true);
  }

  if (!method || !isOpen) return null;
  return (
    <Sheet title={t('account.biometrics.offerTitle', { name: method.name })} onClose={() => setOpen(false)}>
      <Column gap="md" align="center">
        <IconTile name={method.icon} size={88} isRound />
        <Text variant="lead" color="secondary" align="center">
          {t('account.biometrics.offerText')}
        </Text>
      </Column>
      {!rememberMe && <Notice tone="info" icon="info" text={t('account.biometrics.enablesRememberMe')} />}
      <Button label={t('account.biometrics.accept', { name: method.name })} onPress={acceptOffer} />
      <Button variant="tint" label={t('account.biometrics.decline')} onPress={() => setOpen(false)} />
    </Sheet>
  );
}

export function BiometricOffer() {
  return useSessionStore((session) => session.isPasswordSignIn) && <OfferSheet />;
}

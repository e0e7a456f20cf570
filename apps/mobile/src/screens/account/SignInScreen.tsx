/** Sign in, with the password or, while a remembered session is locked, with biometrics. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useBiometricMethod } from '../../hooks/useBiometrics';
import { usePlatform } from '../../hooks/usePlatform';
import { unlockSession } from '../../stores/biometricUnlock';
import { usePreferenceStore } from '../../stores/preferences';
import { useSessionStore } from '../../stores/session';
import { AccountPage } from './AccountPage';
import { CredentialsForm } from './CredentialsForm';

function UnlockButton() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const runAction = useAction();
  const method = useBiometricMethod();
  const rememberMe = usePreferenceStore((preferences) => preferences.rememberMe);
  if (!method) return null;
  if (!rememberMe)
    return (
      <Notice
        tone="neutral"
        icon={method.icon}
        text={t('account.biometrics.needsRememberMe', { title: method.title })}
      />
    );
  return (
    <Button
      variant="tint"
      icon={method.icon}
      label={t('account.biometrics.unlock', { name: method.name })}
      onPress={() => runAction('unlock session', () => unlockSession(platform))}
    />
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notice = useSessionStore((session) => session.notice);
  const isLocked = useSessionStore((session) => session.isLocked);
  return (
    <AccountPage title={t('account.signIn')}>
      {notice && <Notice role="status" tone="info" icon="info" text={t(`account.notices.${notice}`)} />}
      <CredentialsForm mode="signIn" />
      {isLocked && <UnlockButton />}
      <Row gap="xs" justify="center" wrap>
        <Text color="secondary">{t('account.newUser')}</Text>
        <Button variant="plain" label={t('account.signUp')} onPress={() => navigation.navigate('SignUp')} />
      </Row>
    </AccountPage>
  );
}

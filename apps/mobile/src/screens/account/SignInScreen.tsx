/** Sign in. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useSessionStore } from '../../stores/session';
import { AccountPage } from './AccountPage';
import { CredentialsForm } from './CredentialsForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpired = useSessionStore((session) => session.hasExpired);
  return (
    <AccountPage title={t('account.signIn')}>
      {hasExpired && <Notice tone="info" icon="info" text={t('account.sessionExpired')} />}
      <CredentialsForm mode="signIn" />
      <Row gap="xs" justify="center" wrap>
        <Text color="secondary">{t('account.newUser')}</Text>
        <Button variant="plain" label={t('account.signUp')} onPress={() => navigation.navigate('SignUp')} />
      </Row>
    </AccountPage>
  );
}

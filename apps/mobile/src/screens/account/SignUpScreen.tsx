/** Sign up. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { AccountPage } from './AccountPage';
import { CredentialsForm } from './CredentialsForm';

export function SignUpScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AccountPage title={t('account.signUp')}>
      <CredentialsForm mode="signUp" />
      <Row gap="xs" justify="center" wrap>
        <Text color="secondary">{t('account.existingUser')}</Text>
        <Button
          variant="plain"
          label={t('account.signIn')}
          onPress={() => navigation.navigate('SignIn', undefined, { pop: true })}
        />
      </Row>
    </AccountPage>
  );
}

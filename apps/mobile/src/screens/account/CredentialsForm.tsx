/** The e-mail and password form of Sign in and Sign up. */
import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema, signUpSchema, type Credentials } from '@planeside/domain/account';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/FailureNotice';
import { SwitchField } from '../../components/fields/SwitchField';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { useFormFailure } from '../../hooks/useFormFailure';
import { usePlatform } from '../../hooks/usePlatform';
import { usePreferenceSaver } from '../../hooks/usePreferenceSaver';
import { usePreferenceStore } from '../../stores/preferences';
import { connectApi, startSession } from '../../stores/session';
import { EmailField, PasswordField } from './AccountFields';

export function CredentialsForm({ mode }: { mode: 'signIn' | 'signUp' }) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const navigation = useNavigation();
  const savePreference = usePreferenceSaver();
  const rememberMe = usePreferenceStore((preferences) => preferences.rememberMe);
  const isSignUp = mode === 'signUp';
  const form = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
    // Built on first use, which keeps zod out of the launch.
    resolver: (...args) => zodResolver(isSignUp ? signUpSchema : signInSchema)(...args),
  });
  const showFailure = useFormFailure(form);

  const submitForm = form.handleSubmit(async (credentials) => {
    try {
      await startSession(platform, await connectApi(platform)[mode](credentials));
    } catch (error) {
      showFailure(mode, error);
    }
  });

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        isNew={isSignUp}
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Row justify="space-between" wrap>
        <SwitchField
          isSwitchFirst
          label={t('account.rememberMe')}
          value={rememberMe}
          onChange={(value) => savePreference({ rememberMe: value })}
        />
        {!isSignUp && (
          <Button
            variant="plain"
            label={t('account.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          />
        )}
      </Row>
      <FailureNotice message={form.formState.errors.root?.message} />
      <Button
        label={t(isSignUp ? 'account.createAccount' : 'account.signIn')}
        isBusy={form.formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}

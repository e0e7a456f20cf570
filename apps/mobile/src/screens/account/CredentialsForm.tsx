/** The e-mail and password form of Sign in and Sign up. */
import { zodResolver } from '@hookform/resolvers/zod';
import { PASSWORD_MIN_LENGTH, signInSchema, signUpSchema, type Credentials } from '@planeside/domain/account';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/fields/SwitchField';
import { FormTextField } from '../../components/fields/TextField';
import { Button, IconButton } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';
import { describeFailure, reportFailure } from '../../services/errorReporting';
import { savePreferences, usePreferenceStore } from '../../stores/preferences';
import { connectApi, startSession } from '../../stores/session';

export function CredentialsForm({ mode }: { mode: 'signIn' | 'signUp' }) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const runAction = useAction();
  const rememberMe = usePreferenceStore((preferences) => preferences.rememberMe);
  const [isPasswordVisible, setPasswordVisible] = useState(false);
  const isSignUp = mode === 'signUp';
  const { control, handleSubmit, setError, setFocus, formState } = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
    // Built on first use, which keeps zod out of the launch.
    resolver: (...args) => zodResolver(isSignUp ? signUpSchema : signInSchema)(...args),
  });

  const submitForm = handleSubmit(async (credentials) => {
    try {
      await startSession(platform, await connectApi(platform)[mode](credentials));
    } catch (error) {
      reportFailure(platform, mode, error);
      setError('root', { message: describeFailure(error) });
    }
  });

  const failureMessage = formState.errors.root?.message;
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('account.email')}
        placeholder={t('account.emailPlaceholder')}
        icon="email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('account.password')}
        hint={isSignUp ? t('account.passwordHint', { count: PASSWORD_MIN_LENGTH }) : undefined}
        icon="lock"
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
        accessory={
          <IconButton
            variant="plain"
            color="secondary"
            icon={isPasswordVisible ? 'visibility-off' : 'visibility'}
            label={t(isPasswordVisible ? 'account.hidePassword' : 'account.showPassword')}
            onPress={() => setPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <SwitchField
        isSwitchFirst
        label={t('account.rememberMe')}
        value={rememberMe}
        onChange={(value) =>
          runAction('save preference', () => savePreferences(platform, { rememberMe: value }))
        }
      />
      {failureMessage !== undefined && (
        <Notice role="alert" tone="danger" icon="error" text={failureMessage} />
      )}
      <Button
        label={t(isSignUp ? 'account.createAccount' : 'account.signIn')}
        isBusy={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}

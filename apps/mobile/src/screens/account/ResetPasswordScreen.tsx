/** Forgot password: mails a code, then takes it with a new password and signs the user in. */
import { zodResolver } from '@hookform/resolvers/zod';
import {
  CODE_LIFETIME_MINUTES,
  codeRequestSchema,
  passwordResetSchema,
  type CodeRequest,
  type PasswordReset,
} from '@planeside/domain/account';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/FailureNotice';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useFormFailure } from '../../hooks/useFormFailure';
import { usePlatform } from '../../hooks/usePlatform';
import type { RootScreenProps } from '../../navigation/routes';
import { connectApi, startSession } from '../../stores/session';
import { EmailField, MailedCodeField, PasswordField } from './AccountFields';
import { AccountPage } from './AccountPage';
import { ResendCodeButton } from './ResendCodeButton';

function CodeRequestForm({
  initialEmail,
  onSent,
}: {
  initialEmail: string;
  onSent: (email: string) => void;
}) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const form = useForm<CodeRequest>({
    defaultValues: { email: initialEmail, purpose: 'reset' },
    resolver: zodResolver(codeRequestSchema),
  });
  const showFailure = useFormFailure(form);

  const submitForm = form.handleSubmit(async (request) => {
    try {
      await connectApi(platform).requestCode(request);
      onSent(request.email);
    } catch (error) {
      showFailure('request code', error);
    }
  });

  return (
    <>
      <Text color="secondary">{t('account.reset.intro')}</Text>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <FailureNotice message={form.formState.errors.root?.message} />
      <Button
        label={t('account.reset.sendCode')}
        isBusy={form.formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}

function NewPasswordForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const form = useForm<PasswordReset>({
    defaultValues: { email, code: '', password: '' },
    resolver: zodResolver(passwordResetSchema),
  });
  const showFailure = useFormFailure(form);

  const submitForm = form.handleSubmit(async (reset) => {
    try {
      await startSession(platform, await connectApi(platform).resetPassword(reset));
    } catch (error) {
      showFailure('reset password', error);
    }
  });

  return (
    <>
      <Text color="secondary">{t('account.reset.codeSent', { count: CODE_LIFETIME_MINUTES })}</Text>
      {/* Password managers need the address in a field to update the right entry. */}
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <MailedCodeField
        control={form.control}
        name="code"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.reset.newPassword')}
        isNew
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      <FailureNotice message={form.formState.errors.root?.message} />
      <Button
        label={t('account.reset.submit')}
        isBusy={form.formState.isSubmitting}
        onPress={() => void submitForm()}
      />
      <ResendCodeButton email={form.watch('email')} purpose="reset" />
    </>
  );
}

export function ResetPasswordScreen({ route, navigation }: RootScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  return (
    <AccountPage title={t('account.reset.title')}>
      {recipient === null ? (
        <CodeRequestForm initialEmail={route.params?.email ?? ''} onSent={setRecipient} />
      ) : (
        <NewPasswordForm email={recipient} />
      )}
      <Button variant="plain" label={t('account.reset.back')} onPress={() => navigation.popTo('SignIn')} />
    </AccountPage>
  );
}

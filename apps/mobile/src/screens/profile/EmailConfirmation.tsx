/** Asks, without blocking anything, for the code that confirms the user's e-mail address. */
import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LIFETIME_MINUTES, emailVerificationSchema } from '@planeside/domain/account';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/FailureNotice';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useFormFailure } from '../../hooks/useFormFailure';
import { useProfile } from '../../hooks/useProfile';
import { showToast } from '../../stores/toasts';
import { MailedCodeField } from '../account/AccountFields';
import { ResendCodeButton } from '../account/ResendCodeButton';

function CodeSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { verifyEmail } = useProfile();
  const form = useForm({ defaultValues: { code: '' }, resolver: zodResolver(emailVerificationSchema) });
  const showFailure = useFormFailure(form);

  const submitForm = form.handleSubmit(async ({ code }) => {
    try {
      await verifyEmail(code);
      showToast(t('profile.confirmEmail.done'));
    } catch (error) {
      showFailure('verify e-mail', error);
    }
  });

  return (
    <Sheet title={t('profile.confirmEmail.title')} onClose={onClose}>
      <Text color="secondary">{t('profile.confirmEmail.text', { email, count: CODE_LIFETIME_MINUTES })}</Text>
      <MailedCodeField
        control={form.control}
        name="code"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <FailureNotice message={form.formState.errors.root?.message} />
      <Button
        label={t('profile.confirmEmail.submit')}
        isBusy={form.formState.isSubmitting}
        onPress={() => void submitForm()}
      />
      <ResendCodeButton email={email} purpose="verify" />
    </Sheet>
  );
}

export function EmailConfirmation({ email }: { email: string }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <Card>
      <ListRow
        icon="mark-email-unread"
        tone="caution"
        title={t('profile.confirmEmail.title')}
        detail={t('profile.confirmEmail.detail')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <CodeSheet email={email} onClose={() => setOpen(false)} />}
    </Card>
  );
}

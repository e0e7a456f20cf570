/** The e-mail, password and code fields, marked up for password managers and code autofill. */
import { PASSWORD_MIN_LENGTH } from '@planeside/domain/account';
import { useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormTextField } from '../../components/fields/TextField';
import { IconButton } from '../../components/ui/Button';

interface AccountFieldProps<Values extends FieldValues> extends Pick<
  TextInputProps,
  'enterKeyHint' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('account.email')}
      placeholder={t('account.emailPlaceholder')}
      icon="email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  label,
  isNew,
  ...props
}: AccountFieldProps<Values> & { label: string; isNew: boolean }) {
  const { t } = useTranslation();
  const [isVisible, setVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      label={label}
      hint={isNew ? t('account.passwordHint', { count: PASSWORD_MIN_LENGTH }) : undefined}
      icon="lock"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          variant="plain"
          color="secondary"
          icon={isVisible ? 'visibility-off' : 'visibility'}
          label={t(isVisible ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setVisible(!isVisible)}
        />
      }
    />
  );
}

export function MailedCodeField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('account.code.label')}
      icon="pin"
      isCode
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}

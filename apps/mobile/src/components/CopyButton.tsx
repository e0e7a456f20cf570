/** Copies a value and confirms in place, since a toast would be hidden behind an open sheet. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useAction } from '../hooks/useAction';
import { usePlatform } from '../hooks/usePlatform';
import { Button, IconButton, type ButtonProps } from './ui/Button';

const CONFIRMATION_DURATION_MS = 2000;

interface CopyButtonProps extends Partial<Pick<ButtonProps, 'label' | 'variant'>> {
  value: string;
}

/** Without `label`, the button is an icon. */
export function CopyButton({ value, label, variant }: CopyButtonProps) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const runAction = useAction();
  const [isCopied, setCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    AccessibilityInfo.announceForAccessibility(t('common.copied'));
    const timer = setTimeout(() => setCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied, t]);

  const copyValue = () => runAction('copy', () => platform.copyText(value).then(() => setCopied(true)));
  const icon = isCopied ? 'check' : 'content-copy';
  const currentLabel = isCopied ? t('common.copied') : (label ?? t('common.copyValue', { value }));

  if (label) return <Button variant={variant} icon={icon} label={currentLabel} onPress={copyValue} />;
  return (
    <IconButton
      variant="plain"
      icon={icon}
      color={isCopied ? 'good' : 'secondary'}
      label={currentLabel}
      onPress={copyValue}
    />
  );
}

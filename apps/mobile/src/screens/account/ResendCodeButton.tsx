/** Asks for a new mailed code, and says whether the request went through. */
import type { CodeRequest } from '@planeside/domain/account';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/FailureNotice';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { usePlatform } from '../../hooks/usePlatform';
import { useRequestState } from '../../hooks/useRequestState';
import { connectApi } from '../../stores/session';

export function ResendCodeButton({ email, purpose }: CodeRequest) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { status, failureMessage, sendRequest } = useRequestState('request code', () =>
    connectApi(platform).requestCode({ email, purpose }),
  );
  return (
    <>
      <Button
        variant="tint"
        label={t('account.code.resend')}
        isBusy={status === 'sending'}
        onPress={sendRequest}
      />
      {status === 'succeeded' && (
        <Notice role="status" tone="good" icon="mark-email-read" text={t('account.code.resent')} />
      )}
      <FailureNotice message={failureMessage} />
    </>
  );
}

/** The Sign out row of the Profile tab. It asks first, and warns of requests that are still unsent. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { ConfirmDialog } from '../../components/ui/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';
import { useUnsentTrips } from '../../hooks/useTrips';
import { signOut } from '../../stores/session';
import { AffectedTrips } from './AffectedTrips';

export function SignOutRow() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const account = useAccount();
  const runAction = useAction();
  const unsentTrips = useUnsentTrips().map((view) => view.trip);
  const [isConfirming, setConfirming] = useState(false);

  function confirmSignOut(): void {
    setConfirming(false);
    runAction('sign out', () => signOut(platform, account));
  }

  return (
    <>
      <ListRow icon="logout" title={t('profile.signOut.action')} onPress={() => setConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('profile.signOut.title')}
          text={t('profile.signOut.text')}
          confirmLabel={t(unsentTrips.length > 0 ? 'profile.signOut.anyway' : 'profile.signOut.action')}
          isDestructive={unsentTrips.length > 0}
          onConfirm={confirmSignOut}
          onCancel={() => setConfirming(false)}
        >
          <AffectedTrips
            trips={unsentTrips}
            warning={t('profile.signOut.unsent', { count: unsentTrips.length })}
          />
        </ConfirmDialog>
      )}
    </>
  );
}

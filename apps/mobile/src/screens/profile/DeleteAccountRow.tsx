/** The Delete account row of the Profile tab. Its confirmation names the trips that stations still expect. */
import { isTripUpcoming } from '@planeside/domain/tripRules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FailureNotice } from '../../components/FailureNotice';
import { ListRow } from '../../components/ui/ListRow';
import { ConfirmDialog } from '../../components/ui/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { usePlatform } from '../../hooks/usePlatform';
import { useRequestState } from '../../hooks/useRequestState';
import { useUnsentTrips, useUpcomingTripsSync } from '../../hooks/useTrips';
import { abandonDeletion, deleteAccount } from '../../stores/session';
import { AffectedTrips } from './AffectedTrips';

function DeletionDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const account = useAccount();
  const now = useNow();
  const deletion = useRequestState('delete account', () => deleteAccount(platform, account));

  // The server's copies, since a station still expects a trip whose cancellation is only queued.
  useUpcomingTripsSync({ refetchOnMount: 'always' });
  const expectedTrips = [...useStore(account.trips.state).values()].filter((trip) =>
    isTripUpcoming(trip, now),
  );
  const unsentTrips = useUnsentTrips().map((view) => view.trip);

  function cancelDeletion(): void {
    if (deletion.status === 'sending') return;
    abandonDeletion();
    onClose();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('profile.deleteAccount.title')}
      text={t('profile.deleteAccount.text')}
      confirmLabel={t('profile.deleteAccount.confirm')}
      cancelLabel={t('profile.deleteAccount.keep')}
      isBusy={deletion.status === 'sending'}
      onConfirm={deletion.sendRequest}
      onCancel={cancelDeletion}
    >
      <AffectedTrips
        trips={expectedTrips}
        warning={t('profile.deleteAccount.expected', { count: expectedTrips.length })}
      />
      <AffectedTrips
        trips={unsentTrips}
        warning={t('profile.deleteAccount.unsent', { count: unsentTrips.length })}
      />
      <FailureNotice message={deletion.failureMessage} />
    </ConfirmDialog>
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="delete-forever"
        tone="danger"
        title={t('profile.deleteAccount.action')}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && <DeletionDialog onClose={() => setConfirming(false)} />}
    </>
  );
}

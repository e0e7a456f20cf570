/** The Cancel button. It disables itself one hour before the ETA and then offers the station's contacts. */
import { formatTimestamp } from '@planeside/domain/time';
import { canCancelTrip, getCancellationDeadline, isTripOpen } from '@planeside/domain/tripRules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactButtons } from '../../components/contact/ContactButtons';
import { CancelTripDialog } from '../../components/trips/CancelTripDialog';
import type { LoadedTrip } from '../../components/trips/TripLoader';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../hooks/useNow';

export function CancelSection({ view, station }: LoadedTrip) {
  const { t } = useTranslation();
  const { trip, delivery } = view;
  const deadline = getCancellationDeadline(trip);
  const now = useNow(deadline);
  const [isConfirming, setConfirming] = useState(false);
  if (!isTripOpen(trip) || delivery?.subject === 'cancellation') return null;

  const isUnsent = delivery?.subject === 'request';
  const isAllowed = isUnsent || canCancelTrip(trip, now);
  return (
    <Column gap="sm">
      <Button
        variant="danger"
        label={t(isUnsent ? 'trips.discard.button' : 'trips.cancel.button')}
        disabled={!isAllowed}
        onPress={() => setConfirming(true)}
      />
      {!isUnsent && (
        <Text variant="detail" color="secondary" align="center">
          {isAllowed
            ? t('trips.cancel.until', { time: formatTimestamp(deadline, now) })
            : t('trips.cancel.tooLate')}
        </Text>
      )}
      {!isAllowed && <ContactButtons station={station} tripView={view} />}
      {isConfirming && isAllowed && (
        <CancelTripDialog view={view} station={station} onClose={() => setConfirming(false)} />
      )}
    </Column>
  );
}

/** Asks before cancelling a sent trip or discarding an unsent request. */
import { formatDayZulu } from '@planeside/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { ConfirmDialog } from '../ui/Sheet';
import type { LoadedTrip } from './TripLoader';

export function CancelTripDialog({
  view: { trip, delivery },
  station,
  onClose,
}: LoadedTrip & { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const runAction = useAction();
  const kind = delivery?.subject === 'request' ? 'discard' : 'cancel';

  async function cancelTrip(): Promise<void> {
    onClose();
    await outbox.cancelTrip(trip.id);
    if (kind === 'discard') navigation.navigate('Home', { screen: 'Trips' }, { pop: true });
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t(`trips.${kind}.title`)}
      text={t(`trips.${kind}.text`, {
        station: station.name,
        tail: trip.tailNumber,
        eta: formatDayZulu(trip.etaUtc),
      })}
      confirmLabel={t(`trips.${kind}.confirm`)}
      cancelLabel={t(`trips.${kind}.keep`)}
      onConfirm={() => runAction('cancel trip', cancelTrip)}
      onCancel={onClose}
    />
  );
}

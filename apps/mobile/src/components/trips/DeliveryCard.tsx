/** What the station has not received of a trip, why, and what the user can do about it. */
import { isTripOpen } from '@planeside/domain/tripRules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { usePalette } from '../../hooks/useTheme';
import { describeRefusal, type Delivery } from '../../services/outbox/tripViews';
import { showStationContacts } from '../../stores/contactSheet';
import { ContactButtons } from '../contact/ContactButtons';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { CancelTripDialog } from './CancelTripDialog';
import { ChangeList } from './ChangeList';
import { ConflictChoices } from './ConflictChoices';
import type { LoadedTrip } from './TripLoader';

type DeliveryProps = LoadedTrip & { delivery: Delivery };

function PendingActions({ view, station }: LoadedTrip) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const isSending = useStore(outbox.sendingIds, (ids) => ids.includes(view.trip.id));
  const [hasTried, setTried] = useState(false);

  function sendNow(): void {
    setTried(true);
    outbox.sendNow(view.trip.id);
  }

  return (
    <>
      {hasTried && !isSending && (
        <Notice role="alert" tone="caution" icon="cloud-off" text={t('delivery.stillPending')} />
      )}
      <Button
        icon="send"
        label={t(isSending ? 'delivery.sending' : 'delivery.sendNow')}
        isBusy={isSending}
        onPress={sendNow}
      />
      <ContactButtons station={station} tripView={view} />
    </>
  );
}

function RefusalActions({ view, station, delivery }: DeliveryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const runAction = useAction();
  const [isConfirming, setConfirming] = useState(false);
  const tripId = view.trip.id;
  const isEditable = delivery.subject !== 'cancellation' && isTripOpen(view.trip);

  function discardDelivery(): void {
    if (delivery.subject === 'request') setConfirming(true);
    else runAction('dismiss refusal', () => outbox.dismissRefusal(tripId));
  }

  return (
    <Row wrap>
      {isEditable && (
        <Button
          grow
          variant="tint"
          label={t('delivery.edit')}
          onPress={() => navigation.navigate('EditTrip', { tripId })}
        />
      )}
      <Button
        grow
        variant="tint"
        label={t('delivery.contact')}
        onPress={() => showStationContacts(station, view)}
      />
      <Button
        grow
        variant={delivery.subject === 'cancellation' ? 'tint' : 'danger'}
        label={t(`delivery.discard.${delivery.subject}`)}
        onPress={discardDelivery}
      />
      {isConfirming && (
        <CancelTripDialog view={view} station={station} onClose={() => setConfirming(false)} />
      )}
    </Row>
  );
}

export function DeliveryCard(props: LoadedTrip) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { trip, delivery } = props.view;
  if (!delivery) return null;

  const { subject, refusal, changes, conflicts } = delivery;
  if (!refusal) {
    return (
      <Card style={{ borderColor: palette.accent }}>
        <ListRow
          icon="schedule-send"
          tone="caution"
          title={t(`delivery.pending.${subject}`)}
          detail={t('delivery.pendingDetail')}
        />
        <ChangeList changes={changes} />
        <PendingActions {...props} />
      </Card>
    );
  }
  return (
    <Card style={{ borderColor: palette.danger }}>
      <ListRow
        icon="error"
        tone="danger"
        title={t(`delivery.refused.${subject}`)}
        detail={describeRefusal(refusal)}
      />
      {refusal.code === 'version_conflict' ? (
        <ConflictChoices tripId={trip.id} conflicts={conflicts} />
      ) : (
        <>
          <ChangeList changes={changes} />
          <RefusalActions {...props} delivery={delivery} />
        </>
      )}
    </Card>
  );
}

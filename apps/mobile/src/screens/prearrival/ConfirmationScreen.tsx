/** What became of a request that was just filed: sent, saved on the device, or refused. */
import { formatFuel, joinParts } from '@planeside/domain/requestText';
import { formatDayClock, formatDayZulu, toWallClock } from '@planeside/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactButtons } from '../../components/contact/ContactButtons';
import { Screen } from '../../components/Screen';
import { DeliveryCard } from '../../components/trips/DeliveryCard';
import { TripLoader, type LoadedTrip } from '../../components/trips/TripLoader';
import { TripTitleRow } from '../../components/trips/TripTitleRow';
import { Button } from '../../components/ui/Button';
import { Card, Divider, FactRow } from '../../components/ui/Card';
import { StackHeader } from '../../components/ui/Header';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { StateMessage } from '../../components/ui/StateMessage';
import { useHaptics } from '../../hooks/useHaptics';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import type { RootScreenProps } from '../../navigation/routes';
import type { Delivery } from '../../services/outbox/tripViews';
import { useConnectionStore } from '../../stores/connection';

// On a good connection the answer comes within this time, so "not sent yet" never flashes by.
const SENDING_GRACE_MS = 2000;
// The footer button is where Submit was; a second tap on Submit must not skip the outcome.
const DOUBLE_TAP_WINDOW_MS = 500;

const OUTCOMES = {
  sending: { drawing: 'queued', haptic: null },
  queued: { drawing: 'queued', haptic: 'warning' },
  sent: { drawing: 'sent', haptic: 'success' },
  refused: { drawing: 'refused', haptic: 'error' },
} as const;

function useOutcome(delivery: Delivery | null): keyof typeof OUTCOMES {
  const isOnline = useConnectionStore((connection) => connection.isOnline);
  const isGraceOver = useHasElapsed(SENDING_GRACE_MS);
  if (!delivery) return 'sent';
  if (delivery.refusal) return 'refused';
  return isOnline && !isGraceOver ? 'sending' : 'queued';
}

function Confirmation({ view, station }: LoadedTrip) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Confirmation'>['navigation']>();
  const playHaptic = useHaptics();
  const { trip, delivery } = view;
  const outcome = useOutcome(delivery);
  const canLeave = useHasElapsed(DOUBLE_TAP_WINDOW_MS);
  const { drawing, haptic } = OUTCOMES[outcome];
  const wallClock = toWallClock(trip.etaUtc, station.timezone);

  useEffect(() => {
    if (haptic) playHaptic(haptic);
  }, [haptic, playHaptic]);

  // Errors that the form can show go straight back onto their fields.
  const refusedFields = delivery?.refusal?.fields;
  useEffect(() => {
    if (refusedFields && !refusedFields.stationId && navigation.isFocused())
      navigation.navigate('EditTrip', { tripId: trip.id });
  }, [refusedFields, navigation, trip.id]);

  return (
    <Screen
      header={<StackHeader title={t('prearrival.confirmation')} hasBackButton={false} />}
      footer={
        <Button
          label={t('prearrival.goToTrips')}
          disabled={!canLeave}
          onPress={() =>
            navigation.navigate(
              'Home',
              { screen: 'Trips', params: { list: 'upcoming', filedTripId: trip.id } },
              { pop: true },
            )
          }
        />
      }
    >
      <ScrollBody isNarrow>
        <StateMessage
          isCompact
          drawing={drawing}
          title={t(`prearrival.outcome.${outcome}.title`)}
          text={t(`prearrival.outcome.${outcome}.text`, { station: station.name })}
        />
        {outcome === 'refused' && <DeliveryCard view={view} station={station} />}
        <Card>
          <TripTitleRow view={view} destinationIcao={station.icao} />
          <Divider />
          <FactRow label={t('trips.reference')} value={trip.reference} isCode />
          <FactRow label={t('trips.eta')} value={formatDayZulu(trip.etaUtc)} />
          {wallClock && <FactRow label={t('trips.stationTime')} value={formatDayClock(wallClock)} />}
          <FactRow label={t('prearrival.aircraft')} value={joinParts(trip.tailNumber, trip.aircraftType)} />
          <FactRow label={t('prearrival.fuel')} value={formatFuel(trip)} />
        </Card>
        <ContactButtons station={station} tripView={view} />
        {outcome !== 'refused' && (
          <Button
            variant="tint"
            icon="flight-takeoff"
            label={t('trips.nextLeg')}
            onPress={() => navigation.replace('ChooseStation', { previousLegId: trip.id })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function ConfirmationScreen({ route }: RootScreenProps<'Confirmation'>) {
  return <TripLoader tripId={route.params.tripId} Component={Confirmation} />;
}

/** Trip Detail. */
import { describeRequest, joinParts } from '@planeside/domain/requestText';
import type { Trip } from '@planeside/domain/trip';
import { formatTripText } from '@planeside/domain/tripText';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AsOfNotice } from '../../components/FetchStatus';
import { Screen } from '../../components/Screen';
import { ChangeList } from '../../components/trips/ChangeList';
import { DeliveryCard } from '../../components/trips/DeliveryCard';
import { TripLoader, type LoadedTrip } from '../../components/trips/TripLoader';
import { Button, IconButton } from '../../components/ui/Button';
import { Card, Divider, FactRow } from '../../components/ui/Card';
import { StackHeader } from '../../components/ui/Header';
import { ListRow } from '../../components/ui/ListRow';
import { CardColumns, ScrollBody } from '../../components/ui/ScrollBody';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { ArrivalForecastCard } from '../../components/weather/ArrivalForecastCard';
import { usePalette } from '../../hooks/useTheme';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';
import { useTripSync, useUpcomingTripsSync } from '../../hooks/useTrips';
import type { RootScreenProps } from '../../navigation/routes';
import { showStationContacts } from '../../stores/contactSheet';
import { CancelSection } from './CancelSection';
import { findLatestStationChange } from './stationChange';
import { SummaryCard } from './SummaryCard';
import { TimelineCard } from './TimelineCard';

function StationChangeCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const entry = findLatestStationChange(trip);
  if (!entry) return null;
  return (
    <Card style={{ borderColor: palette.accent }}>
      <ListRow icon="swap-horiz" tone="caution" title={t('trips.stationChanged')} />
      {entry.message !== null && <Text selectable>{entry.message}</Text>}
      <ChangeList changes={entry.changes} />
    </Card>
  );
}

function TripHeader({ view: { trip, delivery }, station }: LoadedTrip) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const runAction = useAction();

  function shareTrip(): Promise<unknown> {
    const deliveryState = delivery?.refusal ? 'refused' : 'pending';
    const status = delivery
      ? t(`delivery.${deliveryState}.${delivery.subject}`)
      : t(`trips.status.${trip.status}`);
    return platform.shareText(`${t('trips.sharedStatus', { status })}\n${formatTripText(trip, station)}`);
  }

  return (
    <StackHeader
      title={t('trips.trip')}
      titleCode={trip.reference}
      subtitle={joinParts(trip.tailNumber, trip.aircraftType)}
      accessory={
        <IconButton
          variant="header"
          icon="ios-share"
          label={t('trips.share')}
          onPress={() => runAction('share trip', shareTrip)}
        />
      }
    />
  );
}

function TripDetail(props: LoadedTrip) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useUpcomingTripsSync();
  const { view, station } = props;
  const { trip } = view;
  // TripLoader makes the first fetch. A refresh needs it too, since `sync` leaves out past trips.
  const tripSync = useTripSync(trip.id, { enabled: false });

  // The Cancel button is at the bottom of the screen, and its outcome is at the top.
  const scrollRef = useRef<ScrollView>(null);
  const hasCancellation = trip.status === 'cancelled' || view.delivery?.subject === 'cancellation';
  useEffect(() => {
    if (hasCancellation) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasCancellation]);

  return (
    <Screen header={<TripHeader {...props} />}>
      <ScrollBody ref={scrollRef} onRefresh={() => Promise.all([sync.refetch(), tripSync.refetch()])}>
        {view.delivery?.subject !== 'request' && <AsOfNotice state={sync} />}
        <CardColumns
          first={
            <>
              <SummaryCard {...props} />
              <DeliveryCard {...props} />
              <StationChangeCard trip={trip} />
              <TimelineCard trip={trip} />
              <ArrivalForecastCard trip={trip} />
            </>
          }
          second={
            <>
              <Card title={t('trips.request')}>
                {describeRequest(trip).map((row) => (
                  <FactRow key={row.label} {...row} />
                ))}
              </Card>
              <Card>
                <ListRow
                  icon="flight-land"
                  title={station.name}
                  detail={t('trips.stationLink')}
                  onPress={() => navigation.navigate('Station', { stationId: station.id, screen: 'Airport' })}
                />
                <Divider />
                <ListRow
                  icon="contact-phone"
                  title={t('trips.allContacts')}
                  detail={station.hours}
                  onPress={() => showStationContacts(station, view)}
                />
              </Card>
              <Row wrap>
                {!station.retired && (
                  <Button
                    grow
                    variant="tint"
                    icon="replay"
                    label={t('trips.fileAgain')}
                    onPress={() =>
                      navigation.navigate('PreArrival', { stationId: station.id, templateId: trip.id })
                    }
                  />
                )}
                <Button
                  grow
                  variant="tint"
                  icon="flight-takeoff"
                  label={t('trips.nextLeg')}
                  onPress={() => navigation.navigate('ChooseStation', { previousLegId: trip.id })}
                />
              </Row>
              <CancelSection {...props} />
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}

export function TripScreen({ route }: RootScreenProps<'Trip'>) {
  return <TripLoader tripId={route.params.tripId} Component={TripDetail} />;
}

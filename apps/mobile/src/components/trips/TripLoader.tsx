/** Finds a trip and its station for a screen, fetching them when the device does not have them. */
import type { StationDetail } from '@planeside/domain/station';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useStation } from '../../hooks/useNetwork';
import { useTripSync, useTripView } from '../../hooks/useTrips';
import type { TripView } from '../../services/outbox/tripViews';
import { PendingScreen } from '../PendingScreen';
import { Screen } from '../Screen';
import { StackHeader } from '../ui/Header';
import { ScrollBody } from '../ui/ScrollBody';
import { StateMessage } from '../ui/StateMessage';

export interface LoadedTrip {
  view: TripView;
  station: StationDetail;
}

function MissingTrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTrips = () => navigation.navigate('Home', { screen: 'Trips' }, { pop: true });
  return (
    <Screen header={<StackHeader title={t('trips.trip')} />}>
      <ScrollBody>
        <StateMessage
          drawing="search"
          title={t('trips.missingTitle')}
          text={t('trips.missingText')}
          action={{ label: t('prearrival.goToTrips'), onPress: openTrips }}
        />
      </ScrollBody>
    </Screen>
  );
}

function StationLoader({ view, Component }: { view: TripView; Component: ComponentType<LoadedTrip> }) {
  const { t } = useTranslation();
  const stationState = useStation(view.trip.stationId);
  if (!stationState.data) return <PendingScreen title={t('trips.trip')} state={stationState} />;
  return <Component view={view} station={stationState.data} />;
}

export function TripLoader({ tripId, Component }: { tripId: string; Component: ComponentType<LoadedTrip> }) {
  const { t } = useTranslation();
  const view = useTripView(tripId);
  const sync = useTripSync(tripId, { enabled: view?.delivery?.subject !== 'request' });
  if (view) return <StationLoader key={tripId} view={view} Component={Component} />;
  return sync.hasSynced ? <MissingTrip /> : <PendingScreen title={t('trips.trip')} state={sync} />;
}

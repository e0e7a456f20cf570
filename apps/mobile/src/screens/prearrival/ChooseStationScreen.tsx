/** Picks the station for a new pre-arrival request. */
import type { StationDetail } from '@planeside/domain/station';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ui/Header';
import { SearchBox } from '../../components/ui/SearchBox';
import { useTripView } from '../../hooks/useTrips';
import type { RootScreenProps } from '../../navigation/routes';
import { StationList } from '../stations/StationList';

export function ChooseStationScreen({ navigation, route }: RootScreenProps<'ChooseStation'>) {
  const { t } = useTranslation();
  const previousLegId = route.params?.previousLegId;
  const previousLeg = useTripView(previousLegId ?? '');
  const [query, setQuery] = useState(previousLeg?.trip.nextIcao ?? '');
  const openForm = useCallback(
    (station: StationDetail) => navigation.replace('PreArrival', { stationId: station.id, previousLegId }),
    [navigation, previousLegId],
  );
  return (
    <Screen
      header={
        <StackHeader title={t('prearrival.chooseStation')} subtitle={t('prearrival.chooseStationDetail')}>
          <SearchBox
            label={t('stations.search')}
            placeholder={t('stations.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </StackHeader>
      }
    >
      <StationList query={query} onOpen={openForm} />
    </Screen>
  );
}

/** The stations that match a search, with favorites on top. */
import { getDistanceM, type Coordinates } from '@planeside/domain/geo';
import type { StationDetail } from '@planeside/domain/station';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingData } from '../../components/FetchStatus';
import { StationRow } from '../../components/StationRow';
import { CardList } from '../../components/ui/CardList';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { StateMessage } from '../../components/ui/StateMessage';
import { useFavorites } from '../../hooks/useFavorites';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { useStationSearch } from '../../hooks/useStationSearch';
import { groupStations, sortByDistance } from '../../services/stationListing';

const getStationKey = (station: StationDetail) => station.id;

function NoStations({ onClearCountry }: { onClearCountry?: () => void }) {
  const { t } = useTranslation();
  const network = useNetwork();
  if (!network.data) return <MissingData state={network} hasTile cardCount={6} />;
  if (network.data.length === 0) {
    return (
      <StateMessage
        drawing="places"
        title={t('stations.emptyNetworkTitle')}
        text={t('stations.emptyNetworkText')}
      />
    );
  }
  return (
    <StateMessage
      drawing="search"
      title={t('stations.noMatchTitle')}
      text={t(onClearCountry ? 'stations.noMatchInCountryText' : 'stations.noMatchText')}
      action={
        onClearCountry && { label: t('stations.searchAllCountries'), icon: 'public', onPress: onClearCountry }
      }
    />
  );
}

interface StationListProps {
  query: string;
  onOpen: (station: StationDetail) => void;
  /** ISO 3166-1 alpha-2. */
  country?: string;
  onClearCountry?: () => void;
  /** Sorts by distance from this position, and shows that distance. */
  origin?: Coordinates | null;
}

export function StationList({ query, onOpen, country, onClearCountry, origin }: StationListProps) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { favoriteIds, refetch: refetchFavorites } = useFavorites();
  const now = useNow();
  const matches = useStationSearch({ query, country });

  const sections = useMemo(() => {
    const sortedMatches = origin ? sortByDistance(matches, origin) : matches;
    const { exactMatches, favorites, others } = groupStations(sortedMatches, query, favoriteIds);
    const title = t('stations.all', { count: matches.length });
    if (exactMatches.length > 0) return [{ title, items: [...exactMatches, ...favorites, ...others] }];
    return [
      { title: t('stations.favorites'), items: favorites },
      { title, items: others },
    ];
  }, [matches, origin, query, favoriteIds, t]);

  if (matches.length === 0) {
    return (
      <ScrollBody onRefresh={network.refetch}>
        <NoStations onClearCountry={country ? onClearCountry : undefined} />
      </ScrollBody>
    );
  }
  return (
    <CardList
      sections={sections}
      scrollResetKey={`${country}:${Boolean(origin)}:${query}`}
      getKey={getStationKey}
      renderItem={(station) => (
        <StationRow
          station={station}
          isFavorite={favoriteIds.has(station.id)}
          distanceM={origin ? getDistanceM(origin, station) : undefined}
          now={now}
          onOpen={onOpen}
        />
      )}
      onRefresh={() => Promise.all([network.refetch(), refetchFavorites()])}
    />
  );
}

/** The stations that match a search, with favorites on top. */
import type { StationDetail } from '@planeside/domain/station';
import { createStationSearch } from '@planeside/domain/stationSearch';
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

const getStationKey = (station: StationDetail) => station.id;

export function StationList({ query, onOpen }: { query: string; onOpen: (station: StationDetail) => void }) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { favoriteIds } = useFavorites();
  const now = useNow();
  const searchStations = useMemo(() => createStationSearch(network.data ?? []), [network.data]);
  const matches = useMemo(() => searchStations({ query }), [searchStations, query]);

  if (matches.length === 0) {
    return (
      <ScrollBody>
        {network.data ? (
          <StateMessage
            drawing="search"
            title={t('stations.noMatchTitle')}
            text={t('stations.noMatchText')}
          />
        ) : (
          <MissingData state={network} hasTile cardCount={6} />
        )}
      </ScrollBody>
    );
  }
  return (
    <CardList
      sections={[
        { title: t('stations.favorites'), items: matches.filter(({ id }) => favoriteIds.has(id)) },
        {
          title: t('stations.all', { count: matches.length }),
          items: matches.filter(({ id }) => !favoriteIds.has(id)),
        },
      ]}
      getKey={getStationKey}
      renderItem={(station) => (
        <StationRow station={station} isFavorite={favoriteIds.has(station.id)} now={now} onOpen={onOpen} />
      )}
      onRefresh={network.refetch}
    />
  );
}

/** Stations: the searchable list of the network, with favorites on top. */
import type { StationDetail } from '@planeside/domain/station';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ui/Header';
import { SearchBox } from '../../components/ui/SearchBox';
import { StationList } from './StationList';

export function StationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const openStation = useCallback(
    (station: StationDetail) => navigation.navigate('Station', { stationId: station.id }),
    [navigation],
  );
  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Stations')}>
          <SearchBox
            label={t('stations.search')}
            placeholder={t('stations.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </TabHeader>
      }
    >
      <StationList query={query} onOpen={openStation} />
    </Screen>
  );
}

/** Stations: the network as a list and a map, with one search and one country filter for both. */
import type { StationDetail } from '@planeside/domain/station';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { SearchBox } from '../../components/ui/SearchBox';
import { useAction } from '../../hooks/useAction';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createStyleHook } from '../../hooks/useTheme';
import { useUserLocation } from '../../hooks/useUserLocation';
import type { CountryOption } from '../../services/stationListing';
import { SPACE } from '../../theme/metrics';
import { ChipBar } from './ChipBar';
import { CountryFilter } from './CountryFilter';
import { StationMap } from './map/StationMap';
import { OrderChips, ViewToggle, type StationOrder, type StationsView } from './StationControls';
import { StationList } from './StationList';

/** The map reclusters and moves for each query, so it waits for a pause in typing. */
const MAP_QUERY_DELAY_MS = 300;

export function StationsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const runAction = useAction();
  const { isWide } = useLayoutSize();
  const [query, setQuery] = useState('');
  const [country, setCountry] = useState<CountryOption | null>(null);
  const [view, setView] = useState<StationsView>('list');
  const [chosenOrder, setOrder] = useState<StationOrder>('name');
  const mapQuery = useDebouncedValue(query, MAP_QUERY_DELAY_MS);

  const isListShown = isWide || view === 'list';
  const isMapShown = isWide || view === 'map';
  const location = useUserLocation(isMapShown || chosenOrder === 'distance');
  const order = location.isDenied ? 'name' : chosenOrder;

  const openStation = useCallback(
    (station: StationDetail) => navigation.navigate('Station', { stationId: station.id }),
    [navigation],
  );

  function changeView(nextView: StationsView): void {
    Keyboard.dismiss();
    setView(nextView);
  }

  function changeOrder(nextOrder: StationOrder): void {
    runAction('change station order', async () => {
      if (nextOrder === 'name' || (await location.requestAccess())) setOrder(nextOrder);
    });
  }

  const countryFilter = <CountryFilter country={country} onChange={setCountry} />;
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Stations')}
          accessory={!isWide && <ViewToggle view={view} onChange={changeView} />}
        >
          <SearchBox
            label={t('stations.search')}
            placeholder={t('stations.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </TabHeader>
      }
    >
      <View style={styles.panes}>
        {isListShown && (
          <View style={isWide ? styles.sidePane : styles.mainPane}>
            <ChipBar>
              {countryFilter}
              {!location.isDenied && <OrderChips order={order} onChange={changeOrder} />}
            </ChipBar>
            {order === 'distance' && !location.position && (
              <Notice
                aria-live="polite"
                tone={location.isLocating ? 'info' : 'caution'}
                icon="near-me"
                text={t(location.isLocating ? 'stations.locating' : 'stations.noPosition')}
                style={styles.notice}
              />
            )}
            <StationList
              query={query}
              country={country?.code}
              onClearCountry={() => setCountry(null)}
              origin={order === 'distance' ? location.position : null}
              onOpen={openStation}
            />
          </View>
        )}
        {isMapShown && (
          <View style={styles.mainPane}>
            <StationMap
              query={mapQuery}
              country={country?.code}
              userPosition={location.position}
              onOpen={openStation}
            />
            {!isListShown && <View style={styles.mapFilter}>{countryFilter}</View>}
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
  sidePane: { width: '52%', maxWidth: 410, borderRightWidth: 1, borderColor: palette.cardBorder },
  notice: { marginHorizontal: SPACE.lg, marginTop: SPACE.sm },
  mapFilter: { position: 'absolute', top: SPACE.md, left: SPACE.lg, maxWidth: '70%' },
}));

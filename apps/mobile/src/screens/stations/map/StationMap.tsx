/** The map of the matching stations: where it centers, what is selected and the card for the selection. */
import type { Coordinates } from '@planeside/domain/geo';
import type { StationDetail } from '@planeside/domain/station';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { MissingData } from '../../../components/FetchStatus';
import { IconButton } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { StateMessage } from '../../../components/ui/StateMessage';
import { useFavorites } from '../../../hooks/useFavorites';
import { useGutters } from '../../../hooks/useGutters';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useNetwork } from '../../../hooks/useNetwork';
import { usePlatform } from '../../../hooks/usePlatform';
import { useStationSearch } from '../../../hooks/useStationSearch';
import { createStyleHook, usePreferredColorScheme } from '../../../hooks/useTheme';
import { getMapFocus } from '../../../services/stationListing';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { getClusterRegion, getSelectionRegion, WORLD_REGION, type MapRegion } from '../../../utils/mapRegion';
import { getClusterAppearance, getStationAppearance } from './markerAppearance';
import { SelectionCard } from './SelectionCard';

interface StationMapProps {
  query: string;
  country: string | undefined;
  userPosition: Coordinates | null;
  onOpen: (station: StationDetail) => void;
}

export const StationMap = memo(function StationMap({
  query,
  country,
  userPosition,
  onOpen,
}: StationMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const gutters = useGutters();
  const { isWide: isBesideList } = useLayoutSize();
  const colorScheme = usePreferredColorScheme();
  const { MapView } = usePlatform();
  const network = useNetwork();
  const matches = useStationSearch({ query, country });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedStations = matches.filter(({ id }) => selectedIds.includes(id));

  const focus = getMapFocus(
    { filter: { query, country }, matches, userPosition },
    useFavorites().favoriteIds,
  );
  const [region, setRegion] = useState(focus?.region ?? WORLD_REGION);
  const [appliedFocusKey, setAppliedFocusKey] = useState(focus?.key);
  if (focus && focus.key !== appliedFocusKey) {
    setAppliedFocusKey(focus.key);
    setRegion(focus.region);
    setSelectedIds([]);
  }

  const handleMarkersPress = useCallback((stations: StationDetail[], visibleRegion: MapRegion) => {
    Keyboard.dismiss();
    // Stations at one airport can share coordinates, so no zoom level is certain to separate them.
    const isOneAirport = new Set(stations.map(({ icao }) => icao)).size === 1;
    setSelectedIds(isOneAirport ? stations.map(({ id }) => id) : []);
    const getNextRegion = isOneAirport ? getSelectionRegion : getClusterRegion;
    setRegion(getNextRegion(stations, visibleRegion));
  }, []);

  if (!MapView) {
    return (
      <ScrollBody>
        <StateMessage
          drawing="diagram"
          title={t('stations.map.unavailableTitle')}
          text={t('stations.map.unavailableText')}
        />
      </ScrollBody>
    );
  }
  if (!network.data && network.failure && !isBesideList) {
    return (
      <ScrollBody>
        <MissingData state={network} />
      </ScrollBody>
    );
  }
  return (
    <View style={styles.frame}>
      <MapView
        region={region}
        markers={matches}
        selectedMarkerIds={selectedIds}
        userPosition={userPosition}
        colorScheme={colorScheme}
        getMarkerAppearance={getStationAppearance}
        getClusterAppearance={getClusterAppearance}
        onMarkersPress={handleMarkersPress}
      />
      <View style={[styles.overlay, gutters]}>
        <IconButton
          variant="surface"
          icon={focus?.key === 'user' ? 'my-location' : 'center-focus-strong'}
          label={t('stations.map.recenter')}
          onPress={() => setRegion({ ...(focus?.region ?? WORLD_REGION) })}
          style={styles.recenterButton}
        />
        {selectedStations.length > 0 && (
          <SelectionCard stations={selectedStations} onOpen={onOpen} onClose={() => setSelectedIds([])} />
        )}
        {network.data && matches.length === 0 && !isBesideList && (
          <Notice aria-live="polite" tone="caution" icon="search-off" text={t('stations.noMatchTitle')} />
        )}
      </View>
    </View>
  );
});

const useStyles = createStyleHook((palette) => ({
  frame: { flex: 1, backgroundColor: palette.inset },
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    // Keeps the map provider's attribution visible under the card.
    paddingBottom: SPACE.xxl,
    pointerEvents: 'box-none',
  },
  recenterButton: {
    alignSelf: 'flex-end',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.cardBorder,
  },
}));

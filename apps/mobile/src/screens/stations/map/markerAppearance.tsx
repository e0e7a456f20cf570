/** How a station and a cluster look on the map. */
import type { StationDetail } from '@planeside/domain/station';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../hooks/useTheme';
import { i18n } from '../../../locales/i18n';
import type { MarkerAppearance } from '../../../platform/mapView';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../../theme/metrics';

export function StationMarker({ icao, isSelected }: { icao: string; isSelected: boolean }) {
  const styles = useStyles();
  return (
    // Android sizes the marker's bitmap from this view, so it must not be flattened away.
    <View collapsable={false} style={styles.target}>
      <View style={[styles.label, isSelected && styles.selectedLabel]}>
        <Text variant="codeSmall" color={isSelected ? 'onAccent' : 'onAction'} allowFontScaling={false}>
          {icao}
        </Text>
      </View>
    </View>
  );
}

function ClusterMarker({ stationCount }: { stationCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.cluster}>
        <Text variant="codeSmall" color="onAction" allowFontScaling={false}>
          {stationCount}
        </Text>
      </View>
    </View>
  );
}

export function getStationAppearance({ name, icao }: StationDetail, isSelected: boolean): MarkerAppearance {
  return { label: `${name}, ${icao}`, element: <StationMarker icao={icao} isSelected={isSelected} /> };
}

export function getClusterAppearance(stationCount: number): MarkerAppearance {
  return {
    label: i18n.t('stations.map.cluster', { count: stationCount }),
    element: <ClusterMarker stationCount={stationCount} />,
  };
}

const useStyles = createStyleHook((palette) => ({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  label: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADIUS.chip + 2,
    borderWidth: 2,
    borderColor: palette.page,
    backgroundColor: palette.action,
  },
  selectedLabel: { backgroundColor: palette.accent },
  halo: { padding: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: palette.shadow },
  cluster: {
    minWidth: 38,
    height: 38,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.action,
  },
}));

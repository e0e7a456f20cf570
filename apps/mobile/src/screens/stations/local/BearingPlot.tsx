/** A north-up drawing of the direction from the station to a place. It is not to scale. */
import { getBearingDeg, toRadians } from '@planeside/domain/geo';
import type { Station } from '@planeside/domain/station';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { createStyleHook, usePalette } from '../../../hooks/useTheme';
import type { NearbyPlace } from '../../../services/nearbyPlaces';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { getPlaceIcon } from '../categoryIcons';
import { StationMarker } from '../map/markerAppearance';

const PLOT_WIDTH = 640;
const PLOT_HEIGHT = 210;
const PLACE_RADIUS = 76;
const RING_RADII = [0.5, 1, 1.5, 2, 2.5, 3, 3.5].map((factor) => factor * PLACE_RADIUS);

export function BearingPlot({ station, place }: { station: Station; place: NearbyPlace }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const bearing = toRadians(getBearingDeg(station, place));
  const x = PLACE_RADIUS * Math.sin(bearing);
  const y = -PLACE_RADIUS * Math.cos(bearing);

  return (
    <View aria-hidden style={styles.plot}>
      <Svg
        width={PLOT_WIDTH}
        height={PLOT_HEIGHT}
        viewBox={`${-PLOT_WIDTH / 2} ${-PLOT_HEIGHT / 2} ${PLOT_WIDTH} ${PLOT_HEIGHT}`}
        style={styles.rings}
      >
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            r={radius}
            fill="none"
            stroke={palette.action}
            strokeOpacity={radius === PLACE_RADIUS ? 0.35 : 0.1}
          />
        ))}
        <Line
          x2={x}
          y2={y}
          stroke={palette.action}
          strokeWidth={2}
          strokeDasharray="2 5"
          strokeLinecap="round"
        />
      </Svg>
      <StationMarker icao={station.icao} isSelected={false} />
      <View style={[styles.place, { transform: [{ translateX: x }, { translateY: y }] }]}>
        <Icon name={getPlaceIcon(place.category)} color="onAccent" />
      </View>
      <View style={styles.compass}>
        <Text variant="caption" color="action" allowFontScaling={false}>
          {t('local.north')}
        </Text>
        <Icon name="navigation" size={16} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  plot: {
    height: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: palette.actionTint,
  },
  rings: { position: 'absolute' },
  place: {
    position: 'absolute',
    padding: SPACE.sm,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.page,
    backgroundColor: palette.accent,
  },
  compass: { position: 'absolute', top: SPACE.sm, right: SPACE.md, alignItems: 'center' },
}));

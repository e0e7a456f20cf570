/** The outline map's markers, clustered by the same algorithm as on a phone. */
import type { Coordinates } from '@planeside/domain/geo';
import { Touchable } from '@planeside/mobile/src/components/ui/Touchable';
import { createStyleHook } from '@planeside/mobile/src/hooks/useTheme';
import {
  CLUSTER_RADIUS,
  type MapMarker,
  type MapViewProps,
  type MarkerAppearance,
} from '@planeside/mobile/src/platform/mapView';
import { RADIUS } from '@planeside/mobile/src/theme/metrics';
import { useMemo } from 'react';
import { View } from 'react-native';
import Supercluster from 'supercluster';
import { getScreenPosition, getVisibleRegion, type Viewport } from './projection';

const TILE_SIZE = 256;
const OFFSCREEN_MARGIN = 24;

export function MarkerLayer<Item extends MapMarker>(props: MapViewProps<Item> & { viewport: Viewport }) {
  const { markers, viewport, userPosition } = props;
  const styles = useStyles();
  const clusterIndex = useMemo(
    () =>
      new Supercluster<{ marker: Item }>({ radius: CLUSTER_RADIUS, extent: TILE_SIZE }).load(
        markers.map((marker) => ({
          type: 'Feature',
          geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
          properties: { marker },
        })),
      ),
    [markers],
  );
  const zoomLevel = Math.floor(Math.log2(viewport.transform.k / TILE_SIZE));
  const features = useMemo(
    () => clusterIndex.getClusters([-180, -90, 180, 90], zoomLevel),
    [clusterIndex, zoomLevel],
  );

  function isVisible(point: Coordinates): boolean {
    const { left, top } = getScreenPosition(point, viewport);
    return Math.min(left, top, viewport.width - left, viewport.height - top) > -OFFSCREEN_MARGIN;
  }

  function renderButton(
    key: string,
    point: Coordinates,
    appearance: MarkerAppearance,
    listMarkers: () => Item[],
  ) {
    return (
      <Touchable
        key={key}
        aria-label={appearance.label}
        onPress={() => props.onMarkersPress(listMarkers(), getVisibleRegion(viewport))}
        style={[styles.centered, getScreenPosition(point, viewport)]}
      >
        {appearance.element}
      </Touchable>
    );
  }

  function renderFeature({ geometry, properties }: (typeof features)[number]) {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if (!isVisible({ lat, lng })) return null;
    if ('cluster' in properties) {
      const { cluster_id: clusterId, point_count: markerCount } = properties;
      const listMarkers = () =>
        clusterIndex.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.marker);
      return renderButton(
        `cluster:${clusterId}`,
        { lat, lng },
        props.getClusterAppearance(markerCount),
        listMarkers,
      );
    }
    const { marker } = properties;
    const appearance = props.getMarkerAppearance(marker, props.selectedMarkerIds.includes(marker.id));
    return renderButton(`marker:${marker.id}`, marker, appearance, () => [marker]);
  }

  return (
    <>
      {features.map(renderFeature)}
      {userPosition && isVisible(userPosition) && (
        <View
          role="img"
          aria-label="Your position"
          style={[styles.centered, styles.userDot, getScreenPosition(userPosition, viewport)]}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  centered: { position: 'absolute', transform: 'translate(-50%, -50%)' },
  userDot: {
    width: 16,
    height: 16,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: palette.onHeader,
    backgroundColor: '#3b82f6',
    boxShadow: '0 0 0 7px rgba(59, 130, 246, 0.22)',
    pointerEvents: 'none',
  },
}));

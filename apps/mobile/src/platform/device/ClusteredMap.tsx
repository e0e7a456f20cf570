/** The system's map (Apple Maps on iOS, Google Maps on Android) with clustered markers. */
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { Marker, type default as NativeMapView, type Region } from 'react-native-maps';
import type { MapRegion } from '../../utils/mapRegion';
import { CLUSTER_RADIUS, type MapMarker, type MapViewProps } from '../mapView';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** What react-native-map-clustering passes to `renderCluster`; it declares `any`. */
interface ClusterFeature {
  geometry: { coordinates: [number, number] };
  properties: { point_count: number };
  onPress: () => void;
}

/** What it passes to `onClusterPress` for each marker; it declares `Marker`. */
interface MarkerFeature {
  properties: { identifier: string };
}

function toNativeRegion({ lat, lng, latSpan, lngSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function toMapRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  // Android reports a negative delta for a region that crosses the antimeridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan };
}

export function ClusteredMap<Item extends MapMarker>(props: MapViewProps<Item>) {
  const { region, markers, selectedMarkerIds, getMarkerAppearance, onMarkersPress } = props;
  const nativeMap = useRef<NativeMapView | null>(null);
  const visibleRegion = useRef(region);
  const [initialRegion] = useState(() => toNativeRegion(region));
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (isReady) nativeMap.current?.animateToRegion(toNativeRegion(region));
  }, [isReady, region]);

  // The library clusters direct children that have a `coordinate`, and reindexes whenever they change.
  const markerElements = useMemo(
    () =>
      markers.map((marker) => {
        const { id, lat, lng } = marker;
        const isSelected = selectedMarkerIds.includes(id);
        const { label, element } = getMarkerAppearance(marker, isSelected);
        return (
          <Marker
            // Android draws a marker from a bitmap of its view; a new key takes a new bitmap.
            key={`${id}:${isSelected}`}
            identifier={id}
            coordinate={{ latitude: lat, longitude: lng }}
            anchor={CENTER_ANCHOR}
            accessibilityLabel={label}
            onPress={() => onMarkersPress([marker], visibleRegion.current)}
          >
            {element}
          </Marker>
        );
      }),
    [markers, selectedMarkerIds, getMarkerAppearance, onMarkersPress],
  );

  function renderCluster({ geometry, properties, onPress }: ClusterFeature) {
    const [longitude, latitude] = geometry.coordinates;
    const { label, element } = props.getClusterAppearance(properties.point_count);
    return (
      <Marker
        key={`${latitude},${longitude}:${properties.point_count}`}
        coordinate={{ latitude, longitude }}
        anchor={CENTER_ANCHOR}
        accessibilityLabel={label}
        onPress={onPress}
      >
        {element}
      </Marker>
    );
  }

  function handleClusterPress(_cluster: unknown, features: unknown): void {
    const markerIds = new Set((features as MarkerFeature[]).map(({ properties }) => properties.identifier));
    const clusteredMarkers = markers.filter(({ id }) => markerIds.has(id));
    onMarkersPress(clusteredMarkers, visibleRegion.current);
  }

  return (
    <ClusteredMapView
      mapRef={(instance: unknown) => (nativeMap.current = instance as NativeMapView | null)}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={props.colorScheme}
      showsUserLocation={props.userPosition !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      radius={CLUSTER_RADIUS}
      // The library's LayoutAnimation is not safe while markers are added and removed on iOS.
      animationEnabled={false}
      spiralEnabled={false}
      preserveClusterPressBehavior
      renderCluster={renderCluster}
      onClusterPress={handleClusterPress}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(nativeRegion) => (visibleRegion.current = toMapRegion(nativeRegion))}
    >
      {markerElements}
    </ClusteredMapView>
  );
}

/** Selects the device's map. `ClusteredMap` is a separate module so that its libraries load at its first render. */
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { MapMarker, MapViewComponent, MapViewProps } from '../mapView';
import { ClusteredMap } from './ClusteredMap';

/** Android reads `userInterfaceStyle` only when it creates the map, so a theme change remounts it. */
function ThemedMap<Item extends MapMarker>(props: MapViewProps<Item>) {
  return <ClusteredMap key={props.colorScheme} {...props} />;
}

/** Returns `null` on an Android build without a Maps key, where mounting the map would crash. */
export function getSystemMapView(): MapViewComponent | null {
  return Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey ? null : ThemedMap;
}

/** The map view. It draws and clusters; the app decides what to center on and what a press does. */
import type { Coordinates } from '@planeside/domain/geo';
import type { ReactElement, ReactNode } from 'react';
import type { ColorScheme } from '../theme/palette';
import type { MapRegion } from '../utils/mapRegion';

/** Markers closer together than this many points form a cluster. */
export const CLUSTER_RADIUS = 50;

export interface MapMarker extends Coordinates {
  id: string;
}

export interface MarkerAppearance {
  /** What a screen reader says. */
  label: string;
  /** Drawn centered on the marker's coordinates. */
  element: ReactElement;
}

export interface MapViewProps<Item extends MapMarker> {
  /** The map moves to this region each time it receives a different object. */
  region: MapRegion;
  markers: readonly Item[];
  selectedMarkerIds: readonly string[];
  userPosition: Coordinates | null;
  colorScheme: ColorScheme;
  getMarkerAppearance: (marker: Item, isSelected: boolean) => MarkerAppearance;
  getClusterAppearance: (markerCount: number) => MarkerAppearance;
  /** Receives the pressed marker, or all markers in the pressed cluster. */
  onMarkersPress: (markers: Item[], visibleRegion: MapRegion) => void;
}

/** Fills its parent. */
export type MapViewComponent = <Item extends MapMarker>(props: MapViewProps<Item>) => ReactNode;

/** Loads the outline map's libraries and data when a map is first shown. */
import { StateMessage } from '@planeside/mobile/src/components/ui/StateMessage';
import type { MapMarker, MapViewProps } from '@planeside/mobile/src/platform/mapView';
import { useEffect } from 'react';
import { create } from 'zustand';
import type * as OutlineMapModule from './OutlineMap';

const useLoadResult = create<{ result?: PromiseSettledResult<typeof OutlineMapModule> }>(() => ({}));

async function loadOutlineMap(): Promise<void> {
  const [result] = await Promise.allSettled([import('./OutlineMap')]);
  useLoadResult.setState({ result });
}

export function LazyMap<Item extends MapMarker>(props: MapViewProps<Item>) {
  const { result } = useLoadResult();
  useEffect(() => void loadOutlineMap(), []);

  if (!result) return null;
  if (result.status === 'fulfilled') return <result.value.OutlineMap {...props} />;
  return (
    <StateMessage
      drawing="offline"
      title="Could not load the map"
      text="Connect and try again."
      action={{ label: 'Retry', icon: 'refresh', onPress: () => void loadOutlineMap() }}
    />
  );
}

/** Pan and zoom for the outline map: drag, wheel, pinch, and animated moves to a region. */
import { useReducedMotionSetting } from '@planeside/mobile/src/hooks/useReducedMotionSetting';
import type { MapRegion } from '@planeside/mobile/src/utils/mapRegion';
import { select } from 'd3-selection';
import 'd3-transition';
import { zoom, type D3ZoomEvent } from 'd3-zoom';
import { useEffect, useEffectEvent, useState } from 'react';
import { getRegionTransform, getVisibleRegion, type Size, type Viewport } from './projection';

const MAX_SCALE = 2 ** 25;
const TRANSITION_MS = 450;

/** `surface` is the element that receives the gestures; `size` is its size. */
export function useViewport(surface: HTMLElement, size: Size, region: MapRegion) {
  const transitionMs = useReducedMotionSetting() ? 0 : TRANSITION_MS;
  const [behavior] = useState(() => zoom<HTMLElement, unknown>().clickDistance(4));
  const [viewport, setViewport] = useState<Viewport>(() => ({
    ...size,
    transform: getRegionTransform(region, size),
  }));

  const startTransition = () => select(surface).transition().duration(transitionMs);
  const getResizedTransform = useEffectEvent(() => getRegionTransform(getVisibleRegion(viewport), size));
  const moveToRegion = useEffectEvent((target: MapRegion) =>
    behavior.transform(startTransition(), getRegionTransform(target, size)),
  );

  const { width, height } = size;
  useEffect(() => {
    behavior
      .extent([
        [0, 0],
        [width, height],
      ])
      .scaleExtent([width, MAX_SCALE])
      .translateExtent([
        [-Infinity, 0],
        [Infinity, 1],
      ])
      .on('zoom', ({ transform }: D3ZoomEvent<HTMLElement, unknown>) =>
        setViewport({ width, height, transform }),
      );
    const selection = select(surface).call(behavior);
    behavior.transform(selection, getResizedTransform());
    return () => void selection.interrupt().on('.zoom', null);
  }, [behavior, surface, width, height]);

  useEffect(() => moveToRegion(region), [region]);

  return { viewport, zoomBy: (factor: number) => behavior.scaleBy(startTransition(), factor) };
}

/** The viewer's camera as shared values, so that it moves on the UI thread without a React render. */
import { useMemo } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { Camera } from './sheetGeometry';

export const CAMERA_TIMING = { duration: 220 };

export type SheetCamera = ReturnType<typeof useSheetCamera>;

export function useSheetCamera() {
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  /** Where `zoom` ends up, so that quick presses of a zoom button add up. */
  const targetZoom = useSharedValue(1);

  return useMemo(() => {
    function getCamera(): Camera {
      'worklet';
      return { zoom: zoom.get(), x: x.get(), y: y.get() };
    }

    /** Also stops a running animation. */
    function setCamera(camera: Camera): void {
      'worklet';
      targetZoom.set(camera.zoom);
      zoom.set(camera.zoom);
      x.set(camera.x);
      y.set(camera.y);
    }

    function animateCamera(camera: Camera): void {
      'worklet';
      targetZoom.set(camera.zoom);
      zoom.set(withTiming(camera.zoom, CAMERA_TIMING));
      x.set(withTiming(camera.x, CAMERA_TIMING));
      y.set(withTiming(camera.y, CAMERA_TIMING));
    }

    return { zoom, x, y, targetZoom, getCamera, setCamera, animateCamera };
  }, [zoom, x, y, targetZoom]);
}

/**
 * Pinch, pan with momentum and double-tap. Pinch and pan are computed from the raw touches, because the
 * library's focal point jumps to the remaining finger when the other lifts.
 */
import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withDecay } from 'react-native-reanimated';
import {
  applyDoubleTap,
  applyTouches,
  FIT_CAMERA,
  getCentroid,
  getDistance,
  getPanRanges,
  type TouchAnchor,
} from './cameraRules';
import { toFittedVector, type Geometry, type Point } from './sheetGeometry';
import type { SheetCamera } from './useSheetCamera';

/** In points. The last finger of a pinch slips less than this as it lifts. */
const MIN_FLING_DISTANCE = 16;
const MAX_DOUBLE_TAP_DISTANCE = 32;

export function useSheetGesture(camera: SheetCamera, geometry: Geometry) {
  const anchor = useSharedValue<TouchAnchor>({ camera: FIT_CAMERA, touches: [] });
  const canFling = useSharedValue(false);

  return useMemo(() => {
    const { x, y, getCamera, setCamera, animateCamera } = camera;

    function resetAnchor(touches: Point[]): void {
      'worklet';
      setCamera(getCamera());
      anchor.set({ camera: getCamera(), touches });
      canFling.set(false);
    }

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onTouchesDown(({ allTouches }) => {
        resetAnchor(allTouches);
      })
      .onTouchesMove(({ allTouches }) => {
        const start = anchor.get();
        if (start.touches.length !== allTouches.length) return resetAnchor(allTouches);
        setCamera(applyTouches(start, allTouches, geometry));
        const distance = getDistance(getCentroid(start.touches), getCentroid(allTouches));
        canFling.set(allTouches.length === 1 && distance >= MIN_FLING_DISTANCE);
      })
      .onTouchesUp(({ allTouches, changedTouches }) => {
        // `allTouches` still includes the lifted fingers.
        const remaining = allTouches.filter(({ id }) => !changedTouches.some((lifted) => lifted.id === id));
        if (remaining.length > 0) resetAnchor(remaining);
      })
      .onEnd(({ velocityX, velocityY }, isCompleted) => {
        if (!isCompleted || !canFling.get()) return;
        const velocity = toFittedVector({ x: velocityX, y: velocityY }, geometry);
        const ranges = getPanRanges(getCamera(), geometry);
        x.set(withDecay({ velocity: velocity.x, clamp: ranges.x }));
        y.set(withDecay({ velocity: velocity.y, clamp: ranges.y }));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
      .onEnd((tap, isCompleted) => {
        if (isCompleted) animateCamera(applyDoubleTap(getCamera(), tap, geometry));
      });

    return Gesture.Race(pan, doubleTap);
  }, [camera, geometry, anchor, canFling]);
}

/** Evaluates the large libraries after launch, one at a time, so that no tap has to wait for them. */
import { getOpeningStatus } from '@planeside/domain/openingHours';
import { requestContentSchema } from '@planeside/domain/prearrival';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

const PRELOAD_INTERVAL_MS = 40;

/** With Metro's inline requires, the first read of an import evaluates its module. */
const MODULE_LOADERS = [
  () => requestContentSchema,
  () => Animated.View,
  () => Swipeable,
  () => useForm,
  () => Svg,
  () => Image,
  () => getOpeningStatus,
];

export function useModulePreloading(): void {
  useEffect(() => {
    const timers = MODULE_LOADERS.map((loadModule, index) =>
      setTimeout(loadModule, index * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, []);
}

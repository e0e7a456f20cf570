/** The side padding of a screen: the gutter, plus any display cutout in landscape. */
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../theme/metrics';

export function useGutters(): { paddingLeft: number; paddingRight: number } {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left + SPACE.lg, paddingRight: right + SPACE.lg };
}

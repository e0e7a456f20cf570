/** Which layout the window has room for. */
import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_MIN_WIDTH } from '../theme/metrics';

const CRAMPED_MAX_WIDTH = 300;

/** `isWide`: a side rail and two columns fit. `isCramped`: large text leaves no room for pairs side by side. */
export function useLayoutSize(): { isWide: boolean; isCramped: boolean } {
  const { width, fontScale } = useWindowDimensions();
  return { isWide: width >= WIDE_LAYOUT_MIN_WIDTH, isCramped: width / fontScale < CRAMPED_MAX_WIDTH };
}

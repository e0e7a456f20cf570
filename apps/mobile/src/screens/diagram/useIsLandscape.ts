/** Whether the viewer's panel belongs beside the diagram. */
import { useWindowDimensions } from 'react-native';

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

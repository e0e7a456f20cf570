/** Lets a long screen show its top at once and draw the rest in a background render. */
import { useDeferredValue } from 'react';

export function useIsPastFirstFrame(): boolean {
  return useDeferredValue(true, false);
}

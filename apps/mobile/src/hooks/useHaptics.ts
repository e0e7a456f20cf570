/** Light haptic feedback on a result. */
import { useCallback } from 'react';
import { runInBackground } from '../services/errorReporting';
import { usePlatform } from './usePlatform';

export function useHaptics(): (result: 'success' | 'warning' | 'error') => void {
  const platform = usePlatform();
  return useCallback(
    (result) => runInBackground(platform, 'play haptic', platform.playHaptic(result)),
    [platform],
  );
}

/** The system's reduced-motion setting. */
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { runInBackground } from '../services/errorReporting';
import { usePlatform } from './usePlatform';

export const useReducedMotionSetting = create(() => false);

/** Call once, at the root. */
export function useReducedMotionTracking(): void {
  const platform = usePlatform();
  useEffect(() => {
    const setReduced = (isReduced: boolean) => useReducedMotionSetting.setState(isReduced);
    runInBackground(
      platform,
      'read motion setting',
      AccessibilityInfo.isReduceMotionEnabled().then(setReduced),
    );
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, [platform]);
}

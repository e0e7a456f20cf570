/** Runs a callback each time the app returns to the foreground. */
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useForegroundEffect(callback: () => void): void {
  const onForeground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  }, []);
}

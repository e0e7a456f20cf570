/** Loads what the first screen needs: fonts, preferences and a remembered session. */
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { reportFailure, runInBackground } from '../services/errorReporting';
import { unlockSession } from '../stores/biometricUnlock';
import { setOnline } from '../stores/connection';
import { loadPreferences } from '../stores/preferences';
import { restoreSession } from '../stores/session';
import { FONT_ASSETS } from '../theme/typography';
import { usePlatform } from './usePlatform';
import { useReducedMotionTracking } from './useReducedMotionSetting';
import { useTokenRevocation } from './useTokenRevocation';

/** Returns whether the app is ready. After a failure it opens anyway, with system fonts or at Sign in. */
export function useLaunch(): boolean {
  const platform = usePlatform();
  const [isReady, setReady] = useState(false);
  useReducedMotionTracking();
  useTokenRevocation();

  useEffect(() => platform.onConnectivityChange(setOnline), [platform]);

  useEffect(() => {
    const tasks = [
      loadPreferences(platform).then(() => restoreSession(platform)),
      loadAsync({ ...FONT_ASSETS, ...MaterialIcons.font }),
    ];
    const reportedTasks = tasks.map((task) =>
      task.catch((error: unknown) => reportFailure(platform, 'launch', error)),
    );
    void Promise.all(reportedTasks).then(() => setReady(true));
  }, [platform]);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    runInBackground(platform, 'unlock session', unlockSession(platform));
  }, [isReady, platform]);

  return isReady;
}

/** Keeps the scheduled reminders in step with what the outbox holds. */
import { useEffect, useState } from 'react';
import { runInBackground } from '../services/errorReporting';
import { planReminders } from '../services/reminders';
import { useConnectionStore } from '../stores/connection';
import { usePreferenceStore } from '../stores/preferences';
import { createSerialQueue } from '../utils/serialQueue';
import { useAccount } from './useAccount';
import { usePlatform } from './usePlatform';
import { useUnsentTrips } from './useTrips';

export function useUnsentReminders(): void {
  const platform = usePlatform();
  const { signal } = useAccount();
  const unsentTrips = useUnsentTrips();
  const clockOffsetMs = useConnectionStore((connection) => connection.clockOffsetMs);
  // Nothing can be scheduled before permission is given, so the answer to the prompt schedules again.
  const { notificationsEnabled, hasAskedForNotifications } = usePreferenceStore();
  const [runSerially] = useState(createSerialQueue);

  useEffect(() => {
    let isSuperseded = false;
    async function scheduleReminders(): Promise<void> {
      if (isSuperseded) return;
      await platform.notifications.setReminders(
        notificationsEnabled ? planReminders(unsentTrips, clockOffsetMs) : [],
      );
      // The user signed out while these were being scheduled.
      if (signal.aborted) await platform.notifications.setReminders([]);
    }
    runInBackground(platform, 'schedule reminders', runSerially(scheduleReminders));
    return () => {
      isSuperseded = true;
    };
  }, [
    platform,
    signal,
    runSerially,
    unsentTrips,
    clockOffsetMs,
    notificationsEnabled,
    hasAskedForNotifications,
  ]);
}

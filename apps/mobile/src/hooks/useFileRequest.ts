/** Files a completed form: queues the request, then drops its draft. */
import type { QueuedRequest } from '../services/outbox/operations';
import { runInBackground } from '../services/errorReporting';
import { savePreferences, usePreferenceStore } from '../stores/preferences';
import { useAccount } from './useAccount';
import { usePlatform } from './usePlatform';

export function useFileRequest(): (request: QueuedRequest) => Promise<void> {
  const platform = usePlatform();
  const { outbox, drafts } = useAccount();

  async function askForNotificationsOnce(): Promise<void> {
    const { notificationsEnabled, hasAskedForNotifications } = usePreferenceStore.getState();
    if (!notificationsEnabled || hasAskedForNotifications) return;
    await platform.notifications.requestPermission();
    await savePreferences(platform, { hasAskedForNotifications: true });
  }

  return async function fileRequest(request) {
    await outbox.submitTrip(request);
    runInBackground(
      platform,
      'delete filed draft',
      drafts.update([request.id], () => undefined),
    );
    runInBackground(platform, 'ask for notifications', askForNotificationsOnce());
  };
}

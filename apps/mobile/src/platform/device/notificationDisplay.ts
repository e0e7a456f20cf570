/** Local notifications through expo-notifications. No push token is ever requested. */
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../locales/i18n';
import type { LocalNotification, NotificationDisplay } from '../platform';

const ANDROID_CHANNEL_ID = 'trips';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('inbox.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification(
  { id, title, body, tripId }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { tripId } },
    trigger,
  });
}

export const notificationDisplay: NotificationDisplay = {
  async requestPermission() {
    // Android 13 shows the permission prompt only once a channel exists.
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
  },

  show: (notification) => scheduleNotification(notification, { channelId: ANDROID_CHANNEL_ID }),

  async setReminders(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const reminder of reminders) {
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      await scheduleNotification(reminder, { type, date: reminder.showAt, channelId: ANDROID_CHANNEL_ID });
    }
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap(handler) {
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });

    function reportTap(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { identifier, content } = response.notification.request;
      const tripId = content.data?.tripId;
      handler({ id: identifier, tripId: typeof tripId === 'string' ? tripId : null });
    }
    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};

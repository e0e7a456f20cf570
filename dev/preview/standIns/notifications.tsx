/** A stand-in for system notifications: a banner at the top. `device.notifications` = `denied` hides it. */
import { BrandMark } from '@planeside/mobile/src/components/illustrations/Brand';
import { IconButton } from '@planeside/mobile/src/components/ui/Button';
import { Card } from '@planeside/mobile/src/components/ui/Card';
import { Column } from '@planeside/mobile/src/components/ui/Stack';
import { Text } from '@planeside/mobile/src/components/ui/Text';
import { Touchable } from '@planeside/mobile/src/components/ui/Touchable';
import { createStyleHook } from '@planeside/mobile/src/hooks/useTheme';
import type { LocalNotification, NotificationDisplay } from '@planeside/mobile/src/platform/platform';
import { RADIUS, SPACE } from '@planeside/mobile/src/theme/metrics';
import { useEffect } from 'react';
import { create } from 'zustand';
import { getDeviceSetting } from './storage';

const BANNER_DURATION_MS = 10_000;

const useBannerStore = create<{ notification: LocalNotification | null }>(() => ({ notification: null }));
const tapHandlers = new Set<(notification: LocalNotification) => void>();
let reminderTimers: number[] = [];

function showBanner(notification: LocalNotification): void {
  if (getDeviceSetting('notifications') !== 'denied') useBannerStore.setState({ notification });
}

function hideBanner(): void {
  useBannerStore.setState({ notification: null });
}

function reportTap(notification: LocalNotification): void {
  hideBanner();
  for (const handler of tapHandlers) handler(notification);
}

export const notificationDisplay: NotificationDisplay = {
  requestPermission: () => Promise.resolve(),
  show: (notification) => Promise.resolve(showBanner(notification)),
  setReminders(reminders) {
    reminderTimers.forEach(clearTimeout);
    reminderTimers = reminders
      // setTimeout fires at once for a delay that overflows 32 bits.
      .filter((reminder) => reminder.showAt - Date.now() < 2 ** 31)
      .map((reminder) => window.setTimeout(() => showBanner(reminder), reminder.showAt - Date.now()));
    return Promise.resolve();
  },
  dismissAll: () => Promise.resolve(hideBanner()),
  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};

export function NotificationBanner() {
  const styles = useStyles();
  const { notification } = useBannerStore();

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(hideBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <Card role="alert" aria-label="Notification" style={styles.banner}>
      <Touchable onPress={() => reportTap(notification)} style={styles.content}>
        <BrandMark size={38} />
        <Column grow>
          <Text variant="bodyStrong">{notification.title}</Text>
          <Text variant="detail" color="secondary" numberOfLines={2}>
            {notification.body}
          </Text>
        </Column>
      </Touchable>
      <IconButton variant="plain" icon="close" color="secondary" label="Dismiss" onPress={hideBanner} />
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  banner: {
    position: 'absolute',
    top: SPACE.sm,
    alignSelf: 'center',
    width: '96%',
    maxWidth: 420,
    flexDirection: 'row',
    gap: 0,
    paddingRight: 0,
    borderRadius: RADIUS.sheet,
    boxShadow: `0 8px 28px ${palette.shadow}`,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
}));

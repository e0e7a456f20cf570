/** Opens Trip Detail for a tapped notification, including one tapped before launch or unlocking. */
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { runInBackground } from '../services/errorReporting';
import { REMINDER_ID_PREFIX } from '../services/reminders';
import { closeContactSheet } from '../stores/contactSheet';
import { useAccount } from './useAccount';
import { usePlatform } from './usePlatform';

export function useNotificationTaps(): void {
  const platform = usePlatform();
  const navigation = useNavigation();
  const { outbox } = useAccount();

  useEffect(
    () =>
      platform.notifications.onTap(({ id, tripId }) => {
        if (tripId) {
          closeContactSheet();
          navigation.navigate('Trip', { tripId });
        }
        if (!id.startsWith(REMINDER_ID_PREFIX))
          runInBackground(platform, 'mark read', outbox.markMessagesRead([id]));
      }),
    [platform, navigation, outbox],
  );
}

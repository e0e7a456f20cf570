/** Plays the operating system around the app: system sheets, notification banners and the one-tab limit. */
import { StateMessage } from '@planeside/mobile/src/components/ui/StateMessage';
import { ColorSchemeContext, usePreferredColorScheme } from '@planeside/mobile/src/hooks/useTheme';
import { PALETTES } from '@planeside/mobile/src/theme/palette';
import { FONT_ASSETS } from '@planeside/mobile/src/theme/typography';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { openDatabase } from './standIns/database';
import { NotificationBanner } from './standIns/notifications';
import { SystemSheetHost } from './standIns/systemSheet';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
// After a reload, the previous page can hold the lock for a moment.
const LOCK_WAIT_MS = 1500;

// Only one tab can open the SQLite database, so the app starts once this tab holds the lock.
const useLockStatus = create<'waiting' | 'held' | 'blocked'>(() => 'waiting');
const blockedTimer = setTimeout(() => useLockStatus.setState('blocked'), LOCK_WAIT_MS);
void navigator.locks.request('planeside-preview', () => {
  clearTimeout(blockedTimer);
  // The database's worker starts while the app does.
  void openDatabase();
  useLockStatus.setState('held');
  return new Promise((release) => window.addEventListener('pagehide', release));
});

function OtherTabMessage() {
  useFonts(FONT_ASSETS);
  return (
    <StateMessage
      drawing="failed"
      title="Open in another tab"
      text="The preview runs in one tab at a time. Close the other tab and it continues here."
    />
  );
}

export function PreviewShell({ children }: { children: ReactNode }) {
  const colorScheme = usePreferredColorScheme();
  const lockStatus = useLockStatus();
  return (
    <ColorSchemeContext value={colorScheme}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <View style={{ flex: 1, backgroundColor: PALETTES[colorScheme].page }}>
          {lockStatus === 'held' && children}
          {lockStatus === 'blocked' && <OtherTabMessage />}
          <NotificationBanner />
          <SystemSheetHost />
        </View>
      </SafeAreaInsetsContext>
    </ColorSchemeContext>
  );
}

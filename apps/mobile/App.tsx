/** The root component. Everything that depends on the device arrives through `platform`. */
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/ui/ToastHost';
import { useLaunch } from './src/hooks/useLaunch';
import { PlatformContext } from './src/hooks/usePlatform';
import { ColorSchemeContext, usePreferredColorScheme } from './src/hooks/useTheme';
import { i18n } from './src/locales/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Platform } from './src/platform/platform';

function LaunchGate() {
  return useLaunch() ? <RootNavigator /> : null;
}

export function App({ platform }: { platform: Platform }) {
  const colorScheme = usePreferredColorScheme();
  return (
    <PlatformContext value={platform}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ColorSchemeContext value={colorScheme}>
            <StatusBar style="light" />
            <LaunchGate />
            <ToastHost />
          </ColorSchemeContext>
        </SafeAreaProvider>
      </I18nextProvider>
    </PlatformContext>
  );
}

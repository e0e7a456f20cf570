/** The root component. Everything that depends on the device arrives through `platform`. */
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/ui/ToastHost';
import { useLaunch } from './src/hooks/useLaunch';
import { PlatformContext, usePlatform } from './src/hooks/usePlatform';
import { ColorSchemeContext, usePreferredColorScheme } from './src/hooks/useTheme';
import { i18n } from './src/locales/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Platform } from './src/platform/platform';
import { CrashScreen } from './src/screens/CrashScreen';

function LaunchGate() {
  const { crashReporter } = usePlatform();
  const isReady = useLaunch();
  const [hasCrashed, setCrashed] = useState(false);
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => crashReporter.recordError(error, 'render')}
      onReset={() => setCrashed(true)}
    >
      {isReady && <RootNavigator ignoresLaunchLink={hasCrashed} />}
      <ToastHost />
    </ErrorBoundary>
  );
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
          </ColorSchemeContext>
        </SafeAreaProvider>
      </I18nextProvider>
    </PlatformContext>
  );
}

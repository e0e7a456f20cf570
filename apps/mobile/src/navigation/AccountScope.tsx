/** Provides the signed-in user's services to the screens, and runs the account's background work. */
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ContactSheet } from '../components/contact/ContactSheet';
import { TripStationPrefetch } from '../components/trips/TripStationPrefetch';
import { AccountContext } from '../hooks/useAccount';
import { useDiagramSync } from '../hooks/useDiagramSync';
import { useHasElapsed } from '../hooks/useHasElapsed';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { useSyncTriggers } from '../hooks/useSyncTriggers';
import { useWeatherPrefetch } from '../hooks/useWeather';
import { useUnsentReminders } from '../hooks/useUnsentReminders';
import { BiometricOffer } from '../screens/account/BiometricOffer';
import type { Account } from '../services/account';
import { useModulePreloading } from './useModulePreloading';

const DEFERRED_WORK_DELAY_MS = 300;

/** Work that can wait until the first screen is drawn. */
function DeferredWork() {
  useDiagramSync();
  useWeatherPrefetch();
  useLiveUpdates();
  useNotificationTaps();
  useUnsentReminders();
  useModulePreloading();
  return <TripStationPrefetch />;
}

function BackgroundWork() {
  useSyncTriggers();
  return useHasElapsed(DEFERRED_WORK_DELAY_MS) && <DeferredWork />;
}

export function AccountScope({ account, children }: { account: Account; children: ReactNode }) {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.cache.queryClient}>
        {children}
        <ContactSheet />
        <BiometricOffer />
        <BackgroundWork />
      </QueryClientProvider>
    </AccountContext>
  );
}

/** Provides the signed-in user's services to the screens, and runs the account's background work. */
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ContactSheet } from '../components/contact/ContactSheet';
import { AccountContext } from '../hooks/useAccount';
import { useSyncTriggers } from '../hooks/useSyncTriggers';
import type { Account } from '../services/account';

// Long enough for the first screen to be drawn before the background work loads its modules.
const BACKGROUND_START_DELAY_MS = 300;

function BackgroundWork() {
  useSyncTriggers();
  return null;
}

export function AccountScope({ account, children }: { account: Account; children: ReactNode }) {
  const [isBackgroundStarted, setBackgroundStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setBackgroundStarted(true), BACKGROUND_START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.cache.queryClient}>
        {children}
        <ContactSheet />
        {isBackgroundStarted && <BackgroundWork />}
      </QueryClientProvider>
    </AccountContext>
  );
}

/** Sends queued revocations at once, at reconnect and on a timer, whether or not anyone is signed in. */
import { SECOND_MS } from '@planeside/domain/time';
import { useEffect } from 'react';
import { runInBackground } from '../services/errorReporting';
import { useConnectionStore } from '../stores/connection';
import { loadRevocations, sendRevocation, useRevocationStore } from '../stores/revocations';
import { usePlatform } from './usePlatform';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

export function useTokenRevocation(): void {
  const platform = usePlatform();
  const nextToken = useRevocationStore((revocations) => revocations.tokens[0]);

  useEffect(() => runInBackground(platform, 'load revocations', loadRevocations(platform)), [platform]);

  useEffect(() => {
    if (nextToken === undefined) return;
    const sendNow = () => runInBackground(platform, 'revoke token', sendRevocation(platform, nextToken));
    sendNow();
    const timer = setInterval(sendNow, RETRY_INTERVAL_MS);
    const unsubscribe = useConnectionStore.subscribe((connection, previous) => {
      if (connection.isOnline && !previous.isOnline) sendNow();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [platform, nextToken]);
}

/** The current time for display, by the server's clock. */
import { MINUTE_MS } from '@planeside/domain/time';
import { useEffect, useState } from 'react';
import { getServerNow, useConnectionStore } from '../stores/connection';
import { useForegroundEffect } from './useForegroundEffect';

/** Epoch milliseconds, updated as each minute begins, on return to the foreground, and at `alsoAt`. */
export function useNow(alsoAt = Infinity): number {
  const [deviceTime, setDeviceTime] = useState(Date.now);
  const now = deviceTime + useConnectionStore((connection) => connection.clockOffsetMs);
  useForegroundEffect(() => setDeviceTime(Date.now()));

  useEffect(() => {
    const nextMinute = (Math.floor(now / MINUTE_MS) + 1) * MINUTE_MS;
    const nextUpdate = alsoAt > now ? Math.min(alsoAt, nextMinute) : nextMinute;
    const wasClockSetBack = getServerNow() < now;
    const delayMs = wasClockSetBack ? 0 : Math.max(nextUpdate - getServerNow(), 0);
    const timer = setTimeout(() => setDeviceTime(Date.now()), delayMs + 5);
    return () => clearTimeout(timer);
  }, [now, alsoAt]);

  return now;
}

/** What is known about the connection, and the server's clock. */
import { create } from 'zustand';

// Smaller differences are network delay, not a wrong device clock.
const CLOCK_TOLERANCE_MS = 20_000;

export const useConnectionStore = create(() => ({ isOnline: true, clockOffsetMs: 0 }));

export function setOnline(isOnline: boolean): void {
  useConnectionStore.setState({ isOnline });
}

export function recordServerAnswer(serverTimeMs: number): void {
  const measuredOffsetMs = serverTimeMs - Date.now();
  const { clockOffsetMs } = useConnectionStore.getState();
  const hasDrifted = Math.abs(measuredOffsetMs - clockOffsetMs) > CLOCK_TOLERANCE_MS;
  useConnectionStore.setState({
    isOnline: true,
    clockOffsetMs: hasDrifted ? measuredOffsetMs : clockOffsetMs,
  });
}

/** The current time by the server's clock, in epoch milliseconds. */
export function getServerNow(): number {
  return Date.now() + useConnectionStore.getState().clockOffsetMs;
}

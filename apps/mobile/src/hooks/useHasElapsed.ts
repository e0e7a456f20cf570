/** Whether a component has been mounted for a given time. */
import { useEffect, useState } from 'react';

export function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return hasElapsed;
}

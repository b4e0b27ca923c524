import { useEffect, useState } from 'react';
import { useAdapters } from './useAdapters';

/** The clock's time, refreshed every `intervalMs`. */
export function useCurrentTimeMs(intervalMs: number): number {
  const { clock } = useAdapters();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(
    () => clock.startInterval(() => setTimeMs(clock.getTimeMs()), intervalMs),
    [clock, intervalMs],
  );
  return timeMs;
}

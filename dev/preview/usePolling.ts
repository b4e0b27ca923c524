import { useEffect, useReducer } from 'react';

const POLL_INTERVAL_MS = 200;

/** Re-renders periodically, because the fakes send no change events. Returns a manual refresh. */
export function usePolling(): () => void {
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return refresh;
}

import type { ClockAdapter } from '../types/adapters';

export const clockAdapter: ClockAdapter = {
  getTimeMs: () => Date.now(),
  startInterval(callback, intervalMs) {
    const interval = setInterval(callback, intervalMs);
    return () => clearInterval(interval);
  },
};

import type { ClockAdapter } from '../../mobile/src/types/adapters';
import type { AppProcess } from './appProcess';

interface Interval {
  callback: () => void;
  intervalMs: number;
  remainingMs: number;
}

// Captured at load, because Jest's fake timers replace the global.
const realSetImmediate = globalThis.setImmediate;

function waitForImmediate(): Promise<void> {
  return new Promise((resolve) => realSetImmediate(resolve));
}

export type FakeClock = ReturnType<typeof createFakeClock>;

/**
 * A manual clock. `waitForNextTask` resolves after the pending promise callbacks have run; a
 * browser, which has no `setImmediate`, passes its own.
 */
export function createFakeClock(startTimeMs: number, waitForNextTask = waitForImmediate) {
  const intervals = new Set<Interval>();
  let timeMs = startTimeMs;
  let areTimersFrozen = false;

  function runDueIntervals(elapsedMs: number) {
    for (const interval of [...intervals]) {
      interval.remainingMs -= elapsedMs;
      if (interval.remainingMs > 0 || !intervals.has(interval)) continue;
      interval.remainingMs = interval.intervalMs;
      interval.callback();
    }
  }

  return {
    getTimeMs: () => timeMs,
    /** Steps the wall clock, also backwards. No interval runs. */
    setTimeMs(newTimeMs: number) {
      timeMs = newTimeMs;
    },
    /** While frozen, time passes and no interval runs, as on Android with the screen off. */
    setTimersFrozen(isFrozen: boolean) {
      areTimersFrozen = isFrozen;
    },
    waitForNextTask,
    /** Runs each interval at its due time, and the promise callbacks that follow from it. */
    async advance(durationMs: number) {
      let remainingMs = durationMs;
      do {
        const dueTimesMs = areTimersFrozen ? [] : [...intervals].map((each) => each.remainingMs);
        const stepMs = Math.min(remainingMs, ...dueTimesMs);
        timeMs += stepMs;
        remainingMs -= stepMs;
        if (!areTimersFrozen) runDueIntervals(stepMs);
        await waitForNextTask();
      } while (remainingMs > 0);
    },
    createAdapter: (process: AppProcess): ClockAdapter => ({
      getTimeMs: () => timeMs,
      startInterval: (callback, intervalMs) =>
        process.addSubscription(intervals, { callback, intervalMs, remainingMs: intervalMs }),
    }),
  };
}

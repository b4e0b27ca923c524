import type { ClockAdapter } from '../../types/adapters';

export type IntervalSchedule = ReturnType<typeof createIntervalSchedule>;

/** Spaces out recurring jobs by comparing timestamps, so that it also works with frozen timers. */
export function createIntervalSchedule(clock: ClockAdapter) {
  const lastRunMsByJob = new Map<string, number>();

  return {
    /** True if `jobKey` has not run within `intervalMs`; the call then counts as a run. */
    claimRun(jobKey: string, intervalMs: number): boolean {
      const nowMs = clock.getTimeMs();
      const elapsedMs = nowMs - (lastRunMsByJob.get(jobKey) ?? -Infinity);
      // A negative value means that the clock stepped back, which must not postpone the job.
      if (elapsedMs >= 0 && elapsedMs < intervalMs) return false;
      lastRunMsByJob.set(jobKey, nowMs);
      return true;
    },
    makeAllDue: () => lastRunMsByJob.clear(),
  };
}

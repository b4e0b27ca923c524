import { MINUTE_MS } from '@hoofway/core';
import type { ClockAdapter, Unsubscribe } from '../../types/adapters';
import { getOfflineErrorCode, type OfflineErrorCode } from './offlineError';

export const RETRY_INTERVAL_MS = MINUTE_MS;

export interface DownloadJob {
  run(signal: AbortSignal): Promise<void>;
  /** Called with a code when the job fails, and with null when it is queued again. */
  onErrorChange?(errorCode: OfflineErrorCode | null): void;
}

interface QueueEntry extends DownloadJob {
  controller: AbortController;
  errorCode: OfflineErrorCode | null;
}

export interface DownloadQueue {
  /** Does nothing when a job with this id is queued. */
  addJob(id: string, job: DownloadJob): void;
  cancelJob(id: string): void;
  cancelAllJobs(): void;
  retryFailedJobs(): void;
}

/** Runs one job at a time, and repeats those that found the server unreachable every minute. */
export function createDownloadQueue(clock: ClockAdapter): DownloadQueue {
  const entries = new Map<string, QueueEntry>();
  let isRunning = false;
  let stopRetryInterval: Unsubscribe | null = null;

  const isUnreachable = ({ errorCode }: QueueEntry) => errorCode === 'serverUnreachable';

  function setErrorCode(entry: QueueEntry, errorCode: OfflineErrorCode | null): void {
    entry.errorCode = errorCode;
    entry.onErrorChange?.(errorCode);
  }

  function retryJobs(isRetried: (entry: QueueEntry) => boolean): void {
    for (const entry of [...entries.values()].filter(isRetried)) setErrorCode(entry, null);
    void runNextJob();
  }

  function updateRetryInterval(): void {
    stopRetryInterval?.();
    stopRetryInterval = [...entries.values()].some(isUnreachable)
      ? clock.startInterval(() => retryJobs(isUnreachable), RETRY_INTERVAL_MS)
      : null;
  }

  async function runNextJob(): Promise<void> {
    const next = [...entries].find(([, { errorCode }]) => errorCode === null);
    if (isRunning || !next) return;
    const [id, entry] = next;
    isRunning = true;
    try {
      await entry.run(entry.controller.signal);
      if (!entry.controller.signal.aborted) entries.delete(id);
    } catch (error) {
      if (!entry.controller.signal.aborted) setErrorCode(entry, getOfflineErrorCode(error));
    }
    isRunning = false;
    updateRetryInterval();
    void runNextJob();
  }

  function cancelJob(id: string): void {
    entries.get(id)?.controller.abort();
    entries.delete(id);
    updateRetryInterval();
  }

  return {
    addJob(id, job) {
      if (entries.has(id)) return;
      entries.set(id, { ...job, controller: new AbortController(), errorCode: null });
      void runNextJob();
    },
    cancelJob,
    cancelAllJobs: () => [...entries.keys()].forEach(cancelJob),
    retryFailedJobs: () => retryJobs(({ errorCode }) => errorCode !== null),
  };
}

import type { FastifyBaseLogger } from 'fastify';

export interface PeriodicJob {
  start(): void;
  /** Runs the task once more, after the run in progress. */
  run(): Promise<void>;
  /** Resolves when the run in progress has ended. */
  stop(): Promise<void>;
}

/** Runs `task` with `intervalMs` between runs, never concurrently. A failure is logged. */
export function createPeriodicJob(
  task: () => Promise<void>,
  intervalMs: number,
  log: FastifyBaseLogger,
): PeriodicJob {
  let latestRun = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function run(): Promise<void> {
    latestRun = latestRun.then(task).catch((err) => log.error({ err }, 'Periodic job failed'));
    return latestRun;
  }

  async function runAndReschedule(): Promise<void> {
    await run();
    if (!isStopped) timer = setTimeout(runAndReschedule, intervalMs);
  }

  return {
    start: () => void runAndReschedule(),
    run,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      return latestRun;
    },
  };
}

import { availableParallelism } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Piscina } from 'piscina';

/**
 * Lets the main thread, which handles alarms, run ahead of the workers on a saturated host. Only on
 * Linux is the nice value per thread; on macOS it would slow the whole process.
 */
const NICE_INCREMENT = process.platform === 'linux' ? 10 : 0;

/** For a pool under heavy load. Each thread loads its own data, and one core is left for alarms. */
export const MAX_THREAD_COUNT = Math.min(4, Math.max(1, availableParallelism() - 1));

export interface WorkerPoolOptions {
  /** Path from `getWorkerPath`. The module's default export handles one task. */
  entry: string;
  maxThreadCount: number;
  /** Number of waiting tasks at which `run` rejects with `WorkerQueueFullError`. */
  maxQueueLength: number;
  /** Cloned into each thread, where it is `Piscina.workerData`. */
  workerData?: unknown;
}

export interface WorkerPool<Task, Result> {
  run(task: Task): Promise<Result>;
  /** Waits for the accepted tasks, then stops the threads. */
  close(): Promise<void>;
}

export class WorkerQueueFullError extends Error {
  readonly statusCode = 429;
  readonly code = 'server_busy';
  readonly retryAfterSec = 1;

  constructor(maxQueueLength: number) {
    super(`The worker queue has reached maxQueueLength=${maxQueueLength}; retry shortly.`);
  }
}

/** Path of `<name>.worker.ts` beside the module `callerUrl`, or of its bundle in a build. */
export function getWorkerPath(callerUrl: string, name: string): string {
  return fileURLToPath(new URL(`./${name}.worker${path.extname(callerUrl)}`, callerUrl));
}

function getExecArgv(entry: string): string[] {
  if (path.extname(entry) !== '.ts') return [];
  return ['--import', new URL('./registerTsx.js', import.meta.url).href];
}

/** Starts one thread at once and more under load. Threads stay alive, and so keep their caches. */
export function createWorkerPool<Task, Result>({
  entry,
  maxThreadCount,
  maxQueueLength,
  workerData,
}: WorkerPoolOptions): WorkerPool<Task, Result> {
  const pool = new Piscina<Task, Result>({
    filename: entry,
    execArgv: getExecArgv(entry),
    minThreads: 1,
    maxThreads: maxThreadCount,
    idleTimeout: Infinity,
    niceIncrement: NICE_INCREMENT,
    workerData,
  });
  return {
    async run(task) {
      if (pool.queueSize >= maxQueueLength) throw new WorkerQueueFullError(maxQueueLength);
      return pool.run(task);
    },
    close: () => pool.close(),
  };
}

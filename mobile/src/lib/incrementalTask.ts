/** Long enough to keep timer overhead small, and short enough for taps to feel immediate. */
const TIME_SLICE_MS = 50;

/** Work that yields its progress, from 0 to 1, wherever it can be interrupted. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

export interface TaskOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Maps the progress of `task` onto the range from `startFraction` to `endFraction`. */
export function* scaleProgress<Result>(
  task: IncrementalTask<Result>,
  startFraction: number,
  endFraction: number,
): IncrementalTask<Result> {
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    yield startFraction + step.value * (endFraction - startFraction);
  }
}

export function runTaskSync<Result>(task: IncrementalTask<Result>): Result {
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
  }
}

/** Runs `task` in time slices, between which the app renders. Rejects once `signal` is aborted. */
export async function runTask<Result>(
  task: IncrementalTask<Result>,
  { onProgress, signal }: TaskOptions,
): Promise<Result> {
  let sliceStartMs = Date.now();
  for (;;) {
    if (signal?.aborted) throw new Error('The task was aborted through its signal.');
    const step = task.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) continue;
    onProgress?.(step.value);
    await new Promise<void>((resolve) => setTimeout(resolve));
    sliceStartMs = Date.now();
  }
}

import { useEffect, useState } from 'react';

export type DataLoader<Data> = (signal: AbortSignal) => Promise<Data>;

export type AsyncData<Data> =
  | { status: 'idle' | 'loading' }
  | { status: 'loaded'; data: Data }
  | { status: 'failed'; error: unknown };

/**
 * Runs `load`, which must be memoized, whenever it changes; null loads nothing. The result always
 * belongs to the current `load`: an earlier call is aborted and its outcome ignored.
 */
export function useAsyncData<Data>(load: DataLoader<Data> | null) {
  const [settled, setSettled] = useState<{ load: DataLoader<Data>; result: AsyncData<Data> }>();
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!load) return;
    const controller = new AbortController();
    function storeResult(result: AsyncData<Data>) {
      if (load && !controller.signal.aborted) setSettled({ load, result });
    }
    load(controller.signal).then(
      (data) => storeResult({ status: 'loaded', data }),
      (error) => storeResult({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [load, attemptCount]);

  function retry() {
    setSettled(undefined);
    setAttemptCount((count) => count + 1);
  }

  const pendingResult: AsyncData<Data> = { status: load ? 'loading' : 'idle' };
  return { result: settled?.load === load ? settled.result : pendingResult, retry };
}

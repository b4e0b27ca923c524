import { useState } from 'react';

type ActionState =
  { status: 'idle' | 'pending' | 'succeeded' } | { status: 'failed'; error: unknown };

/** Tracks the outcome of `action`, so that a screen can show progress and failure. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
) {
  const [state, setState] = useState<ActionState>({ status: 'idle' });

  async function run(...args: Arguments): Promise<void> {
    setState({ status: 'pending' });
    try {
      await action(...args);
      setState({ status: 'succeeded' });
    } catch (error) {
      setState({ status: 'failed', error });
    }
  }

  return {
    run,
    isPending: state.status === 'pending',
    hasSucceeded: state.status === 'succeeded',
    hasFailed: state.status === 'failed',
    error: state.status === 'failed' ? state.error : undefined,
  };
}

import type { LatLon, Place } from '@hoofway/core';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;

export type PlaceSearchState =
  { status: 'idle' | 'loading' | 'failed' } | { status: 'loaded'; places: Place[] };

/** Searches as `query` changes. `near` is read once, so that a moving position repeats no search. */
export function usePlaceSearch(query: string, near: LatLon | null) {
  const { api } = useRuntime();
  const [initialNear] = useState(near);
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<PlaceSearchState>({ status: 'idle' });
  const trimmedQuery = query.trim();

  useEffect(() => {
    if (trimmedQuery.length < MIN_QUERY_LENGTH) {
      setState({ status: 'idle' });
      return;
    }
    const controller = new AbortController();
    const applyResult = (result: PlaceSearchState) => controller.signal.aborted || setState(result);
    setState((previous) => (previous.status === 'loaded' ? previous : { status: 'loading' }));
    const timeout = setTimeout(() => {
      api.searchPlaces(trimmedQuery, initialNear, controller.signal).then(
        (places) => applyResult({ status: 'loaded', places }),
        () => applyResult({ status: 'failed' }),
      );
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [api, trimmedQuery, initialNear, attemptCount]);

  return { state, retrySearch: () => setAttemptCount((count) => count + 1) };
}

import { useSyncExternalStore } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import type { OfflineMapsState } from '../../lib/offline/offlineMaps';

export function useOfflineMapsState(): OfflineMapsState {
  const { offlineMaps } = useRuntime();
  return useSyncExternalStore(offlineMaps.subscribe, offlineMaps.getState);
}

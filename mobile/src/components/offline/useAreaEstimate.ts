import type { LatLon } from '@hoofway/core';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { getOfflineErrorCode, type OfflineErrorCode } from '../../lib/offline/offlineError';
import { selectIsOnline } from '../../store/deviceSlice';

type EstimateState =
  | { status: 'loading' }
  | { status: 'loaded'; sizeBytes: number }
  | { status: 'failed'; errorCode: OfflineErrorCode };

/** Asks the server for the size of the area around a point, and again when the network changes. */
export function useAreaEstimate({ lat, lon }: LatLon) {
  const { offlineMaps } = useRuntime();
  const isOnline = useAppSelector(selectIsOnline);
  const [estimate, setEstimate] = useState<EstimateState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setEstimate({ status: 'loading' });
    offlineMaps.estimateArea({ lat, lon }).then(
      ({ sizeBytes }) => isCurrent && setEstimate({ status: 'loaded', sizeBytes }),
      (error) =>
        isCurrent && setEstimate({ status: 'failed', errorCode: getOfflineErrorCode(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [offlineMaps, lat, lon, isOnline, attemptCount]);

  return { estimate, retry: () => setAttemptCount(attemptCount + 1) };
}

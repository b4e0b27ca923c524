import type { LatLon } from '@hoofway/core';
import { useMemo, useSyncExternalStore } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import type { AppStore } from '../../store/createStore';
import { selectActiveRide, selectActiveRideId } from '../../store/rideSelectors';
import type { RideHistory } from '../../types/runtime';

function createLiveTrack(store: AppStore, history: RideHistory) {
  let points: LatLon[] = [];
  let requestedPointCount = 0;
  let lastRead = Promise.resolve();

  async function appendNewPoints(): Promise<void> {
    const rideId = selectActiveRideId(store.getState());
    const newPoints = rideId === null ? [] : await history.loadTrack(rideId, points.length);
    if (newPoints.length > 0) points = points.concat(newPoints);
  }

  function subscribe(listener: () => void) {
    function queueRead() {
      const pointCount = selectActiveRide(store.getState())?.track.pointCount ?? 0;
      if (pointCount <= requestedPointCount) return;
      requestedPointCount = pointCount;
      // StorageFailureBanner reports an unreadable store, and the next point repeats the read.
      lastRead = lastRead.then(appendNewPoints).then(listener, () => undefined);
    }
    queueRead();
    return store.subscribe(queueRead);
  }

  return { subscribe, getPoints: () => points };
}

/** The active ride's track. Only points that it does not hold yet are read. */
export function useLiveTrack(): LatLon[] {
  const { history } = useRuntime();
  const store = useAppStore();
  const track = useMemo(() => createLiveTrack(store, history), [store, history]);
  return useSyncExternalStore(track.subscribe, track.getPoints);
}

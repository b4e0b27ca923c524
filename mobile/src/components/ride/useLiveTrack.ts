import type { LatLon } from '@hoofway/core';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { selectActiveRide, selectActiveRideId } from '../../store/rideSelectors';

/** The active ride's track. Only points that it does not hold yet are read. */
export function useLiveTrack(): LatLon[] {
  const { history, store } = useRuntime();
  const rideId = useAppSelector(selectActiveRideId);
  const [track, setTrack] = useState<LatLon[]>([]);

  useEffect(() => {
    if (rideId === null) return;
    let points: LatLon[] = [];
    let requestedPointCount = 0;
    let lastRead = Promise.resolve();

    const appendNewPoints = async () => {
      const newPoints = await history.loadTrack(rideId, points.length);
      if (newPoints.length === 0) return;
      points = points.concat(newPoints);
      setTrack(points);
    };

    function queueRead() {
      const pointCount = selectActiveRide(store.getState())?.track.pointCount ?? 0;
      if (pointCount <= requestedPointCount) return;
      requestedPointCount = pointCount;
      // StorageFailureBanner reports an unreadable store, and the next point repeats the read.
      lastRead = lastRead.then(appendNewPoints).catch(() => undefined);
    }

    queueRead();
    return store.subscribe(queueRead);
  }, [history, store, rideId]);

  return track;
}

import type { LatLon } from '@hoofway/core';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { selectActiveRideId } from '../../store/rideSelectors';
import { useRideValue } from './useRideValue';

/** The active ride's track. Only points that it does not hold yet are read. */
export function useLiveTrack(): LatLon[] {
  const { history } = useRuntime();
  const rideId = useAppSelector(selectActiveRideId);
  const pointCount = useRideValue((ride) => ride.track.pointCount) ?? 0;
  const [track, setTrack] = useState<LatLon[]>([]);
  const fromIndex = track.length;

  useEffect(() => {
    if (rideId === null || fromIndex >= pointCount) return;
    // Reads can overlap; only the first one that continues the track is applied.
    const appendPoints = (points: LatLon[]) =>
      setTrack((current) =>
        current.length === fromIndex && points.length > 0 ? current.concat(points) : current,
      );
    // StorageFailureBanner reports an unreadable store, and the next point repeats the read.
    history.loadTrack(rideId, fromIndex).then(appendPoints, () => undefined);
  }, [history, rideId, fromIndex, pointCount]);

  return track;
}

import { getCumulativeDistancesM, type LatLon } from '@hoofway/core';
import { useMemo } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { findSegmentIndex, getPointAt } from '../../lib/ride/polyline';
import { selectFollowedRoute } from '../../store/rideSelectors';
import { useRideValue } from './useRideValue';

/** The line is redrawn once per step; the rider's marker covers about this much of it. */
const PROGRESS_STEP_M = 20;

/** The part of the followed route that is still to ride. */
export function useRouteAhead(): LatLon[] | undefined {
  const points = useAppSelector(selectFollowedRoute)?.points;
  const stepCount =
    useRideValue((ride) =>
      Math.floor((ride.guidance?.progress?.progressM ?? 0) / PROGRESS_STEP_M),
    ) ?? 0;
  const polyline = useMemo(
    () => points && { points, distancesM: getCumulativeDistancesM(points) },
    [points],
  );
  return useMemo(() => {
    if (!polyline || polyline.points.length < 2) return undefined;
    const progressM = stepCount * PROGRESS_STEP_M;
    return [
      getPointAt(polyline, progressM),
      ...polyline.points.slice(findSegmentIndex(polyline, progressM) + 1),
    ];
  }, [polyline, stepCount]);
}

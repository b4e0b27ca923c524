import { getBearingDeg, getCumulativeDistancesM, type LatLon } from '@hoofway/core';
import { getLengthM, getPointAt } from '../ride/polyline';

/** Asymmetric, so that no two arrows coincide on a stretch that is ridden out and back. */
const ARROW_FRACTIONS = [0.14, 0.36, 0.58, 0.8];
/** About the length of line that an arrow covers while the whole route is in view. */
const BASELINE_FRACTION = 0.02;

export interface DirectionArrow {
  position: LatLon;
  bearingDeg: number;
}

/** Evenly spaced arrows that point along `points`, which holds at least two. */
export function getDirectionArrows(points: readonly LatLon[]): DirectionArrow[] {
  const polyline = { points, distancesM: getCumulativeDistancesM(points) };
  const getPoint = (fraction: number) => getPointAt(polyline, fraction * getLengthM(polyline));
  return ARROW_FRACTIONS.map((fraction) => ({
    position: getPoint(fraction),
    bearingDeg: getBearingDeg(
      getPoint(fraction - BASELINE_FRACTION / 2),
      getPoint(fraction + BASELINE_FRACTION / 2),
    ),
  }));
}

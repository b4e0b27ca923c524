import { getBearingDeg, getTurnAngleDeg, interpolatePoint, type LatLon } from '@hoofway/core';

/** At least two points, with the distance of each from the first. */
export interface Polyline {
  points: readonly LatLon[];
  distancesM: Float64Array;
}

/** Directions are measured over this length, so that short segments do not dominate them. */
const DIRECTION_BASELINE_M = 20;

export function getLengthM({ distancesM }: Polyline): number {
  return distancesM[distancesM.length - 1];
}

/** Index of the start of the segment that contains `atM`, clamped to the polyline. */
export function findSegmentIndex({ distancesM }: Polyline, atM: number): number {
  let low = 0;
  let high = distancesM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (distancesM[middle] <= atM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The point `atM` along `polyline`, clamped to its ends. */
export function getPointAt(polyline: Polyline, atM: number): LatLon {
  const { points, distancesM } = polyline;
  const index = findSegmentIndex(polyline, atM);
  const segmentM = distancesM[index + 1] - distancesM[index];
  const fraction = segmentM === 0 ? 0 : (atM - distancesM[index]) / segmentM;
  return interpolatePoint(points[index], points[index + 1], Math.min(1, Math.max(0, fraction)));
}

export function getIncomingBearingDeg(polyline: Polyline, atM: number): number {
  return getBearingDeg(getPointAt(polyline, atM - DIRECTION_BASELINE_M), getPointAt(polyline, atM));
}

export function getOutgoingBearingDeg(polyline: Polyline, atM: number): number {
  return getBearingDeg(getPointAt(polyline, atM), getPointAt(polyline, atM + DIRECTION_BASELINE_M));
}

/** Signed change of direction at `atM`; positive is a right turn. */
export function getTurnAngleAt(polyline: Polyline, atM: number): number {
  return getTurnAngleDeg(
    getIncomingBearingDeg(polyline, atM),
    getOutgoingBearingDeg(polyline, atM),
  );
}

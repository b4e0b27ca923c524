import {
  getBearingDeg,
  getCumulativeDistancesM,
  getDestinationPoint,
  offsetPoint,
  SECOND_MS,
  type LatLon,
} from '@hoofway/core';
import { findSegmentIndex, getPointAt } from '../../mobile/src/lib/ride/polyline';
import type { Fix } from '../../mobile/src/types/models';
import { createGpsErrorModel } from './gpsError';

export const GAIT_SPEEDS_MPS = { walk: 6 / 3.6, trot: 13 / 3.6, canter: 20 / 3.6 };
export type Gait = keyof typeof GAIT_SPEEDS_MPS;

const MIN_CLAIMED_ACCURACY_M = 5;

export interface FixOptions {
  /** Timestamp of the first fix; the others follow at 1 Hz. */
  startMs: number;
  /** Horizontal RMS of the GPS error. Default 0. */
  errorM?: number;
  /** The accuracy that each fix claims. Default `errorM`, and at least 5. */
  acc?: number;
  seed?: number;
}

export interface RideOptions extends FixOptions {
  speedMps: number;
  /** Constant offset to the right of the direction of travel. Default 0. */
  sidewaysBiasM?: number;
}

/** Fixes carry no heading or speed, which is the harder case for guidance. */
function createFixes(positions: LatLon[], options: FixOptions): Fix[] {
  const { startMs, errorM = 0, seed = 1 } = options;
  const acc = options.acc ?? Math.max(MIN_CLAIMED_ACCURACY_M, errorM);
  const addError = createGpsErrorModel(errorM, seed);
  return positions.map((position, index) => ({
    ...addError(position),
    timestampMs: startMs + index * SECOND_MS,
    acc,
    headingDeg: null,
    speedMps: null,
  }));
}

/** Rides `points` to the end. Fix `i` is taken `i * speedMps` metres along them. */
export function simulateRide(points: readonly LatLon[], options: RideOptions): Fix[] {
  const { speedMps, sidewaysBiasM = 0 } = options;
  const polyline = { points, distancesM: getCumulativeDistancesM(points) };
  const fixCount = Math.ceil(polyline.distancesM[points.length - 1] / speedMps) + 1;
  const positions = Array.from({ length: fixCount }, (_, index) => {
    const atM = index * speedMps;
    const segmentIndex = findSegmentIndex(polyline, atM);
    const bearingDeg = getBearingDeg(points[segmentIndex], points[segmentIndex + 1]);
    return getDestinationPoint(getPointAt(polyline, atM), bearingDeg + 90, sidewaysBiasM);
  });
  return createFixes(positions, options);
}

/** `durationSec` fixes of a phone that stays at `position`. */
export function simulateStationary(
  position: LatLon,
  options: FixOptions & { durationSec: number },
): Fix[] {
  return createFixes(Array<LatLon>(options.durationSec).fill(position), options);
}

/** A path from `[eastM, northM]` offsets. */
export function createPath(origin: LatLon, offsetsM: readonly [number, number][]): LatLon[] {
  return offsetsM.map(([eastM, northM]) => offsetPoint(origin, eastM, northM));
}

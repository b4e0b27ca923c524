import {
  getBearingDeg,
  getDistanceM,
  projectOntoSegment,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@hoofway/core';
import { findSegmentIndex, getPointAt, type Polyline } from '../polyline';
import type { RouteProgress } from '../state';

const START_RADIUS_M = 25;
const SEARCH_BEHIND_M = 60;
const SEARCH_AHEAD_M = 100;
/** Upper bound on the route length between two positions, relative to their straight distance. */
export const MAX_DETOUR_FACTOR = 2;
const OPPOSITE_HEADING_COST_M = 30;
const PROGRESS_JUMP_COST = 0.2;

export interface RouteProjection {
  /** Distance along the route. */
  atM: number;
  /** Distance from the route. */
  offsetM: number;
  segmentIndex: number;
}

/** The point nearest to `position` on each segment of the stretch from `fromM` to `toM`. */
export function projectOntoStretch(
  polyline: Polyline,
  position: LatLon,
  fromM: number,
  toM: number,
): RouteProjection[] {
  const { points, distancesM } = polyline;
  const projections: RouteProjection[] = [];
  const lastIndex = findSegmentIndex(polyline, toM);
  for (let index = findSegmentIndex(polyline, fromM); index <= lastIndex; index++) {
    const { fraction, distanceM } = projectOntoSegment(position, points[index], points[index + 1]);
    const nearestM = distancesM[index] + fraction * (distancesM[index + 1] - distancesM[index]);
    const atM = Math.min(toM, Math.max(fromM, nearestM));
    const offsetM =
      atM === nearestM ? distanceM : getDistanceM(position, getPointAt(polyline, atM));
    projections.push({ atM, offsetM, segmentIndex: index });
  }
  return projections;
}

/** The first of the cheapest `projections`. */
export function findCheapestProjection(
  projections: RouteProjection[],
  getCost: (projection: RouteProjection) => number,
): RouteProjection | null {
  let cheapest: RouteProjection | null = null;
  let lowestCost = Infinity;
  for (const projection of projections) {
    const cost = getCost(projection);
    if (cost < lowestCost) {
      cheapest = projection;
      lowestCost = cost;
    }
  }
  return cheapest;
}

/** 0 when `headingDeg` follows the segment or is unknown, 1 when it opposes it. */
export function getHeadingMismatch(
  { points }: Polyline,
  segmentIndex: number,
  headingDeg: number | null,
): number {
  if (headingDeg === null) return 0;
  const bearingDeg = getBearingDeg(points[segmentIndex], points[segmentIndex + 1]);
  return (1 - Math.cos((bearingDeg - headingDeg) * RADIANS_PER_DEGREE)) / 2;
}

/**
 * Locates the rider on the route near the last progress, or returns null if no point there is
 * within `maxOffsetM`. Heading separates the legs of an out-and-back, and the cost of a jump in
 * progress separates the branches of a crossing.
 */
export function matchPosition(
  route: Polyline,
  progress: RouteProgress,
  rider: { position: LatLon; headingDeg: number | null },
  maxOffsetM: number,
): RouteProjection | null {
  const movedM = getDistanceM(progress.lastPosition ?? route.points[0], rider.position);
  // GPS error in the first fix must not skip a turn in the first metres.
  if (!progress.lastPosition && movedM <= START_RADIUS_M) {
    return { atM: 0, offsetM: movedM, segmentIndex: 0 };
  }
  const candidates = projectOntoStretch(
    route,
    rider.position,
    progress.maxProgressM - SEARCH_BEHIND_M,
    progress.maxProgressM + SEARCH_AHEAD_M + MAX_DETOUR_FACTOR * movedM,
  ).filter(({ offsetM }) => offsetM <= maxOffsetM);
  return findCheapestProjection(
    candidates,
    ({ atM, offsetM, segmentIndex }) =>
      offsetM +
      OPPOSITE_HEADING_COST_M * getHeadingMismatch(route, segmentIndex, rider.headingDeg) +
      PROGRESS_JUMP_COST * Math.abs(atM - progress.progressM - movedM),
  );
}

import { getDistanceM, getPathLengthM, type LatLon } from '@hoofway/core';
import { estimateRideMinutes } from '@hoofway/routing';
import type { RouteDetails } from '../../types/models';
import { createGeometryInstructions, findCornerIndexes } from '../ride/guidance/geometryTurns';

export const MIN_DRAWN_ROUTE_M = 50;
const MIN_POINT_SPACING_M = 0.5;
const STOP_RADIUS_M = 25;
/** No way is this long within `STOP_RADIUS_M` of one of its points. */
const MIN_STOP_PATH_M = 60;
const MAX_UNSIMPLIFIED_POINT_COUNT = 5_000;
const SIMPLIFY_TOLERANCE_M = 2;

/** Copies the coordinates only, and drops points that repeat their predecessor. */
function getDistinctPoints(line: readonly LatLon[]): LatLon[] {
  const points: LatLon[] = [];
  for (const { lat, lon } of line) {
    const point = { lat, lon };
    const previous = points.at(-1);
    if (!previous || getDistanceM(previous, point) >= MIN_POINT_SPACING_M) points.push(point);
  }
  return points;
}

/**
 * Replaces the GPS drift that a recording collects during a stop with one straight segment.
 * Guidance would otherwise announce it as turns, and lose a rider who passes it by.
 */
function removeStopDrift(points: LatLon[]): LatLon[] {
  const runs: LatLon[][] = [];
  for (const point of points) {
    const run = runs.at(-1);
    if (run && getDistanceM(run[0], point) <= STOP_RADIUS_M) run.push(point);
    else runs.push([point]);
  }
  return runs.flatMap((run) =>
    getPathLengthM(run) < MIN_STOP_PATH_M ? run : [run[0], run[run.length - 1]],
  );
}

/**
 * A route that follows `line` as drawn, with turns from its geometry. Null if the line is shorter
 * than `MIN_DRAWN_ROUTE_M`.
 */
export function createDrawnRoute(line: readonly LatLon[]): RouteDetails | null {
  const cleanPoints = removeStopDrift(getDistinctPoints(line));
  const points =
    cleanPoints.length > MAX_UNSIMPLIFIED_POINT_COUNT
      ? findCornerIndexes(cleanPoints, SIMPLIFY_TOLERANCE_M).map((index) => cleanPoints[index])
      : cleanPoints;
  const distanceM = Math.round(getPathLengthM(points));
  if (distanceM < MIN_DRAWN_ROUTE_M) return null;
  return {
    points,
    waypoints: [],
    distanceM,
    estMinutes: estimateRideMinutes(distanceM),
    unpavedPct: null,
    instructions: createGeometryInstructions(points, 'Arrive at your destination'),
    hazards: [],
    wayTypes: {},
  };
}

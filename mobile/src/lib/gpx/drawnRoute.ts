import { getDistanceM, getPathLengthM, type LatLon } from '@hoofway/core';
import { estimateRideMinutes } from '@hoofway/routing';
import type { RouteDetails } from '../../types/models';
import { createGeometryInstructions } from '../ride/guidance/geometryTurns';
import { simplifyInChunks } from '../ride/guidance/simplifyInChunks';
import { runTaskSync, scaleProgress, type IncrementalTask } from '../incrementalTask';

export const MIN_DRAWN_ROUTE_M = 50;
const MIN_POINT_SPACING_M = 0.5;
const STOP_RADIUS_M = 25;
/** No way is this long within `STOP_RADIUS_M` of one of its points. */
const MIN_STOP_PATH_M = 60;
const MAX_UNSIMPLIFIED_POINT_COUNT = 5_000;
const SIMPLIFY_TOLERANCE_M = 2;
const CHUNK_POINT_COUNT = 1_000;

/**
 * Copies the coordinates only, drops points that repeat their predecessor, and replaces the GPS
 * drift that a recording collects during a stop with one straight segment. Guidance would otherwise
 * announce that drift as turns, and lose a rider who passes it by.
 */
function* cleanLine(line: readonly LatLon[]): IncrementalTask<LatLon[]> {
  const points: LatLon[] = [];
  // The last points of `points` that lie within `STOP_RADIUS_M` of the first of them.
  let runStartIndex = 0;
  let runLengthM = 0;

  function closeRun(): void {
    if (runLengthM >= MIN_STOP_PATH_M) {
      points.splice(runStartIndex + 1, points.length - runStartIndex - 2);
    }
    runStartIndex = points.length;
    runLengthM = 0;
  }

  for (let index = 0; index < line.length; index++) {
    if (index % CHUNK_POINT_COUNT === 0) yield index / line.length;
    const point = { lat: line[index].lat, lon: line[index].lon };
    if (index > 0) {
      const stepM = getDistanceM(points[points.length - 1], point);
      if (stepM < MIN_POINT_SPACING_M) continue;
      if (getDistanceM(points[runStartIndex], point) > STOP_RADIUS_M) closeRun();
      else runLengthM += stepM;
    }
    points.push(point);
  }
  closeRun();
  return points;
}

function* simplifyLongLine(points: LatLon[]): IncrementalTask<LatLon[]> {
  if (points.length <= MAX_UNSIMPLIFIED_POINT_COUNT) return points;
  return yield* simplifyInChunks(points, SIMPLIFY_TOLERANCE_M);
}

/** An interruptible `createDrawnRoute`. */
export function* buildDrawnRoute(line: readonly LatLon[]): IncrementalTask<RouteDetails | null> {
  const cleanPoints = yield* scaleProgress(cleanLine(line), 0, 0.2);
  const points = yield* scaleProgress(simplifyLongLine(cleanPoints), 0.2, 0.8);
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

/**
 * A route that follows `line` as drawn, with turns from its geometry. Null if the line is shorter
 * than `MIN_DRAWN_ROUTE_M`.
 */
export function createDrawnRoute(line: readonly LatLon[]): RouteDetails | null {
  return runTaskSync(buildDrawnRoute(line));
}

import { getDistanceM, getPathLengthM, type LatLon } from '@hoofway/core';
import { estimateRideMinutes } from '@hoofway/routing';
import type { RouteDetails } from '../../types/models';
import { createGeometryInstructions, findCornerIndexes } from '../ride/guidance/geometryTurns';

export const MIN_DRAWN_ROUTE_M = 50;
const MIN_POINT_SPACING_M = 0.5;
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
 * A route that follows `line` as drawn, with turns from its geometry. Null if the line is shorter
 * than `MIN_DRAWN_ROUTE_M`.
 */
export function createDrawnRoute(line: readonly LatLon[]): RouteDetails | null {
  const distinctPoints = getDistinctPoints(line);
  const points =
    distinctPoints.length > MAX_UNSIMPLIFIED_POINT_COUNT
      ? findCornerIndexes(distinctPoints, SIMPLIFY_TOLERANCE_M).map(
          (index) => distinctPoints[index],
        )
      : distinctPoints;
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

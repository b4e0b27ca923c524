import {
  formatShortDistance,
  getDistanceM,
  interpolatePoint,
  projectOntoPath,
  type LatLon,
  type Units,
} from '@hoofway/core';
import type { RouteDetails } from '../../types/models';

/** A shorter gap is hidden by the point's marker. */
const MIN_GAP_M = 20;
/** A tap on the map often misses a way by less than this. */
const MIN_DESCRIBED_GAP_M = 100;

/** The stretch between a point that the rider chose and the route, which the router moved it to. */
export interface RouteGap {
  role: 'start' | 'waypoint' | 'end';
  requestedPoint: LatLon;
  routePoint: LatLon;
  lengthM: number;
}

function findNearestPoint(line: readonly LatLon[], point: LatLon): LatLon {
  const { segmentIndex, segmentFraction } = projectOntoPath(point, line);
  return interpolatePoint(line[segmentIndex], line[segmentIndex + 1], segmentFraction);
}

function createGap(role: RouteGap['role'], requestedPoint: LatLon, routePoint: LatLon): RouteGap {
  return { role, requestedPoint, routePoint, lengthM: getDistanceM(requestedPoint, routePoint) };
}

/** In riding order. Empty for a route without `requestedEndpoints`. */
export function findRouteGaps({ points, waypoints, requestedEndpoints }: RouteDetails): RouteGap[] {
  if (!requestedEndpoints) return [];
  return [
    createGap('start', requestedEndpoints.start, points[0]),
    ...waypoints.map((point) => createGap('waypoint', point, findNearestPoint(points, point))),
    createGap('end', requestedEndpoints.end, points[points.length - 1]),
  ].filter(({ lengthM }) => lengthM >= MIN_GAP_M);
}

function describeDistances(start: string | null, end: string | null): string {
  if (!start) return `Ends ${end} short of your point`;
  if (!end) return `Starts ${start} from your point`;
  if (start === end) return `Starts and ends ${start} from your point`;
  return `Starts ${start} and ends ${end} from your points`;
}

/** Null unless the route starts or ends well away from the rider's point. */
export function describeRouteGaps(gaps: readonly RouteGap[], units: Units): string | null {
  const [start, end] = ['start', 'end'].map((role) => {
    const gap = gaps.find((other) => other.role === role && other.lengthM >= MIN_DESCRIBED_GAP_M);
    return gap ? formatShortDistance(gap.lengthM, units) : null;
  });
  if (!start && !end) return null;
  return `${describeDistances(start, end)}. The dashed part may not be open to horses.`;
}

import type { LatLon, RouteRequest } from '@hoofway/core';

/** The request's points in riding order. `PlanningError.pointIndex` is an index into them. */
export function getRoutePoints({ start, waypoints = [], end }: RouteRequest): LatLon[] {
  return [start, ...waypoints, end];
}

/** The request field that holds the point at `pointIndex`, for error messages. */
export function getPointFieldName(pointIndex: number, pointCount: number): string {
  if (pointIndex === 0) return 'start';
  return pointIndex === pointCount - 1 ? 'end' : `waypoints[${pointIndex - 1}]`;
}

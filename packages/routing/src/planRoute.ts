import type { PlannedRoute, RouteRequest } from '@hoofway/core';
import type { Graph } from './graph/graph';
import { buildRoute } from './route/buildRoute';
import { getRoutePoints } from './routePoints';
import { findPath } from './search/findPath';
import { snapRoutePoints } from './search/snapping';

/** Plans the cheapest route through the request's points in order. Throws PlanningError. */
export function planRoute(graph: Graph, request: RouteRequest): PlannedRoute {
  const positions = snapRoutePoints(graph, getRoutePoints(request));
  const paths = positions.slice(1).map((to, index) => findPath(graph, positions[index], to));
  return buildRoute(graph, paths, request.waypoints ?? []);
}

import { SECOND_MS, type PlannedRoute, type RouteRequest } from '@hoofway/core';
import { planRoute } from '@hoofway/routing';
import type { RideEffect, RideEvent } from '../ride/events';
import type { Services } from './services';

const SERVER_TIMEOUT_MS = 3 * SECOND_MS;

async function planOnPhone(
  { offlineMaps }: Services,
  request: RouteRequest,
): Promise<PlannedRoute> {
  const graph = await offlineMaps.findGraph([
    request.start,
    ...(request.waypoints ?? []),
    request.end,
  ]);
  if (!graph) throw new Error('No stored graph covers the route request.');
  return planRoute(graph, request);
}

/**
 * Answers a `findRoute` effect from the phone's graph, else from the server. With neither, the
 * answer carries the ride's track, from which the engine derives a backtrack or a bearing.
 */
export async function findRoute(
  services: Services,
  rideId: string,
  { requestId, request }: Extract<RideEffect, { type: 'findRoute' }>,
): Promise<RideEvent> {
  const route = await planOnPhone(services, request)
    .catch(() => services.planningApi.planRouteWithTimeout(request, SERVER_TIMEOUT_MS))
    .catch(() => null);
  if (route) return { type: 'routeFound', requestId, route };
  const track = await services.rideStorage.loadTrack(rideId).catch(() => []);
  return { type: 'routeNotFound', requestId, track };
}

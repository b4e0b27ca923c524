import { planRoute } from '@hoofway/routing';
import { createGridWays, createTestGraph } from '../../../../../dev/routing/testGraph';
import { ridePath, toPoint, toPosition, type Position } from './fixtures';

const graph = createTestGraph({ ways: createGridWays({ size: 7, spacingM: 300 }) });
export const findOnGraph = (request) => planRoute(graph, request);
export const findNothing = () => null;

export function planOnGrid(...positions: Position[]) {
  const [start, ...waypoints] = positions.map((position) => toPoint(position));
  return planRoute(graph, { start, end: waypoints.pop(), waypoints });
}

export function getRoutePath(session): Position[] {
  return session.route.points.map((point) => toPosition(point));
}

export function navigateHome(session, stable: Position) {
  session.sendEvent({ type: 'navigateHome', stable: toPoint(stable) });
}

/** Rides north off the route at `eastM` until the reroute has been answered. */
export function leaveRouteAt(session, eastM: number) {
  ridePath(session, [
    [0, 0],
    [eastM, 0],
    [eastM, 70],
  ]);
}

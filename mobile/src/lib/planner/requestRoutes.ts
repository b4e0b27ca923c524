import type { RouteDetails } from '../../types/models';
import type { ServerApi } from '../../types/runtime';
import type { Plan } from './plan';

/** The routes for a complete `plan`, best first. Routes without length are left out. */
export async function requestRoutes(
  api: ServerApi,
  plan: Plan,
  signal: AbortSignal,
): Promise<RouteDetails[]> {
  const { points } = plan;
  const start = points[0];
  const end = points[points.length - 1];
  const routes =
    plan.mode === 'loop'
      ? await api.planLoops(
          { start, distanceM: plan.distanceM, seed: plan.seed, isReversed: plan.isReversed },
          signal,
        )
      : [await api.planRoute({ start, waypoints: points.slice(1, -1), end }, signal)];
  return routes
    .filter(({ distanceM }) => distanceM > 0)
    .map((route) => ({ ...route, requestedEndpoints: { start, end } }));
}

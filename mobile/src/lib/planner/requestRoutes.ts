import type { PlannedRoute } from '@hoofway/core';
import type { ServerApi } from '../../types/runtime';
import type { Plan } from './plan';

/** The routes for a complete `plan`, best first. Routes without length are left out. */
export async function requestRoutes(
  api: ServerApi,
  plan: Plan,
  signal: AbortSignal,
): Promise<PlannedRoute[]> {
  const { points } = plan;
  const start = points[0];
  const routes =
    plan.mode === 'loop'
      ? await api.planLoops({ start, distanceM: plan.distanceM, seed: plan.seed }, signal)
      : [
          await api.planRoute(
            { start, waypoints: points.slice(1, -1), end: points[points.length - 1] },
            signal,
          ),
        ];
  return routes.filter(({ distanceM }) => distanceM > 0);
}

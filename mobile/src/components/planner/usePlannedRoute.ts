import type { PlannedRoute } from '@hoofway/core';
import { useMemo, useState } from 'react';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { isPlanComplete, type Plan } from '../../lib/planner/plan';
import {
  describeEmptyResult,
  describePlanningError,
  type PlanningFailure,
} from '../../lib/planner/planningFailure';
import { requestRoutes } from '../../lib/planner/requestRoutes';

export type Planning =
  | { status: 'idle' | 'loading' }
  | { status: 'failed'; failure: PlanningFailure; retry: () => void }
  | {
      status: 'loaded';
      route: PlannedRoute;
      routeIndex: number;
      routeCount: number;
      selectRoute: (routeIndex: number) => void;
    };

/** Requests the routes for `plan` whenever it changes, and tracks the chosen alternative. */
export function usePlannedRoute(plan: Plan): Planning {
  const { api } = useRuntime();
  const { result, retry } = useAsyncData(
    useMemo(
      () =>
        isPlanComplete(plan) ? (signal: AbortSignal) => requestRoutes(api, plan, signal) : null,
      [api, plan],
    ),
  );
  const [selectedRoute, setSelectedRoute] = useState<PlannedRoute>();

  if (result.status === 'failed') {
    return { status: 'failed', failure: describePlanningError(result.error, plan), retry };
  }
  if (result.status !== 'loaded') return result;
  const routes = result.data;
  if (routes.length === 0) return { status: 'failed', failure: describeEmptyResult(plan), retry };

  const routeIndex = Math.max(
    0,
    routes.findIndex((route) => route === selectedRoute),
  );
  return {
    status: 'loaded',
    route: routes[routeIndex],
    routeIndex,
    routeCount: routes.length,
    selectRoute: (index) => setSelectedRoute(routes[index]),
  };
}

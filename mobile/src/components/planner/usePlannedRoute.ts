import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { getAlternativesKey, isPlanComplete, type Plan } from '../../lib/planner/plan';
import {
  describeEmptyResult,
  describePlanningError,
  type PlanningFailure,
} from '../../lib/planner/planningFailure';
import { requestRoutes } from '../../lib/planner/requestRoutes';
import { selectIsOnline } from '../../store/deviceSlice';
import { selectRouteSummaries } from '../../store/routesSlice';
import type { RouteDetails, RouteSummary } from '../../types/models';

export interface LoadedPlanning {
  status: 'loaded';
  route: RouteDetails;
  routeIndex: number;
  routeCount: number;
  selectRoute: (routeIndex: number) => void;
  /** Set once `route` has been saved. */
  savedSummary: RouteSummary | undefined;
  saveRoute: (name: string) => Promise<void>;
}

export type Planning =
  | { status: 'idle' | 'loading' }
  | { status: 'failed'; failure: PlanningFailure; retry: () => void }
  | LoadedPlanning;

/** Requests the routes for `plan` whenever it changes, and tracks which are chosen and saved. */
export function usePlannedRoute(plan: Plan): Planning {
  const { api, routes: routeLibrary } = useRuntime();
  const isOnline = useAppSelector(selectIsOnline);
  const summaries = useAppSelector(selectRouteSummaries);
  const { result, retry } = useAsyncData(
    useMemo(
      () =>
        isPlanComplete(plan) ? (signal: AbortSignal) => requestRoutes(api, plan, signal) : null,
      [api, plan],
    ),
  );
  const [selection, setSelection] = useState<{ alternativesKey: string; routeIndex: number }>();
  const [savedIds, setSavedIds] = useState(new Map<RouteDetails, string>());

  const retryIfFailed = useEffectEvent(() => result.status === 'failed' && retry());
  useEffect(() => {
    if (isOnline) retryIfFailed();
  }, [isOnline]);

  if (result.status === 'failed') {
    return { status: 'failed', failure: describePlanningError(result.error, plan), retry };
  }
  if (result.status !== 'loaded') return result;
  const routes = result.data;
  if (routes.length === 0) return { status: 'failed', failure: describeEmptyResult(plan), retry };

  const alternativesKey = getAlternativesKey(plan);
  const isSelectionValid =
    selection?.alternativesKey === alternativesKey && selection.routeIndex < routes.length;
  const routeIndex = isSelectionValid ? selection.routeIndex : 0;
  const route = routes[routeIndex];
  return {
    status: 'loaded',
    route,
    routeIndex,
    routeCount: routes.length,
    selectRoute: (index) => setSelection({ alternativesKey, routeIndex: index }),
    savedSummary: summaries.find(({ id }) => id === savedIds.get(route)),
    async saveRoute(name) {
      const { id } = await routeLibrary.saveRoute(name, route);
      setSavedIds((ids) => new Map(ids).set(route, id));
    },
  };
}

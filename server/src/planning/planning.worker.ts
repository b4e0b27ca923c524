import type { LoopRequest, PlanningErrorResponse, RouteRequest } from '@hoofway/core';
import type { Region } from '@hoofway/regions';
import { getRoutePoints, PlanningError } from '@hoofway/routing';
import { Piscina } from 'piscina';
import { createRegionPlanner } from './regionPlanner';

export type PlanningTask =
  { type: 'route'; request: RouteRequest } | { type: 'loops'; request: LoopRequest };

/** The body is serialised here, because cloning a route's points would block the main thread. */
export type PlanningResult = { json: string; durationMs: number } | PlanningErrorResponse;

const planner = createRegionPlanner(Piscina.workerData as Region[]);

export default function runPlanningTask({ type, request }: PlanningTask): PlanningResult {
  try {
    planner.loadGraphs(type === 'route' ? getRoutePoints(request) : [request.start]);
    const startMs = performance.now();
    const body =
      type === 'route' ? planner.planRoute(request) : { routes: planner.planLoops(request) };
    const durationMs = performance.now() - startMs;
    return { json: JSON.stringify(body), durationMs };
  } catch (error) {
    // An error loses its class and fields on the way to the main thread.
    if (!(error instanceof PlanningError)) throw error;
    return { error: { code: error.code, message: error.message, pointIndex: error.pointIndex } };
  }
}

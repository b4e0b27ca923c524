import { getDistanceM } from '@hoofway/core';
import type { LatLon, LoopRequest, PlannedRoute, RouteRequest } from '@hoofway/core';
import { findRegionsAt, loadRegionGraph, type Region } from '@hoofway/regions';
import {
  getPointFieldName,
  getRoutePoints,
  planLoops,
  PlanningError,
  planRoute,
  type Graph,
} from '@hoofway/routing';
import { reverseLoop } from './reverseLoop';

/** Snap distances this close count as equal, so the order of `findRegionsAt` decides. */
const SNAP_DISTANCE_TOLERANCE_M = 25;

export interface RegionPlanner {
  /** Loads the graphs that a request for `points` needs, so that timing can leave that out. */
  loadGraphs(points: LatLon[]): Graph[];
  planRoute(request: RouteRequest): PlannedRoute;
  planLoops(request: LoopRequest): PlannedRoute[];
}

/** The regions that cover all `points`. Throws a PlanningError for the first point that has none. */
function findSharedRegions(regions: readonly Region[], points: LatLon[]): Region[] {
  let sharedRegions = findRegionsAt(regions, points[0]);
  for (const [pointIndex, point] of points.entries()) {
    const fieldName = getPointFieldName(pointIndex, points.length);
    const pointRegions = findRegionsAt(regions, point);
    if (pointRegions.length === 0) {
      const message = `${fieldName} is outside every region of this server.`;
      throw new PlanningError('outside_coverage', pointIndex, message);
    }
    sharedRegions = sharedRegions.filter((region) => pointRegions.includes(region));
    if (sharedRegions.length === 0) {
      const message = `${fieldName} is in region "${pointRegions[0].name}", apart from the points before it; a route stays in one region.`;
      throw new PlanningError('no_route', pointIndex, message);
    }
  }
  return sharedRegions;
}

/**
 * Plans in each graph and returns the result that starts and ends closest to the request, because
 * an extract cut along a border has no ways in parts of its bounds. If all fail, throws the error
 * of the graph that got furthest.
 */
function planInBestGraph(
  graphs: Graph[],
  { start, end }: Pick<RouteRequest, 'start' | 'end'>,
  plan: (graph: Graph) => PlannedRoute[],
): PlannedRoute[] {
  let best: { routes: PlannedRoute[]; snapDistanceM: number } | null = null;
  const errors: PlanningError[] = [];
  for (const graph of graphs) {
    try {
      const routes = plan(graph);
      const { points } = routes[0];
      const snapDistanceM = getDistanceM(start, points[0]) + getDistanceM(end, points.at(-1)!);
      if (!best || snapDistanceM < best.snapDistanceM - SNAP_DISTANCE_TOLERANCE_M) {
        best = { routes, snapDistanceM };
      }
    } catch (error) {
      if (!(error instanceof PlanningError)) throw error;
      errors.push(error);
    }
    if (best && best.snapDistanceM <= SNAP_DISTANCE_TOLERANCE_M) break;
  }
  if (best) return best.routes;
  throw errors.sort((first, second) => second.pointIndex - first.pointIndex)[0];
}

/** Plans over several regions, which may overlap. Each graph is loaded on first use and kept. */
export function createRegionPlanner(regions: readonly Region[]): RegionPlanner {
  const graphsByRegion = new Map<Region, Graph>();

  function loadGraphs(points: LatLon[]): Graph[] {
    return findSharedRegions(regions, points).map((region) => {
      const graph = graphsByRegion.get(region) ?? loadRegionGraph(region);
      graphsByRegion.set(region, graph);
      return graph;
    });
  }

  return {
    loadGraphs,
    planRoute: (request) =>
      planInBestGraph(loadGraphs(getRoutePoints(request)), request, (graph) => [
        planRoute(graph, request),
      ])[0],
    planLoops: (request) =>
      planInBestGraph(loadGraphs([request.start]), { ...request, end: request.start }, (graph) =>
        planLoops(graph, request).map((loop) =>
          request.isReversed ? reverseLoop(graph, loop) : loop,
        ),
      ),
  };
}

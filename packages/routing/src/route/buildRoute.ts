import type { LatLon, PlannedRoute, WayType } from '@hoofway/core';
import type { Graph } from '../graph/graph';
import { CATEGORIES, isRoad } from '../rules/categories';
import type { Path } from '../search/edgePosition';
import { findHazards } from './hazards';
import { buildInstructions } from './instructions';
import { estimateRideMinutes } from './rideTime';
import { buildRouteGeometry } from './routeGeometry';

/** Describes consecutive `paths` as one route. */
export function buildRoute(
  graph: Graph,
  paths: readonly Path[],
  waypoints: LatLon[],
): PlannedRoute {
  const geometry = buildRouteGeometry(graph, paths);
  const wayTypeLengthsM = new Map<WayType, number>();
  let totalM = 0;
  let roadM = 0;
  let unpavedM = 0;
  for (const { way, lengthM } of geometry.steps) {
    const { wayType } = CATEGORIES[way.category];
    wayTypeLengthsM.set(wayType, (wayTypeLengthsM.get(wayType) ?? 0) + lengthM);
    totalM += lengthM;
    if (isRoad(way.category)) roadM += lengthM;
    if (way.isUnpaved) unpavedM += lengthM;
  }
  const wayTypes: PlannedRoute['wayTypes'] = {};
  wayTypeLengthsM.forEach((lengthM, wayType) => (wayTypes[wayType] = Math.round(lengthM)));

  return {
    points: geometry.points,
    waypoints,
    distanceM: Math.round(totalM),
    estMinutes: estimateRideMinutes(Math.round(totalM - roadM), Math.round(roadM)),
    unpavedPct: totalM === 0 ? 0 : Math.round((100 * unpavedM) / totalM),
    instructions: buildInstructions(graph, geometry),
    hazards: findHazards(graph, geometry.steps),
    wayTypes,
  };
}

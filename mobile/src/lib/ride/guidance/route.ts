import { getCumulativeDistancesM, getDistanceM, type HazardType, type LatLon } from '@hoofway/core';
import type { RouteDetails } from '../../../types/models';
import { getLengthM } from '../polyline';
import type { ActiveRoute, MeasuredRoute, RouteProgress } from '../state';

/** Access restrictions are shown in the Planner and not announced. */
const HAZARD_TEXTS: Partial<Record<HazardType, string>> = {
  mainRoad: 'Main road',
  mainRoadCrossing: 'Main road crossing',
  levelCrossing: 'Level crossing',
  gate: 'Gate',
  ford: 'Ford',
  dismount: 'Dismount',
};
const WAYPOINT_TOLERANCE_M = 1;

/** A route may pass a waypoint twice; it counts on the first pass after the previous waypoint. */
function findWaypointIndexes(points: LatLon[], waypoints: LatLon[]): number[] {
  let fromIndex = 0;
  return waypoints.map((waypoint) => {
    const distancesM = points.slice(fromIndex).map((point) => getDistanceM(point, waypoint));
    const nearestM = distancesM.reduce((first, second) => Math.min(first, second));
    fromIndex += distancesM.findIndex((distanceM) => distanceM <= nearestM + WAYPOINT_TOLERANCE_M);
    return fromIndex;
  });
}

export function createActiveRoute(
  details: Pick<RouteDetails, 'points' | 'waypoints' | 'instructions' | 'hazards'>,
  revision: number,
): ActiveRoute {
  const { points, waypoints, instructions, hazards } = details;
  return {
    revision,
    // A route whose start and end snap to one position has a single point.
    points: points.length === 1 ? [points[0], points[0]] : points,
    instructions,
    hazards,
    waypointIndexes: findWaypointIndexes(points, waypoints),
    rejoinIndex: 0,
    backtrackIndex: 0,
  };
}

export function measureRoute(route: ActiveRoute): MeasuredRoute {
  const distancesM = getCumulativeDistancesM(route.points);
  const turns = route.instructions.map(({ type, text, atIndex }) => ({
    type,
    text,
    atM: distancesM[atIndex],
  }));
  const warnings = route.hazards
    .flatMap(({ type, atIndex }) => {
      const text = HAZARD_TEXTS[type];
      return text ? { text, atM: distancesM[atIndex] } : [];
    })
    .sort((first, second) => first.atM - second.atM);
  return { ...route, distancesM, turns, warnings };
}

/** Index of the first turn beyond `progressM`, searched outwards from `hintIndex`. */
export function findNextTurnIndex(
  { turns }: MeasuredRoute,
  progressM: number,
  hintIndex: number,
): number {
  let index = hintIndex;
  while (index > 0 && turns[index - 1].atM > progressM) index--;
  while (index < turns.length && turns[index].atM <= progressM) index++;
  return index;
}

export function setProgress(route: MeasuredRoute, progress: RouteProgress, atM: number): void {
  const turnIndex = findNextTurnIndex(route, atM, progress.nearPromptIndex);
  progress.progressM = atM;
  progress.maxProgressM = Math.max(progress.maxProgressM, atM);
  progress.unmatchedSinceMs = null;
  progress.upcomingTurns = route.turns.slice(turnIndex, turnIndex + 2);
}

export function createProgress(route: MeasuredRoute): RouteProgress {
  const progress: RouteProgress = {
    routeRevision: route.revision,
    lengthM: getLengthM(route),
    backtrackM: route.distancesM[route.backtrackIndex],
    progressM: 0,
    maxProgressM: 0,
    lastPosition: null,
    unmatchedSinceMs: null,
    farPromptIndex: 0,
    nearPromptIndex: 0,
    hazardPromptIndex: 0,
    upcomingTurns: [],
  };
  setProgress(route, progress, 0);
  return progress;
}

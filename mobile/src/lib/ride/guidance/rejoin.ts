import { getCumulativeDistancesM, getDistanceM, getTurnAngleDeg, type LatLon } from '@hoofway/core';
import {
  findSegmentIndex,
  getIncomingBearingDeg,
  getLengthM,
  getOutgoingBearingDeg,
  getPointAt,
  getTurnAngleAt,
} from '../polyline';
import type { ActiveRoute, MeasuredRoute, RouteProgress } from '../state';
import { createTurnInstruction } from './geometryTurns';
import {
  findCheapestProjection,
  MAX_DETOUR_FACTOR,
  projectOntoStretch,
  type RouteProjection,
} from './matching';

const MIN_SEARCH_M = 200;
/** The target lies this far beyond the nearest point, so that the reroute leads onwards. */
const TARGET_LEAD_M = 100;
const WAYPOINT_REACHED_M = 30;
const SAME_WAY_M = 3;
const SAME_DIRECTION_DEG = 30;
const JUNCTION_RADIUS_M = 15;
const MAX_START_OFFSET_M = 30;

/** Where the rider left the planned route, as a distance along `route`. */
export function getDepartureM(route: MeasuredRoute, progress: RouteProgress): number {
  return Math.max(progress.maxProgressM, route.distancesM[route.rejoinIndex]);
}

/** The next waypoint that the rider has not reached, or the end of the route. */
export function getRejoinLimitM(route: MeasuredRoute, progress: RouteProgress): number {
  const waypointM = route.waypointIndexes
    .map((index) => route.distancesM[index])
    .find((atM) => atM > progress.maxProgressM + WAYPOINT_REACHED_M);
  return Math.max(getDepartureM(route, progress), waypointM ?? getLengthM(route));
}

/**
 * The nearest point of the planned route that skips no waypoint and no more of the route than the
 * rider could have covered since leaving it.
 */
export function findNearestRejoin(
  route: MeasuredRoute,
  progress: RouteProgress,
  position: LatLon,
): RouteProjection | null {
  const fromM = getDepartureM(route, progress);
  const searchM =
    MIN_SEARCH_M + MAX_DETOUR_FACTOR * getDistanceM(getPointAt(route, fromM), position);
  const toM = Math.min(fromM + searchM, getRejoinLimitM(route, progress));
  const projections = projectOntoStretch(route, position, fromM, toM);
  return findCheapestProjection(projections, ({ offsetM }) => Math.round(offsetM));
}

export function getRejoinTargetM(
  route: MeasuredRoute,
  progress: RouteProgress,
  nearestM: number,
): number {
  return Math.min(nearestM + TARGET_LEAD_M, getRejoinLimitM(route, progress));
}

function shiftIndex<Item extends { atIndex: number }>(item: Item, offset: number): Item {
  return { ...item, atIndex: item.atIndex + offset };
}

/** A found route starts on the nearest way, which may be out of sight; this leads the rider to it. */
export function prependPosition(route: ActiveRoute, { lat, lon }: LatLon): ActiveRoute {
  if (getDistanceM({ lat, lon }, route.points[0]) <= MAX_START_OFFSET_M) return route;
  const points = [{ lat, lon }, ...route.points];
  const line = { points, distancesM: getCumulativeDistancesM(points) };
  const wayM = line.distancesM[1];
  const isAtEnd = wayM > getLengthM(line) - JUNCTION_RADIUS_M;
  return {
    ...route,
    points,
    instructions: [
      ...(isAtEnd ? [] : [createTurnInstruction(1, getTurnAngleAt(line, wayM))]),
      ...route.instructions.map((item) => shiftIndex(item, 1)),
    ],
    hazards: route.hazards.map((item) => shiftIndex(item, 1)),
  };
}

/** Removes the end of `points` where it reaches `targetM` backwards along the route. */
function trimOverlap(
  points: LatLon[],
  route: MeasuredRoute,
  targetM: number,
  limitM: number,
): { lastIndex: number; rejoinM: number } {
  let lastIndex = points.length - 1;
  let rejoinM = targetM;
  for (; lastIndex > 1; lastIndex--) {
    const previous = points[lastIndex - 1];
    const previousM = rejoinM + getDistanceM(previous, points[lastIndex]);
    if (previousM > limitM || getDistanceM(previous, getPointAt(route, previousM)) > SAME_WAY_M) {
      break;
    }
    rejoinM = previousM;
  }
  return { lastIndex, rejoinM };
}

/** Continues `connector`, which ends `targetM` along `route`, with the rest of `route`. */
export function spliceRoute(
  connector: ActiveRoute,
  route: MeasuredRoute,
  targetM: number,
  limitM: number,
): ActiveRoute {
  const { lastIndex, rejoinM } = trimOverlap(connector.points, route, targetM, limitM);
  const head = connector.points.slice(0, lastIndex + 1);
  const headLine = { points: head, distancesM: getCumulativeDistancesM(head) };
  const arrivalDeg = getIncomingBearingDeg(headLine, getLengthM(headLine));
  const isAligned =
    Math.abs(getTurnAngleDeg(arrivalDeg, getIncomingBearingDeg(route, rejoinM))) <=
    SAME_DIRECTION_DEG;

  // The rejoin point takes the index of its segment's start, so that one offset maps the rest.
  const firstIndex = findSegmentIndex(route, rejoinM);
  const offset = head.length - firstIndex;
  const isAhead = (index: number, marginM: number) =>
    route.distancesM[index] >= rejoinM + marginM || index === route.points.length - 1;

  // The route's own instruction at the junction holds only for its own direction of approach.
  const isAtEnd = rejoinM > getLengthM(route) - JUNCTION_RADIUS_M;
  const junction = createTurnInstruction(
    head.length,
    getTurnAngleDeg(arrivalDeg, getOutgoingBearingDeg(route, rejoinM)),
  );
  const junctionInstructions =
    isAligned || isAtEnd ? [] : [{ ...junction, text: `${junction.text} to rejoin the route` }];
  const instructionMarginM = isAligned ? -SAME_WAY_M : JUNCTION_RADIUS_M;

  return {
    revision: connector.revision,
    points: [...head, getPointAt(route, rejoinM), ...route.points.slice(firstIndex + 1)],
    instructions: [
      ...connector.instructions.filter(({ atIndex }) => atIndex < lastIndex),
      ...junctionInstructions,
      ...route.instructions
        .filter(({ atIndex }) => atIndex >= firstIndex && isAhead(atIndex, instructionMarginM))
        .map((item) => shiftIndex(item, offset)),
    ],
    hazards: [
      ...connector.hazards.filter(({ atIndex }) => atIndex <= lastIndex),
      ...route.hazards
        .filter(({ atIndex }) => isAhead(atIndex, 0))
        .map((item) => shiftIndex(item, offset)),
    ],
    waypointIndexes: route.waypointIndexes
      .filter((index) => isAhead(index, 0))
      .map((index) => index + offset),
    rejoinIndex: head.length,
    backtrackIndex: Math.min(connector.backtrackIndex, lastIndex),
  };
}

import { getDistanceM, type LatLon, type PlannedRoute } from '@hoofway/core';
import { PlanningError, planRoute, type Graph } from '@hoofway/routing';

/** A route through a point may be this much longer than the line through it and still follow it. */
const LENGTH_TOLERANCE_M = 1;

function getPointKey({ lat, lon }: LatLon): string {
  return `${lat},${lon}`;
}

/** One key per directed segment. The start has a fixed key, because snapping moves it slightly. */
function getSegmentKeys(loopPoints: readonly LatLon[]): string[] {
  const pointKeys = ['start', ...loopPoints.slice(1, -1).map(getPointKey), 'start'];
  return pointKeys.slice(1).map((key, index) => `${pointKeys[index]}>${key}`);
}

/** Runs of consecutive segments of `target` that `route` omits, as segment indexes. */
function findMissedRuns(target: readonly LatLon[], route: PlannedRoute): number[][] {
  const riddenKeys = new Set(getSegmentKeys(route.points));
  const runs: number[][] = [];
  getSegmentKeys(target).forEach((key, index) => {
    if (riddenKeys.has(key)) return;
    const run = runs.at(-1);
    if (run?.at(-1) === index - 1) run.push(index);
    else runs.push([index]);
  });
  return runs;
}

/** False on a one-way, and on a private way, to which no waypoint snaps. */
function isUsableWaypoint(graph: Graph, target: readonly LatLon[], index: number): boolean {
  if (index === 0 || index === target.length - 1) return false;
  const [start, waypoint, end] = target.slice(index - 1, index + 2);
  const directM = getDistanceM(start, waypoint) + getDistanceM(waypoint, end);
  try {
    const { points, distanceM } = planRoute(graph, { start, waypoints: [waypoint], end });
    const isOnRoute = points.some((point) => getPointKey(point) === getPointKey(waypoint));
    return isOnRoute && distanceM <= directM + LENGTH_TOLERANCE_M;
  } catch (error) {
    if (error instanceof PlanningError) return false;
    throw error;
  }
}

function sortFromMiddle(indexes: readonly number[]): number[] {
  const middleIndex = indexes[indexes.length >> 1];
  return indexes.toSorted(
    (first, second) => Math.abs(first - middleIndex) - Math.abs(second - middleIndex),
  );
}

/** The keys of the points at which a route turns round. */
function findReversalKeys({ points }: PlannedRoute): Set<string> {
  const keys = points.map(getPointKey);
  return new Set(keys.filter((_, index) => index > 0 && keys[index - 1] === keys[index + 1]));
}

/**
 * Plans `loop` in the opposite direction, so that one-ways, instructions and hazards apply to that
 * direction. Each stretch that the router omits gets a waypoint in its middle, until it omits none
 * that is open. If the result rides no segment in reverse, `loop` keeps its original direction.
 */
export function reverseLoop(graph: Graph, loop: PlannedRoute): PlannedRoute {
  const target = loop.points.toReversed();
  const waypointIndexes = new Set<number>();
  const triedIndexes = new Set<number>();

  function planThroughWaypoints(): PlannedRoute {
    const waypoints = target.filter((_, index) => waypointIndexes.has(index));
    return planRoute(graph, { start: target[0], waypoints, end: target[0] });
  }

  function findNewWaypoint(run: number[]): number[] {
    for (const index of sortFromMiddle(run)) {
      if (triedIndexes.has(index)) continue;
      triedIndexes.add(index);
      if (isUsableWaypoint(graph, target, index)) return [index];
    }
    return [];
  }

  /** Returns false once `route` needs no change. Each point is added at most once. */
  function updateWaypoints(route: PlannedRoute): boolean {
    const addedIndexes = findMissedRuns(target, route).flatMap(findNewWaypoint);
    for (const index of addedIndexes) waypointIndexes.add(index);
    if (addedIndexes.length > 0) return true;
    // A waypoint between the last junction and a one-way is the tip of a dead-end spur.
    const reversalKeys = findReversalKeys(route);
    const spurIndexes = [...waypointIndexes].filter((index) =>
      reversalKeys.has(getPointKey(target[index])),
    );
    for (const index of spurIndexes) waypointIndexes.delete(index);
    return spurIndexes.length > 0;
  }

  let route = planThroughWaypoints();
  while (updateWaypoints(route)) route = planThroughWaypoints();
  const missedIndexes = findMissedRuns(target, route).flat();
  if (missedIndexes.length === target.length - 1) return { ...loop, unreversedM: loop.distanceM };

  const unreversedM = missedIndexes.reduce(
    (sumM, index) => sumM + getDistanceM(target[index], target[index + 1]),
    0,
  );
  return { ...route, waypoints: [], unreversedM: Math.round(unreversedM) };
}

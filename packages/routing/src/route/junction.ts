import { getTurnAngleDeg } from '@hoofway/core';
import { getJunctionArcs, getWayClass, type Graph } from '../graph/graph';
import { CATEGORIES, isRoad } from '../rules/categories';

type Side = 'left' | 'right';

export type Maneuver =
  | { action: 'turn' | 'turnSharply' | 'bear' | 'keep'; type: Side }
  | { action: 'continue'; type: 'straight' };

const MIN_BEAR_ANGLE_DEG = 20;
const MIN_TURN_ANGLE_DEG = 45;
const MIN_SHARP_ANGLE_DEG = 135;
/** A branch that is not this much farther from straight ahead than the route makes a fork. */
const FORK_MARGIN_DEG = 30;
/** Up to this angle, a way that continues past a merging branch only bends. */
const MAX_CONTINUATION_ANGLE_DEG = 75;

/** The change of direction from arriving on `inArc` to leaving on `outArc`; positive is right. */
export function getArcAngleDeg({ arcBearingsDeg }: Graph, inArc: number, outArc: number): number {
  return getTurnAngleDeg((arcBearingsDeg[inArc ^ 1] + 180) % 360, arcBearingsDeg[outArc]);
}

/** The maneuver for a change of direction by `angleDeg`, regardless of other branches. */
export function getManeuverForAngle(angleDeg: number): Maneuver {
  const magnitudeDeg = Math.abs(angleDeg);
  const type = angleDeg < 0 ? 'left' : 'right';
  if (magnitudeDeg >= MIN_SHARP_ANGLE_DEG) return { action: 'turnSharply', type };
  if (magnitudeDeg >= MIN_TURN_ANGLE_DEG) return { action: 'turn', type };
  if (magnitudeDeg >= MIN_BEAR_ANGLE_DEG) return { action: 'bear', type };
  return { action: 'continue', type: 'straight' };
}

/** True if `arc` runs against a one-way that is open in the other direction. */
export function isWrongWay({ arcCosts }: Graph, arc: number): boolean {
  return arcCosts[arc] === Infinity && arcCosts[arc ^ 1] < Infinity;
}

function getRank(graph: Graph, arc: number): number {
  return CATEGORIES[getWayClass(graph, arc >> 1).category].rank;
}

/** How much `outArc` looks like the continuation of `inArc`: 2 by name, 1 by rank, otherwise 0. */
function getContinuity(graph: Graph, inArc: number, outArc: number): number {
  const nameIndex = graph.edgeNameIndexes[inArc >> 1];
  if (graph.names[nameIndex] !== '' && nameIndex === graph.edgeNameIndexes[outArc >> 1]) return 2;
  return getRank(graph, outArc) >= getRank(graph, inArc) ? 1 : 0;
}

/** True if `branch` is the other half of the road where an island divides it. */
function isOncomingCarriageway(graph: Graph, inArc: number, branch: number): boolean {
  const way = getWayClass(graph, branch >> 1);
  return (
    isWrongWay(graph, branch) &&
    isRoad(way.category) &&
    way.category === getWayClass(graph, inArc >> 1).category &&
    graph.edgeNameIndexes[branch >> 1] === graph.edgeNameIndexes[inArc >> 1]
  );
}

/**
 * The maneuver from `inArc` onto `outArc`, or null if a rider would take `outArc` without being
 * told. Forbidden ways count as branches, since a rider sees them.
 */
export function findManeuver(graph: Graph, inArc: number, outArc: number): Maneuver | null {
  const branches = getJunctionArcs(graph, graph.arcTails[outArc]).filter(
    (branch) => branch !== outArc && branch !== (inArc ^ 1),
  );
  if (branches.length === 0) return null;
  const angleDeg = getArcAngleDeg(graph, inArc, outArc);
  const magnitudeDeg = Math.abs(angleDeg);
  const continuity = getContinuity(graph, inArc, outArc);

  if (continuity > 0 && magnitudeDeg <= MAX_CONTINUATION_ANGLE_DEG) {
    const isNoChoice = (branch: number) =>
      Math.abs(getArcAngleDeg(graph, inArc, branch)) >= MIN_SHARP_ANGLE_DEG ||
      (magnitudeDeg < MIN_TURN_ANGLE_DEG && isOncomingCarriageway(graph, inArc, branch));
    if (branches.every(isNoChoice)) return null;
  }
  if (magnitudeDeg >= MIN_TURN_ANGLE_DEG) return getManeuverForAngle(angleDeg);

  let hasLeftFork = false;
  let hasRightFork = false;
  let isLeavingWay = false;
  for (const branch of branches) {
    const branchAngleDeg = getArcAngleDeg(graph, inArc, branch);
    const branchMagnitudeDeg = Math.abs(branchAngleDeg);
    const branchContinuity = getContinuity(graph, inArc, branch);
    // A lesser branch misleads only if it is straighter than the route.
    const isLesser = continuity > 0 && getRank(graph, branch) < getRank(graph, outArc);
    if (branchMagnitudeDeg < magnitudeDeg + (isLesser ? 0 : FORK_MARGIN_DEG)) {
      if (branchAngleDeg < angleDeg) hasLeftFork = true;
      else hasRightFork = true;
    }
    if (branchContinuity > continuity && branchMagnitudeDeg < MIN_SHARP_ANGLE_DEG) {
      isLeavingWay = true;
    }
  }

  if (hasLeftFork !== hasRightFork) return { action: 'keep', type: hasLeftFork ? 'right' : 'left' };
  return hasLeftFork || isLeavingWay ? getManeuverForAngle(angleDeg) : null;
}

import type { Instruction } from '@hoofway/core';
import { getJunctionArcs, getWayClass, getWayName, type Graph } from '../graph/graph';
import { CATEGORIES } from '../rules/categories';
import {
  findManeuver,
  getArcAngleDeg,
  getManeuverForAngle,
  isWrongWay,
  type Maneuver,
} from './junction';
import type { RouteGeometry, RouteStep } from './routeGeometry';

/** Junctions within this distance of the first share one instruction. */
const JUNCTION_SPAN_M = 12;
const EXIT_ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh'];

function describeWay(graph: Graph, { arc, way }: RouteStep): string {
  const isPavedTrack = way.category === 'track' && !way.isUnpaved;
  const noun = isPavedTrack ? 'paved track' : CATEGORIES[way.category].noun;
  return getWayName(graph, arc >> 1) || `the ${noun}`;
}

function describeManeuver({ action, type }: Maneuver): string {
  switch (action) {
    case 'turn':
      return `Turn ${type}`;
    case 'turnSharply':
      return `Turn sharp ${type}`;
    case 'bear':
      return `Bear ${type}`;
    case 'keep':
      return `Keep ${type}`;
    case 'continue':
      return 'Go straight ahead';
  }
}

function describeDestination(graph: Graph, from: RouteStep, to: RouteStep): string {
  const name = getWayName(graph, to.arc >> 1);
  const isSameWay = name !== '' && name === getWayName(graph, from.arc >> 1);
  return `${isSameWay ? 'to stay on' : 'onto'} ${describeWay(graph, to)}`;
}

/** An instruction, and the index of the step on which the rider leaves its junction. */
interface Guidance {
  instruction: Instruction;
  exitIndex: number;
}

function isReversal(steps: readonly RouteStep[], index: number): boolean {
  return steps[index].arc === (steps[index - 1].arc ^ 1);
}

/** A rider counts the ways that leave a roundabout, but not its entries, footways or paths. */
function isRoundaboutExit(graph: Graph, arc: number): boolean {
  const { category, isRoundabout } = getWayClass(graph, arc >> 1);
  const isProminent = CATEGORIES[category].rank > CATEGORIES.path.rank;
  return isProminent && !isRoundabout && !isWrongWay(graph, arc);
}

/** Returns null unless the route enters a roundabout at `entryIndex` and leaves it again. */
function guideThroughRoundabout(
  graph: Graph,
  steps: readonly RouteStep[],
  entryIndex: number,
): Guidance | null {
  const approach = steps[entryIndex - 1];
  if (approach.way.isRoundabout || !steps[entryIndex].way.isRoundabout) return null;
  const exitIndex = steps.findIndex((step, index) => index > entryIndex && !step.way.isRoundabout);
  if (exitIndex === -1) return null;

  const passedExitCount = steps.slice(entryIndex + 1, exitIndex).filter(({ arc }) => {
    const branches = getJunctionArcs(graph, graph.arcTails[arc]);
    return branches.some((branch) => isRoundaboutExit(graph, branch));
  }).length;
  const ordinal = EXIT_ORDINALS[passedExitCount] ?? `${passedExitCount + 1}th`;
  const exit = steps[exitIndex];
  const { type } = getManeuverForAngle(getArcAngleDeg(graph, approach.arc, exit.arc));
  const text = `Take the ${ordinal} exit at the roundabout onto ${describeWay(graph, exit)}`;
  return { instruction: { atIndex: steps[entryIndex].atIndex, type, text }, exitIndex };
}

function findStepManeuver(graph: Graph, steps: readonly RouteStep[], index: number) {
  const { arc, startsAtVertex } = steps[index];
  return startsAtVertex ? findManeuver(graph, steps[index - 1].arc, arc) : null;
}

function guideThroughJunction(
  graph: Graph,
  steps: readonly RouteStep[],
  entryIndex: number,
): Guidance | null {
  const entry = steps[entryIndex];
  const approach = steps[entryIndex - 1];
  if (isReversal(steps, entryIndex)) {
    const text = `Turn around and ride back along ${describeWay(graph, entry)}`;
    return { instruction: { atIndex: entry.atIndex, type: 'uturn', text }, exitIndex: entryIndex };
  }
  let maneuver = findStepManeuver(graph, steps, entryIndex);
  if (!maneuver) return null;

  let exitIndex = entryIndex;
  for (let index = entryIndex + 1; index < steps.length; index++) {
    const isWithinSpan = steps[index].startM - entry.startM < JUNCTION_SPAN_M;
    if (!isWithinSpan || isReversal(steps, index) || steps[index].way.isRoundabout) break;
    exitIndex = index;
    if (findStepManeuver(graph, steps, index)) {
      maneuver = getManeuverForAngle(getArcAngleDeg(graph, approach.arc, steps[index].arc));
    }
  }
  const destination = describeDestination(graph, approach, steps[exitIndex]);
  const text = `${describeManeuver(maneuver)} ${destination}`;
  return { instruction: { atIndex: entry.atIndex, type: maneuver.type, text }, exitIndex };
}

/** One instruction wherever a rider could take a wrong way, and a final `arrive`. */
export function buildInstructions(graph: Graph, { points, steps }: RouteGeometry): Instruction[] {
  const instructions: Instruction[] = [];
  for (let index = 1; index < steps.length; index++) {
    const guidance =
      guideThroughRoundabout(graph, steps, index) ?? guideThroughJunction(graph, steps, index);
    if (!guidance) continue;
    instructions.push(guidance.instruction);
    index = guidance.exitIndex;
  }
  const atIndex = points.length - 1;
  return [...instructions, { atIndex, type: 'arrive', text: 'Arrive at your destination' }];
}

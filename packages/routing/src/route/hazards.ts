import type { Hazard, HazardType } from '@hoofway/core';
import { getNodeClass, getWayClass, getWayName, type Graph } from '../graph/graph';
import type { Access } from '../rules/access';
import { CATEGORIES } from '../rules/categories';
import type { WayClass } from '../rules/classifyWay';
import type { RouteStep } from './routeGeometry';

/** Point hazards of one type this close together, such as two rails, are reported once. */
const MERGE_DISTANCE_M = 30;

const ACCESS_HAZARDS: Partial<Record<Access, HazardType>> = {
  dismount: 'dismount',
  restricted: 'restrictedAccess',
  unconfirmed: 'unconfirmedAccess',
};

function isMainRoad(way: WayClass): boolean {
  return CATEGORIES[way.category].wayType === 'mainRoad';
}

/** An arc of a main road that leaves `vertex`, or undefined. */
function findMainRoadArc(graph: Graph, vertex: number): number | undefined {
  const endOffset = graph.junctionOffsets[vertex + 1];
  for (let offset = graph.junctionOffsets[vertex]; offset < endOffset; offset++) {
    const arc = graph.junctionArcs[offset];
    if (isMainRoad(getWayClass(graph, arc >> 1))) return arc;
  }
  return undefined;
}

/** Hazards that last for a stretch of way. Consecutive steps of one type form one hazard. */
function findStretchHazards(graph: Graph, steps: readonly RouteStep[]): Hazard[] {
  const stretches: (Required<Hazard> & { lastStepIndex: number })[] = [];

  function addStep(stepIndex: number, type: HazardType, detail = ''): void {
    const { atIndex, lengthM } = steps[stepIndex];
    const openStretch = stretches.find(
      (stretch) =>
        stretch.lastStepIndex === stepIndex - 1 &&
        stretch.type === type &&
        (type === 'mainRoad' || stretch.detail === detail),
    );
    if (!openStretch) {
      stretches.push({ type, atIndex, lengthM, detail, lastStepIndex: stepIndex });
      return;
    }
    openStretch.lastStepIndex = stepIndex;
    openStretch.lengthM += lengthM;
    openStretch.detail ||= detail;
  }

  steps.forEach(({ arc, way }, stepIndex) => {
    const accessHazard = ACCESS_HAZARDS[way.access];
    if (accessHazard) addStep(stepIndex, accessHazard);
    if (way.condition !== null) addStep(stepIndex, 'conditionalAccess', way.condition);
    if (isMainRoad(way)) addStep(stepIndex, 'mainRoad', getWayName(graph, arc >> 1));
  });
  return stretches.map(({ type, atIndex, lengthM, detail }) => ({
    type,
    atIndex,
    lengthM: Math.round(lengthM),
    ...(detail ? { detail } : {}),
  }));
}

function findPointHazards(graph: Graph, steps: readonly RouteStep[]): Hazard[] {
  const hazards: Hazard[] = [];
  const lastPositionsM = new Map<HazardType, number>();

  function addHazard({ atIndex, startM }: RouteStep, type: HazardType, detail = ''): void {
    const gapM = startM - (lastPositionsM.get(type) ?? -Infinity);
    lastPositionsM.set(type, startM);
    // Every gate has to be opened, so gates are never merged.
    if (gapM < MERGE_DISTANCE_M && type !== 'gate') return;
    hazards.push({ type, atIndex, ...(detail ? { detail } : {}) });
  }

  steps.forEach((step, stepIndex) => {
    const previous: RouteStep | undefined = steps[stepIndex - 1];
    if (step.way.isFord && !previous?.way.isFord) addHazard(step, 'ford');
    if (!previous || !step.startsAtVertex) return;
    const vertex = graph.arcTails[step.arc];
    getNodeClass(graph, vertex)?.hazards.forEach((type) => addHazard(step, type));
    const roadArc = findMainRoadArc(graph, vertex);
    if (roadArc !== undefined && !isMainRoad(previous.way) && !isMainRoad(step.way)) {
      addHazard(step, 'mainRoadCrossing', getWayName(graph, roadArc >> 1));
    }
  });
  return hazards;
}

/** The hazards along `steps`, in riding order. */
export function findHazards(graph: Graph, steps: readonly RouteStep[]): Hazard[] {
  return [...findPointHazards(graph, steps), ...findStretchHazards(graph, steps)].sort(
    (first, second) => first.atIndex - second.atIndex,
  );
}

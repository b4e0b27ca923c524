import type { LatLon } from '@hoofway/core';
import { getPoint, getWayClass, type Graph } from '../graph/graph';
import type { WayClass } from '../rules/classifyWay';
import { getArcFraction, getRiddenFraction, type Path } from '../search/edgePosition';

/** The ridden part of one arc. */
export interface RouteStep {
  arc: number;
  way: WayClass;
  /** Index into the route's points at which the step begins. */
  atIndex: number;
  /** Distance from the route's start to the step's. */
  startM: number;
  lengthM: number;
  /** False for a step that begins inside an edge, at the start or at a waypoint. */
  startsAtVertex: boolean;
}

export interface RouteGeometry {
  points: LatLon[];
  steps: RouteStep[];
}

/** Appends the points of `path.arcs[index]` that follow the step's first point. */
function appendStepPoints(graph: Graph, path: Path, index: number, points: LatLon[]): void {
  const arc = path.arcs[index];
  const isBackward = (arc & 1) === 1;
  const isLastArc = index === path.arcs.length - 1;
  const firstOffset = graph.edgePointOffsets[arc >> 1];
  const segmentCount = graph.edgePointOffsets[(arc >> 1) + 1] - firstOffset - 1;
  // Converts a point index between the way's direction and the arc's, in either sense.
  const orientIndex = (pointIndex: number) => (isBackward ? segmentCount - pointIndex : pointIndex);

  const startIndex = index === 0 ? orientIndex(path.from.pointIndex) : 0;
  const endIndex = isLastArc ? orientIndex(path.to.pointIndex) : segmentCount;
  for (let pointIndex = Math.floor(startIndex) + 1; pointIndex <= endIndex; pointIndex++) {
    points.push(getPoint(graph, firstOffset + orientIndex(pointIndex)));
  }
  if (!Number.isInteger(endIndex)) points.push(path.to.point);
}

/** Joins `paths`, each of which begins where the previous one ends. */
export function buildRouteGeometry(graph: Graph, paths: readonly Path[]): RouteGeometry {
  const points = [paths[0].from.point];
  const steps: RouteStep[] = [];
  let startM = 0;
  for (const path of paths) {
    path.arcs.forEach((arc, index) => {
      const fraction = getRiddenFraction(path, index);
      if (fraction === 0) return;
      const lengthM = fraction * graph.edgeLengthsM[arc >> 1];
      steps.push({
        arc,
        way: getWayClass(graph, arc >> 1),
        atIndex: points.length - 1,
        startM,
        lengthM,
        startsAtVertex: index > 0 || getArcFraction(path.from, arc) === 0,
      });
      appendStepPoints(graph, path, index, points);
      startM += lengthM;
    });
  }
  return { points, steps };
}

import {
  getCumulativeDistancesM,
  interpolatePoint,
  projectOntoPath,
  type LatLon,
  type PathProjection,
} from '@hoofway/core';
import { getEdgePoints, type Graph } from '../graph/graph';

/** A projection this close to a mapped point moves onto it, which avoids a near-zero segment. */
const POINT_TOLERANCE_M = 1;

export interface EdgePosition {
  edge: number;
  point: LatLon;
  /** Index into the edge's points; fractional between two of them. */
  pointIndex: number;
  /** Share of the edge's length that lies before the position, in the way's direction. */
  lengthFraction: number;
}

/** A route between two positions. Its first and last arc may be ridden in part. */
export interface Path {
  from: EdgePosition;
  to: EdgePosition;
  arcs: number[];
}

export interface EdgeProjection extends PathProjection {
  edge: number;
}

export function projectOntoEdge(graph: Graph, edge: number, point: LatLon): EdgeProjection {
  return { edge, ...projectOntoPath(point, getEdgePoints(graph, edge)) };
}

export function getEdgePosition(graph: Graph, projection: EdgeProjection): EdgePosition {
  const { edge, segmentIndex, segmentFraction } = projection;
  const points = getEdgePoints(graph, edge);
  const distancesM = getCumulativeDistancesM(points);
  const lengthM = distancesM[points.length - 1];
  const segmentM = distancesM[segmentIndex + 1] - distancesM[segmentIndex];

  if (Math.min(segmentFraction, 1 - segmentFraction) * segmentM < POINT_TOLERANCE_M) {
    const pointIndex = segmentIndex + Math.round(segmentFraction);
    const lengthFraction = lengthM === 0 ? 0 : distancesM[pointIndex] / lengthM;
    return { edge, point: points[pointIndex], pointIndex, lengthFraction };
  }
  return {
    edge,
    point: interpolatePoint(points[segmentIndex], points[segmentIndex + 1], segmentFraction),
    pointIndex: segmentIndex + segmentFraction,
    lengthFraction: (distancesM[segmentIndex] + segmentFraction * segmentM) / lengthM,
  };
}

export function getArcsAt({ edge }: EdgePosition): [number, number] {
  return [2 * edge, 2 * edge + 1];
}

/** Share of `arc` that lies before `position`, in the arc's direction. */
export function getArcFraction(position: EdgePosition, arc: number): number {
  return arc & 1 ? 1 - position.lengthFraction : position.lengthFraction;
}

/** Cost of riding the share `fraction` of `arc`. A share of 0 is free even on a closed arc. */
export function getPartialCost(arcCosts: Float32Array, arc: number, fraction: number): number {
  return fraction === 0 ? 0 : arcCosts[arc] * fraction;
}

/** The share of `path.arcs[index]` that `path` rides. */
export function getRiddenFraction({ from, to, arcs }: Path, index: number): number {
  const startFraction = index === 0 ? getArcFraction(from, arcs[index]) : 0;
  const endFraction = index === arcs.length - 1 ? getArcFraction(to, arcs[index]) : 1;
  return endFraction - startFraction;
}

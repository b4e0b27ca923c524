/**
 * A vertex is a junction, a way's end or a classified node. An edge is the part of a way between
 * two vertices. Edge `e` has the arcs `2e` (in the way's direction) and `2e + 1` (against it), so
 * `arc >> 1` is an arc's edge and `arc ^ 1` its reverse.
 */
import type { Bounds, LatLon } from '@hoofway/core';
import type Flatbush from 'flatbush';
import type { NodeClass } from '../rules/classifyNode';
import type { WayClass } from '../rules/classifyWay';

export const COORDINATE_UNITS_PER_DEGREE = 1e7;
/** Value of `vertexZones` for a vertex that can be reached and left without private ways. */
export const PUBLIC_ZONE = 0;

export interface GraphMetadata {
  bounds: Bounds;
  wayClasses: WayClass[];
  nodeClasses: (NodeClass | null)[];
  names: string[];
}

/** The classified ways, including forbidden ones, which still matter to instructions. */
export interface Topology extends GraphMetadata {
  vertexClassIndexes: Uint32Array;
  /** The vertex that each arc leaves. */
  arcTails: Uint32Array;
  edgeClassIndexes: Uint32Array;
  edgeNameIndexes: Uint32Array;
  /** Edge `e` has the points from `edgePointOffsets[e]` to before `edgePointOffsets[e + 1]`. */
  edgePointOffsets: Uint32Array;
  /** Latitude and longitude per point, in COORDINATE_UNITS_PER_DEGREE. */
  pointCoordinates: Int32Array;
}

/** A topology and the tables that `assembleGraph` derives from it. */
export interface SearchGraph extends Topology {
  edgeLengthsM: Float32Array;
  /** The direction in which each arc leaves its tail. */
  arcBearingsDeg: Uint16Array;
  /** Infinity for a closed arc. */
  arcCosts: Float32Array;
  /** All arcs by tail, in compressed sparse rows. */
  junctionOffsets: Uint32Array;
  junctionArcs: Uint32Array;
  /** The arcs of edges that a search may traverse, by tail, in compressed sparse rows. */
  searchOffsets: Uint32Array;
  searchArcs: Uint32Array;
  /** Strongly connected component per vertex, numbered by descending length. */
  vertexComponents: Uint32Array;
  /** PUBLIC_ZONE, or an id shared by the vertices of one area behind private ways. */
  vertexZones: Uint32Array;
  /** Metres east and north of the bounds' centre, per vertex. */
  vertexPositionsM: Float32Array;
}

/** Everything that a graph file stores. */
export interface GraphData extends SearchGraph {
  /** Per vertex, its cost from each landmark; see search/landmarks.ts. */
  landmarkCosts: Float32Array;
  /** The edge of each item in the spatial index. */
  indexedEdges: Uint32Array;
  spatialIndexBytes: Uint8Array;
}

export interface Graph extends GraphData {
  /** Null if no edge is usable. */
  spatialIndex: Flatbush | null;
}

export function getVertexCount(topology: Topology): number {
  return topology.vertexClassIndexes.length;
}

export function getEdgeCount(topology: Topology): number {
  return topology.edgeClassIndexes.length;
}

export function getWayClass(topology: Topology, edge: number): WayClass {
  return topology.wayClasses[topology.edgeClassIndexes[edge]];
}

/** The way's name or road number; empty if it has neither. */
export function getWayName(topology: Topology, edge: number): string {
  return topology.names[topology.edgeNameIndexes[edge]];
}

export function getNodeClass(topology: Topology, vertex: number): NodeClass | null {
  return topology.nodeClasses[topology.vertexClassIndexes[vertex]];
}

export function getPoint({ pointCoordinates }: Topology, pointIndex: number): LatLon {
  return {
    lat: pointCoordinates[2 * pointIndex] / COORDINATE_UNITS_PER_DEGREE,
    lon: pointCoordinates[2 * pointIndex + 1] / COORDINATE_UNITS_PER_DEGREE,
  };
}

export function getEdgePoints(topology: Topology, edge: number): LatLon[] {
  const points: LatLon[] = [];
  const endOffset = topology.edgePointOffsets[edge + 1];
  for (let offset = topology.edgePointOffsets[edge]; offset < endOffset; offset++) {
    points.push(getPoint(topology, offset));
  }
  return points;
}

/** Every arc that leaves `vertex`, open or not. */
export function getJunctionArcs(graph: GraphData, vertex: number): number[] {
  const arcs: number[] = [];
  const endOffset = graph.junctionOffsets[vertex + 1];
  for (let offset = graph.junctionOffsets[vertex]; offset < endOffset; offset++) {
    arcs.push(graph.junctionArcs[offset]);
  }
  return arcs;
}

/** True if the edge is tagged private or ends at a private barrier. */
export function isPrivateEdge(topology: Topology, edge: number): boolean {
  return (
    getWayClass(topology, edge).access === 'private' ||
    getNodeClass(topology, topology.arcTails[2 * edge])?.access === 'private' ||
    getNodeClass(topology, topology.arcTails[2 * edge + 1])?.access === 'private'
  );
}

export function getEdgeZone({ vertexZones, arcTails }: SearchGraph, edge: number): number {
  return Math.max(vertexZones[arcTails[2 * edge]], vertexZones[arcTails[2 * edge + 1]]);
}

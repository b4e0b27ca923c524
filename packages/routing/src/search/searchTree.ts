import { getEdgeZone, getVertexCount, PUBLIC_ZONE, type SearchGraph } from '../graph/graph';
import type { EdgePosition } from './edgePosition';

export const NO_ZONE = -1;

/** The result of a search, per vertex. Reusable: a search resets it. */
export interface SearchTree {
  /** Infinity for a vertex that was not reached. */
  costs: Float64Array;
  /** The arc that reached the vertex, or its bitwise complement if that arc holds the root. */
  parentArcs: Int32Array;
  isSettled: Uint8Array;
}

export function createSearchTree(graph: SearchGraph): SearchTree {
  const vertexCount = getVertexCount(graph);
  return {
    costs: new Float64Array(vertexCount),
    parentArcs: new Int32Array(vertexCount),
    isSettled: new Uint8Array(vertexCount),
  };
}

export function resetSearchTree({ costs, isSettled }: SearchTree): void {
  costs.fill(Infinity);
  isSettled.fill(0);
}

/** The arcs from the tree's root to `vertex`. */
export function traceArcs(
  graph: SearchGraph,
  { parentArcs }: SearchTree,
  vertex: number,
): number[] {
  const arcs: number[] = [];
  let arc = parentArcs[vertex];
  for (; arc >= 0; arc = parentArcs[graph.arcTails[arc]]) arcs.push(arc);
  arcs.push(~arc);
  return arcs.reverse();
}

/** The private zone that holds `position`, or a value that matches no zone. */
export function getPrivateZone(graph: SearchGraph, position: EdgePosition): number {
  const zone = getEdgeZone(graph, position.edge);
  return zone === PUBLIC_ZONE ? NO_ZONE : zone;
}

import FlatQueue from 'flatqueue';
import { getVertexCount, type SearchGraph } from '../graph/graph';
import { getArcFraction, getArcsAt, getPartialCost, type EdgePosition } from './edgePosition';
import { createSearchTree, resetSearchTree, type SearchTree } from './searchTree';

export interface MeasuredTree extends SearchTree {
  lengthsM: Float32Array;
  /** The vertices that the last search reached, cheapest first. */
  vertices: number[];
}

/** The first arc of a branch, with the cost and length from the root to the arc's head. */
export interface TreeSeed {
  arc: number;
  cost: number;
  lengthM: number;
}

export interface TreeOptions {
  seeds: readonly TreeSeed[];
  arcCosts: Float32Array;
  /** An inbound tree holds the paths to its root: its arcs are ridden in reverse. */
  isInbound: boolean;
  maxLengthM: number;
  /** The only private zone that a path may leave. A path never enters one. */
  startZone: number;
}

export function createMeasuredTree(graph: SearchGraph): MeasuredTree {
  const lengthsM = new Float32Array(getVertexCount(graph));
  return { ...createSearchTree(graph), lengthsM, vertices: [] };
}

/** The seeds of a tree whose root is `position`. */
export function getSeedsAt(
  graph: SearchGraph,
  position: EdgePosition,
  isInbound: boolean,
): TreeSeed[] {
  return getArcsAt(position).map((arc) => {
    const fraction = 1 - getArcFraction(position, arc);
    return {
      arc,
      cost: getPartialCost(graph.arcCosts, isInbound ? arc ^ 1 : arc, fraction),
      lengthM: fraction * graph.edgeLengthsM[arc >> 1],
    };
  });
}

/** Fills `tree` by Dijkstra's algorithm, extending no path that is longer than `maxLengthM`. */
export function growTree(graph: SearchGraph, tree: MeasuredTree, options: TreeOptions): void {
  const { arcTails, edgeLengthsM, searchOffsets, searchArcs, vertexZones } = graph;
  const { costs, parentArcs, lengthsM, isSettled } = tree;
  const { arcCosts, maxLengthM, startZone } = options;
  const reversalBit = options.isInbound ? 1 : 0;
  const queue = new FlatQueue<number>();
  resetSearchTree(tree);
  tree.vertices = [];

  function reachVertex(vertex: number, parentArc: number, cost: number, lengthM: number): void {
    costs[vertex] = cost;
    parentArcs[vertex] = parentArc;
    lengthsM[vertex] = lengthM;
    queue.push(vertex, cost);
  }

  for (const { arc, cost, lengthM } of options.seeds) {
    if (cost < costs[arcTails[arc ^ 1]]) reachVertex(arcTails[arc ^ 1], ~arc, cost, lengthM);
  }
  for (let vertex = queue.pop(); vertex !== undefined; vertex = queue.pop()) {
    if (isSettled[vertex]) continue;
    isSettled[vertex] = 1;
    tree.vertices.push(vertex);
    if (lengthsM[vertex] > maxLengthM) continue;
    const zone = vertexZones[vertex];
    for (let offset = searchOffsets[vertex]; offset < searchOffsets[vertex + 1]; offset++) {
      const arc = searchArcs[offset];
      const head = arcTails[arc ^ 1];
      const cost = costs[vertex] + arcCosts[arc ^ reversalBit];
      if (cost < costs[head] && (vertexZones[head] === zone || zone === startZone)) {
        reachVertex(head, arc, cost, lengthsM[vertex] + edgeLengthsM[arc >> 1]);
      }
    }
  }
}

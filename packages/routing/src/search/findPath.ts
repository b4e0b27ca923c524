import FlatQueue from 'flatqueue';
import type { Graph } from '../graph/graph';
import {
  getArcFraction,
  getArcsAt,
  getPartialCost,
  type EdgePosition,
  type Path,
} from './edgePosition';
import { createCostEstimator } from './landmarks';
import {
  createSearchTree,
  getPrivateZone,
  resetSearchTree,
  traceArcs,
  type SearchTree,
} from './searchTree';

/** Searches are synchronous, so all searches on one graph share a tree. */
const treesByGraph = new WeakMap<Graph, SearchTree>();

function getEmptyTree(graph: Graph): SearchTree {
  const tree = treesByGraph.get(graph) ?? createSearchTree(graph);
  treesByGraph.set(graph, tree);
  resetSearchTree(tree);
  return tree;
}

/** The path that stays on the edge of both positions, with cost Infinity if there is none. */
function findDirectPath(graph: Graph, from: EdgePosition, to: EdgePosition) {
  const arc = 2 * from.edge + (to.lengthFraction < from.lengthFraction ? 1 : 0);
  const fraction = Math.abs(to.lengthFraction - from.lengthFraction);
  const cost = from.edge === to.edge ? getPartialCost(graph.arcCosts, arc, fraction) : Infinity;
  return { arcs: [arc], cost };
}

/** Finds the cheapest path with A*. Both positions must lie in one strong component. */
export function findPath(graph: Graph, from: EdgePosition, to: EdgePosition): Path {
  const { arcCosts, arcTails, searchOffsets, searchArcs, vertexZones } = graph;
  const tree = getEmptyTree(graph);
  const { costs, parentArcs, isSettled } = tree;
  const queue = new FlatQueue<number>();
  const estimateCost = createCostEstimator(graph, to.edge);
  const startZone = getPrivateZone(graph, from);
  const endZone = getPrivateZone(graph, to);

  for (const arc of getArcsAt(from)) {
    const head = arcTails[arc ^ 1];
    const cost = getPartialCost(arcCosts, arc, 1 - getArcFraction(from, arc));
    if (cost >= costs[head]) continue;
    costs[head] = cost;
    parentArcs[head] = ~arc;
    queue.push(head, cost + estimateCost(head));
  }

  let best = findDirectPath(graph, from, to);
  const lastArcs = getArcsAt(to);
  const [firstTarget, secondTarget] = lastArcs.map((arc) => arcTails[arc]);

  while ((queue.peekValue() ?? Infinity) < best.cost) {
    const vertex = queue.pop() as number;
    if (isSettled[vertex]) continue;
    isSettled[vertex] = 1;
    const vertexCost = costs[vertex];

    if (vertex === firstTarget || vertex === secondTarget) {
      for (const arc of lastArcs) {
        const cost = vertexCost + getPartialCost(arcCosts, arc, getArcFraction(to, arc));
        if (arcTails[arc] !== vertex || cost >= best.cost) continue;
        best = { arcs: [...traceArcs(graph, tree, vertex), arc], cost };
      }
    }

    const zone = vertexZones[vertex];
    const endOffset = searchOffsets[vertex + 1];
    for (let offset = searchOffsets[vertex]; offset < endOffset; offset++) {
      const arc = searchArcs[offset];
      const head = arcTails[arc ^ 1];
      const cost = vertexCost + arcCosts[arc];
      if (cost >= costs[head]) continue;
      const isDeadEnd = searchOffsets[head + 1] - searchOffsets[head] === 1;
      if (isDeadEnd && head !== firstTarget && head !== secondTarget) continue;
      // A path changes zone only to leave the start's private zone or to enter the end's.
      const headZone = vertexZones[head];
      if (headZone !== zone && zone !== startZone && headZone !== endZone) continue;
      costs[head] = cost;
      parentArcs[head] = arc;
      queue.push(head, cost + estimateCost(head));
    }
  }
  return { from, to, arcs: best.arcs };
}

/**
 * The A* heuristic. A horse's cost per metre ranges from 1 to over 100, so the straight-line
 * distance is a weak bound. By the triangle inequality, two vertices are at least as far apart as
 * their costs from any landmark differ, and that bound includes the roads and barriers between them.
 */
import { getVertexCount, type GraphData, type SearchGraph } from '../graph/graph';
import { createMeasuredTree, growTree, type TreeSeed } from './growTree';
import { NO_ZONE } from './searchTree';

const LANDMARK_COUNT = 8;

/** Per strong component, a seed at its outermost vertex in the direction `bearing` (radians). */
function findLandmarkSeeds(graph: SearchGraph, bearing: number): TreeSeed[] {
  const { searchOffsets, searchArcs, vertexComponents, vertexPositionsM } = graph;
  const [directionX, directionY] = [Math.sin(bearing), Math.cos(bearing)];
  const outermost = new Map<number, { arc: number; extentM: number }>();
  vertexComponents.forEach((component, vertex) => {
    if (searchOffsets[vertex] === searchOffsets[vertex + 1]) return;
    const extentM =
      vertexPositionsM[2 * vertex] * directionX + vertexPositionsM[2 * vertex + 1] * directionY;
    if (extentM <= (outermost.get(component)?.extentM ?? -Infinity)) return;
    outermost.set(component, { arc: searchArcs[searchOffsets[vertex]] ^ 1, extentM });
  });
  return [...outermost.values()].map(({ arc }) => ({ arc, cost: 0, lengthM: 0 }));
}

/** Costs ignore one-ways and zones, so they bound a path in any direction between any zones. */
export function computeLandmarkCosts(graph: SearchGraph): Float32Array {
  const vertexCount = getVertexCount(graph);
  const singleZoneGraph = { ...graph, vertexZones: new Uint32Array(vertexCount) };
  const arcCosts = graph.arcCosts.map((cost, arc) => Math.min(cost, graph.arcCosts[arc ^ 1]));
  const options = { arcCosts, isInbound: false, maxLengthM: Infinity, startZone: NO_ZONE };
  const tree = createMeasuredTree(graph);
  const landmarkCosts = new Float32Array(LANDMARK_COUNT * vertexCount);
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    const seeds = findLandmarkSeeds(graph, (2 * Math.PI * landmark) / LANDMARK_COUNT);
    growTree(singleZoneGraph, tree, { ...options, seeds });
    for (const vertex of tree.vertices) {
      landmarkCosts[LANDMARK_COUNT * vertex + landmark] = tree.costs[vertex];
    }
  }
  return landmarkCosts;
}

/** Returns a function that gives a lower bound of the cost from a vertex to `targetEdge`. */
export function createCostEstimator(graph: GraphData, targetEdge: number) {
  const { landmarkCosts, arcTails } = graph;
  const minCosts = new Float32Array(LANDMARK_COUNT);
  const maxCosts = new Float32Array(LANDMARK_COUNT);
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    const tailCost = landmarkCosts[LANDMARK_COUNT * arcTails[2 * targetEdge] + landmark];
    const headCost = landmarkCosts[LANDMARK_COUNT * arcTails[2 * targetEdge + 1] + landmark];
    minCosts[landmark] = Math.min(tailCost, headCost);
    maxCosts[landmark] = Math.max(tailCost, headCost);
  }
  return (vertex: number): number => {
    let bound = 0;
    for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
      const cost = landmarkCosts[LANDMARK_COUNT * vertex + landmark];
      if (minCosts[landmark] - cost > bound) bound = minCosts[landmark] - cost;
      else if (cost - maxCosts[landmark] > bound) bound = cost - maxCosts[landmark];
    }
    return bound;
  };
}

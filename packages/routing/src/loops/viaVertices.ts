import { RADIANS_PER_DEGREE } from '@hoofway/core';
import type { Graph } from '../graph/graph';
import type { MeasuredTree } from '../search/growTree';

const VIA_COUNT = 7;
/** The outbound leg takes this share of the loop's length. */
export const OUTBOUND_SHARE = { min: 0.15, max: 0.35 };
const LENGTH_ERROR_WEIGHT = 2;
const COST_WEIGHT = 0.25;

/** True if an edge other than the tree's own leads on from `vertex`, so it is on no dead end. */
function isOnCycle(graph: Graph, { parentArcs, isSettled }: MeasuredTree, vertex: number): boolean {
  const { searchOffsets, searchArcs, arcTails, arcCosts } = graph;
  for (let offset = searchOffsets[vertex]; offset < searchOffsets[vertex + 1]; offset++) {
    const arc = searchArcs[offset];
    const head = arcTails[arc ^ 1];
    const isTreeEdge = parentArcs[head] === arc || parentArcs[vertex] === (arc ^ 1);
    if (!isTreeEdge && isSettled[head] && arcCosts[arc] < Infinity) return true;
  }
  return false;
}

/**
 * Picks the ends of outbound legs from `tree`: one for each of VIA_COUNT evenly spaced bearings,
 * which `random` rotates, and preferably one that cheap ways lead to.
 */
export function selectViaVertices(
  graph: Graph,
  tree: MeasuredTree,
  targetM: number,
  random: () => number,
): number[] {
  const positionsM = graph.vertexPositionsM;
  const [root] = tree.vertices;
  const candidates = tree.vertices.filter((vertex) => isOnCycle(graph, tree, vertex));
  const firstBearingDeg = 360 * random();
  const vias = new Set<number>();

  for (let index = 0; index < VIA_COUNT; index++) {
    const bearing = (firstBearingDeg + (360 * index) / VIA_COUNT) * RADIANS_PER_DEGREE;
    const [directionX, directionY] = [Math.sin(bearing), Math.cos(bearing)];
    const legM =
      targetM * (OUTBOUND_SHARE.min + (OUTBOUND_SHARE.max - OUTBOUND_SHARE.min) * random());
    let best = { vertex: root, score: Infinity };
    for (const vertex of candidates) {
      if (vias.has(vertex)) continue;
      const eastM = positionsM[2 * vertex] - positionsM[2 * root];
      const northM = positionsM[2 * vertex + 1] - positionsM[2 * root + 1];
      const lengthM = tree.lengthsM[vertex];
      const progressM = eastM * directionX + northM * directionY;
      const score =
        (LENGTH_ERROR_WEIGHT * Math.abs(lengthM - legM) - progressM) / legM +
        (COST_WEIGHT * tree.costs[vertex]) / (lengthM + 1);
      if (score < best.score) best = { vertex, score };
    }
    vias.add(best.vertex);
  }
  return [...vias];
}

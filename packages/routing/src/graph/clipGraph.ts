import { getBounds, getBoundsIntersection, intersectsBounds, type Bounds } from '@hoofway/core';
import { assembleGraph } from './assembleGraph';
import {
  getEdgeCount,
  getEdgePoints,
  getNodeClass,
  getWayClass,
  getWayName,
  type Graph,
} from './graph';
import { serializeGraph } from './graphFormat';
import { createTopologyWriter } from './topologyWriter';

/**
 * Returns the input of `loadGraph` for the part of `graph` within `bounds`. An edge that reaches
 * into `bounds` is kept whole.
 */
export function clipGraph(graph: Graph, bounds: Bounds): Uint8Array {
  const { arcTails, edgePointOffsets, pointCoordinates } = graph;
  const writer = createTopologyWriter();
  const clippedVertices = new Map<number, number>();

  function getClippedVertex(vertex: number): number {
    const clipped = clippedVertices.get(vertex) ?? writer.addVertex(getNodeClass(graph, vertex));
    clippedVertices.set(vertex, clipped);
    return clipped;
  }

  for (let edge = 0; edge < getEdgeCount(graph); edge++) {
    if (!intersectsBounds(bounds, getBounds(getEdgePoints(graph, edge)))) continue;
    writer.addEdge(
      writer.addWay(getWayClass(graph, edge), getWayName(graph, edge)),
      getClippedVertex(arcTails[2 * edge]),
      getClippedVertex(arcTails[2 * edge + 1]),
      pointCoordinates.subarray(2 * edgePointOffsets[edge], 2 * edgePointOffsets[edge + 1]),
    );
  }

  const topology = writer.finish(getBoundsIntersection(bounds, graph.bounds));
  return serializeGraph(assembleGraph(topology));
}

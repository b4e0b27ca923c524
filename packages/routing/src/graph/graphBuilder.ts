import type { Bounds, LatLon } from '@hoofway/core';
import { isRoad } from '../rules/categories';
import { classifyNode, type NodeClass } from '../rules/classifyNode';
import { classifyWay } from '../rules/classifyWay';
import { splitValues, type Tags } from '../rules/tags';
import { assembleGraph } from './assembleGraph';
import { COORDINATE_UNITS_PER_DEGREE } from './graph';
import { serializeGraph } from './graphFormat';
import { createTopologyWriter, type WayReference } from './topologyWriter';

/** Node indexes are dense, not OSM ids: `build` allocates arrays up to the highest index. */
export interface GraphBuilder {
  addNode(nodeIndex: number, tags: Tags): void;
  /** `points[i]` is the position of `nodeIndexes[i]`. Add a way with missing nodes in parts. */
  addWay(tags: Tags, nodeIndexes: readonly number[], points: readonly LatLon[]): void;
  /** Returns the input of `loadGraph`, covering `bounds`. Call it once. */
  build(bounds: Bounds): Uint8Array;
}

interface BufferedWay extends WayReference {
  /** The way's range in the node buffer, both ends included. */
  firstOffset: number;
  lastOffset: number;
}

const NO_VERTEX = -1;

/** `country` (ISO 3166-1 alpha-2) selects the default access to untagged ways. */
export function createGraphBuilder(country: string): GraphBuilder {
  const writer = createTopologyWriter();
  const nodeClasses = new Map<number, NodeClass>();
  const ways: BufferedWay[] = [];
  const wayNodes: number[] = [];
  const wayCoordinates: number[] = [];

  function writeEdges(): void {
    const nodeCount = wayNodes.reduce((max, node) => Math.max(max, node), -1) + 1;
    const referenceCounts = new Uint8ClampedArray(nodeCount);
    for (const node of wayNodes) referenceCounts[node]++;
    const nodeVertices = new Int32Array(nodeCount).fill(NO_VERTEX);

    function getVertex(node: number): number {
      const nodeClass = nodeClasses.get(node) ?? null;
      // Each edge gets its own vertex at a blocking node, so it leads up to the node but not on.
      if (nodeVertices[node] === NO_VERTEX || nodeClass?.access === 'blocked') {
        nodeVertices[node] = writer.addVertex(nodeClass);
      }
      return nodeVertices[node];
    }

    for (const way of ways) {
      let tailOffset = way.firstOffset;
      for (let offset = tailOffset + 1; offset <= way.lastOffset; offset++) {
        const node = wayNodes[offset];
        if (offset < way.lastOffset && referenceCounts[node] === 1 && !nodeClasses.has(node)) {
          continue;
        }
        const coordinates = wayCoordinates.slice(2 * tailOffset, 2 * offset + 2);
        writer.addEdge(way, getVertex(wayNodes[tailOffset]), getVertex(node), coordinates);
        tailOffset = offset;
      }
    }
  }

  return {
    addNode(nodeIndex, tags) {
      const nodeClass = classifyNode(tags);
      if (nodeClass) nodeClasses.set(nodeIndex, nodeClass);
    },
    addWay(tags, nodeIndexes, points) {
      const wayClass = classifyWay(tags, country);
      if (!wayClass) return;
      const firstOffset = wayNodes.length;
      nodeIndexes.forEach((node, index) => {
        if (node === nodeIndexes[index - 1]) return;
        wayNodes.push(node);
        wayCoordinates.push(
          Math.round(points[index].lat * COORDINATE_UNITS_PER_DEGREE),
          Math.round(points[index].lon * COORDINATE_UNITS_PER_DEGREE),
        );
      });
      // The `ref` of a trail is a register number that no sign shows.
      const roadNumber = isRoad(wayClass.category) ? splitValues(tags.ref)[0] : undefined;
      const { classIndex, nameIndex } = writer.addWay(wayClass, tags.name ?? roadNumber ?? '');
      ways.push({ classIndex, nameIndex, firstOffset, lastOffset: wayNodes.length - 1 });
    },
    build(bounds) {
      writeEdges();
      return serializeGraph(assembleGraph(writer.finish(bounds)));
    },
  };
}

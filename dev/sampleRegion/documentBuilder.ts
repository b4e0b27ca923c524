import type { LatLon } from '@hoofway/core';
import type { OsmNode, Tags } from '@hoofway/regions';
import type { OsmDocument } from './encodeOsmPbf';

export interface DocumentBuilder extends Pick<OsmDocument, 'nodes' | 'ways'> {
  /** Adds `tags` to the node at `position`, and creates that node if there is none. */
  addNode(position: LatLon, tags?: Tags): OsmNode;
  /** Ways that pass through the same position share the node there. */
  addWay(positions: readonly LatLon[], tags: Tags): void;
}

export function createDocumentBuilder(): DocumentBuilder {
  const nodesByPosition = new Map<string, OsmNode>();
  const builder: DocumentBuilder = {
    nodes: [],
    ways: [],
    addNode({ lat, lon }, tags) {
      const key = `${Math.round(lat * 1e7)},${Math.round(lon * 1e7)}`;
      let node = nodesByPosition.get(key);
      if (!node) {
        node = { id: builder.nodes.length + 1, lat, lon, tags: null };
        nodesByPosition.set(key, node);
        builder.nodes.push(node);
      }
      if (tags) node.tags = { ...node.tags, ...tags };
      return node;
    },
    addWay(positions, tags) {
      const nodeIds = positions
        .map((position) => builder.addNode(position).id)
        .filter((id, index, ids) => id !== ids[index - 1]);
      builder.ways.push({ id: builder.ways.length + 1, tags, nodeIds });
    },
  };
  return builder;
}

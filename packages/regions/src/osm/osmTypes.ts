import type { Bounds, LatLon } from '@hoofway/core';

export type Tags = Record<string, string>;

export interface OsmHeader {
  /** The box that the extract was cut to. */
  bounds: Bounds | null;
  /** ISO 8601 time of the data. */
  timestamp: string | null;
}

export interface OsmNode extends LatLon {
  id: number;
  /** Null for an untagged node, which most are. */
  tags: Tags | null;
}

export interface OsmWay {
  id: number;
  tags: Tags;
  nodeIds: number[];
  /** Time of the last edit, or 0 in an extract without metadata. */
  editedAtMs: number;
}

export interface OsmRelation {
  id: number;
  tags: Tags;
  /** Members that are ways, in any role. */
  wayIds: number[];
}

export type OsmElement =
  | { type: 'node'; node: OsmNode }
  | { type: 'way'; way: OsmWay }
  | { type: 'relation'; relation: OsmRelation };

import type { LatLon } from '@hoofway/core';
import type { OsmNode, OsmWay } from '../osm/osmTypes';
import { IdIndex, NOT_FOUND } from './idIndex';
import { NumberList } from './numberList';

/** OpenStreetMap's own precision, which fits 32 bits. */
const UNITS_PER_DEGREE = 1e7;

/** Two or more consecutive nodes of a way that are all in the extract. */
export interface WayRun {
  nodeIndexes: number[];
  points: LatLon[];
}

/** Node positions and way node lists, by which ways and relations get their geometry. */
export class GeometryStore {
  private readonly nodeIds = new IdIndex();
  private readonly lats = new NumberList(Int32Array);
  private readonly lons = new NumberList(Int32Array);
  private readonly wayIds = new IdIndex();
  private readonly wayEndOffsets = new NumberList(Int32Array);
  /** The node indexes of all ways in sequence, with NOT_FOUND for a missing node. */
  private readonly wayNodeIndexes = new NumberList(Int32Array);

  get nodeCount(): number {
    return this.nodeIds.size;
  }

  get wayCount(): number {
    return this.wayIds.size;
  }

  /** Returns the node's index, or NOT_FOUND for a duplicate. */
  addNode({ id, lat, lon }: OsmNode): number {
    const nodeIndex = this.nodeIds.addId(id);
    if (nodeIndex !== NOT_FOUND) {
      this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
      this.lons.push(Math.round(lon * UNITS_PER_DEGREE));
    }
    return nodeIndex;
  }

  /** Returns false for a duplicate. */
  addWay({ id, nodeIds }: OsmWay): boolean {
    if (this.wayIds.addId(id) === NOT_FOUND) return false;
    for (const nodeId of nodeIds) this.wayNodeIndexes.push(this.nodeIds.getIndex(nodeId));
    this.wayEndOffsets.push(this.wayNodeIndexes.length);
    return true;
  }

  /** The way's geometry, split wherever a node is missing. Empty for a missing way. */
  getWayRuns(wayId: number): WayRun[] {
    const wayIndex = this.wayIds.getIndex(wayId);
    if (wayIndex === NOT_FOUND) return [];
    const startOffset = wayIndex === 0 ? 0 : this.wayEndOffsets.get(wayIndex - 1);
    const endOffset = this.wayEndOffsets.get(wayIndex);
    let run: WayRun = { nodeIndexes: [], points: [] };
    const runs = [run];
    for (let offset = startOffset; offset < endOffset; offset++) {
      const nodeIndex = this.wayNodeIndexes.get(offset);
      if (nodeIndex === NOT_FOUND) {
        run = { nodeIndexes: [], points: [] };
        runs.push(run);
      } else {
        run.nodeIndexes.push(nodeIndex);
        run.points.push({
          lat: this.lats.get(nodeIndex) / UNITS_PER_DEGREE,
          lon: this.lons.get(nodeIndex) / UNITS_PER_DEGREE,
        });
      }
    }
    return runs.filter(({ points }) => points.length > 1);
  }
}

import type { Bounds } from '@hoofway/core';
import type { NodeClass } from '../rules/classifyNode';
import type { WayClass } from '../rules/classifyWay';
import type { Topology } from './graph';

/** A way's class and name, as indexes into the writer's tables. */
export interface WayReference {
  classIndex: number;
  nameIndex: number;
}

export interface TopologyWriter {
  addWay(wayClass: WayClass, name: string): WayReference;
  /** Returns the new vertex. */
  addVertex(nodeClass: NodeClass | null): number;
  /** `coordinates` holds latitude and longitude per point, in COORDINATE_UNITS_PER_DEGREE. */
  addEdge(way: WayReference, tail: number, head: number, coordinates: Iterable<number>): void;
  finish(bounds: Bounds): Topology;
}

/** A table that stores structurally equal values once. */
function createInternTable<Value>() {
  const values: Value[] = [];
  const indexesByJson = new Map<string, number>();
  function intern(value: Value): number {
    const json = JSON.stringify(value);
    let index = indexesByJson.get(json);
    if (index === undefined) {
      index = values.push(value) - 1;
      indexesByJson.set(json, index);
    }
    return index;
  }
  return { values, intern };
}

export function createTopologyWriter(): TopologyWriter {
  const wayClasses = createInternTable<WayClass>();
  const nodeClasses = createInternTable<NodeClass | null>();
  const names = createInternTable<string>();
  const vertexClassIndexes: number[] = [];
  const arcTails: number[] = [];
  const edgeClassIndexes: number[] = [];
  const edgeNameIndexes: number[] = [];
  const edgePointOffsets = [0];
  const pointCoordinates: number[] = [];

  return {
    addWay: (wayClass, name) => ({
      classIndex: wayClasses.intern(wayClass),
      nameIndex: names.intern(name),
    }),
    addVertex: (nodeClass) => vertexClassIndexes.push(nodeClasses.intern(nodeClass)) - 1,
    addEdge(way, tail, head, coordinates) {
      arcTails.push(tail, head);
      edgeClassIndexes.push(way.classIndex);
      edgeNameIndexes.push(way.nameIndex);
      for (const coordinate of coordinates) pointCoordinates.push(coordinate);
      edgePointOffsets.push(pointCoordinates.length / 2);
    },
    finish: (bounds) => ({
      bounds,
      wayClasses: wayClasses.values,
      nodeClasses: nodeClasses.values,
      names: names.values,
      vertexClassIndexes: new Uint32Array(vertexClassIndexes),
      arcTails: new Uint32Array(arcTails),
      edgeClassIndexes: new Uint32Array(edgeClassIndexes),
      edgeNameIndexes: new Uint32Array(edgeNameIndexes),
      edgePointOffsets: new Uint32Array(edgePointOffsets),
      pointCoordinates: new Int32Array(pointCoordinates),
    }),
  };
}

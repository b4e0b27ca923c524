import { getVertexCount, type Topology } from './graph';

/** Vertex `v` is the tail of `arcs` from index `offsets[v]` to before `offsets[v + 1]`. */
export interface Adjacency {
  offsets: Uint32Array;
  arcs: Uint32Array;
}

export function buildAdjacency(
  topology: Topology,
  isIncluded: (edge: number) => boolean,
): Adjacency {
  const { arcTails } = topology;
  const includedArcs = arcTails.map((_, arc) => arc).filter((arc) => isIncluded(arc >> 1));
  const offsets = new Uint32Array(getVertexCount(topology) + 1);
  for (const arc of includedArcs) offsets[arcTails[arc] + 1]++;
  for (let vertex = 1; vertex < offsets.length; vertex++) offsets[vertex] += offsets[vertex - 1];

  const arcs = new Uint32Array(includedArcs.length);
  const writeOffsets = offsets.slice();
  for (const arc of includedArcs) arcs[writeOffsets[arcTails[arc]]++] = arc;
  return { offsets, arcs };
}

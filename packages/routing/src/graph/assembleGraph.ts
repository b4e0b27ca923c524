import {
  getBearingDeg,
  getBounds,
  getBoundsCenter,
  getCumulativeDistancesM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@hoofway/core';
import Flatbush from 'flatbush';
import { NODE_COSTS } from '../rules/cost';
import { computeLandmarkCosts } from '../search/landmarks';
import { buildAdjacency } from './adjacency';
import { analyzeConnectivity } from './connectivity';
import {
  getEdgeCount,
  getEdgePoints,
  getNodeClass,
  getVertexCount,
  getWayClass,
  isPrivateEdge,
  PUBLIC_ZONE,
  type GraphData,
  type Topology,
} from './graph';

/** An arc's bearing is taken over at least this length, so a kink at the junction is ignored. */
const BEARING_BASELINE_M = 12;

function measureEdges(topology: Topology) {
  const { arcTails, bounds } = topology;
  const edgeLengthsM = new Float32Array(getEdgeCount(topology));
  const arcBearingsDeg = new Uint16Array(arcTails.length);
  const vertexPositionsM = new Float32Array(2 * getVertexCount(topology));
  const center = getBoundsCenter(bounds);
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);

  function measureArc(arc: number, tailPoint: LatLon, bearingPoint: LatLon): void {
    arcBearingsDeg[arc] = Math.round(getBearingDeg(tailPoint, bearingPoint)) % 360;
    vertexPositionsM[2 * arcTails[arc]] = (tailPoint.lon - center.lon) * metersPerLonDegree;
    vertexPositionsM[2 * arcTails[arc] + 1] = (tailPoint.lat - center.lat) * METERS_PER_DEGREE;
  }

  for (let edge = 0; edge < edgeLengthsM.length; edge++) {
    const points = getEdgePoints(topology, edge);
    const distancesM = getCumulativeDistancesM(points);
    const lastIndex = points.length - 1;
    const lengthM = distancesM[lastIndex];
    let forwardIndex = 1;
    while (forwardIndex < lastIndex && distancesM[forwardIndex] < BEARING_BASELINE_M)
      forwardIndex++;
    let backwardIndex = lastIndex - 1;
    while (backwardIndex > 0 && lengthM - distancesM[backwardIndex] < BEARING_BASELINE_M) {
      backwardIndex--;
    }
    edgeLengthsM[edge] = lengthM;
    measureArc(2 * edge, points[0], points[forwardIndex]);
    measureArc(2 * edge + 1, points[lastIndex], points[backwardIndex]);
  }
  return { edgeLengthsM, arcBearingsDeg, vertexPositionsM };
}

/**
 * Passing a vertex takes two arcs, so each carries half of the vertex's cost: that of its barrier,
 * and that of crossing the busiest road there.
 */
function computeArcCosts(topology: Topology, edgeLengthsM: Float32Array): Float32Array {
  const { arcTails } = topology;
  const crossingCosts = new Float32Array(getVertexCount(topology));
  arcTails.forEach((tail, arc) => {
    const { crossingCost } = getWayClass(topology, arc >> 1);
    crossingCosts[tail] = Math.max(crossingCosts[tail], crossingCost);
  });

  return new Float32Array(arcTails.length).map((_, arc) => {
    const way = getWayClass(topology, arc >> 1);
    if (!(arc & 1 ? way.isOpenBackward : way.isOpenForward)) return Infinity;
    const getVertexCost = (vertex: number) =>
      (getNodeClass(topology, vertex)?.cost ?? 0) + crossingCosts[vertex] - way.crossingCost;
    return (
      edgeLengthsM[arc >> 1] * way.costFactor +
      (way.isFord ? NODE_COSTS.ford : 0) +
      (getVertexCost(arcTails[arc]) + getVertexCost(arcTails[arc ^ 1])) / 2
    );
  });
}

function buildSpatialIndex(topology: Topology, edges: Uint32Array): Uint8Array {
  if (edges.length === 0) return new Uint8Array();
  const index = new Flatbush(edges.length, undefined, Float32Array);
  for (const edge of edges) {
    const { minLon, minLat, maxLon, maxLat } = getBounds(getEdgePoints(topology, edge));
    index.add(minLon, minLat, maxLon, maxLat);
  }
  index.finish();
  return new Uint8Array(index.data);
}

/** Derives the tables for snapping, search and instructions from `topology`. */
export function assembleGraph(topology: Topology): GraphData {
  const { arcTails } = topology;
  const measurements = measureEdges(topology);
  const arcCosts = computeArcCosts(topology, measurements.edgeLengthsM);
  const junctions = buildAdjacency(topology, () => true);
  const connectivity = analyzeConnectivity({ ...topology, ...measurements, arcCosts }, junctions);
  const { vertexComponents, vertexZones } = connectivity;

  // An edge between two components is a one-way that can be entered or left, but not both.
  const isUsable = (edge: number) =>
    getWayClass(topology, edge).access !== 'forbidden' &&
    vertexComponents[arcTails[2 * edge]] === vertexComponents[arcTails[2 * edge + 1]];
  // A route may start or end on such an edge, but never traverses it.
  const isPrivateShortcut = (edge: number) =>
    isPrivateEdge(topology, edge) &&
    vertexZones[arcTails[2 * edge]] === PUBLIC_ZONE &&
    vertexZones[arcTails[2 * edge + 1]] === PUBLIC_ZONE;
  const search = buildAdjacency(topology, (edge) => isUsable(edge) && !isPrivateShortcut(edge));
  const indexedEdges = topology.edgeClassIndexes.map((_, edge) => edge).filter(isUsable);

  const searchGraph = {
    ...topology,
    ...measurements,
    ...connectivity,
    arcCosts,
    junctionOffsets: junctions.offsets,
    junctionArcs: junctions.arcs,
    searchOffsets: search.offsets,
    searchArcs: search.arcs,
  };
  return {
    ...searchGraph,
    landmarkCosts: computeLandmarkCosts(searchGraph),
    indexedEdges,
    spatialIndexBytes: buildSpatialIndex(topology, indexedEdges),
  };
}

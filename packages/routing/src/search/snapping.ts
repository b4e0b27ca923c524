import { containsPoint, padBounds, type LatLon } from '@hoofway/core';
import { getEdgeZone, getNodeClass, isPrivateEdge, PUBLIC_ZONE, type Graph } from '../graph/graph';
import { PlanningError } from '../planningError';
import { getPointFieldName } from '../routePoints';
import {
  getEdgePosition,
  projectOntoEdge,
  type EdgePosition,
  type EdgeProjection,
} from './edgePosition';

const MAX_SNAP_DISTANCE_M = 500;
/** How much farther than its nearest way a point may move to reach a connected way. */
const MAX_EXTRA_SNAP_DISTANCE_M = 250;
/** Most points lie on a way, so the search starts small. */
const SEARCH_RADII_M = [10, 80, MAX_SNAP_DISTANCE_M];
/** Keeps a point at the junction with a private drive on the public way. */
const PRIVATE_EDGE_PENALTY_M = 3;

interface SnapRequest {
  point: LatLon;
  pointIndex: number;
  /** The point's field in the request, for error messages. */
  fieldName: string;
  isPrivateAllowed: boolean;
}

/** The nearest projection per strong component. */
type Candidates = Map<number, EdgeProjection>;

function getComponent(graph: Graph, { edge }: EdgeProjection): number {
  return graph.vertexComponents[graph.arcTails[2 * edge]];
}

/** The projections of the request's point within `radiusM`, nearest first. */
function findProjections(graph: Graph, request: SnapRequest, radiusM: number): EdgeProjection[] {
  const { lat, lon } = request.point;
  const box = padBounds({ minLat: lat, minLon: lon, maxLat: lat, maxLon: lon }, radiusM);
  const items = graph.spatialIndex?.search(box.minLon, box.minLat, box.maxLon, box.maxLat) ?? [];
  const projections: EdgeProjection[] = [];
  for (const item of items) {
    const edge = graph.indexedEdges[item];
    const isPrivate = isPrivateEdge(graph, edge) || getEdgeZone(graph, edge) !== PUBLIC_ZONE;
    if (isPrivate && !request.isPrivateAllowed) continue;
    const projection = projectOntoEdge(graph, edge, request.point);
    if (isPrivate) projection.distanceM += PRIVATE_EDGE_PENALTY_M;
    if (projection.distanceM <= radiusM) projections.push(projection);
  }
  return projections.sort((first, second) => first.distanceM - second.distanceM);
}

function findNearestProjection(graph: Graph, request: SnapRequest): EdgeProjection {
  const { point, pointIndex, fieldName } = request;
  if (!containsPoint(graph.bounds, point)) {
    const message = `${fieldName} is outside the bounds of the map data.`;
    throw new PlanningError('outside_coverage', pointIndex, message);
  }
  for (const radiusM of SEARCH_RADII_M) {
    const [nearest] = findProjections(graph, request, radiusM);
    if (nearest) return nearest;
  }
  const message = `${fieldName} is more than ${MAX_SNAP_DISTANCE_M} m from any way open to horses.`;
  throw new PlanningError('no_nearby_way', pointIndex, message);
}

function isAtBlockingNode(graph: Graph, projection: EdgeProjection): boolean {
  const { edge, lengthFraction } = getEdgePosition(graph, projection);
  if (lengthFraction !== 0 && lengthFraction !== 1) return false;
  return getNodeClass(graph, graph.arcTails[2 * edge + lengthFraction])?.access === 'blocked';
}

function findCandidates(graph: Graph, request: SnapRequest, nearest: EdgeProjection): Candidates {
  const radiusM = Math.min(nearest.distanceM + MAX_EXTRA_SNAP_DISTANCE_M, MAX_SNAP_DISTANCE_M);
  const candidates: Candidates = new Map([[getComponent(graph, nearest), nearest]]);
  for (const projection of findProjections(graph, request, radiusM)) {
    const component = getComponent(graph, projection);
    // Moving a point onto the far side of a locked gate would route through the gate.
    if (!candidates.has(component) && !isAtBlockingNode(graph, projection)) {
      candidates.set(component, projection);
    }
  }
  return candidates;
}

/** The point at fault is the one whose best candidate is the shortest component. */
function createNoRouteError(requests: SnapRequest[], candidates: Candidates[]): PlanningError {
  const bestRanks = candidates.map((byComponent) => Math.min(...byComponent.keys()));
  const { pointIndex, fieldName } = requests[bestRanks.indexOf(Math.max(...bestRanks))];
  const message = `No way open to horses connects ${fieldName} with the other points.`;
  return new PlanningError('no_route', pointIndex, message);
}

function selectSharedComponent(requests: SnapRequest[], candidates: Candidates[]) {
  const getTotalDistanceM = (projections: EdgeProjection[]) =>
    projections.reduce((sum, { distanceM }) => sum + distanceM, 0);
  const [best] = [...candidates[0].keys()]
    .map((component) => candidates.flatMap((byComponent) => byComponent.get(component) ?? []))
    .filter((projections) => projections.length === requests.length)
    .sort((first, second) => getTotalDistanceM(first) - getTotalDistanceM(second));
  if (!best) throw createNoRouteError(requests, candidates);
  return best;
}

function createSnapRequest(point: LatLon, pointIndex: number, pointCount: number): SnapRequest {
  const fieldName = getPointFieldName(pointIndex, pointCount);
  const isWaypoint = pointIndex > 0 && pointIndex < pointCount - 1;
  return { point, pointIndex, fieldName, isPrivateAllowed: !isWaypoint };
}

/**
 * Snaps `[start, ...waypoints, end]` into the one strong component that moves them least, so a
 * path exists between any two of the results. Throws PlanningError if there is none.
 */
export function snapRoutePoints(graph: Graph, points: readonly LatLon[]): EdgePosition[] {
  const requests = points.map((point, index) => createSnapRequest(point, index, points.length));
  let projections = requests.map((request) => findNearestProjection(graph, request));
  const startComponent = getComponent(graph, projections[0]);
  if (projections.some((projection) => getComponent(graph, projection) !== startComponent)) {
    const candidates = requests.map((request, index) =>
      findCandidates(graph, request, projections[index]),
    );
    projections = selectSharedComponent(requests, candidates);
  }
  return projections.map((projection) => getEdgePosition(graph, projection));
}

/** Snaps `start` into the longest strong component near it. Throws PlanningError. */
export function snapLoopStart(graph: Graph, start: LatLon): EdgePosition {
  const request = createSnapRequest(start, 0, 1);
  const candidates = findCandidates(graph, request, findNearestProjection(graph, request));
  const [[, projection]] = [...candidates].sort(([first], [second]) => first - second);
  return getEdgePosition(graph, projection);
}

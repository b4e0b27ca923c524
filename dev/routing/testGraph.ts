/** Builds routing graphs from a few tagged ways, laid out in metres. Uses no Node API. */
import {
  getBounds,
  METERS_PER_DEGREE,
  offsetPoint,
  padBounds,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@hoofway/core';
import { createGraphBuilder, loadGraph, type Graph, type Tags } from '@hoofway/routing';

const TEST_ORIGIN: LatLon = { lat: 48.6, lon: 8.87 };
const COVERAGE_MARGIN_M = 2_000;

export type TestPosition = readonly [eastM: number, northM: number];

/** Ways that share a position share a node. */
export interface TestWay {
  tags: Tags;
  path: readonly TestPosition[];
}

export interface TestNetwork {
  ways: readonly TestWay[];
  nodes?: readonly { tags: Tags; position: TestPosition }[];
  country?: string;
  origin?: LatLon;
}

export function getTestPoint([eastM, northM]: TestPosition, origin = TEST_ORIGIN): LatLon {
  return offsetPoint(origin, eastM, northM);
}

/** The inverse of `getTestPoint`, in whole metres. */
export function getTestPosition({ lat, lon }: LatLon, origin = TEST_ORIGIN): TestPosition {
  const eastM = (lon - origin.lon) * METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const northM = (lat - origin.lat) * METERS_PER_DEGREE;
  // Adding 0 turns -0 into 0, which equality matchers tell apart.
  return [Math.round(eastM) + 0, Math.round(northM) + 0];
}

export function buildTestGraphBytes(network: TestNetwork): Uint8Array {
  const { ways, nodes = [], country = 'DE', origin = TEST_ORIGIN } = network;
  const nodeIndexes = new Map<string, number>();
  function getNodeIndex(position: TestPosition): number {
    const nodeIndex = nodeIndexes.get(position.join()) ?? nodeIndexes.size;
    nodeIndexes.set(position.join(), nodeIndex);
    return nodeIndex;
  }
  const getPoints = ({ path }: TestWay) => path.map((position) => getTestPoint(position, origin));

  const builder = createGraphBuilder(country);
  for (const { tags, position } of nodes) builder.addNode(getNodeIndex(position), tags);
  for (const way of ways) builder.addWay(way.tags, way.path.map(getNodeIndex), getPoints(way));
  const bounds = getBounds([origin, ...ways.flatMap(getPoints)]);
  return builder.build(padBounds(bounds, COVERAGE_MARGIN_M));
}

export function createTestGraph(network: TestNetwork): Graph {
  return loadGraph(buildTestGraphBytes(network));
}

/** A square grid of `size` by `size` junctions, with its south-west corner at [0, 0]. */
export function createGridWays(grid: { size: number; spacingM: number; tags?: Tags }): TestWay[] {
  const { size, spacingM, tags = { highway: 'track' } } = grid;
  const offsetsM = Array.from({ length: size }, (_, index) => index * spacingM);
  return offsetsM.flatMap((fixedM) => [
    { tags, path: offsetsM.map((eastM): TestPosition => [eastM, fixedM]) },
    { tags, path: offsetsM.map((northM): TestPosition => [fixedM, northM]) },
  ]);
}

import {
  createTestGraph,
  getTestPoint,
  getTestPosition,
  type TestNetwork,
  type TestPosition,
  type TestWay,
} from '../../../../dev/routing/testGraph';
import { planRoute } from '../planRoute';

/** Parses "0,0 100,0" into positions in metres east and north. */
export function parsePath(path: string): TestPosition[] {
  return path.split(' ').map((position) => position.split(',').map(Number));
}

export function formatPath(points): string {
  return points.map((point) => getTestPosition(point).join()).join(' ');
}

export function createWay(highway: string, path: string, tags = {}): TestWay {
  return { tags: { highway, ...tags }, path: parsePath(path) };
}

export function createNode(position: string, tags) {
  return { tags, position: parsePath(position)[0] };
}

/** Plans a route through `stops`, the first and last of which are its start and end. */
export function planTestRoute(network: TestNetwork | TestWay[], stops: string) {
  const graph = createTestGraph(Array.isArray(network) ? { ways: network } : network);
  const points = parsePath(stops).map((position) => getTestPoint(position));
  const request = { start: points[0], waypoints: points.slice(1, -1), end: points.at(-1) };
  const route = planRoute(graph, request);
  return { ...route, path: formatPath(route.points) };
}

import { getBounds, padBounds } from '@hoofway/core';
import { GRAPH_FORMAT_VERSION, planRoute } from '@hoofway/routing';
import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import {
  buildTestGraphBytes,
  createGridWays,
  getTestPoint,
} from '../../../../dev/routing/testGraph';
import { findBestClip } from './coverage';
import { createOfflineMaps } from './offlineMaps';
import { createFakeMapServer, OUTSIDE_COVERAGE } from './testing/fakeMapServer';

const start = getTestPoint([0, 0]);
const end = getTestPoint([500, 500]);

function createMapsWithBundle(graphBytes) {
  const server = Object.assign(createFakeMapServer(), { graphBytes });
  const device = createFakeDevice({ bundledRegion: server.createBundledRegion() });
  return createOfflineMaps(device.adapters);
}

describe('findGraph', () => {
  const graphBytes = buildTestGraphBytes({ ways: createGridWays({ size: 2, spacingM: 500 }) });

  test('waits for the first unpacking and returns a graph that plans routes', async () => {
    const graph = await createMapsWithBundle(graphBytes).findGraph([start, end]);
    expect(planRoute(graph, { start, end }).distanceM).toBeCloseTo(1_000, -1);
  });

  test('loads a graph once', async () => {
    const maps = createMapsWithBundle(graphBytes);
    expect(await maps.findGraph([start])).toBe(await maps.findGraph([end]));
  });

  test('returns null when one of the points is outside every area', async () => {
    expect(await createMapsWithBundle(graphBytes).findGraph([start, OUTSIDE_COVERAGE])).toBeNull();
  });

  test('returns null for a corrupt graph file', async () => {
    expect(await createMapsWithBundle(graphBytes.slice(0, 99)).findGraph([start])).toBeNull();
  });
});

describe('findBestClip', () => {
  function createArea(id, eastM, graphFormatVersion = GRAPH_FORMAT_VERSION) {
    const bounds = padBounds(getBounds([getTestPoint([eastM, 0])]), 15_000);
    return { id, clips: [{ bounds, graphFormatVersion }] };
  }

  test('prefers the area with the largest margin around the points', () => {
    const areas = [createArea('edge', 14_000), createArea('centered', 2_000)];
    expect(findBestClip(areas, [start, end]).area.id).toBe('centered');
  });

  test('skips a graph in another format version', () => {
    const areas = [createArea('edge', 14_000), createArea('outdated', 0, -1)];
    expect(findBestClip(areas, [start, end]).area.id).toBe('edge');
  });
});

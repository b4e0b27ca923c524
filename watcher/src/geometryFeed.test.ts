import { afterEach, expect, test, vi } from 'vitest';
import { createGeometryFeed } from './geometryFeed';

const TRACK = Array.from({ length: 5 }, (_, index) => ({ lat: 48 + index, lon: 8 }));

function stubServer({ pageSize, getPointCount = () => TRACK.length }) {
  const requestedPaths = [];
  vi.stubGlobal('fetch', async (path) => {
    requestedPaths.push(path);
    const fromIndex = Number(path.split('=')[1] ?? 0);
    return Response.json({
      points: TRACK.slice(fromIndex, Math.min(fromIndex + pageSize, getPointCount())),
    });
  });
  return requestedPaths;
}

afterEach(() => vi.unstubAllGlobals());

test('follows the pages of a long track', async () => {
  stubServer({ pageSize: 2 });
  const feed = createGeometryFeed('/rides/token');
  await feed.updateGeometry({ pointCount: 5, routeVersion: 0 });
  expect(feed.geometry.track).toEqual(TRACK);
});

test('a later update requests only the new points', async () => {
  let pointCount = 3;
  const requestedPaths = stubServer({ pageSize: 10, getPointCount: () => pointCount });
  const feed = createGeometryFeed('/rides/token');
  await feed.updateGeometry({ pointCount, routeVersion: 0 });
  requestedPaths.length = 0;
  pointCount = 5;
  await feed.updateGeometry({ pointCount, routeVersion: 0 });
  expect(requestedPaths).toEqual(['/rides/token/track?fromIndex=3']);
});

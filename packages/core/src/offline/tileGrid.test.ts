import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { containsPoint } from '../geometry/bounds';
import { getDestinationPoint, offsetPoint } from '../geometry/sphere';
import {
  getTileAt,
  getTileBounds,
  getTileKey,
  isTileCovered,
  listAreaTiles,
  listRouteTiles,
} from './tileGrid';

const CENTER = { lat: 48.6, lon: 8.87 };

test('numbers tiles as the XYZ scheme does', () => {
  expect(getTileAt({ lat: 51.5072, lon: -0.1276 }, 10)).toEqual({ z: 10, x: 511, y: 340 });
});

test('the tile at a point contains that point', () => {
  const coordinate = (limit) => fc.integer({ min: -limit, max: limit }).map((n) => n / 1e3 + 1e-4);
  fc.assert(
    fc.property(coordinate(84e3), coordinate(179e3), fc.nat(18), (lat, lon, zoom) =>
      containsPoint(getTileBounds(getTileAt({ lat, lon }, zoom)), { lat, lon }),
    ),
    { seed: 1 },
  );
});

test.each([
  [4, false],
  [5, true],
  [18, true],
  [19, false],
])('a tile over a region at zoom %i is covered: %s', (zoom, isCovered) => {
  const bounds = { minLat: 48, minLon: 8, maxLat: 49, maxLon: 9 };
  expect(isTileCovered(getTileAt(CENTER, zoom), [{ bounds }])).toBe(isCovered);
});

describe('listAreaTiles', () => {
  const keys = listAreaTiles(CENTER).map(getTileKey);
  const getKeyAt = (bearingDeg, distanceM, zoom) =>
    getTileKey(getTileAt(getDestinationPoint(CENTER, bearingDeg, distanceM), zoom));

  test.each([0, 45, 90, 200, 315])('reaches 15 km at bearing %i', (bearingDeg) => {
    expect(keys).toContain(getKeyAt(bearingDeg, 14_900, 15));
  });

  test('omits the corners of the bounding square', () => {
    expect(keys).not.toContain(getKeyAt(45, 18_000, 15));
  });

  test('stops at zoom 15', () => {
    expect(keys).not.toContain(getKeyAt(0, 0, 16));
  });
});

describe('listRouteTiles', () => {
  const keys = listRouteTiles([CENTER, offsetPoint(CENTER, 5_000, 5_000)]).map(getTileKey);

  test('covers a long segment between its vertices at zoom 16', () => {
    for (let offsetM = 0; offsetM <= 5_000; offsetM += 50) {
      expect(keys).toContain(getTileKey(getTileAt(offsetPoint(CENTER, offsetM, offsetM), 16)));
    }
  });

  test('omits tiles away from the route', () => {
    expect(keys).not.toContain(getTileKey(getTileAt(offsetPoint(CENTER, 4_000, 1_000), 16)));
  });
});

import { getTileAt, getTileBounds, TILE_SIZE_PX, unprojectFromMercator } from '@hoofway/core';
import { createMapCollector } from '../mapCollector';
import { loadMapData } from '../mapData';
import { TILE_SIZE_PT } from '../planarGeometry';

/** The top left tile of a metatile at zoom 16. */
export const TILE = { z: 16, x: 34_380, y: 22_620 };

/** The position `[x, y]` display points from the top left corner of TILE. */
export function getPoint([x, y]) {
  const worldSizePt = TILE_SIZE_PT * 2 ** TILE.z;
  return unprojectFromMercator({
    x: (TILE.x * TILE_SIZE_PT + x) / worldSizePt,
    y: (TILE.y * TILE_SIZE_PT + y) / worldSizePt,
  });
}

export function createRectangle(minX, minY, maxX, maxY) {
  const corner = [minX, minY];
  return [corner, [maxX, minY], [maxX, maxY], [minX, maxY], corner];
}

const DEFAULT_BOUNDS = getTileBounds(getTileAt(getPoint([0, 0]), 9));

/** A map source from `[tags, geometry]` pairs, with positions as in `getPoint`. */
export function createTestSource({
  nodes = [],
  ways = [],
  multipolygons = [],
  bounds = DEFAULT_BOUNDS,
  country = 'DE',
}) {
  const collector = createMapCollector(country);
  for (const [tags, position] of nodes) collector.addNode(tags, getPoint(position));
  for (const [tags, path] of ways) collector.addWay(tags, path.map(getPoint));
  for (const [tags, members] of multipolygons) {
    collector.addMultipolygon(
      tags,
      members.map((path) => path.map(getPoint)),
    );
  }
  const bytes = collector.finish(bounds);
  return { bounds, loadMap: () => loadMapData(bytes) };
}

/** `#RRGGBB` at a position in display points, or "transparent". */
export function readColor(canvas, [x, y]) {
  const density = TILE_SIZE_PX / TILE_SIZE_PT;
  const { data } = canvas.getContext('2d').getImageData(x * density, y * density, 1, 1);
  if (data[3] === 0) return 'transparent';
  return `#${Buffer.from(data.subarray(0, 3)).toString('hex').toUpperCase()}`;
}

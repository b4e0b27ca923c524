import { getBounds, intersectsBounds, padBounds, type Bounds } from '../geometry/bounds';
import { projectToMercator, unprojectFromMercator } from '../geometry/mercator';
import { interpolatePoint } from '../geometry/path';
import { getDistanceM, type LatLon } from '../geometry/sphere';

/** Edge length of a tile image. A tile is displayed at 256 pt, so it has double density. */
export const TILE_SIZE_PX = 512;
export const MIN_TILE_ZOOM = 5;
/** Highest zoom that the server renders. */
export const MAX_TILE_ZOOM = 18;
/** Highest zoom stored for an offline area or the bundled region. */
export const AREA_TILE_ZOOM = 15;
/** Highest zoom stored along a saved route. */
export const ROUTE_TILE_ZOOM = 16;

export const AREA_RADIUS_M = 15_000;
const ROUTE_CORRIDOR_M = 200;

/** A tile of the XYZ Web Mercator grid. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** `z/x/y`: the tile's path in URLs, archives and the phone's tile directory. */
export function getTileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

export function getTileAt(point: LatLon, z: number): TileAddress {
  const { x, y } = projectToMercator(point);
  const toIndex = (position: number) =>
    Math.min(2 ** z - 1, Math.max(0, Math.floor(position * 2 ** z)));
  return { z, x: toIndex(x), y: toIndex(y) };
}

export function getTileBounds({ z, x, y }: TileAddress): Bounds {
  return getBounds([
    unprojectFromMercator({ x: x / 2 ** z, y: y / 2 ** z }),
    unprojectFromMercator({ x: (x + 1) / 2 ** z, y: (y + 1) / 2 ** z }),
  ]);
}

/** True when the tile exists in a map of `coverage`. */
export function isTileCovered(tile: TileAddress, coverage: readonly { bounds: Bounds }[]): boolean {
  const tileBounds = getTileBounds(tile);
  return (
    tile.z >= MIN_TILE_ZOOM &&
    tile.z <= MAX_TILE_ZOOM &&
    coverage.some(({ bounds }) => intersectsBounds(bounds, tileBounds))
  );
}

/** The first and last tile of `bounds` at each zoom from MIN_TILE_ZOOM to `maxZoom`. */
function listTileRanges(bounds: Bounds, maxZoom: number) {
  return Array.from({ length: maxZoom - MIN_TILE_ZOOM + 1 }, (_, index) => ({
    first: getTileAt({ lat: bounds.maxLat, lon: bounds.minLon }, MIN_TILE_ZOOM + index),
    last: getTileAt({ lat: bounds.minLat, lon: bounds.maxLon }, MIN_TILE_ZOOM + index),
  }));
}

export function countTilesInBounds(bounds: Bounds, maxZoom: number): number {
  return listTileRanges(bounds, maxZoom).reduce(
    (count, { first, last }) => count + (last.x - first.x + 1) * (last.y - first.y + 1),
    0,
  );
}

/** Tiles that intersect `bounds`, from MIN_TILE_ZOOM to `maxZoom`, lowest zoom first. */
export function listTilesInBounds(bounds: Bounds, maxZoom: number): TileAddress[] {
  const tiles: TileAddress[] = [];
  for (const { first, last } of listTileRanges(bounds, maxZoom)) {
    for (let x = first.x; x <= last.x; x++) {
      for (let y = first.y; y <= last.y; y++) tiles.push({ z: first.z, x, y });
    }
  }
  return tiles;
}

export function getAreaBounds(center: LatLon): Bounds {
  return padBounds(getBounds([center]), AREA_RADIUS_M);
}

/** Tiles up to AREA_TILE_ZOOM that have a point within AREA_RADIUS_M of `center`. */
export function listAreaTiles(center: LatLon): TileAddress[] {
  return listTilesInBounds(getAreaBounds(center), AREA_TILE_ZOOM).filter((tile) => {
    const { minLat, minLon, maxLat, maxLon } = getTileBounds(tile);
    const nearestPoint = {
      lat: Math.min(maxLat, Math.max(minLat, center.lat)),
      lon: Math.min(maxLon, Math.max(minLon, center.lon)),
    };
    return getDistanceM(center, nearestPoint) <= AREA_RADIUS_M;
  });
}

/** Tiles up to ROUTE_TILE_ZOOM in a corridor on both sides of `points`. */
export function listRouteTiles(points: readonly LatLon[]): TileAddress[] {
  const tilesByKey = new Map<string, TileAddress>();
  let previousSample: LatLon | undefined;
  points.forEach((point, index) => {
    const nextPoint = points[index + 1] ?? point;
    const stepCount = Math.ceil(getDistanceM(point, nextPoint) / ROUTE_CORRIDOR_M) || 1;
    for (let step = 0; step < stepCount; step++) {
      const sample = interpolatePoint(point, nextPoint, step / stepCount);
      if (previousSample && getDistanceM(previousSample, sample) < ROUTE_CORRIDOR_M / 4) continue;
      previousSample = sample;
      const corridor = padBounds(getBounds([sample]), ROUTE_CORRIDOR_M);
      for (const tile of listTilesInBounds(corridor, ROUTE_TILE_ZOOM)) {
        tilesByKey.set(getTileKey(tile), tile);
      }
    }
  });
  return [...tilesByKey.values()];
}

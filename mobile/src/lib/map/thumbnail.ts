import { getTileAt, getTileBounds, type LatLon, type TileAddress } from '@hoofway/core';
import {
  clampZoom,
  getFittedCamera,
  getViewPath,
  getVisibleBounds,
  projectToView,
  TILE_DISPLAY_SIZE,
} from './camera';

const PADDING = 10;
const MAX_ZOOM = 13;

export interface ThumbnailTile {
  address: TileAddress;
  frame: { left: number; top: number; width: number; height: number };
}

/** The SVG path of `outline` in a square of `edgeLength` points, and the tiles beneath it. */
export function getThumbnailLayout(
  outline: readonly LatLon[],
  edgeLength: number,
): { path: string; tiles: ThumbnailTile[] } {
  const size = { width: edgeLength, height: edgeLength };
  const insets = { top: PADDING, right: PADDING, bottom: PADDING, left: PADDING };
  const camera = getFittedCamera(outline, MAX_ZOOM, { size, insets });
  // Tiles of the next zoom are drawn reduced, so that their labels do not dominate.
  const z = clampZoom(Math.ceil(camera.zoom + 0.5));
  const tileLength = TILE_DISPLAY_SIZE * 2 ** (camera.zoom - z);
  const { minLat, minLon, maxLat, maxLon } = getVisibleBounds(camera, size);
  const firstTile = getTileAt({ lat: maxLat, lon: minLon }, z);
  const lastTile = getTileAt({ lat: minLat, lon: maxLon }, z);

  const tiles: ThumbnailTile[] = [];
  for (let x = firstTile.x; x <= lastTile.x; x++) {
    for (let y = firstTile.y; y <= lastTile.y; y++) {
      const bounds = getTileBounds({ z, x, y });
      const corner = projectToView({ lat: bounds.maxLat, lon: bounds.minLon }, camera, size);
      tiles.push({
        address: { z, x, y },
        frame: { left: corner.x, top: corner.y, width: tileLength, height: tileLength },
      });
    }
  }
  return { path: getViewPath(outline, camera, size), tiles };
}

import {
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  palette,
  ROUTE_TILE_ZOOM,
  TILE_SIZE_PX,
  type TileAddress,
} from '@hoofway/core';
import { GridLayer, Util, type Coords, type DoneCallback } from 'leaflet';
import type { MapTileSource } from '../../mobile/src/types/mapView';

/** As in react-native-maps' `offlineMode`. */
const MAX_SCALED_ZOOM_LEVELS = 3;
const GRID_SPACING_PX = TILE_SIZE_PX / 4;

type TileOrigin = 'stored' | 'server' | 'scaled' | 'none';

function drawGrid(context: CanvasRenderingContext2D): void {
  context.fillStyle = palette.mapLand;
  context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  context.fillStyle = palette.mapGrid;
  for (let offset = 0; offset < TILE_SIZE_PX; offset += GRID_SPACING_PX) {
    context.fillRect(offset, 0, 2, TILE_SIZE_PX);
    context.fillRect(0, offset, TILE_SIZE_PX, 2);
  }
}

/** Draws the part of the stored tile `levelCount` zooms above `tile` that covers it. */
async function drawStoredTile(
  context: CanvasRenderingContext2D,
  source: MapTileSource,
  { z, x, y }: TileAddress,
  levelCount: number,
): Promise<boolean> {
  if (z - levelCount > ROUTE_TILE_ZOOM) return false;
  const bytes = await source.readStoredTile({
    z: z - levelCount,
    x: x >> levelCount,
    y: y >> levelCount,
  });
  if (!bytes) return false;
  const scale = 2 ** levelCount;
  context.drawImage(
    await createImageBitmap(new Blob([bytes.slice()])),
    -(x % scale) * TILE_SIZE_PX,
    -(y % scale) * TILE_SIZE_PX,
    scale * TILE_SIZE_PX,
    scale * TILE_SIZE_PX,
  );
  return true;
}

async function drawServerTile(context: CanvasRenderingContext2D, url: string): Promise<boolean> {
  const image = new Image();
  image.src = url;
  try {
    await image.decode();
  } catch {
    return false;
  }
  context.drawImage(image, 0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  return true;
}

async function drawTile(
  context: CanvasRenderingContext2D,
  source: MapTileSource,
  tile: TileAddress,
  isOnline: boolean,
): Promise<TileOrigin> {
  drawGrid(context);
  if (await drawStoredTile(context, source, tile, 0)) return 'stored';
  if (isOnline && (await drawServerTile(context, Util.template(source.urlTemplate, tile)))) {
    return 'server';
  }
  for (let levelCount = 1; levelCount <= MAX_SCALED_ZOOM_LEVELS; levelCount++) {
    if (await drawStoredTile(context, source, tile, levelCount)) return 'scaled';
  }
  return 'none';
}

/** A finished tile has its origin in the attribute `data-tile-source`. */
export function createTileLayer(source: MapTileSource, isOnline: boolean): GridLayer {
  class TileLayer extends GridLayer {
    protected override createTile(tile: Coords, done: DoneCallback): HTMLElement {
      const canvas = document.createElement('canvas');
      canvas.width = TILE_SIZE_PX;
      canvas.height = TILE_SIZE_PX;
      drawTile(canvas.getContext('2d')!, source, tile, isOnline).then(
        (origin) => {
          canvas.dataset.tileSource = origin;
          done(undefined, canvas);
        },
        (error: Error) => done(error, canvas),
      );
      return canvas;
    }
  }
  return new TileLayer({ minZoom: MIN_TILE_ZOOM, maxZoom: MAX_TILE_ZOOM });
}

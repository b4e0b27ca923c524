import type { Region } from '../store/manifest';
import { readRegionFile } from '../store/readRegion';
import { loadMapData } from './mapData';
import { createTileRenderer, type TileRenderer } from './tileRenderer';

/** Reads a region's map file when the first tile needs it. */
export function createRegionRenderer(regions: readonly Region[]): TileRenderer {
  return createTileRenderer(
    regions.map((region) => ({
      bounds: region.bounds,
      loadMap: () => loadMapData(readRegionFile(region, 'map')),
    })),
  );
}

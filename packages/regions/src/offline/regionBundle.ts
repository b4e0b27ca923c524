import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AREA_TILE_ZOOM,
  countTilesInBounds,
  getTileKey,
  listTilesInBounds,
  packMapArchive,
} from '@hoofway/core';
import { createRegionRenderer } from '../map/regionRenderer';
import { RegionError } from '../regionError';
import type { Region } from '../store/manifest';
import { clipRegion } from './clipRegion';

/** The phone holds the archive in memory while it unpacks it. */
const MAX_BUNDLE_TILE_COUNT = 4_000;
/** The size of libuv's thread pool, on which the images are encoded. */
const ENCODER_COUNT = 4;

/** Writes the archive of `region` that ships in the app: its graph and its tiles. */
export async function writeRegionBundle(
  region: Region,
  outputPath: string,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const tileCount = countTilesInBounds(region.bounds, AREA_TILE_ZOOM);
  if (tileCount > MAX_BUNDLE_TILE_COUNT) {
    throw new RegionError(
      `Region "${region.name}" has ${tileCount} tiles up to zoom ${AREA_TILE_ZOOM}, ` +
        `and a bundle holds at most ${MAX_BUNDLE_TILE_COUNT}. Import and bundle a smaller extract.`,
    );
  }

  const addresses = listTilesInBounds(region.bounds, AREA_TILE_ZOOM);
  const renderer = createRegionRenderer([region]);
  const tiles = new Map<string, Uint8Array>();
  for (let offset = 0; offset < addresses.length; offset += ENCODER_COUNT) {
    const group = addresses.slice(offset, offset + ENCODER_COUNT);
    const images = await Promise.all(group.map(renderer.renderTile));
    group.forEach((address, index) => tiles.set(getTileKey(address), images[index]));
    onProgress?.(tiles.size / addresses.length);
  }

  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(
    temporaryPath,
    packMapArchive({ graphs: [clipRegion(region, region.bounds)], tiles }),
  );
  await rename(temporaryPath, outputPath);
}

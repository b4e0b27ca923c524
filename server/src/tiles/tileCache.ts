import { getTileKey, type TileAddress } from '@hoofway/core';
import { LRUCache } from 'lru-cache';

export type GetTile = (tile: TileAddress) => Promise<Uint8Array>;

/** Caches the results of `renderTile`. Concurrent requests for one tile share a single render. */
export function createTileCache(renderTile: GetTile, maxSizeBytes: number): GetTile {
  const cache = new LRUCache<string, Uint8Array, TileAddress>({
    maxSize: maxSizeBytes,
    sizeCalculation: (image) => image.length,
    // An eviction would otherwise reject the requests that wait for that tile.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleImage, { context }) => renderTile(context),
  });
  return (tile) => cache.forceFetch(getTileKey(tile), { context: tile });
}

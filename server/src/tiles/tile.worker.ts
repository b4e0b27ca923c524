import { setImmediate } from 'node:timers/promises';
import type { TileAddress } from '@hoofway/core';
import type { Region } from '@hoofway/regions';
import { createRegionRenderer } from '@hoofway/regions/tiles';
import { Piscina } from 'piscina';

const renderer = createRegionRenderer(Piscina.workerData as Region[]);

export default async function renderTile(tile: TileAddress): Promise<Uint8Array> {
  // Piscina blocks between tasks, and a canvas is freed only when the event loop runs.
  await setImmediate();
  // Synchronous, because database logins and DNS lookups for alarms share libuv's thread pool.
  return renderer.renderTileSync(tile);
}

import {
  getTileKey,
  isTileCovered,
  MINUTE_MS,
  packMapArchive,
  tileBatchRequestSchema,
  type TileAddress,
} from '@hoofway/core';
import type { Region } from '@hoofway/regions';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { areaRoutes } from '../areas/areaRoutes';
import { HttpError } from '../http/httpError';
import { createWorkerPool, getWorkerPath, MAX_THREAD_COUNT } from '../workers/workerPool';
import { createTileCache } from './tileCache';

const MAX_CACHE_BYTES = 128e6;
const MAX_QUEUE_LENGTH = 256;
/** Counted apart from other requests, so that panning a map never uses up the limit of a ride. */
const MAX_TILE_REQUESTS_PER_MINUTE = 6_000;
/** Tiles of one batch in the queue at a time, so that a download cannot hold up a map in use. */
const BATCH_CONCURRENCY = 2;

const TILE_HEADERS = {
  'content-type': 'image/webp',
  'cache-control': 'public, max-age=86400',
  'cross-origin-resource-policy': 'cross-origin',
};

const indexSchema = z.coerce.number().int();
const tileParamsSchema = z.object({ z: indexSchema, x: indexSchema, y: indexSchema });

/** Serves single tiles, tile batches and the endpoints of offline areas. */
export const tileRoutes: FastifyPluginAsyncZod<{ regions: Region[] }> = async (
  app,
  { regions },
) => {
  const pool = createWorkerPool<TileAddress, Uint8Array>({
    entry: getWorkerPath(import.meta.url, 'tile'),
    maxThreadCount: MAX_THREAD_COUNT,
    maxQueueLength: MAX_QUEUE_LENGTH,
    workerData: regions,
  });
  app.addHook('onClose', pool.close);
  const getTile = createTileCache(pool.run, MAX_CACHE_BYTES);

  /** Omits the tiles outside coverage. */
  async function getTiles(addresses: TileAddress[]): Promise<Map<string, Uint8Array>> {
    const images = new Map<string, Uint8Array>();
    const remaining = addresses.filter((tile) => isTileCovered(tile, regions)).values();
    const renderRemaining = async () => {
      for (const tile of remaining) images.set(getTileKey(tile), await getTile(tile));
    };
    await Promise.all(Array.from({ length: BATCH_CONCURRENCY }, renderRemaining));
    return images;
  }

  app.get(
    '/tiles/:z/:x/:y',
    {
      schema: { params: tileParamsSchema },
      config: { rateLimit: { max: MAX_TILE_REQUESTS_PER_MINUTE, timeWindow: MINUTE_MS } },
    },
    async ({ params: tile }, reply) => {
      if (!isTileCovered(tile, regions)) {
        throw new HttpError(404, 'not_found', 'No region covers this tile at this zoom.');
      }
      const image = await getTile(tile);
      return reply.headers(TILE_HEADERS).send(image);
    },
  );

  app.post(
    '/tiles/batches',
    { schema: { body: tileBatchRequestSchema } },
    async ({ body }, reply) => {
      const archive = packMapArchive({ graphs: [], tiles: await getTiles(body.tiles) });
      return reply.type('application/zip').send(archive);
    },
  );

  await app.register(areaRoutes, { regions, getTiles });
};

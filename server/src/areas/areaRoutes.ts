import {
  areaRequestSchema,
  containsPoint,
  isTileCovered,
  listAreaTiles,
  type AreaEstimate,
  type LatLon,
  type TileAddress,
} from '@hoofway/core';
import type { Region } from '@hoofway/regions';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { HttpError } from '../http/httpError';
import { createWorkerPool, getWorkerPath } from '../workers/workerPool';
import type { AreaGraphs } from './area.worker';

const MAX_QUEUE_LENGTH = 16;
const SAMPLE_TILE_COUNT = 32;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

interface AreaRoutesOptions {
  regions: Region[];
  getTiles(addresses: TileAddress[]): Promise<Map<string, Uint8Array>>;
}

/** A low-discrepancy sample: a fixed stride could follow one row of the grid. */
function sampleTiles(tiles: TileAddress[]): TileAddress[] {
  return Array.from(
    { length: SAMPLE_TILE_COUNT },
    (_, index) => tiles[Math.floor((((index + 1) * GOLDEN_RATIO) % 1) * tiles.length)],
  );
}

/** The centre travels in a request body, because it is usually a rider's stable. */
export const areaRoutes: FastifyPluginAsyncZod<AreaRoutesOptions> = async (
  app,
  { regions, getTiles },
) => {
  const pool = createWorkerPool<LatLon, AreaGraphs>({
    entry: getWorkerPath(import.meta.url, 'area'),
    maxThreadCount: 1,
    maxQueueLength: MAX_QUEUE_LENGTH,
    workerData: regions,
  });
  app.addHook('onClose', pool.close);
  const routeOptions = { schema: { body: areaRequestSchema } };

  function assertCovered(center: LatLon): void {
    if (!regions.some(({ bounds }) => containsPoint(bounds, center))) {
      throw new HttpError(422, 'outside_coverage', 'center is outside every imported region.');
    }
  }

  app.post('/areas/estimates', routeOptions, async ({ body }): Promise<AreaEstimate> => {
    assertCovered(body.center);
    const tiles = listAreaTiles(body.center).filter((tile) => isTileCovered(tile, regions));
    const [graphs, sample] = await Promise.all([
      pool.run(body.center),
      getTiles(sampleTiles(tiles)),
    ]);
    const sampleBytes = [...sample.values()].reduce((sum, image) => sum + image.length, 0);
    return { sizeBytes: graphs.sizeBytes + Math.round((sampleBytes / sample.size) * tiles.length) };
  });

  app.post('/areas/graphs', routeOptions, async ({ body }, reply) => {
    assertCovered(body.center);
    const { archive } = await pool.run(body.center);
    return reply.type('application/zip').send(archive);
  });
};

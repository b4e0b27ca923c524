import { latSchema, lonSchema, loopRequestSchema, routeRequestSchema } from '@hoofway/core';
import type { RegionInfo } from '@hoofway/core';
import type { Region } from '@hoofway/regions';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createWorkerPool, getWorkerPath, MAX_THREAD_COUNT } from '../workers/workerPool';
import type { PlacesResult, PlacesTask } from './places.worker';
import type { PlanningResult, PlanningTask } from './planning.worker';

const MAX_QUEUE_LENGTH = 256;
const MAX_QUERY_LENGTH = 200;

/** An empty parameter, as in `lat=&lon=`, counts as absent and not as 0. */
function createCoordinateParameter(schema: z.ZodNumber) {
  return z
    .string()
    .optional()
    .transform((text) => (text?.trim() ? Number(text) : undefined))
    .pipe(schema.optional());
}

const placesQuerySchema = z
  .object({
    q: z.string().max(MAX_QUERY_LENGTH),
    lat: createCoordinateParameter(latSchema),
    lon: createCoordinateParameter(lonSchema),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lat'],
    message: 'lat and lon must be given together',
  });

function setServerTiming(reply: FastifyReply, metricName: string, durationMs: number): void {
  reply.header('server-timing', `${metricName};dur=${durationMs.toFixed(3)}`);
}

/** Serves routes, loops, place search and the list of regions. */
export const planningRoutes: FastifyPluginAsyncZod<{ regions: Region[] }> = async (
  app,
  { regions },
) => {
  const planningPool = createWorkerPool<PlanningTask, PlanningResult>({
    entry: getWorkerPath(import.meta.url, 'planning'),
    maxThreadCount: MAX_THREAD_COUNT,
    maxQueueLength: MAX_QUEUE_LENGTH,
    workerData: regions,
  });
  // A pool of its own, so that search results never wait behind a loop.
  const placesPool = createWorkerPool<PlacesTask, PlacesResult>({
    entry: getWorkerPath(import.meta.url, 'places'),
    maxThreadCount: 1,
    maxQueueLength: MAX_QUEUE_LENGTH,
    workerData: regions,
  });
  // The first task builds the search index, which the first rider should not wait for.
  placesPool.run({ query: '' }).catch((error) => app.log.error(error, 'Cannot load the places'));
  app.addHook('onClose', async () => {
    await Promise.all([planningPool.close(), placesPool.close()]);
  });

  async function sendPlan(reply: FastifyReply, task: PlanningTask): Promise<FastifyReply> {
    const result = await planningPool.run(task);
    if ('error' in result) return reply.code(422).send(result);
    setServerTiming(reply, task.type, result.durationMs);
    return reply.type('application/json').send(result.json);
  }

  app.post('/routes', { schema: { body: routeRequestSchema } }, ({ body }, reply) =>
    sendPlan(reply, { type: 'route', request: body }),
  );

  app.post('/loops', { schema: { body: loopRequestSchema } }, ({ body }, reply) =>
    sendPlan(reply, { type: 'loops', request: body }),
  );

  app.get('/places', { schema: { querystring: placesQuerySchema } }, async ({ query }, reply) => {
    const { q, lat, lon } = query;
    const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
    const { places, durationMs } = await placesPool.run({ query: q, near });
    setServerTiming(reply, 'places', durationMs);
    return { places };
  });

  app.get('/regions', async () => ({
    regions: regions.map(({ name, country, bounds, extractTimestamp }): RegionInfo => ({
      name,
      country,
      bounds,
      extractTimestamp,
    })),
  }));
};

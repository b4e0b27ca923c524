import { pointBatchSchema, rideRequestSchema } from '@hoofway/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { requireDeviceId } from '../http/writer';
import { computeHash } from '../secrets';
import { readLiveRide } from './liveRide';
import { deleteRide } from './purge';
import { putRide } from './putRide';
import { createRideWriter, tokenParamsSchema as params } from './rideAccess';
import { MAX_TRACK_POINT_COUNT, storeBatch } from './storeBatch';
import { readSharedRoute, readTrackPage } from './track';

const trackQuerySchema = z.object({
  fromIndex: z.coerce.number().int().min(0).max(MAX_TRACK_POINT_COUNT).default(0),
});

export const rideRoutes: FastifyPluginAsyncZod<{ context: ServerContext }> = async (
  app,
  { context },
) => {
  const writeRide = createRideWriter(context, 'rides');

  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });

  app.put(
    '/rides/:token',
    { onRequest: requireDeviceId, schema: { params, body: rideRequestSchema } },
    (request) => writeRide(request, (locked) => putRide(locked, request.body)),
  );

  app.post(
    '/rides/:token/points',
    { onRequest: requireDeviceId, schema: { params, body: pointBatchSchema } },
    async (request) => {
      const { hasIndexGap, ...body } = await writeRide(request, (locked) =>
        storeBatch(locked, request.body),
      );
      // Thrown after the commit, so that the batch's heartbeat and countdown are kept.
      if (hasIndexGap) {
        const message = `lastSyncedIndex is ${request.body.lastSyncedIndex}, but the last stored index is ${body.lastSyncedIndex}.`;
        throw new HttpError(409, 'index_gap', message, { body });
      }
      return body;
    },
  );

  app.delete(
    '/rides/:token',
    { onRequest: requireDeviceId, schema: { params } },
    async (request, reply) => {
      await writeRide(request, deleteRide);
      return reply.code(204).send();
    },
  );

  app.get('/rides/:token/live', { schema: { params } }, (request) =>
    readLiveRide(context, computeHash(request.params.token)),
  );

  app.get('/rides/:token/track', { schema: { params, querystring: trackQuerySchema } }, (request) =>
    readTrackPage(context.database, computeHash(request.params.token), request.query.fromIndex),
  );

  app.get('/rides/:token/route', { schema: { params } }, (request) =>
    readSharedRoute(context.database, computeHash(request.params.token)),
  );
};

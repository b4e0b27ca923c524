import { alarmCancelRequestSchema, tokenSchema } from '@hoofway/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { requireDeviceId } from '../http/writer';
import { createRideWriter, tokenParamsSchema as params } from '../rides/rideAccess';
import { computeHash } from '../secrets';
import { acknowledgeAlarm } from './acknowledgements';
import { cancelAlarm } from './cancelAlarm';
import { lenientAlarmRequestSchema, receiveAlarm } from './raiseAlarm';

/** Other traffic from the same IP must not block an alarm, so the request limit is off. */
const ALARM_WRITE_OPTIONS = {
  onRequest: requireDeviceId,
  config: { rateLimit: false },
  bodyLimit: 32 * 1_024,
} as const;

const acknowledgementSchema = z.object({ acknowledgementKey: tokenSchema });

export const alarmRoutes: FastifyPluginAsyncZod<{ context: ServerContext }> = async (
  app,
  { context },
) => {
  const writeRide = createRideWriter(context, 'alarmRides');

  app.post(
    '/rides/:token/alarm',
    { ...ALARM_WRITE_OPTIONS, schema: { params, body: lenientAlarmRequestSchema } },
    async (request) => {
      const { hasNoRecipient, ...body } = await writeRide(request, (locked) =>
        receiveAlarm(locked, request.body),
      );
      // Thrown after the commit, so that watchers who have the link still see the alarm.
      if (hasNoRecipient) {
        const message = 'contacts has no valid, subscribed contact with getsAlarm.';
        throw new HttpError(422, 'no_alarm_recipient', message, { body });
      }
      return body;
    },
  );

  app.post(
    '/rides/:token/alarm/cancel',
    { ...ALARM_WRITE_OPTIONS, schema: { params, body: alarmCancelRequestSchema } },
    (request) => writeRide(request, (locked) => cancelAlarm(locked, request.body.alarmId)),
  );

  app.post(
    '/rides/:token/alarm/acknowledgements',
    { schema: { params, body: acknowledgementSchema } },
    async (request) => {
      const tokenHash = computeHash(request.params.token);
      await acknowledgeAlarm(context, tokenHash, request.body.acknowledgementKey);
      return {};
    },
  );
};

import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@hoofway/core';
import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/httpError';

/** Generous, because many riders share the address of a mobile carrier. */
export const MAX_REQUESTS_PER_IP_AND_MINUTE = 6_000;
const TRACKED_IP_COUNT = 50_000;

/** Counts per process and in memory. A route opts out with `config.rateLimit`. */
export async function registerRequestLimit(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    max: MAX_REQUESTS_PER_IP_AND_MINUTE,
    timeWindow: MINUTE_MS,
    cache: TRACKED_IP_COUNT,
    errorResponseBuilder: (_request, { max, after }) =>
      new HttpError(429, 'rate_limited', `More than ${max} requests from this IP; wait ${after}.`),
  });
}

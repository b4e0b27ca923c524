import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

/** Keeps only fields that cannot hold user data. A PostgreSQL message may quote a row's values. */
export function serializeError(error: FastifyError) {
  const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  return {
    type: error.name,
    code: error.code,
    message: error instanceof pg.DatabaseError ? `Reported by ${error.routine}` : error.message,
    stack: frames.join('\n'),
  };
}

/** Gives the route's pattern in place of the URL, which holds a token or a position. */
export function serializeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url };
}

export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { statusCode, elapsedTime } = reply;
  const level = statusCode >= 400 ? 'info' : 'debug';
  request.log[level]({ req: request, statusCode, durationMs: elapsedTime }, 'Request completed');
}

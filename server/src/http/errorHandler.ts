import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailableError } from '../database/database';
import { WorkerQueueFullError } from '../workers/workerPool';
import { HttpError } from './httpError';

const UNAVAILABLE_RETRY_AFTER_SEC = 5;

const CODE_BY_STATUS: Record<number, string> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof WorkerQueueFullError) {
    const { statusCode, code, message, retryAfterSec } = error;
    return new HttpError(statusCode, code, message, { retryAfterSec });
  }
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new HttpError(400, 'invalid_request', `${field}: ${message}`);
  }
  if (error.statusCode && error.statusCode < 500) {
    const code = CODE_BY_STATUS[error.statusCode] ?? 'invalid_request';
    return new HttpError(error.statusCode, code, error.message);
  }
  if (isDatabaseUnavailableError(error)) {
    return new HttpError(503, 'unavailable', 'The database is unavailable; repeat the request.', {
      retryAfterSec: UNAVAILABLE_RETRY_AFTER_SEC,
    });
  }
  return new HttpError(500, 'internal_error', 'The server failed to handle the request.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, options } = toHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  if (statusCode === 401) reply.header('WWW-Authenticate', 'Bearer');
  if (options.retryAfterSec) reply.header('Retry-After', options.retryAfterSec);
  reply
    .code(statusCode)
    .header('Cache-Control', 'no-store')
    .type('application/json')
    .send({ ...options.body, error: { code, message } });
}

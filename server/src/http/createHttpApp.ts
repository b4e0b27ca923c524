import compress from '@fastify/compress';
import { SECOND_MS } from '@hoofway/core';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ServerConfig } from '../config';
import { registerRequestLimit } from '../limits/requestLimit';
import { sendError } from './errorHandler';
import { HttpError } from './httpError';
import { logResponse, serializeError, serializeRequest } from './logging';
import { registerSecurityHeaders } from './securityHeaders';

const MAX_BODY_BYTES = 512 * 1_024;
/** Above the size of a watcher's usual poll, which would gain little for the CPU time. */
const MIN_COMPRESSED_BYTES = 4 * 1_024;
const REQUEST_TIMEOUT_MS = 60 * SECOND_MS;

/** Without this, a keep-alive connection that was busy at `close()` would hold up the shutdown. */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => void (isClosing = true));
  app.addHook('onResponse', async () => {
    if (isClosing) app.server.closeIdleConnections();
  });
}

/** A Fastify instance with everything that all routes share, and no routes. */
export async function createHttpApp(config: ServerConfig): Promise<FastifyInstance> {
  const app = Fastify({
    logger: {
      level: config.logLevel,
      serializers: { req: serializeRequest, err: serializeError },
    },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw new HttpError(404, 'not_found', 'No resource has this method and path.');
  });
  app.addHook('onResponse', logResponse);
  closeConnectionsOnShutdown(app);

  registerSecurityHeaders(app);
  await registerRequestLimit(app);
  await app.register(compress, { globalDecompression: false, threshold: MIN_COMPRESSED_BYTES });
  return app;
}

import { existsSync } from 'node:fs';
import path from 'node:path';
import { SECOND_MS } from '@hoofway/core';
import { RegionError } from '@hoofway/regions';
import type { FastifyInstance } from 'fastify';
import { parseConfig } from './config';
import { createServer } from './createServer';
import { SMTP_TIMEOUT_MS } from './outbox/mailer';
import { WATCHER_DIRECTORY } from './paths';
import { StartupError } from './startupError';

/** Long enough for a message in progress, which would otherwise be sent again after a restart. */
const SHUTDOWN_TIMEOUT_MS = SMTP_TIMEOUT_MS + 5 * SECOND_MS;

function closeOnSignals(app: FastifyInstance): void {
  async function shutDown(signal: NodeJS.Signals): Promise<void> {
    app.log.info({ signal }, 'Shutting down');
    setTimeout(() => {
      app.log.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await app.close();
  }
  // Not `once`: on Ctrl-C the terminal and npm each send the signal.
  process.on('SIGINT', shutDown);
  process.on('SIGTERM', shutDown);
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const { app } = await createServer({ config, clock: Date, watcherDirectory: WATCHER_DIRECTORY });
  if (!existsSync(path.join(WATCHER_DIRECTORY, 'index.html'))) {
    app.log.warn('The watcher page is not built; run npm run build');
  }
  await app.ready();
  closeOnSignals(app);

  const { host, port } = config;
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot listen on HOST=${host} PORT=${port}: ${error.code}.`);
  });
}

try {
  await startServer();
} catch (error) {
  if (!(error instanceof StartupError || error instanceof RegionError)) throw error;
  console.error(error.message);
  process.exit(1);
}

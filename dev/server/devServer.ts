import cors from '@fastify/cors';
import type { ServerConfig } from '../../server/src/config';
import { createServer, type Server } from '../../server/src/createServer';
import { WATCHER_DIRECTORY } from '../../server/src/paths';
import type { Clock } from '../../server/src/time';
import { createDatabaseIfMissing, createTemporaryDatabase } from './database';
import { createFakePushService, type FakePushService } from './fakePushService';
import { findFreePort } from './freePort';
import { createInbox } from './inbox';
import { SmtpSink } from './smtpSink';

const LOOPBACK_HOST = '127.0.0.1';

export interface DevServerOptions extends Partial<
  Pick<
    ServerConfig,
    'host' | 'port' | 'publicUrl' | 'logLevel' | 'smsGatewayTemplate' | 'trustProxy'
  >
> {
  regionDirectory: string;
  /** Created if missing, and kept. Without it, `close` drops a temporary database. */
  databaseUrl?: string;
  inboxPort?: number;
  watcherDirectory?: string;
}

export interface AdjustableClock extends Clock {
  advance(durationMs: number): void;
}

export interface DevServer extends Pick<Server, 'runBackgroundJobs'> {
  url: string;
  inboxUrl: string;
  databaseUrl: string;
  clock: AdjustableClock;
  smtp: SmtpSink;
  push: FakePushService;
  /** Stops the server but not the SMTP sink; `start` brings it back on the same port. */
  stop(): Promise<void>;
  start(): Promise<void>;
  close(): Promise<void>;
}

/** Real time plus an offset. */
function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance: (durationMs) => void (offsetMs += durationMs),
  };
}

async function prepareDatabase(databaseUrl: string | undefined) {
  if (!databaseUrl) return createTemporaryDatabase();
  await createDatabaseIfMissing(databaseUrl);
  return { url: databaseUrl, drop: undefined };
}

/** The real server in this process, with an SMTP sink, an inbox page, fake push and CORS. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { host = LOOPBACK_HOST, watcherDirectory = WATCHER_DIRECTORY } = options;
  const database = await prepareDatabase(options.databaseUrl);
  const smtp = new SmtpSink();
  const inbox = createInbox(smtp);
  const clock = createAdjustableClock();
  let server: Server | undefined;
  const push = createFakePushService((line) => server?.app.log.info(line));

  const port = options.port || (await findFreePort());
  const url = `http://${LOOPBACK_HOST}:${port}`;

  async function start(): Promise<void> {
    if (server) return;
    const config: ServerConfig = {
      host,
      port,
      databaseUrl: database.url,
      smtpUrl: smtp.url,
      mailFrom: 'Hoofway <alarm@hoofway.test>',
      publicUrl: options.publicUrl ?? url,
      regionDirectory: options.regionDirectory,
      smsGatewayTemplate: options.smsGatewayTemplate,
      trustProxy: options.trustProxy ?? false,
      logLevel: options.logLevel ?? 'silent',
    };
    server = await createServer({ config, clock, watcherDirectory, pushSender: push });
    // The browser preview runs on another origin; a phone needs no CORS.
    server.app.register(cors, {
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: '*',
    });
    await server.app.listen({ host, port });
  }

  async function stop(): Promise<void> {
    const stoppingServer = server;
    server = undefined;
    await stoppingServer?.app.close();
  }

  async function close(): Promise<void> {
    await stop();
    await Promise.all([smtp.stop(), inbox.close(), database.drop?.()]);
  }

  async function runBackgroundJobs(): Promise<void> {
    if (!server) throw new Error('runBackgroundJobs needs a running server; call start first.');
    await server.runBackgroundJobs();
  }

  try {
    await smtp.start();
    await start();
    const inboxUrl = await inbox.listen({ host: LOOPBACK_HOST, port: options.inboxPort ?? 0 });
    const handles = { url, inboxUrl, databaseUrl: database.url, clock, smtp, push };
    return { ...handles, start, stop, close, runBackgroundJobs };
  } catch (error) {
    await close();
    throw error;
  }
}

import { SECOND_MS } from '@hoofway/core';
import { listRegions } from '@hoofway/regions';
import type { FastifyInstance } from 'fastify';
import { alarmRoutes } from './alarms/alarmRoutes';
import type { ServerConfig } from './config';
import { contactRoutes } from './contacts/contactRoutes';
import type { PushSender, ServerContext } from './context';
import { openDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createHttpApp } from './http/createHttpApp';
import { createMetrics } from './monitoring/metrics';
import { monitoringRoutes } from './monitoring/monitoringRoutes';
import { createMailer } from './outbox/mailer';
import { createOutboxWorker, MAX_SENDER_COUNT } from './outbox/outboxWorker';
import { createPeriodicJob } from './periodicJob';
import { createLocationDescriber } from './planning/describeLocation';
import { planningRoutes } from './planning/planningRoutes';
import { purgeExpiredData } from './rides/purge';
import { rideRoutes } from './rides/rideRoutes';
import { tileRoutes } from './tiles/tileRoutes';
import type { Clock } from './time';
import { createWatchdog } from './watchdog/watchdog';
import { watcherPageRoutes } from './watcherPage/watcherPageRoutes';

const POLL_INTERVAL_MS = SECOND_MS;
const PURGE_INTERVAL_MS = 10 * SECOND_MS;

export interface ServerDependencies {
  config: ServerConfig;
  clock: Clock;
  /** The Vite build of the watcher page. */
  watcherDirectory: string;
  /** Without one, the phone learns of an acknowledgement from its next upload. */
  pushSender?: PushSender;
}

export interface Server {
  /** The background jobs start when it listens, and `close()` stops them. */
  app: FastifyInstance;
  /** Runs the watchdog and the purge once, then sends all mail that is due. */
  runBackgroundJobs(): Promise<void>;
}

/** Separate pools, so that neither uploads nor slow SMTP make an alarm wait for a connection. */
function openDatabasePools(databaseUrl: string) {
  return {
    requests: openDatabase(databaseUrl, { max: 10 }),
    alarms: openDatabase(databaseUrl, { max: 4 }),
    // The extra connection records attempts while every sender holds a transaction.
    outbox: openDatabase(databaseUrl, { max: MAX_SENDER_COUNT + 1 }),
  };
}

/** Migrates the database and assembles the API, the outbox worker, the watchdog and the purge. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { config, clock, watcherDirectory, pushSender } = dependencies;
  await migrateDatabase(config.databaseUrl);
  const regions = await listRegions(config.regionDirectory);

  const app = await createHttpApp(config);
  const { log } = app;
  if (regions.length === 0) log.warn('REGION_DIRECTORY holds no region; run npm run region:import');

  const pools = openDatabasePools(config.databaseUrl);
  const metrics = createMetrics();
  const mailer = createMailer(config, MAX_SENDER_COUNT);
  const outbox = createOutboxWorker({ database: pools.outbox, mailer, clock, log, metrics });
  const context: ServerContext = {
    config,
    clock,
    log,
    pushSender,
    database: pools.requests,
    describeLocation: createLocationDescriber(regions),
    wakeOutbox: outbox.wake,
  };
  const alarmContext = { ...context, database: pools.alarms };

  const jobs = [
    createPeriodicJob(createWatchdog(alarmContext), POLL_INTERVAL_MS, log),
    createPeriodicJob(() => purgeExpiredData(context), PURGE_INTERVAL_MS, log),
    createPeriodicJob(async () => outbox.wake(), POLL_INTERVAL_MS, log),
  ];
  app.addHook('onListen', async () => jobs.forEach((job) => job.start()));
  app.addHook('onClose', async () => {
    await Promise.all([...jobs.map((job) => job.stop()), outbox.stop()]);
    mailer.close();
    await Promise.all(Object.values(pools).map((pool) => pool.destroy()));
  });
  app.addHook('onResponse', metrics.observeResponse);

  app.register(rideRoutes, { context });
  app.register(alarmRoutes, { context: alarmContext });
  app.register(contactRoutes, { context });
  app.register(planningRoutes, { regions });
  app.register(tileRoutes, { regions });
  app.register(watcherPageRoutes, { watcherDirectory });
  app.register(monitoringRoutes, { context, metrics, regionCount: regions.length });

  return {
    app,
    async runBackgroundJobs() {
      for (const job of jobs) await job.run();
      await outbox.waitUntilIdle();
    },
  };
}

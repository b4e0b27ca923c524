import type { LatLon, Units } from '@hoofway/core';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerConfig } from './config';
import type { Database } from './database/database';
import type { Clock } from './time';

export interface PushPayload {
  type: 'acknowledged';
  alarmId: string;
  contactName: string;
}

/** The server side of `PushService`; the phone holds `register`. */
export interface PushSender {
  send(token: string, payload: PushPayload): Promise<void>;
}

export interface ServerContext {
  config: ServerConfig;
  clock: Clock;
  database: Database;
  log: FastifyBaseLogger;
  pushSender?: PushSender;
  /** Null outside the imported regions. */
  describeLocation(point: LatLon, units: Units): { text: string | null; country: string } | null;
  wakeOutbox(): void;
}

/** A context whose `database` is one open transaction. */
export interface TransactionContext extends ServerContext {
  now: Date;
}

/** Runs `work` in a transaction. A `wakeOutbox` call inside it takes effect after the commit. */
export async function runTransaction<Result>(
  context: ServerContext,
  work: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  let hasQueuedMessage = false;
  const result = await context.database.transaction().execute((database) =>
    work({
      ...context,
      database,
      now: new Date(context.clock.now()),
      wakeOutbox: () => (hasQueuedMessage = true),
    }),
  );
  if (hasQueuedMessage) context.wakeOutbox();
  return result;
}

import { SECOND_MS } from '@hoofway/core';
import type { ServerContext } from '../context';

/** Figures from the database, so every process reports the same. An age is 0 without a subject. */
export interface ServiceStatus {
  queuedMessageCount: number;
  oldestMessageAgeSec: number;
  oldestAlarmAgeSec: number;
  failedAlarmCount: number;
  watchdogAgeSec: number;
}

export async function readServiceStatus({
  database,
  clock,
}: ServerContext): Promise<ServiceStatus> {
  const row = await database
    .selectFrom('deliveries')
    .where('status', '=', 'queued')
    .select(({ fn, selectFrom }) => [
      fn.countAll<string>().as('queuedMessageCount'),
      fn.min<Date | null>('createdAt').as('oldestMessageAt'),
      fn.min<Date | null>('createdAt').filterWhere('messageType', '=', 'alarm').as('oldestAlarmAt'),
      selectFrom('deliveries')
        .select(fn.countAll<string>().as('count'))
        .where('status', '=', 'failed')
        .where('messageType', '=', 'alarm')
        .as('failedAlarmCount'),
      selectFrom('watchdogState').select('lastRunAt').as('watchdogRunAt'),
    ])
    .executeTakeFirstOrThrow();

  const getAgeSec = (date: Date | null) => (date ? (clock.now() - date.getTime()) / SECOND_MS : 0);
  return {
    queuedMessageCount: Number(row.queuedMessageCount),
    oldestMessageAgeSec: getAgeSec(row.oldestMessageAt),
    oldestAlarmAgeSec: getAgeSec(row.oldestAlarmAt),
    failedAlarmCount: Number(row.failedAlarmCount),
    watchdogAgeSec: getAgeSec(row.watchdogRunAt),
  };
}

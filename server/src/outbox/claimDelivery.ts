import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { DeliveryRow } from '../database/schema';
import { ALARM_PRIORITY } from './enqueueMessage';

/** The id of the oldest queued delivery to the address of the row that `alias` names. */
function selectQueueHead(alias: string) {
  return sql<string>`(
    select min(head.id) from deliveries as head
    where head.address_hash = ${sql.table(alias)}.address_hash and head.status = 'queued'
  )`;
}

/** The lock lasts until the transaction ends, and leaves room for the attempt's foreign key. */
function lockFirstQueued(database: Database) {
  return database
    .selectFrom('deliveries')
    .selectAll()
    .where('status', '=', 'queued')
    .orderBy('priority')
    .orderBy('nextAttemptAt')
    .orderBy('id')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
}

/** Claims a due alarm, or the message that precedes one in its address's queue. */
export function claimAlarmDelivery(
  database: Database,
  now: Date,
): Promise<DeliveryRow | undefined> {
  const queueHeads = database
    .selectFrom('deliveries as alarm')
    .select(selectQueueHead('alarm').as('id'))
    .where('alarm.status', '=', 'queued')
    .where('alarm.priority', '=', ALARM_PRIORITY)
    .where('alarm.nextAttemptAt', '<=', now);
  return lockFirstQueued(database)
    .where('id', '=', sql<string>`any(array${queueHeads})`)
    .executeTakeFirst();
}

export function claimAnyDelivery(database: Database, now: Date): Promise<DeliveryRow | undefined> {
  return lockFirstQueued(database)
    .where('nextAttemptAt', '<=', now)
    .where('id', '=', selectQueueHead('deliveries'))
    .executeTakeFirst();
}

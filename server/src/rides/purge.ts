import { expressionBuilder } from 'kysely';
import { listOpenAlarms } from '../alarms/alarmStore';
import type { ServerContext, TransactionContext } from '../context';
import type { Database } from '../database/database';
import type { Tables } from '../database/schema';
import { HttpError } from '../http/httpError';
import type { RideContext } from './rideAccess';
import { processDueRides } from './processDueRides';

/**
 * Deliveries without a ride: those of purged rides, and test messages. They stay while one of
 * their ride's is queued, so that deleting a ride cannot withhold a cancel from the contacts.
 */
function deleteOrphanedDeliveries(database: Database) {
  const { exists, not, selectFrom } = expressionBuilder<Tables, 'deliveries'>();
  const ride = selectFrom('rides').whereRef('rides.tokenHash', '=', 'deliveries.tokenHash');
  const queuedDeliveries = selectFrom('deliveries as other')
    .whereRef('other.tokenHash', '=', 'deliveries.tokenHash')
    .where('other.status', '=', 'queued');
  return database
    .deleteFrom('deliveries')
    .where('status', '!=', 'queued')
    .where(not(exists(ride)))
    .where(not(exists(queuedDeliveries)));
}

/** The caller holds the token's lock. */
async function purgeRide({ database, now }: TransactionContext, tokenHash: Buffer): Promise<void> {
  await database.deleteFrom('rides').where('tokenHash', '=', tokenHash).execute();
  await database.deleteFrom('alarms').where('tokenHash', '=', tokenHash).execute();
  await deleteOrphanedDeliveries(database).where('tokenHash', '=', tokenHash).execute();
  await database
    .updateTable('shareTokens')
    .set({ purgedAt: now })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteRide(context: RideContext): Promise<void> {
  const openAlarms = await listOpenAlarms(context);
  if (openAlarms.length > 0) {
    const message = 'The ride has an open alarm; cancel it first.';
    throw new HttpError(409, 'alarm_open', message, { body: { openAlarms } });
  }
  await purgeRide(context, context.tokenHash);
}

export async function purgeExpiredData(context: ServerContext): Promise<void> {
  const now = new Date(context.clock.now());
  await processDueRides(context, {
    condition: expressionBuilder<Tables, 'rides'>()('purgeAt', '<=', now),
    process: (transaction, ride) => purgeRide(transaction, ride.tokenHash),
  });
  await deleteOrphanedDeliveries(context.database).execute();
  await context.database
    .deleteFrom('quotaCounters')
    .where('keyHash', 'in', ({ selectFrom }) =>
      selectFrom('quotaCounters')
        .select('keyHash')
        .where('expiresAt', '<=', now)
        .forUpdate()
        .skipLocked(),
    )
    .execute();
}

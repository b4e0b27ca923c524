import type { Expression, SqlBool } from 'kysely';
import { runTransaction, type ServerContext, type TransactionContext } from '../context';
import { isDatabaseUnavailableError } from '../database/database';
import type { Ride } from '../database/schema';
import { lockShareToken } from './rideAccess';

/** Bounds one pass, so that a backlog for one rule does not delay the next rule. */
const MAX_RIDE_COUNT_PER_PASS = 200;

export interface RideRule {
  /** Selects the due rows of `rides`. */
  condition: Expression<SqlBool>;
  process(context: TransactionContext, ride: Ride): Promise<unknown>;
}

/**
 * Applies `rule` to each due ride in a transaction of its own. The condition is checked again
 * under the ride's lock, because a request or another process may have come first.
 */
export async function processDueRides(context: ServerContext, rule: RideRule): Promise<void> {
  const dueRides = await context.database
    .selectFrom('rides')
    .select('tokenHash')
    .where(rule.condition)
    .limit(MAX_RIDE_COUNT_PER_PASS)
    .execute();

  for (const { tokenHash } of dueRides) {
    await runTransaction(context, async (transaction) => {
      await lockShareToken(transaction.database, tokenHash);
      const ride = await transaction.database
        .selectFrom('rides')
        .selectAll()
        .where('tokenHash', '=', tokenHash)
        .where(rule.condition)
        .executeTakeFirst();
      if (ride) await rule.process(transaction, ride);
    }).catch((err) => {
      if (isDatabaseUnavailableError(err)) throw err;
      context.log.error({ err }, 'Failed to process a due ride');
    });
  }
}

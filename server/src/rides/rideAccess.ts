import { tokenSchema } from '@hoofway/core';
import { z } from 'zod';
import { selectOpenAlarmsOfRide } from '../alarms/alarmStore';
import { runTransaction, type ServerContext, type TransactionContext } from '../context';
import type { Database } from '../database/database';
import { precompileQuery } from '../database/precompileQuery';
import type { Ride } from '../database/schema';
import { HttpError } from '../http/httpError';
import { getWriter, type WriteRequest } from '../http/writer';
import { enforceQuota } from '../limits/quotas';
import { computeHash } from '../secrets';
import { findRide } from './rideStore';

export const tokenParamsSchema = z.object({ token: tokenSchema });

/** Selects the quotas that a new token counts against. */
type QuotaGroup = 'rides' | 'alarmRides';

/** A transaction that holds the lock of one share token. */
export interface RideContext extends TransactionContext {
  token: string;
  tokenHash: Buffer;
  deviceHash: Buffer;
  /** The ride as it was when the lock was taken, if it existed. */
  storedRide: Ride | undefined;
  /** May miss an alarm that was committed while this request waited for the lock. */
  hasOpenAlarm: boolean;
}

/** Every change to a ride, its alarms or its track takes this lock first. */
export function lockShareToken(database: Database, tokenHash: Buffer) {
  return database
    .selectFrom('shareTokens')
    .select(['deviceHash', 'purgedAt'])
    .where('tokenHash', '=', tokenHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Takes the token's lock and reads the ride in one round trip, which is the common case. */
const lockExistingRide = precompileQuery((database, { tokenHash }: { tokenHash: Buffer }) =>
  database
    .selectFrom('shareTokens')
    .innerJoin('rides', 'rides.tokenHash', 'shareTokens.tokenHash')
    .selectAll('rides')
    .select(({ exists }) => exists(selectOpenAlarmsOfRide()).$castTo<boolean>().as('hasOpenAlarm'))
    .where('shareTokens.tokenHash', '=', tokenHash)
    .forNoKeyUpdate(),
);

interface TokenLock {
  deviceHash: Buffer;
  purgedAt?: Date | null;
  ride?: Ride;
  hasOpenAlarm?: boolean;
  isNewToken?: boolean;
}

/** Locks the token, and binds it to `deviceHash` if it is new. */
async function lockOrBindShareToken(
  database: Database,
  tokenHash: Buffer,
  deviceHash: Buffer,
): Promise<TokenLock> {
  const row = (await lockExistingRide(database, { tokenHash })).at(0);
  if (row) {
    const { hasOpenAlarm, ...ride } = row;
    return { deviceHash: ride.deviceHash, ride, hasOpenAlarm };
  }

  const { numInsertedOrUpdatedRows } = await database
    .insertInto('shareTokens')
    .values({ tokenHash, deviceHash })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows === 1n) return { deviceHash, isNewToken: true };

  // A concurrent request may create the ride before this one gets the lock.
  const binding = (await lockShareToken(database, tokenHash))!;
  return { ...binding, ride: await findRide(database, tokenHash) };
}

/**
 * Returns a function that runs `work` under the lock of the request's token, after it has bound
 * the token to the device or checked its owner.
 */
export function createRideWriter(context: ServerContext, quotaGroup: QuotaGroup) {
  return function writeRide<Result>(
    request: WriteRequest & { params: { token: string } },
    work: (context: RideContext) => Promise<Result>,
  ): Promise<Result> {
    const { token } = request.params;
    const tokenHash = computeHash(token);
    const { deviceHash, ip } = getWriter(request);
    return runTransaction(context, async (transaction) => {
      const lock = await lockOrBindShareToken(transaction.database, tokenHash, deviceHash);
      if (!lock.deviceHash.equals(deviceHash)) {
        throw new HttpError(403, 'forbidden', 'The token is bound to another device id.');
      }
      if (lock.purgedAt) throw new HttpError(410, 'ride_deleted', 'The ride has been purged.');

      const { ride: storedRide, hasOpenAlarm = false } = lock;
      const result = await work({
        ...transaction,
        token,
        tokenHash,
        deviceHash,
        storedRide,
        hasOpenAlarm,
      });
      // Last, because a counter stays locked until the commit and many riders share an IP.
      if (lock.isNewToken) {
        await enforceQuota(transaction, `${quotaGroup}PerDevice`, deviceHash);
        await enforceQuota(transaction, `${quotaGroup}PerIp`, ip);
      }
      return result;
    });
  };
}

/** For a token without a ride: resolves if the ride was purged, otherwise throws a 404. */
export async function requireTombstone(database: Database, tokenHash: Buffer): Promise<void> {
  const tombstone = await database
    .selectFrom('shareTokens')
    .select('purgedAt')
    .where('tokenHash', '=', tokenHash)
    .where('purgedAt', 'is not', null)
    .executeTakeFirst();
  if (!tombstone) throw new HttpError(404, 'not_found', 'No ride has this token.');
}

import { tokenSchema } from '@hoofway/core';
import { z } from 'zod';
import { runTransaction, type ServerContext, type TransactionContext } from '../context';
import type { Database } from '../database/database';
import { HttpError } from '../http/httpError';
import { getWriter, type WriteRequest } from '../http/writer';
import { enforceQuota } from '../limits/quotas';
import { computeHash } from '../secrets';

export const tokenParamsSchema = z.object({ token: tokenSchema });

/** Selects the quotas that a new token counts against. */
type QuotaGroup = 'rides' | 'alarmRides';

/** A transaction that holds the lock of one share token. */
export interface RideContext extends TransactionContext {
  token: string;
  tokenHash: Buffer;
  deviceHash: Buffer;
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

async function lockOrBindShareToken(context: RideContext, ip: string, quotaGroup: QuotaGroup) {
  const { database, tokenHash, deviceHash } = context;
  const binding = await lockShareToken(database, tokenHash);
  if (binding) return binding;

  const newBinding = await database
    .insertInto('shareTokens')
    .values({ tokenHash, deviceHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['deviceHash', 'purgedAt'])
    .executeTakeFirst();
  if (!newBinding) return (await lockShareToken(database, tokenHash))!;

  await enforceQuota(context, `${quotaGroup}PerDevice`, deviceHash);
  await enforceQuota(context, `${quotaGroup}PerIp`, ip);
  return newBinding;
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
    const { deviceHash, ip } = getWriter(request);
    return runTransaction(context, async (transaction) => {
      const rideContext = { ...transaction, token, tokenHash: computeHash(token), deviceHash };
      const binding = await lockOrBindShareToken(rideContext, ip, quotaGroup);
      if (!binding.deviceHash.equals(deviceHash)) {
        throw new HttpError(403, 'forbidden', 'The token is bound to another device id.');
      }
      if (binding.purgedAt) throw new HttpError(410, 'ride_deleted', 'The ride has been purged.');
      return work(rideContext);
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

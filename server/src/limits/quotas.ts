import { HOUR_MS, SECOND_MS } from '@hoofway/core';
import { sql } from 'kysely';
import type { TransactionContext } from '../context';
import { HttpError } from '../http/httpError';
import { computeHash } from '../secrets';
import { addMilliseconds, DAY_MS } from '../time';

/** Counted in PostgreSQL, so they hold across processes. A window starts at its first use. */
export const QUOTAS = {
  ridesPerDevice: { limit: 30, windowMs: DAY_MS },
  ridesPerIp: { limit: 1_200, windowMs: HOUR_MS },
  // Counted apart, so that ordinary rides cannot use up the quota of one that an alarm creates.
  alarmRidesPerDevice: { limit: 30, windowMs: DAY_MS },
  alarmRidesPerIp: { limit: 1_200, windowMs: HOUR_MS },
  extraAlarmsPerDevice: { limit: 20, windowMs: HOUR_MS },
  countdownsPerDevice: { limit: 500, windowMs: DAY_MS },
  messagesPerDevice: { limit: 200, windowMs: DAY_MS },
  messagesPerAddress: { limit: 60, windowMs: DAY_MS },
  testMessagesPerDevice: { limit: 10, windowMs: DAY_MS },
  testMessagesPerAddress: { limit: 10, windowMs: DAY_MS },
  testMessagesPerIp: { limit: 1_200, windowMs: HOUR_MS },
};
export type QuotaName = keyof typeof QUOTAS;

/** The number of alarms, and of notices of each type, per ride to which no quota applies. */
export const EXEMPT_MESSAGE_COUNT = 3;

/** Counts one use of quota `name` by `subject`, a hash or an IP address. */
export async function consumeQuota(
  { database, now }: TransactionContext,
  name: QuotaName,
  subject: Buffer | string,
): Promise<{ isAllowed: boolean; expiresAt: Date }> {
  const { limit, windowMs } = QUOTAS[name];
  const keyHash = computeHash(`${name}:${subject.toString('hex')}`);
  const isExpired = sql`quota_counters.expires_at <= ${now}`;
  const { useCount, expiresAt } = await database
    .insertInto('quotaCounters')
    .values({ keyHash, useCount: 1, expiresAt: addMilliseconds(now, windowMs) })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        useCount: sql`case when ${isExpired} then 1 else quota_counters.use_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else quota_counters.expires_at end`,
      }),
    )
    .returning(['useCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return { isAllowed: useCount <= limit, expiresAt };
}

/** Like `consumeQuota`, but throws a 429 when the quota is used up. */
export async function enforceQuota(
  context: TransactionContext,
  name: QuotaName,
  subject: Buffer | string,
): Promise<void> {
  const { isAllowed, expiresAt } = await consumeQuota(context, name, subject);
  if (isAllowed) return;
  const { limit, windowMs } = QUOTAS[name];
  const message = `Quota ${name} of ${limit} in ${windowMs / HOUR_MS} h is used up.`;
  const retryAfterSec = Math.ceil((expiresAt.getTime() - context.now.getTime()) / SECOND_MS);
  throw new HttpError(429, 'rate_limited', message, { retryAfterSec });
}

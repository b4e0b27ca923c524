import { SECOND_MS } from '@hoofway/core';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { findOrCreateSubscription } from '../contacts/recipients';
import type { Database } from '../database/database';
import type { DeliveryRow } from '../database/schema';
import type { Metrics } from '../monitoring/metrics';
import { addMilliseconds, type Clock, DAY_MS } from '../time';
import { isStillTrue } from './isStillTrue';
import type { Mailer, SendFailure } from './mailer';

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const RETRY_DELAY_MS = 15 * SECOND_MS;
/** Does not apply to an alarm, which is retried for as long as it is open. */
const MAX_QUEUE_AGE_MS = DAY_MS;

export interface OutboxDependencies {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  log: FastifyBaseLogger;
  metrics: Metrics;
}

export interface Claim {
  /** The transaction that holds the delivery's lock. */
  transaction: Database;
  delivery: DeliveryRow;
  /** The delivery is an alarm, or an alarm to the same address waits behind it. */
  isUrgent: boolean;
}

async function recordAttempt(database: Database, deliveryId: string): Promise<number> {
  const { attemptCount } = await database
    .insertInto('deliveryAttempts')
    .values({ deliveryId, attemptCount: 1 })
    .onConflict((conflict) =>
      conflict
        .column('deliveryId')
        .doUpdateSet({ attemptCount: sql`delivery_attempts.attempt_count + 1` }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  return attemptCount;
}

/** Postpones the address's whole queue, so that a waiting alarm does not retry its head at once. */
async function postponeAddress({ transaction, delivery }: Claim, nextAttemptAt: Date) {
  const queuedIds = transaction
    .selectFrom('deliveries')
    .select('id')
    .where('addressHash', '=', delivery.addressHash)
    .where('status', '=', 'queued')
    .forNoKeyUpdate()
    .skipLocked();
  await transaction
    .updateTable('deliveries')
    .set({ nextAttemptAt })
    .where('id', 'in', queuedIds)
    .execute();
}

function isFinalFailure({ delivery, isUrgent }: Claim, { kind }: SendFailure, now: Date): boolean {
  if (kind === 'refused') return true;
  if (delivery.messageType === 'alarm') return false;
  if (kind === 'deferred' && isUrgent) return true;
  return addMilliseconds(delivery.createdAt, MAX_QUEUE_AGE_MS) < now;
}

async function sendDelivery(
  { database, mailer, clock, log }: OutboxDependencies,
  claim: Claim,
): Promise<DeliveryRow['status']> {
  const { transaction, delivery } = claim;
  const subscription = await findOrCreateSubscription(transaction, delivery.addressHash);
  if (subscription.unsubscribedAt) return 'unsubscribed';
  if (!(await isStillTrue(transaction, delivery))) return 'dropped';

  const startedAt = new Date(clock.now());
  const attemptCount = await recordAttempt(database, delivery.id);
  const failure = await mailer.send(delivery, subscription.unsubscribeKey);
  if (!failure) return 'sent';

  const { id: deliveryId, messageType } = delivery;
  log.warn({ deliveryId, messageType, attemptCount, ...failure }, 'SMTP attempt failed');
  if (isFinalFailure(claim, failure, startedAt)) return 'failed';
  const retryDelayMs = attemptCount === 1 ? FIRST_RETRY_DELAY_MS : RETRY_DELAY_MS;
  await postponeAddress(claim, addMilliseconds(startedAt, retryDelayMs));
  return 'queued';
}

/** Sends, drops or postpones the claimed delivery, and returns its new status. */
export async function attemptDelivery(
  dependencies: OutboxDependencies,
  claim: Claim,
): Promise<DeliveryRow['status']> {
  const { id: deliveryId, messageType } = claim.delivery;
  const status = await sendDelivery(dependencies, claim);
  dependencies.metrics.countDeliveryOutcome(messageType, status);
  if (status === 'queued') return status;

  await claim.transaction
    .updateTable('deliveries')
    .set({ status, updatedAt: new Date(dependencies.clock.now()) })
    .where('id', '=', deliveryId)
    .execute();
  const level = status === 'failed' && messageType === 'alarm' ? 'error' : 'info';
  dependencies.log[level]({ deliveryId, messageType, status }, 'Delivery completed');
  return status;
}

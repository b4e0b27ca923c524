import { MINUTE_MS, SECOND_MS } from '@hoofway/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { processDueRides } from '../rides/processDueRides';
import { addMilliseconds } from '../time';
import { getWatchdogRules } from './rules';

/** A longer gap between the passes of all processes counts as an outage. */
const MAX_PASS_GAP_MS = 30 * SECOND_MS;
/** After an outage, deadlines wait this long so that phones can report. */
const OUTAGE_GRACE_MS = 2 * MINUTE_MS;

/** Records this pass, and returns whether deadlines are suspended because of an outage. */
async function recordPass(database: Database, now: Date, wasInterrupted: boolean) {
  const followsOutage = sql`${wasInterrupted} and last_run_at < ${addMilliseconds(now, -MAX_PASS_GAP_MS)}`;
  const graceEnd = addMilliseconds(now, OUTAGE_GRACE_MS);
  const { suspendedUntil } = await database
    .updateTable('watchdogState')
    .set({
      lastRunAt: now,
      suspendedUntil: sql`case when ${followsOutage} then ${graceEnd} else suspended_until end`,
    })
    .returning('suspendedUntil')
    .executeTakeFirstOrThrow();
  return suspendedUntil !== null && now < suspendedUntil;
}

/** Returns a function that makes one pass over all deadlines. */
export function createWatchdog(context: ServerContext): () => Promise<void> {
  // Monotonic time, so that a step of the wall clock is not mistaken for an outage.
  let previousPassEndMs = -Infinity;

  return async function runWatchdogPass() {
    const wasInterrupted = performance.now() - previousPassEndMs > MAX_PASS_GAP_MS;
    previousPassEndMs = -Infinity;

    const now = new Date(context.clock.now());
    const isSuspended = await recordPass(context.database, now, wasInterrupted);
    if (!isSuspended) {
      for (const rule of getWatchdogRules(now)) await processDueRides(context, rule);
    }
    previousPassEndMs = performance.now();
  };
}

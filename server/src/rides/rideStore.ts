import { MINUTE_MS } from '@hoofway/core';
import type { Updateable } from 'kysely';
import type { Database } from '../database/database';
import type { ReportedFix, Ride, RideTable } from '../database/schema';
import { addMilliseconds, DAY_MS } from '../time';
import type { RideContext } from './rideAccess';

export const DEFAULT_HEARTBEAT_TIMEOUT_MIN = 30;
const RETENTION_MS = DAY_MS;
/** Longer than a request can be delayed in transit. */
const MAX_REORDERING_MS = 2 * MINUTE_MS;

export type RideChanges = Updateable<RideTable>;

export function findRide(database: Database, tokenHash: Buffer): Promise<Ride | undefined> {
  return database
    .selectFrom('rides')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function findOrCreateRide(
  { database, token, tokenHash, deviceHash, storedRide, now }: RideContext,
  initialValues: { riderName: string; startedAt: Date; alarmEnabled?: boolean },
): Promise<Ride> {
  if (storedRide) return storedRide;
  return database
    .insertInto('rides')
    .values({
      ...initialValues,
      token,
      tokenHash,
      deviceHash,
      lastHeartbeatAt: now,
      heartbeatTimeoutMin: DEFAULT_HEARTBEAT_TIMEOUT_MIN,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateRide(database: Database, ride: Ride, changes: RideChanges): Promise<Ride> {
  return database
    .updateTable('rides')
    .set(changes)
    .where('tokenHash', '=', ride.tokenHash)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Every write by the phone counts as a heartbeat. */
export function getHeartbeatChanges(heartbeatTimeoutMin: number, now: Date): RideChanges {
  return {
    lastHeartbeatAt: now,
    signalDeadlineAt: addMilliseconds(now, heartbeatTimeoutMin * MINUTE_MS),
  };
}

export function getPurgeTime(now: Date): Date {
  return addMilliseconds(now, RETENTION_MS);
}

/** Ends the ride once. During an alarm the retention period starts only with the cancel. */
export function getEndChanges(
  ride: Ride,
  { endedAt, now, hasOpenAlarm }: { endedAt: Date; now: Date; hasOpenAlarm: boolean },
): RideChanges {
  if (ride.endedAt) return {};
  return { endedAt, purgeAt: hasOpenAlarm ? null : getPurgeTime(now) };
}

/**
 * Keeps the newer of the stored fix and `fix`. A fix that the phone calls its latest also replaces
 * a stale one with a later timestamp, or a clock that stepped back would freeze the position.
 */
export function getFixChanges(
  ride: Ride,
  fix: ReportedFix,
  { isLatest, now }: { isLatest: boolean; now: Date },
): RideChanges {
  if (ride.latestFix && ride.latestFixReceivedAt) {
    const isOlder = Date.parse(fix.t) < Date.parse(ride.latestFix.t);
    const isStale = addMilliseconds(ride.latestFixReceivedAt, MAX_REORDERING_MS) < now;
    if (isOlder && !(isLatest && isStale)) return {};
  }
  return { latestFix: JSON.stringify(convertToUtc(fix)), latestFixReceivedAt: now };
}

export function convertToUtc<Point extends { t: string }>(point: Point): Point {
  return point.t.endsWith('Z') ? point : { ...point, t: new Date(point.t).toISOString() };
}

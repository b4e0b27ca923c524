import type { PointBatch, PointBatchResponse, TrackPoint } from '@hoofway/core';
import { hasAlarmInState, listOpenAlarms, recordCountdown } from '../alarms/alarmStore';
import type { Ride } from '../database/schema';
import { HttpError } from '../http/httpError';
import { listDeliveries } from '../outbox/listDeliveries';
import { reportSignalRestored } from '../watchdog/notices';
import type { RideContext } from './rideAccess';
import {
  findOrCreateRide,
  getEndChanges,
  getFixChanges,
  getHeartbeatChanges,
  type RideChanges,
} from './rideStore';
import { updateRideWithPoints } from './track';

export const MAX_TRACK_POINT_COUNT = 500_000;

export interface BatchResult extends PointBatchResponse {
  /** The points were not stored because earlier ones are missing; the rest of the batch was. */
  hasIndexGap: boolean;
}

function getPositionChanges(ride: Ride, batch: PointBatch, newPoints: TrackPoint[], now: Date) {
  const { latestFix } = batch;
  const lastPoint = newPoints.at(-1);
  if (lastPoint && (!latestFix || Date.parse(lastPoint.t) > Date.parse(latestFix.t))) {
    return getFixChanges(ride, lastPoint, { isLatest: false, now });
  }
  return latestFix ? getFixChanges(ride, latestFix, { isLatest: true, now }) : {};
}

async function getStateChanges(
  { database, now }: RideContext,
  ride: Ride,
  { state }: PointBatch,
  hasIndexGap: boolean,
): Promise<RideChanges> {
  if (state === 'recording' || state === 'paused') return { state };
  if (state === 'alarm' || hasIndexGap) return {};
  const hasOpenAlarm = await hasAlarmInState(database, ride.tokenHash, ['open']);
  return { state, ...getEndChanges(ride, { endedAt: now, now, hasOpenAlarm }) };
}

/** Only a batch that repeats stored data is acceptable once the ride is finished. */
function isRepeatedBatch(ride: Ride, { lastSyncedIndex, points, state }: PointBatch): boolean {
  const isHeartbeat = points.length === 0 && state !== 'finished';
  return !isHeartbeat && lastSyncedIndex + points.length < ride.pointCount;
}

/** Returns the ride's new point count. */
async function applyBatch(
  context: RideContext,
  storedRide: Ride,
  batch: PointBatch,
  hasIndexGap: boolean,
): Promise<number> {
  const { database, now } = context;
  const repeatedPointCount = storedRide.pointCount - (batch.lastSyncedIndex + 1);
  const newPoints = hasIndexGap ? [] : batch.points.slice(repeatedPointCount);
  const pointCount = storedRide.pointCount + newPoints.length;
  if (pointCount > MAX_TRACK_POINT_COUNT) {
    const message = `points: a ride holds at most ${MAX_TRACK_POINT_COUNT} points.`;
    throw new HttpError(413, 'payload_too_large', message);
  }

  await updateRideWithPoints(database, storedRide, newPoints, {
    riderName: batch.riderName,
    distanceM: Math.max(storedRide.distanceM, batch.distanceM ?? 0),
    batteryPct: batch.batteryPct,
    ...getHeartbeatChanges(storedRide.heartbeatTimeoutMin, now),
    ...getPositionChanges(storedRide, batch, newPoints, now),
    ...(await getStateChanges(context, storedRide, batch, hasIndexGap)),
  });

  if (batch.countdown) await recordCountdown(context, batch.countdown);
  // A batch can overtake the request that raises its alarm.
  const isInEmergency = batch.countdown !== undefined || batch.state === 'alarm';
  if (storedRide.signalLostAt && !isInEmergency) {
    await reportSignalRestored(context, storedRide.tokenHash);
  }
  return pointCount;
}

export async function storeBatch(context: RideContext, batch: PointBatch): Promise<BatchResult> {
  const startedAt = new Date(batch.points[0]?.t ?? context.now);
  const ride = await findOrCreateRide(context, { riderName: batch.riderName, startedAt });
  const hasIndexGap = batch.lastSyncedIndex >= ride.pointCount;

  const isFinished = ride.state === 'finished';
  if (isFinished && !isRepeatedBatch(ride, batch)) {
    throw new HttpError(409, 'ride_finished', 'The ride is finished and accepts no new points.');
  }

  const pointCount = isFinished
    ? ride.pointCount
    : await applyBatch(context, ride, batch, hasIndexGap);
  const openAlarms = context.hasOpenAlarm ? await listOpenAlarms(context) : [];
  return {
    hasIndexGap,
    lastSyncedIndex: pointCount - 1,
    deliveries: await listDeliveries(context.database, ride.tokenHash),
    ...(openAlarms.length > 0 && { openAlarms }),
  };
}

import type { LiveAlarm, LiveResponse } from '@hoofway/core';
import { listAcknowledgedNames } from '../alarms/acknowledgements';
import { selectAlarmsOfRide } from '../alarms/alarmStore';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { precompileQuery } from '../database/precompileQuery';
import { requireTombstone } from './rideAccess';

/** The newest open alarm, otherwise the most recently cancelled one. */
async function readLatestAlarm(database: Database, tokenHash: Buffer): Promise<LiveAlarm | null> {
  const alarm = await database
    .selectFrom('alarms')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('raisedAt', 'is not', null)
    .orderBy('cancelledAt', (order) => order.desc().nullsFirst())
    .orderBy('raisedAt', 'desc')
    .executeTakeFirst();
  if (!alarm?.reason || !alarm.triggeredAt) return null;
  return {
    reason: alarm.reason,
    triggeredAt: alarm.triggeredAt.toISOString(),
    cancelledAt: alarm.cancelledAt?.toISOString() ?? null,
    acknowledgedBy: await listAcknowledgedNames(database, alarm),
  };
}

const queryRide = precompileQuery((database, { tokenHash }: { tokenHash: Buffer }) =>
  database
    .selectFrom('rides')
    .selectAll()
    .select(({ exists }) => exists(selectAlarmsOfRide()).as('hasAlarms'))
    .where('tokenHash', '=', tokenHash),
);

export async function readLiveRide(
  { database, clock, describeLocation }: ServerContext,
  tokenHash: Buffer,
): Promise<LiveResponse> {
  const ride = (await queryRide(database, { tokenHash })).at(0);
  if (!ride) {
    await requireTombstone(database, tokenHash);
    return { state: 'finished' };
  }

  const latestAlarm = ride.hasAlarms ? await readLatestAlarm(database, tokenHash) : null;
  const alarm = latestAlarm?.cancelledAt === null;
  const signalLost = !ride.endedAt && ride.signalDeadlineAt === null;
  const lateReturn = !ride.endedAt && ride.lateNoticeAt !== null;
  const hasWarning = alarm || signalLost || lateReturn;
  const fix = ride.latestFix;
  const location = hasWarning && fix ? describeLocation(fix, ride.units) : null;

  return {
    riderName: ride.riderName,
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    t: fix?.t ?? null,
    acc: fix?.acc ?? null,
    state: alarm ? 'alarm' : ride.state,
    alarm,
    serverTime: new Date(clock.now()).toISOString(),
    lastHeartbeatAt: ride.lastHeartbeatAt.toISOString(),
    startedAt: ride.startedAt.toISOString(),
    endedAt: ride.endedAt?.toISOString() ?? null,
    timeZone: ride.timeZone,
    units: ride.units,
    distanceM: ride.distanceM,
    batteryPct: ride.batteryPct,
    alarmEnabled: ride.alarmEnabled,
    inactivityMin: ride.inactivityMin,
    expectedReturnAt: ride.expectedReturnAt?.toISOString() ?? null,
    heartbeatTimeoutMin: ride.heartbeatTimeoutMin,
    signalLost,
    lateReturn,
    pointCount: ride.pointCount,
    routeVersion: ride.routeVersion,
    latestAlarm,
    riderPhoneE164: hasWarning ? ride.riderPhone : null,
    locationDescription: location?.text ?? null,
    country: location?.country ?? null,
  };
}

import { MINUTE_MS } from '@hoofway/core';
import { expressionBuilder } from 'kysely';
import { selectAlarmsOfRide, selectOpenAlarmsOfRide } from '../alarms/alarmStore';
import { raiseAlarm } from '../alarms/raiseAlarm';
import type { TransactionContext } from '../context';
import type { Ride, Tables } from '../database/schema';
import type { RideRule } from '../rides/processDueRides';
import { getPurgeTime, updateRide } from '../rides/rideStore';
import { addMilliseconds, DAY_MS } from '../time';
import { reportLateReturn, reportSignalLost } from './notices';

const LATE_RETURN_GRACE_MS = 15 * MINUTE_MS;
const MAX_SILENCE_MS = 2 * DAY_MS;
const MAX_SILENCE_DURING_ALARM_MS = 7 * DAY_MS;

const where = expressionBuilder<Tables, 'rides'>();
const { and, exists, not } = where;

const isWatched = and([where('alarmEnabled', '=', true), where('endedAt', 'is', null)]);
const hasOpenAlarm = exists(selectOpenAlarmsOfRide());
const hasCountdown = exists(selectAlarmsOfRide().where('alarms.state', '=', 'countdown'));
const acceptsNotice = and([isWatched, not(hasOpenAlarm), not(hasCountdown)]);

async function raiseOverdueCountdowns(context: TransactionContext, ride: Ride): Promise<void> {
  const countdowns = await context.database
    .selectFrom('alarms')
    .select(['alarmId', 'triggeredAt'])
    .where('tokenHash', '=', ride.tokenHash)
    .where('state', '=', 'countdown')
    .where('deadlineAt', '<=', context.now)
    .$narrowType<{ triggeredAt: Date }>()
    .execute();
  for (const countdown of countdowns) {
    await raiseAlarm(context, ride, {
      ...countdown,
      reason: 'inactivity',
      fix: ride.latestFix,
      contacts: ride.contacts,
      isUnconfirmed: true,
    });
  }
}

function endAbandonedRide({ database, now }: TransactionContext, ride: Ride) {
  const endedAt = ride.endedAt ?? now;
  return updateRide(database, ride, { state: 'finished', endedAt, purgeAt: getPurgeTime(now) });
}

/** Most urgent first. */
export function getWatchdogRules(now: Date): RideRule[] {
  const isSilentFor = (durationMs: number) =>
    where('lastHeartbeatAt', '<=', addMilliseconds(now, -durationMs));
  const overdueCountdowns = selectAlarmsOfRide()
    .where('alarms.state', '=', 'countdown')
    .where('alarms.deadlineAt', '<=', now);
  return [
    { condition: and([isWatched, exists(overdueCountdowns)]), process: raiseOverdueCountdowns },
    {
      condition: and([acceptsNotice, where('signalDeadlineAt', '<=', now)]),
      process: reportSignalLost,
    },
    {
      condition: and([
        acceptsNotice,
        where('lateNoticeAt', 'is', null),
        where('expectedReturnAt', '<=', addMilliseconds(now, -LATE_RETURN_GRACE_MS)),
      ]),
      process: reportLateReturn,
    },
    {
      condition: and([
        where('purgeAt', 'is', null),
        isSilentFor(MAX_SILENCE_MS),
        not(hasOpenAlarm).or(isSilentFor(MAX_SILENCE_DURING_ALARM_MS)),
      ]),
      process: endAbandonedRide,
    },
  ];
}

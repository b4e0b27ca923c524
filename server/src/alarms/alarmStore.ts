import {
  type AlarmDetails,
  type AlarmReason,
  MINUTE_MS,
  type PointBatch,
  SECOND_MS,
} from '@hoofway/core';
import { expressionBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { AlarmRow, Tables } from '../database/schema';
import { enforceQuota } from '../limits/quotas';
import type { RideContext } from '../rides/rideAccess';
import { addMilliseconds } from '../time';

/** How long after a countdown's end the phone may take to send its alarm or cancel. */
const COUNTDOWN_GRACE_MS = 2 * MINUTE_MS;

/** A subquery for use in a query on `rides`. */
export function selectAlarmsOfRide() {
  return expressionBuilder<Tables, 'rides'>()
    .selectFrom('alarms')
    .whereRef('alarms.tokenHash', '=', 'rides.tokenHash');
}

/** A subquery for use in a query on `rides`. */
export function selectOpenAlarmsOfRide() {
  return selectAlarmsOfRide().where('alarms.state', '=', 'open');
}

/** Oldest first. */
export async function listOpenAlarms({
  database,
  tokenHash,
}: RideContext): Promise<AlarmDetails[]> {
  const alarms = await database
    .selectFrom('alarms')
    .select(['alarmId', 'reason', 'triggeredAt'])
    .where('tokenHash', '=', tokenHash)
    .where('state', '=', 'open')
    .orderBy('raisedAt')
    .$narrowType<{ reason: AlarmReason; triggeredAt: Date }>()
    .execute();
  return alarms.map((alarm) => ({ ...alarm, triggeredAt: alarm.triggeredAt.toISOString() }));
}

export function findAlarm({ database, tokenHash }: RideContext, alarmId: string) {
  return database
    .selectFrom('alarms')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('alarmId', '=', alarmId)
    .executeTakeFirst();
}

export async function hasAlarmInState(
  database: Database,
  tokenHash: Buffer,
  states: AlarmRow['state'][],
): Promise<boolean> {
  const alarm = await database
    .selectFrom('alarms')
    .select('alarmId')
    .where('tokenHash', '=', tokenHash)
    .where('state', 'in', states)
    .limit(1)
    .executeTakeFirst();
  return alarm !== undefined;
}

export async function countRaisedAlarms({ database, tokenHash }: RideContext): Promise<number> {
  const { alarmCount } = await database
    .selectFrom('alarms')
    .select(({ fn }) => fn.count<string>('raisedAt').as('alarmCount'))
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow();
  return Number(alarmCount);
}

export async function saveAlarm(
  database: Database,
  alarm: Pick<AlarmRow, 'tokenHash' | 'alarmId' | 'state'> & Partial<AlarmRow>,
): Promise<void> {
  await database
    .insertInto('alarms')
    .values(alarm)
    .onConflict((conflict) => conflict.columns(['tokenHash', 'alarmId']).doUpdateSet(alarm))
    .execute();
}

/** The first batch that reports a countdown sets its deadline, which is never extended. */
export async function recordCountdown(
  context: RideContext,
  { alarmId, remainingSec }: NonNullable<PointBatch['countdown']>,
): Promise<void> {
  if (await findAlarm(context, alarmId)) return;
  await enforceQuota(context, 'countdownsPerDevice', context.deviceHash);
  const triggeredAt = addMilliseconds(context.now, remainingSec * SECOND_MS);
  await saveAlarm(context.database, {
    tokenHash: context.tokenHash,
    alarmId,
    state: 'countdown',
    triggeredAt,
    deadlineAt: addMilliseconds(triggeredAt, COUNTDOWN_GRACE_MS),
  });
}

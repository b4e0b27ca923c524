import {
  type AlarmReason,
  type AlarmResponse,
  alarmRequestSchema,
  type Contact,
  contactSchema,
  MAX_CONTACT_COUNT,
} from '@hoofway/core';
import { z } from 'zod';
import { getRecipients } from '../contacts/recipients';
import type { TransactionContext } from '../context';
import type { ReportedFix, Ride } from '../database/schema';
import { enforceQuota, EXEMPT_MESSAGE_COUNT } from '../limits/quotas';
import { createRideContent } from '../messages/messageContent';
import { enqueueRideMessage } from '../outbox/enqueueMessage';
import { listDeliveries } from '../outbox/listDeliveries';
import type { RideContext } from '../rides/rideAccess';
import {
  findOrCreateRide,
  getFixChanges,
  getHeartbeatChanges,
  updateRide,
} from '../rides/rideStore';
import { resolveTimeZone } from '../time';
import { countRaisedAlarms, findAlarm, saveAlarm } from './alarmStore';

/** An invalid contact or optional field is left out, so that it cannot block the alarm. */
export const lenientAlarmRequestSchema = alarmRequestSchema.extend({
  acc: alarmRequestSchema.shape.acc.catch(undefined),
  fixAt: alarmRequestSchema.shape.fixAt.catch(undefined),
  contacts: z
    .array(contactSchema.nullable().catch(null))
    .max(MAX_CONTACT_COUNT)
    .transform((contacts) => contacts.filter((contact) => contact !== null)),
});
type AlarmRequest = z.infer<typeof lenientAlarmRequestSchema>;

interface Alarm {
  alarmId: string;
  reason: AlarmReason;
  triggeredAt: Date;
  fix: ReportedFix | null;
  contacts: Contact[];
  /** The watchdog raised it, because the phone fell silent during the countdown. */
  isUnconfirmed: boolean;
}

export interface AlarmResult extends AlarmResponse {
  hasNoRecipient: boolean;
}

async function enqueueAlarmMessage(context: TransactionContext, ride: Ride, alarm: Alarm) {
  const { alarmId, reason, isUnconfirmed, triggeredAt, fix } = alarm;
  const alarmContacts = alarm.contacts.filter((contact) => contact.getsAlarm);
  await enqueueRideMessage(context, ride, {
    key: alarmId,
    content: createRideContent(
      context,
      { ...ride, latestFix: fix },
      { type: 'alarm', occurredAt: triggeredAt, alarmCause: isUnconfirmed ? 'silence' : reason },
    ),
    recipients: await getRecipients(context, alarmContacts),
  });
}

/** Opens the alarm and queues its messages. The caller holds the ride's lock. */
export async function raiseAlarm(context: TransactionContext, ride: Ride, alarm: Alarm) {
  const { database, now } = context;
  const { alarmId, reason, triggeredAt, isUnconfirmed } = alarm;
  await saveAlarm(database, {
    tokenHash: ride.tokenHash,
    alarmId,
    state: 'open',
    reason,
    triggeredAt,
    raisedAt: now,
  });
  if (ride.purgeAt) await updateRide(database, ride, { purgeAt: null });
  await enqueueAlarmMessage(context, ride, alarm);
  context.log.info({ reason, isUnconfirmed }, 'Alarm raised');
}

function getReportedFix({ lastLat, lastLon, acc, fixAt, triggeredAt }: AlarmRequest) {
  if (lastLat === null || lastLon === null) return null;
  return { lat: lastLat, lon: lastLon, t: fixAt ?? triggeredAt, acc: acc ?? null };
}

/** An alarm can be the first request of a ride, so it supplies what a PUT would have. */
async function applyAlarmRequest(context: RideContext, request: AlarmRequest): Promise<Ride> {
  const { database, now } = context;
  const fix = getReportedFix(request);
  const ride = await findOrCreateRide(context, {
    riderName: request.riderName,
    startedAt: new Date(request.triggeredAt),
    alarmEnabled: true,
  });
  return updateRide(database, ride, {
    riderName: request.riderName,
    timeZone: resolveTimeZone(request.timeZone),
    ...(ride.contacts.length === 0 && { contacts: JSON.stringify(request.contacts) }),
    ...(fix && getFixChanges(ride, fix, { isLatest: false, now })),
    ...getHeartbeatChanges(ride.heartbeatTimeoutMin, now),
  });
}

export async function receiveAlarm(
  context: RideContext,
  request: AlarmRequest,
): Promise<AlarmResult> {
  const { alarmId, reason, contacts } = request;
  const ride = await applyAlarmRequest(context, request);
  const fix = getReportedFix(request) ?? ride.latestFix;
  const triggeredAt = new Date(request.triggeredAt);
  const alarm = { alarmId, reason, triggeredAt, fix, contacts, isUnconfirmed: false };

  const storedState = (await findAlarm(context, alarmId))?.state;
  if (storedState === 'open') {
    // The request can name contacts that the watchdog or an earlier request did not have.
    await enqueueAlarmMessage(context, ride, alarm);
  } else if (storedState !== 'cancelled') {
    if ((await countRaisedAlarms(context)) >= EXEMPT_MESSAGE_COUNT) {
      await enforceQuota(context, 'extraAlarmsPerDevice', context.deviceHash);
    }
    await raiseAlarm(context, ride, alarm);
  }

  const deliveries = await listDeliveries(context.database, ride.tokenHash);
  const hasRecipient = deliveries.some(
    (delivery) => delivery.alarmId === alarmId && delivery.status !== 'unsubscribed',
  );
  return {
    deliveries,
    locationDescription: (fix && context.describeLocation(fix, ride.units)?.text) ?? null,
    hasNoRecipient: !hasRecipient && storedState !== 'cancelled',
  };
}

import type { DeliveriesResponse } from '@hoofway/core';
import { listPastRecipients } from '../contacts/recipients';
import type { Ride } from '../database/schema';
import { enforceQuota } from '../limits/quotas';
import { createRideContent } from '../messages/messageContent';
import { enqueueRideMessage } from '../outbox/enqueueMessage';
import { listDeliveries } from '../outbox/listDeliveries';
import type { RideContext } from '../rides/rideAccess';
import { getHeartbeatChanges, getPurgeTime, updateRide } from '../rides/rideStore';
import { findAlarm, hasAlarmInState, saveAlarm } from './alarmStore';

/** Queues a cancel for everyone alarmed in this ride; the outbox drops those that are not due one. */
async function announceCancel(context: RideContext, ride: Ride, alarmId: string): Promise<void> {
  const { database, now } = context;
  if (ride.endedAt) await updateRide(database, ride, { purgeAt: getPurgeTime(now) });
  await enqueueRideMessage(context, ride, {
    key: alarmId,
    content: createRideContent(context, ride, { type: 'cancel', occurredAt: now }),
    recipients: await listPastRecipients(database, ride.tokenHash, 'alarm'),
  });
  context.log.info('Alarm cancelled');
}

/** An id that has not been raised is stored as cancelled, which suppresses its late arrival. */
export async function cancelAlarm(
  context: RideContext,
  alarmId: string,
): Promise<DeliveriesResponse> {
  const { database, tokenHash, storedRide: ride, now } = context;
  const storedState = (await findAlarm(context, alarmId))?.state;
  if (!storedState) await enforceQuota(context, 'countdownsPerDevice', context.deviceHash);
  if (storedState !== 'cancelled') {
    await saveAlarm(database, { tokenHash, alarmId, state: 'cancelled', cancelledAt: now });
  }

  if (ride) {
    await updateRide(database, ride, getHeartbeatChanges(ride.heartbeatTimeoutMin, now));
    if (storedState === 'open' && !(await hasAlarmInState(database, tokenHash, ['open']))) {
      await announceCancel(context, ride, alarmId);
    }
  }
  return { deliveries: await listDeliveries(database, tokenHash) };
}

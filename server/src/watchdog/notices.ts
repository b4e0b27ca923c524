import { hasAlarmInState } from '../alarms/alarmStore';
import { getRecipients, listPastRecipients } from '../contacts/recipients';
import type { TransactionContext } from '../context';
import type { AlarmRow, Ride } from '../database/schema';
import { createRideContent } from '../messages/messageContent';
import { enqueueRideMessage } from '../outbox/enqueueMessage';
import { findRide, updateRide } from '../rides/rideStore';

async function enqueueWarning(
  context: TransactionContext,
  ride: Ride,
  type: 'signalLost' | 'lateReturn',
): Promise<void> {
  const alarmContacts = ride.contacts.filter((contact) => contact.getsAlarm);
  await enqueueRideMessage(context, ride, {
    key: context.now.toISOString(),
    content: createRideContent(context, ride, { type, occurredAt: context.now }),
    recipients: await getRecipients(context, alarmContacts),
  });
}

export async function reportSignalLost(context: TransactionContext, ride: Ride): Promise<void> {
  await updateRide(context.database, ride, { signalDeadlineAt: null, signalLostAt: context.now });
  await enqueueWarning(context, ride, 'signalLost');
}

export async function reportLateReturn(context: TransactionContext, ride: Ride): Promise<void> {
  await updateRide(context.database, ride, { lateNoticeAt: context.now });
  await enqueueWarning(context, ride, 'lateReturn');
}

/** Does nothing during a countdown or alarm; a later batch then makes the report. */
export async function reportSignalRestored(
  context: TransactionContext,
  tokenHash: Buffer,
): Promise<void> {
  const { database, now } = context;
  const ride = (await findRide(database, tokenHash))!;
  // The watchdog never raises the countdown of an ended ride, so it does not count as open.
  const openStates: AlarmRow['state'][] = ride.endedAt ? ['open'] : ['open', 'countdown'];
  if (await hasAlarmInState(database, ride.tokenHash, openStates)) return;

  await updateRide(database, ride, { signalLostAt: null });
  await enqueueRideMessage(context, ride, {
    key: now.toISOString(),
    content: createRideContent(context, ride, { type: 'signalRestored', occurredAt: now }),
    recipients: await listPastRecipients(database, ride.tokenHash, 'signalLost'),
  });
}

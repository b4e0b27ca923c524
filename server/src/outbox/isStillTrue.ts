import type { MessageType } from '@hoofway/core';
import { hasAlarmInState } from '../alarms/alarmStore';
import type { Database } from '../database/database';
import type { DeliveryRow, Ride } from '../database/schema';
import { findRide } from '../rides/rideStore';

/** Whether a `warningType` message was attempted at this address since its last all-clear. */
async function followsWarning(
  database: Database,
  allClear: DeliveryRow,
  warningType: MessageType,
): Promise<boolean> {
  const latestMessage = await database
    .selectFrom('deliveries')
    .innerJoin('deliveryAttempts', 'deliveryId', 'id')
    .select('messageType')
    .where('tokenHash', '=', allClear.tokenHash)
    .where('addressHash', '=', allClear.addressHash)
    .where('id', '<', allClear.id)
    .where((where) =>
      where.or([
        where('messageType', '=', warningType),
        where.and({ messageType: allClear.messageType, status: 'sent' }),
      ]),
    )
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latestMessage?.messageType === warningType;
}

async function isAlarmOpen(database: Database, { tokenHash, messageKey }: DeliveryRow) {
  const alarm = await database
    .selectFrom('alarms')
    .select('state')
    .where('tokenHash', '=', tokenHash)
    .where('alarmId', '=', messageKey)
    .executeTakeFirst();
  return alarm?.state === 'open';
}

/** A notice's key is the time at which the watchdog recorded it on the ride. */
function isCurrentNotice(ride: Ride | undefined, { messageType, messageKey }: DeliveryRow) {
  if (!ride || ride.endedAt) return false;
  if (messageType === 'lateReturn') return ride.lateNoticeAt?.toISOString() === messageKey;
  return ride.signalDeadlineAt === null && ride.signalLostAt?.toISOString() === messageKey;
}

/** A queued message can be overtaken by events, for example while SMTP is down. */
export async function isStillTrue(database: Database, delivery: DeliveryRow): Promise<boolean> {
  const { tokenHash, content } = delivery;
  if (!tokenHash || content.type === 'test') return true;
  if (content.type === 'alarm') return isAlarmOpen(database, delivery);
  if (content.type === 'cancel') {
    if (await hasAlarmInState(database, tokenHash, ['open'])) return false;
    return followsWarning(database, delivery, 'alarm');
  }

  const ride = await findRide(database, tokenHash);
  if (content.type === 'link') return ride?.endedAt === null;
  if (await hasAlarmInState(database, tokenHash, ['open'])) return false;
  if (content.type === 'signalRestored') {
    return !ride?.signalLostAt && followsWarning(database, delivery, 'signalLost');
  }
  return isCurrentNotice(ride, delivery);
}

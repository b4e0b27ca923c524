import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import type { AlarmRow } from '../database/schema';
import { HttpError } from '../http/httpError';
import { findRide } from '../rides/rideStore';

export async function acknowledgeAlarm(
  { database, clock, pushSender, log }: ServerContext,
  tokenHash: Buffer,
  acknowledgementKey: string,
): Promise<void> {
  const delivery = await database
    .selectFrom('deliveries')
    .select(['id', 'addressHash'])
    .where('acknowledgementKey', '=', acknowledgementKey)
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!delivery) {
    throw new HttpError(404, 'not_found', 'acknowledgementKey belongs to no alarm of this ride.');
  }

  // The contact may have opened the page from the mail of an earlier alarm.
  const openAlarmIds = database
    .selectFrom('alarms')
    .select('alarmId')
    .where('tokenHash', '=', tokenHash)
    .where('state', '=', 'open');
  const acknowledged = await database
    .updateTable('deliveries')
    .set({ acknowledgedAt: new Date(clock.now()) })
    .where('tokenHash', '=', tokenHash)
    .where('addressHash', '=', delivery.addressHash)
    .where('messageType', '=', 'alarm')
    .where('acknowledgedAt', 'is', null)
    .where((where) => where('id', '=', delivery.id).or('messageKey', 'in', openAlarmIds))
    .returning(['id', 'messageKey as alarmId', 'contactName'])
    .execute();
  const newest = acknowledged.sort((first, second) => Number(first.id) - Number(second.id)).at(-1);
  if (!newest) return;

  const pushToken = (await findRide(database, tokenHash))?.pushToken;
  if (!pushSender || !pushToken) return;
  // Not awaited: the phone also learns of the acknowledgement from its next upload.
  const { alarmId, contactName } = newest;
  pushSender
    .send(pushToken, { type: 'acknowledged', alarmId, contactName })
    .catch((err) => log.warn({ err }, 'Push failed'));
}

export async function listAcknowledgedNames(
  database: Database,
  { tokenHash, alarmId }: AlarmRow,
): Promise<string[]> {
  const deliveries = await database
    .selectFrom('deliveries')
    .select('contactName')
    .where('tokenHash', '=', tokenHash)
    .where('messageType', '=', 'alarm')
    .where('messageKey', '=', alarmId)
    .where('acknowledgedAt', 'is not', null)
    .orderBy('acknowledgedAt')
    .execute();
  return [...new Set(deliveries.map((delivery) => delivery.contactName))];
}

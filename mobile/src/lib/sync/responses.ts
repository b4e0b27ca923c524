import type { AlarmDetails, Delivery } from '@hoofway/core';
import { ApiError } from '../../api/apiError';
import { markAddressUnsubscribed, selectContacts } from '../../store/contactsSlice';
import { selectAreaStatus } from '../../store/deviceSlice';
import {
  selectOutbox,
  selectUpload,
  setUploadProgress,
  type RideUpload,
} from '../../store/outboxSlice';
import { selectOrphanedAlarms, setReportedAlarms } from '../../store/serverAlarmsSlice';
import type { Services } from '../runtime/services';

export const ORPHANED_ALARM_NOTIFICATION_ID = 'orphanedAlarm';
const DEAD_TOKEN_CODES = ['ride_finished', 'ride_deleted', 'forbidden'];

/** True if the server accepts no write under this share token from the current device id. */
export function isTokenRejected(error: unknown): error is ApiError {
  return error instanceof ApiError && DEAD_TOKEN_CODES.includes(error.code);
}

/** Like `isTokenRejected`, unless the rejection may end once the stored device id is readable. */
export function isTokenLost({ store }: Services, error: unknown): boolean {
  if (!isTokenRejected(error)) return false;
  const isDeviceIdUnreadable = selectAreaStatus(store.getState(), 'deviceId') === 'readFailed';
  return !(error.code === 'forbidden' && isDeviceIdUnreadable);
}

/** The present state of `upload`, unless it has since been removed or given a new token. */
export function findCurrentUpload({ store }: Services, upload: RideUpload): RideUpload | null {
  const current = selectUpload(store.getState(), upload.rideId);
  return current?.shareToken === upload.shareToken ? current : null;
}

export function markUnsubscribed({ store, signals }: Services, email: string): void {
  const contact = selectContacts(store.getState()).find((item) => item.email === email);
  if (!contact || contact.isUnsubscribed) return;
  store.dispatch(markAddressUnsubscribed(email));
  signals.showReminder({
    id: `unsubscribed-${contact.id}`,
    title: `${contact.name} has unsubscribed`,
    body: `${contact.name} no longer gets your live link or your alarm.`,
  });
}

function getDeliveryKey({ contactId, messageType, alarmId }: Delivery): string {
  return [contactId, messageType, alarmId].join(' ');
}

function reportDelivery(services: Services, upload: RideUpload, delivery: Delivery): void {
  const contact = upload.details.contacts.find(({ id }) => id === delivery.contactId);
  if (!contact) return;
  if (delivery.status === 'unsubscribed') markUnsubscribed(services, contact.email);
  const { openAlarm } = selectOutbox(services.store.getState());
  if (delivery.status === 'acknowledged' && openAlarm?.details.alarmId === delivery.alarmId) {
    const title = `${contact.name} is on the way`;
    // Like the countdown, this ignores the voice and volume settings.
    services.signals.queueSpeech(`${title}.`, 1);
    services.signals.showReminder({
      id: `acknowledged-${contact.id}`,
      title,
      body: 'Stay where you are if it is safe.',
    });
  }
}

/** Applies a successful response for `upload`. Responses may arrive out of order. */
export function recordResponse(services: Services, upload: RideUpload, received: Delivery[]): void {
  const current = findCurrentUpload(services, upload);
  if (!current) return;
  const deliveryByKey = new Map(current.deliveries.map((known) => [getDeliveryKey(known), known]));
  const changes = received.filter((delivery) => {
    const known = deliveryByKey.get(getDeliveryKey(delivery));
    return !known || (known.status !== delivery.status && known.updatedAt <= delivery.updatedAt);
  });
  for (const delivery of changes) deliveryByKey.set(getDeliveryKey(delivery), delivery);
  services.store.dispatch(
    setUploadProgress({
      rideId: upload.rideId,
      shareLink: `${services.adapters.config.serverUrl}/watch/${upload.shareToken}`,
      deliveries: changes.length > 0 ? [...deliveryByKey.values()] : current.deliveries,
    }),
  );
  for (const delivery of changes) reportDelivery(services, upload, delivery);
}

/** Returns true if `upload` has an orphaned alarm. The rider is notified once if its ride has ended. */
export function recordOpenAlarms(
  { store, signals }: Services,
  { rideId, shareToken, summary, disclosedAlarmId }: RideUpload,
  alarms: AlarmDetails[],
): boolean {
  store.dispatch(setReportedAlarms({ shareToken, alarms }));
  const orphan = selectOrphanedAlarms(store.getState()).find(
    (alarm) => alarm.shareToken === shareToken,
  );
  if (orphan && summary && orphan.alarmId !== disclosedAlarmId) {
    store.dispatch(setUploadProgress({ rideId, disclosedAlarmId: orphan.alarmId }));
    signals.showReminder({
      id: ORPHANED_ALARM_NOTIFICATION_ID,
      title: "Your alarm hasn't been cancelled",
      body: 'Your contacts may think that you need help. If you are OK, open Hoofway and cancel it.',
    });
  }
  return orphan !== undefined;
}

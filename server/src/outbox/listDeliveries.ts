import type { Delivery, DeliveryStatus } from '@hoofway/core';
import type { Database } from '../database/database';
import { precompileQuery } from '../database/precompileQuery';

/** A contact with an email and an SMS copy reports the better status of the two. */
const STATUSES_BEST_FIRST: DeliveryStatus[] = [
  'acknowledged',
  'sent',
  'queued',
  'unsubscribed',
  'failed',
];

function isBetterStatus(status: DeliveryStatus, other: DeliveryStatus): boolean {
  return STATUSES_BEST_FIRST.indexOf(status) < STATUSES_BEST_FIRST.indexOf(other);
}

const queryDeliveries = precompileQuery((database, { tokenHash }: { tokenHash: Buffer }) =>
  database
    .selectFrom('deliveries')
    .select(['messageType', 'messageKey', 'contactIds', 'status', 'updatedAt', 'acknowledgedAt'])
    .where('tokenHash', '=', tokenHash)
    .orderBy('id'),
);

/** One entry per message and contact, oldest first. Dropped messages are left out. */
export async function listDeliveries(database: Database, tokenHash: Buffer): Promise<Delivery[]> {
  const rows = await queryDeliveries(database, { tokenHash });

  const deliveries = new Map<string, Delivery>();
  for (const { messageType, messageKey, acknowledgedAt, ...row } of rows) {
    const status = acknowledgedAt ? 'acknowledged' : row.status;
    if (status === 'dropped') continue;
    const updatedAt = (acknowledgedAt ?? row.updatedAt).toISOString();
    const alarmId = messageType === 'alarm' || messageType === 'cancel' ? messageKey : undefined;
    for (const contactId of row.contactIds) {
      const key = JSON.stringify([messageType, messageKey, contactId]);
      const other = deliveries.get(key);
      if (other && !isBetterStatus(status, other.status)) continue;
      deliveries.set(key, { contactId, messageType, status, updatedAt, alarmId });
    }
  }
  return [...deliveries.values()];
}

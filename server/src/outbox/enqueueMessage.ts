import { MAX_CONTACT_COUNT, type MessageType } from '@hoofway/core';
import { findOrCreateSubscription, type Recipient } from '../contacts/recipients';
import type { TransactionContext } from '../context';
import type { Ride } from '../database/schema';
import { consumeQuota, EXEMPT_MESSAGE_COUNT } from '../limits/quotas';
import type { MessageContent } from '../messages/messageContent';
import { createRandomKey } from '../secrets';

export const ALARM_PRIORITY = 0;

const PRIORITY_BY_TYPE: Record<MessageType, number> = {
  alarm: ALARM_PRIORITY,
  cancel: 1,
  signalLost: 1,
  signalRestored: 1,
  lateReturn: 1,
  link: 2,
  test: 2,
};

/** Bounds what repeating a request with other contacts can send: two sets, with SMS copies. */
export const MAX_ADDRESS_COUNT_PER_MESSAGE = 4 * MAX_CONTACT_COUNT;

interface Message {
  /** A message is queued once per ride, type, key and address. */
  key: string;
  content: MessageContent;
}

/** Transactions lock per-address rows in this order, which rules out a deadlock between them. */
export function sortRecipients(recipients: Recipient[]): Recipient[] {
  return recipients.toSorted((first, second) => first.addressHash.compare(second.addressHash));
}

export async function insertDelivery(
  context: TransactionContext,
  delivery: Message & { tokenHash: Buffer | null; recipient: Recipient; isOverQuota: boolean },
): Promise<void> {
  const { database, now } = context;
  const { tokenHash, key, content, recipient, isOverQuota } = delivery;
  const { unsubscribedAt } = await findOrCreateSubscription(database, recipient.addressHash);
  const statusIfSubscribed = isOverQuota ? 'failed' : 'queued';
  await database
    .insertInto('deliveries')
    .values({
      ...recipient,
      tokenHash,
      messageType: content.type,
      messageKey: key,
      content: JSON.stringify(content),
      priority: PRIORITY_BY_TYPE[content.type],
      status: unsubscribedAt ? 'unsubscribed' : statusIfSubscribed,
      acknowledgementKey: content.type === 'alarm' ? createRandomKey() : null,
      createdAt: now,
      updatedAt: now,
      nextAttemptAt: now,
    })
    .execute();
  context.wakeOutbox();
}

/** `earlierKeys` are the keys of the ride's messages of this type, oldest first. */
function isExemptFromQuotas({ key, content }: Message, earlierKeys: string[]): boolean {
  if (content.type === 'link') return false;
  // These reach only addresses that got the matching warning, so its quota covers them.
  if (content.type === 'cancel' || content.type === 'signalRestored') return true;
  return [...new Set([...earlierKeys, key])].indexOf(key) < EXEMPT_MESSAGE_COUNT;
}

/** Queues `message` for those of its recipients who do not have it yet. */
export async function enqueueRideMessage(
  context: TransactionContext,
  { tokenHash, deviceHash }: Ride,
  message: Message & { recipients: Recipient[] },
): Promise<void> {
  const earlierDeliveries = await context.database
    .selectFrom('deliveries')
    .select(['messageKey', 'addressHash'])
    .where('tokenHash', '=', tokenHash)
    .where('messageType', '=', message.content.type)
    .orderBy('id')
    .execute();
  const existing = earlierDeliveries.filter(({ messageKey }) => messageKey === message.key);
  const newRecipients = message.recipients
    .filter(({ addressHash }) => !existing.some((other) => other.addressHash.equals(addressHash)))
    .slice(0, MAX_ADDRESS_COUNT_PER_MESSAGE - existing.length);
  if (newRecipients.length === 0) return;

  const earlierKeys = earlierDeliveries.map(({ messageKey }) => messageKey);
  const isExempt = isExemptFromQuotas(message, earlierKeys);
  const isDeviceOverQuota =
    !isExempt && !(await consumeQuota(context, 'messagesPerDevice', deviceHash)).isAllowed;

  for (const recipient of sortRecipients(newRecipients)) {
    const isOverQuota =
      isDeviceOverQuota ||
      (!isExempt &&
        !(await consumeQuota(context, 'messagesPerAddress', recipient.addressHash)).isAllowed);
    await insertDelivery(context, { ...message, tokenHash, recipient, isOverQuota });
  }
}

import type { Contact, MessageType } from '@hoofway/core';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import type { DeliveryRow } from '../database/schema';
import { computeHash, createRandomKey } from '../secrets';

export type Recipient = Pick<
  DeliveryRow,
  'channel' | 'address' | 'addressHash' | 'contactIds' | 'contactName'
>;

/** Addresses that differ only in case are one recipient. */
function computeAddressHash(address: string): Buffer {
  return computeHash(address.toLowerCase());
}

export async function findUnsubscribedContacts(
  database: Database,
  contacts: Contact[],
): Promise<Contact[]> {
  if (contacts.length === 0) return [];
  const addressHashes = contacts.map((contact) => computeAddressHash(contact.email));
  const unsubscribed = await database
    .selectFrom('recipients')
    .select('addressHash')
    .where('addressHash', 'in', addressHashes)
    .where('unsubscribedAt', 'is not', null)
    .execute();
  return contacts.filter((_, index) =>
    unsubscribed.some(({ addressHash }) => addressHash.equals(addressHashes[index])),
  );
}

/** One recipient per distinct address: each contact's email, and its SMS gateway address. */
export async function getRecipients(
  { database, config }: ServerContext,
  contacts: Contact[],
): Promise<Recipient[]> {
  const recipients: Recipient[] = [];
  function addRecipient(contact: Contact, channel: Recipient['channel'], address: string): void {
    const addressHash = computeAddressHash(address);
    const sharedRecipient = recipients.find((other) => other.addressHash.equals(addressHash));
    if (sharedRecipient) sharedRecipient.contactIds.push(contact.id);
    else {
      const { id, name } = contact;
      recipients.push({ channel, address, addressHash, contactIds: [id], contactName: name });
    }
  }

  for (const contact of contacts) addRecipient(contact, 'email', contact.email);
  if (!config.smsGatewayTemplate) return recipients;

  const unsubscribedContacts = await findUnsubscribedContacts(database, contacts);
  for (const contact of contacts) {
    if (unsubscribedContacts.includes(contact)) continue;
    addRecipient(contact, 'sms', config.smsGatewayTemplate.replace('{number}', contact.phoneE164));
  }
  return recipients;
}

/** Everyone for whom the ride has queued a message of `messageType`. */
export function listPastRecipients(
  database: Database,
  tokenHash: Buffer,
  messageType: MessageType,
): Promise<Recipient[]> {
  return database
    .selectFrom('deliveries')
    .distinctOn('addressHash')
    .select(['channel', 'address', 'addressHash', 'contactIds', 'contactName'])
    .where('tokenHash', '=', tokenHash)
    .where('messageType', '=', messageType)
    .orderBy('addressHash')
    .orderBy('id', 'desc')
    .execute();
}

/** Creates the address's subscription on first use. It outlives rides, as its key must. */
export async function findOrCreateSubscription(database: Database, addressHash: Buffer) {
  const query = database
    .selectFrom('recipients')
    .selectAll()
    .where('addressHash', '=', addressHash);
  const subscription = await query.executeTakeFirst();
  if (subscription) return subscription;
  await database
    .insertInto('recipients')
    .values({ addressHash, unsubscribeKey: createRandomKey() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return query.executeTakeFirstOrThrow();
}

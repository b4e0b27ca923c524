import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hoofway/core';
import { describe, expect, it, vi } from 'vitest';
import { queryDatabase } from '../../../dev/server/database';
import { createSmtpError } from '../../../dev/server/smtpSink';
import { holdMessages } from '../testing/holdMessages';
import { createContact, unsubscribeRecipient } from '../testing/testRide';
import { setUpTestServer } from '../testing/testServer';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;
const WAIT_OPTIONS = { timeout: 30_000 };

const server = setUpTestServer();
const createLinkedRide = () =>
  server.createRide({ contacts: [createContact({ getsLiveLink: true })] });

async function restoreSmtp() {
  await server.runBackgroundJobs();
  await server.smtp.start();
  await server.advanceTime(RETRY_INTERVAL_MS);
}

async function readMetrics() {
  return (await fetch(`${server.url}/metrics`)).text();
}

describe('while SMTP is down', () => {
  it('keeps an alarm queued for days, and delivers it once afterwards', async () => {
    await server.smtp.stop();
    const ride = server.createRide();
    await ride.raiseAlarm();
    await server.advanceTime(50 * HOUR_MS);
    expect((await ride.postBatch()).body.deliveries).toMatchObject([{ status: 'queued' }]);

    await restoreSmtp();
    expect(await server.readMessageTypes(ride.email)).toEqual(['alarm']);
  });

  it('keeps the order of the messages to one address', async () => {
    await server.smtp.stop();
    const ride = createLinkedRide();
    await ride.put();
    await ride.raiseAlarm();
    await restoreSmtp();
    expect(await server.readMessageTypes(ride.email)).toEqual(['link', 'alarm']);
  });

  it('replaces an attempted alarm with its cancel', async () => {
    await server.smtp.stop();
    const ride = server.createRide();
    await ride.raiseAlarm();
    await server.runBackgroundJobs();
    await ride.cancelAlarm();
    await restoreSmtp();
    expect(await server.readMessageTypes(ride.email)).toEqual(['cancel']);
  });

  it('drops a cancelled alarm that was never attempted, and its cancel', async () => {
    await server.smtp.stop();
    const ride = createLinkedRide();
    await ride.put();
    await ride.raiseAlarm();
    await ride.cancelAlarm();
    await restoreSmtp();
    expect(await server.readMessageTypes(ride.email)).toEqual(['link']);
  });

  it('drops the link of a ride that has ended', async () => {
    await server.smtp.stop();
    const ride = createLinkedRide();
    await ride.put();
    await ride.postBatch({ state: 'finished' });
    await restoreSmtp();
    expect(await server.readMessageTypes(ride.email)).toEqual([]);
  });

  it('drops a signal-loss notice once the phone has reported', async () => {
    const ride = server.createRide();
    await ride.put({ heartbeatTimeoutMin: 1 });
    await server.smtp.stop();
    await server.advanceTime(MINUTE_MS);
    await ride.postBatch();
    await restoreSmtp();
    expect(await server.readMessageTypes(ride.email)).not.toContain('signalLost');
  });

  it('keeps the cancel of a ride that the rider deletes', async () => {
    const ride = server.createRide();
    await ride.raiseAlarm();
    await server.runBackgroundJobs();
    await server.smtp.stop();
    await ride.cancelAlarm();
    await ride.delete();
    await restoreSmtp();
    expect(await server.readMessageTypes(ride.email)).toEqual(['alarm', 'cancel']);
  });

  it('withholds a queued message from an address that unsubscribes', async () => {
    const ride = createLinkedRide();
    await ride.put();
    const [link] = await server.readMessages(ride.email);
    await server.smtp.stop();
    await ride.raiseAlarm();
    await unsubscribeRecipient(server.url, link);
    await restoreSmtp();
    expect(await server.readMessageTypes(ride.email)).toEqual(['link']);
  });

  it('reports the age of the oldest queued alarm', async () => {
    await server.smtp.stop();
    await server.createRide().raiseAlarm();
    await server.advanceTime(1_000 * SECOND_MS);
    expect(await readMetrics()).toMatch(/^hoofway_oldest_queued_alarm_age_seconds 10\d\d/m);
    await restoreSmtp();
  });
});

it('retries a deferred alarm within 30 s each time, with the same Message-ID', async () => {
  const ride = server.createRide();
  const messageIds = [];
  server.smtp.beforeAccept = async ({ to, messageId }) => {
    if (to === ride.email && messageIds.push(messageId) < 6) throw createSmtpError(451, 'Later');
  };
  await ride.raiseAlarm();
  await server.runBackgroundJobs();
  for (let retryIndex = 0; retryIndex < 5; retryIndex++) await server.advanceTime(30 * SECOND_MS);

  const messages = server.smtp.getMessages(ride.email);
  expect(messages).toHaveLength(1);
  expect(messageIds).toEqual(Array(6).fill(messages[0].messageId));
});

it('delivers to the other contacts when one address is refused', async () => {
  const [refused, accepted] = [createContact(), createContact()];
  server.smtp.refusedAddresses.add(refused.email);
  const ride = server.createRide({ contacts: [refused, accepted] });
  await ride.raiseAlarm();
  await server.runBackgroundJobs();

  const { deliveries } = (await ride.postBatch()).body;
  expect(Object.fromEntries(deliveries.map((d) => [d.contactId, d.status]))).toEqual({
    [refused.id]: 'failed',
    [accepted.id]: 'sent',
  });
  expect(await readMetrics()).toMatch(/^hoofway_failed_alarm_deliveries 1$/m);
});

it('delivers other alarms when one stored message cannot be rendered', async () => {
  const [faultyRide, ride] = [server.createRide(), server.createRide()];
  await server.smtp.stop();
  await faultyRide.raiseAlarm();
  await ride.raiseAlarm();
  const update = `update deliveries set content = content || '{"timeZone": "?"}' where address = $1`;
  await queryDatabase(server.databaseUrl, update, [faultyRide.email]);

  await restoreSmtp();
  expect(await server.readMessageTypes(ride.email)).toEqual(['alarm']);
});

it('gives up a deferred link that holds up an alarm to the same address', async () => {
  server.smtp.beforeAccept = async ({ messageType }) => {
    if (messageType === 'link') throw createSmtpError(451, 'Later');
  };
  const ride = createLinkedRide();
  await ride.put();
  await server.runBackgroundJobs();
  await ride.raiseAlarm();
  expect(await server.readMessageTypes(ride.email)).toEqual(['alarm']);
});

it('sends an alarm while slow links occupy every ordinary sender', async () => {
  const hold = holdMessages(server.smtp, ({ messageType }) => messageType === 'link');
  for (let rideIndex = 0; rideIndex < 12; rideIndex++) await createLinkedRide().put();
  await vi.waitUntil(() => hold.heldMessages.length >= 4, WAIT_OPTIONS);

  const ride = server.createRide();
  await ride.raiseAlarm();
  await server.smtp.waitForMessage({ to: ride.email, messageType: 'alarm' });
  expect(hold.heldMessages).toHaveLength(4);
  hold.release();
});

it('sends the cancel of an alarm that was in progress when it was cancelled', async () => {
  const ride = server.createRide();
  const hold = holdMessages(server.smtp, ({ to }) => to === ride.email);
  await ride.raiseAlarm();
  await vi.waitUntil(() => hold.heldMessages.length > 0, WAIT_OPTIONS);
  await ride.cancelAlarm();
  hold.release();
  expect(await server.readMessageTypes(ride.email)).toEqual(['alarm', 'cancel']);
});

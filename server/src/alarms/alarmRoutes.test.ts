import { describe, expect, it } from 'vitest';
import { createRandomKey } from '../secrets';
import { createContact, getAcknowledgementKey, unsubscribeRecipient } from '../testing/testRide';
import { setUpTestServer } from '../testing/testServer';

const server = setUpTestServer();

async function raiseAndReadAlarm(ride, body = {}) {
  await ride.raiseAlarm(body);
  return (await server.readMessages(ride.email)).at(-1);
}

describe('alarm', () => {
  it('mails the position and the link when it is the first request of a ride', async () => {
    const ride = server.createRide();
    const message = await raiseAndReadAlarm(ride);

    expect(message.subject).toBe('ALARM: Anna may need help');
    for (const part of [message.text, message.html]) {
      expect(part).toContain('48.61234, 8.85678');
      expect(part).toContain(`${server.url}/watch/${ride.token}`);
    }
  });

  it('shows on /live until it is cancelled, whatever the batches say', async () => {
    const ride = server.createRide();
    await ride.raiseAlarm();
    await ride.postBatch({ state: 'recording' });
    expect(await ride.getLive()).toMatchObject({ state: 'alarm', alarm: true, lat: 48.61234 });
    await ride.cancelAlarm();
    expect(await ride.getLive()).toMatchObject({ state: 'recording', alarm: false });
  });

  it('is mailed once when the request is repeated concurrently', async () => {
    const ride = server.createRide();
    await Promise.all([ride.raiseAlarm(), ride.raiseAlarm(), ride.raiseAlarm()]);
    expect(await server.readMessageTypes(ride.email)).toEqual(['alarm']);
  });

  it('reports its delivery as sent once SMTP has accepted it', async () => {
    const ride = server.createRide();
    await raiseAndReadAlarm(ride);
    expect((await ride.postBatch()).body.deliveries).toMatchObject([
      { contactId: ride.contacts[0].id, messageType: 'alarm', alarmId: 'alarm-1', status: 'sent' },
    ]);
  });

  it('is accepted for a paused ride with the alarm switched off', async () => {
    const ride = server.createRide();
    await ride.put({ alarmEnabled: false });
    await ride.postBatch({ state: 'paused' });
    expect((await raiseAndReadAlarm(ride, { reason: 'manual' })).text).toContain('pressed SOS');
  });

  it('is mailed without a position', async () => {
    const noFix = { lastLat: null, lastLon: null, acc: null, fixAt: null };
    const message = await raiseAndReadAlarm(server.createRide(), noFix);
    expect(message.text).toContain('The phone has not found its position');
  });

  it('skips an invalid contact and one without getsAlarm', async () => {
    const valid = createContact();
    const contacts = [createContact({ email: 'x' }), createContact({ getsAlarm: false }), valid];
    const { body } = await server.createRide({ contacts }).raiseAlarm();
    expect(body.deliveries.map(({ contactId }) => contactId)).toEqual([valid.id]);
  });

  it('is 422 without a reachable contact, yet shows on /live', async () => {
    const ride = server.createRide({ contacts: [] });
    const response = await ride.raiseAlarm();
    expect([response.status, response.body.error.code]).toEqual([422, 'no_alarm_recipient']);
    expect((await ride.getLive()).alarm).toBe(true);
  });

  it('keeps markup and line breaks in a name as text', async () => {
    const ride = server.createRide({ riderName: '<b>A</b>\r\nBcc: x@example.org' });
    const message = await raiseAndReadAlarm(ride);

    expect(message.subject).toBe('ALARM: <b>A</b> Bcc: x@example.org may need help');
    expect(message.html).toContain('&lt;b&gt;A&lt;/b&gt; Bcc');
    expect(message.html).not.toContain('<b>');
    expect(server.smtp.getMessages('x@example.org')).toEqual([]);
  });
});

describe('cancel', () => {
  it('is mailed once to a contact who got the alarm', async () => {
    const ride = server.createRide();
    await raiseAndReadAlarm(ride);
    await Promise.all([ride.cancelAlarm(), ride.cancelAlarm()]);
    expect(await server.readMessageTypes(ride.email)).toEqual(['alarm', 'cancel']);
  });

  it('suppresses an alarm that arrives after it, even before the ride exists', async () => {
    const ride = server.createRide();
    await ride.cancelAlarm();
    expect((await ride.raiseAlarm()).status).toBe(200);

    expect(await server.readMessages(ride.email)).toEqual([]);
    expect(await ride.getLive()).toMatchObject({ alarm: false, latestAlarm: null });
  });

  it('waits for the last open alarm, then reaches the contacts of both', async () => {
    const ride = server.createRide();
    const laterContact = createContact();
    await ride.raiseAlarm();
    await raiseAndReadAlarm(ride, { alarmId: 'alarm-2', contacts: [laterContact] });

    await ride.cancelAlarm('alarm-1');
    expect(await server.readMessageTypes(ride.email)).toEqual(['alarm']);
    await ride.cancelAlarm('alarm-2');
    expect(await server.readMessageTypes(ride.email)).toEqual(['alarm', 'cancel']);
    expect(await server.readMessageTypes(laterContact.email)).toEqual(['alarm', 'cancel']);
  });

  it('is not repeated to a contact whom a later alarm left out', async () => {
    const ride = server.createRide();
    await raiseAndReadAlarm(ride);
    await ride.cancelAlarm();
    await server.runBackgroundJobs();
    await raiseAndReadAlarm(ride, { alarmId: 'alarm-2', contacts: [createContact()] });
    await ride.cancelAlarm('alarm-2');
    expect(await server.readMessageTypes(ride.email)).toEqual(['alarm', 'cancel']);
  });
});

describe('acknowledgement', () => {
  it('marks the contact for rider and watchers, and leaves the alarm open', async () => {
    const ride = server.createRide({ contacts: [createContact(), createContact({ name: 'Tom' })] });
    await ride.acknowledge(getAcknowledgementKey(await raiseAndReadAlarm(ride)));

    const { deliveries } = (await ride.postBatch()).body;
    const statuses = ride.contacts.map(
      ({ id }) => deliveries.find(({ contactId }) => contactId === id).status,
    );
    expect(statuses).toEqual(['acknowledged', 'sent']);
    expect(await ride.getLive()).toMatchObject({
      alarm: true,
      latestAlarm: { acknowledgedBy: ['Maria'] },
    });
  });

  it("is pushed once to the rider's device", async () => {
    const ride = server.createRide();
    const deviceToken = await server.push.register();
    await ride.put({ deviceToken });
    const key = getAcknowledgementKey(await raiseAndReadAlarm(ride));
    await ride.acknowledge(key);
    await ride.acknowledge(key);

    const payload = { type: 'acknowledged', alarmId: 'alarm-1', contactName: 'Maria' };
    expect(server.push.messages).toEqual([{ token: deviceToken, payload }]);
  });

  it("applies an earlier alarm's key to the open alarm", async () => {
    const ride = server.createRide();
    const key = getAcknowledgementKey(await raiseAndReadAlarm(ride));
    await ride.cancelAlarm();
    await raiseAndReadAlarm(ride, { alarmId: 'alarm-2' });
    await ride.acknowledge(key);

    const { latestAlarm } = await ride.getLive();
    expect(latestAlarm).toMatchObject({ cancelledAt: null, acknowledgedBy: ['Maria'] });
  });

  it("refuses the key of another ride's alarm", async () => {
    const key = getAcknowledgementKey(await raiseAndReadAlarm(server.createRide()));
    const otherRide = server.createRide();
    await otherRide.raiseAlarm();
    expect((await otherRide.acknowledge(key)).status).toBe(404);
  });
});

describe('test message', () => {
  it('is marked as a test', async () => {
    const ride = server.createRide();
    expect((await ride.sendTestMessage()).status).toBe(202);
    const [message] = await server.readMessages(ride.email);
    expect(message.subject).toMatch(/^TEST: /);
  });
});

describe('unsubscription', () => {
  async function createUnsubscribedRide() {
    const ride = server.createRide();
    await ride.sendTestMessage();
    const [message] = await server.readMessages(ride.email);
    await unsubscribeRecipient(server.url, message);
    return ride;
  }

  it('is reported to the rider at the start of a ride', async () => {
    const ride = await createUnsubscribedRide();
    expect((await ride.put()).body.unsubscribedContactIds).toEqual([ride.contacts[0].id]);
  });

  it('is reported for a test message', async () => {
    const ride = await createUnsubscribedRide();
    expect((await ride.sendTestMessage()).body).toEqual({ status: 'unsubscribed' });
  });

  it('removes the contact from the alarm', async () => {
    const ride = await createUnsubscribedRide();
    const response = await ride.raiseAlarm();

    expect(response).toMatchObject({
      status: 422,
      body: { deliveries: [{ status: 'unsubscribed' }] },
    });
    expect(await server.readMessageTypes(ride.email)).toEqual(['test']);
  });

  it('refuses an unknown key', async () => {
    const message = { links: [`${server.url}/unsubscribe#${createRandomKey()}`] };
    expect((await unsubscribeRecipient(server.url, message)).status).toBe(404);
  });
});

describe('openAlarms', () => {
  const ALARM = { alarmId: 'alarm-1', reason: 'manual', triggeredAt: '2025-05-01T09:30:00.000Z' };

  it('names an open alarm, also one without a recipient', async () => {
    const ride = server.createRide({ contacts: [] });
    await ride.raiseAlarm(ALARM);
    expect((await ride.postBatch()).body.openAlarms).toEqual([ALARM]);
  });

  it('names the alarm in the answer to a repeated last batch', async () => {
    const ride = server.createRide();
    await ride.raiseAlarm(ALARM);
    await ride.postBatch({ state: 'finished' });
    expect((await ride.postBatch({ state: 'finished' })).body.openAlarms).toEqual([ALARM]);
  });

  it('names the alarm that prevents a deletion', async () => {
    const ride = server.createRide();
    await ride.raiseAlarm(ALARM);
    expect(await ride.delete()).toMatchObject({ status: 409, body: { openAlarms: [ALARM] } });
  });

  it('leaves out countdowns and cancelled alarms', async () => {
    const ride = server.createRide();
    await ride.raiseAlarm(ALARM);
    await ride.raiseAlarm({ alarmId: 'alarm-2' });
    await ride.cancelAlarm('alarm-2');
    const { body } = await ride.postBatch({ countdown: { alarmId: 'alarm-3', remainingSec: 60 } });
    expect(body.openAlarms).toEqual([ALARM]);
  });

  it('is absent when no alarm is open', async () => {
    const ride = server.createRide();
    await ride.raiseAlarm(ALARM);
    await ride.cancelAlarm();
    expect((await ride.postBatch()).body).not.toHaveProperty('openAlarms');
  });
});

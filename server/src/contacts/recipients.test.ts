import { expect, it } from 'vitest';
import { createContact, getAcknowledgementKey, unsubscribeRecipient } from '../testing/testRide';
import { setUpTestServer } from '../testing/testServer';

const server = setUpTestServer(async () => ({ smsGatewayTemplate: '{number}@sms.example.org' }));

let rideCount = 0;
function createRideWithNumber() {
  const phoneE164 = `+4917000000${++rideCount}`;
  const ride = server.createRide({ contacts: [createContact({ phoneE164 })] });
  return { ...ride, smsAddress: `${phoneE164}@sms.example.org` };
}

it('sends the gateway a plain copy whose position and link fit the first SMS', async () => {
  const ride = createRideWithNumber();
  await ride.raiseAlarm();
  const [sms] = await server.readMessages(ride.smsAddress);

  expect(sms.html).toBe('');
  expect(sms.text.slice(0, 160)).toContain('48.61234, 8.85678');
  expect(sms.text.slice(0, 160)).toContain(sms.links[0]);
});

it('reports the alarm as sent when only the SMS copy was accepted', async () => {
  const ride = createRideWithNumber();
  server.smtp.refusedAddresses.add(ride.email);
  await ride.raiseAlarm();
  await server.runBackgroundJobs();
  expect((await ride.postBatch()).body.deliveries).toMatchObject([{ status: 'sent' }]);
});

it('accepts the acknowledgement key of the SMS copy', async () => {
  const ride = createRideWithNumber();
  await ride.raiseAlarm();
  const [sms] = await server.readMessages(ride.smsAddress);
  await ride.acknowledge(getAcknowledgementKey(sms));
  expect((await ride.postBatch()).body.deliveries).toMatchObject([{ status: 'acknowledged' }]);
});

it('sends the cancel to the gateway too', async () => {
  const ride = createRideWithNumber();
  await ride.raiseAlarm();
  await server.runBackgroundJobs();
  await ride.cancelAlarm();
  expect(await server.readMessageTypes(ride.smsAddress)).toEqual(['alarm', 'cancel']);
});

it('sends no SMS copy to a contact who has unsubscribed by email', async () => {
  const ride = createRideWithNumber();
  await ride.sendTestMessage();
  await unsubscribeRecipient(server.url, (await server.readMessages(ride.email))[0]);
  await ride.raiseAlarm();
  expect(await server.readMessageTypes(ride.smsAddress)).toEqual(['test']);
});

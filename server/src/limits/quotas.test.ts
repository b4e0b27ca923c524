import { describe, expect, it } from 'vitest';
import { queryDatabase } from '../../../dev/server/database';
import { MAX_ADDRESS_COUNT_PER_MESSAGE } from '../outbox/enqueueMessage';
import { createRandomKey } from '../secrets';
import { createContact } from '../testing/testRide';
import { setUpTestServer } from '../testing/testServer';
import { DAY_MS } from '../time';
import { QUOTAS } from './quotas';

const server = setUpTestServer(async () => ({ trustProxy: ['loopback'] }));

/** Uses up every quota that has been counted so far, and starts the next test afresh. */
async function withExhaustedQuotas(runTest) {
  await queryDatabase(server.databaseUrl, 'update quota_counters set use_count = 1000000');
  try {
    await runTest();
  } finally {
    await queryDatabase(server.databaseUrl, 'delete from quota_counters');
  }
}

describe('creating rides', () => {
  it('is limited per device until the window ends', async () => {
    const deviceId = createRandomKey();
    const createRide = () => server.createRide({ deviceId }).put({ alarmEnabled: false });
    const responses = await Promise.all(
      Array.from({ length: QUOTAS.ridesPerDevice.limit + 1 }, createRide),
    );

    const refusals = responses.filter(({ status }) => status !== 200);
    expect(refusals).toMatchObject([{ status: 429, body: { error: { code: 'rate_limited' } } }]);
    server.clock.advance(Number(refusals[0].headers.get('retry-after')) * 1_000);
    expect((await createRide()).status).toBe(200);
  });

  it('is limited per client IP behind a trusted proxy', async () => {
    const createRideFrom = (ip) => server.createRide({ headers: { 'x-forwarded-for': ip } }).put();
    await createRideFrom('192.0.2.1');
    await withExhaustedQuotas(async () => {
      expect((await createRideFrom('192.0.2.1')).status).toBe(429);
      expect((await createRideFrom('192.0.2.2')).status).toBe(200);
    });
  });

  it('by an alarm still works when ordinary rides have used up their quota', async () => {
    const deviceId = createRandomKey();
    await server.createRide({ deviceId }).put();
    await withExhaustedQuotas(async () => {
      expect((await server.createRide({ deviceId }).raiseAlarm()).status).toBe(200);
    });
  });
});

describe('when every quota is used up', () => {
  it('three alarms of a ride and their cancels are mailed, and the fourth is not', async () => {
    const ride = server.createRide({ contacts: [createContact({ getsLiveLink: true })] });
    await ride.put();
    await withExhaustedQuotas(async () => {
      for (const alarmId of ['1', '2', '3', '4']) {
        await ride.raiseAlarm({ alarmId });
        await server.runBackgroundJobs();
        await ride.cancelAlarm(alarmId);
        await server.runBackgroundJobs();
      }
    });

    const expectedTypes = ['link', 'alarm', 'cancel', 'alarm', 'cancel', 'alarm', 'cancel'];
    expect(await server.readMessageTypes(ride.email)).toEqual(expectedTypes);
  });

  it('the signal-loss notice is mailed', async () => {
    const ride = server.createRide({ contacts: [createContact({ getsLiveLink: true })] });
    await ride.put({ heartbeatTimeoutMin: 1 });
    await withExhaustedQuotas(() => server.advanceTime(60_000));
    expect(await server.readMessageTypes(ride.email)).toEqual(['link', 'signalLost']);
  });

  it('a link to the same address from another device fails, and the ride starts', async () => {
    const contacts = [createContact({ getsLiveLink: true })];
    await server.createRide({ contacts }).put();
    await withExhaustedQuotas(async () => {
      const headers = { 'x-forwarded-for': '192.0.2.3' };
      const response = await server.createRide({ contacts, headers }).put();
      expect(response).toMatchObject({ status: 200, body: { deliveries: [{ status: 'failed' }] } });
    });
  });
});

it('limits the addresses that one alarm can reach by being repeated', async () => {
  const ride = server.createRide();
  let response;
  for (let requestIndex = 0; requestIndex < 6; requestIndex++) {
    response = await ride.raiseAlarm({
      contacts: Array.from({ length: 5 }, () => createContact()),
    });
  }
  expect(response.body.deliveries).toHaveLength(MAX_ADDRESS_COUNT_PER_MESSAGE);
});

it.each([
  ['testMessagesPerDevice', () => ({ deviceId: 'a'.repeat(22) })],
  ['testMessagesPerAddress', () => ({ contacts: [createContact({ email: 'one@example.org' })] })],
])('enforces %s', async (name, getRideOptions) => {
  server.clock.advance(DAY_MS);
  const responses = await Promise.all(
    Array.from({ length: QUOTAS[name].limit + 1 }, () =>
      server.createRide(getRideOptions()).sendTestMessage(),
    ),
  );
  const expectedStatuses = [...Array(QUOTAS[name].limit).fill(202), 429];
  expect(responses.map(({ status }) => status).toSorted()).toEqual(expectedStatuses);
});

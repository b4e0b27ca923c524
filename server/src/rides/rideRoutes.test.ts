import { HOUR_MS, MINUTE_MS } from '@hoofway/core';
import { describe, expect, it } from 'vitest';
import { queryDatabase } from '../../../dev/server/database';
import { computeHash, createRandomKey } from '../secrets';
import { createContact, createPoints, sendRequest, START_TIME } from '../testing/testRide';
import { setUpTestServer } from '../testing/testServer';

const server = setUpTestServer();
const createLinkedRide = () =>
  server.createRide({ contacts: [createContact({ getsLiveLink: true })] });

describe('PUT /rides/:token', () => {
  it('sends the link once when the request is repeated concurrently', async () => {
    const ride = createLinkedRide();
    const responses = await Promise.all([ride.put(), ride.put(), ride.put()]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    const messages = await server.readMessages(ride.email);
    expect(messages.map(({ links }) => links[0])).toEqual([`${server.url}/watch/${ride.token}`]);
  });

  it('sends no link to a contact without getsLiveLink', async () => {
    const ride = server.createRide();
    await ride.put();
    expect(await server.readMessages(ride.email)).toEqual([]);
  });

  it('sends no link for a ride that is already over', async () => {
    const ride = createLinkedRide();
    await ride.put({ endedAt: START_TIME });
    expect(await server.readMessages(ride.email)).toEqual([]);
  });

  it('sends one link to an address that two contacts share, and reports both', async () => {
    const first = createContact({ getsLiveLink: true });
    const second = createContact({ getsLiveLink: true, email: first.email.toUpperCase() });
    const { body } = await server.createRide({ contacts: [first, second] }).put();

    expect(body.deliveries.map(({ contactId }) => contactId)).toEqual([first.id, second.id]);
    expect(await server.readMessageTypes(first.email)).toEqual(['link']);
    expect(await server.readMessageTypes(second.email)).toEqual([]);
  });

  it('changes routeVersion only when the route changes', async () => {
    const ride = server.createRide();
    const versions = [];
    for (const lat of [48, 48, 49]) {
      await ride.put({ routePoints: [{ lat, lon: 8 }] });
      versions.push((await ride.getLive()).routeVersion);
    }
    expect(versions).toEqual([1, 1, 2]);
    expect((await ride.get('route')).body).toEqual({ points: [{ lat: 49, lon: 8 }] });
  });

  it('falls back to UTC for an unknown time zone', async () => {
    const ride = server.createRide();
    await ride.put({ timeZone: 'Mars/Olympus' });
    expect((await ride.getLive()).timeZone).toBe('UTC');
  });

  it('names the invalid field', async () => {
    const response = await server.createRide().put({ contacts: [createContact({ email: 'x' })] });
    expect(response.status).toBe(400);
    expect(response.body.error.message).toMatch(/^contacts\.0\.email: /);
  });

  it('refuses a body over the size limit', async () => {
    const response = await server.createRide().put({ padding: 'x'.repeat(512 * 1_024) });
    expect([response.status, response.body.error.code]).toEqual([413, 'payload_too_large']);
  });
});

describe('POST /rides/:token/points', () => {
  it('stores each index once across repeated and overlapping batches', async () => {
    const ride = server.createRide();
    await ride.postBatch({ points: createPoints(0, 3) });
    await ride.postBatch({ points: createPoints(0, 3) });
    const { body } = await ride.postBatch({ points: createPoints(2, 3), lastSyncedIndex: 1 });

    expect(body.lastSyncedIndex).toBe(4);
    expect((await ride.get('track')).body).toEqual({ points: createPoints(0, 5), nextIndex: 5 });
  });

  it('stores each index once when overlapping batches arrive concurrently', async () => {
    const ride = server.createRide();
    await ride.put();
    const pointCounts = [3, 9, 5, 7, 1, 8];
    await Promise.all(
      pointCounts.map((count) => ride.postBatch({ points: createPoints(0, count) })),
    );
    expect((await ride.get('track')).body.points).toEqual(createPoints(0, 9));
  });

  it('answers a gap with the last stored index', async () => {
    const ride = server.createRide();
    await ride.postBatch({ points: createPoints(0, 2) });
    const response = await ride.postBatch({ points: createPoints(3, 1), lastSyncedIndex: 2 });

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ error: { code: 'index_gap' }, lastSyncedIndex: 1 });
  });

  it('does not finish the ride with a batch that has a gap', async () => {
    const ride = server.createRide();
    await ride.postBatch({ points: createPoints(3, 1), lastSyncedIndex: 2, state: 'finished' });
    expect((await ride.getLive()).state).toBe('recording');
  });

  it('accepts a repeat of the last batch', async () => {
    const ride = server.createRide();
    const lastBatch = { points: createPoints(0, 2), state: 'finished' };
    await ride.postBatch(lastBatch);
    expect(await ride.postBatch(lastBatch)).toMatchObject({ body: { lastSyncedIndex: 1 } });
  });

  it('refuses new points after the last batch', async () => {
    const ride = server.createRide();
    await ride.postBatch({ state: 'finished' });
    const response = await ride.postBatch({ points: createPoints(0, 1) });
    expect([response.status, response.body.error.code]).toEqual([409, 'ride_finished']);
  });

  it('accepts the backlog of a ride whose PUT says that it is over', async () => {
    const ride = server.createRide();
    await ride.put({ endedAt: START_TIME });
    await ride.postBatch({ points: createPoints(0, 2) });
    await ride.postBatch({ points: createPoints(2, 1), lastSyncedIndex: 1, state: 'finished' });
    expect(await ride.getLive()).toMatchObject({ state: 'finished', pointCount: 3 });
  });

  it('keeps the newest position while an older backlog uploads', async () => {
    const ride = server.createRide();
    const [latestFix] = createPoints(500, 1);
    await ride.postBatch({ latestFix });
    await ride.postBatch({ points: createPoints(0, 3) });
    expect(await ride.getLive()).toMatchObject(latestFix);
  });

  it("follows the position again after the phone's clock has stepped back", async () => {
    const ride = server.createRide();
    await ride.postBatch({ latestFix: createPoints(100_000, 1)[0] });
    server.clock.advance(3 * MINUTE_MS);
    const [latestFix] = createPoints(0, 1);
    await ride.postBatch({ latestFix });
    expect(await ride.getLive()).toMatchObject(latestFix);
  });

  it('raises no alarm for state "alarm"', async () => {
    const ride = server.createRide();
    await ride.postBatch({ state: 'alarm' });
    expect(await ride.getLive()).toMatchObject({ state: 'recording', alarm: false });
  });
});

describe('reading', () => {
  it('pages the track from any index', async () => {
    const ride = server.createRide();
    for (const startIndex of [0, 1_000, 2_000]) {
      const points = createPoints(startIndex, 1_000);
      await ride.postBatch({ points, lastSyncedIndex: startIndex - 1 });
    }
    const firstPage = (await ride.get('track?fromIndex=7')).body;
    const lastPage = (await ride.get(`track?fromIndex=${firstPage.nextIndex}`)).body;

    expect(firstPage.nextIndex).toBe(2_007);
    expect([...firstPage.points, ...lastPage.points]).toEqual(createPoints(7, 2_993));
  });

  it.each(['live', 'track', 'route'])('answers /%s with 404 for an unknown token', async (path) => {
    expect((await server.createRide().get(path)).status).toBe(404);
  });

  it("reveals the rider's number only during an alarm", async () => {
    const ride = server.createRide();
    await ride.put({ riderPhoneE164: '+491709999999' });
    expect((await ride.getLive()).riderPhoneE164).toBeNull();
    await ride.raiseAlarm();
    expect((await ride.getLive()).riderPhoneE164).toBe('+491709999999');
  });

  it("reveals no contact's address or number", async () => {
    const ride = server.createRide();
    await ride.raiseAlarm();
    const responses = await Promise.all(['live', 'track', 'route'].map(ride.get));
    expect(JSON.stringify(responses)).not.toMatch(/@example\.org|\+491701234567/);
  });
});

describe.each(['put', 'postBatch', 'raiseAlarm', 'cancelAlarm', 'delete'])('%s', (write) => {
  it('is 401 without a device id', async () => {
    const ride = server.createRide({ headers: { authorization: '' } });
    expect((await ride[write]()).status).toBe(401);
  });

  it('is 403 with the share token as the device id', async () => {
    const ride = server.createRide();
    await ride.raiseAlarm();
    const watcher = server.createRide({ token: ride.token, deviceId: ride.token });

    expect((await watcher[write]()).status).toBe(403);
    expect((await ride.getLive()).alarm).toBe(true);
  });

  it('is 410 after the ride was deleted', async () => {
    const ride = server.createRide();
    await ride.put();
    await ride.delete();
    expect((await ride[write]()).status).toBe(410);
  });
});

describe('purge', () => {
  it('leaves only the tombstone of a deleted ride', async () => {
    const ride = createLinkedRide();
    await ride.put({ routePoints: [{ lat: 48, lon: 8 }] });
    await ride.postBatch({ points: createPoints(0, 2) });
    await ride.raiseAlarm();
    await ride.cancelAlarm();
    await server.runBackgroundJobs();

    expect((await ride.delete()).status).toBe(204);
    for (const table of ['rides', 'ride_routes', 'track_chunks', 'alarms', 'deliveries']) {
      const query = `select * from ${table} where token_hash = $1`;
      expect(await queryDatabase(server.databaseUrl, query, [computeHash(ride.token)])).toEqual([]);
    }
  });

  it('refuses to delete a ride during an alarm', async () => {
    const ride = server.createRide();
    await ride.raiseAlarm();
    expect((await ride.delete()).status).toBe(409);
  });

  it('purges a ride 24 h after its end', async () => {
    const ride = server.createRide();
    await ride.postBatch({ points: createPoints(0, 1), state: 'finished' });

    await server.advanceTime(24 * HOUR_MS - MINUTE_MS);
    expect((await ride.getLive()).pointCount).toBe(1);
    await server.advanceTime(MINUTE_MS);
    expect(await ride.getLive()).toEqual({ state: 'finished' });
    expect((await ride.get('track')).body.points).toEqual([]);
  });

  it('keeps an ended ride while its alarm is open', async () => {
    const ride = server.createRide();
    await ride.postBatch({ state: 'finished' });
    await ride.raiseAlarm();
    await server.advanceTime(25 * HOUR_MS);
    expect((await ride.getLive()).state).toBe('alarm');
  });
});

it('answers an unknown path in the error format, without echoing it', async () => {
  const token = createRandomKey();
  const response = await sendRequest('GET', `${server.url}/rides/${token}/unknown`);
  expect([response.status, response.body.error.code]).toEqual([404, 'not_found']);
  expect(response.body.error.message).not.toContain(token);
});

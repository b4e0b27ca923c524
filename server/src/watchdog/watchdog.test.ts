import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hoofway/core';
import { describe, expect, it } from 'vitest';
import { createPoints, START_TIME } from '../testing/testRide';
import { setUpTestServer } from '../testing/testServer';

const server = setUpTestServer();

const COUNTDOWN = { alarmId: 'alarm-1', remainingSec: 60 };
const COUNTDOWN_DEADLINE_MS = 3 * MINUTE_MS;

async function startRide(body = {}) {
  const ride = server.createRide();
  await ride.put(body);
  return ride;
}

async function startRideWithCountdown(body = {}) {
  const ride = await startRide(body);
  await ride.postBatch({ countdown: COUNTDOWN, points: createPoints(0, 1) });
  return ride;
}

async function startRideWithSignalLost() {
  const ride = await startRide();
  await server.advanceTime(30 * MINUTE_MS);
  return ride;
}

describe('unanswered countdown', () => {
  it('raises the alarm 2 min after its end, with the last position', async () => {
    const ride = await startRideWithCountdown();

    await server.advanceTime(COUNTDOWN_DEADLINE_MS - 20 * SECOND_MS);
    expect(await server.readMessages(ride.email)).toEqual([]);
    await server.advanceTime(20 * SECOND_MS);
    expect(await server.readMessages(ride.email)).toMatchObject([
      { messageType: 'alarm', text: expect.stringContaining('48.60000, 8.85000') },
    ]);
  });

  it('raises a queued alarm that only a batch has reported', async () => {
    const ride = await startRide();
    await ride.postBatch({ state: 'alarm', countdown: { ...COUNTDOWN, remainingSec: 0 } });
    await server.advanceTime(2 * MINUTE_MS);
    expect(await server.readMessageTypes(ride.email)).toEqual(['alarm']);
  });

  it('is not extended by later batches', async () => {
    const ride = await startRideWithCountdown();
    await server.advanceTime(COUNTDOWN_DEADLINE_MS / 2);
    await ride.postBatch({ countdown: COUNTDOWN });
    await server.advanceTime(COUNTDOWN_DEADLINE_MS / 2);
    expect((await ride.getLive()).alarm).toBe(true);
  });

  it('is recorded from a batch with an index gap', async () => {
    const ride = await startRide();
    await ride.postBatch({ countdown: COUNTDOWN, lastSyncedIndex: 10 });
    await server.advanceTime(COUNTDOWN_DEADLINE_MS);
    expect((await ride.getLive()).alarm).toBe(true);
  });

  it("is not mailed again when the phone's own alarm arrives", async () => {
    const ride = await startRideWithCountdown();
    await server.advanceTime(COUNTDOWN_DEADLINE_MS);
    await ride.raiseAlarm();
    expect(await server.readMessageTypes(ride.email)).toEqual(['alarm']);
  });

  it('sends nothing after its cancel, even if a delayed batch repeats it', async () => {
    const ride = await startRideWithCountdown();
    await ride.cancelAlarm();
    await ride.postBatch({ countdown: COUNTDOWN });
    await server.advanceTime(COUNTDOWN_DEADLINE_MS);
    expect(await server.readMessages(ride.email)).toEqual([]);
  });
});

describe('signal loss', () => {
  it('is reported once per outage, after heartbeatTimeoutMin', async () => {
    const ride = await startRide({ heartbeatTimeoutMin: 15 });

    await server.advanceTime(14 * MINUTE_MS);
    expect(await server.readMessageTypes(ride.email)).toEqual([]);
    await server.advanceTime(MINUTE_MS);
    await server.advanceTime(HOUR_MS);
    expect(await server.readMessageTypes(ride.email)).toEqual(['signalLost']);
  });

  it('is postponed by a heartbeat', async () => {
    const ride = await startRide();
    await server.advanceTime(20 * MINUTE_MS);
    await ride.postBatch();
    await server.advanceTime(20 * MINUTE_MS);
    expect(await server.readMessageTypes(ride.email)).toEqual([]);
  });

  it('is no alarm on /live', async () => {
    const ride = await startRideWithSignalLost();
    expect(await ride.getLive()).toMatchObject({ alarm: false, signalLost: true });
  });

  it('gives the battery level and says that the ride was paused', async () => {
    const ride = await startRide();
    await ride.postBatch({ state: 'paused', batteryPct: 4 });
    await server.advanceTime(30 * MINUTE_MS);

    const [{ text }] = await server.readMessages(ride.email);
    expect(text).toContain('Phone battery: 4%');
    expect(text).toContain('The ride was paused');
  });

  it.each([
    ['the alarm is off', { alarmEnabled: false }],
    ['the ride is over', { endedAt: START_TIME }],
  ])('is not reported when %s', async (_description, body) => {
    const ride = await startRide(body);
    await server.advanceTime(HOUR_MS);
    expect(await server.readMessageTypes(ride.email)).toEqual([]);
  });

  it('is not reported during a countdown or an alarm', async () => {
    const ride = await startRideWithCountdown({ heartbeatTimeoutMin: 1 });
    await server.advanceTime(2 * MINUTE_MS);
    await server.advanceTime(HOUR_MS);
    expect(await server.readMessageTypes(ride.email)).toEqual(['alarm']);
  });

  it('is reported again for a second outage', async () => {
    const ride = await startRideWithSignalLost();
    await ride.postBatch();
    await server.runBackgroundJobs();
    await server.advanceTime(30 * MINUTE_MS);

    const expectedTypes = ['signalLost', 'signalRestored', 'signalLost'];
    expect(await server.readMessageTypes(ride.email)).toEqual(expectedTypes);
  });
});

describe('after a signal loss', () => {
  it.each([
    ['recording', "Anna's phone has signal again"],
    ['finished', 'Anna has ended the ride'],
  ])('a %s batch sends "%s" once', async (state, subject) => {
    const ride = await startRideWithSignalLost();
    await ride.postBatch({ state });
    await ride.postBatch({ state });

    const messages = await server.readMessages(ride.email);
    expect(messages.map((message) => message.subject)).toEqual([
      "No signal from Anna's phone",
      subject,
    ]);
  });

  it('a batch with a countdown sends no all-clear', async () => {
    const ride = await startRideWithSignalLost();
    await ride.postBatch({ countdown: COUNTDOWN });
    expect(await server.readMessageTypes(ride.email)).toEqual(['signalLost']);
  });

  it('a batch that overtakes its alarm request sends no all-clear', async () => {
    const ride = await startRideWithSignalLost();
    await ride.postBatch({ state: 'alarm' });
    expect(await server.readMessageTypes(ride.email)).toEqual(['signalLost']);
  });

  it('a batch during an alarm sends no all-clear', async () => {
    const ride = await startRideWithSignalLost();
    await ride.raiseAlarm();
    await ride.postBatch();
    expect(await server.readMessageTypes(ride.email)).toEqual(['signalLost', 'alarm']);
  });
});

describe('late return', () => {
  const SETTINGS = { heartbeatTimeoutMin: 240, expectedReturnInSec: 600 };

  it('is reported once, 15 min after the return time', async () => {
    const ride = await startRide(SETTINGS);

    await server.advanceTime(24 * MINUTE_MS);
    expect(await server.readMessageTypes(ride.email)).toEqual([]);
    await server.advanceTime(MINUTE_MS);
    await ride.put({ ...SETTINGS, expectedReturnInSec: -900 });
    await server.advanceTime(HOUR_MS);
    expect(await server.readMessageTypes(ride.email)).toEqual(['lateReturn']);
  });

  it('is not reported after the return time was removed', async () => {
    const ride = await startRide(SETTINGS);
    await ride.put({ ...SETTINGS, expectedReturnInSec: undefined });
    await server.advanceTime(HOUR_MS);
    expect(await server.readMessageTypes(ride.email)).toEqual([]);
  });
});

describe('silent ride', () => {
  it('is ended after 48 h and purged 24 h later', async () => {
    const ride = await startRide();
    await server.advanceTime(48 * HOUR_MS);
    expect(await ride.getLive()).toMatchObject({ state: 'finished', riderName: 'Anna' });
    await server.advanceTime(24 * HOUR_MS);
    expect(await ride.getLive()).toEqual({ state: 'finished' });
  });

  it('is ended only after 7 days during an alarm', async () => {
    const ride = await startRide();
    await ride.raiseAlarm();
    await server.advanceTime(6 * 24 * HOUR_MS);
    expect((await ride.getLive()).endedAt).toBeNull();
    await server.advanceTime(24 * HOUR_MS);
    await server.advanceTime(24 * HOUR_MS);
    expect(await ride.getLive()).toEqual({ state: 'finished' });
  });
});

it('waits 2 min for phones to report after a server outage', async () => {
  const silentRide = await startRide();
  const reportingRide = await startRide();
  await server.stop();
  server.clock.advance(HOUR_MS);
  await server.start();

  expect(await server.readMessageTypes(silentRide.email)).toEqual([]);
  await reportingRide.postBatch();
  await server.advanceTime(2 * MINUTE_MS);
  expect(await server.readMessageTypes(silentRide.email)).toEqual(['signalLost']);
  expect(await server.readMessageTypes(reportingRide.email)).toEqual([]);
});
